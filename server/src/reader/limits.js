export const MAX_PDF_BYTES = 30 * 2 ** 20;

export const LIMITS = {
  pages: 300,
  seconds: 120,
  heapMb: 512,
  // Inflated streams lie outside the heap, so the whole process's growth is watched too.
  growthMb: 1024,
};
