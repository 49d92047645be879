// Income and asset limits: the sentences that set them, and the tables of amounts.

import { cellsAbove, cellsLeftOf, cellsRightOf } from '../document/tables.js';
import { isNote, markerLevel, oneLine, squeezed, unmarked } from '../document/text.js';
import {
  isAside,
  quotesToItems,
  joinedLabel,
  labelText,
  findRowLabels,
  findScope,
} from './items.js';

const INCOME_LIMIT = /(?:월평균|중위)소득.{0,40}?\d(?:%|퍼센트).{0,3}(?:이하|초과)/;
const WON = /\d(?:[억만천백]+|,\d{3})원|\d억/;
const ASSET = /자산|자동차|부동산/;
const NO_LIMITS = /소득.{0,3}자산.{0,20}(?:관계없이|검증불필요|심사를진행하지않)/;
const RAISED = /\d%p?가산$/;
const SECTION = /자격|소득|자산|자동차|계층|특별공급|일반공급|순위/;
const OTHER_SECTION = /서류|선정 ?방법$|갱신|재계약|임대 ?조건|소유/;
const BARE_ROW = /^(?:소득|자산|비고|대상자|일반|기타(?:사항)?)$/;

const AMOUNT =
  /^~?\d{1,3}(?:,\d{3}){2,}원?(?:이하|초과|~(?:[\d,]+원?)?)?$|^[\d,]+[만천]원(?:이하)?$/;
const SHARE = /^\d+%$/;
const HOUSEHOLD = /^\d+인(?:가구|이하|이상)*(?:\(.*\))?$|^(?:.{0,20}출산)?없음/;
const BARE_HEADER =
  /^(?:구분|기준|소득|소득금액|소득기준|월평균소득금액|소득및자산보유기준|비고|[-–])$/;
const LONGEST_SERIES = 140;
const LONGEST_ROW_LABEL = 30;

const isAmount = ({ text }) => AMOUNT.test(squeezed(text));
const isHousehold = ({ text }) => HOUSEHOLD.test(squeezed(text));
const isLabel = ({ text }) => !BARE_HEADER.test(squeezed(text)) && text.length < LONGEST_SERIES;

function inSection(node) {
  const words = [...node.headings, ...findRowLabels(node)];
  const isOther = words.some((word) => OTHER_SECTION.test(word) && !/자격|소득/.test(word));
  return !isAside(node) && !isOther && words.some((word) => SECTION.test(word));
}

/** The unbroken run of headers above an amount, outermost first. */
function headersAbove(table, cell) {
  const above = cellsAbove(table, cell).filter(({ text }) => !/^[-–]$/.test(text));
  const start = above.findIndex((each) => !/\d,\d{3}/.test(each.text));
  const end = above.findIndex((each, at) => at > start && isAmount(each));
  return start < 0 ? [] : above.slice(start, end < 0 ? undefined : end).reverse();
}

/** Under a header such as 출산자녀수, `1인` counts children and not the household, and must say so. */
function countLabel(table, cell) {
  const header = cellsAbove(table, cell).find((each) => !isHousehold(each));
  const countsChildren =
    isHousehold(cell) && /^[가-힣]{0,6}자녀수?$/.test(squeezed(header?.text ?? ''));
  return [countsChildren && labelText(header.text), labelText(cell.text)].filter(Boolean).join(' ');
}

/** Household sizes head either the columns or the rows. The other headers name the series. */
function amountQuote(table, cell) {
  const left = cellsLeftOf(table, cell).reverse();
  const firstAmount = left.findIndex(({ text }) => /\d,\d{3},\d{3}/.test(text));
  const rows = left.slice(0, firstAmount < 0 ? undefined : firstAmount);
  const columns = headersAbove(table, cell);
  const size = columns.findLast(isHousehold) ?? rows.findLast(isHousehold);
  if (!size) return [];
  const title = columns.slice(-2, -1).filter(({ text }) => /자녀 ?수/.test(text));
  const nameOf = (each) => (rows.includes(each) ? countLabel(table, each) : labelText(each.text));
  const series = [...rows, ...(rows.includes(size) ? columns : title)]
    .filter((each) => each !== size && isLabel(each))
    .map(nameOf);
  const [next] = cellsRightOf(table, cell);
  const share = next && SHARE.test(next.text) ? ` (${next.text})` : '';
  const amount = oneLine(cell.text).replace(/(?<=,\d{3}) ?원?(?![,\d만천]| [만천])/g, '원');
  const kind = !/월평균|자산|자동차/.test(series.join()) && '월평균소득';
  return {
    label: joinedLabel([...findScope(table), kind, ...series]),
    line: `${nameOf(size)}: ${amount}${share}`,
    page: cell.page,
  };
}

