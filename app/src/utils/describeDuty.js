import { closingTime, contractDue, kstDay, nextDuty } from '@aptcal/core';
import { withZone } from './formatTime';

/** "Wed 27 Jan 17:00", or only the day where the hours were not published. */
export function deadlineLabel({ t, format }, segment, now) {
  const when =
    segment.hours === 'assumed'
      ? format.dayFrom(kstDay(now), segment.lastDay)
      : format.deadline(segment.end, now);
  return segment.channel ? `${when} (${t(`schedule.channel.${segment.channel}`)})` : when;
}

/** The caution that goes with a deadline whose hour is assumed, or null. */
export function assumedCaution({ t }, segment, now) {
  if (segment.hours !== 'assumed') return null;
  if (now >= segment.end) return t('complex.duty.mayBeOpen');
  return t('complex.duty.mayClose', { time: withZone(closingTime(segment.end)) });
}

function timeLeft({ t, format }, { at, segment }, now) {
  if (segment?.hours !== 'assumed')
    return t('complex.duty.left', { time: format.duration(at - now) });
  if (segment.lastDay === kstDay(now)) return t('complex.duty.lastDay');
  return format.countdown(now, at);
}

/** What a winner must do next, as `{title, left, text}`. It never says that they missed anything. */
export function describeDuty(words, { complex, segments }, progress, now) {
  const { t, format } = words;
  const duty = nextDuty(segments, progress, now);
  const contract = contractDue(segments, now);
  if (!duty) {
    const state = complex.status === 'cancelled' ? 'cancelled' : contract ? 'over' : 'noDates';
    return { title: t(`complex.duty.${state}`), left: null, text: t(`complex.duty.${state}Help`) };
  }
  const { segment, appointment, at } = duty;
  // A nearer duty must not hide the deadline that the warning is about.
  const signBy =
    segment?.stage !== 'contract' &&
    now < contract?.over &&
    t('complex.duty.signBy', { when: deadlineLabel(words, contract, now) });
  return {
    title: segment
      ? t(`complex.duty.${segment.stage}`, { when: deadlineLabel(words, segment, now) })
      : `${t(`schedule.appointment.${appointment.kind}`)}: ${format.instant(at)}`,
    left: timeLeft(words, duty, now),
    text: [segment && assumedCaution(words, segment, now), signBy].filter(Boolean).join(' '),
  };
}
