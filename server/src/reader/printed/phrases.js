// Groups tokens into phrases, each one printed period, and reads them.
import { daysBetween } from '#core';
import { CLOSED_REMARK, closedDaysIn } from './closedDays.js';
import { tokenise } from './tokens.js';
import {
  PrintedValueError,
  resolveDay,
  isAfternoon,
  printedWeekday,
  refuse,
  resolveTime,
} from './values.js';

const LONGEST_PERIOD_DAYS = 3 * 366;
const LONGEST_GAP = 40;

const UNTIL = /^[ ./)]*(?:부터[ /]*~?|에서|~|-)[ /(]*$/;
/** What may stand between a period's dates, its hours and its lunch break: 상담시간 may not. */
const FILLER =
  /[ ,.:;/()[\]※*·•▪T-]|까지|\d+ ?일간|(?:(?:계약|체결|접수|신청|청약|제출|방문|운영|가능) ?)*시간[은는]?|점심|중식|휴게|오[전후]|매일|평일|예정|가능|기간 ?[중내]|(?:[토일]요일|[토일]|주말|공휴일|및|[ ,·/])+(?:제외|포함)|[단및]/g;
const CLOSED = new RegExp(CLOSED_REMARK, 'g');
/** A remark on days off follows its period at once, or after a count of the days. */
const TRAILING_REMARK = new RegExp(
  String.raw`^(?:[ ,.()[\]/※*]|까지|단|\d+ ?일간|점심 ?시간|제외|및|[토일](?:요일)? ?포함){0,16}${CLOSED_REMARK}`,
);
const LUNCH_BEFORE = /점심|중식|휴게/;
const LUNCH_AFTER = /^[ ):]*(?:까지)?[은는]? ?(?:점심|중식|휴게|(?:및 [가-힣/·, ]{2,12})?제외)/;

/** `~` for a range, a space for other glue, and `|` where the phrase cannot go on. */
function linkTo(token) {
  if (token.before.length > LONGEST_GAP) return '|';
  if (UNTIL.test(token.before)) return '~';
  if (/[※•▪]/.test(token.before) && !LUNCH_BEFORE.test(token.before)) return '|';
  return token.before.replace(CLOSED, '').replace(FILLER, '') ? '|' : ' ';
}

/** Whether the words around a range of hours make it a lunch break. */
export const namesLunch = (before, after) => LUNCH_BEFORE.test(before) || LUNCH_AFTER.test(after);

/** A second range of hours is the lunch break, or the afternoon after a morning's hours. */
function aroundLunch(close, start, end) {
  if (namesLunch(start.before, end.after)) return { lunch: { start, end } };
  const isMorning = ['11', '12', '13'].includes(close.hour) || close.word === '정오';
  return isMorning ? { close: end, lunch: { start: close, end: start } } : null;
}

// `D` is a date and `T` a time. The first shape that fits is taken.
const SHAPES = [
  ['D T~D T', ['from', 'open', 'to', 'close']],
  ['D~D T~T', ['from', 'to', 'open', 'close']],
  ['D T~T', ['from', 'open', 'close']],
  ['D~D T', ['from', 'to', 'close']],
  ['D T~D', ['from', 'open', 'to']],
  ['D~D', ['from', 'to']],
  ['D T', ['from', 'time']],
  ['T~T', ['open', 'close']],
  ['D', ['from']],
  ['T', ['time']],
];

function phraseAt(tokens, first) {
  const spelling = tokens
    .slice(first, first + 6)
    .map((token, at) => (at ? linkTo(token) : '') + (token.kind === 'date' ? 'D' : 'T'))
    .join('')
    .replace(/D~T(?=~T)/, 'D T');
  const [shape, names] = SHAPES.find(([each]) => spelling.startsWith(each));
  const parts = Object.fromEntries(names.map((name, at) => [name, tokens[first + at]]));
  const [start, end] = tokens.slice(first + names.length, first + names.length + 2);
  const second = parts.close && /^[ ~]T~T/.test(spelling.slice(shape.length));
  const broken = second && aroundLunch(parts.close, start, end);
  return {
    lunch: null,
    ...parts,
    ...broken,
    overnight: shape === 'D T~D T',
    tokens: tokens.slice(first, first + names.length + (broken ? 2 : 0)),
  };
}

