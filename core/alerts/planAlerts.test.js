import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { NO_PROGRESS, addDays, planAlerts } from '../index.js';
import { at, makeListing, makeWatchItem } from '../testing/index.js';

const ID = 'applyhome-1';
const BOTH_ON = { dayBeforeOn: true, atEndOn: true };
const LH = { applySite: 'lh', offer: 'publicRental' };
const CONTRACT = { stage: 'contract', from: '2027-01-25', to: '2027-01-27' };
const WINNERS = { stage: 'winnerAnnounce', from: '2027-01-13' };

const brief = ({ fireAt, eventType, offset }) =>
  `${fireAt.slice(5, 10)} ${fireAt.slice(11, 16)} ${eventType} ${offset}`;

function plan(periods, { now = '2027-01-01 00:00', settings, progress, events, ...fields } = {}) {
  return planAlerts({
    watchItems: [makeWatchItem(ID, events && { enabledEvents: events })],
    schedule: makeListing({ periods, ...fields }).items,
    settings: { ...BOTH_ON, ...settings },
    progress: progress && { [ID]: { ...NO_PROGRESS, ...progress } },
    now: at(now),
  }).map(brief);
}
const only = (pattern, lines) => lines.filter((line) => pattern.test(line));

describe('given only the fields of the published records', () => {
  const item = (stage, startAt, endAt, more) => ({
    id: stage,
    complexId: ID,
    stage,
    supplyCategory: 'general',
    startAt: `2027-01-${startAt}:00+09:00`,
    endAt: `2027-01-${endAt}:00+09:00`,
    ...more,
  });
  const daily = { dailyWindowStart: '09:00', dailyWindowEnd: '17:30' };
  const planOf = (schedule, now) =>
    planAlerts({ watchItems: [makeWatchItem(ID)], schedule, settings: BOTH_ON, now: at(now) });

  test('slots count as instants, whatever zones they are written in', () => {
    const slots = [
      { start: '2027-01-27T10:00:00+09:00', end: '2027-01-27T12:00:00+09:00' },
      { start: '2027-01-27T04:00:00Z', end: '2027-01-27T07:00:00Z' },
    ];
    const alerts = planOf(
      [item('contract', '27T10:00', '27T16:00', { slots })],
      '2027-01-01 00:00',
    );
    assert.equal(brief(alerts.at(-1)), '01-27 15:00 contractStart atEnd');
  });

  test('a window that ends tomorrow alerts at 09:00 today and 16:30 tomorrow', () => {
    const schedule = [item('priority1', '10T09:00', '11T17:30', daily)];
    const ends = planOf(schedule, '2027-01-10 08:00').filter((a) => a.eventType === 'appEnd');
    assert.deepEqual(ends.map(brief), ['01-10 09:00 appEnd dayBefore', '01-11 16:30 appEnd atEnd']);
    const { watchItemId, complexId, scheduleItemId, fireAt, state } = ends[1];
    assert.deepEqual(
      [watchItemId, complexId, scheduleItemId, fireAt, state],
      [`watch-${ID}`, ID, 'priority1', '2027-01-11T16:30:00+09:00', 'pending'],
    );
  });

  test('a contract that ended yesterday has no alerts', () => {
    assert.deepEqual(planOf([item('contract', '03T10:00', '05T16:00')], '2027-01-06 08:00'), []);
  });

  test('daily hours and slots win over a range of whole days', () => {
    const slots = [
      { start: '2027-01-27T13:00:00+09:00', end: '2027-01-27T15:00:00+09:00' },
      { start: '2027-01-26T10:00:00+09:00', end: '2027-01-26T12:00:00+09:00' },
    ];
    const schedule = [
      item('priority1', '10T00:00', '11T23:59', daily),
      item('winnerAnnounce', '13T00:00', '13T00:00'),
      item('contract', '25T00:00', '27T23:59', { slots }),
    ];
    assert.deepEqual(only(/atEnd|contractStart/, planOf(schedule, '2027-01-01').map(brief)), [
      '01-10 09:00 appStart atEnd',
      '01-11 16:30 appEnd atEnd',
      '01-13 00:00 winner atEnd',
      '01-25 09:00 contractStart dayBefore',
      '01-27 14:00 contractStart atEnd',
    ]);
  });
});

