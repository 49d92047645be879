// The values in a feed's row. What cannot be read throws, naming its field.
import BigNumber from 'bignumber.js';
import { NATIONWIDE, dayFromParts, findRegion, locateAddress } from '#core';

/** One line of text. PostgreSQL's JSON takes no control characters or half surrogates. */
export const cleanText = (value) =>
  String(value ?? '')
    .toWellFormed()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

export function cellError(row, field, expected) {
  return new Error(`${field}: "${cleanText(row[field]).slice(0, 60)}" is not ${expected}`);
}

// Most cells of the largest tables are these, and need not be turned into text.
const isCount = (value) => Number.isInteger(value) && value >= 0 && value < 1e12;

/** Null where the cell holds no number, as with "공고문 참조". */
export function parseNumber(value) {
  if (value == null) return null;
  if (isCount(value)) return value;
  const digits = cleanText(value).replaceAll(',', '');
  return /^\d{1,12}(\.\d+)?$/.test(digits) ? Number(digits) : null;
}

/** The feeds write an unknown amount or count as 0. */
export const parseAmount = (value, unit = 1) => Math.round(parseNumber(value) * unit) || null;

export const sumKnown = (numbers) => numbers.reduce((sum, number) => sum + (number ?? 0), 0);

export const rateOf = (applicants, units) =>
  units > 0 ? new BigNumber(applicants).div(units).dp(2).toNumber() : null;

export function leastKnown(numbers) {
  const known = numbers.filter((number) => number !== null);
  return known.length > 0 ? Math.min(...known) : null;
}

export function requireId(row, field) {
  if (!/^[A-Za-z0-9]{1,40}$/.test(cleanText(row[field]))) throw cellError(row, field, 'an id');
  return cleanText(row[field]);
}

/** `2026-11-02`, `2026.11.02` or `20261102`, or null for anything else. */
export function dayIn(text) {
  const parts = text.match(/^(20\d\d)[-.]?(\d\d)[-.]?(\d\d)$/);
  return parts && dayFromParts(...parts.slice(1));
}

export function parseDayCell(row, field) {
  const text = cleanText(row[field]);
  if (['', '-', '0'].includes(text)) return null;
  const day = dayIn(text);
  if (!day) throw cellError(row, field, 'a date');
  return day;
}

export const compactDay = (day) => day.replaceAll('-', '');

/** `2030-03` from `203003`, `2030.03` or `2030년 3월`, or null for anything else. */
export function parseMonth(value) {
  const [, year, month] = cleanText(value).match(/^(20\d\d)(?:[-.]|년)? ?(\d\d?)[월.]?$/) ?? [];
  return month >= 1 && month <= 12 ? `${year}-${month.padStart(2, '0')}` : null;
}

const PHONE =
  /(?<!\d)(?:(02|050\d|0\d\d)[-.) ]{0,2}(\d{3,4})|(?:0\d\d?[-.) ]{0,2})?(1[5-9]\d\d))[-. ]?(\d{4})(?!\d)/;

/** The first telephone number in the cell, with its hyphens, or null. */
export const parsePhone = (value) =>
  cleanText(value).match(PHONE)?.slice(1).filter(Boolean).join('-') ?? null;

export function parseLink(value) {
  const text = cleanText(value);
  return /^https?:\/\//i.test(text) && URL.canParse(text) ? new URL(text).href : null;
}

export function locatePlace(address, regionName) {
  const named = findRegion(cleanText(regionName));
  const located = address ? locateAddress(address, named) : null;
  return {
    region: named ?? located?.region ?? NATIONWIDE,
    district: located?.district ?? '',
    address,
  };
}