function tableQuotes(table) {
  const text = [...findRowLabels(table), ...table.cells.map((cell) => cell.text)].join(' ');
  if (!/소득|자산/.test(text) || /[천만] ?원\)/.test(text) || !inSection(table)) return [];
  return table.cells.filter(isAmount).flatMap((cell) => amountQuote(table, cell));
}

/** `자동차 | 45,420천원 이하`: the one amount in its row, for every household. */
function isSoleLimit({ places: [place] }) {
  if (!place) return false;
  const [left, right, above] = [cellsLeftOf, cellsRightOf, cellsAbove].map((neighbours) =>
    neighbours(place.table, place.cell),
  );
  return ASSET.test(left[0]?.text) && !right.some(isAmount) && !above.some(isHousehold);
}

function classifyLimit(node) {
  const text = squeezed(node.text).replace(/「.*?」/g, '');
  if (NO_LIMITS.test(text)) return '소득·자산 기준';
  if (
    isNote(node.text) ||
    /^[[(]?단,|1인당/.test(text) ||
    (AMOUNT.test(text) && !isSoleLimit(node))
  )
    return null;
  if (RAISED.test(text)) return node.headings[0]?.match(/(?:소득|자산) ?기준 ?가산/)?.[0] ?? null;
  const income = INCOME_LIMIT.test(text);
  const assets =
    WON.test(text) &&
    /이하|:/.test(text) &&
    [text, ...findRowLabels(node)].some((each) => ASSET.test(each));
  if (income && assets) return '소득·자산 기준';
  return (income && '소득 기준') || (assets && '자산 기준') || null;
}

/** A short cell with prose beside it only names its row. */
function namesRow({ places: [place] }) {
  const beside =
    place && place.cell.text.length < LONGEST_ROW_LABEL && cellsRightOf(place.table, place.cell);
  return (
    Boolean(beside?.[0]?.text.length > LONGEST_ROW_LABEL) && !WON.test(squeezed(place.cell.text))
  );
}

/** A limit brings along the notes and sub-items after it that vary it with more figures. */
function sentenceQuotes(paragraphs) {
  let open = null;
  return paragraphs.flatMap((node) => {
    const { text, page } = node;
    const level = markerLevel(text);
    const isVariant = level < 0 || isNote(text) || /^[-–]|자녀.*경우 ?:/.test(text);
    if (
      open &&
      node.before?.text === open.last &&
      isVariant &&
      !(level === open.level && (classifyLimit(node) || (level >= 0 && ASSET.test(text))))
    ) {
      open.last = text;
      const varies =
        (WON.test(squeezed(text)) || /\d ?(?:%|퍼센트)/.test(text)) &&
        !/1인당|산정|(?:경우|포함)$/.test(text);
      return varies
        ? { label: open.label, line: /^[-–•]/.test(text) ? `- ${unmarked(text)}` : text, page }
        : [];
    }
    const kind = classifyLimit(node);
    open = null;
    if (!kind || !inSection(node) || namesRow(node)) return [];
    const rows = findRowLabels(node).filter((label) => !BARE_ROW.test(squeezed(label)));
    const isNamed = rows.some((label) => ASSET.test(label));
    open = {
      label: joinedLabel([...findScope(node), ...rows, !isNamed && kind]),
      last: text,
      level,
    };
    return { label: open.label, line: unmarked(text), page };
  });
}

export function incomeAssetItems(nodes) {
  const sentences = sentenceQuotes(nodes.filter(({ text }) => text));
  const amounts = nodes.filter(({ cells }) => cells).flatMap(tableQuotes);
  return quotesToItems([...sentences, ...amounts]).sort((a, b) => a.page - b.page);
}
