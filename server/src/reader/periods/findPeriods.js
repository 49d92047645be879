// Every stage's dates and hours that the document prints, as readings of
// `{stage, channel, from, to, hours, time, page}`. Readings may disagree: the pipeline judges them.
import { groupedBy } from '#core';
import { cellsAbove, cellsLeftOf } from '../document/tables.js';
import { endsSentence, markerLevel, squeezed } from '../document/text.js';
import { readingRuns } from './charts.js';
import { wordsAbove, wordsBeside } from './columns.js';
import { isOnlyForReserves, isPlain, namesAnyStage, namesFirstCome, stagesIn } from './labels.js';
import { hoursAcrossCells, hoursBelow, hoursInNotes } from './looseHours.js';
import { mentionsIn } from './mentions.js';
import { reconciled } from './reconcile.js';
import { relativeReadings } from './relativeStarts.js';
import { decideChannel, headsOtherMatter, isPostingStage, decideStages } from './stages.js';

const LONGEST_HEADER = 40;
/** How many paragraphs below its dates a period's hours may stand. */
const HOURS_REACH = 3;
/** How many paragraphs into the announcement its title may stand. */
const TITLE_REACH = 4;

function toReadings(mention) {
  const { from, to, hours, time, closedOn, varies, lastDay, node, label, headers, headings } =
    mention;
  const isForReserves = [label, ...headers, ...headings.slice(0, 1)].some(isOnlyForReserves);
  return decideStages(mention).map((stage) => ({
    ...{ stage, channel: decideChannel(mention, stage), from, to, hours, time, page: node.page },
    ...(closedOn && from < to && { closedOn }),
    varies,
    lastDay,
    isFirstCome: [label, ...headers, ...headings].some(namesFirstCome),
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
function readRun(paragraphs, around, { nearDay, headers, headings, isAmongStages }) {
  const groups = [];
  const loose = [];
  for (const found of ownMentions(paragraphs, around, nearDay)) {
    const mention = { ...found, headers, isAmongStages, headings: found.node.headings ?? headings };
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
      const inner = { ...context, headings, headers, isAmongStages: hasStageColumns };
      return { cell, ...readNodes(cell.nodes, inner) };
    });
  const readings = cells.flatMap((cell) => cell.readings);
  const relative = cells.flatMap(({ cell }) => relativeReadings(table, cell, context.nearDay));
  const timed = hoursAcrossCells(table, cells, hasStageColumns);
  return { readings: [...readings, ...relative, ...timed], loose: [] };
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

/** Readings with this `flag` are a later round's, unless the whole offer is of that kind. */
function withoutLaterRound(readings, flag, isWholeOffer) {
  const ordinary = new Set(readings.filter((each) => !each[flag]).map(({ stage }) => stage));
  return readings.flatMap(({ [flag]: isFlagged, ...reading }) =>
    isFlagged && (ordinary.has(reading.stage) || !isWholeOffer) ? [] : reading,
  );
}

export function findPeriods(nodes, nearDay) {
  const { readings, loose } = readNodes(nodes, { nearDay, headers: [], headings: [] });
  const recruitsReserves = nodes.some(
    ({ text, page }) => page === 1 && /예비 ?입주자.{0,8}모집/.test(text),
  );
  const isTitledFirstCome = nodes
    .slice(0, TITLE_REACH)
    .some(({ text = '' }) => namesFirstCome(text) && !endsSentence(text) && markerLevel(text) < 0);
  const forWinners = withoutLaterRound(readings, 'forReserves', recruitsReserves);
  const kept = withoutLaterRound(forWinners, 'isFirstCome', isTitledFirstCome);
  return reconciled([...kept, ...hoursInNotes(kept, loose)]);
}
