// A rental's score tables, each whole or not at all, and whether it picks by lottery.
import { distinct } from '#core';
import { groupsNamedAbove, shortHeading } from '../document/groups.js';
import { cellsLeftOf } from '../document/tables.js';
import { isNote, markerLevel, squeezed, unmarked } from '../document/text.js';
import {
  inlineCriterion,
  mentionsPoints,
  listNumberIn,
  readScoreTable,
  statementsIn,
} from './criteria.js';
import { restrictionIn } from './onlyFor.js';

const SCORING = /[배가감] ?점/;
const SCORES_COUNT = /[배가]점 ?(?:표|항목|기준|합|[이의] ?높|순|→)/;
const PENALTY = /[-–−△] ?\d\d? ?점|\d ?점.{0,3}(?:감점|차감)|감점.{0,30}\d ?점/;
const SUPPLEMENT = /감 ?점|(?:추가|별도) ?[가배]점/;
const AWARD = /[:：] ?(?:각 )?\d\d? ?점$/;
const HOMES_BY_LOT = /동.?호수?[^.,]{0,12}추첨/g;
const PICKED_BY_LOT =
  /추첨[^.]{0,30}(?:입주자|당첨자|예비자)[^.]{0,12}(?:선정|결정)|(?:입주자|당첨자)[^.]{0,20}선정[^.]{0,60}추첨/;

/** Ranked by savings or the like, applicants draw lots only to break a tie. */
const ORDERED_BY_MERIT =
  /(?:저축총액|납입(?:인정)?(?:횟수|회차|금액)|(?:거주|무주택)기간|부양가족수?)[이가](?:많은|긴|오래)/;

const textOf = (node) => node.text ?? node.cells.map(({ text }) => text).join('\n');

const nextNumber = (criteria) => (criteria.findLast(({ number }) => number)?.number ?? 0) + 1;

/** The nodes after a table, up to the next heading that is about something else. */
function nodesAfterTable(nodes, start) {
  const depth = nodes[start].headings.length;
  const ends = (node) =>
    node.isHeading && node.headings.length < depth && !SUPPLEMENT.test(node.text);
  const end = nodes.findIndex((node, at) => at > start && ends(node));
  return nodes.slice(start + 1, end < 0 ? undefined : end);
}

/** A criterion printed under its table: the numbered paragraph and the lettered ones after it. */
function criterionAt(tail, at) {
  const goesOn = ({ text }) => text && !listNumberIn(text) && /^[가-하]\.|^[-•]/.test(text);
  const end = tail.findIndex((node, place) => place > at && !goesOn(node));
  const nodes = tail.slice(at, end < 0 ? undefined : end);
  return { nodes, criterion: inlineCriterion(statementsIn(nodes)) };
}

/** By its numbering or, with none, by following at once, or as a supplement, with other criteria. */
const continues = (criteria, more, isNext) =>
  more[0].number
    ? more[0].number === nextNumber(criteria)
    : isNext && !more.some(({ label }) => criteria.some((each) => each.label === label));

/** The line above a table of penalties may say whom they are for. */
const captioned = (penalties, { before }) =>
  penalties.length === 1 && /감 ?점.*[:：]/.test(before?.text ?? '')
    ? [{ ...penalties[0], label: unmarked(before.text) }]
    : penalties;

const isUnread = ({ text }, criteria) =>
  PENALTY.test(text)
    ? !criteria.some(({ options }) => options.some(({ points }) => points < 0))
    : AWARD.test(text) && !isNote(text);

/** A table may go on in numbered paragraphs, in a second table, or in a table of penalties. */
function wholeTable(first, tail) {
  let criteria = first;
  const used = new Set();
  for (const [at, node] of tail.entries()) {
    if (used.has(node)) continue;
    if (node.cells) {
      const more = readScoreTable(node)?.criteria;
      const isPenalty = more?.every(({ options }) => options.every(({ points }) => points < 0));
      const isNext = at === 0 || SUPPLEMENT.test(node.before?.text);
      if (more && !isPenalty && !continues(criteria, more, isNext)) break;
      if (!more && mentionsPoints(textOf(node))) return { criteria: null, used };
      criteria = [...criteria, ...(isPenalty ? captioned(more, node) : (more ?? []))];
      used.add(node);
    } else if (listNumberIn(node.text) === nextNumber(criteria) && nextNumber(criteria) > 1) {
      const { nodes, criterion } = criterionAt(tail, at);
      if (!criterion && nodes.some(({ text }) => mentionsPoints(text)))
        return { criteria: null, used };
      criteria = [...criteria, ...(criterion ? [criterion] : [])];
      nodes.forEach((each) => used.add(each));
    } else if (isUnread(node, criteria)) {
      return { criteria: null, used };
    }
  }
  return { criteria, used };
}

