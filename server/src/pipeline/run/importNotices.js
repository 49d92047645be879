// Stores what a feed has read, and publishes the complexes that it touches.
import { addDays, kstDay } from '#core';
import { inBatches } from '../../batches.js';
import { COMPLEXES_AT_ONCE, publishComplexes } from '../publish/publishComplexes.js';
import { planNotices, prepareNotices } from '../store/notices/storeNotices.js';

// An announcement can add stages after the last one that a feed gives.
const LONG_ENDED_DAYS = 60;
// One is composed while the database reads or writes for the others.
const BATCHES_AT_ONCE = 3;

/** No two changes share a complex, so they need no order. Nothing is under way when this ends. */
async function publishChanges(context, changes) {
  const { db } = context;
  const waiting = inBatches(changes, COMPLEXES_AT_ONCE).values();
  async function publishWaiting() {
    for (const batch of waiting) {
      const { ids, ...pending } = await prepareNotices(db, batch);
      await publishComplexes(db, ids, context, pending);
    }
  }
  const turns = Array.from({ length: BATCHES_AT_ONCE }, publishWaiting);
  await Promise.allSettled(turns);
  await Promise.all(turns);
}

/**
 * Resolves to the plan of `reading`. What has not long ended is published first, and `onCurrent()`
 * is called when it is. `liveIds` are the stored notices whose complex has not ended.
 */
export const importNotices = (context, { liveIds, onCurrent, ...reading }) =>
  context.inTurn(async () => {
    const { db, now } = context;
    const plan = await planNotices(db, { ...reading, now });
    const longAgo = addDays(kstDay(now), -LONG_ENDED_DAYS);
    const hasLongEnded = (rows) =>
      rows.every(({ id, clues }) => clues.lastDay && clues.lastDay < longAgo && !liveIds.has(id));
    await publishChanges(
      context,
      plan.changes.filter((rows) => !hasLongEnded(rows)),
    );
    onCurrent();
    await publishChanges(context, plan.changes.filter(hasLongEnded));
    return plan;
  });
