import { contractDue, hasResult, waitingFor } from '../steps/index.js';
import { conditionFor, onCondition } from './conditions.js';
import { whenLabel } from './describeSegment.js';
import { describeTiming } from './describeTiming.js';
import { stageLabel } from './stageLabel.js';

/** "Wed 27 Jan 17:00 (online)" */
export function deadlineLabel(words, segment, now) {
  const { deadline } = describeTiming(words, segment, now);
  const { channel } = segment;
  return channel ? `${deadline} (${words.t(`schedule.channel.${channel}`)})` : deadline;
}

/** A step's `label` with its timing (see `describeTiming`). */
export const describeStep = (words, { segment }, complex, now) => ({
  label: stageLabel(words, segment, complex),
  ...describeTiming(words, segment, now),
});

function describeHitch(words, hitch, complex) {
  if (!hitch) return null;
  if (hitch.kind === 'cancelled') return words.t('schedule.status.cancelled');
  return words.t('duty.outside', {
    label: stageLabel(words, hitch.periods[0], complex),
    when: hitch.periods.map((period) => whenLabel(words, period)).join(', '),
  });
}

const WAITING = {
  call: 'duty.waiting',
  contract: 'duty.noDates',
  paymentDays: 'duty.noPaymentDays',
  result: 'duty.resultOut',
};

function whyNoTurn(timeline, user, now) {
  const { complex, days, isStale } = timeline;
  if (complex.status === 'cancelled') return 'schedule.cancelled';
  const waiting = WAITING[waitingFor(timeline, user, now)];
  if (waiting) return waiting;
  if (days) return 'schedule.ended';
  return isStale ? 'schedule.status.stale' : 'schedule.noDates';
}

/**
 * A turn (see `findTurn`) as a step, with its `hitch` and a line for each of `alsoToday`. With no
 * turn there is only a `label`, which says why.
 */
export function describeTurn(words, turn, { timeline, ...user }, now) {
  const { complex } = timeline;
  if (!turn) return { label: words.t(whyNoTurn(timeline, user, now)), alsoToday: [] };
  return {
    ...describeStep(words, turn, complex, now),
    hitch: describeHitch(words, turn.hitch, complex),
    alsoToday: turn.alsoToday.map((step) => {
      const { label, when } = describeStep(words, step, complex, now);
      return `${label}: ${when}`;
    }),
  };
}

/** A turn's label where it is called the user's own. A duty is theirs only once they say so. */
export const ownTurnLabel = (words, { segment }, star) =>
  onCondition(
    words,
    !hasResult(star.progress) && conditionFor(segment, star),
    stageLabel(words, segment, star.timeline.complex),
  );

/** A winner's turn as `{hitch, title, left, text}`. It never says that they missed anything. */
export function describeDuty(words, turn, timeline, now, progress) {
  const { t } = words;
  const { complex } = timeline;
  const contract = progress?.isAllotted ? null : contractDue(timeline, now);
  const isCancelled = complex.status === 'cancelled';
  if (!turn) {
    const state = isCancelled ? 'cancelled' : contract ? 'over' : 'noDates';
    return { hitch: null, title: t(`duty.${state}`), left: null, text: t(`duty.${state}Help`) };
  }
  const { segment } = turn;
  const { label, deadline, timeLeft, caution } = describeStep(words, turn, complex, now);
  // A nearer duty must not hide the deadline that the warning is about.
  const signBy =
    segment.task !== 'sign' &&
    now < contract?.over &&
    t('duty.signBy', { when: deadlineLabel(words, contract, now) });
  const isOrder = ['documents', 'sign'].includes(segment.task);
  return {
    hitch: isCancelled ? t('duty.cancelled') : describeHitch(words, turn.hitch, complex),
    title: isOrder
      ? t(`duty.${segment.stage}`, { when: deadlineLabel(words, segment, now) })
      : `${label}: ${deadline}`,
    left: timeLeft,
    text: [isCancelled && t('duty.cancelledHelp'), caution, signBy].filter(Boolean).join(' '),
  };
}
