// The hours and closed days that an announcement's readings give one period.
import { addDays, distinct, eachDay, isApplication } from '#core';

export const lastDayOf = ({ from, to }) => to ?? from;
export const datesKey = (period) => `${period.from} ${lastDayOf(period)}`;
export const hasDatesOf = (period) => (other) => datesKey(other) === datesKey(period);
const isWithin = (period) => (each) => period.from <= each.from && each.to <= lastDayOf(period);

/** The first reading, if all of them agree on `valueOf`. */
export const agreed = (readings, valueOf) =>
  new Set(readings.map(valueOf)).size === 1 ? readings[0] : undefined;

function statedHours(readings) {
  const timed = readings.filter(({ hours }) => hours);
  // A summary often repeats the hours without their lunch break.
  const withLunch = timed.filter(({ hours }) => hours.lunch);
  // But one day's break says nothing of another day.
  const hasBreak = (day) => withLunch.some(({ from, to }) => from <= day && day <= to);
  if (withLunch.length && !timed.every(({ from, to }) => eachDay(from, to).every(hasBreak)))
    return undefined;
  const reading =
    agreed(timed, ({ hours }) => `${hours.open} ${hours.close} ${hours.continuous}`) &&
    agreed(withLunch.length ? withLunch : timed, ({ hours }) => JSON.stringify(hours.lunch));
  return reading && { hours: reading.hours, page: reading.page };
}

/** The readings with the period's dates, or else daily ones that cover each of its days. */
function covering(readings, period) {
  const timed = readings.filter(({ hours }) => hours);
  const whole = timed.filter(hasDatesOf(period));
  // A day within the period may print hours of its own.
  const isPart = (each) =>
    whole.some(
      ({ from, to, channel, hours }) =>
        !hours.continuous && channel === each.channel && from <= each.from && each.to <= to,
    );
  if (whole.length) return [...whole, ...timed.filter(isPart)];
  const byDay = eachDay(period.from, lastDayOf(period)).map((day) =>
    timed.filter(({ from, to }) => from <= day && day <= to),
  );
  const isCovered = byDay.every(
    (each) => each.length && each.every(({ hours }) => !hours.continuous),
  );
  return isCovered ? byDay.flat() : [];
}

export const onChannel = (readings, channel) => readings.filter((each) => each.channel === channel);

/** Readings that name the channel come before those that name none. */
function hoursOnChannel(readings, channel) {
  const named = onChannel(readings, channel).filter(({ hours }) => hours);
  return statedHours(named.length ? named : onChannel(readings, null));
}

function applicationHours(period, readings) {
  const [named, unnamed] = [period.channel ?? 'online', null].map((channel) =>
    covering(onChannel(readings, channel), period),
  );
  return statedHours(named.length ? named : unnamed);
}

function windowHours(period, readings) {
  const within = readings.filter(isWithin(period));
  const matching = covering(within, period);
  return period.channel ? hoursOnChannel(matching, period.channel) : statedHours(matching);
}

const splitLastDay = (period) => [
  { ...period, to: addDays(period.to, -1) },
  { ...period, from: period.to, shortlist: undefined },
];

/** The readings less the two parts of a period whose last day has hours of its own. */
export function withoutParts(readings) {
  const parts = readings
    .filter(({ hours, from, to }) => !hours && from < to)
    .flatMap((whole) => {
      const timed = onChannel(readings, whole.channel).filter(({ hours }) => hours);
      const [before, last] = splitLastDay(whole).map((part) => timed.filter(hasDatesOf(part)));
      return before.length > 0 && last.length > 0 ? [...before, ...last] : [];
    });
  return readings.filter((each) => !parts.includes(each));
}

/** Days off are dropped only where all that names them agrees, and no day has hours of its own. */
function closedDays(period, readings) {
  const channel = period.channel ?? (isApplication(period) ? 'online' : null);
  const own = readings.filter((each) => !channel || [channel, null].includes(each.channel));
  const inside = own.filter(isWithin(period));
  const reading = agreed(
    inside.filter(({ closedOn }) => closedOn),
    ({ closedOn }) => String(closedOn),
  );
  const isWhole = withoutParts(inside).every(hasDatesOf(period));
  const isOneChannel = channel || distinct(inside.flatMap((each) => each.channel ?? [])).length < 2;
  return reading && isWhole && isOneChannel && { closedOn: reading.closedOn, page: reading.page };
}

/** The period with what its stage's `readings` print: as two, where its last day's hours differ. */
export function withPrintedHours(period, readings) {
  const hoursOf = (each) =>
    (isApplication(period) ? applicationHours : windowHours)(each, readings);
  const open = { ...closedDays(period, readings), ...period };
  const whole = hoursOf(period);
  const isSplit = !whole && period.from < lastDayOf(period) && readings.some(hasDatesOf(period));
  const parts = isSplit ? splitLastDay(open).map((part) => ({ ...part, ...hoursOf(part) })) : [];
  const areDaily = parts.length > 0 && parts.every(({ hours }) => hours && !hours.continuous);
  return areDaily ? parts : [{ ...open, ...whole }];
}
