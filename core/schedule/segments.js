import { distinct } from '../collections.js';
import { APPLICATION_STAGES, UNKNOWN, isApplication, isDuty } from '../records/index.js';
import {
  DAY,
  HOUR,
  addDays,
  closingDay,
  eachDay,
  isDayOff,
  kstDay,
  kstInstant,
  kstIso,
} from '../time/index.js';

/** What each stage asks of the user, in the order that the stages usually come. */
const TASKS = {
  ...Object.fromEntries(APPLICATION_STAGES.map((stage) => [stage, 'apply'])),
  shortlist: 'shortlist',
  winnerAnnounce: 'result',
  documents: 'documents',
  contract: 'sign',
  appointment: 'attend',
  payment: 'pay',
  [UNKNOWN]: 'deadline',
};
const STAGE_ORDER = Object.keys(TASKS);

const EARLIEST_ONE_DAY_CLOSE = '12:00';

export const stageOrder = ({ stage }) => STAGE_ORDER.indexOf(stage) + 1;

/** The routes carry a shortlist on another stage's item. From here on it is a stage. */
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
  const start = Date.parse(startAt);
  const end = Date.parse(endAt);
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
  const item = items[0];
  const slots = readSlots(item);
  const daily = item.dailyWindowStart
    ? { open: item.dailyWindowStart, close: item.dailyWindowEnd }
    : null;
  const { start, end } = outerBounds(item, slots, daily);
  const lastDay = closingDay(end);
  const hours = item.hours ?? 'standard';
  const firstDay = kstDay(start);
  const smsAt = item.smsAt ? Date.parse(item.smsAt) : null;
  const mayCloseAtNoon = hours === 'assumed' && item.stage === 'contract' && firstDay === lastDay;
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
    // When to act by. A one-day contract has been known to close at noon.
    due: mayCloseAtNoon ? kstInstant(lastDay, EARLIEST_ONE_DAY_CLOSE) : end,
    firstDay,
    lastDay,
    hours,
    daily,
    slots,
    channel: item.channel ?? null,
    page: item.page ?? null,
    // The text message is named only where it follows the posting.
    smsAt: smsAt > start ? smsAt : null,
    audiences: distinct(items.map(({ audience }) => audience).filter(Boolean)),
    isSplit: false,
  };
}

const continues = (earlier, later) =>
  later.stage === earlier.stage &&
  isDuty(later) &&
  later.channel === earlier.channel &&
  String(later.audiences) === String(earlier.audiences) &&
  later.start >= earlier.end &&
  eachDay(addDays(earlier.lastDay, 1), addDays(later.firstDay, -1)).every(isDayOff);

function joined(earlier, later) {
  const parts = [earlier, later];
  const hours = parts.some((part) => part.hours === 'assumed') ? 'assumed' : later.hours;
  const daily = earlier.daily &&
    later.daily && {
      open: [earlier.daily.open, later.daily.open].sort()[0],
      close: [earlier.daily.close, later.daily.close].sort()[1],
    };
  const slots = parts.flatMap((part) =>
    part.slots.length
      ? part.slots
      : eachDay(part.firstDay, part.lastDay).flatMap((day) => spansOn(part, day)),
  );
  const { end, lastDay } = later;
  const over = hours === 'assumed' ? kstInstant(lastDay) + DAY : end;
  const items = [...earlier.items, ...later.items];
  return { ...earlier, items, end, due: end, over, lastDay, hours, daily, slots };
}

/** Periods that follow one another in one channel, as when the last day closes early, are one. */
function withContinuationsJoined(segments) {
  const kept = [];
  for (const segment of segments) {
    const index = kept.findLastIndex((earlier) => continues(earlier, segment));
    if (index < 0) kept.push(segment);
    else kept[index] = joined(kept[index], segment);
  }
  return kept;
}

const hasSameTimes = (one, other) =>
  one.stage === other.stage &&
  one.startAt === other.startAt &&
  one.endAt === other.endAt &&
  one.dailyWindowEnd === other.dailyWindowEnd &&
  one.channel === other.channel;

/** A complex has so few items that comparing them costs less than a key for each. */
function groupedByTimes(items) {
  const groups = [];
  items.forEach((item) => {
    const group = groups.find((others) => hasSameTimes(others[0], item));
    if (group) group.push(item);
    else groups.push([item]);
  });
  return groups;
}

const isStageShared = (segment, segments) =>
  segments.some((other) => other.stage === segment.stage && other !== segment);

/**
 * One complex's items as they are drawn and alerted, in order: items of the same stage and times
 * become one segment. `isSplit` says that the stage has other times too, so a label must name
 * the segment's audiences.
 */
export function toSegments(items) {
  const shortlists = items.filter((item) => item.shortlistAt).map(shortlistItem);
  const parts = groupedByTimes(items.concat(shortlists))
    .map(toSegment)
    .sort((a, b) => a.start - b.start || stageOrder(a) - stageOrder(b));
  if (!parts.some((part) => isStageShared(part, parts))) return parts;
  const segments = withContinuationsJoined(parts);
  for (const segment of segments) segment.isSplit = isStageShared(segment, segments);
  return segments;
}

/** The segments that a shortlist was published with: the documents, where they have dates. */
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
  if (now >= segment.due) return 'maybeOpen';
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

export const withTask = (segments, ...tasks) => segments.filter(({ task }) => tasks.includes(task));
