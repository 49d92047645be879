// Reads the criteria of one printed score table. Anything not understood gives null: never a part.
import { groupedBy } from '#core';
import { cellsLeftOf, cellsRightOf, tableRows, sharesColumn } from '../document/tables.js';
import { isNote, oneLine, squeezed, unmarked, withoutNotes } from '../document/text.js';
import { restrictionIn, scopeIn } from './onlyFor.js';

const POINTS = String.raw`([-–−△+]?) ?(\d\d?) ?점`;
const ONLY_POINTS = new RegExp(`^${POINTS}$`);
const ANY_POINTS = new RegExp(`${POINTS}(?![가-힣])`, 'g');
const INLINE_OPTION = new RegExp(String.raw`([^]*?)(?:[:：] ?(?:각 )?|\()${POINTS}\)?`, 'g');
const POINTS_HEADER = /^(?:배점|점수|[가감]점(?:점수)?)(?:\(점\))?$/;
const CRITERION_HEADER = /^(?:배점|평가|가점)(?:항목|기준)$/;
/** Points for each child or year cannot be one choice. */
const PER_UNIT = /[명인회년] ?(?:당|마다)(?![가-힣])/;
const REMARK = /^(?:비 ?고|참 ?고|주 ?의|유의 ?사항) ?[:：)]/;
const LONGEST_CONDITION = 32;
const SOLE_OPTION = '해당함';

const signedPoints = (sign, digits) => (/[-–−△]/.test(sign) ? -digits : Number(digits));

const isPenalty = ({ label }) => /감 ?점/.test(label) && !/가.?[감점]/.test(label);

/** A penalty is not always printed with its minus sign. */
const deducted = (options) =>
  options.map((option) => ({ ...option, points: -Math.abs(option.points) }));

export const mentionsPoints = (text) => text.search(ANY_POINTS) >= 0;

/** ① is 1. */
export function listNumberIn(text) {
  const number = text.codePointAt(0) - '①'.codePointAt(0) + 1;
  return number >= 1 && number <= 20 ? number : null;
}

export const statementsIn = (nodes) => withoutNotes(nodes).map(({ text }) => text);

/** Without list markers, and without the marks that point to footnotes. */
const wording = (texts) =>
  oneLine(texts.map(unmarked).join(' ')).replace(/(?<=[가-힣])(?:※|\d\)$)/g, '');

/** A short note on when a criterion counts changes the sum, so it stays in the label. */
function criterionLabel({ nodes }) {
  const conditions = nodes
    .filter(
      ({ text = '' }) =>
        isNote(text) && /적용|하나만/.test(text) && text.length <= LONGEST_CONDITION,
    )
    .map(({ text }) => ` (${unmarked(text)})`);
  return wording(statementsIn(nodes)) + conditions.join('');
}

/** `가. 1년 이상 : 1점 / 나. …` */
function inlineOptions(statements) {
  const text = statements.join('\n');
  const options = Array.from(text.matchAll(INLINE_OPTION), ([, label, sign, digits]) => ({
    label: wording(label.replace(/^[\s/,]+/, '').split('\n')),
    points: signedPoints(sign, digits),
  }));
  return options.length && options.length === text.match(ANY_POINTS)?.length ? options : null;
}

/** A criterion that is all in one place: its name, then its options or its points. */
export function inlineCriterion([first, ...rest]) {
  if (!first) return null;
  const number = listNumberIn(first);
  if (!mentionsPoints(first)) {
    const options = inlineOptions(rest);
    return options && { number, label: wording([first]), options };
  }
  const options = inlineOptions([first, ...rest]);
  if (options?.length !== 1) return null;
  return { number, label: options[0].label, options: [{ ...options[0], label: SOLE_OPTION }] };
}

/** One statement for each figure in the points cell, whether by marker or by printed line. */
function listedOptions(cell, pointsCell) {
  const figures = pointsCell.nodes.flatMap(({ lines = [] }) =>
    lines.map(({ text }) => text.match(/^([-–−△+]?) ?(\d\d?) ?점?$/)),
  );
  if (!figures.length || figures.includes(null)) return null;
  const statements = statementsIn(cell.nodes);
  const items = statements.join('\n').split(/\n(?=[가-하]\.|[-•∙·‧] )/);
  const lines = cell.nodes.flatMap((node) => node.lines?.map(({ text }) => text) ?? []);
  const labels = [[statements.join('\n')], items, lines].find(
    ({ length }) => length === figures.length,
  );
  return labels?.map((label, at) => ({
    label: wording(label.split('\n')) || SOLE_OPTION,
    points: signedPoints(figures[at][1], figures[at][2]),
  }));
}

