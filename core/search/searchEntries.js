import { NATIONWIDE } from '../records/index.js';
import { spellingsOf } from '../regions/index.js';
import { fold, patternsOf } from './hangulPattern.js';

export const LONGEST_QUERY = 60;

const names = new WeakMap();
const places = new Map();

function nameOf(complex) {
  if (!names.has(complex)) names.set(complex, fold(complex.name));
  return names.get(complex);
}

/** The district under every name that its region has had. */
function placeOf({ region, district }) {
  const key = region + district;
  if (!places.has(key)) {
    const spellings = region === NATIONWIDE ? [region] : spellingsOf(region);
    places.set(key, spellings.map((spelling) => fold(spelling + district)).join(' '));
  }
  return places.get(key);
}

/**
 * The entries in whose name or place every word of the query is found. Those with all of them in
 * the name come first, and otherwise the order is kept.
 */
export function searchEntries(entries, query) {
  if (!query.trim()) return entries;
  const patterns = patternsOf(query.slice(0, LONGEST_QUERY));
  if (!patterns.length) return [];
  const byName = [];
  const byPlace = [];
  for (const entry of entries) {
    const name = nameOf(entry.complex);
    const missing = patterns.filter((pattern) => !pattern.test(name));
    if (!missing.length) byName.push(entry);
    else if (missing.every((pattern) => pattern.test(placeOf(entry.complex)))) byPlace.push(entry);
  }
  return byName.concat(byPlace);
}
