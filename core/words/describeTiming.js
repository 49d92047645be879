// The one place where a deadline is put into words, for screens, notifications and calendar files.
// It never claims more than is known: an hour that is only assumed is never given as a fact.
import { isPosting } from '../records/index.js';
import { winnerPhase } from '../schedule/index.js';
import { DAY, closingTime, kstDay, kstTime } from '../time/index.js';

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

/** `countdown` is "D-3" or "4 h 18 m", and `countdownTo` says to what: "closes in 4 h 18 m". */
function counting({ t, format }, edge, now, target, day = kstDay(target)) {
  const countdown = format.countdown(now, target, day);
  const unit = day === kstDay(now) ? 'hours' : 'days';
  return { countdown, countdownTo: t(`schedule.countdown.${edge}.${unit}`, { countdown }) };
}

const inWords = (countdown, countdownTo = countdown) => ({ countdown, countdownTo });

function postingTiming(words, say, segment, now, style) {
  const { t, format } = words;
  const { start, hours, firstDay } = segment;
  const phase = winnerPhase(segment, now);
  const count = {
    ahead: () => counting(words, 'posted', now, start),
    tonight: () => counting(words, 'posted', now, start, kstDay(now)),
    today: () => inWords(t('schedule.today'), t('schedule.countdown.posted.today')),
    posted: () => inWords(t('schedule.postedNow')),
    past: () => inWords(t('schedule.wasPosted')),
  }[phase]();
  if (hours === 'assumed') {
    return { when: t('schedule.postedSometime', { day: say.day(firstDay) }), ...count };
  }
  if (phase === 'tonight') {
    const when = `${format.day(firstDay)} ${say.clock('00:00')}`;
    const key = style === 'brief' ? 'schedule.postedThatNight' : 'schedule.postedTonight';
    return { when: t(key, { when }), ...count };
  }
  const key = now === start ? 'schedule.justPosted' : 'schedule.posted';
  return { when: t(key, { when: say.when(firstDay, kstTime(start)) }), ...count };
}

/** For what is due on a day, at no known hour. */
function wholeDayTiming({ t, format }, say, { start, firstDay, payment }, now) {
  const day = say.day(firstDay);
  const isToday = firstDay === kstDay(now);
  const countdown = isToday ? t('schedule.today') : format.countdown(now, start);
  const countdownTo = isToday ? t('payment.dueToday') : t('payment.countdown', { countdown });
  return {
    when: payment ? t('payment.due', { day }) : t('draw.sometime', { day }),
    deadline: day,
    ...(now >= start + DAY
      ? inWords(t('schedule.over'))
      : inWords(countdown, payment ? countdownTo : countdown)),
    timeLeft: countdown,
    isUrgent: isToday,
  };
}

function appointmentTiming(words, say, { start, firstDay, appointment }, now) {
  const { t, format } = words;
  // The user typed it, so a slip in the year must show.
  const isOtherYear = firstDay.slice(0, 4) !== kstDay(now).slice(0, 4);
  const when = (isOtherYear ? STYLES.dated(format) : say).when(firstDay, kstTime(start));
  return {
    when: appointment.isPrinted ? t('draw.entryBy', { when }) : when,
    deadline: when,
    ...counting(words, 'begins', now, start),
    timeLeft: t('schedule.timeLeft', { time: format.duration(start - now) }),
    isUrgent: firstDay === kstDay(now),
  };
}

function statedTiming(words, say, { start, due, firstDay, lastDay }, now) {
  const { t, format } = words;
  const { countdown, countdownTo } =
    now < start
      ? counting(words, 'opens', now, start)
      : counting(words, 'closes', now, due, lastDay);
  return {
    opening: t('schedule.opens', { when: say.when(firstDay, kstTime(start)) }),
    deadline: say.when(lastDay, closingTime(due)),
    countdown,
    countdownTo,
    timeLeft: t('schedule.timeLeft', { time: format.duration(due - now) }),
    caution: null,
  };
}

function assumedTiming(words, say, { start, due, firstDay, lastDay }, now) {
  const { t } = words;
  const today = kstDay(now);
  const toClosing =
    lastDay === today ? inWords(t('schedule.lastDay')) : counting(words, 'closes', now, due);
  const toOpening = () =>
    firstDay === today
      ? inWords(t('schedule.today'), t('schedule.countdown.opens.today'))
      : counting(words, 'opens', now, start);
  const { countdown, countdownTo } = now < start ? toOpening() : toClosing;
  return {
    opening: t('schedule.opensSometime', { day: say.day(firstDay) }),
    deadline: say.day(lastDay),
    countdown,
    countdownTo,
    timeLeft: toClosing.countdown,
    caution:
      now >= due
        ? t('schedule.caution.mayBeOpen')
        : t('schedule.caution.mayClose', { time: say.clock(closingTime(due)) }),
  };
}

function closingAt({ t }, { hours, due }, now, when) {
  if (hours !== 'assumed') return t('schedule.closes', { when });
  return now >= due ? t('schedule.mayBeOpen') : t('schedule.mayClose', { when });
}

const closing = (words, say, segment, now) =>
  closingAt(words, segment, now, say.when(segment.lastDay, closingTime(segment.due)));

function windowTiming(words, say, segment, now) {
  const { start, due, over, firstDay, lastDay } = segment;
  const describe = segment.hours === 'assumed' ? assumedTiming : statedTiming;
  const timing = describe(words, say, segment, now);
  const { opening, deadline, countdown, countdownTo, timeLeft, caution } = timing;
  if (now >= over) {
    const when = words.t('schedule.closed', { when: deadline });
    return { when, closes: when, deadline, ...inWords(words.t('schedule.over')) };
  }
  const closes = closing(words, say, segment, now);
  const closesThen =
    firstDay === lastDay ? closingAt(words, segment, now, say.clock(closingTime(due))) : closes;
  return {
    deadline,
    countdown,
    countdownTo,
    timeLeft,
    caution,
    when: now < start ? opening : closes,
    closes,
    sentence: now <= start ? `${opening}, ${closesThen}` : closes,
    isUrgent: now >= start && lastDay === kstDay(now),
  };
}

function chooseTiming(segment) {
  if (segment.isWholeDay) return wholeDayTiming;
  if (segment.appointment) return appointmentTiming;
  return isPosting(segment) ? postingTiming : windowTiming;
}

/**
 * Where a segment stands at `now`, in one of STYLES.
 * - `when`: its next instant, as in "opens tomorrow (Thu 7 Jan) 09:00". `sentence` adds the
 *   closing to an opening, and `closes` is the closing alone.
 * - `countdown` runs to that instant. Where `when` is not beside it, show `countdownTo`.
 * - `timeLeft` runs to the `deadline` ("Wed 27 Jan 17:00"), and `caution` goes with an assumed one.
 */
export function describeTiming(words, segment, now, style = 'relative') {
  const say = STYLES[style](words.format, kstDay(now));
  const describe = chooseTiming(segment);
  const timing = describe(words, say, segment, now, style);
  return { sentence: timing.when, isUrgent: false, caution: null, ...timing };
}

/** A window's closing, or another step's time, for text that is read on any day: as from well before. */
export function describeFromAfar(words, segment) {
  const now = segment.start - 7 * DAY;
  const say = STYLES.dated(words.format);
  const describe = chooseTiming(segment);
  return describe === windowTiming
    ? closing(words, say, segment, now)
    : describe(words, say, segment, now).when;
}
