// Turns date and time tokens into `YYYY-MM-DD` and `HH:mm`, refusing what is impossible or unclear.
import { dayFromParts, daysBetween, hourInHalfOfDay, timeFromParts, weekdayOf } from '#core';
import { WEEKDAYS } from './tokens.js';

/** A value that cannot be read with certainty. */
export class PrintedValueError extends Error {}

export function refuse(reason) {
  throw new PrintedValueError(reason);
}

const HALF_A_YEAR = 183;
// Further off than this, `06.01.27` is more likely day-month-year than a date of 2006.
const SHORT_YEAR_REACH = 4 * 366;

const quoted = (token) => `"${token.printed.trim()}"`;

export const printedWeekday = (token) => token.weekday ?? token.spelled ?? token.early;

function nearestYear(month, dayOfMonth, nearDay) {
  const year = Number(nearDay.slice(0, 4));
  const isNear = (day) => day && Math.abs(daysBetween(nearDay, day)) <= HALF_A_YEAR;
  return (
    [year, year + 1, year - 1].find((each) => isNear(dayFromParts(each, month, dayOfMonth))) ?? year
  );
}

function resolveYear(token, month, { nearDay, firstDay }) {
  if (token.year) return token.year.padStart(4, '20');
  const anchor = firstDay ?? nearDay;
  return anchor ? nearestYear(month, token.day, anchor) : refuse(`${quoted(token)} has no year`);
}

/** An end date takes what it leaves out from `firstDay`; any other takes the year nearest `nearDay`. */
export function resolveDay(token, { nearDay, firstDay }) {
  const month = token.month ?? firstDay?.slice(5, 7) ?? refuse(`${quoted(token)} has no month`);
  const day = dayFromParts(resolveYear(token, month, { nearDay, firstDay }), month, token.day);
  if (!day?.startsWith('20')) refuse(`${quoted(token)} is not a date that exists`);
  if (token.year?.length === 2 && nearDay && Math.abs(daysBetween(nearDay, day)) > SHORT_YEAR_REACH)
    refuse(`${quoted(token)} is ambiguous: write the year first, with four digits`);
  const weekday = WEEKDAYS[weekdayOf(day)];
  if ((printedWeekday(token) ?? weekday) !== weekday)
    refuse(`the weekday in ${quoted(token)} disagrees with its date: ${day} is a ${weekday}요일`);
  return day;
}

export const isAfternoon = (token) => /오후|낮|밤|p/i.test(token.half ?? token.latinHalf ?? '');

function resolveHour(token, { closing, afternoon }) {
  const hour = Number(token.hour);
  const half = token.half ?? token.latinHalf;
  const unclear = () => refuse(`${quoted(token)} is ambiguous: use the 24-hour clock`);
  if (hour === 12 && half === '밤') return closing ? 24 : unclear();
  if (hour === 12 && half && !isAfternoon(token)) return unclear();
  if (half === '낮' && hour > 6) return hour;
  if (half || afternoon) return hourInHalfOfDay(hour, !half || isAfternoon(token)) ?? unclear();
  // `4시` is how people say 16:00 too.
  return /^[1-6]$/.test(token.hour) ? unclear() : hour;
}

/** `afternoon` carries 오후 over from the opening time. Only a closing time can be 24:00. */
export function resolveTime(token, { closing = false, afternoon = false } = {}) {
  if (token.word === '정오') return '12:00';
  if (token.word)
    return closing ? '24:00' : refuse('"자정" is ambiguous: write 00:00 and its date');
  const hour = resolveHour(token, { closing, afternoon });
  const time = timeFromParts(hour, token.minute ?? token.spokenMinute, token.halfPast);
  if (!time) refuse(`${quoted(token)} is not a time that exists`);
  if (time === '24:00' && !closing)
    refuse('24:00 can only close a period: write 00:00 and its date');
  return time;
}
