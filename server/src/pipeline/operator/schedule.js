// The `schedule` of an operator's entry: each stage's periods, as the announcement prints them.
import * as v from 'valibot';
import { SPECIAL_CATEGORIES, STAGES } from '#core';
import { parsePrintedPeriod } from '../printed/index.js';
import { checkedRange } from '../sources/periods.js';
import { FilledText, mapping, oneOf, oneOrMore, readWith } from './values.js';

const MOST_PERIODS = 60;

/** `parsePrintedPeriod`, for a value that must hold a date. */
function dated(text, nearDay) {
  const printed = parsePrintedPeriod(text, { nearDay });
  if (!printed.from) throw new Error(`"${text}" has no date`);
  return { ...printed, ...checkedRange(printed.from, printed.to) };
}

function momentIn(text, nearDay) {
  const { from, to, hours, time } = dated(text, nearDay);
  if (from !== to || hours) throw new Error(`"${text}" must be one day, with at most one time`);
  return { day: from, ...(time && { time }) };
}

function announcementIn(text, nearDay) {
  const { day, ...time } = momentIn(text, nearDay);
  return { from: day, to: day, ...time };
}

function windowIn(text, nearDay) {
  const { from, to, hours, time } = dated(text, nearDay);
  if (time) throw new Error(`"${text}" has one time: give both, as in 10:00~16:00, or neither`);
  return { from, to, ...(hours && { hours }) };
}

function stageSchema(stage, nearDay) {
  const printed = (read) =>
    v.pipe(
      FilledText,
      readWith((text) => read(text, nearDay)),
    );
  const When = printed(stage === 'winnerAnnounce' ? announcementIn : windowIn);
  const Described = v.pipe(
    mapping(
      { when: When },
      {
        audience: FilledText,
        channel: oneOf(['online', 'inPerson']),
        ...(stage === 'special' && { supplyCategory: oneOf([...SPECIAL_CATEGORIES, 'none']) }),
        ...(stage === 'documents' && { shortlist: printed(momentIn) }),
      },
    ),
    v.transform(({ when, ...described }) => ({ ...when, ...described })),
  );
  return v.pipe(
    oneOrMore(v.lazy((value) => (typeof value === 'string' ? When : Described))),
    v.maxLength(MOST_PERIODS, `has more than ${MOST_PERIODS} periods`),
    v.transform((periods) => periods.map((period) => ({ stage, ...period }))),
  );
}

/** Reads into an object of each given stage's periods. A date with no year is near `nearDay`. */
export const scheduleSchema = (nearDay) =>
  mapping({}, Object.fromEntries(STAGES.map((stage) => [stage, stageSchema(stage, nearDay)])));
