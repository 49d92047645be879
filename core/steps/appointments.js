import { spansOn, toSegments } from '../schedule/index.js';
import { HOUR, addMonths, kstDay, kstInstant, kstIso } from '../time/index.js';
import { parseTypedDay, parseTypedTime } from '../typed/index.js';

const LATEST_DOUBTED_HOUR = '08:00';
const SAYS_MORNING = /오전|새벽|아침|a\.?m/i;

/** A time that the user was given, as a segment with no length. */
export function appointmentSegment(appointment) {
  const { id, at } = appointment;
  const [segment] = toSegments([
    { id, stage: 'appointment', startAt: at, endAt: at, hours: 'stated' },
  ]);
  return { ...segment, lastDay: segment.firstDay, appointment };
}

/** Whether an appointment misses every known period of its kind. Assumed hours rule nothing out. */
export function isOutsidePeriod(segments, kind, at) {
  const periods = segments.filter(({ stage }) => stage === kind);
  const holds = (segment) =>
    spansOn(segment, kstDay(at)).some(
      ({ start, end }) => segment.hours === 'assumed' || (start <= at && at < end),
    );
  return periods.length > 0 && !periods.some(holds);
}

/** `1.15`, as the app prints days. One just gone by is a slip, and not a day of next year. */
function parseYearlessDay(text, today) {
  const year = Number(today.slice(0, 4));
  const days = [year, year + 1].map((each) => parseTypedDay(`${each}.${text.trim()}`));
  return days.find((day) => day && day >= addMonths(today, -6)) ?? null;
}

/**
 * A typed appointment as `{at, errors, afternoon}`. No office opens at 2:30, so such a time comes
 * with the `afternoon` instant that was probably meant.
 */
export function readAppointment(dayText, timeText, now) {
  const day = parseTypedDay(dayText) ?? parseYearlessDay(dayText, kstDay(now));
  const time = parseTypedTime(timeText);
  const at = day && time ? kstInstant(day, time) : null;
  const isPastDay = Boolean(day) && day < kstDay(now);
  const isDoubted = time >= '01:00' && time < LATEST_DOUBTED_HOUR && !SAYS_MORNING.test(timeText);
  return {
    at,
    errors: {
      day: !day ? 'badDay' : isPastDay && 'past',
      time: !time ? 'badTime' : !isPastDay && at !== null && at <= now && 'past',
    },
    afternoon: at !== null && isDoubted && at + 12 * HOUR > now ? at + 12 * HOUR : null,
  };
}

/** The same one entered twice is kept once. */
export function withAppointment(appointments, { id, kind, at }) {
  const added = { id, kind, at: kstIso(at) };
  const isKnown = appointments.some((other) => other.kind === kind && other.at === added.at);
  return isKnown ? appointments : [...appointments, added].sort((a, b) => a.at.localeCompare(b.at));
}
