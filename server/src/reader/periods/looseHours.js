// Hours printed apart from their dates: on a later line, in another cell, or in a note.
import { namesLunch } from '../printed/index.js';
import { sharesColumn, sharesRow } from '../document/tables.js';
import { endsSentence } from '../document/text.js';
import {
  channelsIn,
  namesOpeningHours,
  isPlain,
  isVenue,
  namesOtherMatter,
  saysOnly,
  stagesIn,
} from './labels.js';
import { decideChannel, isAboutTextMessage, isPostingStage } from './stages.js';

const isLunch = ({ label, after, hours }) => !hours?.lunch && namesLunch(label, after);

/** Outside a schedule's table: a show house's opening hours, or hours that open some sentence. */
const isAside = ({ label, headers, node }) =>
  !headers.length &&
  (namesOpeningHours(label) || (!/[가-힣]/.test(label) && endsSentence(node.text)));

const isUntimed = ({ hours, time }) => !hours && !time;

function canTime(stage, mention) {
  const { label, headers, hours, time } = mention;
  if (
    isLunch(mention) ||
    isAside(mention) ||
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
      varies: mention.varies,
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

/**
 * Hours in a cell of their own go with the dates in their row, or, in a row without dates, with
 * those above them. `cells` are `{cell, readings, loose}`.
 */
export function hoursAcrossCells(cells, hasStageColumns) {
  const dated = cells.filter(({ readings }) => readings.length);
  return cells.flatMap(({ cell, loose }) => {
    const inRow = dated.filter((other) => sharesRow(other.cell, cell));
    const partners =
      inRow.length && !hasStageColumns
        ? inRow
        : dated.filter((other) => sharesColumn(other.cell, cell));
    const readings = partners.flatMap((other) => other.readings);
    // Unless stages stand side by side above a shared cell, the hours must be of one stage.
    if (!hasStageColumns && new Set(readings.map(({ stage }) => stage)).size > 1) return [];
    return loose.flatMap((mention) => timedBy(readings.filter(isUntimed), mention));
  });
}

/** `※ 계약 시간 : 10:00~16:00` names its stage, so it goes with that page's one such period. */
export function hoursInNotes(readings, loose) {
  return loose.flatMap((mention) => {
    const { label, headings, node } = mention;
    const isBare = isPlain(label) && /^\W*시\s*간\W*$/.test(label);
    const stages = stagesIn(isBare ? (headings[0] ?? '') : label);
    const own = readings.filter(({ stage, page }) => stage === stages.join() && page === node.page);
    const isOnePeriod = new Set(own.map(({ from, to }) => from + to)).size === 1;
    return isOnePeriod && own.every(isUntimed) ? timedBy(own, mention) : [];
  });
}
