import {
  DAY,
  HOUR,
  closingDay,
  closingTime,
  distinct,
  eachDay,
  kstDay,
  kstInstant,
  kstTime,
  missPenaltyOf,
  segmentsOf,
  spansOn,
} from '#core';

const dayAndTime = (instant) => `${kstDay(instant)} ${kstTime(instant)}`;

/** Each daily window or slot. What stays open overnight is one window. */
const windowsOf = (segment) =>
  segment.daily
    ? eachDay(segment.firstDay, segment.lastDay).flatMap((day) => spansOn(segment, day))
    : [{ start: segment.start, end: segment.end }];

function stageLabel(complex, segment, words) {
  const isElsewhere = segment.isApplication && complex.applySite !== 'applyhome';
  const isEveryonesWindow = !segment.isSplit && !isElsewhere;
  const audiences = isEveryonesWindow ? [] : segment.audiences;
  const qualifiers = [
    ...audiences.map((name) =>
      Object.hasOwn(words.audiences, name) ? words.audiences[name] : name,
    ),
    words.channels[segment.channel],
  ].filter(Boolean);
  const stage = isElsewhere ? words.application : words.stages[segment.stage];
  return qualifiers.length ? `${stage} (${qualifiers.join(', ')})` : stage;
}

const postingNote = (start, isAssumed, words) =>
  isAssumed ? words.assumedPosting : words.posted(dayAndTime(start));

function notesOn(complex, segment, words) {
  const isAssumed = segment.hours === 'assumed';
  if (segment.stage === 'winnerAnnounce') {
    return [
      postingNote(segment.start, isAssumed, words),
      segment.smsAt && words.textMessage(kstTime(segment.smsAt)),
    ];
  }
  const deadline = `${closingDay(segment.end)} ${closingTime(segment.end)}`;
  const isContract = segment.stage === 'contract';
  return [
    isAssumed ? words.mayClose(deadline) : words.closes(deadline),
    isAssumed && words.assumedWindow(kstTime(segment.start), closingTime(segment.end)),
    isContract && words.contractWarning,
    isContract && words.penalties[missPenaltyOf(complex).kind],
  ];
}

function shortlistEvent({ id, shortlistAt, items }, words) {
  const isAssumed = items[0].shortlistHours === 'assumed';
  return {
    key: `${id}:shortlist`,
    start: shortlistAt,
    end: shortlistAt + (isAssumed ? DAY : HOUR),
    label: words.shortlist,
    isAssumed,
    notes: [postingNote(shortlistAt, isAssumed, words)],
  };
}

/** The event that an alert is about: a day-before alert looks past the day on which it rings. */
function eventFor(events, { fireAt, offset }) {
  const after = offset === 'dayBefore' ? kstInstant(kstDay(fireAt), '24:00') : fireAt;
  return events.find(({ end }) => end > after);
}

function segmentEvents(complex, segment, alerts, words) {
  const shared = {
    label: stageLabel(complex, segment, words),
    isAssumed: segment.hours === 'assumed',
    notes: notesOn(complex, segment, words).filter(Boolean),
  };
  const events = [
    ...(segment.shortlistAt ? [shortlistEvent(segment, words)] : []),
    // Numbered, not dated, so that a calendar moves the event when its date is corrected.
    ...windowsOf(segment).map((span, index) => ({
      key: `${segment.id}:${index + 1}`,
      ...span,
      ...shared,
    })),
  ];
  const own = alerts.filter((alert) => segment.items.some(({ id }) => id === alert.scheduleItemId));
  const placed = own.map((alert) => ({ fireAt: alert.fireAt, event: eventFor(events, alert) }));
  return events.map((event) => ({
    ...event,
    alarms: distinct(placed.filter((alarm) => alarm.event === event).map(({ fireAt }) => fireAt)),
  }));
}

/** One complex's events, as `{key, start, end, summary, notes, alarms}`. */
export function eventsOf({ complex, items, alerts }, words) {
  const tags = [complex.sample && words.sample, complex.status === 'cancelled' && words.cancelled];
  const title = [...tags.filter(Boolean).map((tag) => `[${tag}]`), complex.name].join(' ');
  const footer = [
    words.statuses[complex.status],
    words.asOf(dayAndTime(Date.parse(complex.updatedAt))),
    complex.announcementUrl,
  ].filter(Boolean);
  return segmentsOf(items)
    .flatMap((segment) => segmentEvents(complex, segment, alerts, words))
    .map(({ label, isAssumed, notes, ...event }) => ({
      ...event,
      summary: [title, label, ...(isAssumed ? [words.assumed] : [])].join(' · '),
      notes: [...notes, ...footer],
    }));
}
