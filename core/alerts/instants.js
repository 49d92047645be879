import { groupedBy, remembering } from '../collections.js';
import { closingDay, kstDay, kstInstant } from '../time/index.js';
import { alertType } from './alertTypes.js';

/** Of alerts about the same thing, such as a one-day window's start and end, keeps the last. */
export const onePerTopic = (alerts) =>
  Array.from(
    groupedBy(
      alerts,
      (alert) => `${alert.complexId} ${alertType(alert).topic} ${alert.segmentId}`,
    ).values(),
    (same) => same.at(-1),
  );

const closingDayOf = remembering((closesAt) => closingDay(Date.parse(closesAt)));

const closesOn = (day, { closesAt }) => closesAt !== null && closingDayOf(closesAt) === day;

const isLastCall = (alert) => alertType(alert).channel === 'deadline';

/** Won complexes first, then those closing on `day`, then the rest. A complex's alerts stay together. */
export function inOrderOfNeed(alerts, progress, day) {
  const won = [];
  const closing = [];
  const rest = [];
  const closesThen = (alert) => closesOn(day, alert);
  groupedBy(alerts, ({ complexId }) => complexId).forEach((own, complexId) => {
    const hasWon = progress[complexId]?.status === 'won';
    (hasWon ? won : own.some(closesThen) ? closing : rest).push(...own);
  });
  return won.concat(closing, rest);
}

/**
 * `deadline` may break through a Focus mode, `normal` respects it, and `silent` makes no sound.
 * Midnight wakes nobody who has not said that they applied, unless something is about to close.
 */
function chooseUrgency(at, alerts, progress) {
  const day = kstDay(at);
  if (alerts.some(isLastCall)) return 'deadline';
  if (at !== kstInstant(day)) {
    return alerts.some((alert) => closesOn(day, alert)) ? 'deadline' : 'normal';
  }
  const hasApplied = alerts.some(({ complexId }) => progress[complexId]?.status === 'applied');
  return hasApplied ? 'normal' : 'silent';
}

/** Alerts that share a `fireAt`, as the phone gets them in one notification: `{at, alerts, urgency, hasWin}`. */
export function toInstant(alerts, progress) {
  const at = Date.parse(alerts[0].fireAt);
  return {
    at,
    alerts: inOrderOfNeed(alerts, progress, kstDay(at)),
    urgency: chooseUrgency(at, alerts, progress),
    hasWin: alerts.some(({ complexId }) => progress[complexId]?.status === 'won'),
  };
}
