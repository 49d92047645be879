// Turns a page's glyphs and rules into blocks in reading order. A block is a line of text, or a
// table, whose `cells` hold blocks of their own. A line knows the `margin` at which it would wrap.
import { groupedBy } from '#core';
import { findGrids, holds } from './grids.js';
import { toLines, verticalMiddle } from './lines.js';
import { splitSheet } from './sheets.js';

const FLUSH = 0.6;

function cellAt(grids, x, y) {
  for (const grid of grids) {
    const cell = grid.cellAt(x, y);
    if (cell) return cell;
  }
  return null;
}

/** An underline starts and ends with the glyphs that stand on it. It must not split their cell. */
function withoutUnderlines(rules, glyphs) {
  const byBaseline = groupedBy(glyphs, ({ y }) => Math.round(y));
  return rules.filter(({ across, at, from, to }) => {
    if (!across) return true;
    const above = [0, 1, 2, 3].flatMap((rise) => byBaseline.get(Math.round(at) - rise) ?? []);
    const starts = above.some(({ x }) => Math.abs(x - from) < FLUSH);
    return !starts || !above.some(({ x, width }) => Math.abs(x + width - to) < 2 * FLUSH);
  });
}

function toBlocks({ glyphs, rules }, page) {
  const grids = findGrids(withoutUnderlines(rules, glyphs));
  const contents = new Map();
  const cellContent = (cell) =>
    contents.get(cell) ?? contents.set(cell, { glyphs: [], grids: [] }).get(cell);

  for (const glyph of glyphs) {
    cellContent(cellAt(grids, glyph.x + glyph.width / 2, verticalMiddle(glyph))).glyphs.push(glyph);
  }
  grids.forEach((grid, at) => {
    const around = grids.slice(at + 1).filter((outer) => holds(outer, grid));
    const [x, y] = [(grid.left + grid.right) / 2, (grid.top + grid.bottom) / 2];
    cellContent(cellAt(around, x, y)).grids.push(grid);
  });

  function toTable({ left, right, top, bottom, cells }) {
    const filled = cells.map((cell) => ({ ...cell, page, blocks: blocksIn(cell) }));
    return { left, right, top, bottom, page, cells: filled };
  }
  function blocksIn(cell) {
    const content = cellContent(cell);
    const tables = content.grids
      .map(toTable)
      .filter(({ cells }) => cells.some(({ blocks }) => blocks.length));
    const lines = toLines(content.glyphs);
    const margin = cell?.right ?? Math.max(...[...lines, ...tables].map(({ right }) => right));
    return [...lines.map((line) => ({ ...line, page, margin })), ...tables].sort(
      (a, b) => a.top - b.top,
    );
  }
  return blocksIn(null);
}

/** Each printed page's blocks. A block's `page` is its sheet in the file, counted from 1. */
export const layOutPages = (drawings) =>
  drawings.flatMap((drawing, at) =>
    splitSheet(drawing).map((part) => ({ height: drawing.height, blocks: toBlocks(part, at + 1) })),
  );
