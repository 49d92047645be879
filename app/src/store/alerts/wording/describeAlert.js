// An alert is worded from where its stage stands at some instant, so one set of sentences serves a
// notification, the list of those to come, and the catch-up list days later.
import {
  addDays,
  alertKind,
  closingDay,
  closingTime,
  isPostedAtMidnight,
  kstDay,
  kstTime,
  workOutMissPenalty,
  spansOn,
  windowOf,
} from '@aptcal/core';

/**
 * How to write days and times for a reader at `asOf`. A notification always says KST, since the
 * phone may travel after it is set. A `brief` row stands beside its own date, so it leaves both out.
 */
function phrasing(words, asOf, isBrief) {
  const { t, format } = words;
  const today = kstDay(asOf);
  function day(value) {
    if (value === today && !isBrief) return t('alerts.when.today');
    const isTomorrow = value === addDays(today, 1) && !isBrief;
    return isTomorrow ? t('alerts.when.tomorrow', { day: format.day(value) }) : format.day(value);
  }
  const clock = (time) => (isBrief ? time : `${time} KST`);
  const when = (value, time) =>
    isBrief && value === today ? time : `${day(value)} ${clock(time)}`;
  const instant = (at) => when(kstDay(at), kstTime(at));
  return { ...words, isBrief, asOf, today, day, clock, when, instant };
}

function windowText({ t, asOf, today, day, clock, when }, segment) {
  const { opens, closes } = windowOf(segment);
  const [firstDay, lastDay] = [kstDay(opens), closingDay(closes)];
  const isAssumed = segment.hours === 'assumed';
  const closing = (text) => t(isAssumed ? 'schedule.mayClose' : 'schedule.closes', { when: text });
  const deadline = closing(when(lastDay, closingTime(closes)));

  if (asOf <= opens) {
    const opening = isAssumed
      ? t('alerts.line.opensSometime', { day: day(firstDay) })
      : t('schedule.opens', { when: when(firstDay, kstTime(opens)) });
    return [opening, firstDay === lastDay ? closing(clock(closingTime(closes))) : deadline];
  }
  if (asOf >= closes && isAssumed) return [t('schedule.mayBeOpen')];
  if (today === lastDay) return [!segment.isApplication && t('alerts.line.lastDay'), deadline];
  const todayEnds = segment.daily && !isAssumed && spansOn(segment, today).at(-1)?.end;
  return [
    todayEnds > asOf && t('alerts.line.openUntil', { when: when(today, closingTime(todayEnds)) }),
    deadline,
  ];
}

function postingText({ t, format, isBrief, asOf, today, day, clock, instant }, posting) {
  const { start, hours } = posting;
  if (hours === 'assumed') return t('alerts.line.postedSometime', { day: day(kstDay(start)) });
  if (isPostedAtMidnight(posting) && kstDay(start) === addDays(today, 1)) {
    return t(`alerts.line.${isBrief ? 'thatNight' : 'tonight'}`, {
      when: `${format.day(kstDay(start))} ${clock('00:00')}`,
    });
  }
  if (asOf === start) return `${t('alerts.line.postedNow')} (${instant(start)})`;
  return t('schedule.posted', { when: instant(start) });
}

function textMessageNote({ t, asOf }, { smsAt, start }) {
  if (smsAt === null || smsAt < start) return null;
  return t(asOf < smsAt ? 'alerts.note.textFollows' : 'alerts.note.textSent', {
    time: kstTime(smsAt),
  });
}

function penaltyNote(t, complex) {
  const { kind, years } = workOutMissPenalty(complex);
  return years ? t('alerts.note.restrictedYears', { count: years }) : t(`alerts.note.${kind}`);
}

/** "A", or "A and 2 more". */
export const namesOf = (t, [first, ...rest]) =>
  rest.length ? t('alerts.several', { first: first.name, count: rest.length }) : first.name;

function describeWindow(say, segment, { timeline: { complex, segments }, progress, clash }) {
  const { t } = say;
  const label = say.stageLabel(segment, complex);
  const text = windowText(say, segment).filter(Boolean).join(', ');
  if (segment.isApplication) {
    const others = clash && namesOf(t, clash.others);
    return { label, text, notes: [others && t('alerts.note.clash', { others })] };
  }
  const isBeforeWinners = segments.some(
    ({ stage, start }) => stage === 'winnerAnnounce' && start >= segment.end,
  );
  const isContract = segment.stage === 'contract';
  const needsShortlist = !isContract && (isBeforeWinners || segment.shortlistAt !== null);
  return {
    label,
    text,
    condition: progress.status !== 'won' && (needsShortlist ? 'ifShortlisted' : 'ifWon'),
    notes: [
      progress.status === 'reserve' && t('alerts.note.reserve'),
      isContract ? penaltyNote(t, complex) : t('alerts.note.documents'),
    ],
  };
}

const DESCRIBERS = {
  window: describeWindow,
  winners: (say, segment, { timeline }) => ({
    label: say.stageLabel(segment, timeline.complex),
    text: postingText(say, segment),
    notes: [textMessageNote(say, segment)],
  }),
  shortlist: (say, { shortlistAt, items }) => ({
    label: say.t('schedule.stage.shortlist'),
    text: postingText(say, { start: shortlistAt, hours: items[0].shortlistHours }),
  }),
  documentsHint: ({ t }, segment, { progress }) => ({
    text: t('alerts.line.documentsHint'),
    condition: progress.status === 'won' ? 'hint' : 'ifWon',
  }),
  appointment({ t, instant }, segment, { timeline, progress }, alert) {
    const { kind, at } = progress.appointments.find(({ id }) => id === alert.appointmentId);
    return {
      label: t(`schedule.appointment.${kind}`),
      text: instant(Date.parse(at)),
      notes: [kind === 'contract' && penaltyNote(t, timeline.complex)],
    };
  },
};

/**
 * `{line, notes, stage}` for an alert, as it reads at `asOf`. `star` is `{timeline, progress, clash}`.
 * It never holds anything from the profile.
 */
export function describeAlert(words, alert, star, { asOf, isBrief = false }) {
  const { t } = words;
  const kind = alertKind(alert);
  const segment = star.timeline.segments.find(({ id }) => id === alert.scheduleItemId);
  const say = phrasing(words, asOf, isBrief);
  const { label, text, condition, notes = [] } = DESCRIBERS[kind](say, segment, star, alert);
  const line = label ? t('alerts.line.labelled', { label, text }) : text;
  // Mid-sentence, an English label loses its capital.
  const clause = line[0].toLowerCase() + line.slice(1);
  return {
    line: condition ? t(`alerts.line.${condition}`, { text: clause }) : line,
    notes: notes.filter(Boolean),
    stage: label?.split(' · ')[0] ?? t('schedule.stage.documents'),
  };
}
