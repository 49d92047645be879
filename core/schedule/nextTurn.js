import { isPosting } from '../records/index.js';
import { stateAt } from './segments.js';

const dueAt = (segment, now) => (now < segment.start ? segment.start : segment.end);

/** An application can close on the very day of its result, and must be finished first. */
const awaitsApplication = (posting, segments, now) =>
  isPosting(posting) &&
  segments.some(
    (other) => other.isApplication && now < other.over && other.lastDay <= posting.firstDay,
  );

/**
 * The stage that needs the user soonest, as `{segment, state, at}`, or null when all are over.
 * `at` is when it opens, or when it closes if it has opened.
 */
export function nextTurn(segments, now) {
  let segment;
  for (const candidate of segments) {
    const isSooner = !segment || dueAt(candidate, now) < dueAt(segment, now);
    if (now < candidate.over && isSooner && !awaitsApplication(candidate, segments, now))
      segment = candidate;
  }
  return segment ? { segment, state: stateAt(segment, now), at: dueAt(segment, now) } : null;
}
