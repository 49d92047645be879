// Income and asset limits: the sentences that set them, and the tables of amounts.
import { groupsOf } from '../document/groups.js';
import { cellsAbove, cellsLeftOf, cellsRightOf } from '../document/tables.js';
import { isNote, markerLevel, oneLine, squeezed, unmarked } from '../document/text.js';
import { captionOf, isAside, itemsOf, joinedLabel, labelText, rowLabelsOf } from './items.js';

const INCOME_LIMIT = /(?:월평균|중위)소득.*?\d(?:%|퍼센트).{0,3}(?:이하|초과)/;
const WON = /\d(?:[억만천]+|,\d{3})원|\d억/;
const ASSET = /자산|자동차|부동산/;
const NO_LIMITS = /소득.{0,3}자산.{0,20}(?:관계없이|검증불필요|검증을하지않|심사를진행하지않)/;
const FIGURE = /\d(?:%|퍼센트)|\d(?:[억만천]+|,\d{3})원/;
const SECTION = /자격|소득|자산|계층|특별공급|일반공급|순위/;

const AMOUNT =
  /^~?\d{1,3}(?:,\d{3}){2,}원?(?:이하|초과|~(?:[\d,]+원?)?)?$|^[\d,]+[만천]원(?:이하)?$/;
const SHARE = /^\d+%$/;
const HOUSEHOLD = /^\d+인(?:가구|이하|이상)*(?:\(.*\))?$|^(?:.{0,20}출산)?없음/;
const BARE_HEADER =
  /^(?:구분|기준|소득|소득금액|소득기준|월평균소득금액|소득및자산보유기준|비고|[-–])$/;

const isAmount = ({ text }) => AMOUNT.test(squeezed(text));
const isHousehold = ({ text }) => HOUSEHOLD.test(squeezed(text));
const isLabel = (cell) =>
  !isAmount(cell) && !BARE_HEADER.test(squeezed(cell.text)) && cell.text.length < 140;

function inSection(node) {
  const words = [...node.headings, ...rowLabelsOf(node)];
  const isOther = words.some(
    (word) => /서류|선정 ?방법$|갱신|재계약/.test(word) && !/자격/.test(word),
  );
  return !isAside(node) && !isOther && words.some((word) => SECTION.test(word));
}

/** The unbroken run of headers above an amount, outermost first. */
function headersAbove(table, cell) {
  const above = cellsAbove(table, cell);
  const start = above.findIndex((each) => !isAmount(each) && !/^[-–]$/.test(each.text));
  const end = above.findIndex((each, at) => at > start && isAmount(each));
  return start < 0
    ? []
    : above
        .slice(start, end < 0 ? undefined : end)
        .filter(isLabel)
        .reverse();
}

function amountEntry(table, cell) {
  const left = cellsLeftOf(table, cell).reverse();
  const firstAmount = left.findIndex(isAmount);
  const rows = left.slice(0, firstAmount < 0 ? undefined : firstAmount).filter(isLabel);
  const columns = headersAbove(table, cell);
  const household = rows.findLast(isHousehold);
  const key = household ?? columns.findLast(isHousehold);
  if (!key) return [];
  // Above a household size stands only the table's own title.
  const series = [
    ...rows,
    ...(household ? columns : columns.filter(({ text }) => /자녀/.test(text))),
  ];
  const [next] = cellsRightOf(table, cell);
  const share = next && SHARE.test(next.text) ? ` (${next.text})` : '';
  const amount = oneLine(cell.text).replace(/(?<=,\d{3}) ?원?(?![,\d만천]| [만천])/g, '원');
  return {
    series: series.filter((each) => each !== key).map(({ text }) => labelText(text)),
    line: `${labelText(key.text)}: ${amount}${share}`,
    page: cell.page,
  };
}

function tableEntries(table) {
  const text = table.cells.map((cell) => cell.text).join(' ');
  if (!/소득|자산/.test(text) || /천 ?원\)|만 ?원\)/.test(text)) return [];
  const outermost = table.places.at(-1)?.table ?? table;
  const scope = [captionOf(outermost)].filter((caption) => /㎡/.test(caption ?? ''));
  return table.cells
    .filter(isAmount)
    .flatMap((cell) => amountEntry(table, cell))
    .map(({ series, ...entry }) => {
      const kind = /소득|자산|자동차/.test(series.join()) ? null : '월평균소득';
      return { ...entry, label: joinedLabel([...groupsOf(table), ...scope, kind, ...series]) };
    });
}

function kindOf(node) {
  const text = squeezed(node.text);
  const income = INCOME_LIMIT.test(text);
  const subject = ASSET.test(text) || rowLabelsOf(node).some((label) => ASSET.test(label));
  const assets = subject && WON.test(text) && /이하|:/.test(text);
  if ((income && assets) || NO_LIMITS.test(text)) return '소득·자산 기준';
  return (income && '소득 기준') || (assets && '자산 기준') || null;
}

/** A limit brings along the lines after it that qualify it with more figures. */
function sentenceEntries(nodes) {
  let open = null;
  return nodes.flatMap((node) => {
    const follows = open && node.before?.text === open.text && FIGURE.test(squeezed(node.text));
    const qualifies =
      follows && (isNote(node.text) || markerLevel(node.text) < 0 || /^[-–]/.test(node.text));
    const kind = !isNote(node.text) && kindOf(node);
    if (!qualifies && !kind) return [];
    const rows = rowLabelsOf(node).filter(
      (label) => !/^(?:소득|자산|비고|대상자|기타(?:사항)?)$/.test(label),
    );
    const isNamed = rows.some((label) => ASSET.test(label));
    const outermost = node.places.at(-1)?.table;
    const scope = [outermost && captionOf(outermost)].filter((caption) => /㎡/.test(caption ?? ''));
    const label = qualifies
      ? open.label
      : joinedLabel([...groupsOf(node), ...scope, ...rows, !isNamed && kind]);
    open = { label, text: node.text };
    return { label, line: isNote(node.text) ? node.text : unmarked(node.text), page: node.page };
  });
}

export function incomeAssetItems(nodes) {
  const [tables, paragraphs] = ['cells', 'text'].map((part) =>
    nodes.filter((node) => node[part] && /\d|소득/.test(node.text ?? '0') && inSection(node)),
  );
  const sentences = sentenceEntries(paragraphs.filter(({ text }) => !AMOUNT.test(squeezed(text))));
  return itemsOf([...sentences, ...tables.flatMap(tableEntries)]).sort((a, b) => a.page - b.page);
}
