// The `schedule` of an operator's entry: each stage's periods, as the announcement prints them.
import * as v from 'valibot';
import { SPECIAL_CATEGORIES, STAGES } from '#core';
import { FilledText, mapping, oneOf, oneOrMore, parsePeriodText, readWith } from './values.js';

const MOST_PERIODS = 60;

/** `{from, to, hours, time, closedOn}`, with only what the text gives. */
function printedIn(text, nearDay) {
  const { from, to, hours, time, closedOn } = parsePeriodText(text, nearDay);
  return {
    ...(from && { from, to }),
    ...(hours && { hours }),
    ...(time && { time }),
    ...(closedOn && { closedOn }),
  };
}

function postingIn(text, nearDay) {
  const { closedOn, ...printed } = printedIn(text, nearDay);
  if (printed.from !== printed.to || printed.hours) {
    throw new Error(`"${text}" must be one day, with at most one time`);
  }
  return printed;
}

/** `{day, time}`, where the time may be missing. */
export function datedPostingIn(text, nearDay) {
  const { from, to, ...time } = postingIn(text, nearDay);
  if (!from) throw new Error(`"${text}" has no date`);
  return { day: from, ...time };
}

function windowIn(text, nearDay) {
  const printed = printedIn(text, nearDay);
  if (printed.time) {
    throw new Error(`"${text}" has one time: give both, as in 10:00~16:00, or neither`);
  }
  return printed;
}

function stageSchema(stage, nearDay) {
  const printed = (read) =>
    v.pipe(
      FilledText,
      readWith((text) => read(text, nearDay)),
    );
  const When = printed(stage === 'winnerAnnounce' ? postingIn : windowIn);
  const Described = v.pipe(
    mapping(
      { when: When },
      {
        audience: FilledText,
        channel: oneOf(['online', 'inPerson']),
        ...(stage === 'special' && { supplyCategory: oneOf([...SPECIAL_CATEGORIES, 'none']) }),
        ...(stage === 'documents' && { shortlist: printed(datedPostingIn) }),
      },
    ),
    v.transform(({ when, ...described }) => ({ ...when, ...described })),
  );
  return v.pipe(
    oneOrMore(v.lazy((value) => (typeof value === 'string' ? When : Described))),
    v.maxLength(MOST_PERIODS, `has more than ${MOST_PERIODS} periods`),
    v.check(
      (periods) => periods.every(({ from }) => from) || periods.every(({ from }) => !from),
      'give dates for all of its periods, or hours alone for all',
    ),
    v.transform((periods) => periods.map((period) => ({ stage, ...period }))),
  );
}

/** Reads into an object of each given stage's periods. A date with no year is near `nearDay`. */
export const scheduleSchema = (nearDay) =>
  mapping({}, Object.fromEntries(STAGES.map((stage) => [stage, stageSchema(stage, nearDay)])));
