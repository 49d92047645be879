import ICAL from 'ical.js';
import { remembering } from '../collections.js';

const REFRESH_EVERY = 'PT1H';
const LINE_END = '\r\n';

// A folded line begins with a space, which the library does not count towards the 75 bytes.
ICAL.foldLength = 74;

const text = (name, value) => [name, {}, 'text', value.replace(/\r\n?/g, '\n')];
const textLine = (name, value) => ICAL.stringify.property(text(name, value));

// Written in UTC, which every calendar reads without a table of zones.
const inUtc = remembering((at) => new Date(at).toISOString().replace(/[-:]|\.\d+/g, ''));
const asDuration = remembering((length) => ICAL.Duration.fromSeconds(length / 1000).toString());

const lines = (...all) => all.filter(Boolean).join(LINE_END);

/** The events of `listEvents` as text. The texts of several lists can be joined. */
export function writeEvents(events) {
  // Folding is the slow part, and the windows and alarms of one stage all say the same.
  const summaryLine = remembering((value) => textLine('summary', value));
  const descriptionLine = remembering((value) => textLine('description', value));

  function writeEvent({ key, revision, stamp, start, end, summary, notes, alarms, isCancelled }) {
    const alarmText = alarms.length > 0 && descriptionLine(`${summary}\n${notes[0]}`);
    const writeAlarm = (at) =>
      lines(
        'BEGIN:VALARM',
        'ACTION:DISPLAY',
        `TRIGGER:${asDuration(at - start)}`,
        alarmText,
        'END:VALARM',
      );
    return lines(
      'BEGIN:VEVENT',
      // A key may hold an issuer's name for a group.
      textLine('uid', `${key.split(':').map(encodeURIComponent).join(':')}@aptcal`),
      `SEQUENCE:${revision}`,
      `DTSTAMP:${inUtc(stamp)}`,
      `DTSTART:${inUtc(start)}`,
      end > start && `DTEND:${inUtc(end)}`,
      summaryLine(summary),
      descriptionLine(notes.join('\n')),
      `STATUS:${isCancelled ? 'CANCELLED' : 'CONFIRMED'}`,
      'TRANSP:TRANSPARENT',
      ...alarms.map(writeAlarm),
      'END:VEVENT',
    );
  }
  return events.map((event) => writeEvent(event) + LINE_END).join('');
}

// A calendar must hold a component, so an empty one holds its zone.
const SEOUL = [
  'vtimezone',
  [text('tzid', 'Asia/Seoul')],
  [
    [
      'standard',
      [
        ['dtstart', {}, 'date-time', '1970-01-01T00:00:00'],
        ['tzoffsetfrom', {}, 'utc-offset', '+09:00'],
        ['tzoffsetto', {}, 'utc-offset', '+09:00'],
      ],
      [],
    ],
  ],
];

/** `[head, tail]`: the text that goes before and after that of `writeEvents`. */
export function writeFrame({ t }, { isEmpty }) {
  const head = [
    text('version', '2.0'),
    text('prodid', '-//aptcal//Apartment Subscription Calendar//EN'),
    text('name', t('calendarFile.name')),
    ['x-wr-calname', {}, 'unknown', t('calendarFile.name')],
    ['refresh-interval', { value: 'DURATION' }, 'unknown', REFRESH_EVERY],
    ['x-published-ttl', {}, 'unknown', REFRESH_EVERY],
  ];
  const frame = ICAL.stringify(['vcalendar', head, isEmpty ? [SEOUL] : []]);
  const cut = frame.lastIndexOf('END:VCALENDAR');
  return [frame.slice(0, cut), frame.slice(cut)];
}

/** The iCalendar text for the events of `listEvents`. */
export const writeCalendar = (words, events) =>
  writeFrame(words, { isEmpty: !events.length }).join(writeEvents(events));
