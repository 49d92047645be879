// Reads the tables that list what to hand in, for the Documents tab and the winner's papers.
import { distinct } from '#core';
import { groupsNamedAbove } from '../document/groups.js';
import {
  cellsAbove,
  cellsLeftOf,
  cellsRightOf,
  isTick,
  sharesColumn,
  sharesRow,
} from '../document/tables.js';
import { markerLevel, oneLine, squeezed, unmarked, withoutNotes } from '../document/text.js';
import { findCaption, labelText } from './items.js';

const DOCUMENTS_HEADER =
  /^(?:(?:해당|제출|구비|증빙|필요|신청)서류(?:및내용|명|목록|\(.*\))?|구비사항|서류(?:명|목록))$/;
const HOLDER_HEADER = /^발급(?:기준|대상)$/;
const LIST_TITLE = /(?:서류|제출)(?:의 종류| ?안내)? ?(?:\(.*\)|[:：].*)?$/;
const OTHER_OCCASION = /계약|현장|방문|대리|창구|(?:우편|인터넷)청약/;
const DOCUMENT_NAME = /(?:증명서|확인서|동의서|등본|초본|사본|각서)(?: ?\(.*\))?$/;
const NEED = /^(?:필 ?수|추 ?가|선 ?택|해당자)/;
export const SEE_ANNOUNCEMENT = '공고문 참고';
const LONGEST_NAME = 80;
const LONGEST_REMARK = 120;
const SAME_EDGE = 2;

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
function needOf(table, tick) {
  const header = cellsAbove(table, tick).findLast(({ text }) => NEED.test(text));
  return header ? labelText(header.text) : null;
}

const holderSuffix = (holders) => {
  const holder = holders.map(({ text }) => labelText(text)).join(', ');
  return holder && !/^(?:본인|청약자|당첨자|신청자|-)$/.test(holder) ? ` (${holder})` : '';
};

function firstStatement(cell) {
  const [{ text = '' } = {}] = cell ? withoutNotes(cell.nodes) : [];
  return oneLine(unmarked(text));
}

/** The remark beside a document, where it says who must hand it in. */
function conditionIn(remark) {
  if (/^해당자/.test(remark)) return '해당자';
  if (!/경우|한하여|한함/.test(remark)) return null;
  return remark.length <= LONGEST_REMARK ? remark : `조건은 ${SEE_ANNOUNCEMENT}`;
}

function listedDocument({ table, holderHeader }, cell) {
  const left = cellsLeftOf(table, cell).reverse();
  const right = cellsRightOf(table, cell);
  const holders = right.filter((each) => holderHeader && sharesColumn(each, holderHeader));
  const ticks = left.filter(isTick);
  // One name may stand beside several ticks: the winner's own copy, and a spouse's if apart.
  const cases = (ticks.length ? ticks : [cell]).map((row) => {
    const need = row === cell ? null : needOf(table, row);
    const remark = right.find((each) => !holders.includes(each) && sharesRow(each, row));
    return {
      need,
      isRequired: /^필 ?수/.test(need ?? ''),
      holder: holderSuffix(holders.filter((each) => sharesRow(each, row))),
      remark: conditionIn(firstStatement(remark)),
    };
  });
  return {
    names: namesIn(cell),
    who: left
      .filter((each) => !isTick(each))
      .map((each) =>
        labelText(
          listIn(each)
            .map(({ text }) => text)
            .join(' '),
        ),
      )
      .filter(Boolean),
    need: distinct(cases.flatMap(({ need }) => need ?? [])).join('/'),
    holder: holderSuffix(holders),
    cases,
    page: cell.page,
  };
}

const headerIn = ({ cells, top }, pattern) =>
  cells.find((cell) => cell.top === top && pattern.test(squeezed(cell.text)));

/** A list may go on, below a gap, in a table of the same width that has no header. */
function headedTable(table) {
  const { before } = table;
  const goesOn =
    before?.cells &&
    !headerIn(table, DOCUMENTS_HEADER) &&
    ['left', 'right'].every((edge) => Math.abs(before[edge] - table[edge]) < SAME_EDGE) &&
    /^(?:해당|추가|선택)/.test(squeezed(table.cells[0].text));
  return goesOn ? before : table;
}

/** Lists for the contract day, a desk or a proxy. A remark that only excuses some people is none. */
function isForOtherOccasion(title) {
  const words = squeezed(title).replace(
    /\([^()]*(?:생략|제외|불필요|불요|없음|포함|동일)[^()]*\)/g,
    '',
  );
  const isWinnersOwn =
    /자격(?:확인|검증)|^당첨자/.test(words) && !/대리|계약(?:체결)?시/.test(words);
  return OTHER_OCCASION.test(words) && !(isWinnersOwn && !/^당첨자.{0,8}계약/.test(words));
}

function documentsIn(table) {
  const headed = headedTable(table);
  const header = headerIn(headed, DOCUMENTS_HEADER);
  const title = [findCaption(table), ...table.headings]
    .find((each) => LIST_TITLE.test(each))
    ?.replace(/ ?[:：].*/, '');
  const occasions = [title ?? '', table.headings[0] ?? ''].filter(isForOtherOccasion);
  const isForContractDay = occasions.some((each) => /계약/.test(each));
  const isAside = occasions.some((each) => /대리|옵션|전자/.test(each));
  if (!header || (occasions.length && (!isForContractDay || isAside))) return [];
  const list = { table, holderHeader: headerIn(headed, HOLDER_HEADER) };
  // Under a header that spans several columns, the last one names the document.
  return table.cells
    .filter(
      (cell) =>
        (headed !== table || cell.top >= header.bottom) &&
        Math.abs(cell.right - header.right) < SAME_EDGE &&
        cell.left > header.left - SAME_EDGE &&
        listIn(cell).length,
    )
    .map((cell) => ({
      title: title ?? '제출서류',
      groups: groupsNamedAbove(table),
      isForContractDay,
      ...listedDocument(list, cell),
    }));
}

/**
 * Each cell that names documents: its list's `title` and `groups`, its `names`, the labels of `who`
 * hands them in, its `need` and `holder`, and the same again for each of its `cases`.
 * `isForContractDay` marks what is brought to the signing.
 */
export const findListedDocuments = (nodes) =>
  nodes.filter(({ cells }) => cells).flatMap(documentsIn);
