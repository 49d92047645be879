import { closedDaysIn } from './closedDays.js';
import { resolvePeriod, findPhrases } from './phrases.js';
import { refuse } from './values.js';

export { CLOSED_DAYS, closedDaysIn } from './closedDays.js';
export { WEEKDAYS } from './tokens.js';
export { findPrintedPeriods, namesLunch } from './phrases.js';

const LONGEST_VALUE = 200;
/** Numbers that say nothing new beside a period. */
const REMARK = /\d+ ?일간|24 ?시간/g;

function onlyPhrase(text) {
  if (text.length > LONGEST_VALUE) refuse(`it is longer than ${LONGEST_VALUE} characters`);
  const [phrase, ...others] = findPhrases(text);
  if (!phrase) refuse('it holds no date or time, such as 2027.01.06 10:00~16:00');
  if (others.length) refuse('it is ambiguous: write one date, or two joined by ~, then the hours');
  const [before, after] = [phrase.tokens[0].before, phrase.tokens.at(-1).after];
  const stray = `${before} ${after}`.replace(REMARK, '').match(/\S*\d\S*/);
  if (stray) refuse(`"${stray[0]}" is not part of a date or a time`);
  if (before.includes('~')) refuse('its start is missing');
  if (after.includes('~') && !phrase.time) refuse('its end is missing');
  if (/^Z|UTC|GMT/.test(after)) refuse('times must be Korean time');
  return phrase;
}

/**
 * Reads one date, moment or period, written as Korean announcements print them, into
 * `{from, to, hours: {open, close, continuous, lunch} | null, time}`. `from` and `to` are null for
 * hours or a time alone. A date with no year takes the one nearest `nearDay`. A period that
 * leaves days off out also has `closedOn`, a list of `CLOSED_DAYS`.
 */
export function parsePrintedPeriod(text, { nearDay } = {}) {
  const value = String(text).normalize('NFC').replace(/\s+/g, ' ').trim();
  try {
    const closedOn = closedDaysIn(value);
    return { ...resolvePeriod(onlyPhrase(value), nearDay), ...(closedOn.length && { closedOn }) };
  } catch (cause) {
    throw new Error(`Cannot read "${value.slice(0, LONGEST_VALUE)}": ${cause.message}`, { cause });
  }
}