/** Rows that share a naming cell are one criterion. The cells after it tell its options apart. */
function part(names, options) {
  const name = names.find(({ text }) => listNumberIn(text)) ?? names[0];
  if (!name || !options?.length) return null;
  const scopes = names.slice(0, names.indexOf(name)).filter(({ text }) => !/공 ?통/.test(text));
  const cases = names.slice(names.indexOf(name) + 1);
  const prefix = cases.map(criterionLabel);
  return {
    name,
    number: listNumberIn(name.text),
    label: criterionLabel(name) + scopes.map(({ text }) => ` (${squeezed(text)})`).join(''),
    onlyFor: scopeIn(scopes) ?? restrictionIn(name.text.split('\n')),
    options: options.map((option) => ({
      ...option,
      label: [...prefix, option.label].join(': '),
      onlyFor: scopeIn(cases),
    })),
  };
}

/** A row whose points stand in its own text, in any kind of table. */
function inlineRow(row) {
  const [name, last] = [row[0], row.at(-1)];
  if (row.length === 1 || mentionsPoints(statementsIn(name.nodes).join(' '))) {
    const criterion = inlineCriterion(statementsIn(name.nodes));
    if (!criterion || row.length === 1) return criterion && { ...criterion, name };
    const [{ points }] = criterion.options;
    const options = statementsIn(last.nodes).map((text) => ({ label: wording([text]), points }));
    return { ...criterion, name, options };
  }
  return part(row.slice(0, -1), inlineOptions(statementsIn(last.nodes)));
}

/** Columns headed 3점, 2점 and 1점. */
function rowUnderPoints(row, headers) {
  const under = (cell) => headers.filter((header) => sharesColumn(header, cell));
  if (row.some((cell) => under(cell).length > 1)) return inlineRow(row);
  const options = row
    .filter((cell) => under(cell).length && !/^[-–]$/.test(cell.text))
    .map((cell) => {
      const [, sign, digits] = squeezed(under(cell)[0].text).match(ONLY_POINTS);
      return { label: criterionLabel(cell), points: signedPoints(sign, digits) };
    });
  return part(
    row.filter((cell) => cell.left < headers[0].left && !under(cell).length),
    options,
  );
}

/** A column headed 배점, with the options just left of it. */
function rowBesidePoints(row, header, table) {
  const pointsCell = row.find((cell) => sharesColumn(cell, header));
  if (!pointsCell || pointsCell.left < header.left) return inlineRow(row);
  const [optionsCell, ...names] = row.slice(0, row.indexOf(pointsCell)).reverse();
  const options = optionsCell && listedOptions(optionsCell, pointsCell);
  if (names.length || !options) return part(names.reverse(), options);
  if (!/감/.test(header.text)) {
    return options.length === 1
      ? part([optionsCell], [{ ...options[0], label: SOLE_OPTION }])
      : null;
  }
  // The rows of a table of penalties are the steps of one penalty.
  return part(cellsLeftOf(table, header).slice(0, 1), deducted(options));
}

function rowReaderFor(table, header) {
  const steps = header.filter(({ text }) => ONLY_POINTS.test(squeezed(text)));
  if (steps.length > 1) return (row) => rowUnderPoints(row, steps);
  const points = header.findLast(({ text }) => POINTS_HEADER.test(squeezed(text)));
  // The application form repeats the table, with blanks for the clerk.
  const isForm = points && cellsRightOf(table, points).some(({ text }) => !/비 ?고/.test(text));
  const isFolded = points && header.some((cell) => cell !== points && cell.text === points.text);
  if (points && header.length > 1)
    return isForm || isFolded ? null : (row) => rowBesidePoints(row, points, table);
  return header.some(({ text }) => CRITERION_HEADER.test(squeezed(text))) ? inlineRow : null;
}

/** A remark may fill a row of its own, beside the points that span it. */
function isRemarkRow(row) {
  const top = Math.max(...row.map((cell) => cell.top));
  return row.every((cell) => cell.top < top || REMARK.test(unmarked(cell.text)));
}

/** `{criteria}` for a score table, where `criteria` is null unless every row was read. */
export function readScoreTable(table) {
  const rows = tableRows(table);
  const headerAt = rows.slice(0, 2).findLastIndex((row) => rowReaderFor(table, row));
  if (headerAt < 0) return null;
  const readRow = rowReaderFor(table, rows[headerAt]);
  const parts = rows
    .slice(headerAt + 1)
    .filter(
      ([first]) =>
        !/^(?:합?계|총점)$/.test(squeezed(first.text)) && statementsIn(first.nodes).length,
    )
    .filter((row) => !isRemarkRow(row))
    .map(readRow);
  if (!parts.length || parts.includes(null)) return { criteria: null };
  const criteria = Array.from(groupedBy(parts, ({ name }) => name).values(), (same) => ({
    number: same[0].number,
    label: same[0].label,
    onlyFor: same[0].onlyFor,
    options: same.flatMap(({ options }) => (isPenalty(same[0]) ? deducted(options) : options)),
  }));
  const isChoice = ({ label }) => label && !PER_UNIT.test(label) && !mentionsPoints(label);
  const isWorded = ({ label, options }) => label && options.every(isChoice);
  return { criteria: criteria.every(isWorded) ? criteria : null };
}
