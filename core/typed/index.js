// What people type into a field. Each parser gives the value, or null when it isn't one.
import {
  GROUPED_DIGITS,
  MONTH_MARK,
  YEAR_MARK,
  dayFromParts,
  hourInHalfOfDay,
  timeFromParts,
} from './grammar.js';

export * from './grammar.js';

const LONGEST = 40;

/** NFKC turns full-width digits and marks into plain ones, and composes Hangul. */
const tidy = (text) => (text.length > LONGEST ? '' : text.normalize('NFKC').trim().toLowerCase());

const PACKED_DAY = /^(\d{4})(\d\d)(\d\d)$/;
const SPACED_DAY = new RegExp(
  String.raw`^(\d{4})\s*(?:${YEAR_MARK}|\s)\s*(\d\d?)\s*(?:${MONTH_MARK}|\s)\s*(\d\d?)\s*[.일]?$`,
);

/** `1990.1.5`, `19900105` or `1990년 1월 5일` as `1990-01-05`. A century is never guessed. */
export function parseTypedDay(text) {
  const typed = tidy(text);
  const parts = PACKED_DAY.exec(typed) ?? SPACED_DAY.exec(typed);
  return parts && dayFromParts(...parts.slice(1));
}

const HALF_OF_DAY = /^(오전|오후)|([ap])\.?m\.?$/;
const CLOCK = /^(\d\d?)(?:\s*[:.]\s*(\d\d)|\s*(\d\d)|\s*시\s*(?:(\d\d?)\s*분?|(반))?)?$/;

/** `9:30`, `0930`, `14시 30분` or `오후 2시` as `HH:mm`. */
export function parseTypedTime(text) {
  const typed = tidy(text);
  const half = HALF_OF_DAY.exec(typed)?.slice(1).find(Boolean);
  const parts = CLOCK.exec(typed.replace(HALF_OF_DAY, '').trim());
  if (!parts) return null;
  const typedHour = Number(parts[1]);
  const hour = half ? hourInHalfOfDay(typedHour, half === '오후' || half === 'p') : typedHour;
  if (hour === null || hour > 23) return null;
  return timeFromParts(hour, parts[2] ?? parts[3] ?? parts[4], parts[5]);
}

const NUMBER = String.raw`${GROUPED_DIGITS}(?:\.\d+)?`;
const SMALL_SUM = new RegExp(
  `^(?:(${NUMBER}|)천)?(?:(${NUMBER}|)백)?(?:(${NUMBER}|)십)?(${NUMBER})?$`,
);
const LARGE_SUM = /^(?:([^억만]*)억)?(?:([^억만]*)만)?([^억만]*)$/;

/** A unit that is absent counts 0, and one with no number before it (천만) counts 1. */
const sumByUnits = (parts, units, parse) =>
  units.reduce((sum, unit, index) => {
    const part = parts[index + 1];
    return part === undefined ? sum : sum + (part === '' ? 1 : parse(part)) * unit;
  }, 0);

function smallSum(text) {
  const parts = SMALL_SUM.exec(text);
  const plain = (digits) => Number(digits.replaceAll(',', ''));
  return parts ? sumByUnits(parts, [1000, 100, 10, 1], plain) : NaN;
}

/** `1,500만`, `1억 2천만` or `3,000,000원` in whole won. */
export function parseTypedWon(text) {
  const typed = tidy(text).replace(/\s|^₩|원$/g, '');
  const parts = typed && LARGE_SUM.exec(typed);
  if (!parts) return null;
  // In "1억 2천" and "1억 2000" people leave out the 만.
  const restUnit = parts[1] !== undefined && parts[2] === undefined ? 10_000 : 1;
  const rest = smallSum(parts[3]);
  const won = sumByUnits(parts, [1e8, 1e4], smallSum) + rest * (rest < 10_000 ? restUnit : 1);
  const whole = Math.round(won);
  return Number.isSafeInteger(whole) && Math.abs(won - whole) < 0.001 ? whole : null;
}

/** `24`, `1,200` or `24회` as a whole number. */
export function parseTypedCount(text) {
  const digits = /^(\d{1,3}(?:,\d{3})+|\d{1,9})\s*(?:회차?|명)?$/.exec(tidy(text))?.[1];
  return digits ? Number(digits.replaceAll(',', '')) : null;
}

/** `84`, `84개월`, `7년` or `6년 12개월` in months. A bare number counts `bareUnit` months. */
export function parseTypedMonths(text, bareUnit = 1) {
  const typed = tidy(text).replaceAll(' ', '');
  if (/^\d{1,9}$/.test(typed)) return typed * bareUnit;
  const parts = typed && /^(?:(\d{1,9})년)?(?:(\d{1,9})개월)?$/.exec(typed);
  return parts ? (parts[1] ?? 0) * 12 + Number(parts[2] ?? 0) : null;
}
