// The one place where a deadline is put into words, for screens, notifications and calendar files.
// It never claims more than is known: an hour that is only assumed is never given as a fact.
import { isPosting } from '../records/index.js';
import { isPostedAtMidnight, winnerPhase } from '../schedule/index.js';
import { addDays, closingTime, kstDay, kstTime } from '../time/index.js';

/** How to write a day, and a day with its time, for a reader on `today`. */
const STYLES = {
  // "today 17:30", "tomorrow (Thu 7 Jan) 09:00"
  relative: ({ relativeDay, zoned }, today) => ({
    day: (value) => relativeDay(today, value),
    clock: zoned,
    when: (value, time) => `${relativeDay(today, value)} ${zoned(time)}`,
  }),
  // For a row that stands beside its own date and zone.
  brief: ({ dayFrom }, today) => ({
    day: (value) => dayFrom(today, value),
    clock: (time) => time,
    when: (value, time) => (value === today ? time : `${dayFrom(today, value)} ${time}`),
  }),
  // For text that may be read on any day.
  dated: ({ dayWithYear, zoned }) => ({
    day: dayWithYear,
    clock: zoned,
    when: (value, time) => `${dayWithYear(value)} ${zoned(time)}`,
  }),
};

function postingTiming({ t, format }, say, segment, now, style) {
  const { start, hours, firstDay } = segment;
  const phase = winnerPhase(segment, now);
  const countdown = {
    ahead: format.countdown(now, start),
    tonight: format.duration(start - now),
    today: t('schedule.today'),
    posted: t('schedule.postedNow'),
    past: t('schedule.wasPosted'),
  }[phase];
  const posted = say.when(firstDay, kstTime(start));
  if (hours === 'assumed') {
    return { when: t('schedule.postedSometime', { day: say.day(firstDay) }), countdown };
  }
  if (style !== 'dated' && isPostedAtMidnight(segment) && firstDay === addDays(kstDay(now), 1)) {
    const when = `${format.day(firstDay)} ${say.clock('00:00')}`;
    const key = style === 'brief' ? 'schedule.postedThatNight' : 'schedule.postedTonight';
    return { when: t(key, { when }), countdown };
  }
  const key = now === start ? 'schedule.justPosted' : 'schedule.posted';
  return { when: t(key, { when: posted }), countdown };
}

function appointmentTiming({ t, format }, say, { start, firstDay }, now) {
  const when = say.when(firstDay, kstTime(start));
  return {
    when,
    deadline: when,
    countdown: format.countdown(now, start),
    timeLeft: t('schedule.timeLeft', { time: format.duration(start - now) }),
    isUrgent: firstDay === kstDay(now),
  };
}

function statedTiming({ t, format }, say, segment, now) {
  const { start, end, firstDay, lastDay } = segment;
  const deadline = say.when(lastDay, closingTime(end));
  return {
    opening: t('schedule.opens', { when: say.when(firstDay, kstTime(start)) }),
    closing: (when) => t('schedule.closes', { when }),
    deadline,
    countdown:
      now < start ? format.countdown(now, start) : format.countdown(now, end, segment.lastDay),
    timeLeft: t('schedule.timeLeft', { time: format.duration(end - now) }),
  };
}

function assumedTiming({ t, format }, say, segment, now) {
  const { start, end, firstDay, lastDay } = segment;
  const today = kstDay(now);
  const timeLeft = lastDay === today ? t('schedule.lastDay') : format.countdown(now, end);
  const untilOpening = firstDay === today ? t('schedule.today') : format.countdown(now, start);
  return {
    opening: t('schedule.opensSometime', { day: say.day(firstDay) }),
    closing: (when) => (now >= end ? t('schedule.mayBeOpen') : t('schedule.mayClose', { when })),
    deadline: say.day(lastDay),
    countdown: now < start ? untilOpening : timeLeft,
    timeLeft,
    caution:
      now >= end
        ? t('schedule.caution.mayBeOpen')
        : t('schedule.caution.mayClose', { time: say.clock(closingTime(end)) }),
  };
}

function windowTiming(words, say, segment, now) {
  const { start, end, firstDay, lastDay } = segment;
  const describe = segment.hours === 'assumed' ? assumedTiming : statedTiming;
  const { opening, closing, ...timing } = describe(words, say, segment, now);
  const closes = closing(say.when(lastDay, closingTime(end)));
  const isOneDay = firstDay === lastDay;
  return {
    ...timing,
    when: now < start ? opening : closes,
    closes,
    sentence:
      now <= start
        ? `${opening}, ${isOneDay ? closing(say.clock(closingTime(end))) : closes}`
        : closes,
    isUrgent: now >= start && lastDay === kstDay(now),
  };
}

/**
 * Where a segment stands at `now`, in one of STYLES.
 * - `when`: its next instant, as in "opens tomorrow (Thu 7 Jan) 09:00". `sentence` adds the
 *   closing to an opening, and `closes` is the closing alone.
 * - `countdown` runs to that instant, and `timeLeft` to the `deadline` ("Wed 27 Jan 17:00").
 * - `caution` goes with a deadline whose hour is assumed.
 */
export function describeTiming(words, segment, now, style = 'relative') {
  const say = STYLES[style](words.format, kstDay(now));
  const describe = segment.appointment
    ? appointmentTiming
    : isPosting(segment)
      ? postingTiming
      : windowTiming;
  const timing = describe(words, say, segment, now, style);
  return { sentence: timing.when, isUrgent: false, caution: null, ...timing };
}
