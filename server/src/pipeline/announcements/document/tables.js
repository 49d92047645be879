// Neighbours within a table. Cells come in reading order, and a merged cell is listed once.
import { distinct } from '#core';

const SLACK = 1;

export const sharesColumn = (a, b) => a.left < b.right - SLACK && b.left < a.right - SLACK;

export const sharesRow = (a, b) => a.top < b.bottom - SLACK && b.top < a.bottom - SLACK;

const filled = ({ cells }) => cells.filter(({ text }) => text);

/** These four give the cells that hold text, nearest first. */
export const cellsAbove = (table, cell) =>
  filled(table)
    .filter((other) => sharesColumn(other, cell) && other.bottom <= cell.top + SLACK)
    .sort((a, b) => b.bottom - a.bottom);

export const cellsBelow = (table, cell) =>
  filled(table).filter((other) => sharesColumn(other, cell) && other.top >= cell.bottom - SLACK);

export const cellsLeftOf = (table, cell) =>
  filled(table)
    .filter((other) => sharesRow(other, cell) && other.right <= cell.left + SLACK)
    .sort((a, b) => b.right - a.right);

export const cellsRightOf = (table, cell) =>
  filled(table)
    .filter((other) => sharesRow(other, cell) && other.left >= cell.right - SLACK)
    .sort((a, b) => a.left - b.left);

/** The cells with text in each row, left to right. One that spans rows is in each of them. */
export function rowsOf(table) {
  const cells = filled(table);
  return distinct(cells.map(({ top }) => top)).map((top) =>
    cells
      .filter((cell) => cell.top <= top && top < cell.bottom - SLACK)
      .sort((a, b) => a.left - b.left),
  );
}
