// When documents are due, and the lists of what to hand in.
import { distinct } from '#core';
import { groupsOf } from '../document/groups.js';
import { cellsAbove, cellsLeftOf, sharesColumn } from '../document/tables.js';
import { isNote, markerLevel, oneLine, squeezed, unmarked } from '../document/text.js';
import { captionOf, itemsOf, joinedLabel, labelText } from './items.js';

const DOCUMENTS_HEADER =
  /^(?:[가-힣]{2}입증)?(?:해당|제출|구비|증빙|필요|신청)서류(?:및내용|명|\(.*\))?$/;
const OTHER_OCCASION = /계약|현장|방문|대리|우편 ?청약/;
const TICK = /^[O○〇◯●√✓∨v]$/i;
const LONGEST_CONDITION = 60;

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

/** The cell's list of documents, without the notes on how to get each. */
function namesIn({ nodes }) {
  const names = [];
  let inNote = false;
  for (const { text } of nodes.filter((node) => node.text)) {
    const isMarked = markerLevel(text) >= 0;
    if (isMarked) inNote = isNote(text);
    if (inNote) continue;
    if (isMarked || !names.length || text.startsWith('<')) names.push(unmarked(text));
    else names.push(`${names.pop()} ${text}`);
  }
  return names.map((name) => oneLine(name).replace(/,$/, ''));
}

/** A tick stands for its column's header: 필수, or 추가 (해당자). */
function conditionsOf(table, cell) {
  const left = cellsLeftOf(table, cell).reverse();
  const ticks = left.filter(({ text }) => TICK.test(text));
  const needs = ticks.flatMap(
    (tick) => cellsAbove(table, tick).find(({ text }) => !TICK.test(text)) ?? [],
  );
  const who = left.filter((each) => !ticks.includes(each)).map((each) => namesIn(each).join(' '));
  return [
    ...who.map(labelText),
    distinct(needs.map(({ text }) => labelText(text))).join('/'),
  ].filter(Boolean);
}

function listEntries(table) {
  const header = table.cells.find(
    ({ text, top }) => top === table.top && DOCUMENTS_HEADER.test(squeezed(text)),
  );
  const caption = captionOf(table);
  const title = (caption && /서류|제출/.test(caption) ? caption : table.headings[0])?.replace(
    / ?[:：].*/,
    '',
  );
  if (!header || OTHER_OCCASION.test(`${title} ${table.headings[0]}`)) return [];
  const column = table.cells.filter(
    (cell) => cell.text && cell.top >= header.bottom && sharesColumn(cell, header),
  );
  // Under a header that spans several columns, the last one names the document.
  return column
    .filter((cell) => cell.right === header.right && cell.left >= header.left)
    .flatMap((cell) => {
      const conditions = conditionsOf(table, cell);
      const [first] = conditions;
      const isShared = first && first.length <= LONGEST_CONDITION / 4 && conditions.length > 1;
      const names = namesIn(cell);
      return names.length
        ? {
            label: joinedLabel([...groupsOf(table), title ?? '제출서류', isShared && first]),
            condition: conditions.slice(isShared ? 1 : 0).join(' · '),
            names,
            page: cell.page,
          }
        : [];
    });
}

/** Documents that follow each other under one condition share a line. */
function asLines(entries) {
  const lines = [];
  for (const { label, condition, names, page } of entries) {
    const last = lines.at(-1);
    const text = names.join(' / ');
    if (condition && last?.condition === condition && last.label === label && last.page === page)
      last.line += ` / ${text}`;
    else lines.push({ label, condition, page, line: condition ? `[${condition}] ${text}` : text });
  }
  return lines;
}

export const documentItems = (nodes, periods) => [
  ...periodItems(periods),
  ...itemsOf(asLines(nodes.filter(({ cells }) => cells).flatMap(listEntries))),
];
