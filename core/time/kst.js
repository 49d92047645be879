// Instants are epoch milliseconds, days are `YYYY-MM-DD` and clock times are `HH:mm`, all in KST.
// Nothing here reads the device's zone. Korea has kept +09:00 all year since 1988.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { remembering } from '../collections.js';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const OFFSET = 9 * HOUR;

const dayStart = remembering((day) => fromZonedTime(`${day}T00:00:00`, '+09:00').getTime());
const dayByNumber = remembering((number) => new Date(number * DAY).toISOString().slice(0, 10));
const twoDigits = (number) => String(number).padStart(2, '0');

export const minutesSinceMidnight = (time) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** The instant of a KST day and time. `24:00` is the end of that day. */
export const kstInstant = (day, time) =>
  dayStart(day) + (time ? minutesSinceMidnight(time) * MINUTE : 0);

export const kstDay = (instant) => dayByNumber(Math.floor((instant + OFFSET) / DAY));

export function kstTime(instant) {
  const minutes = Math.floor((instant - dayStart(kstDay(instant))) / MINUTE);
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** ISO 8601 with `+09:00`, to the second. */
export const kstIso = (instant) =>
  `${kstDay(instant)}T${kstTime(instant)}:${twoDigits(Math.floor(instant / 1000) % 60)}+09:00`;

/** Ends are exclusive, so one at midnight belongs to the day that it ends. */
export const closingDay = (end) => kstDay(end - 1);

export const closingTime = (end) => kstTime(end).replace('00:00', '24:00');
