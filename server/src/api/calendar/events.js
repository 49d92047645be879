import {
  closingDay,
  closingTime,
  distinct,
  eachDay,
  groupedBy,
  isPosting,
  kstDay,
  kstInstant,
  kstTime,
  workOutMissPenalty,
  spansOn,
  stageLabel,
  toTimeline,
} from '#core';

const dayAndTime = (instant) => `${kstDay(instant)} ${kstTime(instant)}`;

/** Each daily window or slot. What stays open overnight is one window. */
const windowsOf = (segment) =>
  segment.daily
    ? eachDay(segment.firstDay, segment.lastDay).flatMap((day) => spansOn(segment, day))
    : [{ start: segment.start, end: segment.end }];

function notesOn(complex, segment, words) {
  const isAssumed = segment.hours === 'assumed';
  if (isPosting(segment)) {
    return [
      isAssumed ? words.assumedPosting : words.posted(dayAndTime(segment.start)),
      segment.smsAt && words.textMessage(kstTime(segment.smsAt)),
    ];
  }
  const deadline = `${closingDay(segment.end)} ${closingTime(segment.end)}`;
  const isContract = segment.stage === 'contract';
  return [
    isAssumed ? words.mayClose(deadline) : words.closes(deadline),
    isAssumed && words.assumedWindow(kstTime(segment.start), closingTime(segment.end)),
    isContract && words.contractWarning,
    isContract && words.penalties[workOutMissPenalty(complex).kind],
  ];
}

/** A shortlist's alerts carry the id of the item that it travels on. */
const isAbout = (segment, { scheduleItemId, eventType }) =>
  segment.items.some(
    ({ id }) => id === (eventType === 'shortlist' ? `${scheduleItemId}:shortlist` : scheduleItemId),
  );

/** The window that an alert warns of. A day-before alert looks past the day on which it rings. */
function windowFor(windows, { fireAt, offset }) {
  const after = offset === 'dayBefore' ? kstInstant(kstDay(fireAt), '24:00') : fireAt;
  return windows.find(({ end }) => end > after);
}

function timedEvents(segment, alerts) {
  const windows = windowsOf(segment);
  const own = alerts.filter((alert) => isAbout(segment, alert));
  const alertsByWindow = groupedBy(own, (alert) => windowFor(windows, alert));
  return windows.map((window, index) => ({
    // Numbered, not dated, so that a calendar moves the event when its date is corrected.
    key: `${segment.id}:${index + 1}`,
    ...window,
    alarms: distinct(alertsByWindow.get(window)?.map(({ fireAt }) => fireAt)),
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
  ];
  return toTimeline({ complex, items }).segments.flatMap((segment) => {
    const caveat = segment.hours === 'assumed' && words.assumed;
    const summary = [title, stageLabel(words.language, segment, complex), caveat]
      .filter(Boolean)
      .join(' · ');
    const notes = [...notesOn(complex, segment, words), ...footer].filter(Boolean);
    return timedEvents(segment, alerts).map((event) => ({ ...event, summary, notes }));
  });
}