describe('applications', () => {
  const window = (hours, to = '2027-01-06') => [
    { stage: 'priority1', from: '2027-01-05', to, hours },
  ];

  test('a one-day window has all four', () => {
    assert.deepEqual(plan(window(undefined, '2027-01-05')), [
      '01-04 09:00 appStart dayBefore',
      '01-04 09:00 appEnd dayBefore',
      '01-05 09:00 appStart atEnd',
      '01-05 16:30 appEnd atEnd',
    ]);
  });

  for (const [name, hours, opening, closing] of [
    ['assumed hours', undefined, '01-05 09:00', '01-06 15:00'],
    ['stated hours', { open: '10:00', close: '17:00' }, '01-05 10:00', '01-06 16:00'],
    ['a night', { open: '10:00', close: '00:30', continuous: true }, '01-05 10:00', '01-05 23:30'],
    ['an end at 24:00', { open: '00:00', close: '24:00' }, '01-05 00:00', '01-06 23:00'],
    ['half an hour a day', { open: '10:00', close: '10:30' }, '01-05 10:00', '01-06 09:30'],
  ]) {
    test(`with ${name}`, () => {
      assert.deepEqual(
        only(/atEnd|appEnd/, plan(window(hours), LH)).sort(),
        [
          '01-05 09:00 appEnd dayBefore',
          `${opening} appStart atEnd`,
          `${closing} appEnd atEnd`,
        ].sort(),
      );
    });
  }

  test('the same times alert once, and other days alert apart', () => {
    const periods = [
      { stage: 'special', supplyCategory: 'newlywed', from: '2027-01-04' },
      { stage: 'special', supplyCategory: 'newborn', from: '2027-01-04' },
      { stage: 'priority1', audience: 'local', from: '2027-01-05' },
      { stage: 'priority1', audience: 'other', from: '2027-01-06' },
    ];
    assert.deepEqual(
      only(/appEnd atEnd/, plan(periods)),
      ['04', '05', '06'].map((day) => `01-${day} 16:30 appEnd atEnd`),
    );
  });

  test('nothing is planned at or before now', () => {
    assert.deepEqual(plan(window(), { now: '2027-01-06 16:29' }), ['01-06 16:30 appEnd atEnd']);
    assert.deepEqual(plan(window(), { now: '2027-01-06 16:30' }), []);
  });
});

describe('winners', () => {
  const winnerAlerts = (periods, options) => plan(periods, { ...options, events: ['winner'] });
  const eve = '01-12 09:00 winner dayBefore';

  for (const [winnerAlert, expected] of [
    [undefined, ['01-13 00:00 winner atEnd']],
    ['morning', ['01-13 08:00 winner atEnd']],
    ['both', ['01-13 00:00 winner atEnd', '01-13 08:00 winnerText onTheDay']],
  ]) {
    test(`at midnight, with the setting ${winnerAlert}`, () => {
      assert.deepEqual(winnerAlerts([WINNERS], { settings: { winnerAlert } }), [eve, ...expected]);
    });
  }

  test('the setting moves no other hour', () => {
    const settings = { winnerAlert: 'both' };
    assert.deepEqual(winnerAlerts([{ ...WINNERS, time: '17:00' }], { settings }), [
      eve,
      '01-13 17:00 winner atEnd',
    ]);
    assert.deepEqual(winnerAlerts([WINNERS, CONTRACT], { ...LH, settings }), [
      eve,
      '01-13 16:00 winner atEnd',
    ]);
  });

  test('an unknown hour alerts before a contract alert of the same day', () => {
    for (const from of ['2027-01-13', '2027-01-14']) {
      const lines = plan([WINNERS, { stage: 'contract', from }], LH);
      assert.equal(only(/^01-13/, lines)[0], '01-13 08:00 winner atEnd');
    }
  });

  test('a shortlist alerts as winners do, under their switch', () => {
    const documents = (shortlist) => [{ stage: 'documents', from: '2027-01-20', shortlist }];
    assert.deepEqual(winnerAlerts(documents({ day: '2027-01-15' }), LH), [
      '01-14 09:00 shortlist dayBefore',
      '01-15 16:00 shortlist atEnd',
    ]);
    assert.equal(
      winnerAlerts(documents({ day: '2027-01-15', time: '17:00' }), LH)[1],
      '01-15 17:00 shortlist atEnd',
    );
  });
});

