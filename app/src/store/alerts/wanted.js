import { HOUR, armingWindow, stayAwakeTime } from '@aptcal/core';
import { selectIsStorageUnreadable } from '../persistence/storageSlice';
import { selectWords } from '../preferences';
import { GIVING_WAY, wantedForSearches } from '../searches/notifications';
import { selectIsUnopened, selectNotifiesOfNotices } from '../searches/selectors';
import { selectWatchItem } from '../watch';
import { selectInstants } from './plan';
import { selectStars } from './selectors';
import { alertsNotification, renewalNotification, stayAwakeNotification } from './notifications';
import { selectAlertMemory } from './slices';

/** iOS rejects a date that has passed by the time it is read, and Android silently drops it. */
export const ARMING_MARGIN = 3000;
/** How late Android may deliver an alarm that it has made inexact. */
const STILL_ON_ITS_WAY = HOUR;

const mentions = (instant, complexId) =>
  Boolean(instant?.alerts.some((alert) => alert.complexId === complexId));

/**
 * The plan's coming instants, joined by what the phone holds for complexes that the app cannot
 * plan: a star whose schedule is unknown, or anything at all while stored state is unreadable.
 */
function withHeld(state, planned, listed, from) {
  const stars = selectStars(state);
  const isUnreadable = selectIsStorageUnreadable(state);
  const cannotPlan = (complexId) =>
    isUnreadable || (!stars.has(complexId) && selectWatchItem(state, complexId));
  const instants = new Map(planned);
  for (const { kind, at, urgency, parts } of listed) {
    if (kind !== 'alerts') continue;
    const unplanned = parts.filter(({ complexId }) => cannotPlan(complexId));
    if (!unplanned.length) continue;
    const instant = planned.get(at);
    const kept = unplanned.filter(({ complexId }) => !mentions(instant, complexId));
    const held = kept.length ? { parts: kept, urgency } : undefined;
    instants.set(at, { at, alerts: [], ...instant, held, isHeld: true });
  }
  return [...instants.values()].filter(({ at }) => at > from).sort((a, b) => a.at - b.at);
}

/**
 * Compares the plan with what the phone has `listed`. Returns the notifications that it should
 * hold (`wanted`), the ids to take from it (`strays`), and `uncoveredFrom`.
 */
export function compareWithPhone(state, listed, now) {
  const words = selectWords(state);
  const from = now + ARMING_MARGIN;
  const planned = selectInstants(state, now);
  const window = armingWindow(withHeld(state, planned, listed, from), now);
  const stars = selectStars(state);
  const wanted = window.armed.map((instant) => alertsNotification(words, instant, stars));
  const wakeAt = stayAwakeTime(window.armed, selectAlertMemory(state).openedAt ?? now, now);
  if (wakeAt && wakeAt < (window.renewAt ?? Infinity)) {
    wanted.push(stayAwakeNotification(words, wakeAt));
  } else if (window.renewAt) wanted.push(renewalNotification(words, window));
  wanted.push(...wantedForSearches(state, window, from, now));

  const wantedIds = new Set(wanted.map(({ id }) => id));
  // Too late to arm again, but it may yet arrive, and cancelling it would lose it.
  const isOwed = ({ kind, at }, complexId) =>
    kind === 'notices'
      ? at <= from + GIVING_WAY &&
        selectNotifiesOfNotices(state) &&
        selectIsUnopened(state, complexId)
      : kind === 'alerts' && at <= from && mentions(planned.get(at), complexId);
  const isOnItsWay = (notification) =>
    notification.at > now - STILL_ON_ITS_WAY &&
    notification.parts.some(({ complexId }) => isOwed(notification, complexId));
  const isStray = (notification) =>
    !wantedIds.has(notification.id) &&
    !isOnItsWay(notification) &&
    !(notification.kind === 'test' && notification.at > now - STILL_ON_ITS_WAY);
  const strays = selectIsStorageUnreadable(state) ? [] : listed.filter(isStray);
  return { wanted, strays: strays.map(({ id }) => id), uncoveredFrom: window.uncoveredFrom };
}
