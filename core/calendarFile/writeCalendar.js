import ICAL from 'ical.js';
import { remembering } from '../collections.js';
import { DAY } from '../time/index.js';

const REFRESH_EVERY = 'PT1H';
const LINE_END = '\r\n';

// A folded line begins with a space, which the library does not count towards the 75 bytes.
ICAL.foldLength = 74;

const text = (name, value) => [name, {}, 'text', value];

const escaped = (value) =>
  ICAL.design.icalendar.value.text.toICAL(
    value.includes('\r') ? value.replace(/\r\n?/g, '\n') : value,
  );

const line = (name, value) => ICAL.helpers.foldline(`${name}:${value}`) + LINE_END;

// Written in UTC, which every calendar reads without a table of zones.
const dayInUtc = remembering((days) =>
  new Date(days * DAY).toISOString().slice(0, 11).replaceAll('-', ''),
);
const clockInUtc = remembering((ms) =>
  new Date(ms).toISOString().slice(11, 19).replaceAll(':', ''),
);

function inUtc(at) {
  const days = Math.floor(at / DAY);
  return `${dayInUtc(days)}${clockInUtc(at - days * DAY)}Z`;
}

const asDuration = remembering((length) => ICAL.Duration.fromSeconds(length / 1000).toString());

// A key may hold an issuer's name for a group. Encoding leaves nothing in it to escape.
const uidLine = (key) => line('UID', `${encodeURIComponent(key).replaceAll('%3A', ':')}@aptcal`);

/** The lines of text in an event and in its alarms. */
function writeTexts({ summary, notes }) {
  const title = escaped(summary);
  return {
    summary,
    notes,
    ofEvent: line('SUMMARY', title) + line('DESCRIPTION', escaped(notes.join('\n'))),
    ofAlarm: line('DESCRIPTION', `${title}\\n${escaped(notes[0])}`),
  };
}

function writeEvent({ key, revision, stamp, start, end, alarms, isCancelled }, texts) {
  const withAlarm = (written, at) =>
    `${written}BEGIN:VALARM\r\nACTION:DISPLAY\r\nTRIGGER:${asDuration(at - start)}\r\n` +
    `${texts.ofAlarm}END:VALARM\r\n`;
  return (
    `BEGIN:VEVENT\r\n${uidLine(key)}SEQUENCE:${revision}\r\n` +
    `DTSTAMP:${inUtc(stamp)}\r\nDTSTART:${inUtc(start)}\r\n` +
    (end > start ? `DTEND:${inUtc(end)}\r\n` : '') +
    `${texts.ofEvent}STATUS:${isCancelled ? 'CANCELLED' : 'CONFIRMED'}\r\nTRANSP:TRANSPARENT\r\n` +
    `${alarms.reduce(withAlarm, '')}END:VEVENT\r\n`
  );
}

/** The events of `listEvents` as text. The texts of several lists can be joined. */
export function writeEvents(events) {
  let texts = {};
  let written = '';
  for (const event of events) {
    // Folding is the slow part, and the windows of one stage all say the same.
    if (event.notes !== texts.notes || event.summary !== texts.summary) texts = writeTexts(event);
    written += writeEvent(event, texts);
  }
  return written;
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
