import { distinct, groupedBy } from '../collections.js';
import { APPLICATION_STAGES, UNKNOWN, isApplication } from '../records/index.js';
import { DAY, HOUR, closingDay, kstDay, kstInstant, kstIso } from '../time/index.js';

/** What each stage asks of the user, in the order that the stages usually come. */
const TASKS = {
  ...Object.fromEntries(APPLICATION_STAGES.map((stage) => [stage, 'apply'])),
  shortlist: 'shortlist',
  winnerAnnounce: 'result',
  documents: 'documents',
  contract: 'sign',
  appointment: 'attend',
  [UNKNOWN]: 'deadline',
};
const STAGE_ORDER = Object.keys(TASKS);

export const stageOrder = ({ stage }) => STAGE_ORDER.indexOf(stage) + 1;

/** The routes carry a shortlist on its documents or winner item. From here on it is a stage. */
const shortlistItem = ({ id, complexId, audience, shortlistAt, shortlistHours }) => ({
  id: `${id}:shortlist`,
  carrierId: id,
  complexId,
  stage: 'shortlist',
  startAt: shortlistAt,
  endAt: kstIso(Date.parse(shortlistAt) + (shortlistHours === 'stated' ? HOUR : DAY)),
  hours: shortlistHours,
  audience,
});

/** When an item first opens and last closes. Its slots, then its daily hours, know best. */
function outerBounds({ startAt, endAt }, slots, daily) {
  if (slots.length) return { start: slots[0].start, end: slots.at(-1).end };
  const [start, end] = [Date.parse(startAt), Date.parse(endAt)];
  if (!daily) return { start, end };
  return {
    start: Math.max(start, kstInstant(kstDay(start), daily.open)),
    end: Math.min(end, kstInstant(closingDay(end), daily.close)),
  };
}

const readSlots = ({ slots = [] }) =>
  slots
    .map((slot) => ({ start: Date.parse(slot.start), end: Date.parse(slot.end) }))
    .sort((a, b) => a.start - b.start);

function toSegment(items) {
  const [item] = items;
  const slots = readSlots(item);
  const daily = item.dailyWindowStart
    ? { open: item.dailyWindowStart, close: item.dailyWindowEnd }
    : null;
  const { start, end } = outerBounds(item, slots, daily);
  const lastDay = closingDay(end);
  const hours = item.hours ?? 'standard';
  const smsAt = item.smsAt ? Date.parse(item.smsAt) : null;
  return {
    id: item.id,
    stage: item.stage,
    task: TASKS[item.stage] ?? TASKS[UNKNOWN],
    isApplication: isApplication(item),
    items,
    start,
    end,
    // Nobody published an assumed closing time, so the stage is over only when its day is.
    over: hours === 'assumed' ? kstInstant(lastDay) + DAY : end,
    firstDay: kstDay(start),
    lastDay,
    hours,
    daily,
    slots,
    channel: item.channel ?? null,
    page: item.page ?? null,
    smsAt,
    audiences: distinct(items.map(({ audience }) => audience).filter(Boolean)),
    isSplit: false,
  };
}

const sameTimesKey = (item) =>
  `${item.stage} ${item.startAt} ${item.endAt} ${item.dailyWindowEnd} ${item.channel}`;

/**
 * One complex's items as they are drawn and alerted, in order: items of the same stage and times
 * become one segment. `isSplit` says that the stage has other times too, so a label must name
 * the segment's audiences.
 */
export function toSegments(items) {
  const shortlists = items.filter((item) => item.shortlistAt).map(shortlistItem);
  const segments = Array.from(
    groupedBy([...items, ...shortlists], sameTimesKey).values(),
    toSegment,
  );
  for (const segment of segments) {
    segment.isSplit = segments.some((other) => other !== segment && other.stage === segment.stage);
  }
  return segments.sort((a, b) => a.start - b.start || stageOrder(a) - stageOrder(b));
}

/** A time that the user was given, as a segment with no length. */
export const appointmentSegment = (appointment) => ({
  ...toSegment([
    {
      id: appointment.id,
      stage: 'appointment',
      startAt: appointment.at,
      endAt: appointment.at,
      hours: 'stated',
    },
  ]),
  lastDay: kstDay(Date.parse(appointment.at)),
  appointment,
});

/** The segments that a shortlist was published with: the documents, or else the winners. */
export const shortlistCarriers = (shortlist, segments) =>
  segments.filter(({ items }) =>
    items.some(({ id }) => shortlist.items.some(({ carrierId }) => carrierId === id)),
  );

/** The stretches of `day` in which the segment is open. */
export function spansOn(segment, day) {
  if (day < segment.firstDay || day > segment.lastDay) return [];
  const midnight = kstInstant(day);
  const { daily, slots } = segment;
  const whole = daily
    ? { start: kstInstant(day, daily.open), end: kstInstant(day, daily.close) }
    : segment;
  return (slots.length ? slots : [whole])
    .filter(({ start, end }) => start < end && start < midnight + DAY && end > midnight)
    .map(({ start, end }) => ({
      start: Math.max(start, midnight),
      end: Math.min(end, midnight + DAY),
    }));
}

/**
 * `upcoming`, `open`, `paused` (between two daily windows or slots), `ended`, or `maybeOpen`:
 * outside an assumed window, on one of its days.
 */
export function stateAt(segment, now) {
  if (now >= segment.over) return 'ended';
  if (now < segment.start) return 'upcoming';
  const spans = spansOn(segment, kstDay(now));
  if (spans.some(({ start, end }) => start <= now && now < end)) return 'open';
  return segment.hours === 'assumed' && now >= spans.at(-1)?.end ? 'maybeOpen' : 'paused';
}

/** Whether a result is posted as the day begins, which people misread as the end of that day. */
export const isPostedAtMidnight = ({ start, hours, firstDay }) =>
  hours !== 'assumed' && start === kstInstant(firstDay);

/** The first and last day of a complex's segments, or null when it has no dates yet. */
export const dayRange = (segments) =>
  segments.length
    ? {
        from: segments[0].firstDay,
        to: segments.reduce((last, { lastDay }) => (lastDay > last ? lastDay : last), ''),
      }
    : null;

export const coveredDays = (items) => dayRange(toSegments(items));
