import { parseTypedCount, parseTypedMonths } from '../typed/index.js';
import { calculatePoints } from './calculatePoints.js';

export const MOST_DEPENDANTS = 20;

function parseYears(text) {
  const months = parseTypedMonths(text, 12);
  return months && Math.floor(months / 12);
}

/** The calculator's fields, in order. `empty` is what a field left empty means. */
export const POINT_FIELDS = {
  homelessYears: { parse: parseYears, most: 100, empty: null },
  dependants: { parse: parseTypedCount, most: MOST_DEPENDANTS, empty: 0 },
  accountMonths: { parse: parseTypedMonths, most: 1200, empty: null },
  spouseAccountMonths: { parse: parseTypedMonths, most: 1200, empty: null },
};

/** `{points, errors}` for the fields as typed. While any is in error, `points` is null. */
export function pointsFromTyped(texts) {
  const inputs = {};
  const errors = {};
  for (const [name, { parse, most, empty }] of Object.entries(POINT_FIELDS)) {
    const isEmpty = !texts[name]?.trim();
    inputs[name] = isEmpty ? empty : parse(texts[name]);
    if (!isEmpty && inputs[name] === null) errors[name] = 'count';
    if (inputs[name] > most) errors[name] = 'tooLarge';
  }
  return { points: Object.keys(errors).length ? null : calculatePoints(inputs), errors };
}
