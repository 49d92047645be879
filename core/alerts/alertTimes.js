// When each kind of stage alerts. A moment is `{eventType, offset, at, needs}`, where `needs` names
// the global switch that it follows.
import { distinct } from '../collections.js';
import { slotsOf, spansOn } from '../schedule/index.js';
import { DAY, HOUR, addDays, closingDay, eachDay, kstDay, kstInstant } from '../time/index.js';

const DAYS_AT_EACH_END = 3;

const nineOClock = (day) => kstInstant(day) + 9 * HOUR;

const dayBefore = (eventType, day) => ({
  eventType,
  offset: 'dayBefore',
  at: nineOClock(day) - DAY,
  needs: 'dayBeforeOn',
});
const atEnd = (eventType, at) => ({ eventType, offset: 'atEnd', at, needs: 'atEndOn' });
const onTheDay = (eventType, at, needs) => ({ eventType, offset: 'onTheDay', at, needs });

/** When a segment first opens and last closes. Its slots, then its daily hours, know best. */
export function windowOf(segment) {
  const { daily, start, end, firstDay, lastDay } = segment;
  const slots = slotsOf(segment);
  if (slots.length) {
    return {
      opens: Math.min(...slots.map((slot) => slot.start)),
      closes: Math.max(...slots.map((slot) => slot.end)),
    };
  }
  if (!daily) return { opens: start, closes: end };
  return {
    opens: Math.max(start, kstInstant(firstDay, daily.open)),
    closes: Math.min(end, kstInstant(lastDay, daily.close)),
  };
}

export function applicationMoments({ hours }, { opens, closes }) {
  const firstDay = kstDay(opens);
  return [
    dayBefore('appStart', firstDay),
    atEnd('appStart', hours === 'assumed' ? nineOClock(firstDay) : opens),
    dayBefore('appEnd', closingDay(closes)),
    atEnd('appEnd', closes - HOUR),
  ];
}

/** For documents or a contract. An hour is too little to turn up, so the last day starts with one. */
export function dutyMoments({ stage }, { opens, closes }) {
  const eventType = stage === 'contract' ? 'contractStart' : 'documents';
  const lastMorning = nineOClock(closingDay(closes));
  return [
    dayBefore(eventType, kstDay(opens)),
    ...(lastMorning < closes - HOUR ? [onTheDay(`${stage}LastDay`, lastMorning, 'atEndOn')] : []),
    atEnd(eventType, closes - HOUR),
  ];
}

/** A winner's other mornings, up to the last day's: the first and last three of a long period. */
export function winnerDutyMoments(segment) {
  const slots = slotsOf(segment);
  const days = distinct(
    (slots.length ? slots : [segment]).flatMap(({ start, end }) =>
      eachDay(kstDay(start), closingDay(end)),
    ),
  ).sort();
  return days
    .filter((day, index) => index < DAYS_AT_EACH_END || index >= days.length - DAYS_AT_EACH_END)
    .slice(0, -1)
    .map((day) => {
      const closes = spansOn(segment, day).at(-1)?.end ?? Infinity;
      return onTheDay(`${segment.stage}Day`, Math.min(nineOClock(day), closes - HOUR));
    });
}

/** Whether a result is posted as the day begins, which people misread as the end of that day. */
export const isPostedAtMidnight = ({ start, hours }) =>
  hours !== 'assumed' && start === kstInstant(kstDay(start));

/**
 * For winners or a shortlist, `posting` being `{start, hours}`. One whose hour is unknown alerts at
 * 16:00, or an hour before any of `followers` (the instants of what depends on it) on that day.
 */
export function postingMoments(eventType, posting, followers) {
  const day = kstDay(posting.start);
  if (posting.hours !== 'assumed') {
    return [dayBefore(eventType, day), atEnd(eventType, posting.start)];
  }
  const ahead = followers.filter((at) => kstDay(at) === day).map((at) => at - HOUR);
  const at = Math.max(kstInstant(day), Math.min(kstInstant(day, '16:00'), ...ahead));
  return [dayBefore(eventType, day), atEnd(eventType, at)];
}

export function winnerMoments(segment, followers, winnerAlert) {
  const [eve, posted] = postingMoments('winner', segment, followers);
  if (!isPostedAtMidnight(segment)) return [eve, posted];
  const morning = segment.smsAt ?? kstInstant(segment.firstDay, '08:00');
  if (winnerAlert === 'morning') return [eve, atEnd('winner', morning)];
  if (winnerAlert === 'both') return [eve, posted, onTheDay('winnerText', morning, 'atEndOn')];
  return [eve, posted];
}

export const documentsHintMoments = ({ firstDay }) => [
  {
    eventType: 'documentsHint',
    offset: 'dayAfter',
    at: nineOClock(addDays(firstDay, 1)),
    needs: 'dayBeforeOn',
  },
];

export const appointmentMoments = (at) => [
  dayBefore('appointment', kstDay(at)),
  atEnd('appointment', at - HOUR),
];
