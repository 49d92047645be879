import { distinct, groupedBy } from '../collections.js';
import { STAGES, isApplication } from '../records/index.js';
import { DAY, closingDay, kstDay, kstInstant } from '../time/index.js';

const instantOrNull = (iso) => (iso ? Date.parse(iso) : null);

const timesOf = (item) =>
  `${item.stage} ${item.startAt} ${item.endAt} ${item.dailyWindowEnd} ${item.channel} ${item.shortlistAt}`;

function toSegment(items) {
  const [item] = items;
  const start = Date.parse(item.startAt);
  const end = Date.parse(item.endAt);
  const lastDay = closingDay(end);
  const hours = item.hours ?? 'standard';
  return {
    id: item.id,
    complexId: item.complexId,
    stage: item.stage,
    isApplication: isApplication(item),
    items,
    start,
    end,
    // Nobody published an assumed closing time, so the stage is over only when its day is.
    over: hours === 'assumed' ? kstInstant(lastDay) + DAY : end,
    firstDay: kstDay(start),
    lastDay,
    hours,
    daily: item.dailyWindowStart
      ? { open: item.dailyWindowStart, close: item.dailyWindowEnd }
      : null,
    channel: item.channel ?? null,
    page: item.page ?? null,
    smsAt: instantOrNull(item.smsAt),
    shortlistAt: instantOrNull(item.shortlistAt),
    audiences: distinct(items.map(({ audience }) => audience).filter(Boolean)),
    isSplit: false,
  };
}

/**
 * One complex's items as they are drawn and alerted, in order: items of the same stage and times
 * become one segment. `isSplit` says that the stage has other times too, so a label must name
 * the segment's audiences.
 */
export function toSegments(items) {
  const segments = Array.from(groupedBy(items, timesOf).values(), toSegment);
  for (const segment of segments) {
    segment.isSplit = segments.some((other) => other !== segment && other.stage === segment.stage);
  }
  return segments.sort(
    (a, b) => a.start - b.start || STAGES.indexOf(a.stage) - STAGES.indexOf(b.stage),
  );
}

/** A documents or contract segment's slots as instants. Other stages have none. */
export const slotsOf = (segment) =>
  (segment.items[0].slots ?? []).map((slot) => ({
    start: Date.parse(slot.start),
    end: Date.parse(slot.end),
  }));

/** The stretches of `day` in which the segment is open. */
export function spansOn(segment, day) {
  if (day < segment.firstDay || day > segment.lastDay) return [];
  const midnight = kstInstant(day);
  const slots = slotsOf(segment);
  const { daily } = segment;
  const whole = daily
    ? { start: kstInstant(day, daily.open), end: kstInstant(day, daily.close) }
    : segment;
  return (slots.length ? slots : [whole])
    .map(({ start, end }) => ({
      start: Math.max(start, midnight),
      end: Math.min(end, midnight + DAY),
    }))
    .filter(({ start, end }) => start < end);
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

/** The first and last day of a complex's items, or null when it has no dates yet. */
export function coveredDays(items) {
  if (!items.length) return null;
  const starts = items.flatMap((item) => [item.startAt, item.shortlistAt ?? item.startAt]);
  return {
    from: kstDay(Math.min(...starts.map(Date.parse))),
    to: closingDay(Math.max(...items.map((item) => Date.parse(item.endAt)))),
  };
}
