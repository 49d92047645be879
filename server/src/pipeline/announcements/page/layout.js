// Turns a page's glyphs and rules into blocks in reading order. A block is a line of text, or a
// table, whose `cells` hold blocks of their own.
import { gridsOf } from './grids.js';
import { isBlank, linesOf, middleOf } from './lines.js';

const GUTTER = 5;

/** A wide sheet with nothing across its middle holds two pages. */
function halvesOf({ width, height, glyphs, rules }) {
  const middle = width / 2;
  const crosses = (left, right) => left < middle + GUTTER && right > middle - GUTTER;
  const isBody = (y) => y > height * 0.06 && y < height * 0.92;
  const isSplit =
    width > height &&
    !glyphs.some((one) => isBody(one.y) && !isBlank(one) && crosses(one.x, one.x + one.width)) &&
    !rules.some(
      ({ across, at, from, to }) =>
        across && isBody(at) && from < middle - GUTTER && to > middle + GUTTER,
    );
  if (!isSplit) return [{ glyphs, rules }];
  return [true, false].map((isLeft) => ({
    glyphs: glyphs.filter(({ x }) => x < middle === isLeft),
    rules: rules.filter(({ across, at, from }) => (across ? from : at) < middle === isLeft),
  }));
}

const holds = (outer, inner) =>
  outer.left <= inner.left &&
  outer.right >= inner.right &&
  outer.top <= inner.top &&
  outer.bottom >= inner.bottom;

function cellAt(grids, x, y) {
  for (const grid of grids) {
    const cell = grid.cellAt(x, y);
    if (cell) return cell;
  }
  return null;
}

const textOf = (blocks) =>
  blocks.map((block) => block.text ?? block.cells.map(({ text }) => text).join('\n')).join('\n');

function blocksOf({ glyphs, rules }, page) {
  const grids = gridsOf(rules);
  const contents = new Map();
  const contentOf = (cell) =>
    contents.get(cell) ?? contents.set(cell, { glyphs: [], grids: [] }).get(cell);

  for (const glyph of glyphs) {
    contentOf(cellAt(grids, glyph.x + glyph.width / 2, middleOf(glyph))).glyphs.push(glyph);
  }
  grids.forEach((grid, at) => {
    const around = grids.slice(at + 1).filter((outer) => holds(outer, grid));
    const [x, y] = [(grid.left + grid.right) / 2, (grid.top + grid.bottom) / 2];
    contentOf(cellAt(around, x, y)).grids.push(grid);
  });

  function tableOf({ left, right, top, bottom, cells }) {
    const filled = cells.map((cell) => {
      const blocks = blocksIn(cell);
      return { ...cell, page, blocks, text: textOf(blocks) };
    });
    return { left, right, top, bottom, page, cells: filled };
  }
  function blocksIn(cell) {
    const content = contentOf(cell);
    const lines = linesOf(content.glyphs).map((line) => ({ ...line, page }));
    const tables = content.grids.map(tableOf).filter(({ cells }) => cells.some(({ text }) => text));
    return [...lines, ...tables].sort((a, b) => a.top - b.top);
  }
  return blocksIn(null);
}

const isPageNumber = ({ text }) => /^[-– ]*\d{1,3}( ?\/ ?\d{1,3})?[-– ]*$/.test(text ?? '');

/** The whole document's blocks. Each has its `page`, counted in the file's sheets from 1. */
export const layoutOf = (drawings) =>
  drawings.flatMap((drawing, at) =>
    halvesOf(drawing).flatMap((half) =>
      blocksOf(half, at + 1).filter(
        (block, place, all) => place < all.length - 1 || !isPageNumber(block),
      ),
    ),
  );
