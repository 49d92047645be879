import { groupedBy } from '../collections.js';
import { UNRANKED_STAGES } from '../records/index.js';
import { addDays, daysBetween, eachDay, kstDay, monthRange, weekdayOf } from '../time/index.js';
import { dayRange, stageOrder } from './segments.js';

export const overlaps = (segment, { from, to }) =>
  segment.firstDay <= to && segment.lastDay >= from;

const crosses = ({ days }, { from, to }) => days !== null && days.from <= to && days.to >= from;

/** The month's weeks from Sunday. `from` and `to` stay inside the month; other days are null. */
export function monthWeeks(month) {
  const { from, to } = monthRange(month);
  const weeks = [];
  for (let sunday = addDays(from, -weekdayOf(from)); sunday <= to; sunday = addDays(sunday, 7)) {
    const days = eachDay(sunday, addDays(sunday, 6)).map((day) =>
      day >= from && day <= to ? day : null,
    );
    const inMonth = days.filter(Boolean);
    weeks.push({ sunday, days, from: inMonth[0], to: inMonth.at(-1) });
  }
  return weeks;
}

const takesApplications = ({ complex }, segment) =>
  segment.isApplication && complex.status !== 'cancelled';

/** The three unranked kinds share a colour, and so a dot. */
const DOTS = ['special', 'priority1', 'priority2', 'unranked'];
const dotOf = ({ stage }) => DOTS.indexOf(UNRANKED_STAGES.includes(stage) ? 'unranked' : stage);

/** For each day of the month, in order: how many complexes take applications, and in what `stages`. */
export function applicationsByDay(timelines, month) {
  const range = monthRange(month);
  const days = eachDay(range.from, range.to).map(() => ({
    count: 0,
    hasDot: DOTS.map(() => false),
  }));
  const dayIndex = (day) => Number(day.slice(8)) - 1;
  for (const timeline of timelines) {
    if (!crosses(timeline, range)) continue;
    // Segments are in order, so a day before this one has already been counted for the complex.
    let uncounted = 0;
    for (const segment of timeline.segments) {
      if (!takesApplications(timeline, segment) || !overlaps(segment, range)) continue;
      const first = segment.firstDay < range.from ? 0 : dayIndex(segment.firstDay);
      const last = segment.lastDay > range.to ? days.length - 1 : dayIndex(segment.lastDay);
      const dot = dotOf(segment);
      for (let index = first; index <= last; index++) {
        days[index].hasDot[dot] = true;
        if (index >= uncounted) days[index].count++;
      }
      uncounted = Math.max(uncounted, last + 1);
    }
  }
  return days.map(({ count, hasDot }) => ({
    count,
    stages: DOTS.filter((stage, dot) => hasDot[dot]),
  }));
}

/** The timelines with a stage in `range`, starred ones first, then by `rankSegment` their stages in it. */
function ranked(timelines, range, starredIds, rankSegment) {
  const rows = [];
  for (const timeline of timelines) {
    if (!crosses(timeline, range)) continue;
    let rank;
    for (const segment of timeline.segments) {
      if (overlaps(segment, range)) rank = Math.min(rank ?? Infinity, rankSegment(segment));
    }
    if (rank !== undefined)
      rows.push({ timeline, rank, starred: starredIds.has(timeline.complex.id) });
  }
  return rows
    .sort((a, b) => b.starred - a.starred || a.rank - b.rank)
    .map(({ timeline }) => timeline);
}

/**
 * A day's complexes. `listed` holds the user's stars and then the applications, those that close
 * sooner first, and `others` the winners and contracts of the rest. `applying` is the day's count.
 */
export function splitAgenda(timelines, day, starredIds) {
  const range = { from: day, to: day };
  const ordered = ranked(timelines, range, starredIds, (segment) => {
    const kind = segment.isApplication ? 0 : stageOrder(segment);
    return kind * 1000 + daysBetween(day, segment.lastDay);
  });
  const agenda = { listed: [], others: [], applying: 0 };
  for (const timeline of ordered) {
    const window = timeline.segments.find((one) => one.isApplication && overlaps(one, range));
    agenda[window || starredIds.has(timeline.complex.id) ? 'listed' : 'others'].push(timeline);
    if (window && takesApplications(timeline, window)) agenda.applying++;
  }
  return agenda;
}

/**
 * A complex's stages as stops on a line, one for each `keyOf(segment)`. A stop's `day` is today
 * while it runs, the start of its next window before that, and its last day once it `isOver`.
 */
export function stageStops(segments, now, keyOf) {
  const today = kstDay(now);
  return Array.from(groupedBy(segments, keyOf), ([key, own]) => {
    const next = own.find(({ over }) => now < over);
    const day = !next ? dayRange(own).to : next.firstDay > today ? next.firstDay : today;
    return { key, stage: (next ?? own[0]).stage, day, isOver: !next };
  });
}

const BAND = 100_000;

/**
 * A month's complexes by their next date in it: those that can still be applied for, then those
 * with only later stages left, then the rest.
 */
export const orderLines = (timelines, month, today, starredIds) =>
  ranked(timelines, monthRange(month), starredIds, ({ firstDay, lastDay, isApplication }) => {
    const isOver = lastDay < today;
    const band = (isOver ? 2 : 0) + (isApplication ? 0 : 1);
    return band * BAND + daysBetween(today, isOver || firstDay >= today ? firstDay : lastDay);
  });

const NO_STARS = new Set();

/**
 * A week's lanes: up to `limit` of the timelines with a stage in it, and how many are left out. In
 * a week where none has one, a line that is only waiting carries on through it.
 */
export function pickLanes(timelines, week, limit) {
  const crossing = timelines.filter((timeline) => crosses(timeline, week));
  // What ends sooner comes first, so that a window of many months cannot take a deadline's lane.
  const busy = ranked(crossing, week, NO_STARS, ({ lastDay }) => daysBetween(week.from, lastDay));
  if (!busy.length) return { lanes: crossing.slice(0, 1), hidden: 0 };
  return { lanes: busy.slice(0, limit), hidden: Math.max(0, busy.length - limit) };
}
