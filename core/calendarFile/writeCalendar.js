import ICAL from 'ical.js';

const REFRESH_EVERY = 'PT1H';

// A folded line begins with a space, which the library does not count towards the 75 bytes.
ICAL.foldLength = 74;

// Written in UTC, which every calendar reads without a table of zones.
const instant = (name, at) => [
  name,
  {},
  'date-time',
  `${new Date(at).toISOString().slice(0, 19)}Z`,
];
const text = (name, value) => [name, {}, 'text', value.replace(/\r\n?/g, '\n')];

const toAlarm = ({ start, summary, notes }, at) => [
  'valarm',
  [
    text('action', 'DISPLAY'),
    ['trigger', {}, 'duration', ICAL.Duration.fromSeconds((at - start) / 1000).toString()],
    text('description', `${summary}\n${notes[0]}`),
  ],
  [],
];

const toComponent = (event) => [
  'vevent',
  [
    // A key may hold an issuer's name for a group.
    text('uid', `${event.key.split(':').map(encodeURIComponent).join(':')}@aptcal`),
    ['sequence', {}, 'integer', event.revision],
    instant('dtstamp', event.stamp),
    instant('dtstart', event.start),
    ...(event.end > event.start ? [instant('dtend', event.end)] : []),
    text('summary', event.summary),
    text('description', event.notes.join('\n')),
    text('status', event.isCancelled ? 'CANCELLED' : 'CONFIRMED'),
    text('transp', 'TRANSPARENT'),
  ],
  event.alarms.map((at) => toAlarm(event, at)),
];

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

/** The iCalendar text for the events of `listEvents`. */
export function writeCalendar({ t }, events) {
  const head = [
    text('version', '2.0'),
    text('prodid', '-//aptcal//Apartment Subscription Calendar//EN'),
    text('name', t('calendarFile.name')),
    ['x-wr-calname', {}, 'unknown', t('calendarFile.name')],
    ['refresh-interval', { value: 'DURATION' }, 'unknown', REFRESH_EVERY],
    ['x-published-ttl', {}, 'unknown', REFRESH_EVERY],
  ];
  return ICAL.stringify(['vcalendar', head, events.length ? events.map(toComponent) : [SEOUL]]);
}
