// The day on which reserves are given the homes that winners left, and when they must be inside.
import { distinct } from '#core';
import { textUnder } from '../document/outline.js';
import { cellsAbove, cellsLeftOf, cellsRightOf } from '../document/tables.js';
import { oneLine, unmarked } from '../document/text.js';
import { isOnlyForReserves, isSuperseded, onlyLetters } from '../periods/labels.js';
import { findPrintedPeriods } from '../printed/index.js';

const LONGEST_LABEL = 40;
const DRAW = /동호수?(?:배정|추첨|지정)|예비(?:입주자|당첨자)(?:추첨|배정)/;
/** The reserves' numbers are drawn and posted with the winners, and their papers are due apart. */
const OTHER_DAY = /발표|선정|순번추첨|서류|공고일|명단|공개/;
const ENTRY_AFTER =
  /^[ )]*(?:까지|이?전(?:까지)?)?[ 가-힣]{0,8}?(?:입장|도착|입실)(?! ?(?:시작|가능|개시))|^[ (]*이후 ?입장 ?불가/;
const ENTRY_BEFORE =
  /(?:입장|도착|입실) ?(?:마감|완료|시간|시각)[ 가-힣]{0,3}[ :：(]*$|입장[ :：(]*$/;
const OPENS_WITH_TIME = /^(?:오[전후] ?)?\d\d?[:시]/;

function entryDeadline(text, periods) {
  const deadlines = periods.flatMap(({ time, hours, index, end }) => {
    const [before, after] = [text.slice(0, index), text.slice(end)];
    const isEntry =
      (ENTRY_AFTER.test(after) && !/^ ?부터/.test(after)) || ENTRY_BEFORE.test(before);
    // In `14:00 (입장 마감 13:50)` the words belong to the second time.
    const isNext = /^[ )]*입장 ?(?:마감|시간)[ :：]*\d/.test(after);
    return isEntry && !isNext && !/^ ?부터/.test(after) ? (time ?? hours?.close ?? []) : [];
  });
  return deadlines.sort()[0] ?? null;
}

/** `around` are the labels of the text's row and column, or else the heading above it. */
function drawIn({ text: printed, page }, around, nearDay) {
  const text = oneLine(printed);
  const periods = findPrintedPeriods(text, { nearDay });
  const dated = periods.find(({ from }) => from);
  if (!dated || dated.from !== dated.to) return [];
  const own = onlyLetters(text.slice(0, dated.index));
  const isBare = /^(?:동호수?)?(?:추첨|배정|입장)?(?:일[시정자]?)?$/.test(own);
  // A sentence names the reserves first, and the draw after its date.
  const said = /자는$/.test(own) && entryDeadline(text, periods) ? [onlyLetters(text)] : [];
  const labels = isBare ? [...around.map(onlyLetters), own] : [own, ...said];
  const isDraw =
    own.length <= LONGEST_LABEL &&
    labels.some(isOnlyForReserves) &&
    labels.some((label) => DRAW.test(label)) &&
    !labels.some((label) => OTHER_DAY.test(label) || isSuperseded(label));
  return isDraw ? { day: dated.from, entryBy: entryDeadline(text, periods), page } : [];
}

/** The time may open the next line. */
function withTimeBelow(node, next) {
  const below = unmarked(textUnder(node, next));
  return OPENS_WITH_TIME.test(below) ? { ...node, text: `${node.text} ${below}` } : node;
}

/** Or it may have a column of its own. */
function withTimeBeside(table, cell) {
  const entries = cellsRightOf(table, cell).flatMap((other) => {
    const header = cellsAbove(table, other).find(({ text }) => ENTRY_BEFORE.test(text));
    if (header) return `${header.text} ${other.text}`;
    return OPENS_WITH_TIME.test(other.text) && /까지\s*입장/.test(other.text) ? other.text : [];
  });
  return { text: [cell.text, ...entries].join(' '), page: cell.page };
}

function drawsIn(node, next, nearDay) {
  if (!node.cells) {
    const around = node.places.length ? [] : node.headings.slice(0, 1);
    return drawIn(withTimeBelow(node, next), around, nearDay);
  }
  if (!/예비/.test(node.cells.map(({ text }) => text).join() + node.headings[0])) return [];
  return node.cells.flatMap((cell) => {
    if (!/\d ?[.월]/.test(cell.text)) return [];
    const labels = [...cellsLeftOf(node, cell), ...cellsAbove(node, cell)]
      .map(({ text }) => text)
      .filter((text) => text.length <= LONGEST_LABEL && !/\d ?[.:] ?\d/.test(text));
    const namesWho = labels.some((label) => /당첨자|입주자|계약/.test(label));
    return drawIn(
      withTimeBeside(node, cell),
      namesWho ? labels : [...labels, ...node.headings.slice(0, 1)],
      nearDay,
    );
  });
}

/** Null where it is left for later, or printed with two days. */
export function findReserveDraw(nodes, nearDay) {
  const draws = nodes.flatMap((node, at) => drawsIn(node, nodes[at + 1], nearDay));
  if (distinct(draws.map(({ day }) => day)).length !== 1) return null;
  const timed = draws.filter(({ entryBy }) => entryBy);
  const isAgreed = distinct(timed.map(({ entryBy }) => entryBy)).length === 1;
  return isAgreed ? timed[0] : { ...draws[0], entryBy: null };
}
