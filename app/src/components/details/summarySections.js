// Lays a summary's quoted lines out as rows of tables and lists, and narrows them to one reader.
import { APPLICANT_GROUPS, distinct, groupedBy, groupsNamedIn } from '@aptcal/core';

const AMOUNT = /(보증금|월 임대료|전세금) ([\d,]+원(?: ~ [\d,]+원)?)/g;
const PRICE_LINE = new RegExp(`^(?:(.+): )?((?:${AMOUNT.source}(?:, |$))+)$`);
const FIGURE_LINE = /^([^:]{1,30}): (.{1,40})$/;
const PAPERS_LINE = /^(?:\[(.+?)\] )?(.*)$/s;
const LEADING_SIZE = /^0*(\d{2,3})(?:\.\d+)?(?![\d.]| ?(?:~|%|인|세|동|호|층))/;
export const LABEL_JOINT = ' · ';
const LONGEST_GROUP_NAME = 10;

function toRow(line, category) {
  const [, name = '', amounts] = PRICE_LINE.exec(line) ?? [];
  if (amounts) {
    const cells = Array.from(amounts.matchAll(AMOUNT), ([, column, amount]) => [column, amount]);
    return { kind: 'price', name, cells: Object.fromEntries(cells) };
  }
  if (category === 'documents' && /^\[| \/ /.test(line)) {
    const [, condition = '', papers] = PAPERS_LINE.exec(line);
    return { kind: 'list', name: condition, lines: papers.split(' / ') };
  }
  const figure = FIGURE_LINE.exec(line);
  if (figure) return { kind: 'figure', name: figure[1], value: figure[2] };
  return { kind: 'text', name: '', text: line };
}

/** `{label, pages, rows}` for each label. A row is a `price`, a `figure`, a `list` or `text`. */
export const toSections = (items, category) =>
  Array.from(
    groupedBy(items, ({ label }) => label),
    ([label, same]) => ({
      label,
      pages: distinct(same.flatMap(({ page }) => page ?? [])),
      rows: same.flatMap(({ value }) => value.split('\n').map((line) => toRow(line, category))),
    }),
  );

/** What says 공통 is for everyone, even where it goes on to name a group. */
const groupsOf = (text) => (text.includes('공통') ? [] : groupsNamedIn(text));

/** A section's own label wins: a row under it may name another group only in passing. */
function groupsOfRow({ label }, { name }) {
  const ofSection = groupsOf(label);
  return ofSection.length > 0 ? ofSection : groupsOf(name);
}

export function groupsIn(sections) {
  const named = sections.flatMap((section) =>
    section.rows.flatMap((row) => groupsOfRow(section, row)),
  );
  return APPLICANT_GROUPS.filter((group) => named.includes(group));
}

const keepingRows = (sections, isKept) =>
  sections
    .map((section) => ({ ...section, rows: section.rows.filter((row) => isKept(section, row)) }))
    .filter(({ rows }) => rows.length > 0);

/** Drops the group's bare name, which every label would repeat. */
function withoutGroupName(label, group) {
  const isBare = (part) =>
    part.length <= LONGEST_GROUP_NAME && !/[ⅠⅡ(]/.test(part) && groupsOf(part).join() === group;
  const parts = label.split(LABEL_JOINT).filter((part) => !isBare(part));
  return parts.join(LABEL_JOINT) || label;
}

/** What is for the group, and what is for everyone. */
export const forGroup = (sections, group) =>
  keepingRows(sections, (section, row) => {
    const groups = groupsOfRow(section, row);
    return groups.length === 0 || groups.includes(group);
  }).map((section) => ({ ...section, label: withoutGroupName(section.label, group) }));

const sizeOfRow = ({ kind, name }) =>
  (kind === 'price' && Number(LEADING_SIZE.exec(name)?.[1])) || null;

export const sizesIn = (sections) =>
  distinct(sections.flatMap(({ rows }) => rows.flatMap((row) => sizeOfRow(row) ?? [])));

/** Leaves out the prices of homes of other sizes. */
export const forSize = (sections, size) =>
  keepingRows(sections, (section, row) => [size, null].includes(sizeOfRow(row)));
