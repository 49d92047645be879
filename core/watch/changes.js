// A change records what the user did, not the list that came of it, so it can be replayed on a
// list that other devices have changed since.
import * as v from 'valibot';
import { ComplexIdField, CountField, tolerant } from '../records/index.js';
import { RandomIdField, WATCH_EVENTS, WatchEventsField, WatchItemSchema } from './watchItem.js';

const Target = v.object({ id: RandomIdField, complexId: ComplexIdField });

const WatchChangeSchema = v.variant('type', [
  v.object({ type: v.literal('star'), item: tolerant(WatchItemSchema) }),
  v.object({ type: v.literal('unstar'), item: Target }),
  v.object({
    type: v.literal('switch'),
    item: Target,
    on: WatchEventsField,
    off: WatchEventsField,
  }),
  v.object({ type: v.literal('move'), item: Target, to: ComplexIdField }),
]);

/** `number` is null until the change is first sent. */
export const OutboxSchema = v.array(
  v.object({ number: v.nullable(CountField), change: WatchChangeSchema }),
);

/** By id too, so that a change still finds a star that has moved to a merged complex. */
export const isSameStar = (one, other) => one.complexId === other.complexId || one.id === other.id;

export function withEvents(item, on, off = []) {
  const wasOn = (event) => item.enabledEvents.includes(event);
  const isOn = (event) => on.includes(event) || (wasOn(event) && !off.includes(event));
  if (WATCH_EVENTS.every((event) => isOn(event) === wasOn(event))) return item;
  const unknown = item.enabledEvents.filter((event) => !WATCH_EVENTS.includes(event));
  return { ...item, enabledEvents: [...WATCH_EVENTS.filter(isOn), ...unknown] };
}

const switched = (items, { item: target, on, off }) =>
  items.map((item) => (isSameStar(item, target) ? withEvents(item, on, off) : item));

/** Of two stars on one complex the first stays, with every alert that either had on. */
const starred = (items, { item }) =>
  items.some((other) => isSameStar(other, item))
    ? switched(items, { item, on: item.enabledEvents })
    : [...items, item];

const unstarred = (items, { item }) => items.filter((other) => !isSameStar(other, item));

function moved(items, { item: { complexId: from }, to }) {
  const moving = items.filter(({ complexId }) => complexId === from);
  return moving.reduce(
    (list, item) => starred(list, { item: { ...item, complexId: to } }),
    items.filter(({ complexId }) => complexId !== from),
  );
}

const APPLY = { star: starred, unstar: unstarred, switch: switched, move: moved };

export const applyWatchChange = (items, change) => APPLY[change.type](items, change);

export const replayOutbox = (items, outbox) =>
  outbox.reduce((list, { change }) => applyWatchChange(list, change), items);

/** The outbox entries that give `list` each star and switch of `own` that it lacks. */
export const changesToBringBack = (own, list) =>
  own
    .filter(
      (item) =>
        !list.some(
          (other) => isSameStar(other, item) && withEvents(other, item.enabledEvents) === other,
        ),
    )
    .map((item) => ({ number: null, change: { type: 'star', item } }));

/** What is left to send, given the highest number that the server has applied for this device. */
export const outboxAfter = (outbox, applied) =>
  outbox.filter(({ number }) => number === null || number > applied);

/**
 * Numbers follow on from the server's, not from a counter on the device. A counter can fall behind
 * (a failed write, a second tab), and a new change under an old number would pass for applied.
 */
export function numberOutbox(outbox, applied) {
  let last = applied;
  return outbox.map(({ number, change }) => ({ number: (last = number ?? last + 1), change }));
}
