import { fold, wordPatterns } from './hangulPattern.js';
import { createKeywordTest } from './keywords.js';

export const LONGEST_QUERY = 60;

const names = new WeakMap();

function foldedName(complex) {
  if (!names.has(complex)) names.set(complex, fold(complex.name));
  return names.get(complex);
}

/**
 * The timelines in whose name, place or kind every word of the query is found. Those with all of them in
 * the name come first, unless the caller `keepsOrder`.
 */
export function searchTimelines(timelines, query, { keepsOrder = false } = {}) {
  if (!query.trim()) return timelines;
  const typed = query.slice(0, LONGEST_QUERY);
  const words = wordPatterns(typed).map((pattern) => ({
    pattern,
    isKeyword: createKeywordTest(pattern, typed),
  }));
  if (!words.length) return [];
  const byName = [];
  const byKeyword = keepsOrder ? byName : [];
  for (const timeline of timelines) {
    const name = foldedName(timeline.complex);
    const missing = words.filter(({ pattern }) => !pattern.test(name));
    if (!missing.length) byName.push(timeline);
    else if (missing.every(({ isKeyword }) => isKeyword(timeline.complex)))
      byKeyword.push(timeline);
  }
  return keepsOrder ? byName : byName.concat(byKeyword);
}
