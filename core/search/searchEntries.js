import { NATIONWIDE } from '../records/index.js';
import { spellingsOf } from '../regions/index.js';
import { fold, patternsOf } from './hangulPattern.js';

export const LONGEST_QUERY = 60;

/** 전남광주통합특별시 counts only once it is being typed, or 광주 would find all of 전남. */
const MERGED_START = '전남광';

const names = new WeakMap();
const places = new Map();

function nameOf(complex) {
  if (!names.has(complex)) names.set(complex, fold(complex.name));
  return names.get(complex);
}

/** The district under every name that its region has had. */
function placeOf({ region, district }, withMerged) {
  const key = `${region} ${district} ${withMerged}`;
  if (!places.has(key)) {
    const spellings = (region === NATIONWIDE ? [region] : spellingsOf(region)).filter(
      (spelling) => withMerged || !spelling.startsWith(MERGED_START),
    );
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
  const withMerged = fold(query).includes(MERGED_START);
  const byName = [];
  const byPlace = [];
  for (const entry of entries) {
    const name = nameOf(entry.complex);
    const missing = patterns.filter((pattern) => !pattern.test(name));
    if (!missing.length) byName.push(entry);
    else if (missing.every((pattern) => pattern.test(placeOf(entry.complex, withMerged)))) {
      byPlace.push(entry);
    }
  }
  return byName.concat(byPlace);
}
