// What the four tabs share: where a passage stands, and how its lines become an item.
import { distinct, groupedBy } from '#core';
import { groupsNamedAbove, namesGroup } from '../document/groups.js';
import { cellsLeftOf } from '../document/tables.js';
import { endsSentence, oneLine, squeezed, unmarked } from '../document/text.js';

const LONGEST_LABEL = 45;
const LONGEST_VALUE = 1200;

/** Sections that quote limits and amounts for another purpose than who may apply, and at what rent. */
const ASIDES =
  /갱신|재계약|할증|유의 ?사항|[배가]점|동의서|확인서|신청서|별[표첨지]|붙임|문의|편의시설/;

export const isAside = ({ headings }) => headings.some((heading) => ASIDES.test(heading));

/** A cell's text as a label: `구 분` and `임 대 조 건` are spaced out only to fill their cells. */
export function labelText(text) {
  const line = oneLine(text.split('\n').map(unmarked).join(' '));
  return /^(?:[가-힣] )+[가-힣]$/.test(line) ? squeezed(line) : line;
}

/** The short cells that head a node's rows, outermost first. */
export const findRowLabels = ({ places }) =>
  places
    .flatMap(({ table, cell }) => cellsLeftOf(table, cell))
    .map(({ text }) => labelText(text))
    .filter((text) => text.length <= LONGEST_LABEL)
    .reverse();

/** The short line that introduces a table. */
export const findCaption = ({ before }) =>
  before?.text?.length <= LONGEST_LABEL + 15 && !endsSentence(before.text)
    ? unmarked(before.text)
    : null;

/** Whom a passage is about: its groups, and the group or size of home in its table's caption. */
export function findScope(node) {
  const table = node.places.at(-1)?.table ?? (node.cells && node);
  const caption = table && findCaption(table);
  return [
    ...groupsNamedAbove(node),
    caption && (/㎡/.test(caption) || namesGroup(caption)) && caption,
  ];
}

export const joinedLabel = (parts) => distinct(parts.filter(Boolean)).join(' · ');

export const MORE = '(나머지는 공고문 참고)';

/** Whole lines only, and it says so when some are left out. */
function joinWithinLimit(lines) {
  let length = 0;
  const kept = lines.filter((line, at) => (length += line.length) <= LONGEST_VALUE || !at);
  return [...kept, ...(kept.length < lines.length ? [MORE] : [])].join('\n');
}

/** Quotes of `{label, line, page, part?}` become one item for each label and part on each page. */
export const quotesToItems = (quotes) =>
  Array.from(
    groupedBy(quotes, ({ label, page, part }) => `${page} ${part} ${label}`).values(),
    (same) => ({
      label: same[0].label,
      value: joinWithinLimit(distinct(same.map(({ line }) => line))),
      page: same[0].page,
    }),
  );
