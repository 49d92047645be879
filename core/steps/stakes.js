// What the user stands to lose in a complex, and so when to warn or to ask first.
import { toSegments, withTask } from '../schedule/index.js';
import { DAY, kstDay } from '../time/index.js';
import { isSettled, listPayments } from '../winning/index.js';
import { listSteps } from './listSteps.js';
import { hasResult, isFinished } from './progress.js';

/** While it is, its star and its contract switch go only after a question. */
export function isAtStake(progress, now, { items = [], terms } = {}) {
  const { status } = progress;
  const user = { progress, terms };
  if (status === 'won' || status === 'reserve') return true;
  const timeline = { segments: toSegments(items) };
  if (status === 'signed') {
    // One with no day yet is still ahead, and until the terms arrive any may be.
    return (
      !terms ||
      listPayments(timeline, user).some(
        (payment) =>
          !payment.isOnSigning &&
          !isSettled(payment) &&
          (!payment.day || payment.day >= kstDay(now)),
      )
    );
  }
  return listSteps(timeline, user, now).some(
    ({ segment, role, state }) => segment.appointment && role === 'mine' && state !== 'ended',
  );
}

/** Whether an answer claims a result that cannot be out yet. */
export function isAnswerEarly({ segments }, progress, status, now) {
  if (!hasResult({ status }) || hasResult(progress)) return false;
  const results = withTask(segments, 'result');
  if (results.length) return results.every(({ start }) => now < start);
  return withTask(segments, 'apply').some(({ over }) => now < over);
}

/** Whether "I have signed" comes before the contract period, and so may be a slip. */
export function isSigningEarly({ segments }, { isAllotted }, now) {
  // An allotted reserve is given dates of their own.
  if (isAllotted) return false;
  const [contract] = withTask(segments, 'sign');
  return Boolean(contract) && kstDay(now) < contract.firstDay;
}

/** Where no source gives the contract's dates, it usually follows the result within this time. */
const RESULT_MATTERS_FOR = 14 * DAY;

export const isFreshResult = ({ segments }, now) =>
  !withTask(segments, 'sign').length &&
  withTask(segments, 'result').some(({ over }) => now < over + RESULT_MATTERS_FOR);

/** The winners' posting to show: until the user has a result, or the complex has ended. */
export function awaitedResult({ segments }, progress, now) {
  if (isFinished(progress) || hasResult(progress)) return null;
  const results = withTask(segments, 'result');
  const hasMore =
    progress.status === 'applied' ||
    segments.some(({ over }) => now < over) ||
    isFreshResult({ segments }, now);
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
