import { distinct, groupedBy } from '../collections.js';
import { isPosting } from '../records/index.js';
import { NO_PROGRESS, spansOn } from '../schedule/index.js';
import { eachDay, kstDay, kstInstant, kstTime } from '../time/index.js';
import { describeTiming, segmentNotes, stageLabel } from '../words/index.js';

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** Each daily window or slot. What stays open overnight is one window. */
const openWindows = (segment) =>
  segment.daily
    ? eachDay(segment.firstDay, segment.lastDay).flatMap((day) => spansOn(segment, day))
    : [{ start: segment.start, end: segment.end }];

function timingNotes(words, segment, star) {
  // A file is read on any day, so it is worded as from before everything.
  const { closes, when } = describeTiming(words, segment, 0, 'dated');
  const isAssumedWindow = segment.hours === 'assumed' && !isPosting(segment);
  return [
    capitalised(closes ?? when),
    isAssumedWindow &&
      words.t('calendarFile.assumedWindow', { hours: words.format.hours(segment) }),
    ...segmentNotes(words, segment, star, 0),
  ];
}

/** The window that an alert warns of. A day-before alert looks past the day on which it rings. */
function windowFor(windows, { fireAt, offset }) {
  const at = Date.parse(fireAt);
  const after = offset === 'dayBefore' ? kstInstant(kstDay(at), '24:00') : at;
  return windows.find(({ end }) => end > after);
}

function timedEvents(segment, alerts) {
  const windows = openWindows(segment);
  const own = alerts.filter(({ segmentId }) => segmentId === segment.id);
  const alertsByWindow = groupedBy(own, (alert) => windowFor(windows, alert));
  return windows.map((window, index) => ({
    // Numbered, not dated, so that a calendar moves the event when its date is corrected.
    key: `${segment.id}:${index + 1}`,
    ...window,
    alarms: distinct(alertsByWindow.get(window)?.map(({ fireAt }) => Date.parse(fireAt))),
  }));
}

/** One complex's events, as `{key, start, end, summary, notes, alarms}`. */
export function listEvents(words, timeline, alerts) {
  const { t, format } = words;
  const { complex, segments } = timeline;
  const isCancelled = complex.status === 'cancelled';
  const tags = [complex.sample && 'sample', isCancelled && 'cancelled'].filter(Boolean);
  const title = [...tags.map((tag) => `[${t(`calendarFile.${tag}`)}]`), complex.name].join(' ');
  const updatedAt = Date.parse(complex.updatedAt);
  const footer = [
    complex.status !== 'listed' && t(`schedule.status.${complex.status}`),
    t('calendarFile.asOf', {
      when: format.zoned(`${format.dayWithYear(kstDay(updatedAt))} ${kstTime(updatedAt)}`),
    }),
    complex.announcementUrl,
  ];
  return segments.flatMap((segment) => {
    const caveat = segment.hours === 'assumed' && t('calendarFile.assumed');
    const summary = [title, stageLabel(words, segment, complex), caveat]
      .filter(Boolean)
      .join(' · ');
    const star = { timeline, progress: NO_PROGRESS };
    const notes = [...timingNotes(words, segment, star), ...footer].filter(Boolean);
    return timedEvents(segment, alerts).map((event) => ({ ...event, summary, notes }));
  });
}
