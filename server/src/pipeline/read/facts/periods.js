// Periods, in the shape that core's buildSchedule takes.
import { daysBetween, isApplication } from '#core';
import { parseDayCell } from './cells.js';

// The longest real period is 27 months. Beyond this a year is mistyped.
const LONGEST_PERIOD_DAYS = 1500;

export function checkedRange(from, to) {
  if (to < from) throw new Error(`${from} to ${to} ends before it starts`);
  if (daysBetween(from, to) > LONGEST_PERIOD_DAYS) {
    throw new Error(`${from} to ${to} is longer than ${LONGEST_PERIOD_DAYS} days`);
  }
  return { from, to };
}

/** Null if both cells are empty. With one date, only that day is known to be open. */
export function parseRange(row, fromField, toField = fromField) {
  const [from, to] = [parseDayCell(row, fromField), parseDayCell(row, toField)];
  if (!from && !to) return null;
  try {
    return checkedRange(from ?? to, to ?? from);
  } catch (cause) {
    throw new Error(`${fromField}: ${cause.message}`, { cause });
  }
}

/** A list of one period, or of none where there are no dates: no stage is made up. */
export const periodIn = (range, fields) => (range ? [{ ...fields, ...range }] : []);

export const stageFamily = (period) => (isApplication(period) ? 'application' : period.stage);

/** The first and last day of the periods, or null if there are none. */
export function overallRange(periods) {
  if (periods.length === 0) return null;
  const days = periods.flatMap(({ from, to }) => [from, to ?? from]).sort();
  return { from: days[0], to: days.at(-1) };
}

/**
 * One stage from a notice's rows, each `{audience, periods}`. Rows that agree give one period.
 * Otherwise each keeps its own, named after its row.
 */
export function agreedOrNamed(rows) {
  const spellings = new Set(rows.map(({ periods }) => JSON.stringify(periods)));
  if (spellings.size <= 1) return rows[0]?.periods ?? [];
  return uniquePeriods(
    rows.flatMap(({ audience, periods }) => periods.map((period) => ({ ...period, audience }))),
  );
}

export const uniquePeriods = (periods) => [
  ...new Map(periods.map((period) => [JSON.stringify(period), period])).values(),
];

/** What looks wrong in the order of a notice's stages. It is imported all the same. */
export function orderWarnings(periods) {
  const ofStage = (stage) => overallRange(periods.filter((period) => period.stage === stage));
  const applications = overallRange(periods.filter(isApplication));
  const [winners, contract] = [ofStage('winnerAnnounce'), ofStage('contract')];
  return [
    winners?.to < applications?.to && 'winners are announced before applications close',
    contract?.from < winners?.from && 'contracts start before winners are announced',
    periods.some(({ stage, shortlist, to }) => stage === 'documents' && shortlist?.day > to) &&
      'the shortlist comes after its document deadline',
  ].filter(Boolean);
}
