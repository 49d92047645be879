// Hours printed apart from their dates: on a later line, in another cell, or in a note.
import { distinct } from '#core';
import { namesLunch } from '../printed/index.js';
import { cellsAbove, sharesColumn, sharesRow } from '../document/tables.js';
import { endsSentence } from '../document/text.js';
import {
  channelsIn,
  namesAnyStage,
  namesApplication,
  namesDesk,
  namesOpeningHours,
  isPlain,
  isVenue,
  namesOtherMatter,
  saysOnly,
  stagesIn,
} from './labels.js';
import { decideChannel, isAboutTextMessage, isPostingStage } from './stages.js';

const VISITS = ['documents', 'contract'];
const ONLY_HOURS = /^\W*시\s*간\W*$/;

const isLunch = ({ label, after, hours }) => !hours?.lunch && namesLunch(label, after);

/** Outside a schedule's table: a show house's opening hours, or hours that open some sentence. */
const isAside = ({ label, after, headers, node }) =>
  !headers.length &&
  (namesOpeningHours(label + after) || (!/[가-힣]/.test(label) && endsSentence(node.text)));

const isUntimed = ({ hours, time }) => !hours && !time;

function canTime(stage, mention) {
  const { label, headers, hours, time } = mention;
  if (
    isLunch(mention) ||
    isAside(mention) ||
    (stage === 'contract' && namesDesk(label)) ||
    !(saysOnly(stage, label) || isVenue(label)) ||
    headers.some(namesOtherMatter)
  )
    return false;
  return isPostingStage(stage) ? Boolean(time) && !isAboutTextMessage(mention) : Boolean(hours);
}

/** New readings: each of `readings` with the mention's hours, where they can be its stage's. */
const timedBy = (readings, mention) =>
  readings
    .filter(({ stage }) => canTime(stage, mention))
    .map((reading) => ({
      ...reading,
      channel: decideChannel({ ...mention, headings: [] }, reading.stage) ?? reading.channel,
      hours: mention.hours,
      time: mention.time,
      ...(mention.closedOn && reading.from < reading.to && { closedOn: mention.closedOn }),
      varies: mention.varies,
      lastDay: mention.lastDay,
      page: mention.node.page,
    }));

function withLunch(readings, { label, hours: lunch }) {
  if (!lunch || namesOtherMatter(label)) return [];
  return readings
    .filter(
      ({ hours }) =>
        hours &&
        !hours.continuous &&
        !hours.lunch &&
        hours.open < lunch.open &&
        lunch.close < hours.close,
    )
    .map((reading) => ({
      ...reading,
      hours: { ...reading.hours, lunch: { start: lunch.open, end: lunch.close } },
    }));
}

/**
 * For hours just below the `dated` readings, in their column. They take a second set only for
 * another channel. A lunch break goes to the hours `added` to them since, too.
 */
export function hoursBelow({ dated, added, column }, mention) {
  if (!sharesColumn(column, mention.column)) return [];
  if (isLunch(mention)) return withLunch([...dated, ...added], mention);
  return timedBy(channelsIn(mention.label).length ? dated : dated.filter(isUntimed), mention);
}

const stagesOf = (readings) => distinct(readings.map(({ stage }) => stage));

/**
 * Under several stages' columns, or as a note under the whole table, hours may be anyone's. They
 * go to the stage that they name. Unnamed, they are an application's if one is among the stages,
 * and otherwise serve all, unless they are a desk's or a show house's own.
 */
function sharersOf(readings, { label, headers }) {
  const named = stagesIn(label);
  if (named.length) return readings.filter(({ stage }) => named.includes(stage));
  const applications = readings.filter(({ stage }) => stage === 'application');
  if (applications.length) return channelsIn(label).length ? applications : [];
  const isAnothers = [label, ...headers].some(
    (words) => namesOpeningHours(words) || namesDesk(words),
  );
  return isAnothers ? [] : readings;
}

