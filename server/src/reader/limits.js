import { availableParallelism } from 'node:os';

export const MAX_PDF_BYTES = 30 * 2 ** 20;

export const LIMITS = {
  pages: 300,
  seconds: 120,
  heapMb: 512,
  // Inflated streams lie outside the heap, so the whole process's growth is watched too.
  growthMb: 1024,
};

/** What a thread holds at its peak on a long real announcement. */
const USUAL_READING_MB = 256;

/** How many announcements can be read side by side within the memory limit. */
export const READINGS_AT_ONCE = Math.min(
  availableParallelism(),
  Math.floor(LIMITS.growthMb / USUAL_READING_MB),
);
