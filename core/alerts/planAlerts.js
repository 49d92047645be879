import { groupedBy, remembering } from '../collections.js';
import { isPosting } from '../records/index.js';
import { toSegments } from '../schedule/index.js';
import { isFinished, isGivenUp, roleFinder, stepSegments } from '../steps/index.js';
import { DAY, kstIso } from '../time/index.js';
import { ALERT_TYPES } from './alertTypes.js';

const TYPES_BY_TASK = groupedBy(ALERT_TYPES, ({ task }) => task);

const isSwitchedOn = ({ starSwitches, globalSwitch }, { enabledEvents }, settings, { hasWon }) =>
  (!starSwitches || starSwitches.some((event) => enabledEvents.includes(event))) &&
  (!globalSwitch || hasWon || settings[globalSwitch]);

// Thousands of alerts share a few hundred instants.
const isoOf = remembering(kstIso);

function toAlert({ id: watchItemId, complexId }, segment, type, at, until) {
  const { id: segmentId, appointment, payment } = segment;
  const fireAt = isoOf(at);
  return {
    id: `${watchItemId}/${segmentId}/${type.eventType}/${fireAt}`,
    watchItemId,
    complexId,
    segmentId,
    scheduleItemId: appointment || payment ? null : (segment.items[0].carrierId ?? segmentId),
    appointmentId: appointment?.id ?? null,
    type: type.name,
    eventType: type.eventType,
    offset: type.offset,
    fireAt,
    closesAt: isPosting(segment) ? null : isoOf(segment.due),
    mattersUntil: isoOf(until),
    state: 'pending',
  };
}

/** Calls `visit(segment, type, at, until)` for each alert after `now` that one star is owed. */
export function eachOwedAlert({ watchItem, segments, user, settings, now }, visit) {
  const { progress } = user;
  if (isGivenUp(progress)) return;
  const hasWon = progress?.status === 'won';
  const situation = { segments, hasWon, winnerAlert: settings.winnerAlert };
  const findRole = roleFinder(situation, user);

  function add(segment, type, at) {
    if (at === null || at <= now) return;
    const until = type.until(segment, situation);
    if (at < until) visit(segment, type, at, until);
  }
  // Not `for…of`, which is several times slower until it is optimised, and a start runs this once.
  stepSegments(situation, user).forEach((segment) => {
    const isToDo = findRole(segment) !== 'done';
    TYPES_BY_TASK.get(segment.task).forEach((type) => {
      const isOwed = type.isOwed ? type.isOwed(segment) && !isFinished(progress) : isToDo;
      if (!isOwed || !isSwitchedOn(type, watchItem, settings, situation)) return;
      const times = type.at(segment, situation);
      if (Array.isArray(times)) times.forEach((at) => add(segment, type, at));
      else add(segment, type, times);
    });
  });
}

/** The alerts after `now` that one star is owed, in no order. `user` is `{progress, terms}`. */
export function planStar(watchItem, segments, user, settings, now = 0) {
  const alerts = [];
  eachOwedAlert({ watchItem, segments, user, settings, now }, (segment, type, at, until) =>
    alerts.push(toAlert(watchItem, segment, type, at, until)),
  );
  return alerts;
}

/** Sorted by `fireAt`. The alerts of one instant keep their order. */
export function inFiringOrder(alerts) {
  const byInstant = groupedBy(alerts, ({ fireAt }) => fireAt);
  const sorted = [];
  const append = (alert) => sorted.push(alert);
  Array.from(byInstant.keys())
    .sort()
    .forEach((fireAt) => byInstant.get(fireAt).forEach(append));
  return sorted;
}

/** The documents hint, which outlasts every other alert, matters until the day after a result ends. */
const LONGEST_AFTERMATH = 2 * DAY;

/**
 * False only where no alert of a star can be due or still matter after `from`, so that it need not
 * be planned. A user's own steps can come years after the schedule's.
 */
export const mayAlertAfter = ({ segments }, progress, from) =>
  Boolean(progress) || segments.some(({ over }) => from < over + LONGEST_AFTERMATH);

/**
 * The ScheduledAlert records that lie after `now`, sorted by `fireAt`. `progress` is by complex id.
 * `terms` is what `/terms` returns, without which no printed payment alerts.
 * Each record also has `closesAt`, the deadline that it warns of if any, and `mattersUntil`.
 */
export function planAlerts({ watchItems, schedule, settings, progress, terms = [], now }) {
  const itemsByComplex = groupedBy(schedule, ({ complexId }) => complexId);
  const termsById = new Map(terms.map((record) => [record.complexId, record]));
  const alerts = [];
  for (const watchItem of watchItems) {
    const { complexId } = watchItem;
    const segments = toSegments(itemsByComplex.get(complexId) ?? []);
    const user = { progress: progress?.[complexId], terms: termsById.get(complexId) };
    alerts.push(...planStar(watchItem, segments, user, settings, now));
  }
  return inFiringOrder(alerts);
}
