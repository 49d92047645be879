// A table of deposits and monthly rents: a line for each kind of home, in won.
import { distinct, groupedBy } from '#core';
import { tableRows, sharesColumn } from '../document/tables.js';
import { squeezed } from '../document/text.js';
import { joinedLabel, labelText } from './items.js';

// With no unit printed, only an amount of `least` or more is known to be in won.
const PRICES = [
  { name: '월 임대료', words: /임대료/, least: 10_000 },
  { name: '보증금', words: /보증금/, least: 1_000_000 },
  { name: '전세금', words: /전세금/, least: 1_000_000 },
];
const NOT_THE_PRICE = /전환|최대|한도|계약금|중도금|잔금|[증감]액|[↑↓]|추가|구분/;
const PRICE_HEADER = /보증금|임대료|전세금|임대조건|^합?계$/;
const PLACE = /단지|블[록럭]|주택명/;
const KIND =
  /주택형|[공신][급청]형|형별|타입|type|유형|전용|대상|자격|계층|소득|순위|구[분간]|비율/i;
const NOT_A_KIND = /계약면적|호수/;
const FIGURES = /^(\d[\d,]*)원?(?:[~∼～](\d[\d,]*)원?)?$/;
const UNITS = { 백만원: 1_000_000, 만원: 10_000, 천원: 1000, 원: 1 };

/** `(단위 : 천원, 원)` does not say which column has which. */
function unitIn(text) {
  const units = distinct(squeezed(text).match(/(?<=[(:,])(?:백만|만|천)?원(?=[),\]])/g) ?? []);
  return units.length === 1 ? UNITS[units[0]] : undefined;
}

const wonText = (won) => `${won.toLocaleString('en-US')}원`;

function priceIn({ text, column }, tableUnit) {
  const figures = squeezed(text).match(FIGURES)?.slice(1).filter(Boolean);
  const [price] = column
    .flatMap((header) => PRICES.find(({ words }) => words.test(header)) ?? [])
    .slice(-1);
  if (!figures || !price || NOT_THE_PRICE.test(column.join())) return null;
  const unit = column.map(unitIn).findLast(Boolean) ?? tableUnit;
  const amounts = figures.map((figure) => figure.replaceAll(',', '') * (unit ?? 1));
  return {
    name: price.name,
    hasUnit: Boolean(unit) || amounts[0] >= price.least,
    text: `${price.name} ${amounts.map(wonText).join(' ~ ')}`,
    whose: column.filter((header) => !PRICE_HEADER.test(header)).join(' '),
  };
}

/** Several deposits in a row need headers that tell them apart, and each a rent of its own. */
function splitIntoCases(prices) {
  const namesIn = (some) => distinct(some.map(({ name }) => name)).length;
  if (namesIn(prices) === prices.length) return prices.length ? [['', prices]] : [];
  const cases = [...groupedBy(prices, ({ whose }) => whose)];
  return cases.every(([whose, own]) => whose && own.length === 2 && namesIn(own) === 2)
    ? cases
    : [];
}

/** A bare size or code means little without its column's word. */
function kindText({ text, column }) {
  if (/^(?:[A-Z]|\d+%)$/.test(text)) return `${column.at(-1)} ${text}`;
  return labelText(text) + (/㎡/.test(column.join()) && /\d$/.test(text) ? '㎡' : '');
}

export function priceQuotes(table) {
  if (!table.cells.some(({ text }) => /보증금|전세금/.test(text))) return [];
  const rows = tableRows(table);
  const body = rows.findIndex((row) => row.some(({ text }) => FIGURES.test(squeezed(text))));
  const headers = [...new Set(rows.slice(0, Math.max(0, body)).flat())].sort(
    (a, b) => a.top - b.top,
  );
  const unit = unitIn(`${table.before?.text ?? ''} ${table.headings[0] ?? ''}`);

  const quotes = rows.slice(body).flatMap((row) => {
    const cells = row.map((cell) => {
      const column = headers
        .filter((header) => sharesColumn(header, cell))
        .map(({ text }) => squeezed(text));
      return { text: cell.text, column, price: priceIn({ text: cell.text, column }, unit) };
    });
    const prices = cells.flatMap(({ price }) => price ?? []);
    if (!prices.every(({ hasUnit }) => hasUnit)) return [];
    const names = cells
      .slice(
        0,
        cells.findIndex(({ price }) => price),
      )
      .filter(({ column }) => !NOT_A_KIND.test(column[0]));
    const places = names.filter(({ column }) => PLACE.test(column.at(-1)));
    const kinds = names.filter((cell) => KIND.test(cell.column.at(-1)) && !places.includes(cell));
    return splitIntoCases(prices).map(([whose, own]) => ({
      label:
        joinedLabel(places.map(({ text }) => labelText(text))) || (table.headings[0] ?? '임대조건'),
      kind: [...kinds.map(kindText), whose].join(' ').trim(),
      amounts: own.map(({ text }) => text).join(', '),
      page: Math.max(...row.map(({ page }) => page)),
    }));
  });
  // Homes that read alike but cost differently differ in a column that was not understood.
  const alike = groupedBy(quotes, ({ label, kind }) => `${label} ${kind}`);
  return [...alike.values()]
    .filter((same) => same.every(({ amounts }) => amounts === same[0].amounts))
    .flat()
    .map(({ label, kind, amounts, page }) => ({
      label,
      page,
      line: kind ? `${kind}: ${amounts}` : amounts,
    }));
}
