import { NATIONWIDE } from '../records/index.js';
import { dayRange, toSegments } from './segments.js';

/** A listing as the app works with it. `days` is `{from, to}`, or null if it has no dates yet. */
export function toTimeline(listing) {
  const segments = toSegments(listing.items);
  return { ...listing, segments, days: dayRange(segments) };
}

const allows = (chosen, isMatch) => !chosen.length || chosen.some(isMatch);

/** Any choice within a group will do, and every group must match. */
export const matchesFilters = (complex, { regions, housingTypes, supplyTypes }) =>
  allows(regions, (region) => region === complex.region || complex.region === NATIONWIDE) &&
  allows(housingTypes, (type) => type === complex.housingType) &&
  allows(supplyTypes, (type) => complex.supplyTypes.includes(type));

/** What casts doubt on a timeline's times: its complex's status, and `stale`. */
export const statusFlags = ({ complex: { status }, isStale }) =>
  [status !== 'listed' && status, isStale && 'stale'].filter(Boolean);
