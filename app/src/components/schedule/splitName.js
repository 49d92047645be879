/** "A2", "S-5블록", "3단지", "2차": what tells the complexes of one project apart. */
const BLOCK = /[A-Z]{1,3}-?\d+(?:-\d+)?(?:블록|블럭|BL)?|\d+(?:블록|블럭|BL|단지|회?차)/g;
const LONGEST_ENDING = 10;
const LAST_WORD = / ?\S{1,6}$/;

/**
 * A name as a `start` that may be cut, and an `ending` that must show: its block where it has one,
 * or else its last word. Whatever runs on long after the block is dropped.
 */
export function splitName(name) {
  const block = [...name.matchAll(BLOCK)].findLast(({ index }) => index > 0);
  const index = block?.index ?? Math.max(name.search(LAST_WORD), 0);
  const start = name.slice(0, index).trimEnd();
  const isLong = block && name.length - index > LONGEST_ENDING;
  const ending = name.slice(start.length, isLong ? index + block[0].length : undefined);
  return { start, ending: isLong ? `${ending}…` : ending };
}
