// Finds the columns of a table of payments, and the amounts that each home pays in them.
import { groupedBy } from '#core';
import { sharesColumn } from '../document/tables.js';
import { isNote, oneLine, squeezed, unmarked } from '../document/text.js';

const AMOUNT = /^[₩￦\\]?(\d{1,3}(?:,\d{3})+|[1-9]\d0)원?$/;
const KINDS = {
  down: /^(?:\d[차회])?계약금/,
  interim: /^(?:\d[차회]차?)?중도금/,
  // The housing fund's loan is taken over at move-in, in place of part of the balance.
  balance: /^(?:\d[차회])?(?:입주시?)?잔금|^입주금\(|^융자금|^(?:주택도시)?기금/,
  // Paid years after moving in, which no plan of three parts can hold.
  deferred: /^할부|^(?:잔금)?유예/,
};
const TOTAL = /^[합총소]?계$/;
const DUE_ROW = /^납[부입](?:일[자정시]?|시기|기한|기일)$/;
const FIRST_ROWS = 3;
const LONGEST_HEADER = 60;
const OPTIONS = /발코니|옵션|선택품목|에어컨|확장/;
const OPTIONS_HEADING =
  /^(?:발코니확장|추가선택품목|유상옵션)(?!.*(?:별도|포함|제외|및(?:공급|분양)))/;
export const HOME_PRICE = /(?:공급|분양|주택|매매)(?:금액|가격|대금|가)|임대보증금/;
/** No home costs less, and hardly any option costs more. */
const LEAST_HOME_PRICE = 50_000_000;
/** Amounts are rounded, so they may miss their sum by this share of it. */
const ROUNDING = 0.001;

const amountIn = ({ text }) => Number(squeezed(text).match(AMOUNT)?.[1].replaceAll(',', '') ?? NaN);

const isAmount = (cell) => !Number.isNaN(amountIn(cell));

function kindOf({ text }) {
  if (text.length > LONGEST_HEADER || !/[금부예]/.test(text)) return undefined;
  const name = squeezed(unmarked(text)).replace(/^\d+%/, '');
  return Object.keys(KINDS).find((kind) => KINDS[kind].test(name));
}

const isTotal = ({ text }) => TOTAL.test(squeezed(text));

export const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);

const transposed = ({ left, right, top, bottom, ...cell }) => ({
  ...cell,
  ...{ left: top, right: bottom, top: left, bottom: right },
});

/** `(단위 : 천원)`, in or above the table, or above a note over it. */
function wonPerUnit(table) {
  const overNote = isNote(table.before?.text ?? '') ? table.twoBefore : null;
  const around = [...table.cells, table.before, overNote].map((node) => node?.text ?? '');
  const unit = squeezed([...around, ...table.headings.slice(0, 1)].join('|')).match(
    /단위[^|)\]]{0,12}?(백만|[천만])?원|\((백만|[천만])원\)/,
  );
  return { 천: 1e3, 만: 1e4, 백만: 1e6 }[unit?.[1] ?? unit?.[2]] ?? 1;
}

const titleOf = ({ before, headings }) =>
  [before?.text?.length <= LONGEST_HEADER ? before.text : '', headings[0] ?? ''].map((text) => ({
    text: squeezed(text),
  }));

/** The narrowest cells under the named headers, each with its `kind` and its `headers`. */
function columnsIn(cells) {
  const named = cells.filter(kindOf);
  const [first] = named.filter((cell) => kindOf(cell) === 'down');
  if (!first) return [];
  const under = cells.filter((cell) => named.some((header) => sharesColumn(header, cell)));
  const amounts = under.filter((cell) => isAmount(cell) && cell.top >= first.bottom);
  const bodyTop = Math.min(...amounts.map(({ top }) => top));
  const start = Math.min(...named.map(({ left }) => left));
  // The row just above may say when each is due. Further up is another table's.
  const isInHead = ({ top, bottom }) => top < bodyTop && bottom >= first.top;
  const dueRows = cells.filter(
    ({ right, text }) => right <= start + 1 && DUE_ROW.test(squeezed(text)),
  );
  const isDue = (cell) => dueRows.some(({ top }) => top === cell.top);
  const head = under.filter(
    (cell) => cell.text && cell.left >= start && (isInHead(cell) || isDue(cell)),
  );
  const isNarrowest = (cell, at) =>
    !head.some(
      (other, place) =>
        sharesColumn(cell, other) &&
        (other.right - other.left - (cell.right - cell.left) || place - at) < 0,
    );
  // A missing rule can push an amount into its header, and leave the first row short.
  const [fullestRow] = [...groupedBy(amounts, ({ top }) => top).values()]
    .slice(0, FIRST_ROWS)
    .sort((a, b) => b.length - a.length);
  const leaves = fullestRow ?? head.filter(isNarrowest);
  const columns = leaves
    .toSorted((a, b) => a.left - b.left)
    .map((leaf) => {
      const headers = head.filter((cell) => sharesColumn(cell, leaf)).sort((a, b) => a.top - b.top);
      const kind = headers.map(kindOf).findLast(Boolean);
      return { left: leaf.left, right: leaf.right, bodyTop, kind, headers };
    })
    .filter(({ kind, headers }) => kind && !headers.some(isTotal));
  // An option's three parts may follow the home's in the same table.
  const next = columns.findIndex(
    ({ kind }, at) => kind === 'down' && columns[at - 1]?.kind === 'balance',
  );
  return next < 0 ? columns : columns.slice(0, next);
}

