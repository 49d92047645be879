import { remembering } from '../collections.js';
import {
  DAY,
  HOUR,
  MINUTE,
  closingTime,
  daysBetween,
  kstDay,
  kstTime,
  weekdayOf,
} from '../time/index.js';

const YEAR_NAMED_FROM_DAYS = 180;

const yearOf = (day) => day.slice(0, 4);
const monthIndex = (text) => Number(text.slice(5, 7)) - 1;

/** The ways that a language writes days, instants and durations. All of them are in KST. */
export function timeFormats(t, isInKorea) {
  const [weekdays, months, shortMonths] = ['weekdays', 'months', 'shortMonths'].map((list) =>
    t(`time.${list}`).split(' '),
  );
  const dayWriter = (key) =>
    remembering((value) =>
      t(key, {
        month: shortMonths[monthIndex(value)],
        date: Number(value.slice(8)),
        weekday: weekdays[weekdayOf(value)],
      }),
    );
  const day = dayWriter('time.day');
  const shortDay = dayWriter('time.shortDay');
  const tomorrow = dayWriter('time.tomorrow');
  const dayWithYear = remembering((value) =>
    t('time.withYear', { year: yearOf(value), day: day(value) }),
  );
  const zoned = (text) => (isInKorea() ? text : `${text} KST`);

  /** Periods run up to 607 days, so a far day in another year than `today` says which. */
  function dayFrom(today, value) {
    const isFar = Math.abs(daysBetween(today, value)) >= YEAR_NAMED_FROM_DAYS;
    return isFar && yearOf(today) !== yearOf(value) ? dayWithYear(value) : day(value);
  }

  function relativeDay(today, value) {
    if (value === today) return t('time.today');
    return daysBetween(today, value) === 1 ? tomorrow(value) : dayFrom(today, value);
  }

  function dayRange(from, to, namesYear = yearOf(from) !== yearOf(to)) {
    if (from === to) return namesYear ? dayWithYear(from) : day(from);
    const write = (value) =>
      namesYear
        ? t('time.shortWithYear', { year: yearOf(value), day: shortDay(value) })
        : shortDay(value);
    return `${write(from)} – ${write(to)}`;
  }

  /** Rounded down, so that it never promises more time than there is. */
  function duration(length) {
    const part = (key, count) => count >= 1 && t(key, { count: Math.floor(count) });
    const hours = part('time.hours', (length % DAY) / HOUR);
    const parts =
      length >= DAY
        ? [part('time.days', length / DAY), hours]
        : [hours, part('time.minutes', (length % HOUR) / MINUTE)];
    return parts.filter(Boolean).join(' ') || t('time.minutes', { count: 0 });
  }

  return {
    weekdays,
    month: (value) => t('time.month', { year: yearOf(value), month: months[monthIndex(value)] }),
    day,
    spokenDay: dayWriter('time.spokenDay'),
    dayWithYear,
    dayFrom,
    relativeDay,
    dayRange,
    zoned,
    instant: (value) => zoned(`${day(kstDay(value))} ${kstTime(value)}`),
    hours: ({ start, end }) => `${kstTime(start)}–${closingTime(end)}`,
    duration,
    /** D-3, then hours and minutes on the day. */
    countdown(now, target, targetDay = kstDay(target)) {
      const days = daysBetween(kstDay(now), targetDay);
      return days > 0 ? `D-${days}` : duration(target - now);
    },
  };
}
