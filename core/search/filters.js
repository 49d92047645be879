// The filters of the calendar, the search, a saved search and a subscribed calendar.
import * as v from 'valibot';
import { isForRent } from '../prices/index.js';
import { HOUSEHOLDS, HOUSING_TYPES, REGIONS, SUPPLY_TYPES } from '../records/index.js';
import { isWithin, mayBeIn, narrowestPlaces } from './places.js';

const listOf = (item) => v.optional(v.array(item), () => []);
const Limit = v.optional(v.nullable(v.number()), null);

/** What is asked of the offer itself. None of it is about the user, so a link may hold it. */
export const OfferFiltersSchema = v.object({
  regions: listOf(v.picklist(REGIONS)),
  // Places within the regions. Any text is read, since districts are renamed.
  districts: listOf(v.string()),
  housingTypes: listOf(v.picklist(HOUSING_TYPES)),
  supplyTypes: listOf(v.picklist(SUPPLY_TYPES)),
  // Whom a rental is for. They are further choices among the supply types.
  households: listOf(v.picklist(HOUSEHOLDS)),
  // In won, and in ㎡ of exclusive area.
  maxPrice: Limit,
  minArea: Limit,
  maxArea: Limit,
});

/** Only the offer's filters, with those left out as "any". */
export const offerFilters = (filters) => v.parse(OfferFiltersSchema, filters);

export const NO_OFFER_FILTERS = offerFilters({});

const isSet = (value) => (Array.isArray(value) ? value.length > 0 : value != null);

export const narrowsOffers = (filters) =>
  Object.keys(NO_OFFER_FILTERS).some((name) => isSet(filters[name]));

/** The lowest sale price, or a rental's lowest deposit. Null where no source says. */
export const entryPrice = (complex) =>
  (isForRent(complex) ? complex.rent?.deposit : complex.salePriceMin) ?? null;

const allows = (chosen, isMatch) => !chosen.length || chosen.some(isMatch);

const asksForSize = ({ minArea, maxArea }) => isSet(minArea) || isSet(maxArea);

const isAffordable = (price, { maxPrice }) => (price ?? 0) <= (maxPrice ?? Infinity);

/** One home must have both the size and the price. */
const fitsSize = ({ sizes }, filters) =>
  !asksForSize(filters) ||
  !sizes ||
  sizes.some(
    ({ areaM2, lowestPrice }) =>
      areaM2 >= (filters.minArea ?? 0) &&
      areaM2 <= (filters.maxArea ?? Infinity) &&
      isAffordable(lowestPrice, filters),
  );

/**
 * A test of a complex. Any choice within a group will do, and every group must match. An unknown
 * price or size rules nothing out.
 */
export function createMatcher(filters) {
  const { housingTypes = [], supplyTypes = [], households = [] } = filters;
  const places = narrowestPlaces(filters);
  const supplies = [...supplyTypes, ...households];
  const offers = (complex, supply) =>
    complex.households?.includes(supply) ||
    // LH serves its 무순위 sales with general windows.
    (supplyTypes.includes(supply) && [complex.offer, ...complex.supplyTypes].includes(supply));
  return (complex) =>
    allows(places, (place) => mayBeIn(complex, place)) &&
    allows(housingTypes, (type) => type === complex.housingType) &&
    allows(supplies, (supply) => offers(complex, supply)) &&
    isAffordable(entryPrice(complex), filters) &&
    fitsSize(complex, filters);
}

export const matchesFilters = (complex, filters) => createMatcher(filters)(complex);

/** Whether the filters ask about a price or a size that no source gives for the complex. */
export const lacksFigure = (complex, filters) =>
  (isSet(filters.maxPrice) && entryPrice(complex) === null) ||
  (asksForSize(filters) && !complex.sizes);

/** An application has begun and is not over, though it may be closed for the night. */
export const isOpenNow = ({ segments }, now) =>
  segments.some(({ isApplication, start, over }) => isApplication && start <= now && now < over);

/** Takes `choices` out of a group if all are in it, and otherwise adds them. */
export function withToggled(filters, group, choices) {
  const others = filters[group].filter((choice) => !choices.includes(choice));
  const wereOn = choices.every((choice) => filters[group].includes(choice));
  const toggled = { ...filters, [group]: wereOn ? others : [...others, ...choices] };
  if (!wereOn) return toggled;
  // A place takes the districts within it along.
  const isKept = (place) => !choices.some((choice) => isWithin(place, choice));
  return { ...toggled, districts: toggled.districts.filter(isKept) };
}

const canonical = (filters) =>
  JSON.stringify([
    Boolean(filters.eligibleOnly),
    Object.values(offerFilters(filters)).map((value) => value?.slice?.().sort() ?? value),
  ]);

/** Whether two sets of filters make one saved search, in whatever order they were chosen. */
export const isSameSearch = (a, b) => canonical(a) === canonical(b);

/** Each filter's name in the query of `/calendar.ics`. */
export const CALENDAR_PARAMS = {
  regions: 'region',
  districts: 'district',
  housingTypes: 'housingType',
  supplyTypes: 'supplyType',
  households: 'household',
  maxPrice: 'maxPrice',
  minArea: 'minArea',
  maxArea: 'maxArea',
};

/** The query for a calendar of these filters. That route wants one, so "anywhere" is every region. */
export function toCalendarParams(filters) {
  const asked = narrowsOffers(filters) ? filters : { regions: REGIONS };
  return Object.fromEntries(
    Object.entries(CALENDAR_PARAMS)
      .filter(([name]) => isSet(asked[name]))
      .map(([name, param]) => [param, String(asked[name])]),
  );
}
