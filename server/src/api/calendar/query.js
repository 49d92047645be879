import * as v from 'valibot';
import {
  CALENDAR_PARAMS,
  DISTRICT_PLACES,
  FORMER_PLACES,
  HOUSEHOLDS,
  HOUSING_TYPES,
  LANGUAGES,
  NATIONWIDE,
  REGIONS,
  SUPPLY_TYPES,
  distinct,
  groupedBy,
  isWithin,
  narrowsOffers,
  todaysPlaces,
} from '#core';
import { ComplexIds } from '../content/selection.js';

const LONGEST_QUOTED = 40;
const quoted = (input) => JSON.stringify(String(input).slice(0, LONGEST_QUOTED));

const withoutRegion = (place) => place.slice(place.indexOf(' ') + 1);
const PLACES = [...DISTRICT_PLACES, ...FORMER_PLACES];
// A district as `/complexes` gives it. Several regions have a 중구.
const PLACES_BY_NAME = groupedBy(PLACES, withoutRegion);

/** `name=a,b`, or the parameter repeated. */
function listOf(values, description = `Any of ${values.join(', ')}`) {
  const known = new Set(values);
  const firstUnknown = (given) => given.find((value) => !known.has(value));
  const split = (given) => String(given).normalize('NFC').split(',');
  return v.optional(
    v.pipe(
      v.union([v.string(), v.array(v.string())]),
      v.description(`${description}, separated by commas`),
      v.transform((given) => distinct(split(given).map((value) => value.trim())).filter(Boolean)),
      v.check(
        (given) => !firstUnknown(given),
        ({ input }) => `Unknown value ${quoted(firstUnknown(input))}. ${description}`,
      ),
    ),
  );
}

function amountOf(unit) {
  const message = ({ input }) => `Expected one number of ${unit}, not ${quoted(input)}`;
  return v.optional(
    v.pipe(
      v.string(message),
      v.regex(/^\d{1,15}(\.\d{1,4})?$/, message),
      v.description(`In ${unit}. A complex with no such figure is kept`),
      v.transform(Number),
    ),
  );
}

/** A bare name means the one in the regions asked for, or else each that has it. */
function placesNamed(name, regions) {
  const all = PLACES_BY_NAME.get(name) ?? [name];
  const asked = all.filter((place) => regions.some((region) => isWithin(place, region)));
  return (asked.length ? asked : all).flatMap((place) => todaysPlaces(place));
}

export function filtersOf(query) {
  const filters = Object.fromEntries(
    Object.entries(CALENDAR_PARAMS).map(([name, param]) => [name, query[param]]),
  );
  const districts = query.district?.flatMap((name) => placesNamed(name, query.region ?? []));
  return { ...filters, districts };
}

export const CalendarQuery = v.pipe(
  v.object({
    complexId: v.optional(v.pipe(ComplexIds, v.nonEmpty('Expected at least one id'))),
    region: listOf([...REGIONS, NATIONWIDE]),
    district: listOf(
      [...PLACES, ...PLACES_BY_NAME.keys()],
      'Any 시, 군 or 구, such as 서초구, 수원시 영통구 or 부산 중구',
    ),
    housingType: listOf(HOUSING_TYPES),
    supplyType: listOf(SUPPLY_TYPES),
    household: listOf(HOUSEHOLDS),
    maxPrice: amountOf('won'),
    minArea: amountOf('square metres'),
    maxArea: amountOf('square metres'),
    lang: v.optional(v.picklist(LANGUAGES, 'Expected ko or en'), 'ko'),
  }),
  v.check(
    (query) => Boolean(query.complexId) !== narrowsOffers(filtersOf(query)),
    'Expected either complexId or at least one filter',
  ),
  v.forward(
    v.check(({ minArea, maxArea }) => !(minArea > maxArea), 'Expected no less than minArea'),
    ['maxArea'],
  ),
);
