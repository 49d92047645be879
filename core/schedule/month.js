import { addDays, daysBetween, eachDay, monthRange, weekdayOf } from '../time/index.js';
import { stageOrder } from './segments.js';

export const overlaps = (segment, { from, to }) =>
  segment.firstDay <= to && segment.lastDay >= from;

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

/** For each day of the month, in order, how many complexes have a stage on it. */
export function countByDay(timelines, month) {
  const range = monthRange(month);
  const counts = new Array(daysBetween(range.from, range.to) + 1).fill(0);
  const dayIndex = (day) => Number(day.slice(8)) - 1;
  for (const { segments } of timelines) {
    // Segments are in order, so a day before this one has already been counted for the complex.
    let uncounted = 0;
    for (const segment of segments) {
      if (!overlaps(segment, range)) continue;
      const first = segment.firstDay < range.from ? 0 : dayIndex(segment.firstDay);
      const last = segment.lastDay > range.to ? counts.length - 1 : dayIndex(segment.lastDay);
      for (let index = Math.max(first, uncounted); index <= last; index++) counts[index]++;
      uncounted = Math.max(uncounted, last + 1);
    }
  }
  return counts;
}

/** The timelines with a stage in `range`, starred ones first, then by `rankSegment` their stages in it. */
function ranked(timelines, range, starredIds, rankSegment) {
  const rows = [];
  for (const timeline of timelines) {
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

/** A day's complexes: applications before winners and contracts, and what closes sooner first. */
export const orderAgenda = (timelines, day, starredIds) =>
  ranked(timelines, { from: day, to: day }, starredIds, (segment) => {
    const kind = segment.isApplication ? 0 : stageOrder(segment);
    return kind * 1000 + daysBetween(day, segment.lastDay);
  });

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

/** A week's lanes: up to `limit` of the timelines that cross it, and how many with a stage are left out. */
export function pickLanes(timelines, week, limit) {
  const crossing = timelines.filter(
    ({ days }) => days && days.from <= week.to && days.to >= week.from,
  );
  const busy = crossing.filter(({ segments }) =>
    segments.some((segment) => overlaps(segment, week)),
  );
  const waiting = crossing.filter((timeline) => !busy.includes(timeline));
  return { lanes: [...busy, ...waiting].slice(0, limit), hidden: Math.max(0, busy.length - limit) };
}
