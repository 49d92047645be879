import { toSegments } from '../schedule/index.js';
import { kstIso } from '../time/index.js';
import { listTopics } from './topics.js';

function itemsByComplex(watchItems, schedule) {
  const items = new Map(watchItems.map(({ complexId }) => [complexId, []]));
  for (const item of schedule) items.get(item.complexId)?.push(item);
  return items;
}

/**
 * The ScheduledAlert records that lie after `now`, sorted by `fireAt`. `progress` is by complex id.
 * Each also has `closesAt`, the deadline that it warns of if any, and `mattersUntil`.
 */
export function planAlerts({ watchItems, schedule, settings, progress, now }) {
  const items = itemsByComplex(watchItems, schedule);
  // Thousands of alerts share a few hundred instants, so only the instants are written and sorted.
  const instants = new Map();
  function instantOf(at) {
    let instant = instants.get(at);
    if (!instant) instants.set(at, (instant = { iso: kstIso(at), alerts: [] }));
    return instant;
  }

  function add({ id: watchItemId, complexId }, topic) {
    const { scheduleItemId, appointmentId = null, closes, until } = topic;
    const name = `${watchItemId}/${appointmentId ?? scheduleItemId}/`;
    const mattersUntil = instantOf(until).iso;
    const closesAt = closes === undefined ? null : instantOf(closes).iso;
    for (const { eventType, offset, at, needs } of topic.moments) {
      if (at <= now || at >= until || !(topic.isInsistent || settings[needs])) continue;
      const { iso: fireAt, alerts } = instantOf(at);
      alerts.push({
        id: `${name}${eventType}/${fireAt}`,
        watchItemId,
        complexId,
        scheduleItemId,
        appointmentId,
        eventType,
        offset,
        fireAt,
        closesAt,
        mattersUntil,
        state: 'pending',
      });
    }
  }

  for (const watchItem of watchItems) {
    const topics = listTopics({
      segments: toSegments(items.get(watchItem.complexId)),
      enabledEvents: watchItem.enabledEvents,
      progress: progress?.[watchItem.complexId],
      winnerAlert: settings.winnerAlert,
    });
    for (const topic of topics) add(watchItem, topic);
  }
  const plan = [];
  for (const at of Float64Array.from(instants.keys()).sort()) plan.push(...instants.get(at).alerts);
  return plan;
}
