import { groupedBy } from '@aptcal/core';

/** A listing is `{complex, items}`: a complex with its schedule. */
export function toListings(complexes, schedule) {
  const itemsOf = groupedBy(schedule, (item) => item.complexId);
  return complexes.map((complex) => ({ complex, items: itemsOf.get(complex.id) ?? [] }));
}

export const listingsOfReply = ({ complexes, schedule }) =>
  toListings(complexes.records, schedule.records);
