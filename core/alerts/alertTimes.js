// The instants that the rows of ALERT_TYPES use. Each takes a segment and its complex's situation.
import {
  isPostedAtMidnight,
  openDays,
  shortlistCarriers,
  spansOn,
  withTask,
} from '../schedule/index.js';
import { DAY, HOUR, kstInstant } from '../time/index.js';

const DAYS_AT_EACH_END = 3;

const nineOClock = (day) => kstInstant(day) + 9 * HOUR;
const endOfDay = (day) => kstInstant(day) + DAY;

export const dayBeforeFirst = ({ firstDay }) => nineOClock(firstDay) - DAY;
export const dayBeforeLast = ({ lastDay }) => nineOClock(lastDay) - DAY;
export const dayAfterFirst = ({ firstDay }) => nineOClock(firstDay) + DAY;
export const weekBefore = ({ firstDay }) => nineOClock(firstDay) - 7 * DAY;
export const onItsMorning = ({ firstDay }) => nineOClock(firstDay);
export const lastHour = ({ due }) => due - HOUR;

export const opening = ({ hours, firstDay, start }) =>
  hours === 'assumed' ? nineOClock(firstDay) : start;

/** None where the last hour's alert is already that early. */
export function lastMorning(segment) {
  const morning = nineOClock(segment.lastDay);
  return morning < lastHour(segment) ? morning : null;
}

export const hourBeforeAppointment = (segment) => (segment.isWholeDay ? null : lastHour(segment));

/** Latecomers are left out of a draw, and an hour is too little to get there. */
export const drawMorning = (segment) =>
  segment.appointment.isPrinted ? lastMorning(segment) : null;

/** A winner's mornings before the last: of a long period, those at its two ends. */
export function winnerMornings(segment, { hasWon }) {
  if (!hasWon) return null;
  const days = openDays(segment);
  return days
    .filter((day, index) => index < DAYS_AT_EACH_END || index >= days.length - DAYS_AT_EACH_END)
    .slice(0, -1)
    .map((day) => Math.min(nineOClock(day), spansOn(segment, day).at(-1).end - HOUR));
}

/** One whose hour is unknown alerts at 16:00, or an hour before that day's alerts of `duties`. */
function posting({ hours, start, firstDay }, duties) {
  if (hours !== 'assumed') return start;
  const midnight = kstInstant(firstDay);
  let at = kstInstant(firstDay, '16:00');
  for (const duty of duties) {
    for (const other of [dayBeforeFirst(duty), lastMorning(duty), lastHour(duty)]) {
      if (other !== null && other >= midnight) at = Math.min(at, other - HOUR);
    }
  }
  return Math.max(midnight, at);
}

export const shortlistPosting = (segment, { segments }) =>
  posting(
    segment,
    withTask(segments, 'documents', 'sign').filter(({ lastDay }) => lastDay === segment.firstDay),
  );

const textMessage = ({ smsAt, firstDay }) => smsAt ?? kstInstant(firstDay, '08:00');

export const resultPosting = (segment, { segments, winnerAlert }) =>
  winnerAlert === 'morning' && isPostedAtMidnight(segment)
    ? textMessage(segment)
    : posting(segment, withTask(segments, 'sign'));

export const secondResultAlert = (segment, { winnerAlert }) =>
  winnerAlert === 'both' && isPostedAtMidnight(segment) ? textMessage(segment) : null;

// A posting matters for as long as those on it can still act on it.
const lastChance = (day, duties) =>
  duties.reduce((last, { over }) => Math.max(last, over), endOfDay(day));

export const whileOpen = ({ over }) => over;
export const whileShortlistMatters = (segment, { segments }) =>
  lastChance(segment.firstDay, shortlistCarriers(segment, segments));
export const whileResultMatters = ({ firstDay }, { segments }) =>
  lastChance(firstDay, withTask(segments, 'sign'));
export const whileHintMatters = (segment, situation) =>
  Math.max(endOfDay(segment.firstDay) + DAY, whileResultMatters(segment, situation));
