// An alert is worded from where its stage stands at some instant, so one set of sentences serves a
// notification, the list of those to come, and the catch-up list days later.
import { alertType } from '../alerts/index.js';
import { spansOn, workOutMissPenalty } from '../schedule/index.js';
import { personalSegments } from '../steps/index.js';
import { kstDay, kstTime } from '../time/index.js';
import { conditionFor, onCondition } from './conditions.js';
import { describeTiming } from './describeTiming.js';
import { describeConflict, drawCost } from './describeWinning.js';
import { stageLabel } from './stageLabel.js';

/** "A", or "A and 2 more". */
export const firstAndMore = ({ t }, [first, ...rest]) =>
  rest.length ? t('message.several', { first: first.name, count: rest.length }) : first.name;

/** The contract-miss warning in one sentence. */
export function missWarning({ t }, complex) {
  const { kind, years } = workOutMissPenalty(complex);
  return years ? t('message.miss.restrictedYears', { count: years }) : t(`message.miss.${kind}`);
}

function textMessageNote({ t }, { smsAt }, now) {
  if (smsAt === null) return null;
  return t(now < smsAt ? 'message.note.textFollows' : 'message.note.textSent', {
    time: kstTime(smsAt),
  });
}

/** On a day before the last, the hours in which to turn up. */
function todaysHours({ t, format }, segment, now) {
  const today = kstDay(now);
  if (!segment.daily || segment.hours === 'assumed' || today === segment.lastDay) return null;
  const spans = spansOn(segment, today).filter(({ end }) => now < end);
  const hours = spans.map(format.hours).join(', ');
  return hours && t('message.note.todaysHours', { hours: format.zoned(hours) });
}

/** What goes with a segment's times wherever they are read outside the complex's own page. */
export function segmentNotes(
  words,
  segment,
  { timeline: { complex }, progress, clash, conflict },
  now,
) {
  const { t } = words;
  const forReserve =
    (progress.status === 'reserve' || progress.isAllotted) && t('message.note.reserve');
  const notes = {
    apply: () => [
      clash && t('message.note.clash', { others: firstAndMore(words, clash.others) }),
      conflict && describeConflict(words, conflict).title,
    ],
    result: () => [textMessageNote(words, segment, now)],
    documents: () => [todaysHours(words, segment, now), forReserve, t('message.note.documents')],
    sign: () => [todaysHours(words, segment, now), forReserve, missWarning(words, complex)],
    attend: () => [
      segment.appointment.kind === 'contract' && missWarning(words, complex),
      segment.appointment.kind === 'draw' &&
        progress.status === 'reserve' &&
        drawCost(words, complex),
    ],
    pay: () => [t('payment.note')],
  };
  return (notes[segment.task]?.() ?? []).filter(Boolean);
}

function alertSegment({ segmentId }, star) {
  const isIt = ({ id }) => id === segmentId;
  return star.timeline.segments.find(isIt) ?? personalSegments(star.timeline, star).find(isIt);
}

/**
 * `{line, notes, stage}` for an alert, as it reads at `asOf`. `star` is `{timeline, progress, terms, clash, conflict}`.
 * It never holds anything from the profile.
 */
export function describeAlert(words, alert, star, { asOf, style }) {
  const { t } = words;
  const { sentence, note } = alertType(alert);
  if (sentence) {
    const condition = star.progress.status === 'won' ? 'yours' : 'ifWon';
    const line = onCondition(words, condition, t(`message.${sentence}`));
    return { line, notes: [], stage: t('schedule.stage.documents') };
  }
  const segment = alertSegment(alert, star);
  const label = stageLabel(words, segment, star.timeline.complex);
  const condition = conditionFor(segment, star);
  const isLastDutyDay =
    ['documents', 'sign'].includes(segment.task) &&
    segment.lastDay === kstDay(asOf) &&
    segment.start < asOf &&
    asOf < segment.due;
  const text = [
    isLastDutyDay && t('message.lastDay'),
    describeTiming(words, segment, asOf, style).sentence,
  ];
  return {
    line: onCondition(words, condition, `${label}: ${text.filter(Boolean).join(', ')}`),
    notes:
      segment.isApplication && asOf >= segment.over
        ? []
        : [
            ...(note ? [t(`message.note.${note}`)] : []),
            ...segmentNotes(words, segment, star, asOf),
          ],
    stage: label.split(' · ')[0],
  };
}
