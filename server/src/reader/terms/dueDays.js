// When a column of payments is due, from its headers.
import { addMonths, daysBetween, distinct } from '#core';
import { oneLine, squeezed } from '../document/text.js';
import { findPrintedPeriods } from '../printed/index.js';

const DAYS_A_MONTH = 30;
const DAYS_A_WEEK = 7;
const LENGTH = String.raw`(?<![\d.])(?:(?<days>\d+)일|(?<weeks>\d+)주일?|(?<months>\d+|한)(?:개월|달))`;
const AFTER_SIGNING = new RegExp(
  `계약(?:체결)?일?(?:(?:이?후|로?부터)\\D{0,2}?|\\+|(?=\\d+\\D{1,2}이?후))${LENGTH}`,
);
const WITHIN = new RegExp(`(?<!월)${LENGTH}(?:이?[내內]|\\))`);
/** Other days than the signing that a payment may count from. */
const OTHER_START = /입주|사용(?:승인|검사)|준공|등기|통[보지]/;
/** An expected day, or the first of many, is no deadline. */
const NO_DEADLINE = /입주.*예정|\d\.?\s*(?:\(.\))?\s*(?:이후|부터|~)\W*$/s;

/** A narrow column can wrap a date inside its day: `2027.03.1 6`. */
const WRAPPED_DAY = /(?<=[.-]\d\d?[.-]\d) (?=\d(?![\d차회%]))/g;
const SINCE_SIGNING = `계약(?:체결)?일(?:로?부터|이?후)${LENGTH}`;
const BALANCE_IN_PROSE = [
  `(?:잔금(?:납부)?(?:기한|일|은|\\(?\\d\\d%\\)?)?|입주지정기간)[(:：은는]{0,2}${SINCE_SIGNING}`,
  `${SINCE_SIGNING}이?내에?(?:입주)?잔금을?(?:완납|납부)(?!하지|시|한)`,
].map((source) => new RegExp(source));

/** The last day of each date or period in the text. */
export const daysIn = (text) =>
  findPrintedPeriods(oneLine(text).replace(WRAPPED_DAY, '')).flatMap(({ to }) => to ?? []);

/** A month counts as 30 days, or fewer where the calendar's is shorter: never late. */
function monthsAsDays(months, signingDay) {
  const usual = months * DAYS_A_MONTH;
  return signingDay
    ? Math.min(usual, daysBetween(signingDay, addMonths(signingDay, months)))
    : usual;
}

function lengthInDays({ days, weeks, months }, signingDay) {
  if (months) return monthsAsDays(months === '한' ? 1 : Number(months), signingDay);
  return weeks ? weeks * DAYS_A_WEEK : Number(days);
}

function daysAfterSigningIn(texts, signingDay) {
  const text = squeezed(texts.join(''));
  // A bare `30일 이내` counts from signing, unless it could count from another day.
  const match = text.match(AFTER_SIGNING) ?? (OTHER_START.test(text) ? null : text.match(WITHIN));
  return match && lengthInDays(match.groups, signingDay);
}

/** A finished home's table may leave its balance's due day to a sentence. */
export function balanceDaysInProse(nodes, signingDay) {
  const lengths = nodes
    .flatMap(({ text = '' }) => BALANCE_IN_PROSE.map((pattern) => squeezed(text).match(pattern)))
    .flatMap((match) => (match ? lengthInDays(match.groups, signingDay) : []));
  return distinct(lengths).length === 1 ? lengths[0] : null;
}

/** `{day, daysAfterSigning}`, both null where no day is printed. Null where several are. */
export function dueOf({ headers }, signingDay) {
  const texts = headers.map(({ text }) => text);
  const days = distinct(texts.filter((text) => !NO_DEADLINE.test(text)).flatMap(daysIn));
  if (days.length > 1) return null;
  const day = days[0] ?? null;
  return { day, daysAfterSigning: day ? null : daysAfterSigningIn(texts, signingDay) };
}