function timeRange(start, end) {
  const afternoon = isAfternoon(start);
  return [resolveTime(start), resolveTime(end, { closing: true, afternoon })];
}

function resolveHours(phrase, spansDays) {
  if (!phrase.open || !phrase.close) {
    if (phrase.open) refuse('it has an opening time but no closing time');
    return phrase.close ? refuse('it has a closing time but no opening time') : null;
  }
  // A desk that closes for lunch does not stay open overnight.
  const continuous = phrase.overnight && spansDays && !phrase.lunch;
  const [open, close] = continuous
    ? [resolveTime(phrase.open), resolveTime(phrase.close, { closing: true })]
    : timeRange(phrase.open, phrase.close);
  if (!continuous && close <= open) refuse(`it closes at ${close}, not after it opens at ${open}`);
  if (!phrase.lunch) return { open, close, continuous, lunch: null };
  const [start, end] = timeRange(phrase.lunch.start, phrase.lunch.end);
  if (!(open < start && start < end && end < close))
    refuse(`the lunch break ${start}~${end} does not lie within ${open}~${close}`);
  return { open, close, continuous, lunch: { start, end } };
}

function resolveDays(phrase, nearDay) {
  if (!phrase.from) return { from: null, to: null };
  const lastYear = phrase.to?.year && !phrase.from.year ? resolveDay(phrase.to, { nearDay }) : null;
  const from = resolveDay(phrase.from, { nearDay: lastYear ?? nearDay });
  const to = phrase.to ? resolveDay(phrase.to, { nearDay, firstDay: from }) : from;
  if (to < from) refuse(`it ends on ${to}, before it starts on ${from}`);
  if (daysBetween(from, to) > LONGEST_PERIOD_DAYS) refuse('it lasts over three years');
  return { from, to };
}

function resolveClosedDays({ tokens }) {
  const within = tokens.slice(1).map(({ before }) => before);
  const closedOn = closedDaysIn([...within, tokens.at(-1).after.match(TRAILING_REMARK)].join('|'));
  return closedOn.length ? { closedOn } : null;
}

/** The period that a phrase prints. Throws a PrintedValueError. */
export function resolvePeriod(phrase, nearDay) {
  const { from, to } = resolveDays(phrase, nearDay);
  const hours = resolveHours(phrase, from !== to);
  const time = phrase.time ? resolveTime(phrase.time) : null;
  return { from, to, hours, time, ...resolveClosedDays(phrase) };
}

export function findPhrases(text) {
  const tokens = tokenise(text);
  const phrases = [];
  for (let at = 0; at < tokens.length; at += phrases.at(-1).tokens.length) {
    phrases.push(phraseAt(tokens, at));
  }
  return phrases;
}

function orNull(read) {
  try {
    return read();
  } catch (error) {
    if (error instanceof PrintedValueError) return null;
    throw error;
  }
}

const datesOf = ({ from, to, tokens }) => ({ from, to, tokens });

/** In running text `3.5` is a number, unless a weekday or 월 and 일 make it a date. */
const isCertain = ({ from }) =>
  !from || from.year || (from.month && (printedWeekday(from) || /월.*일/.test(from.printed)));

/**
 * Every period in running text, with the `index` and `end` of its place. A misprinted one is left
 * out, and one whose hours alone are unclear keeps its dates.
 */
export function findPrintedPeriods(text, { nearDay } = {}) {
  return findPhrases(text)
    .filter(isCertain)
    .flatMap((phrase) => {
      const period =
        orNull(() => resolvePeriod(phrase, nearDay)) ??
        (phrase.from && orNull(() => resolvePeriod(datesOf(phrase), nearDay)));
      const place = { index: phrase.tokens[0].index, end: phrase.tokens.at(-1).end };
      return period ? [{ ...period, ...place }] : [];
    });
}
