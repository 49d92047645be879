import { appointmentSegment, contractDue, nextDuty } from '../schedule/index.js';
import { describeTiming } from './describeTiming.js';
import { stageLabel } from './stageLabel.js';

/** "Wed 27 Jan 17:00 (online)" */
export function deadlineLabel(words, segment, now) {
  const { deadline } = describeTiming(words, segment, now);
  const { channel } = segment;
  return channel ? `${deadline} (${words.t(`schedule.channel.${channel}`)})` : deadline;
}

/** A complex's next turn (see `nextTurn`) with its label. With none left, the label says why. */
export function describeTurn(words, turn, { complex, days, isStale }, now) {
  if (turn) {
    const label = stageLabel(words, turn.segment, complex);
    return { label, ...describeTiming(words, turn.segment, now) };
  }
  if (isStale && !days) return { label: words.t('schedule.status.stale') };
  const reason = complex.status === 'cancelled' ? 'cancelled' : days ? 'ended' : 'noDates';
  return { label: words.t(`schedule.${reason}`), when: '', countdown: '', isUrgent: false };
}

/** What a winner must do next, as `{title, left, text}`. It never says that they missed anything. */
export function describeDuty(words, { complex, segments }, progress, now) {
  const { t } = words;
  const duty = nextDuty(segments, progress, now);
  const contract = contractDue(segments, now);
  if (!duty) {
    const state = complex.status === 'cancelled' ? 'cancelled' : contract ? 'over' : 'noDates';
    return { title: t(`duty.${state}`), left: null, text: t(`duty.${state}Help`) };
  }
  const segment = duty.segment ?? appointmentSegment(duty.appointment);
  const { deadline, timeLeft, caution } = describeTiming(words, segment, now);
  // A nearer duty must not hide the deadline that the warning is about.
  const signBy =
    segment.stage !== 'contract' &&
    now < contract?.over &&
    t('duty.signBy', { when: deadlineLabel(words, contract, now) });
  return {
    title: segment.appointment
      ? `${stageLabel(words, segment, complex)}: ${deadline}`
      : t(`duty.${segment.stage}`, { when: deadlineLabel(words, segment, now) }),
    left: timeLeft,
    text: [caution, signBy].filter(Boolean).join(' '),
  };
}
