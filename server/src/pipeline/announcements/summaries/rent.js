// Deposits and monthly rents: the price list if the notice has one, and its stated terms.
import { cellsAbove, cellsLeftOf, rowsOf } from '../document/tables.js';
import { isNote, oneLine, squeezed, unmarked } from '../document/text.js';
import { captionOf, isAside, itemsOf, joinedLabel, labelText, rowLabelsOf } from './items.js';

const PRICES = [
  ['월 임대료', /임대료/, 10_000],
  ['보증금', /보증금/, 1_000_000],
  ['전세금', /전세금/, 1_000_000],
];
const NOT_THE_PRICE = /전환|최대|한도|계약금|중도금|잔금|[증감]액|[↑↓]|추가/;
const PLACE = /단지|블[록럭]|주택명/;
const KIND = /주택형|타입|유형|전용|공급대상|공급구분|계층|소득|순위|구분/;
const FIGURES = /^(\d[\d,]*)(?:원)?(?:[~∼～](\d[\d,]*)원?)?$/;
const UNITS = { 백만원: 1_000_000, 만원: 10_000, 천원: 1000, 원: 1 };
const TERMS = /^(?:기본)?임대(?:조건|기간|보증금(?:및월?임대료)?)$/;
const TERMS_HEADING = /임대 ?조건|지원 ?한도/;
const LARGEST_TERMS_TABLE = 30;

const unitIn = (text) => UNITS[squeezed(text).match(/[(:,](백만원|만원|천원|원)[),\]]/)?.[1]];

/** The words that head a cell's column, outermost first. */
function columnOf(table, cell, headerBottom) {
  const headers = cellsAbove(table, cell).filter(({ top }) => top < headerBottom);
  return headers.reverse().map(({ text }) => labelText(text));
}

function priceIn(cell, column, tableUnit) {
  const figures = squeezed(cell.text).match(FIGURES)?.slice(1).filter(Boolean);
  const named = column.findLast((header) => PRICES.some(([, words]) => words.test(header)));
  if (!figures || !named || NOT_THE_PRICE.test(squeezed(column.join()))) return [];
  const [name, , least] = PRICES.find(([, words]) => words.test(named));
  const unit = unitIn(column.join(' ')) ?? tableUnit;
  const amounts = figures.map((figure) => figure.replaceAll(',', '') * (unit ?? 1));
  // With no unit printed, only an amount too large to be in thousands is known to be in won.
  if (!unit && amounts[0] < least) return [];
  return `${name} ${amounts.map((won) => `${won.toLocaleString('en-US')}원`).join(' ~ ')}`;
}

function priceEntries(table) {
  const rows = rowsOf(table);
  const body = rows.findIndex((row) => row.some(({ text }) => FIGURES.test(squeezed(text))));
  if (
    body < 1 ||
    !rows
      .slice(0, body)
      .flat()
      .some(({ text }) => /보증금|전세금/.test(text))
  )
    return [];
  const headerBottom = Math.max(...rows[body].map(({ top }) => top));
  const unit = unitIn(`${table.before?.text ?? ''} ${table.headings[0] ?? ''}`);
  return rows.slice(body).flatMap((row) => {
    const cells = row.map((cell) => ({ cell, column: columnOf(table, cell, headerBottom) }));
    const prices = cells.flatMap(({ cell, column }) => priceIn(cell, column, unit));
    const first = cells.findIndex(({ cell, column }) => priceIn(cell, column, unit).length);
    const named = (words) =>
      cells
        .slice(0, first)
        .filter(
          ({ column }) =>
            words.test(squeezed(column[0] ?? '') + squeezed(column.at(-1) ?? '')) &&
            !/계약면적|호수/.test(squeezed(column[0] ?? '')),
        )
        .map(
          ({ cell, column }) =>
            labelText(cell.text) + (/㎡/.test(column.join()) && /\d$/.test(cell.text) ? '㎡' : ''),
        );
    const [places, kinds] = [named(PLACE), named(KIND)];
    if (!prices.length || new Set(prices.map((price) => price.split(' ')[0])).size < prices.length)
      return [];
    const kind = kinds.filter((each) => !places.includes(each)).join(' ');
    return {
      label: joinedLabel(places.length ? places : [table.headings[0] ?? '임대조건']),
      line: `${kind && `${kind}: `}${prices.join(', ')}`,
      page: row.at(-1).page,
    };
  });
}

/** A small table of terms, such as a deposit for each rank, as `row column: value` lines. */
function termsTableEntries(table) {
  const title = [captionOf(table), table.headings[0], ...rowLabelsOf(table)].find((each) =>
    TERMS_HEADING.test(each ?? ''),
  );
  if (!title || table.cells.length > LARGEST_TERMS_TABLE) return [];
  const isValue = ({ text }) => /\d ?(?:%|[백천]?만 ?원)/.test(text) && text.length < 50;
  const values = table.cells.filter((cell) => isValue(cell) && cellsAbove(table, cell).length);
  const lastRowTop = Math.max(...table.cells.map(({ top }) => top));
  const isHeader = (cell) => /이하|초과/.test(cell.text) && cell.top < lastRowTop;
  return values
    .filter((cell) => !isHeader(cell))
    .map((cell) => {
      const names = [...cellsLeftOf(table, cell).reverse(), ...cellsAbove(table, cell).reverse()]
        .filter(
          (each) => (!isValue(each) || isHeader(each)) && !title.includes(squeezed(each.text)),
        )
        .map(({ text }) => labelText(text));
      return { label: title, line: `${names.join(' ')}: ${oneLine(cell.text)}`, page: cell.page };
    });
}

function termsEntry(node) {
  const [, named, rest] = unmarked(node.text).match(/^\(?([가-힣 ]{4,14}?)\)? ?[:：)] ?(.+)/) ?? [];
  const row = rowLabelsOf(node).at(-1);
  const isRow = TERMS.test(squeezed(row ?? '')) && node.places.length === 1 && !isNote(node.text);
  if (isRow && /\d/.test(node.places[0].cell.text))
    return { label: row, line: unmarked(node.text), page: node.page };
  return TERMS.test(squeezed(named ?? '')) && /\d/.test(rest)
    ? { label: named.trim(), line: rest, page: node.page }
    : [];
}

export function rentItems(nodes) {
  const own = nodes.filter(
    (node) => !isAside({ headings: node.headings.filter((each) => !/^임대 ?기간/.test(each)) }),
  );
  const tables = own.filter(({ cells, headings }) => cells && !/전환/.test(headings[0] ?? ''));
  const priced = tables.map((table) => ({ table, entries: priceEntries(table) }));
  // Appendices list the same homes again.
  const chapter = priced.find(({ entries }) => entries.length)?.table.headings.at(-1);
  const prices = priced
    .filter(({ table }) => table.headings.at(-1) === chapter)
    .flatMap(({ entries }) => entries);
  const terms = [
    ...own.filter(({ text }) => text && /\d|안내/.test(text)).flatMap(termsEntry),
    ...priced.flatMap(({ table, entries }) => (entries.length ? [] : termsTableEntries(table))),
  ];
  return itemsOf([...terms, ...prices]);
}
