// Where words stand across the page. In a table without vertical lines nothing else keeps one
// column's hours from the next column's dates, since both are read as one line of text.
import { sharesColumn } from '../document/tables.js';
import { markerLevel } from '../document/text.js';

/** How many lines above a value its column's header may stand. */
const HEADER_REACH = 12;
/** Lines nearer than this share of the type size are in one row. */
const LEVEL = 1.1;
const WALL = '|';

/** A chart's column is a run of bare pieces, and only a paragraph of one line has several. */
const piecesOf = (paragraph) => paragraph.lines?.flatMap(({ pieces }) => pieces) ?? [paragraph];

const spreadPiecesOf = ({ lines }) => (lines?.[0].pieces.length > 1 ? lines[0].pieces : []);

/** The `{left, right}` of the paragraph's column that holds the letter at `offset`. */
export function columnAt(paragraph, offset) {
  let end = 0;
  const pieces = piecesOf(paragraph);
  return (
    spreadPiecesOf(paragraph).find(({ text }) => (end += text.length + 1) > offset) ?? {
      left: Math.min(...pieces.map(({ left }) => left)),
      right: Math.max(...pieces.map(({ right }) => right)),
    }
  );
}

/** The paragraphs' `text`, a line to each, with a wall in place of each gap between columns. */
export function withWalls(text, paragraphs) {
  const letters = text.split('');
  let start = 0;
  paragraphs.forEach((paragraph, place) => {
    const [above, first] = [paragraphs[place - 1], columnAt(paragraph, 0)];
    if (above && !sharesColumn(columnAt(above, above.text.length), first))
      letters[start - 1] = WALL;
    let gap = start - 1;
    for (const piece of spreadPiecesOf(paragraph).slice(0, -1)) {
      gap += piece.text.length + 1;
      // A tilde between two pieces of a line says that they belong together.
      if (!/[~∼～]/.test(text[gap - 1] + text[gap + 1])) letters[gap] = WALL;
    }
    start += paragraph.text.length + 1;
  });
  return letters.join('');
}

/** The words above a column, back to the heading or list item that opens its table. */
export function wordsAbove(paragraphs, place, column) {
  const near = paragraphs.slice(Math.max(0, place - HEADER_REACH), place + 1);
  const opening = near.findLastIndex(({ text, isHeading }) => isHeading || markerLevel(text) >= 0);
  return near
    .slice(opening + 1, -1)
    .flatMap(spreadPiecesOf)
    .filter((piece) => sharesColumn(piece, column) && !/\d[.:] ?\d/.test(piece.text))
    .map(({ text }) => text);
}

/** What opens the lines level with a paragraph, left of a column: a row's label is often centred. */
export function wordsBeside(paragraphs, paragraph, column) {
  const { top, page } = paragraph.lines?.[0] ?? paragraph;
  return paragraphs
    .map(({ lines }) => lines[0])
    .filter((line) => line.page === page && Math.abs(line.top - top) < LEVEL * line.size)
    .flatMap(({ pieces: [first] }) => (first.right < column.left ? first.text : []));
}