/** Numbers that skip, start late, or go on unread in or just after the table show missing rows. */
function isComplete(criteria, printed) {
  const numbers = criteria.flatMap(({ number }) => number ?? []);
  const adds = criteria.some(({ options }) => options.some(({ points }) => points > 0));
  const lines = printed.flatMap((node) => (node ? textOf(node).split('\n') : []));
  const goesOn =
    numbers.length > 0 && lines.some((line) => listNumberIn(line) === numbers.length + 1);
  return adds && !goesOn && numbers.every((number, at) => number === at + 1);
}

function chooseTitle(table) {
  const caption = table.before?.text?.length < 60 && markerLevel(table.before.text) >= 0;
  const own = table.headings.slice(0, 1).find((heading) => SCORING.test(heading) && caption);
  const groups = groupsNamedAbove(table).filter((group) => !/^(?:일반|우선)공급$/.test(group));
  return [...groups, own ? shortHeading(own) : '배점 기준'].join(' · ');
}

/** An option says whom it is for only where its criterion is for everyone. */
function finished({ label, options, onlyFor: scope }, place) {
  const onlyFor = scope ?? restrictionIn([label]);
  return {
    key: `c${place + 1}`,
    label,
    onlyFor,
    options: options.map((option) => ({
      ...option,
      onlyFor: onlyFor ? null : (option.onlyFor ?? restrictionIn([option.label])),
    })),
  };
}

function scoredTables(nodes) {
  const tables = [];
  const taken = new Set();
  for (const [at, node] of nodes.entries()) {
    const first = node.cells && !taken.has(node) && readScoreTable(node)?.criteria;
    if (!first) continue;
    const { criteria, used } = wholeTable(first, nodesAfterTable(nodes, at));
    used.forEach((each) => taken.add(each));
    if (!criteria || !isComplete(criteria, [node, nodes[at + 1]])) continue;
    tables.push({
      title: chooseTitle(node),
      lottery: false,
      page: node.page,
      criteria: criteria.map(finished),
    });
  }
  return tables;
}

const lotteryTable = (title, { page }) => ({ title, lottery: true, page, criteria: [] });

/** With no points anywhere, an announcement that picks its tenants by lot. */
function wholeLottery(nodes) {
  const paragraphs = nodes.filter(({ text }) => text);
  if (paragraphs.some(({ text }) => mentionsPoints(text) || SCORES_COUNT.test(text))) return [];
  if (paragraphs.some(({ text }) => ORDERED_BY_MERIT.test(squeezed(text)))) return [];
  const draws = paragraphs.filter(({ text }) =>
    PICKED_BY_LOT.test(squeezed(text).replace(HOMES_BY_LOT, '')),
  );
  const afterRank = draws.some(({ text }) => /순위.{0,12}(?:경합|경쟁|→)/.test(text));
  return draws
    .slice(0, 1)
    .map((node) => lotteryTable(afterRank ? '같은 순위 안에서 추첨' : '추첨', node));
}

/** Where only priority supply is scored, each `일반공급 | 순위 → 추첨` row says so. */
function generalLottery(nodes) {
  const orders = nodes.filter(({ text, places: [place] }) => {
    const isOrder = place && /추첨$/.test(text ?? '') && text.length < 60;
    return (
      isOrder &&
      cellsLeftOf(place.table, place.cell).some((cell) => squeezed(cell.text) === '일반공급')
    );
  });
  if (!orders.length || orders.some(({ text }) => SCORING.test(text))) return [];
  const groups = distinct(orders.flatMap((node) => groupsNamedAbove(node).slice(0, 1)));
  return [lotteryTable(groups.length === 1 ? `${groups[0]} · 일반공급` : '일반공급', orders[0])];
}

/** `nodes` include the nested ones. */
export function findScoreTables(nodes) {
  const isInTable = ({ text, places }) => text && places.length;
  const tables = scoredTables(nodes.filter((node) => !isInTable(node)));
  return tables.length ? [...tables, ...generalLottery(nodes)] : wholeLottery(nodes);
}
