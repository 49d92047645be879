import { distinct } from '../collections.js';
import { eachDay, kstDay } from '../time/index.js';
import { spansOn } from './segments.js';

const FOLDED_FROM_DAYS = 8;
export const DAYS_BEFORE_FOLD = 3;

/** A segment's days, less those that its source leaves out. */
export const openDays = ({ daily, slots, firstDay, lastDay }) =>
  daily && slots.length
    ? distinct(slots.map(({ start }) => kstDay(start)))
    : eachDay(firstDay, lastDay);

/** A long period is shown by its next `count` days and its last: `{leading, hidden, last}`. */
export function foldDays(segment, today, count = DAYS_BEFORE_FOLD) {
  const days = openDays(segment);
  if (days.length < FOLDED_FROM_DAYS) return { leading: days, hidden: 0, last: [] };
  const passed = days.filter((day) => day < today).length;
  const first = Math.max(0, Math.min(passed, days.length - 1 - count));
  const leading = days.slice(first, Math.min(first + count, days.length - 1));
  return { leading, hidden: days.length - 1 - leading.length, last: days.slice(-1) };
}

/** The day whose hours to show at `now`: today until it has closed, and then the next. */
export function nextOpenDay(segment, now) {
  const today = kstDay(now);
  const isAhead = (day) =>
    day > today ||
    (day === today && (segment.hours === 'assumed' || now < spansOn(segment, day).at(-1)?.end));
  return openDays(segment).find(isAhead) ?? segment.lastDay;
}
