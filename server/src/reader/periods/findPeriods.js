// Every stage's dates and hours that the document prints, as readings of
// `{stage, channel, from, to, hours, time, page}`. Readings may disagree: the pipeline judges them.
import { addDays, groupedBy } from '#core';
import { findPrintedPeriods } from '../printed/index.js';
import { withNested } from '../document/outline.js';
import { cellsAbove, cellsLeftOf } from '../document/tables.js';
import { squeezed } from '../document/text.js';
import { readingRuns } from './charts.js';
import { wordsAbove, wordsBeside } from './columns.js';
import { isOnlyForReserves, isPlain, namesAnyStage, stagesIn } from './labels.js';
import { hoursAcrossCells, hoursBelow, hoursInNotes } from './looseHours.js';
import { mentionsIn } from './mentions.js';
import { decideChannel, headsOtherMatter, isPostingStage, decideStages } from './stages.js';

const LONGEST_HEADER = 40;
/** How many paragraphs below its dates a period's hours may stand. */
const HOURS_REACH = 3;
/** A schedule lies within the year after its announcement, so this is about its middle. */
const DAYS_TO_MIDDLE = 150;
const ISSUE_DAY = /공고일[^\d가-힣]*(?:은|현재)?[^\d가-힣]*\d.{6,16}/g;

/** The day that dates printed without a year lie near. A re-offer also quotes an older one. */
function guessNearDay(nodes) {
  const daysIn = (text) => findPrintedPeriods(text).flatMap(({ from }) => from ?? []);
  const texts = withNested(nodes).flatMap(({ text }) => text ?? []);
  const named = texts.flatMap((text) => text.match(ISSUE_DAY) ?? []).flatMap(daysIn);
  const commonest = () =>
    [...groupedBy(texts.flatMap(daysIn), String).values()].sort(
      (a, b) => b.length - a.length,
    )[0]?.[0];
  const issueDay = named.sort().at(-1) ?? commonest();
  return issueDay && addDays(issueDay, DAYS_TO_MIDDLE);
}

function toReadings(mention) {
  const { from, to, hours, time, closedOn, varies, node, label, headers, headings } = mention;
  const isForReserves = [label, ...headers, ...headings.slice(0, 1)].some(isOnlyForReserves);
  return decideStages(mention).map((stage) => ({
    ...{ stage, channel: decideChannel(mention, stage), from, to, hours, time, page: node.page },
    ...(closedOn && from < to && { closedOn }),
    varies,
    // Reserves apply and are announced with everyone else, but draw for their homes apart.
    forReserves:
      isForReserves && (isPostingStage(stage) ? /배정/.test(label) : stage !== 'application'),
  }));
}

/** `- 장소 : 견본주택` may stand between dates and their hours, but a new heading may not. */
const isWithinReach = (between) =>
  between.length <= HOURS_REACH &&
  !between
    .slice(1)
    .some(({ isHeading, text }) => isHeading && !/[:：]/.test(text) && !isPlain(text));

/** In a table without vertical lines, any words above or beside a value may be its header. */
function ownMentions(run, around, nearDay) {
  return mentionsIn(run, nearDay).flatMap((mention) => {
    const { from, place, column, lastPlace } = mention;
    if (wordsAbove(run, place, column).some(headsOtherMatter)) return [];
    if (!wordsBeside(around, run[lastPlace], column).some(headsOtherMatter)) return mention;
    return from ? { ...mention, hours: null, time: null } : [];
  });
}

/** A run's readings, and the `loose` hours in it that follow no date. */
function readRun(paragraphs, around, { nearDay, headers, headings }) {
  const groups = [];
  const loose = [];
  for (const found of ownMentions(paragraphs, around, nearDay)) {
    const mention = { ...found, headers, headings: found.node.headings ?? headings };
    const last = groups.at(-1);
    if (mention.from) groups.push({ ...mention, dated: toReadings(mention), added: [] });
    else if (last && isWithinReach(paragraphs.slice(last.place, mention.place)))
      last.added.push(...hoursBelow(last, mention));
    else loose.push(mention);
  }
  return { readings: groups.flatMap(({ dated, added }) => [...dated, ...added]), loose };
}

const isHeader = ({ text }) => squeezed(text).length <= LONGEST_HEADER && !/\d[.:] ?\d/.test(text);

/** Whether some row of headers, with no date in it, names two different stages. */
function areStagesColumns({ cells }) {
  return [...groupedBy(cells, ({ top }) => top).values()].some(
    (row) =>
      row.every(isHeader) &&
      new Set(row.map(({ text }) => stagesIn(text)[0]).filter(Boolean)).size > 1,
  );
}

function readTable(table, context) {
  const hasStageColumns = areStagesColumns(table);
  const cells = table.cells
    .filter(({ text }) => /\d ?[.:월시/-]/.test(text))
    .map((cell) => {
      const [left, above] = [cellsLeftOf(table, cell), cellsAbove(table, cell)];
      // Where stages are columns, the cells to the left are other stages' values.
      const isLabel = (other) => !cellsAbove(table, other).some(({ text }) => namesAnyStage(text));
      const own = (
        hasStageColumns ? [...above, ...left.filter(isLabel)] : [...left, ...above]
      ).filter(isHeader);
      const headers = [...own.map(({ text }) => text), ...context.headers];
      const headings = table.headings ?? context.headings;
      return { cell, ...readNodes(cell.nodes, { ...context, headings, headers }) };
    });
  const readings = cells.flatMap((cell) => cell.readings);
  return { readings: [...readings, ...hoursAcrossCells(cells, hasStageColumns)], loose: [] };
}

function readNodes(nodes, context) {
  const parts = [];
  let paragraphs = [];
  for (const node of [...nodes, null]) {
    if (node?.lines) {
      paragraphs.push(node);
      continue;
    }
    parts.push(...readingRuns(paragraphs).map((run) => readRun(run, paragraphs, context)));
    paragraphs = [];
    if (node) parts.push(readTable(node, context));
  }
  return {
    readings: parts.flatMap(({ readings }) => readings),
    loose: parts.flatMap(({ loose }) => loose),
  };
}

/** A summary that repeats such hours without their exception is no truer. */
function withoutVaryingHours(readings) {
  const keyOf = ({ stage, from, to, hours }) =>
    [stage, from, to, hours?.open, hours?.close, hours?.continuous].join();
  const varying = new Set(readings.filter(({ varies }) => varies).map(keyOf));
  return readings.map(({ varies, ...reading }) =>
    varies || varying.has(keyOf(reading)) ? { ...reading, hours: null } : reading,
  );
}

export function findPeriods(nodes) {
  const { readings, loose } = readNodes(nodes, {
    nearDay: guessNearDay(nodes),
    headers: [],
    headings: [],
  });
  // The reserves' own dates count only in an offer that takes nobody but reserves.
  const forWinners = new Set(
    readings.filter(({ forReserves }) => !forReserves).map(({ stage }) => stage),
  );
  const recruitsReserves = nodes.some(
    ({ text, page }) => page === 1 && /예비 ?입주자.{0,8}모집/.test(text),
  );
  const kept = readings.flatMap(({ forReserves, ...reading }) =>
    forReserves && (forWinners.has(reading.stage) || !recruitsReserves) ? [] : reading,
  );
  const all = withoutVaryingHours([...kept, ...hoursInNotes(kept, loose)]);
  const alike = groupedBy(all, (reading) => JSON.stringify({ ...reading, page: 0 }));
  return Array.from(alike.values(), ([first]) => first);
}
