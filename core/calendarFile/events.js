import { planAlerts } from '../alerts/index.js';
import { distinct, groupedBy } from '../collections.js';
import { isPosting } from '../records/index.js';
import { foldDays, openDays, spansOn } from '../schedule/index.js';
import { NO_PROGRESS, listSteps } from '../steps/index.js';
import { DAY, kstDay, kstInstant, kstTime } from '../time/index.js';
import { WATCH_EVENTS } from '../watch/index.js';
import { describeTiming, segmentNotes, stageLabel } from '../words/index.js';

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** Each daily window or slot, numbered. What stays open overnight is one window. */
function openWindows(segment) {
  const { daily, slots, start, end } = segment;
  const byDay = () => openDays(segment).flatMap((day) => spansOn(segment, day));
  const windows = slots.length ? slots : daily ? byDay() : [{ start, end }];
  return windows.map((window, index) => ({ ...window, number: index + 1 }));
}

/** The window that an alert warns of. A day-before alert looks past the day on which it rings. */
function windowFor(windows, { fireAt, offset }) {
  const at = Date.parse(fireAt);
  const after = offset === 'dayBefore' ? kstInstant(kstDay(at), '24:00') : at;
  return windows.find(({ start, end }) => end > after || start === after);
}

function segmentEvents(words, segment, star, alerts, now) {
  const { t, format } = words;
  const { leading, hidden, last } = foldDays(segment, kstDay(now));
  const shown = [...leading, ...last];
  const isFolded = hidden > 0 && segment.daily !== null;
  const windows = openWindows(segment).filter(
    ({ start }) => !isFolded || shown.includes(kstDay(start)),
  );
  const alertsByWindow = groupedBy(alerts, (alert) => windowFor(windows, alert));
  // A file is read on any day, so it is worded as from well before the step.
  const { closes, when } = describeTiming(words, segment, segment.start - 7 * DAY, 'dated');
  const isAssumedWindow = segment.hours === 'assumed' && !isPosting(segment);
  const notes = [
    capitalised(closes ?? when),
    isAssumedWindow && t('calendarFile.assumedWindow', { hours: format.hours(segment) }),
    isFolded && t('calendarFile.folded', { count: hidden }),
    ...segmentNotes(words, segment, star, 0),
  ];
  // Only a schedule item's id names its complex.
  const ownerPrefix = segment.appointment || segment.payment ? `${star.timeline.complex.id}:` : '';
  return windows.map((window) => ({
    // Numbered, not dated, so that a calendar moves the event when its date is corrected.
    key: `${ownerPrefix}${segment.id}:${window.number}`,
    start: window.start,
    end: window.end,
    notes,
    alarms: distinct(alertsByWindow.get(window)?.map(({ fireAt }) => Date.parse(fireAt))),
  }));
}

/** Every alert that the steps can give, past ones included: a calendar has switches of its own. */
const everyAlert = ({ complex: { id }, items }, { progress, terms }, winnerAlert) =>
  planAlerts({
    watchItems: [{ id, complexId: id, enabledEvents: WATCH_EVENTS }],
    schedule: items,
    settings: { dayBeforeOn: true, atEndOn: true, winnerAlert },
    progress: { [id]: progress },
    terms: terms ? [terms] : [],
    now: 0,
  });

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
  return listSteps(timeline, { progress, terms }, now)
    .filter((step) => step.role !== 'done' && isWanted(step))
    .flatMap(({ segment }) => {
      const caveat = segment.hours === 'assumed' && t('calendarFile.assumed');
      const label = stageLabel(words, segment, complex);
      const summary = [title, label, caveat].filter(Boolean).join(' · ');
      const own = alerts.filter(({ segmentId }) => segmentId === segment.id);
      return segmentEvents(words, segment, { timeline, progress }, own, now).map(
        ({ key, start, end, notes, alarms }) => ({
          key,
          start,
          end,
          notes: [...notes, ...footer].filter(Boolean),
          alarms,
          summary,
          stamp,
          revision,
          isCancelled,
        }),
      );
    });
}
