// The values in a feed's row. What cannot be read throws, naming its field.
import { NATIONWIDE, isDay, locateAddress, findRegion } from '#core';

/** One line of text. PostgreSQL's JSON takes no control characters or half surrogates. */
export const textOf = (value) =>
  String(value ?? '')
    .toWellFormed()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

export function cellError(row, field, expected) {
  return new Error(`${field}: "${textOf(row[field]).slice(0, 60)}" is not ${expected}`);
}

/** Null where the cell holds no number, as with "공고문 참조". */
export function numberOf(value) {
  const digits = textOf(value).replaceAll(',', '');
  return /^\d{1,12}(\.\d+)?$/.test(digits) ? Number(digits) : null;
}

/** The feeds write an unknown amount or count as 0. */
export const amountOf = (value, unit = 1) => Math.round(numberOf(value) * unit) || null;

export const sumOf = (numbers) => numbers.reduce((sum, number) => sum + (number ?? 0), 0);

export function leastOf(numbers) {
  const known = numbers.filter((number) => number !== null);
  return known.length > 0 ? Math.min(...known) : null;
}

export function idOf(row, field) {
  if (!/^[A-Za-z0-9]{1,40}$/.test(textOf(row[field]))) throw cellError(row, field, 'an id');
  return textOf(row[field]);
}

/** `2026-11-02`, `2026.11.02` or `20261102`, or null for anything else. */
export function dayIn(text) {
  const day = text
    .match(/^(20\d\d)[-.]?(\d\d)[-.]?(\d\d)$/)
    ?.slice(1)
    .join('-');
  return day && isDay(day) ? day : null;
}

export function dayOf(row, field) {
  const text = textOf(row[field]);
  if (['', '-', '0'].includes(text)) return null;
  const day = dayIn(text);
  if (!day) throw cellError(row, field, 'a date');
  return day;
}

export const compactDay = (day) => day.replaceAll('-', '');

export function linkOf(value) {
  const text = textOf(value);
  return /^https?:\/\//i.test(text) && URL.canParse(text) ? new URL(text).href : null;
}

export function placeOf(address, regionName) {
  const named = findRegion(textOf(regionName));
  const located = address ? locateAddress(address, named) : null;
  return {
    region: named ?? located?.region ?? NATIONWIDE,
    district: located?.district ?? '',
    address,
  };
}
