// Joins what an announcement prints to what is known of its complex. Any doubt leaves a period as it was.
import { daysBetween } from '#core';
import { overallRange, stageFamily } from '../read/facts/periods.js';
import {
  agreed,
  datesKey,
  hasDatesOf,
  lastDayOf,
  onChannel,
  withPrintedHours,
  withoutParts,
} from './printedHours.js';

const CHANNELS = ['online', 'inPerson'];
/** Further apart than this, the second period is another round of contracts. */
const DAYS_BETWEEN_CHANNELS = 7;

const ofKind = (periods, kind) => periods.filter((period) => stageFamily(period) === kind);

function statedTime(readings, day) {
  const timed = readings.filter(({ from, time }) => from === day && time);
  const reading = agreed(timed, ({ time }) => time);
  return reading && { time: reading.time, page: reading.page };
}

/** An online and an in-person period, if the known dates are either one's or span both. */
function contractsByChannel(period, readings) {
  const both = CHANNELS.map((channel) =>
    agreed(onChannel(withoutParts(readings), channel), datesKey),
  );
  if (both.includes(undefined) || ![...both, overallRange(both)].some(hasDatesOf(period)))
    return null;
  const [online, inPerson] = both;
  const apart = Math.max(
    daysBetween(online.to, inPerson.from),
    daysBetween(inPerson.to, online.from),
  );
  if (apart > DAYS_BETWEEN_CHANNELS) return null;
  return both.flatMap(({ from, to, channel, page }) => {
    const dated = { ...period, from, to, channel, page };
    // Hours that name no channel could be the other one's, unless the dates tell them apart.
    const own = both.every(hasDatesOf(dated)) ? onChannel(readings, channel) : readings;
    return withPrintedHours(dated, own);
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
export function isSameOffer(periods, readings) {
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
  const countPeriods = (kind) => new Set(withoutParts(ofKind(readings, kind)).map(datesKey)).size;
  return (
    Math.min(countPeriods('winnerAnnounce'), countPeriods('contract')) > countPeriods('documents')
  );
}

/** The dates that a stage's readings agree on: one period, one for each channel, or none. */
export function clearDates(readings) {
  const datesOf = ({ from, to, page }) => ({ from, to, page });
  const reading = agreed(readings, datesKey);
  if (reading) return [datesOf(reading)];
  const both = CHANNELS.map((channel) => agreed(onChannel(readings, channel), datesKey));
  if (both.includes(undefined)) return [];
  const known = [...both, overallRange(both)];
  return readings.every((each) => known.some(hasDatesOf(each)))
    ? both.map((each) => ({ ...datesOf(each), channel: each.channel }))
    : [];
}

function missingDocuments(periods, readings) {
  if (ofKind(periods, 'documents').length || !isSameOffer(periods, readings)) return [];
  if (lacksSomeDocuments(readings)) return [];
  const fitting = withoutParts(ofKind(readings, 'documents')).filter((each) =>
    fitsBetween(periods, each),
  );
  return clearDates(fitting).map((dates) => ({ stage: 'documents', ...dates }));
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
  const canSplit = kind === 'contract' && !period.channel && ofKind(periods, kind).length === 1;
  const split = canSplit && contractsByChannel(period, printed);
  return split || withPrintedHours(period, printed);
}

/** A complex's periods, as `buildSchedule` takes them, with what its announcement adds. */
export function applyFindings(periods, { periods: readings }) {
  if (isAnotherOffer(periods, readings)) return periods;
  return [...periods, ...missingDocuments(periods, readings)]
    .map((period) =>
      period.stage === 'documents'
        ? { ...period, ...printedShortlist(period, periods, readings) }
        : period,
    )
    .flatMap((period) => withHours(period, periods, readings));
}
