// What typed values have in common with those that announcements and the operator's files print.
// Each caller adds its own forms, and decides what is too unclear to accept.
import { isDay } from '../time/index.js';

/** Patterns: what follows a date's year and its month, and a whole number with optional commas. */
export const YEAR_MARK = '[-./년]';
export const MONTH_MARK = '[-./월]';
export const GROUPED_DIGITS = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+)`;

const twoDigits = (digits) => String(digits).padStart(2, '0');

/** `YYYY-MM-DD`, or null if there is no such day. */
export function dayFromParts(year, month, dayOfMonth) {
  const day = `${year}-${twoDigits(month)}-${twoDigits(dayOfMonth)}`;
  return isDay(day) ? day : null;
}

/** The 24-hour clock's hour for one marked 오후 or 오전. 오전 14시 has none, and gives null. */
export function hourInHalfOfDay(hour, isAfternoon) {
  if (isAfternoon) return hour < 12 ? hour + 12 : hour;
  return hour > 12 ? null : hour % 12;
}

/** `HH:mm` up to 24:00, or null if there is no such time. `isHalfPast` is 반. */
export function timeFromParts(hour, minute, isHalfPast) {
  const minutes = isHalfPast ? 30 : Number(minute ?? 0);
  const time = `${twoDigits(hour)}:${twoDigits(minutes)}`;
  return minutes < 60 && time <= '24:00' ? time : null;
}
