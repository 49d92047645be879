import { rememberingByIdentity } from '../collections.js';
import { fold, wordPatterns } from './hangulPattern.js';
import { createKeywordTest, listKeywords } from './keywords.js';

export const LONGEST_QUERY = 60;

const textsOf = rememberingByIdentity((complex) => ({
  name: fold(complex.name),
  keywords: listKeywords(complex),
}));

// Each keystroke searches the same list, which is never changed in place.
const textsOfEach = rememberingByIdentity((timelines) =>
  timelines.map(({ complex }) => textsOf(complex)),
);

/** Where all of the `words` are found: in the `name`, with the `keywords`' help, or null. */
function findWords(words, { name, keywords }) {
  let where = 'name';
  for (const { pattern, isKeyword } of words) {
    if (pattern.test(name)) continue;
    if (!isKeyword(keywords)) return null;
    where = 'keywords';
  }
  return where;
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
  textsOfEach(timelines).forEach((texts, index) => {
    const where = findWords(words, texts);
    if (where) (where === 'name' ? byName : byKeyword).push(timelines[index]);
  });
  return keepsOrder ? byName : byName.concat(byKeyword);
}
