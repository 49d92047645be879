// Settles readings that the announcement itself explains, before the pipeline compares the rest.
import { groupedBy } from '#core';
import { splitAtLastDay } from './lastDay.js';

const windowOf = ({ stage, from, to, hours }) =>
  [stage, from, to, hours?.open, hours?.close].join();

/** A summary that repeats hours without their exception is no truer, so both lose them. */
function withExceptions(readings) {
  const keyOf = (reading) => `${windowOf(reading)} ${reading.hours?.continuous}`;
  const varying = new Set(readings.filter(({ varies }) => varies).map(keyOf));
  return readings.flatMap(({ varies, lastDay, ...reading }) => {
    if (!varies && !varying.has(keyOf(reading))) return reading;
    const parts = lastDay && reading.from < reading.to ? splitAtLastDay(reading, lastDay) : [];
    return [{ ...reading, hours: null }, ...parts];
  });
}

/** A site that is open `5.21 10:00 ~ 5.23 17:00` is also written `5.21~5.23 10:00~17:00`. */
function withoutShorthand(readings) {
  const online = readings.filter(({ channel }) => channel === 'online');
  const overnight = new Set(online.filter(({ hours }) => hours?.continuous).map(windowOf));
  return readings.filter(
    (each) => !online.includes(each) || each.hours?.continuous || !overnight.has(windowOf(each)),
  );
}

export function reconciled(readings) {
  const all = withoutShorthand(withExceptions(readings));
  const alike = groupedBy(all, (reading) => JSON.stringify({ ...reading, page: 0 }));
  return Array.from(alike.values(), ([first]) => first);
}
