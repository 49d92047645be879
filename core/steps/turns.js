// Which of a complex's steps is the user's turn, and which complex comes first.
import { isPosting } from '../records/index.js';
import { kstDay } from '../time/index.js';
import { isOutsidePeriod } from './appointments.js';
import { listSteps } from './listSteps.js';

const [CLOSES_TODAY, MAY_STILL_BE_OPEN, LATER] = [0, 1, 2];

function pressure({ segment }, now) {
  if (isPosting(segment) || segment.lastDay !== kstDay(now)) return LATER;
  return now < segment.due ? CLOSES_TODAY : MAY_STILL_BE_OPEN;
}

const hasBegun = ({ state }) => state !== 'upcoming';

/** An application can close on the very day of its result, and must be finished first. */
const awaitsApplication = ({ segment }, applications) =>
  isPosting(segment) && applications.some((other) => other.segment.lastDay <= segment.firstDay);

function chooseStep(live, now) {
  const applications = live.filter(({ segment }) => segment.isApplication);
  const isApplying = applications.some(hasBegun);
  const candidates = isApplying
    ? applications
    : live.filter((step) => !awaitsApplication(step, applications));
  // A duty counts by its deadline, so that an appointment within its period comes before it.
  const instant = ({ segment, at }) =>
    isPosting(segment) || (segment.isApplication && !isApplying) ? at : segment.due;
  const order = (step) => (pressure(step, now) === LATER ? instant(step) : step.segment.due);
  return candidates.reduce((best, step) =>
    (pressure(step, now) - pressure(best, now) || order(step) - order(best)) < 0 ? step : best,
  );
}

/** What has come between the user and an appointment or payment: `cancelled`, `outside` its period, or null. */
function findHitch({ complex, segments }, live) {
  const booked = live.filter(({ segment }) => segment.appointment || segment.payment);
  if (!booked.length) return null;
  if (complex.status === 'cancelled') return { kind: 'cancelled' };
  const stray = booked.find(
    ({ segment }) =>
      segment.appointment && isOutsidePeriod(segments, segment.appointment.kind, segment.start),
  );
  if (!stray) return null;
  const periods = segments.filter(({ stage }) => stage === stray.segment.appointment.kind);
  return { kind: 'outside', periods };
}

/**
 * The step that needs the user next, or null when none is left. `user` is as for `listSteps`. It
 * gains `alsoToday`, the user's other steps that close today, and `hitch`, which is shown above it.
 */
export function findTurn(timeline, user, now) {
  const live = listSteps(timeline, user, now).filter(
    ({ role, state }) => role === 'mine' && state !== 'ended',
  );
  if (!live.length) return null;
  const step = chooseStep(live, now);
  // A spread here would double the time that Search takes to order its results.
  const { segment, role, state, edge, at } = step;
  return {
    segment,
    role,
    state,
    edge,
    at,
    pressure: pressure(step, now),
    alsoToday: live.filter((other) => other !== step && pressure(other, now) !== LATER),
    hitch: findHitch(timeline, live),
  };
}

export const isDueToday = (turn) => turn.pressure !== LATER;

const turnInstant = (turn) => (isDueToday(turn) ? turn.segment.due : turn.at);

/** What closes today, soonest first; then what may still be open; then the rest; then no turn. */
export function compareTurns(a, b) {
  if (!a || !b) return Number(!a) - Number(!b);
  return a.pressure - b.pressure || turnInstant(a) - turnInstant(b);
}

/** How many deadlines of today the first of these ordered turns leaves unsaid. */
export const countMoreToday = (turns) =>
  turns.reduce(
    (count, turn, index) => count + turn.alsoToday.length + Number(index > 0 && isDueToday(turn)),
    0,
  );
