// When a column of payments is due, from its headers.
import { addMonths, daysBetween, distinct } from '#core';
import { oneLine, squeezed } from '../document/text.js';
import { findPrintedPeriods } from '../printed/index.js';

const DAYS_A_MONTH = 30;
const LENGTH = String.raw`(?<![\d.])(?:(?<days>\d+)일|(?<months>\d+|한)(?:개월|달))`;
const AFTER_SIGNING = new RegExp(`계약(?:체결)?일?(?:이?후|로?부터)\\D{0,2}?${LENGTH}`);
const WITHIN = new RegExp(`${LENGTH}이?내`);

/** The last day of each date or period in the text. */
export const daysIn = (text) => findPrintedPeriods(oneLine(text)).flatMap(({ to }) => to ?? []);

/** A month counts as 30 days, or fewer where the calendar's is shorter: never late. */
function monthsAsDays(months, signingDay) {
  const usual = months * DAYS_A_MONTH;
  return signingDay
    ? Math.min(usual, daysBetween(signingDay, addMonths(signingDay, months)))
    : usual;
}

function daysAfterSigningIn(texts, signingDay) {
  const text = squeezed(texts.join(''));
  // A bare `30일 이내` counts from signing, unless it could count from moving in.
  const match = text.match(AFTER_SIGNING) ?? (/입주/.test(text) ? null : text.match(WITHIN));
  if (!match) return null;
  const { days, months } = match.groups;
  return days ? Number(days) : monthsAsDays(months === '한' ? 1 : Number(months), signingDay);
}

/** `{day, daysAfterSigning}`, both null where no day is printed. Null where several are. */
export function dueOf({ headers }, signingDay) {
  const texts = headers.map(({ text }) => text);
  const days = distinct(texts.filter((text) => !/입주.*예정/s.test(text)).flatMap(daysIn));
  if (days.length > 1) return null;
  const day = days[0] ?? null;
  return { day, daysAfterSigning: day ? null : daysAfterSigningIn(texts, signingDay) };
}
