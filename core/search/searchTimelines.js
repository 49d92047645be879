import { NATIONWIDE } from '../records/index.js';
import { regionSpellings } from '../regions/index.js';
import { fold, wordPatterns } from './hangulPattern.js';

export const LONGEST_QUERY = 60;

/** 전남광주통합특별시 counts only once it is being typed, or 광주 would find all of 전남. */
const MERGED_START = '전남광';

const names = new WeakMap();
const places = new Map();

function foldedName(complex) {
  if (!names.has(complex)) names.set(complex, fold(complex.name));
  return names.get(complex);
}

/** The district under every name that its region has had. */
function foldedPlace({ region, district }, withMerged) {
  const key = `${region} ${district} ${withMerged}`;
  if (!places.has(key)) {
    const spellings = (region === NATIONWIDE ? [region] : regionSpellings(region)).filter(
      (spelling) => withMerged || !spelling.startsWith(MERGED_START),
    );
    places.set(key, spellings.map((spelling) => fold(spelling + district)).join(' '));
  }
  return places.get(key);
}

/**
 * The timelines in whose name or place every word of the query is found. Those with all of them in
 * the name come first, and otherwise the order is kept.
 */
export function searchTimelines(timelines, query) {
  if (!query.trim()) return timelines;
  const patterns = wordPatterns(query.slice(0, LONGEST_QUERY));
  if (!patterns.length) return [];
  const withMerged = fold(query).includes(MERGED_START);
  const byName = [];
  const byPlace = [];
  for (const timeline of timelines) {
    const name = foldedName(timeline.complex);
    const missing = patterns.filter((pattern) => !pattern.test(name));
    if (!missing.length) byName.push(timeline);
    else if (missing.every((pattern) => pattern.test(foldedPlace(timeline.complex, withMerged)))) {
      byPlace.push(timeline);
    }
  }
  return byName.concat(byPlace);
}
