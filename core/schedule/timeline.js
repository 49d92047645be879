import { NATIONWIDE } from '../records/index.js';
import { DAY, HOUR, kstIso } from '../time/index.js';
import { coveredDays, toSegments } from './segments.js';

/** A shortlist travels on its documents or winner item, but is drawn as an announcement of its own. */
const shortlistOf = ({ id, complexId, audience, shortlistAt, shortlistHours }) => ({
  id: `${id}:shortlist`,
  complexId,
  stage: 'shortlist',
  startAt: shortlistAt,
  endAt: kstIso(Date.parse(shortlistAt) + (shortlistHours === 'stated' ? HOUR : DAY)),
  hours: shortlistHours,
  audience,
});

/** A complex as the app works with it. `days` is `{from, to}`, or null if it has no dates yet. */
export function toTimeline({ complex, items }) {
  const shortlists = items.filter((item) => item.shortlistAt).map(shortlistOf);
  const segments = toSegments([...items, ...shortlists]);
  return { complex, items, segments, days: coveredDays(items) };
}

const allows = (chosen, isMatch) => !chosen.length || chosen.some(isMatch);

/** Any choice within a group will do, and every group must match. */
export const matchesFilters = (complex, { regions, housingTypes, supplyTypes }) =>
  allows(regions, (region) => region === complex.region || complex.region === NATIONWIDE) &&
  allows(housingTypes, (type) => type === complex.housingType) &&
  allows(supplyTypes, (type) => complex.supplyTypes.includes(type));
