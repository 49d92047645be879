// Which of a complex's steps is the user's turn, and which complex comes first.
import { isPosting } from '../records/index.js';
import { kstDay } from '../time/index.js';
import { isOutsidePeriod } from './appointments.js';
import { roleFinder, stepSegments, toStep } from './listSteps.js';

const [CLOSES_TODAY, MAY_STILL_BE_OPEN, LATER] = [0, 1, 2];

function pressure(segment, today, now) {
  if (segment.lastDay !== today || isPosting(segment)) return LATER;
  return now < segment.due ? CLOSES_TODAY : MAY_STILL_BE_OPEN;
}

/** An application can close on the very day of its result, and must be finished first. */
const awaitsApplication = (segment, live) =>
  isPosting(segment) &&
  live.some((other) => other.isApplication && other.lastDay <= segment.firstDay);

/** A duty counts by its deadline, so that an appointment within its period comes before it. */
const countsByStart = (segment, isApplying) =>
  segment.isApplication ? !isApplying : isPosting(segment);

/** Once an application has begun, only applications are in the running. */
function chooseSegment(live, today, now) {
  const isApplying = live.some(({ isApplication, start }) => isApplication && now >= start);
  let best = null;
  let bestPressure = Infinity;
  let bestAt = Infinity;
  for (const segment of live) {
    if (isApplying && !segment.isApplication) continue;
    const own = pressure(segment, today, now);
    const at = own === LATER && countsByStart(segment, isApplying) ? segment.start : segment.due;
    const isSooner = own < bestPressure || (own === bestPressure && at < bestAt);
    if (!isSooner || awaitsApplication(segment, live)) continue;
    best = segment;
    bestPressure = own;
    bestAt = at;
  }
  return best;
}

/** What has come between the user and an appointment or payment: `cancelled`, `outside` its period, or null. */
function findHitch({ complex, segments }, live) {
  if (!live.some(({ appointment, payment }) => appointment || payment)) return null;
  if (complex.status === 'cancelled') return { kind: 'cancelled' };
  const stray = live.find(
    ({ appointment, start }) => appointment && isOutsidePeriod(segments, appointment.kind, start),
  );
  if (!stray) return null;
  const periods = segments.filter(({ stage }) => stage === stray.appointment.kind);
  return { kind: 'outside', periods };
}

/**
 * The step that needs the user next, or null when none is left. `user` is as for `listSteps`. It
 * gains `alsoToday`, the user's other steps that close today, and `hitch`, which is shown above it.
 */
export function findTurn(timeline, user = {}, now) {
  const findRole = roleFinder(timeline, user);
  const live = stepSegments(timeline, user).filter(
    (segment) => now < segment.over && findRole(segment) === 'mine',
  );
  if (!live.length) return null;
  const today = kstDay(now);
  const segment = chooseSegment(live, today, now);
  // A spread here would double the time that Search takes to order its results.
  const { role, state, edge, at } = toStep(segment, 'mine', now);
  const alsoToday = [];
  for (const other of live) {
    if (other === segment || pressure(other, today, now) === LATER) continue;
    alsoToday.push(toStep(other, role, now));
  }
  return {
    segment,
    role,
    state,
    edge,
    at,
    pressure: pressure(segment, today, now),
    alsoToday,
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
