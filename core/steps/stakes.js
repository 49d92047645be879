// What the user stands to lose in a complex, and so when to warn or to ask first.
import { hasResult, isFinished } from './progress.js';

const withTask = (segments, wanted) => segments.filter(({ task }) => task === wanted);

/** While it is, its star and its contract switch go only after a question. */
export const isAtStake = (progress, now) =>
  ['won', 'reserve'].includes(progress.status) ||
  (!isFinished(progress) && progress.appointments.some(({ at }) => Date.parse(at) > now));

/** Whether an answer claims a result that cannot be out yet. */
export function isAnswerEarly({ segments }, progress, status, now) {
  if (!hasResult({ status }) || hasResult(progress)) return false;
  const results = withTask(segments, 'result');
  if (results.length) return results.every(({ start }) => now < start);
  return withTask(segments, 'apply').some(({ over }) => now < over);
}

/** The winners' posting to show: until the user has a result, or the complex has ended. */
export function awaitedResult({ segments }, progress, now) {
  if (isFinished(progress) || hasResult(progress)) return null;
  const results = withTask(segments, 'result');
  const hasMore = progress.status === 'applied' || segments.some(({ over }) => now < over);
  return results.find(({ over }) => now < over) ?? (hasMore ? results.at(-1) : null) ?? null;
}

/** The contract period that closes next, or the last one once all have. */
export function contractDue({ segments }, now) {
  const contracts = withTask(segments, 'sign').sort((a, b) => a.due - b.due);
  return contracts.find(({ over }) => now < over) ?? contracts.at(-1) ?? null;
}

/** The contract-miss warning that fits: `won`, `ifWon`, or null where there is nothing to miss. */
export function warningFor({ complex }, progress) {
  if (progress.status === 'won') return 'won';
  const isOut = isFinished(progress) || hasResult(progress) || complex.status === 'cancelled';
  return isOut ? null : 'ifWon';
}
