// Who may apply: each special supply's or applicant group's conditions, and a rental's ranks.
import { groupedBy } from '#core';
import { groupsNamedAbove } from '../document/groups.js';
import {
  NUMBER_LEVEL,
  isNote,
  markerLevel,
  squeezed,
  unmarked,
  withoutNotes,
} from '../document/text.js';
import { MORE, isAside, quotesToItems, joinedLabel, findRowLabels } from './items.js';

const WHO_ROW = /^(?:대상자|신청자격|청약자격|공급대상자?|자격요건)$/;
const RANK_ROW = /^(?:[가-힣]{2,4})?\d순위$/;
const SECTION = /자격|계층|특별공급|순위|입주 ?대상|공급 ?대상/;
const NOT_WHO = /서류|검증|판정|산정|소유 ?여부|안내|소득|자산|일정/;
const OPENING = /(?:공고일|신청일).{0,16}현재.*(?:무주택|거주)/;
const NAMED_CASE = /^\(.{2,16}\).{20}/;
const SHORTEST_CONDITIONS = 15;

const inSection = (node) =>
  !isAside(node) &&
  node.headings.some((heading) => SECTION.test(heading)) &&
  !NOT_WHO.test(node.headings[0]);

/** An exception changes the meaning, so it stays. Other notes explain terms, and are left out. */
const isRemark = (text) => isNote(text) && !/^[※* ]+(?:단|다만)[, ]/.test(text);

/** Numbers stay, since conditions refer to each other by them. */
const quotedLine = ({ text }) => (markerLevel(text) >= NUMBER_LEVEL ? text : unmarked(text));

function cellQuotes(nodes, isRental) {
  const [node] = nodes;
  const [{ table, cell }] = node.places;
  const [first = '', ...rest] = findRowLabels(node);
  const isWho = WHO_ROW.test(squeezed(first)) && cell.text.length > SHORTEST_CONDITIONS;
  const isRank = isRental && RANK_ROW.test(squeezed(first)) && cell.right === table.right;
  if (!isWho && !isRank) return [];
  const groups = groupsNamedAbove(node);
  const relaxed = node.headings[0].match(/입주자격완화/)?.[0];
  const scope = relaxed ?? node.headings[0].match(/(?:일반|우선)공급/)?.[0];
  const label = joinedLabel([...groups, scope, (isRank || !groups.length) && first]);
  const lines = withoutNotes(nodes, isRemark).map(quotedLine);
  // The cells between a rank and its conditions name a case, or begin the sentence.
  const lead = isRank
    ? rest.map((text) => (/[이가]$/.test(text) ? `${text} ` : `[${text}] `)).join('')
    : '';
  return lines.map((line, at) => ({
    label,
    line: at ? line : lead + line,
    page: cell.page,
    part: isWho && cell.left,
  }));
}

/** `공고일 현재 무주택자로서 아래의 요건을 갖춘 자`, and the numbered conditions after it. */
function passagesIn(paragraphs) {
  const passages = [];
  let open = null;
  for (const node of paragraphs) {
    const { text, page } = node;
    const label = joinedLabel([...groupsNamedAbove(node), '신청자격']);
    const isCondition =
      markerLevel(text) === NUMBER_LEVEL || NAMED_CASE.test(text) || /^◯\d/.test(text);
    const goesOn = open?.label === label && !node.isHeading && page <= open.page + 1;
    if (goesOn && (isCondition || (isNote(text) && !isRemark(text))))
      open.lines.push(...open.between.splice(0), text);
    else if (goesOn && isNote(text)) open.inRemark = true;
    else if (goesOn && markerLevel(text) < 0) open.between.push(...(open.inRemark ? [] : [text]));
    else if (!goesOn || !/^[-–]/.test(text)) {
      open =
        OPENING.test(squeezed(text)) && !isNote(text)
          ? { label, page, lines: [unmarked(text)], between: [] }
          : null;
      if (open) passages.push(open);
    }
    if (open && isCondition) open.inRemark = false;
  }
  return passages;
}

function passageQuotes({ label, page, lines }) {
  const lacksConditions = lines.length === 1 && /①|아래의? ?요건|,$/.test(lines[0]);
  return [...lines, ...(lacksConditions ? [MORE] : [])].map((line) => ({ label, page, line }));
}

export function eligibilityItems(nodes, isRental) {
  const isSpecial = (node) => groupsNamedAbove(node).some((group) => /특별공급|신혼/.test(group));
  const own = nodes.filter((node) => node.text && inSection(node) && (isRental || isSpecial(node)));
  const cells = groupedBy(
    own.filter(({ places }) => places.length === 1),
    ({ places }) => places[0].cell,
  );
  return quotesToItems([
    ...passagesIn(own.filter(({ places }) => !places.length)).flatMap(passageQuotes),
    ...[...cells.values()].flatMap((each) => cellQuotes(each, isRental)),
  ]).sort((a, b) => a.page - b.page);
}
