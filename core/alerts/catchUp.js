import { kstDay, kstIso } from '../time/index.js';
import { inOrderOfNeed, onePerTopic } from './instants.js';

/**
 * The alerts of `plan` that came due unseen and still matter, the latest for each topic. A phone
 * cannot say what it showed, so each counts as unseen until `seenAt` (by complex id) passes it.
 * `wasSet(alert)` is false for one whose switch was off at its time.
 */
export function catchUpList({ plan, watchItems, progress, seenAt, wasSet = () => true, now }) {
  const seenUntil = new Map(
    watchItems.map(({ complexId, createdAt }) => [
      complexId,
      kstIso(Math.max(Date.parse(createdAt), seenAt[complexId] ?? 0)),
    ]),
  );
  const present = kstIso(now);
  const due = plan.filter(
    ({ complexId, fireAt, mattersUntil }) =>
      fireAt <= present && present < mattersUntil && seenUntil.get(complexId) < fireAt,
  );
  return inOrderOfNeed(onePerTopic(due.filter(wasSet)), progress, kstDay(now)).map((alert) => ({
    ...alert,
    state: 'fired',
  }));
}
