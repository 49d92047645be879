import { stateAt } from './segments.js';

/**
 * The stage that needs the user soonest, as `{segment, state, at}`, or null when all are over.
 * `at` is when it opens, or when it closes if it has opened.
 */
export function nextTurn(segments, now) {
  let segment;
  let at = Infinity;
  for (const candidate of segments) {
    const due = now < candidate.start ? candidate.start : candidate.end;
    if (now < candidate.over && due < at) [segment, at] = [candidate, due];
  }
  return segment ? { segment, state: stateAt(segment, now), at } : null;
}
