// Who may apply: each special supply's or applicant group's conditions, and a rental's ranks.
import { groupsOf } from '../document/groups.js';
import { isNote, markerLevel, squeezed, unmarked } from '../document/text.js';
import { isAside, itemsOf, joinedLabel, rowLabelsOf } from './items.js';

const WHO_ROW = /^(?:대상자|신청자격|청약자격|공급대상자?|자격요건)$/;
const RANK_ROW = /^(?:[가-힣]{2,4})?\d순위$/;
const SECTION = /자격|계층|특별공급|순위|입주 ?대상|공급 ?대상/;
const NOT_WHO = /서류|검증|판정|산정|소유 ?여부|안내|소득|자산|일정/;
const OPENING = /(?:공고일|신청일).{0,16}현재.*(?:무주택|거주)|현재\([\d.]+\)무주택/;
const CONDITION = /^(?:[①-⑳⑴-⒇]|\d\)|\(.{2,16}\))/;

const inSection = (node) =>
  !isAside(node) &&
  node.headings.some((heading) => SECTION.test(heading)) &&
  !NOT_WHO.test(node.headings[0]);

/** An exception changes the meaning, so it stays. Other notes explain terms, and are left out. */
const isRemark = ({ text }) => isNote(text) && !/^[※* ]+(?:단|다만)[, ]/.test(text);

const lineOf = ({ text }) =>
  CONDITION.test(text) || isNote(text) || /^[-–]/.test(text) ? text : unmarked(text);

/** Leaves out each remark, with the unmarked lines that continue it. */
function withoutRemarks(nodes) {
  let inRemark = false;
  return nodes.filter((node) => {
    if (markerLevel(node.text) >= 0 || CONDITION.test(node.text) || !node.before)
      inRemark = isRemark(node);
    return !inRemark;
  });
}

function rowEntries(nodes, isRental) {
  const rows = nodes.filter(({ text, places }) => text && places.length === 1);
  return withoutRemarks(rows).flatMap((node) => {
    const labels = rowLabelsOf(node);
    const { table, cell } = node.places[0];
    const isWho = WHO_ROW.test(squeezed(labels.at(-1) ?? ''));
    const isRank =
      isRental && RANK_ROW.test(squeezed(labels[0] ?? '')) && cell.right === table.right;
    if (!isWho && !isRank) return [];
    const scope = node.headings[0].match(/(?:일반|우선)공급|입주자격완화/)?.[0];
    const groups = groupsOf(node).filter((group) => !/^(?:일반|우선)공급$/.test(group));
    const label = joinedLabel([...groups, scope, ...(isRank || !groups.length ? labels : [])]);
    return { label, line: lineOf(node), page: node.page };
  });
}

/** `공고일 현재 무주택자로서 아래의 요건을 갖춘 자`, and the numbered conditions after it. */
function proseEntries(nodes) {
  let open = null;
  return withoutRemarks(nodes.filter(({ text, places }) => text && !places.length)).flatMap(
    (node) => {
      const label = joinedLabel([...groupsOf(node), '신청자격']);
      const opens = OPENING.test(squeezed(node.text)) && !isNote(node.text);
      const isCondition =
        CONDITION.test(node.text) || isNote(node.text) || markerLevel(node.text) < 0;
      if (open?.label === label && isCondition && !node.isHeading && node.page <= open.page + 1) {
        return { ...open, line: lineOf(node) };
      }
      open = opens ? { label, page: node.page } : null;
      return open ? { ...open, line: lineOf(node) } : [];
    },
  );
}

export function eligibilityItems(nodes, isRental) {
  const isSpecial = (node) => groupsOf(node).some((group) => /특별공급|신혼/.test(group));
  const own = nodes.filter((node) => inSection(node) && (isRental || isSpecial(node)));
  return itemsOf([...proseEntries(own), ...rowEntries(own, isRental)]).sort(
    (a, b) => a.page - b.page,
  );
}
