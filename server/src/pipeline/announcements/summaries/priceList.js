// A table of deposits and monthly rents: a line for each kind of home, in won.
import { rowsOf, sharesColumn } from '../document/tables.js';
import { squeezed } from '../document/text.js';
import { joinedLabel, labelText } from './items.js';

// With no unit printed, only an amount of `least` or more is known to be in won.
const PRICES = [
  { name: '월 임대료', words: /임대료/, least: 10_000 },
  { name: '보증금', words: /보증금/, least: 1_000_000 },
  { name: '전세금', words: /전세금/, least: 1_000_000 },
];
const NOT_THE_PRICE = /전환|최대|한도|계약금|중도금|잔금|[증감]액|[↑↓]|추가|구분/;
const PLACE = /단지|블[록럭]|주택명/;
const KIND = /주택형|타입|유형|전용|대상|자격|계층|소득|순위|구분/;
const NOT_A_KIND = /계약면적|호수/;
const FIGURES = /^(\d[\d,]*)원?(?:[~∼～](\d[\d,]*)원?)?$/;
const UNITS = { 백만원: 1_000_000, 만원: 10_000, 천원: 1000, 원: 1 };

const unitIn = (text) => UNITS[squeezed(text).match(/[(:,](백만원|만원|천원|원)[),\]]/)?.[1]];

const wonText = (won) => `${won.toLocaleString('en-US')}원`;

function priceIn({ text, column }, tableUnit) {
  const figures = squeezed(text).match(FIGURES)?.slice(1).filter(Boolean);
  const [price] = column
    .flatMap((header) => PRICES.find(({ words }) => words.test(header)) ?? [])
    .slice(-1);
  if (!figures || !price || NOT_THE_PRICE.test(column.join())) return null;
  const unit = unitIn(column.join()) ?? tableUnit;
  const amounts = figures.map((figure) => figure.replaceAll(',', '') * (unit ?? 1));
  if (!unit && amounts[0] < price.least) return null;
  return { name: price.name, text: `${price.name} ${amounts.map(wonText).join(' ~ ')}` };
}

/** A bare size or code means little without its column's word. */
function kindText({ text, column }) {
  if (/^[A-Z]$/.test(text)) return `${column.at(-1)} ${text}`;
  return labelText(text) + (/㎡/.test(column.join()) && /\d$/.test(text) ? '㎡' : '');
}

export function priceEntries(table) {
  if (!table.cells.some(({ text }) => /보증금|전세금/.test(text))) return [];
  const rows = rowsOf(table);
  const body = rows.findIndex((row) => row.some(({ text }) => FIGURES.test(squeezed(text))));
  const headers = [...new Set(rows.slice(0, Math.max(0, body)).flat())].sort(
    (a, b) => a.top - b.top,
  );
  const unit = unitIn(`${table.before?.text ?? ''} ${table.headings[0] ?? ''}`);

  return rows.slice(body).flatMap((row) => {
    const cells = row.map((cell) => {
      const column = headers
        .filter((header) => sharesColumn(header, cell))
        .map(({ text }) => squeezed(text));
      return { text: cell.text, column, price: priceIn({ text: cell.text, column }, unit) };
    });
    const prices = cells.flatMap(({ price }) => price ?? []);
    // Two deposits in a row are for cases that were not told apart.
    if (!prices.length || new Set(prices.map(({ name }) => name)).size < prices.length) return [];
    const names = cells
      .slice(
        0,
        cells.findIndex(({ price }) => price),
      )
      .filter(({ column }) => !NOT_A_KIND.test(column[0]));
    const places = names.filter(({ column }) => PLACE.test(column.at(-1)));
    const kinds = names.filter((cell) => KIND.test(cell.column.at(-1)) && !places.includes(cell));
    return {
      label:
        joinedLabel(places.map(({ text }) => labelText(text))) || (table.headings[0] ?? '임대조건'),
      line: [kinds.map(kindText).join(' '), prices.map(({ text }) => text).join(', ')]
        .filter(Boolean)
        .join(': '),
      page: Math.max(...row.map(({ page }) => page)),
    };
  });
}
