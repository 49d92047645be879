import { closingTime, daysBetween, isPosting, kstDay, kstTime, winnerPhase } from '@aptcal/core';
import { withZone } from './formatTime';

function postingWords({ t, format }, segment, now) {
  const phase = winnerPhase(segment, now);
  if (phase === 'posted')
    return { when: format.instant(segment.start), countdown: t('schedule.postedNow') };
  if (phase === 'today')
    return { when: t('schedule.winnerAssumed'), countdown: t('schedule.today') };
  if (phase === 'tonight') {
    return {
      when: withZone(t('schedule.tonight')),
      countdown: format.duration(segment.start - now),
    };
  }
  const when =
    segment.hours === 'assumed' ? format.day(segment.firstDay) : format.instant(segment.start);
  return { when: t('schedule.posted', { when }), countdown: format.countdown(now, segment.start) };
}

/** When a segment closes, in words that claim no more than is known. */
function closingWords({ t, format }, segment, now) {
  const isToday = segment.lastDay === kstDay(now);
  const when = isToday ? withZone(closingTime(segment.end)) : format.deadline(segment.end, now);
  if (segment.hours !== 'assumed') {
    return {
      when: t('schedule.closes', { when }),
      countdown: format.countdown(now, segment.end, segment.lastDay),
    };
  }
  return {
    when: now >= segment.end ? t('schedule.mayBeOpen') : t('schedule.mayClose', { when }),
    countdown: isToday ? t('schedule.lastDay') : format.countdown(now, segment.end),
  };
}

function openingWords({ t, format }, segment, now) {
  const isToday = segment.firstDay === kstDay(now);
  if (segment.hours === 'assumed') {
    return {
      when: t('schedule.opens', { when: format.day(segment.firstDay) }),
      countdown: isToday ? t('schedule.today') : format.countdown(now, segment.start),
    };
  }
  const when = isToday ? withZone(kstTime(segment.start)) : format.instant(segment.start);
  return { when: t('schedule.opens', { when }), countdown: format.countdown(now, segment.start) };
}

/**
 * A complex's next turn (see `nextTurn`) as `{label, when, countdown, isUrgent}`. With no turn
 * left, the label says why and the rest is empty.
 */
export function describeTurn(words, turn, { complex, days }, now) {
  if (!turn) {
    const reason = complex.status === 'cancelled' ? 'cancelled' : days ? 'ended' : 'noDates';
    return { label: words.t(`schedule.${reason}`), when: '', countdown: '', isUrgent: false };
  }
  const { segment, state } = turn;
  const hasOpened = state !== 'upcoming';
  const describe = isPosting(segment) ? postingWords : hasOpened ? closingWords : openingWords;
  return {
    label: words.stageLabel(segment, complex),
    ...describe(words, segment, now),
    isUrgent: hasOpened && !isPosting(segment) && daysBetween(kstDay(now), segment.lastDay) === 0,
  };
}
