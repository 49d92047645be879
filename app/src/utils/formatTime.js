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

/** Times say KST when the device is elsewhere. */
export const withZone = (text) =>
  new Date().getTimezoneOffset() === KST_MINUTES_FROM_UTC ? text : `${text} KST`;

const partsOf = (text) => text.split('-').map(Number);

/** The ways that `language` writes days, instants and durations. All of them are in KST. */
export function timeFormats(language) {
  const words = CALENDAR_WORDS[language];
  const dayParts = (value) => [...partsOf(value).slice(1), words.weekdays[weekdayOf(value)]];
  const day = (value) => words.day(...dayParts(value));
  const shortDay = (value) => words.shortDay(...dayParts(value));

  /** Rounded down, so that it never promises more time than there is. */
  function duration(length) {
    const [days, hours, minutes] = [
      length / DAY,
      (length % DAY) / HOUR,
      (length % HOUR) / MINUTE,
    ].map(Math.floor);
    if (days) return hours ? `${words.days(days)} ${words.hours(hours)}` : words.days(days);
    return hours ? `${words.hours(hours)} ${words.minutes(minutes)}` : words.minutes(minutes);
  }

  return {
    weekdays: words.weekdays,
    complexes: words.complexes,
    month: (value) => words.month(...partsOf(value)),
    day,
    spokenDay: (value) => words.spokenDay(...dayParts(value)),
    shortDay,
    dayWithYear: (value) => words.withYear(value.slice(0, 4), day(value)),
    dayRange: (from, to) => (from === to ? day(from) : `${shortDay(from)} – ${shortDay(to)}`),
    instant: (value) => withZone(`${day(kstDay(value))} ${kstTime(value)}`),
    /** For an exclusive end: midnight reads 24:00 of the day before. */
    deadline: (end) => withZone(`${day(closingDay(end))} ${closingTime(end)}`),
    hours: ({ start, end }) => `${kstTime(start)}–${closingTime(end)}`,
    duration,
    /** D-3, then hours and minutes on the day. */
    countdown(now, target, targetDay = kstDay(target)) {
      const days = daysBetween(kstDay(now), targetDay);
      return days > 0 ? `D-${days}` : duration(target - now);
    },
  };
}