describe('documents and contracts', () => {
  const closingAt = (close) => [{ ...CONTRACT, hours: { open: '08:00', close } }];

  test('each has three, and unknown document dates get a hint instead', () => {
    const documents = { stage: 'documents', from: '2027-01-16', to: '2027-01-20' };
    const contract = [
      '01-24 09:00 contractStart dayBefore',
      '01-27 09:00 contractLastDay onTheDay',
      '01-27 15:00 contractStart atEnd',
    ];
    const events = ['contractStart'];
    assert.deepEqual(plan([WINNERS, documents, CONTRACT], { events }), [
      '01-15 09:00 documents dayBefore',
      '01-20 09:00 documentsLastDay onTheDay',
      '01-20 15:00 documents atEnd',
      ...contract,
    ]);
    assert.deepEqual(plan([WINNERS, CONTRACT], { events }), [
      '01-14 09:00 documentsHint dayAfter',
      ...contract,
    ]);
    assert.deepEqual(plan([WINNERS, CONTRACT], { events, offer: 'unranked' }), contract);
  });

  test('a contract that closes by 10:00 alerts once that day, before it closes', () => {
    assert.deepEqual(only(/^01-27/, plan(closingAt('10:00'))), ['01-27 09:00 contractStart atEnd']);
    assert.deepEqual(only(/^01-2[67]/, plan(closingAt('09:00'), { progress: { status: 'won' } })), [
      '01-26 08:00 contractDay onTheDay',
      '01-27 08:00 contractStart atEnd',
    ]);
  });

  test('online and in-person periods each keep their own', () => {
    const hours = { open: '10:00', close: '16:00', continuous: true };
    const inPerson = { ...CONTRACT, channel: 'inPerson', from: '2027-01-28', to: '2027-01-28' };
    assert.deepEqual(only(/atEnd/, plan([{ ...CONTRACT, channel: 'online', hours }, inPerson])), [
      '01-27 15:00 contractStart atEnd',
      '01-28 11:00 contractStart atEnd',
    ]);
  });

  test('a winner of a 607-day contract hears on its first and last three days', () => {
    const long = { ...CONTRACT, to: addDays(CONTRACT.from, 606) };
    const mornings = only(/onTheDay/, plan([long], { progress: { status: 'won' } }));
    assert.deepEqual(
      mornings.map((line) => line.slice(0, 11)),
      ['01-25', '01-26', '01-27', '09-20', '09-21', '09-22'].map((day) => `${day} 09:00`),
    );
  });
});

describe('progress and switches', () => {
  const closingDays = (progress) =>
    only(/appEnd atEnd/, plan(undefined, { progress })).map((line) => line.slice(3, 5));
  const applied = (item) => ({ status: 'applied', appliedItemIds: [`${ID}:${item}`] });
  const BOTH_OFF = { dayBeforeOn: false, atEndOn: false };
  const appointments = [{ id: 'a', kind: 'draw', at: '2027-02-03T14:30:00+09:00' }];

  test('a general application silences the later general windows, and a special one does not', () => {
    assert.deepEqual(closingDays(applied('priority1:local')), ['04']);
    assert.deepEqual(closingDays(applied('special:newlywed')), ['05', '06', '07']);
    assert.deepEqual(closingDays({ mutedItemIds: [`${ID}:priority1:other`] }), ['04', '05', '07']);
  });

  test('an end to it ends every alert', () => {
    for (const status of ['notApplied', 'notSelected', 'signed']) {
      assert.deepEqual(plan(undefined, { progress: { status, appointments } }), []);
    }
  });

  test('a win and appointments ignore the two global switches', () => {
    assert.deepEqual(plan(undefined, { settings: BOTH_OFF }), []);
    assert.deepEqual(
      plan(undefined, { settings: BOTH_OFF, progress: { status: 'won', appointments } }),
      [
        '01-14 09:00 documentsHint dayAfter',
        '01-24 09:00 contractStart dayBefore',
        '01-25 09:00 contractDay onTheDay',
        '01-26 09:00 contractDay onTheDay',
        '01-27 09:00 contractLastDay onTheDay',
        '01-27 15:00 contractStart atEnd',
        '02-02 09:00 appointment dayBefore',
        '02-03 13:30 appointment atEnd',
      ],
    );
  });

  test('each global switch takes its own alerts', () => {
    assert.deepEqual(
      only(/dayBefore|dayAfter/, plan(undefined, { settings: { dayBeforeOn: false } })),
      [],
    );
    assert.deepEqual(only(/atEnd|onTheDay/, plan(undefined, { settings: { atEndOn: false } })), []);
  });

  test('a cancelled complex, which has no items, has no alerts', () => {
    assert.deepEqual(plan([]), []);
  });
});
