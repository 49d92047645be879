import { groupedBy } from '../collections.js';
import { isPosting } from '../records/index.js';
import { toSegments } from '../schedule/index.js';
import { isFinished, isGivenUp, listSteps } from '../steps/index.js';
import { kstIso } from '../time/index.js';
import { ALERT_TYPES } from './alertTypes.js';

const TYPES_BY_TASK = groupedBy(ALERT_TYPES, ({ task }) => task);

const isSwitchedOn = ({ starSwitches, globalSwitch }, { enabledEvents }, settings, { hasWon }) =>
  (!starSwitches || starSwitches.some((event) => enabledEvents.includes(event))) &&
  (!globalSwitch || hasWon || settings[globalSwitch]);

/** Calls `visit(segment, type, at, until)` for each alert that one star is owed. */
function eachAlert(watchItem, items, user, settings, visit) {
  const { progress } = user;
  if (isGivenUp(progress)) return;
  const segments = toSegments(items);
  const hasWon = progress?.status === 'won';
  const situation = { segments, hasWon, winnerAlert: settings.winnerAlert };
  for (const { segment, role } of listSteps({ segments }, user, 0)) {
    for (const type of TYPES_BY_TASK.get(segment.task)) {
      const isOwed = type.isOwed ? type.isOwed(segment) && !isFinished(progress) : role !== 'done';
      if (!isOwed || !isSwitchedOn(type, watchItem, settings, situation)) continue;
      const times = type.at(segment, situation) ?? [];
      const until = type.until(segment, situation);
      if (Array.isArray(times)) times.forEach((at) => visit(segment, type, at, until));
      else visit(segment, type, times, until);
    }
  }
}

/**
 * The ScheduledAlert records that lie after `now`, sorted by `fireAt`. `progress` is by complex id.
 * `terms` is what `/terms` returns, without which no printed payment alerts.
 * Each record also has `closesAt`, the deadline that it warns of if any, and `mattersUntil`.
 */
export function planAlerts({ watchItems, schedule, settings, progress, terms = [], now }) {
  const itemsByComplex = groupedBy(schedule, ({ complexId }) => complexId);
  const termsById = new Map(terms.map((record) => [record.complexId, record]));
  // Thousands of alerts share a few hundred instants, so only the instants are written and sorted.
  const instants = new Map();
  function instant(at) {
    let known = instants.get(at);
    if (!known) instants.set(at, (known = { iso: kstIso(at), alerts: [] }));
    return known;
  }

  for (const watchItem of watchItems) {
    const { id: watchItemId, complexId } = watchItem;
    const items = itemsByComplex.get(complexId) ?? [];
    const user = { progress: progress?.[complexId], terms: termsById.get(complexId) };
    eachAlert(watchItem, items, user, settings, (segment, type, at, until) => {
      if (at <= now || at >= until) return;
      const { iso: fireAt, alerts } = instant(at);
      const { id: segmentId, appointment, payment } = segment;
      alerts.push({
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
        closesAt: isPosting(segment) ? null : instant(segment.due).iso,
        mattersUntil: instant(until).iso,
        state: 'pending',
      });
    });
  }
  const plan = [];
  for (const at of Float64Array.from(instants.keys()).sort()) plan.push(...instants.get(at).alerts);
  return plan;
}
