// A place is a path, from the region down: "경기", "경기 수원시" or "경기 수원시 영통구".
import { distinct, remembering } from '../collections.js';
import { NATIONWIDE } from '../records/index.js';
import { DISTRICTS } from '../regions/districts.js';
import { FORMER_DISTRICTS } from '../regions/reforms.js';

const pathOf = (region, district) => `${region} ${district}`.trim();

/** Every 시, 군 and 구, as a place. */
export const DISTRICT_PLACES = distinct(
  DISTRICTS.flatMap(({ region, city, name }) => [pathOf(region, city), pathOf(region, name)]),
).filter((place) => place.includes(' '));

export const FORMER_PLACES = FORMER_DISTRICTS.map(({ region, name }) => pathOf(region, name));

export const isWithin = (place, outer) =>
  place.startsWith(outer) && (place.length === outer.length || place[outer.length] === ' ');

const parentPlace = (place) => place.split(' ').slice(0, -1).join(' ');

export const placesIn = remembering((outer) =>
  DISTRICT_PLACES.filter((place) => parentPlace(place) === outer),
);

/** Choosing a district narrows its own region, and leaves the other regions whole. */
export function narrowestPlaces({ regions = [], districts = [] }) {
  const chosen = [...regions, ...districts];
  return chosen.filter(
    (place) => !chosen.some((other) => other !== place && isWithin(other, place)),
  );
}

/** The place itself, or today's districts if it is one from before a reform. */
export const todaysPlaces = remembering((place) => {
  const former = FORMER_DISTRICTS.find(({ region, name }) => pathOf(region, name) === place);
  return former?.successors.map((name) => pathOf(former.region, name)) ?? [place];
});

const placesAt = remembering((region) =>
  remembering((district) => todaysPlaces(pathOf(region, district))),
);

/** An address that stops at the city may be in any of its 구, so it counts as in each. */
export const mayBeIn = ({ region, district }, place) =>
  region === NATIONWIDE ||
  placesAt(region)(district).some((own) => isWithin(own, place) || isWithin(place, own));
