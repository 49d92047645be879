// What another device took away: a star, or some of its switches. A loss is shown until it is
// answered. Where the complex is at stake, this device also keeps the alerts in a held star, which
// is its own and is never uploaded.
import {
  DUTY_EVENT,
  WatchItemSchema,
  WatchEventsField,
  distinct,
  isSameStar,
  tolerant,
  withEvents,
} from '@aptcal/core';
import * as v from 'valibot';

const Star = tolerant(WatchItemSchema);

export const LOSS_FIELDS = {
  held: v.array(Star),
  // By complex id. `star` is as it was before, and `events` are the switches that went.
  losses: v.record(
    v.string(),
    v.object({ star: Star, isRemoved: v.boolean(), events: tolerant(WatchEventsField) }),
  ),
};

const missingEvents = (wanted, item) =>
  wanted.filter((event) => !item?.enabledEvents.includes(event));

/** Holds the account's stars `before` a sync against those `after` it. */
export function recordLosses(watch, before, after, atStakeIds) {
  const findAfter = (star) => after.find((item) => isSameStar(item, star));
  for (const star of before) {
    const now = findAfter(star);
    const events = missingEvents(star.enabledEvents, now);
    if (now && !events.length) continue;
    const { complexId } = star;
    const first = withEvents(watch.losses[complexId]?.star ?? star, star.enabledEvents);
    watch.losses[complexId] = {
      star: first,
      isRemoved: !now,
      events: missingEvents(first.enabledEvents, now),
    };
    if (atStakeIds.includes(complexId) && (!now || events.includes(DUTY_EVENT))) {
      const earlier = watch.held.find((item) => item.complexId === complexId);
      const enabledEvents = distinct([...(earlier?.enabledEvents ?? []), ...events]);
      watch.held = [
        ...watch.held.filter((item) => item !== earlier),
        { ...star, userId: null, enabledEvents },
      ];
    }
  }

  // The other device may have undone it.
  const isBack = (star, events) =>
    findAfter(star) && !missingEvents(events, findAfter(star)).length;
  for (const [complexId, { star, events }] of Object.entries(watch.losses)) {
    if (isBack(star, events)) delete watch.losses[complexId];
  }
  const held = watch.held.filter((star) => !isBack(star, star.enabledEvents));
  if (held.length < watch.held.length) watch.held = held;
}
