import { dayRange, toSegments } from './segments.js';

/** A listing as the app works with it. `days` is `{from, to}`, or null if it has no dates yet. */
export function toTimeline(listing) {
  const segments = toSegments(listing.items);
  return { ...listing, segments, days: dayRange(segments) };
}

/** What casts doubt on a timeline's times: its complex's status, and `stale`. */
export const statusFlags = ({ complex: { status }, isStale }) =>
  [status !== 'listed' && status, isStale && 'stale'].filter(Boolean);
