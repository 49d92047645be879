import { DUTY_EVENT } from '../watch/index.js';
import {
  dayAfterFirst,
  dayBeforeFirst,
  dayBeforeLast,
  drawMorning,
  hourBeforeAppointment,
  lastHour,
  lastMorning,
  onItsMorning,
  opening,
  resultPosting,
  secondResultAlert,
  shortlistPosting,
  weekBefore,
  whileHintMatters,
  whileOpen,
  whileResultMatters,
  whileShortlistMatters,
  winnerMornings,
} from './alertTimes.js';

/**
 * What a group of alert types is about: the `task` of its segments, and `until` when it matters.
 * `isOwed` replaces the rule that a segment alerts only while it is still the user's to do.
 */
const TOPICS = {
  apply: { task: 'apply', until: whileOpen },
  shortlist: { task: 'shortlist', until: whileShortlistMatters },
  result: { task: 'result', until: whileResultMatters },
  hint: { task: 'result', until: whileHintMatters, isOwed: (s) => s.items[0].documentsExpected },
  documents: { task: 'documents', until: whileOpen },
  sign: { task: 'sign', until: whileOpen },
  attend: { task: 'attend', until: whileOpen },
  pay: { task: 'pay', until: whileOpen },
  deadline: { task: 'deadline', until: whileOpen },
};

const DUTY = [DUTY_EVENT];
const EITHER_DEADLINE = ['appEnd', DUTY_EVENT];

// A type rings while any of its star's switches is on, and its global switch too, which a win
// overrides. `at` gives an instant, several or null. Settings lists it as `alerts.type.<name>`. It
// says its segment's times, unless the last column names another `sentence`, or adds a `note`.
// prettier-ignore
const ROWS = [
  // name                 topic        eventType           offset       at                 star's switches  global switch  channel
  ['beforeOpening',       'apply',     'appStart',         'dayBefore', dayBeforeFirst,    ['appStart'],    'dayBeforeOn', 'normal'],
  ['opening',             'apply',     'appStart',         'atEnd',     opening,           ['appStart'],    'atEndOn',     'normal'],
  ['beforeClosing',       'apply',     'appEnd',           'dayBefore', dayBeforeLast,     ['appEnd'],      'dayBeforeOn', 'normal'],
  ['closing',             'apply',     'appEnd',           'atEnd',     lastHour,          ['appEnd'],      'atEndOn',     'deadline'],
  ['beforeShortlist',     'shortlist', 'shortlist',        'dayBefore', dayBeforeFirst,    ['winner'],      'dayBeforeOn', 'normal'],
  ['shortlist',           'shortlist', 'shortlist',        'atEnd',     shortlistPosting,  ['winner'],      'atEndOn',     'normal'],
  ['beforeResult',        'result',    'winner',           'dayBefore', dayBeforeFirst,    ['winner'],      'dayBeforeOn', 'normal'],
  ['result',              'result',    'winner',           'atEnd',     resultPosting,     ['winner'],      'atEndOn',     'normal'],
  ['resultText',          'result',    'winnerText',       'onTheDay',  secondResultAlert, ['winner'],      'atEndOn',     'normal'],
  ['documentsHint',       'hint',      'documentsHint',    'dayAfter',  dayAfterFirst,     DUTY,            'dayBeforeOn', 'normal', { sentence: 'documentsHint' }],
  ['beforeDocuments',     'documents', 'documents',        'dayBefore', dayBeforeFirst,    DUTY,            'dayBeforeOn', 'normal'],
  ['documentsLastDay',    'documents', 'documentsLastDay', 'onTheDay',  lastMorning,       DUTY,            'atEndOn',     'normal'],
  ['documentsClosing',    'documents', 'documents',        'atEnd',     lastHour,          DUTY,            'atEndOn',     'deadline'],
  ['documentsDay',        'documents', 'documentsDay',     'onTheDay',  winnerMornings,    DUTY,            null,          'normal'],
  ['beforeContract',      'sign',      'contractStart',    'dayBefore', dayBeforeFirst,    DUTY,            'dayBeforeOn', 'normal', { note: 'transferLimit' }],
  ['contractLastDay',     'sign',      'contractLastDay',  'onTheDay',  lastMorning,       DUTY,            'atEndOn',     'normal'],
  ['contractClosing',     'sign',      'contractStart',    'atEnd',     lastHour,          DUTY,            'atEndOn',     'deadline'],
  ['contractDay',         'sign',      'contractDay',      'onTheDay',  winnerMornings,    DUTY,            null,          'normal'],
  ['beforeAppointment',   'attend',    'appointment',      'dayBefore', dayBeforeFirst,    null,            null,          'normal'],
  ['appointment',         'attend',    'appointment',      'atEnd',     hourBeforeAppointment, null,        null,          'deadline'],
  ['drawDay',             'attend',    'drawDay',          'onTheDay',  drawMorning,       null,            null,          'normal'],
  ['paymentWeek',         'pay',       'payment',          'weekBefore', weekBefore,       DUTY,            null,          'normal'],
  ['beforePayment',       'pay',       'payment',          'dayBefore', dayBeforeFirst,    DUTY,            null,          'normal'],
  ['payment',             'pay',       'payment',          'onTheDay',  onItsMorning,      DUTY,            null,          'deadline'],
  ['beforeOtherDeadline', 'deadline',  'deadline',         'dayBefore', dayBeforeLast,     EITHER_DEADLINE, 'dayBeforeOn', 'normal'],
  ['otherDeadline',       'deadline',  'deadline',         'atEnd',     lastHour,          EITHER_DEADLINE, 'atEndOn',     'deadline'],
];

export const ALERT_TYPES = ROWS.map(
  ([name, topic, eventType, offset, at, starSwitches, globalSwitch, channel, words]) => ({
    name,
    topic,
    ...TOPICS[topic],
    eventType,
    offset,
    at,
    starSwitches,
    globalSwitch,
    channel,
    ...words,
  }),
);

const BY_NAME = new Map(ALERT_TYPES.map((type) => [type.name, type]));

export const alertType = (alert) => BY_NAME.get(alert.type);
