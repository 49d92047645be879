// Every stage's dates and hours that the document prints, as readings of
// `{stage, channel, from, to, hours, time, page}`. Readings may disagree: applyFindings judges them.
import { groupedBy } from '#core';
import { findPrintedPeriods } from '../../printed/index.js';
import { withNested } from '../document/outline.js';
import { cellsAbove, cellsLeftOf, sharesColumn, sharesRow } from '../document/tables.js';
import { squeezed } from '../document/text.js';
import { readingRuns } from './charts.js';
import { channelsIn, isPlain, namesApplication, namesOtherMatter, stagesIn } from './labels.js';
import { mentionsIn } from './mentions.js';
import { channelOf, isAnnouncement, stagesOf } from './stages.js';

const LONGEST_HEADER = 40;
/** How many paragraphs below its dates a period's hours may stand. */
const HOURS_REACH = 3;

const isHeader = ({ text }) => squeezed(text).length <= LONGEST_HEADER && !/\d[.:] ?\d/.test(text);

const headersIn = (cells) => cells.filter(isHeader).map(({ text }) => text);

/** Dates printed without a year take the one nearest the day of the notice. */
function noticeDayOf(nodes) {
  const daysIn = (text) => findPrintedPeriods(text).flatMap(({ from }) => from ?? []);
  const texts = withNested(nodes).flatMap(({ text }) => text ?? []);
  const named = texts.flatMap(
    (text) => text.match(/공고일[^\d가-힣]*[은]?(?:현재)?[^\d가-힣]*\d.{6,16}/g) ?? [],
  );
  const days = (named.length ? named : texts).flatMap(daysIn);
  return [...groupedBy(days, String).values()].sort((a, b) => b.length - a.length)[0]?.[0];
}

/** Whether hours printed apart from any date can be this stage's. */
function areHoursOf(stage, { label, after, hours, time }) {
  if (namesOtherMatter(label) || /점심|중식|휴게/.test(label) || /^[ )]*(?:제외|점심)/.test(after))
    return false;
  if (isAnnouncement(stage)) return Boolean(time) && isPlain(label);
  const named = stagesIn(label);
  const isOwn = named.length
    ? named.includes(stage)
    : namesApplication(label) && /(?:시간|접수|신청)\W*$/.test(label);
  return Boolean(hours) && (isPlain(label) || isOwn);
}

function withHours(reading, mention) {
  const channel = channelOf({ ...mention, headings: [] }, reading.stage) ?? reading.channel;
  const { hours, time, node } = mention;
  return { ...reading, channel, hours, time, page: node.page };
}

/** A run's readings, and the `loose` hours in it that follow no date. */
function readRun(paragraphs, context) {
  const [readings, loose] = [[], []];
  let dated = { readings: [], place: -Infinity };
  for (const found of mentionsIn(paragraphs, context.nearDay)) {
    const { from, to, hours, time, node, place } = found;
    const mention = {
      ...found,
      headers: context.headers,
      headings: node.headings ?? context.headings,
    };
    if (from) {
      const own = stagesOf(mention).map((stage) => {
        return {
          stage,
          channel: channelOf(mention, stage),
          from,
          to,
          hours,
          time,
          page: node.page,
        };
      });
      readings.push(...own);
      dated = { readings: own, place };
    } else if (place - dated.place <= HOURS_REACH) {
      // Dates that have hours already take more only for another channel.
      const takers = dated.readings.filter(
        (each) =>
          areHoursOf(each.stage, mention) &&
          (!(each.hours ?? each.time) || channelsIn(mention.label).length),
      );
      readings.push(...takers.map((each) => withHours(each, mention)));
    } else loose.push(mention);
  }
  return { readings, loose };
}

/** Hours in a cell of their own go with the dates in their stage's column, or else in their row. */
function joinedAcrossCells(table, cells) {
  return cells.flatMap(({ cell, loose }) => {
    if (!loose.length) return [];
    const isDatedRow = cells.some((other) => other.isDated && sharesRow(other.cell, cell));
    const above = headersIn(cellsAbove(table, cell));
    if (isDatedRow && above.some((header) => stagesIn(header).length)) return [];
    const partners = cells.filter((other) =>
      (isDatedRow ? sharesRow : sharesColumn)(other.cell, cell),
    );
    const dated = partners.filter(({ isDated }) => isDated);
    // Down a column of different stages, the hours are not known to be any one's.
    const stages = new Set(dated.flatMap(({ readings }) => readings.map(({ stage }) => stage)));
    if (
      stages.size > 1 &&
      (isDatedRow || dated.some((other) => other.cell.top !== dated[0].cell.top))
    )
      return [];
    return dated
      .flatMap(({ readings }) => readings.filter(({ hours, time }) => !hours && !time))
      .flatMap((reading) =>
        loose
          .filter(
            (mention) =>
              areHoursOf(reading.stage, mention) && !mention.headers.some(namesOtherMatter),
          )
          .map((mention) => withHours(reading, mention)),
      );
  });
}

function readTable(table, context) {
  const headings = table.headings ?? context.headings;
  const cells = table.cells
    .filter(({ text }) => /\d ?[.:월시/-]/.test(text))
    .map((cell) => {
      const own = headersIn([...cellsLeftOf(table, cell), ...cellsAbove(table, cell)]);
      const read = readNodes(cell.nodes, {
        ...context,
        headings,
        headers: [...own, ...context.headers],
      });
      return { cell, ...read, isDated: read.readings.length > 0 };
    });
  const readings = cells.flatMap((cell) => cell.readings);
  return { readings: [...readings, ...joinedAcrossCells(table, cells)], loose: [] };
}

function readNodes(nodes, context) {
  const parts = [];
  let paragraphs = [];
  for (const node of [...nodes, null]) {
    if (node?.lines) {
      paragraphs.push(node);
      continue;
    }
    parts.push(...readingRuns(paragraphs).map((run) => readRun(run, context)));
    paragraphs = [];
    if (node) parts.push(readTable(node, context));
  }
  return {
    readings: parts.flatMap(({ readings }) => readings),
    loose: parts.flatMap(({ loose }) => loose),
  };
}

export function findPeriods(nodes) {
  const { readings } = readNodes(nodes, { nearDay: noticeDayOf(nodes), headers: [], headings: [] });
  const alike = groupedBy(readings, (reading) => JSON.stringify({ ...reading, page: 0 }));
  return [...alike.values()].map(([first]) => first);
}
