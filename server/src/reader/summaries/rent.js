// A rental's stated terms, then its price list if it has one.

import { cellsAbove, cellsLeftOf } from '../document/tables.js';
import { isNote, oneLine, squeezed, unmarked } from '../document/text.js';
import {
  findCaption,
  isAside,
  quotesToItems,
  joinedLabel,
  labelText,
  findRowLabels,
  findScope,
} from './items.js';
import { priceQuotes } from './priceList.js';

const TERMS = /^(?:기본)?임대(?:조건|기간|보증금및월?임대료)$/;
const TERMS_TITLE = /임대 ?조건|지원 ?한도/;
const LARGEST_TERMS_TABLE = 30;
const LONGEST_FIGURE = 50;

/** A small table of terms, such as a deposit for each rank, as `row column: value` lines. */
function termsTableQuotes(table) {
  if (table.cells.length > LARGEST_TERMS_TABLE) return [];
  const title = [...findRowLabels(table), table.headings[0], findCaption(table)].find((each) =>
    TERMS_TITLE.test(each),
  );
  const isBand = (cell) => /이[하내]|초과/.test(cell.text) && cell.bottom < table.bottom;
  const isValue = (cell) =>
    /\d ?(?:%|[백천]?만 ?원)/.test(cell.text) && cell.text.length < LONGEST_FIGURE && !isBand(cell);
  const values = table.cells.filter(
    (cell) => title && isValue(cell) && cellsAbove(table, cell).length,
  );
  return values.map((cell) => {
    const names = [...cellsLeftOf(table, cell).reverse(), ...cellsAbove(table, cell).reverse()]
      .filter((each) => !isValue(each) && !title.includes(squeezed(each.text)))
      .map(({ text }) => labelText(text));
    const label = joinedLabel([...findScope(table), title]);
    return { label, line: `${names.join(' ')}: ${oneLine(cell.text)}`, page: cell.page };
  });
}

/** `임대기간 : 2년`, as a line of text or as a row of a two-column table. */
function termsQuote(node) {
  const { text, places, page } = node;
  const quote = (name, line) => ({
    label: joinedLabel([...findScope(node), name.trim()]),
    line,
    page,
  });
  if (!places.length) {
    const [, name = '', rest] = unmarked(text).match(/^([가-힣 ]{4,14})[:：] ?(.*\d.*)/) ?? [];
    return TERMS.test(squeezed(name)) ? quote(name, rest) : [];
  }
  const [{ table, cell }] = places;
  if (places.length > 1 || cell.right !== table.right || isNote(text) || !/\d/.test(cell.text))
    return [];
  const [name = '', ...others] = findRowLabels(node);
  return TERMS.test(squeezed(name)) && !others.length ? quote(name, unmarked(text)) : [];
}

export function rentItems(nodes) {
  const isTerm = (heading) => /^임대 ?기간/.test(heading);
  const own = nodes.filter(
    ({ headings }) => !isAside({ headings: headings.filter((each) => !isTerm(each)) }),
  );
  const tables = own.filter(({ cells, headings }) => cells && !/전환/.test(headings[0] ?? ''));
  const priced = tables.map((table) => ({ table, quotes: priceQuotes(table) }));
  // Appendices list the same homes again.
  const chapter = priced.find(({ quotes }) => quotes.length)?.table.headings.at(-1);
  return quotesToItems([
    ...own.filter(({ text }) => text).flatMap(termsQuote),
    ...priced.flatMap(({ table, quotes }) => (quotes.length ? [] : termsTableQuotes(table))),
    ...priced.flatMap(({ table, quotes }) => (table.headings.at(-1) === chapter ? quotes : [])),
  ]);
}
