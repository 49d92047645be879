import {
  DAY,
  HOUR,
  MINUTE,
  closingDay,
  closingTime,
  daysBetween,
  kstDay,
  kstTime,
  weekdayOf,
} from '@aptcal/core';
import { CALENDAR_WORDS } from '../i18n/calendarWords';

const KST_MINUTES_FROM_UTC = -540;
const YEAR_NAMED_FROM_DAYS = 180;

/** Times say KST when the device is elsewhere. */
export const withZone = (text) =>
  new Date().getTimezoneOffset() === KST_MINUTES_FROM_UTC ? text : `${text} KST`;

const yearOf = (day) => day.slice(0, 4);

const partsOf = (text) => text.split('-').map(Number);

/** The ways that `language` writes days, instants and durations. All of them are in KST. */
export function timeFormats(language) {
  const words = CALENDAR_WORDS[language];
  const dayParts = (value) => [...partsOf(value).slice(1), words.weekdays[weekdayOf(value)]];
  const day = (value) => words.day(...dayParts(value));
  const shortDay = (value) => words.shortDay(...dayParts(value));
  const dayWithYear = (value) => words.withYear(yearOf(value), day(value));

  /** Periods run up to 607 days, so a far day in another year than `other` says which. */
  function dayFrom(other, value) {
    const isFar = Math.abs(daysBetween(other, value)) >= YEAR_NAMED_FROM_DAYS;
    return isFar && yearOf(other) !== yearOf(value) ? dayWithYear(value) : day(value);
  }

  function dayRange(from, to) {
    if (from === to) return day(from);
    const write =
      yearOf(from) === yearOf(to)
        ? shortDay
        : (value) => words.shortWithYear(yearOf(value), shortDay(value));
    return `${write(from)} – ${write(to)}`;
  }

  /** Rounded down, so that it never promises more time than there is. */
  function duration(length) {
    const [days, hours, minutes] = [
      length / DAY,
      (length % DAY) / HOUR,
      (length % HOUR) / MINUTE,
    ].map(Math.floor);
    if (days) return hours ? `${words.days(days)} ${words.hours(hours)}` : words.days(days);
    if (!hours) return words.minutes(minutes);
    return minutes ? `${words.hours(hours)} ${words.minutes(minutes)}` : words.hours(hours);
  }

  return {
    weekdays: words.weekdays,
    complexes: words.complexes,
    month: (value) => words.month(...partsOf(value)),
    day,
    spokenDay: (value) => words.spokenDay(...dayParts(value)),
    dayWithYear,
    dayFrom,
    dayRange,
    instant: (value) => withZone(`${day(kstDay(value))} ${kstTime(value)}`),
    /** For an exclusive end: midnight reads 24:00 of the day before. */
    deadline: (end, now) =>
      withZone(`${dayFrom(kstDay(now), closingDay(end))} ${closingTime(end)}`),
    hours: ({ start, end }) => `${kstTime(start)}–${closingTime(end)}`,
    duration,
    /** D-3, then hours and minutes on the day. */
    countdown(now, target, targetDay = kstDay(target)) {
      const days = daysBetween(kstDay(now), targetDay);
      return days > 0 ? `D-${days}` : duration(target - now);
    },
  };
}
