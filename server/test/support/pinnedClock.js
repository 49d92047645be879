// One clock for a test file, its servers and its browsers. It starts at noon on a Wednesday and
// runs on from there, so that the sample data and every countdown are the same on each run.
import { at } from '../../../core/testing/index.js';

const SHIFT_MS = at('2027-01-06 12:00') - Date.now();

export const pinnedNow = () => Date.now() + SHIFT_MS;

/** Node's option that puts a process, and each of its threads, on this clock. */
export const ON_PINNED_CLOCK = `--import=${new URL(`shiftClock.js?ms=${SHIFT_MS}`, import.meta.url)}`;
