// A segment's times in words. Assumed hours are never written as if they were known.
import { isPosting } from '../records/index.js';
import { spansOn } from '../schedule/index.js';
import { closingTime, isDayOff, kstDay, kstTime } from '../time/index.js';
import { stageLabel } from './stageLabel.js';

function postingHours({ t }, segment) {
  if (segment.hours === 'assumed') return t('schedule.winnerAssumed');
  const time = kstTime(segment.start);
  if (!segment.smsAt) return t('schedule.postedFrom', { time });
  return t('schedule.postedWithText', { time, text: kstTime(segment.smsAt) });
}

function overnightHours({ t, format }, segment, span) {
  const isFirst = span.start === segment.start;
  const isLast = span.end === segment.end;
  if (isFirst && isLast) return format.hours(span);
  if (isFirst) return t('schedule.overnightFrom', { time: kstTime(span.start) });
  return isLast ? t('schedule.overnightTo', { time: closingTime(span.end) }) : t('schedule.allDay');
}

/** The words for one of a day's spans. */
export function spanLabel(words, segment, span) {
  if (isPosting(segment)) return postingHours(words, segment);
  if (!segment.daily) return overnightHours(words, segment, span);
  const hours = words.format.hours(span);
  return segment.hours === 'assumed' ? words.t('schedule.usually', { hours }) : hours;
}

/** The hours of the whole segment, for a table that gives its days. */
export function hoursLabel(words, segment) {
  if (isPosting(segment)) return postingHours(words, segment);
  if (!segment.daily && segment.firstDay !== segment.lastDay) {
    return `${kstTime(segment.start)} → ${closingTime(segment.end)}`;
  }
  const [first, last] = [segment.firstDay, segment.lastDay].map((day) =>
    spansOn(segment, day)
      .map((span) => spanLabel(words, segment, span))
      .join(', '),
  );
  return first === last ? first : words.t('schedule.withLastDay', { first, last });
}

export function whenLabel(words, segment) {
  const days = words.format.dayRange(segment.firstDay, segment.lastDay);
  return segment.isWholeDay ? days : `${days} ${hoursLabel(words, segment)}`;
}

/** What a screen reader says of a complex's line. */
export const spokenLine = (words, complex, segments) =>
  segments
    .map((segment) => `${stageLabel(words, segment, complex)} ${whenLabel(words, segment)}`)
    .join('. ');

/** How a day's slots stand: to come, open now, on a break between two, or ended. */
export function dayStatus({ t }, segment, day, now) {
  const today = kstDay(now);
  if (isPosting(segment)) {
    if (now < segment.start) return t('schedule.toCome');
    if (now >= segment.over) return t('schedule.wasPosted');
    return t(segment.hours === 'assumed' ? 'schedule.today' : 'schedule.postedNow');
  }
  if (day !== today) return t(day < today ? 'schedule.over' : 'schedule.toCome');
  if (segment.payment) return t('payment.dueToday');
  const spans = spansOn(segment, day);
  const next = spans.find(({ end }) => now < end);
  if (!spans.length) return t('schedule.shut');
  if (segment.hours === 'assumed') {
    return t(next && now < segment.due ? 'schedule.today' : 'schedule.mayBeOpen');
  }
  if (!next) return t('schedule.over');
  if (now >= next.start) return t('schedule.openNow');
  if (next === spans[0]) return t('schedule.toCome');
  return t('schedule.onBreak', { time: kstTime(next.start) });
}

/** A caution to print under a day's bar, or null. */
export function dayNote({ t }, segment, day) {
  if (isPosting(segment)) return null;
  if (segment.due < segment.end) return t('schedule.mayCloseAtNoon');
  if (segment.hours === 'assumed') return t('schedule.notPublished');
  return segment.hours === 'standard' && isDayOff(day) ? t('schedule.dayOff') : null;
}
