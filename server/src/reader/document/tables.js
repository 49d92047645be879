// Neighbours within a table. Cells come in reading order, and a merged cell is listed once.
import { distinct } from '#core';

const SLACK = 1;

export const sharesColumn = (a, b) => a.left < b.right - SLACK && b.left < a.right - SLACK;

export const sharesRow = (a, b) => a.top < b.bottom - SLACK && b.top < a.bottom - SLACK;

export const isTick = ({ text }) => /^[O○〇◯●√✓∨v]$/i.test(text);

const filled = ({ cells }) => cells.filter(({ text }) => text);

/** A price list has thousands of cells, so each cell's neighbours are looked for only once. */
function neighbours(isNeighbour, distance) {
  const known = new WeakMap();
  return ({ cells }, cell) => {
    if (!known.has(cell)) {
      const found = cells.filter((other) => isNeighbour(other, cell) && other.text);
      known.set(
        cell,
        found.sort((a, b) => distance(a) - distance(b)),
      );
    }
    return [...known.get(cell)];
  };
}

// These four take a table and a cell, and give the cells that hold text, nearest first.

export const cellsAbove = neighbours(
  (other, cell) => other.bottom <= cell.top + SLACK && sharesColumn(other, cell),
  ({ bottom }) => -bottom,
);

export const cellsBelow = neighbours(
  (other, cell) => other.top >= cell.bottom - SLACK && sharesColumn(other, cell),
  ({ top }) => top,
);

export const cellsLeftOf = neighbours(
  (other, cell) => sharesRow(other, cell) && other.right <= cell.left + SLACK,
  ({ right }) => -right,
);

export const cellsRightOf = neighbours(
  (other, cell) => sharesRow(other, cell) && other.left >= cell.right - SLACK,
  ({ left }) => left,
);

/** The cells with text in each row, left to right. One that spans rows is in each of them. */
export function tableRows(table) {
  const cells = filled(table);
  return distinct(cells.map(({ top }) => top)).map((top) =>
    cells
      .filter((cell) => cell.top <= top && top < cell.bottom - SLACK)
      .sort((a, b) => a.left - b.left),
  );
}
