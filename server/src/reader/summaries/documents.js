// When documents are due, and the lists of what to hand in.
import { distinct, groupedBy } from '#core';
import { groupsNamedAbove } from '../document/groups.js';
import {
  cellsAbove,
  cellsBelow,
  cellsLeftOf,
  cellsRightOf,
  sharesColumn,
} from '../document/tables.js';
import { markerLevel, oneLine, squeezed, unmarked, withoutNotes } from '../document/text.js';
import { findCaption, quotesToItems, joinedLabel, labelText } from './items.js';

const DOCUMENTS_HEADER =
  /^(?:(?:해당|제출|구비|증빙|필요|신청)서류(?:및내용|명|목록|\(.*\))?|서류(?:명|목록))$/;
const HOLDER_HEADER = /^발급(?:기준|대상)$/;
const LIST_TITLE = /(?:서류|제출)(?:의 종류| ?안내)? ?(?:\(.*\)|[:：].*)?$/;
const OTHER_OCCASION = /계약|현장|방문|대리|우편 ?청약/;
const DOCUMENT_NAME = /(?:증명서|확인서|동의서|등본|초본|사본|각서)(?: ?\(.*\))?$/;
const TICK = /^[O○〇◯●√✓∨v]$/i;
const NEED = /^(?:필 ?수|추 ?가|선 ?택|해당자)/;
const SEE_ANNOUNCEMENT = '공고문 참고';
const LONGEST_NAME = 80;
const LONGEST_SHARED = 20;

function periodItems(periods) {
  const readings = periods.filter(({ stage }) => stage === 'documents');
  if (new Set(readings.map(({ from, to }) => from + to)).size !== 1) return [];
  const timed = readings.filter(({ hours }) => hours);
  const isAgreed = new Set(timed.map(({ hours }) => hours.open + hours.close)).size === 1;
  const { from, to, hours, page } = isAgreed ? timed[0] : { ...readings[0], hours: null };
  const days = distinct([from, to]).join(' ~ ');
  const daily = hours ? `${days}, ${hours.open}~${hours.close}` : days;
  const value = hours?.continuous ? `${from} ${hours.open} ~ ${to} ${hours.close}` : daily;
  return [{ label: '서류 제출 기간', value, page }];
}

/** A cell's list items without the notes on them. An unmarked line continues the one before. */
function listIn({ nodes }) {
  const items = [];
  for (const { text } of withoutNotes(nodes)) {
    const level = markerLevel(text);
    if (level < 0 && items.length && !/^[<[]/.test(text)) items.at(-1).text += ` ${text}`;
    else items.push({ level, text: unmarked(text) });
  }
  return items.map(({ level, text }) => ({ level, text: oneLine(text).replace(/ ※.*|,$/, '') }));
}

/** Only a flat list of short names can be put on one line and keep its meaning. */
function namesIn(cell) {
  const items = listIn(cell);
  const isFlat = items.every(
    ({ level, text }) => level === items[0].level && text.length <= LONGEST_NAME,
  );
  if (isFlat) return items.map(({ text }) => text);
  const [{ level, text }, ...rest] = items;
  const isNamed =
    DOCUMENT_NAME.test(text) &&
    text.length <= LONGEST_NAME &&
    rest.every((item) => item.level !== level);
  return isNamed ? [text] : [SEE_ANNOUNCEMENT];
}

/** A tick stands for its column's header: 필수, or 추가 (해당자). */
function findConditions(table, cell) {
  const left = cellsLeftOf(table, cell).reverse();
  const ticks = left.filter(({ text }) => TICK.test(text));
  const needs = ticks.flatMap(
    (tick) => cellsAbove(table, tick).findLast(({ text }) => NEED.test(text)) ?? [],
  );
  const who = left
    .filter((each) => !ticks.includes(each))
    .map((each) =>
      listIn(each)
        .map(({ text }) => text)
        .join(' '),
    );
  const need = distinct(needs.map(({ text }) => labelText(text))).join('/');
  return [...who.map(labelText), need].filter(Boolean);
}

/** Whose document it is, where the table says and it is not simply the applicant's. */
function findHolder(table, cell) {
  const header = table.cells.find(
    ({ text, top }) => top === table.top && HOLDER_HEADER.test(squeezed(text)),
  );
  const cells = header
    ? cellsRightOf(table, cell).filter((each) => sharesColumn(each, header))
    : [];
  const holder = cells.map(({ text }) => labelText(text)).join(', ');
  return holder && holder !== '본인' ? ` (${holder})` : '';
}

/** A list that does not say who hands a document in may say so in the remark beside it. */
function provisoSuffix(table, cell) {
  const [remark] = cellsRightOf(table, cell);
  const [{ text = '' } = {}] = remark ? withoutNotes(remark.nodes) : [];
  if (/^해당자/.test(unmarked(text))) return ' (해당자만)';
  return /경우|한하여|한함/.test(text) ? ` (조건은 ${SEE_ANNOUNCEMENT})` : '';
}

function listQuotes(table) {
  const header = table.cells.find(
    ({ text, top }) => top === table.top && DOCUMENTS_HEADER.test(squeezed(text)),
  );
  const title = [findCaption(table), ...table.headings]
    .find((each) => LIST_TITLE.test(each))
    ?.replace(/ ?[:：].*/, '');
  if (!header || OTHER_OCCASION.test(`${title} ${table.headings[0]}`)) return [];
  // Under a header that spans several columns, the last one names the document.
  return cellsBelow(table, header)
    .filter(
      (cell) => cell.right === header.right && cell.left >= header.left && listIn(cell).length,
    )
    .map((cell) => {
      const [first, ...rest] = findConditions(table, cell);
      const isShared = rest.length > 0 && first.length <= LONGEST_SHARED;
      const saysWho = first || /해당|추가|필수|전원|공통/.test(title);
      return {
        label: joinedLabel([...groupsNamedAbove(table), title ?? '제출서류', isShared && first]),
        condition: joinedLabel([!isShared && first, ...rest]),
        names:
          namesIn(cell).join(' / ') +
          findHolder(table, cell) +
          (saysWho ? '' : provisoSuffix(table, cell)),
        page: cell.page,
      };
    });
}

/** Documents under one condition share a line. */
function asLines(quotes) {
  const keyOf = (quote) =>
    quote.condition ? `${quote.page} ${quote.label} ${quote.condition}` : quote;
  return Array.from(groupedBy(quotes, keyOf).values(), (same) => {
    const [{ label, condition, page }] = same;
    const names = distinct(same.map((quote) => quote.names)).join(' / ');
    return { label, page, line: condition ? `[${condition}] ${names}` : names };
  });
}

export const documentItems = (nodes, periods) => [
  ...periodItems(periods),
  ...quotesToItems(asLines(nodes.filter(({ cells }) => cells).flatMap(listQuotes))),
];
