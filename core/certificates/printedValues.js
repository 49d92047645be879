import { REGIONS } from '../records/index.js';
import { localCity, locateAddress, findRegion, regionSpellings } from '../regions/index.js';
import { addMonths, isDay } from '../time/index.js';
import { parseTypedDay } from '../typed/index.js';

const PRINTED_DAY = /(?<!\d)\d{4} ?[-./년] ?\d\d? ?[-./월] ?\d\d?(?!\d)/g;
const RESIDENT_NUMBER = /(?<![\d-])(\d\d)(\d\d)(\d\d) ?- ?([\d*])[\d*]{3}/;
const CENTURY_BY_DIGIT = { 1: 19, 2: 19, 5: 19, 6: 19, 3: 20, 4: 20, 7: 20, 8: 20 };
const LONGEST_LIFE_MONTHS = 110 * 12;

export const daysIn = (text) => (text.match(PRINTED_DAY) ?? []).map(parseTypedDay).filter(Boolean);

export const hasResidentNumber = (text) => RESIDENT_NUMBER.test(text);

/**
 * All that is kept of a resident number. Where the digit for the century is masked, the date is
 * given only if one century alone is possible.
 */
export function birthDateIn(text, today, bornAfter) {
  const [, year, month, day, digit] = RESIDENT_NUMBER.exec(text) ?? [];
  const earliest = bornAfter ?? addMonths(today, -LONGEST_LIFE_MONTHS);
  const possible = (digit === '*' ? [19, 20] : [CENTURY_BY_DIGIT[digit]])
    .map((century) => `${century}${year}-${month}-${day}`)
    .filter((date) => isDay(date) && date > earliest && date <= today);
  return possible.length === 1 ? possible[0] : null;
}

export const withoutRowNumber = (text) => text.replace(/^\d{1,3}\.? /, '');

const PROVINCES = REGIONS.flatMap(regionSpellings);

/** A short name counts only as a word: 경남아파트 is not in 경남. */
export const startsWithProvince = (text) =>
  PROVINCES.some((name) => text.startsWith(REGIONS.includes(name) ? `${name} ` : name));

/** `{region, city}` of an address, or null. `city` is the region itself for a metropolitan one. */
export function readPlace(address, regionHint) {
  const located = locateAddress(address, regionHint);
  const region = located?.region ?? findRegion(address.split(' ')[0]);
  return region ? { region, city: localCity(region, located?.district) } : null;
}

export const residenceValues = (place) =>
  place && {
    residenceRegion: place.region,
    residenceCity: place.city === place.region ? null : place.city,
  };
