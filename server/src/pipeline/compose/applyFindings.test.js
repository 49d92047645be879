import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import { ScheduleItemSchema, addDays, buildSchedule } from '#core';
import { parsePrintedPeriod } from '../../reader/index.js';
import { described, knownDates } from '../../reader/testing/reading.js';
import { applyFindings } from './applyFindings.js';

const reading = (stage, printed, channel = null) => ({
  stage,
  channel,
  page: 7,
  ...parsePrintedPeriod(printed, { nearDay: '2027-03-01' }),
});
const applied = (known, ...periods) => applyFindings(known, { periods }).map(described);

const SALE = knownDates({
  priority1: '2027-03-15',
  winnerAnnounce: '2027-03-23',
  contract: '2027-04-05~2027-04-07',
});
const SAME_NOTICE = [
  reading('application', '3.15'),
  reading('winnerAnnounce', '3.23'),
  reading('contract', '4.5~4.7'),
];
const DOCUMENTS = reading('documents', '3.25~3.28 10:00~17:00');

test('an application’s hours go to whichever window has their dates', () => {
  const known = knownDates({
    special: '2027-03-15',
    priority1: '2027-03-16~2027-03-17',
    priority2: '2027-03-18',
  });
  const daily = ['3.15', '3.16', '3.17'].map((day) => reading('application', `${day} 09:00~17:30`));
  assert.deepEqual(applied(known, ...daily), [
    'special 2027-03-15 09:00-17:30',
    'priority1 2027-03-16~2027-03-17 09:00-17:30',
    'priority2 2027-03-18',
  ]);
});

const withEarlyClose = (stage, [first, before, last], channel) => [
  reading(stage, `${first}~${last}`, channel),
  reading(stage, `${first}~${before} 10:00~17:00`, channel),
  reading(stage, `${last} 10:00~12:00`, channel),
];

test('a last day with hours of its own becomes a second period of its stage', () => {
  const printed = [
    ...SAME_NOTICE.slice(0, 2),
    ...withEarlyClose('documents', ['3.25', '3.27', '3.28']),
    ...withEarlyClose('contract', ['4.5', '4.6', '4.7']),
  ];
  assert.deepEqual(applied(SALE, ...printed).slice(2), [
    'contract 2027-04-05~2027-04-06 10:00-17:00',
    'contract 2027-04-07 10:00-12:00',
    'documents 2027-03-25~2027-03-27 10:00-17:00',
    'documents 2027-03-28 10:00-12:00',
  ]);
});

test('an early close in person leaves the online contract whole', () => {
  const periods = [
    reading('contract', '4.5 10:00 ~ 4.7 17:00', 'online'),
    ...withEarlyClose('contract', ['4.5', '4.6', '4.7'], 'inPerson'),
  ];
  assert.deepEqual(
    applyFindings(SALE, { periods })
      .slice(2)
      .map(({ channel, to, hours }) => `${channel} ${to} ${hours.close}`),
    ['online 2027-04-07 17:00', 'inPerson 2027-04-06 17:00', 'inPerson 2027-04-07 12:00'],
  );
});

test('closed days get no slots, unless one of them prints hours of its own', () => {
  const slotDays = (...periods) =>
    buildSchedule(
      { id: 'applyhome-1' },
      applyFindings(knownDates({ contract: '2027-04-02~2027-04-05' }), { periods }),
    ).flatMap(({ slots }) => slots.map(({ start }) => start.slice(8, 10)));
  const weekdays = reading('contract', '4.2~4.5 10:00~17:00 (토·일 제외)');
  assert.deepEqual(slotDays(weekdays, reading('contract', '4.2~4.5')), ['02', '05']);
  assert.deepEqual(slotDays(reading('contract', '4.2~4.5 (토·일 제외)')), ['02', '05']);
  assert.equal(slotDays(weekdays, reading('contract', '4.3 10:00~12:00')).length, 4);
});

test('an overnight window is not taken for some of its days', () => {
  const known = knownDates({ priority1: '2027-03-16' });
  assert.deepEqual(applied(known, reading('application', '3.15 10:00~3.17 16:00')), [
    'priority1 2027-03-16',
  ]);
});

test('in-person hours never stand in for an application’s', () => {
  const known = knownDates({ priority1: '2027-03-15' });
  assert.deepEqual(applied(known, reading('application', '3.15 10:00~14:00', 'inPerson')), [
    'priority1 2027-03-15',
  ]);
});

test('hours and times that are stated already stay', () => {
  const known = [
    {
      stage: 'contract',
      from: '2027-04-05',
      to: '2027-04-07',
      hours: { open: '11:00', close: '15:00' },
    },
    { stage: 'winnerAnnounce', from: '2027-03-23', time: '14:00' },
  ];
  const periods = [
    reading('contract', '4.5~4.7 10:00~16:00'),
    reading('winnerAnnounce', '3.23 17:00'),
  ];
  assert.deepEqual(applyFindings(known, { periods }), known);
});