/**
 * Hours in a cell of their own go with the dates in their row, or, in a row without dates, with
 * those above them. `cells` are `{cell, readings, loose}`.
 */
export function hoursAcrossCells(table, cells, hasStageColumns) {
  const dated = cells.filter(({ readings }) => readings.length);
  return cells.flatMap(({ cell, loose }) => {
    const inRow = dated.filter((other) => sharesRow(other.cell, cell));
    const isByRow = inRow.length > 0 && !hasStageColumns;
    const isHeaded = cellsAbove(table, cell).some(({ text }) => namesAnyStage(text));
    const inColumn = dated.filter(
      (other) => sharesColumn(other.cell, cell) && (isHeaded || other.cell.top <= cell.top),
    );
    const readings = (isByRow ? inRow : inColumn).flatMap((other) => other.readings);
    const stages = stagesOf(readings);
    // Hours are one stage's, unless stages stand side by side or two visits share a cell of hours.
    const isOfVisits =
      isByRow &&
      stages.every((stage) => VISITS.includes(stage)) &&
      cellsAbove(table, cell).some(({ text }) => ONLY_HOURS.test(text));
    if (!hasStageColumns && stages.length > 1 && !isOfVisits) return [];
    const isNote = !isByRow && cell.left === table.left && cell.right === table.right;
    return loose.flatMap((mention) => {
      const isShared =
        isNote || stages.length > 1 || (!isByRow && mention.headers.some(namesOpeningHours));
      const own =
        isShared && stages.join() !== 'application' ? sharersOf(readings, mention) : readings;
      return timedBy(own.filter(isUntimed), mention);
    });
  });
}

/** `청약신청 시간 : 09:00~17:30`, among the instructions, is for every day of applying online. */
function hoursOfApplying(readings, mention) {
  const words = [mention.label, ...mention.headings.slice(0, 1)];
  const isForAll =
    /시간/.test(mention.label) && !words.some((each) => /순위|(?:특별|일반|우선)공급/.test(each));
  const isInPerson = decideChannel(mention, 'application') === 'inPerson';
  const own = readings.filter(
    ({ stage, channel }) => stage === 'application' && channel !== 'inPerson',
  );
  // Over several days, such hours could be daily, or the first day's opening and the last's close.
  const fits = own.every(isUntimed) && own.every(({ from, to }) => from === to);
  return isForAll && !isInPerson && fits ? timedBy(own, mention) : [];
}

/** A note under a schedule may give the lunch break of the stages that it names. */
function lunchInNote(readings, mention) {
  const words = mention.label + mention.after.split('\n')[0];
  const own = readings.filter(
    ({ stage, channel, page }) =>
      stagesIn(words.replace(/체결\s*시/, '체결')).includes(stage) &&
      VISITS.includes(stage) &&
      channel !== 'online' &&
      page === mention.node.page,
  );
  return namesOtherMatter(words) ? [] : withLunch(own, mention);
}

/** `※ 계약 시간 : 10:00~16:00` names its stage, so it goes with that page's one such period. */
export function hoursInNotes(readings, loose) {
  return loose.flatMap((mention) => {
    if (isLunch(mention)) return lunchInNote(readings, mention);
    const { label, headings, node } = mention;
    const isBare = isPlain(label) && ONLY_HOURS.test(label);
    const stages = stagesIn(isBare ? (headings[0] ?? '') : label);
    const own = readings.filter(({ stage, page }) => stage === stages.join() && page === node.page);
    const isOnePeriod = new Set(own.map(({ from, to }) => from + to)).size === 1;
    if (isOnePeriod) return own.every(isUntimed) ? timedBy(own, mention) : [];
    const isOfApplying = stages.length
      ? stages.join() === 'application'
      : namesApplication(label) && stagesIn(headings[0] ?? '').join() === 'application';
    return isOfApplying ? hoursOfApplying(readings, mention) : [];
  });
}
