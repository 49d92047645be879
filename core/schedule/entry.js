import { NATIONWIDE } from '../records/index.js';
import { dayRangeOf, segmentsOf } from './segments.js';

/** A complex as the app works with it: `{complex, items, segments, days}`. */
export const toEntry = ({ complex, items }) => ({
  complex,
  items,
  segments: segmentsOf(items),
  days: dayRangeOf(items),
});

const allows = (chosen, isMatch) => !chosen.length || chosen.some(isMatch);

/** Any choice within a group will do, and every group must match. */
export const matchesFilters = (complex, { regions, housingTypes, supplyTypes }) =>
  allows(regions, (region) => region === complex.region || complex.region === NATIONWIDE) &&
  allows(housingTypes, (type) => type === complex.housingType) &&
  allows(supplyTypes, (type) => complex.supplyTypes.includes(type));
