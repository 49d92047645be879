import { dayRange } from '../schedule/index.js';
import { isSettled } from '../winning/index.js';
import { termSegments } from './personalSegments.js';

/**
 * A timeline that runs on through the payments still to be made, or the same one if there are
 * none. It is for drawing: `withoutPayments` gives the one that steps are worked out from.
 */
export function withPayments(timeline, user) {
  const due = termSegments(timeline, user).filter(({ payment }) => payment && !isSettled(payment));
  if (!due.length) return timeline;
  const segments = [...timeline.segments, ...due].sort((a, b) => a.start - b.start);
  return { ...timeline, segments, days: dayRange(segments), published: timeline };
}

export const withoutPayments = (timeline) => timeline.published ?? timeline;
