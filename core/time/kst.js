// Instants are epoch milliseconds, days are `YYYY-MM-DD` and clock times are `HH:mm`, all in KST.
// Nothing here reads the device's zone. Korea has kept +09:00 all year since 1988.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { remembering } from '../collections.js';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const OFFSET = 9 * HOUR;
const LAST_OF_EVERY_MONTH = 28;

const parseDay = (day) => fromZonedTime(`${day}T00:00:00`, '+09:00').getTime();
const monthStart = remembering((month) => parseDay(`${month}-01`));

// Parsing is slow, so a day that every month has is counted from its month's start.
const dayStart = remembering((day) => {
  const date = Number(day?.slice(8));
  const isCommon = date >= 1 && date <= LAST_OF_EVERY_MONTH;
  return isCommon ? monthStart(day.slice(0, 7)) + (date - 1) * DAY : parseDay(day);
});
const dayByNumber = remembering((number) => new Date(number * DAY).toISOString().slice(0, 10));
const clockBySecond = remembering((second) => new Date(second * 1000).toISOString().slice(11, 19));

const dayNumber = (instant) => Math.floor((instant + OFFSET) / DAY);

/** `HH:mm:ss`. */
const clockAt = (instant) =>
  clockBySecond(Math.floor((instant + OFFSET - dayNumber(instant) * DAY) / 1000));

export const minutesSinceMidnight = remembering(
  (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5)),
);

/** The instant of a KST day and time. `24:00` is the end of that day. */
export const kstInstant = (day, time) =>
  dayStart(day) + (time ? minutesSinceMidnight(time) * MINUTE : 0);

export const kstDay = (instant) => dayByNumber(dayNumber(instant));

export const kstTime = (instant) => clockAt(instant).slice(0, 5);

/** ISO 8601 with `+09:00`, to the second. */
export const kstIso = (instant) => `${kstDay(instant)}T${clockAt(instant)}+09:00`;

/** Ends are exclusive, so one at midnight belongs to the day that it ends. */
export const closingDay = (end) => kstDay(end - 1);

export const closingTime = (end) => kstTime(end).replace('00:00', '24:00');
