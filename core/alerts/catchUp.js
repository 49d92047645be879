import { kstDay, kstIso } from '../time/index.js';
import { inOrderOfNeed, onePerTopic } from './instants.js';

/**
 * The alerts of `plan` that came due unseen and still matter, the latest for each topic. A phone
 * cannot say what it showed, so each counts as unseen until `seenAt` (by complex id) passes it.
 * `wasSet(alert)` is false for one whose switch was off at its time.
 */
export function catchUpList({ plan, watchItems, progress, seenAt, wasSet = () => true, now }) {
  const starredAt = new Map(watchItems.map(({ complexId, createdAt }) => [complexId, createdAt]));
  const isUnseen = ({ complexId, fireAt }) =>
    starredAt.get(complexId) < fireAt && (seenAt[complexId] ?? 0) < Date.parse(fireAt);
  const present = kstIso(now);
  const due = plan.filter(
    (alert) => alert.fireAt <= present && present < alert.mattersUntil && isUnseen(alert),
  );
  return inOrderOfNeed(onePerTopic(due.filter(wasSet)), progress, kstDay(now)).map((alert) => ({
    ...alert,
    state: 'fired',
  }));
}