/** Each whole row's `amounts` in won, and the cell that prints their sum as its `price`. */
function rowsIn(cells, columns, unit) {
  const totals = cells.filter((cell) => isTotal(cell) && cell.right <= columns[0].left);
  const body = cells.filter(
    (cell) =>
      cell.top >= columns[0].bodyTop &&
      isAmount(cell) &&
      !totals.some(({ top }) => top === cell.top && top > columns[0].bodyTop),
  );
  const inColumns = columns.map((column) => body.filter((cell) => sharesColumn(cell, column)));
  return [...groupedBy(body, ({ top }) => top)].flatMap(([top, row]) => {
    const own = inColumns.map((each) => each.find((cell) => cell.top <= top && top < cell.bottom));
    if (own.includes(undefined)) return [];
    const total = sum(own.map(amountIn));
    const price = row.find(
      (cell) => !own.includes(cell) && Math.abs(amountIn(cell) - total) <= total * ROUNDING,
    );
    return { amounts: own.map((cell) => amountIn(cell) * unit), price };
  });
}

const namesOption = ({ text }) => OPTIONS.test(text.replace(/\(.*\)/s, ''));

/** Options are paid in the same three parts. Their amounts tell them from homes, or else the title. */
function homeRowsIn(table, cells, columns) {
  const title = titleOf(table);
  if (columns[0].bodyTop === Infinity) {
    const isHome =
      title.some(({ text }) => HOME_PRICE.test(text)) && ![...title, ...cells].some(namesOption);
    return isHome ? [] : null;
  }
  const all = rowsIn(cells, columns, wonPerUnit(table));
  const rows = all.filter(({ amounts }) => sum(amounts) >= LEAST_HOME_PRICE);
  const price = rows[0]?.price;
  const overPrice = cells.filter(
    (cell) => price && cell.top < columns[0].bodyTop && sharesColumn(cell, price),
  );
  const isDearOption =
    overPrice.some(namesOption) ||
    OPTIONS_HEADING.test(squeezed(unmarked(table.headings[0] ?? ''))) ||
    (rows.length < all.length && title.some(namesOption));
  return rows.length && !isDearOption ? rows : null;
}

function readCells(table, cells) {
  const columns = columnsIn(cells);
  if (columns[0]?.kind !== 'down' || !columns.some(({ kind }) => kind === 'balance')) return null;
  const rows = homeRowsIn(table, cells, columns);
  if (!rows) return null;
  const laterHeaders = cells.filter(
    (cell) =>
      cell.top >= columns[0].bodyTop &&
      cell.left >= columns[0].left &&
      !isAmount(cell) &&
      columns.some((column) => sharesColumn(column, cell)),
  );
  return {
    columns,
    rows: rows.map(({ amounts }) => amounts),
    isSumConfirmed: rows.some(({ price }) => price),
    laterTexts: laterHeaders.map(({ text }) => oneLine(text)),
    page: columns[0].headers[0].page,
  };
}

/**
 * `{columns, rows, isSumConfirmed, laterTexts, page}` for a table of the home's own payments, which
 * may run across or down, and null for any other table. `rows` is empty if it prints no amounts.
 */
export const readPaymentTable = (table) =>
  table.cells.some((cell) => kindOf(cell) === 'down')
    ? (readCells(table, table.cells) ?? readCells(table, table.cells.map(transposed)))
    : null;
