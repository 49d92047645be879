// Joins what an announcement prints to what is known of its complex. Any doubt leaves a period as it was.
import { daysBetween, eachDay } from '#core';
import { overallRange, stageFamily } from '../read/facts/periods.js';

const CHANNELS = ['online', 'inPerson'];
/** Further apart than this, the second period is another round of contracts. */
const DAYS_BETWEEN_CHANNELS = 7;

const lastDayOf = ({ from, to }) => to ?? from;
const datesKey = (period) => `${period.from} ${lastDayOf(period)}`;
const hasDatesOf = (period) => (other) => datesKey(other) === datesKey(period);
const ofKind = (periods, kind) => periods.filter((period) => stageFamily(period) === kind);

/** The first reading, if all of them agree on `valueOf`. */
const agreed = (readings, valueOf) =>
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

function statedTime(readings, day) {
  const timed = readings.filter(({ from, time }) => from === day && time);
  const reading = agreed(timed, ({ time }) => time);
  return reading && { time: reading.time, page: reading.page };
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

const onChannel = (readings, channel) => readings.filter((each) => each.channel === channel);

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
  const within = readings.filter(({ from, to }) => period.from <= from && to <= lastDayOf(period));
  const matching = covering(within, period);
  return period.channel ? hoursOnChannel(matching, period.channel) : statedHours(matching);
}

/** An online and an in-person period, if the known dates are either one's or span both. */
function contractsByChannel(period, readings) {
  const both = CHANNELS.map((channel) => agreed(onChannel(readings, channel), datesKey));
  if (both.includes(undefined) || ![...both, overallRange(both)].some(hasDatesOf(period)))
    return null;
  const [online, inPerson] = both;
  const apart = Math.max(
    daysBetween(online.to, inPerson.from),
    daysBetween(inPerson.to, online.from),
  );
  if (apart > DAYS_BETWEEN_CHANNELS) return null;
  return both.map(({ from, to, channel, page }) => {
    const dated = { ...period, from, to, channel, page };
    // Hours that name no channel could be the other one's, unless the dates tell them apart.
    const own = both.every(hasDatesOf(dated)) ? onChannel(readings, channel) : readings;
    return { ...dated, ...windowHours(dated, own) };
  });
}

/** For each kind of stage that both have, whether the announcement prints the complex's dates. */
function compareStages(periods, readings) {
  return ['application', 'winnerAnnounce', 'contract'].flatMap((kind) => {
    const [known, printed] = [ofKind(periods, kind), ofKind(readings, kind)];
    if (!known.length || !printed.length) return [];
    const channels = printed.filter(({ channel }) => channel);
    const candidates = [...printed, overallRange(printed), overallRange(channels)].filter(Boolean);
    return [[...known, overallRange(known)].some((period) => candidates.some(hasDatesOf(period)))];
  });
}

/** No stage's dates differ, and two match, or the only one that is known. */
function isSameOffer(periods, readings) {
  const agreement = compareStages(periods, readings);
  const kindsKnown = new Set(periods.map(stageFamily)).size;
  return agreement.every(Boolean) && agreement.length >= Math.min(2, kindsKnown || 1);
}

/** Many offers share a winner day, so one matching stage among others that differ is chance. */
export function isAnotherOffer(periods, readings) {
  const agreement = compareStages(periods, readings);
  return agreement.filter(Boolean).length < agreement.length / 2;
}

/** After the applications, before the contract ends, and on one side of the winner day. */
function fitsBetween(periods, { from, to }) {
  return periods.every((period) => {
    const kind = stageFamily(period);
    if (kind === 'application') return from > lastDayOf(period);
    if (kind === 'winnerAnnounce') return from >= period.from || to <= period.from;
    return from <= period.from && to <= lastDayOf(period);
  });
}

/** Blocks with winner days and contracts of their own, of which only some print a document period. */
function lacksSomeDocuments(readings) {
  const countPeriods = (kind) => new Set(ofKind(readings, kind).map(datesKey)).size;
  return (
    Math.min(countPeriods('winnerAnnounce'), countPeriods('contract')) > countPeriods('documents')
  );
}

function missingDocuments(periods, readings) {
  if (ofKind(periods, 'documents').length || !isSameOffer(periods, readings)) return [];
  const fitting = ofKind(readings, 'documents').filter((each) => fitsBetween(periods, each));
  const reading = agreed(fitting, datesKey);
  return reading && !lacksSomeDocuments(readings)
    ? [{ stage: 'documents', from: reading.from, to: reading.to, page: reading.page }]
    : [];
}

function printedShortlist(documents, periods, readings) {
  if (documents.shortlist?.time) return null;
  const printed = ofKind(readings, 'shortlist');
  const applied = overallRange(ofKind(periods, 'application'))?.to ?? '';
  const isPrinted = ofKind(readings, 'documents').some(hasDatesOf(documents));
  const fitting = printed.filter(
    ({ from }) => isPrinted && applied <= from && from <= documents.from,
  );
  const day = documents.shortlist?.day ?? agreed(fitting, datesKey)?.from;
  const stated = statedTime(printed, day);
  if (stated) return { page: documents.page ?? stated.page, shortlist: { day, time: stated.time } };
  return day && !documents.shortlist
    ? { page: documents.page ?? fitting[0].page, shortlist: { day } }
    : null;
}

function withHours(period, periods, readings) {
  const kind = stageFamily(period);
  const printed = ofKind(readings, kind);
  if (period.hours || period.time) return [period];
  if (kind === 'winnerAnnounce') return [{ ...period, ...statedTime(printed, period.from) }];
  if (kind === 'application') return [{ ...period, ...applicationHours(period, printed) }];
  const canSplit = kind === 'contract' && !period.channel && ofKind(periods, kind).length === 1;
  const split = canSplit && contractsByChannel(period, printed);
  return split || [{ ...period, ...windowHours(period, printed) }];
}

/** A complex's periods, as `buildSchedule` takes them, with what its announcement adds. */
export function applyFindings(periods, { periods: readings }) {
  if (isAnotherOffer(periods, readings)) return periods;
  return [...periods, ...missingDocuments(periods, readings)]
    .flatMap((period) => withHours(period, periods, readings))
    .map((period) =>
      period.stage === 'documents'
        ? { ...period, ...printedShortlist(period, periods, readings) }
        : period,
    );
}
