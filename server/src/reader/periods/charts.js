// Flow charts and tables without ruling lines: stages side by side, each above its dates.
import { sharesColumn } from '../document/tables.js';
import { namesAnyStage, stagesIn } from './labels.js';

const LONGEST_PIECE = 44;
const WIDEST_LEADING = 4;

const isSpread = ({ lines }) => lines[0].pieces.length > 1;

const fitsInChart = ({ lines }) =>
  lines.every(({ pieces }) => pieces.every(({ text }) => text.length <= LONGEST_PIECE));

function splitIntoColumns(paragraphs) {
  const pieces = paragraphs.flatMap(({ lines }) =>
    lines.flatMap((line) =>
      line.pieces.map((piece) => ({ ...piece, page: line.page, top: line.top })),
    ),
  );
  const columns = [];
  for (const piece of pieces.toSorted((a, b) => a.left - b.left)) {
    const column = columns.at(-1);
    if (column && sharesColumn(column, piece)) column.right = Math.max(column.right, piece.right);
    else columns.push({ left: piece.left, right: piece.right });
  }
  return columns.map((column) => pieces.filter((piece) => sharesColumn(column, piece)));
}

/** The words above a column's first date. */
function findHeader(pieces) {
  const text = pieces.map((piece) => piece.text).join(' ');
  return text.slice(0, Math.max(0, text.search(/\d\.|\d월/)));
}

/** The run grows up and down from a line of several pieces, while no line bridges two columns. */
function chartAround(paragraphs, start, earliest) {
  let [first, last] = [start, start];
  const countColumns = (from, to) => splitIntoColumns(paragraphs.slice(from, to + 1)).length;
  const joins = (added, upper, from, to) => {
    const [above, below] = [paragraphs[upper]?.lines.at(-1), paragraphs[upper + 1]?.lines[0]];
    const gap = above && below ? below.top - above.bottom : Infinity;
    return (
      Math.abs(gap) <= WIDEST_LEADING * above?.size &&
      fitsInChart(paragraphs[added]) &&
      countColumns(from, to) >= countColumns(first, last)
    );
  };
  while (joins(last + 1, last, first, last + 1)) last++;
  while (first > earliest && joins(first - 1, first - 1, first - 1, last)) first--;
  return { first, last, columns: splitIntoColumns(paragraphs.slice(first, last + 1)) };
}

/** Splits paragraphs into runs that are each read top to bottom: a chart's column is one run. */
export function readingRuns(paragraphs) {
  const runs = [];
  let taken = 0;
  for (let at = 0; at < paragraphs.length; at++) {
    if (!isSpread(paragraphs[at]) || !fitsInChart(paragraphs[at])) continue;
    const { first, last, columns } = chartAround(paragraphs, at, taken);
    if (columns.map(findHeader).filter(namesAnyStage).length >= 2) {
      // Two boxes that stand too close together make one column, whose dates could be either's.
      const apart = columns.filter((column) => stagesIn(findHeader(column)).length < 2);
      runs.push(paragraphs.slice(taken, first), ...apart);
      taken = last + 1;
    }
    at = last;
  }
  return [...runs, paragraphs.slice(taken)];
}