for (const dates of ['2027-04-05~2027-04-06', '2027-04-07', '2027-04-05~2027-04-07']) {
  test(`a contract known as ${dates} becomes one period for each channel`, () => {
    const periods = [
      reading('contract', '4.5~4.6', 'online'),
      reading('contract', '4.7 09:30~17:00', 'inPerson'),
    ];
    assert.deepEqual(applied(knownDates({ contract: dates }), ...periods), [
      'contract online 2027-04-05~2027-04-06',
      'contract inPerson 2027-04-07 09:30-17:00',
    ]);
  });
}

test('a summary that leaves out the lunch break does not contradict it', () => {
  const periods = ['', ' (12:00~13:00 제외)'].map((lunch) =>
    reading('contract', `4.5~4.7 10:00~16:00${lunch}`),
  );
  assert.equal(
    applied(SALE, ...periods)[2],
    'contract 2027-04-05~2027-04-07 10:00-16:00 lunch 12:00-13:00',
  );
});

test('a document period is added with its page when the other dates agree', () => {
  const added = applyFindings(SALE, { periods: [...SAME_NOTICE, DOCUMENTS] }).at(-1);
  assert.equal(described(added), 'documents 2027-03-25~2027-03-28 10:00-17:00');
  assert.equal(added.page, 7);
});

test('documents handed in online and in person on different days become two periods', () => {
  const periods = [
    ...SAME_NOTICE,
    reading('documents', '3.25~3.26', 'online'),
    reading('documents', '3.27~3.29', 'inPerson'),
  ];
  const added = applyFindings(SALE, { periods }).filter(({ stage }) => stage === 'documents');
  assert.deepEqual(added.map(({ channel, from, to }) => [channel, from, to]).sort(), [
    ['inPerson', '2027-03-27', '2027-03-29'],
    ['online', '2027-03-25', '2027-03-26'],
  ]);
});

for (const [name, periods] of [
  [
    'another stage’s dates differ',
    [...SAME_NOTICE.slice(0, 2), reading('contract', '4.12~4.14'), DOCUMENTS],
  ],
  ['too few dates tie the PDF to the complex', [SAME_NOTICE[0], DOCUMENTS]],
  ['it comes before the applications', [...SAME_NOTICE, reading('documents', '3.10~3.12')]],
  ['it lies across the winner day', [...SAME_NOTICE, reading('documents', '3.20~3.25')]],
  ['it ends after the contract', [...SAME_NOTICE, reading('documents', '3.25~4.9')]],
  ['two periods fit', [...SAME_NOTICE, DOCUMENTS, reading('documents', '3.29~3.30')]],
]) {
  test(`no document period is added when ${name}`, () => {
    assert.deepEqual(applyFindings(SALE, { periods }), SALE);
  });
}

test('a known shortlist day gets its time only from a reading of that day', () => {
  const known = [
    { stage: 'documents', from: '2027-03-25', to: '2027-03-28', shortlist: { day: '2027-03-19' } },
  ];
  const [wrongDay, rightDay] = ['3.18', '3.19'].map((day) => reading('shortlist', `${day} 17:00`));
  assert.deepEqual(applyFindings(known, { periods: [wrongDay] }), known);
  assert.deepEqual(applied(known, wrongDay, rightDay), [
    'documents 2027-03-25~2027-03-28 shortlist 2027-03-19 17:00',
  ]);
});

test('any readings give a valid schedule that keeps the known days, and a second pass adds nothing', () => {
  const anyReading = fc
    .record({
      stage: fc.constantFrom('application', 'shortlist', 'documents', 'winnerAnnounce', 'contract'),
      channel: fc.constantFrom(null, 'online', 'inPerson'),
      start: fc.constantFrom(0, 4, 8, 10, 21, 23),
      length: fc.constantFrom(0, 2),
      close: fc.constantFrom(null, '16:00', '17:00'),
    })
    .map(({ stage, channel, start, length, close }) => {
      const from = addDays('2027-03-15', start);
      const isMoment = stage === 'shortlist' || stage === 'winnerAnnounce';
      const hours =
        close && !isMoment ? { open: '10:00', close, continuous: false, lunch: null } : null;
      return {
        stage,
        channel,
        from,
        to: addDays(from, isMoment ? 0 : length),
        hours,
        time: isMoment ? close : null,
        page: 1,
      };
    });
  const complex = { id: 'manual-test', offer: 'ranked', applySite: 'applyhome' };
  fc.assert(
    fc.property(fc.array(anyReading, { maxLength: 14, size: 'max' }), (periods) => {
      const once = applyFindings(structuredClone(SALE), { periods });
      v.parse(v.array(ScheduleItemSchema), buildSchedule(complex, once));
      assert.deepEqual(
        once.slice(0, 2).map(({ from }) => from),
        ['2027-03-15', '2027-03-23'],
      );
      assert.ok(once.every(({ hours, time, page }) => !(hours ?? time) || page === 1));
      assert.deepEqual(applyFindings(once, { periods }), once);
    }),
    { seed: 20270106, numRuns: 400 },
  );
});
