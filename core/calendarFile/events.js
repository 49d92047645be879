import { eachOwedAlert } from '../alerts/index.js';
import { distinct } from '../collections.js';
import { isPosting } from '../records/index.js';
import { foldDays, openDays, spansOn } from '../schedule/index.js';
import { NO_PROGRESS, listSteps } from '../steps/index.js';
import { kstDay, kstInstant, kstTime } from '../time/index.js';
import { WATCH_EVENTS } from '../watch/index.js';
import { describeFromAfar, segmentNotes, stageLabel } from '../words/index.js';

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** Each daily window or slot. What stays open overnight is one window. */
function openWindows(segment) {
  if (segment.slots.length) return segment.slots;
  if (!segment.daily) return [segment];
  return [].concat(...openDays(segment).map((day) => spansOn(segment, day)));
}

/** `{windows, hidden}`: those that get an event, numbered among all, and how many days were folded. */
function shownWindows(segment, now) {
  const all = openWindows(segment).map(({ start, end }, at) => ({ start, end, number: at + 1 }));
  const folded = segment.daily && all.length > 1 && foldDays(segment, kstDay(now));
  if (!folded?.hidden) return { windows: all, hidden: 0 };
  const shown = folded.leading.concat(folded.last);
  return {
    windows: all.filter(({ start }) => shown.includes(kstDay(start))),
    hidden: folded.hidden,
  };
}

/** The window that an alert warns of. A day-before alert looks past the day on which it rings. */
function windowFor(windows, { at, offset }) {
  const after = offset === 'dayBefore' ? kstInstant(kstDay(at), '24:00') : at;
  return windows.find(({ start, end }) => end > after || start === after);
}

function listNotes(words, segment, star, hiddenDays) {
  const { t, format } = words;
  const isAssumedWindow = segment.hours === 'assumed' && !isPosting(segment);
  return [
    capitalised(describeFromAfar(words, segment)),
    isAssumedWindow && t('calendarFile.assumedWindow', { hours: format.hours(segment) }),
    hiddenDays > 0 && t('calendarFile.folded', { count: hiddenDays }),
  ].concat(segmentNotes(words, segment, star, 0));
}

const EVERY_SWITCH = { enabledEvents: WATCH_EVENTS };

/** Every alert that the steps can give, past ones included: a calendar has switches of its own. */
function everyAlert({ segments }, user, winnerAlert) {
  const alerts = [];
  const settings = { dayBeforeOn: true, atEndOn: true, winnerAlert };
  eachOwedAlert(
    { watchItem: EVERY_SWITCH, segments, user, settings, now: 0 },
    (segment, type, at) => alerts.push({ segmentId: segment.id, offset: type.offset, at }),
  );
  return alerts.sort((a, b) => a.at - b.at);
}

/**
 * The events for one complex's steps, as `writeCalendar` takes them. `isWanted(step)` chooses among
 * those that the user has not ruled out, and `revision` rises when the complex changes.
 */
export function listEvents(words, timeline, options) {
  const {
    progress = NO_PROGRESS,
    terms,
    winnerAlert,
    isWanted = () => true,
    revision = 0,
    now,
  } = options;
  const { t, format } = words;
  const { complex } = timeline;
  const isCancelled = complex.status === 'cancelled';
  const tags = [complex.sample && 'sample', isCancelled && 'cancelled'].filter(Boolean);
  const title = [...tags.map((tag) => `[${t(`calendarFile.${tag}`)}]`), complex.name].join(' ');
  const stamp = Date.parse(complex.updatedAt);
  const footer = [
    complex.status !== 'listed' && t(`schedule.status.${complex.status}`),
    t('calendarFile.asOf', {
      when: format.zoned(`${format.dayWithYear(kstDay(stamp))} ${kstTime(stamp)}`),
    }),
    complex.announcementUrl,
  ];
  const alerts = isCancelled ? [] : everyAlert(timeline, { progress, terms }, winnerAlert);
  const events = [];

  function addEvents({ segment }) {
    const caveat = segment.hours === 'assumed' && t('calendarFile.assumed');
    const summary = [title, stageLabel(words, segment, complex), caveat]
      .filter(Boolean)
      .join(' · ');
    const { windows, hidden } = shownWindows(segment, now);
    const notes = listNotes(words, segment, { timeline, progress }, hidden)
      .concat(footer)
      .filter(Boolean);
    const own = alerts.filter(({ segmentId }) => segmentId === segment.id);
    // Only a schedule item's id names its complex.
    const ownerPrefix = segment.appointment || segment.payment ? `${complex.id}:` : '';
    for (const window of windows) {
      const ringing = own.filter((alert) => windowFor(windows, alert) === window);
      events.push({
        // Numbered, not dated, so that a calendar moves the event when its date is corrected.
        key: `${ownerPrefix}${segment.id}:${window.number}`,
        start: window.start,
        end: window.end,
        notes,
        alarms: distinct(ringing.map(({ at }) => at)),
        summary,
        stamp,
        revision,
        isCancelled,
      });
    }
  }
  listSteps(timeline, { progress, terms }, now)
    .filter((step) => step.role !== 'done' && isWanted(step))
    .forEach(addEvents);
  return events;
}
