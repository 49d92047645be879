// Joins a table that a page break cut in two.
import { distinct } from '#core';
import { glueBetween, wording } from './cutCells.js';
import { isTick, sharesColumn } from './tables.js';

const NEAR = 4;

const columnEdges = ({ left, cells }) =>
  distinct(cells.flatMap((cell) => [cell.left - left, cell.right - left]));

const nearest = (edges, place) => edges.find((edge) => Math.abs(edge - place) <= NEAR);

/** Two tables are one when they have the same columns. */
function continues(first, second) {
  if (!first?.cells || !second.cells) return false;
  const [ours, theirs] = [columnEdges(first), columnEdges(second)];
  const shared = theirs.filter((edge) => nearest(ours, edge) !== undefined);
  const isAsWide = Math.abs(first.right - first.left - (second.right - second.left)) <= NEAR;
  return isAsWide && shared.length >= Math.max(3, Math.min(ours.length, theirs.length) - 1);
}

/** Where the rows begin that do not repeat the first part's header. */
function bodyTop(first, second) {
  const differs = (cell, at) => !first.cells[at] || wording(cell) !== wording(first.cells[at]);
  const top = second.cells.find(differs)?.top ?? second.top;
  const cuts = second.cells.filter((cell) => cell.top < top && cell.bottom > top);
  return Math.min(top, ...cuts.map((cell) => cell.top));
}

const holdsTick = (cell) => isTick({ text: wording(cell) });

/** Past the first column, whose labels span rows, one cut cell shows that its whole row is cut. */
const isRowCut = (pairs, first) =>
  pairs.some(
    ({ above, cell }) => above.left > first.left + NEAR && glueBetween(above, cell) !== null,
  );

/** The blocks of a cell that goes on below the page break, or null if a new cell starts there. */
function continuedBlocks({ above, cell }, { isCut, hasNewTick, first }) {
  const glue = glueBetween(above, cell);
  const [opening, ...rest] = cell.blocks;
  if (glue !== null) return [...above.blocks, { ...opening, glue }, ...rest];
  if (holdsTick(above) && (isCut || hasNewTick)) return isCut ? above.blocks : null;
  // A merged cell keeps its text on one page, and is blank on the other.
  const isBlank = !opening || (!above.blocks.length && above.left <= first.left + NEAR);
  return isCut || isBlank || continues(above.blocks.at(-1), opening)
    ? joinedPages([above.blocks, cell.blocks])
    : null;
}

function joined(first, second) {
  const top = bodyTop(first, second);
  const edges = columnEdges(first);
  const across = (x) => first.left + (nearest(edges, x - second.left) ?? x - second.left);
  const down = (y) => first.bottom + (y - top);
  const cells = first.cells.map((cell) => ({ ...cell }));
  const lastRow = cells.filter(({ bottom }) => bottom === first.bottom);
  const moved = second.cells
    .filter((cell) => cell.top >= top)
    .map((cell) => ({
      ...cell,
      ...{ left: across(cell.left), right: across(cell.right) },
      ...{ top: down(cell.top), bottom: down(cell.bottom) },
    }));
  const pairs = moved
    .filter((cell) => cell.top === first.bottom)
    .map((cell) => ({ cell, above: lastRow.find((each) => sharesColumn(each, cell)) }))
    .filter(({ above }) => above);
  const row = {
    first,
    isCut: isRowCut(pairs, first),
    hasNewTick: pairs.some(({ cell }) => holdsTick(cell)),
  };
  const rests = new Set();
  for (const pair of pairs) {
    const blocks = continuedBlocks(pair, row);
    if (!blocks) continue;
    Object.assign(pair.above, { bottom: pair.cell.bottom, blocks });
    rests.add(pair.cell);
  }
  cells.push(...moved.filter((cell) => !rests.has(cell)));
  return { ...first, bottom: down(second.bottom), cells };
}

/** The pages' blocks as one list. */
export function joinedPages(pages) {
  const blocks = [];
  for (const [first, ...rest] of pages.filter((page) => page.length)) {
    const last = blocks.at(-1);
    if (continues(last, first)) {
      blocks[blocks.length - 1] = joined(last, first);
    } else blocks.push(first);
    blocks.push(...rest);
  }
  return blocks;
}
