// Joins a table that a page break cut in two.
import { distinct } from '#core';
import { sharesColumn } from './tables.js';
import { squeezed } from './text.js';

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

const wording = ({ blocks }) => squeezed(blocks.map(({ text }) => text ?? '').join(''));

/** Where the rows begin that do not repeat the first part's header. */
function bodyTop(first, second) {
  const differs = (cell, at) => !first.cells[at] || wording(cell) !== wording(first.cells[at]);
  const top = second.cells.find(differs)?.top ?? second.top;
  const cuts = second.cells.filter((cell) => cell.top < top && cell.bottom > top);
  return Math.min(top, ...cuts.map((cell) => cell.top));
}

function joined(first, second) {
  const top = bodyTop(first, second);
  const edges = columnEdges(first);
  const across = (x) => first.left + (nearest(edges, x - second.left) ?? x - second.left);
  const down = (y) => first.bottom + (y - top);
  const cells = first.cells.map((cell) => ({ ...cell }));
  const lastRow = cells.filter(({ bottom }) => bottom === first.bottom);

  for (const cell of second.cells.filter((each) => each.top >= top)) {
    const box = { left: across(cell.left), right: across(cell.right), bottom: down(cell.bottom) };
    const above = cell.top === top && lastRow.find((each) => sharesColumn(each, box));
    // A merged cell keeps its text on the first page, and is blank on the next.
    const isRest = above && (!cell.blocks.length || continues(above.blocks.at(-1), cell.blocks[0]));
    if (isRest)
      Object.assign(above, {
        bottom: box.bottom,
        blocks: joinedPages([above.blocks, cell.blocks]),
      });
    else cells.push({ ...cell, ...box, top: down(cell.top) });
  }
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
