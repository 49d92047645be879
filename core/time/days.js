import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { isValid } from 'date-fns/isValid';
import { remembering } from '../collections.js';
import { DAY, kstDay, kstInstant } from './kst.js';

const asDate = (day) => new UTCDateMini(`${day}T00:00:00Z`);
const asDay = (date) => date.toISOString().slice(0, 10);

const exists = remembering((day) => {
  const date = asDate(day);
  return isValid(date) && asDay(date) === day;
});

/** Whether the text is a `YYYY-MM-DD` that exists. */
export const isDay = (text) => /^\d{4}-\d\d-\d\d$/.test(text) && exists(text);

export const addDays = (day, count) => kstDay(kstInstant(day) + count * DAY);

export const daysBetween = (from, to) => (kstInstant(to) - kstInstant(from)) / DAY;

/** Every day from `from` to `to`, both included. */
export function eachDay(from, to) {
  const days = [];
  for (let at = kstInstant(from), last = kstInstant(to); at <= last; at += DAY) {
    days.push(kstDay(at));
  }
  return days;
}

/** 0 is Sunday. */
export const weekdayOf = (day) => new Date(kstInstant(day) + DAY / 2).getUTCDay();

/** The 31st becomes the last day of a shorter month. */
export const addMonths = (day, count) => asDay(addMonthsToDate(asDate(day), count));

/** Completed months. An anniversary counts as reached. */
export function monthsBetween(from, to) {
  const months = (to.slice(0, 4) - from.slice(0, 4)) * 12 + (to.slice(5, 7) - from.slice(5, 7));
  return addMonths(from, months) > to ? months - 1 : months;
}

/** Months are `YYYY-MM`. */
export const monthOf = (day) => day.slice(0, 7);

export const shiftMonth = (month, count) => monthOf(addMonths(`${month}-01`, count));

export const monthRange = (month) => ({
  from: `${month}-01`,
  to: addDays(`${shiftMonth(month, 1)}-01`, -1),
});
