import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  NO_PROGRESS,
  createWords,
  describeNews,
  followCorrection,
  isAnswerEarly,
  kstIso,
  newsSince,
  readAppointment,
  toTimeline,
  toVersion,
  warningFor,
  withAnswer,
  withAppointment,
  withoutAnswer,
} from '../index.js';
import { at, makeListing, rankedPeriods } from '../testing/index.js';

const words = createWords('en', { isInKorea: () => true });
const NOW = at('2027-01-01 12:00');
const OFFICE = { open: '10:00', close: '17:00' };
const ranked = makeListing();
const id = (name) => `applyhome-1:${name}`;

function newsLines(before, after, fields) {
  const [old, current] = [before, after].map((periods) => makeListing({ periods, ...fields }));
  const news = newsSince(toVersion(old), current, NOW);
  return news && describeNews(words, current.complex, news);
}

test('taking an answer back restores the one before it', () => {
  let progress = ['applied', 'won', 'won', 'signed'].reduce(withAnswer, NO_PROGRESS);
  const statuses = Array.from({ length: 3 }, () => (progress = withoutAnswer(progress)).status);
  assert.deepEqual(statuses, ['won', 'applied', null]);
});

test('a result before winners are posted is questioned, and the warning ends with the matter', () => {
  const timeline = toTimeline(ranked);
  const isEarly = (status, time) => isAnswerEarly(timeline, NO_PROGRESS, status, at(time));
  assert.deepEqual(
    [
      isEarly('won', '2027-01-12 23:59'),
      isEarly('won', '2027-01-13'),
      isEarly('applied', '2027-01-02'),
    ],
    [true, false, false],
  );
  assert.deepEqual(
    [null, 'won', 'reserve', 'signed', 'notSelected'].map((status) =>
      warningFor(timeline, { status }),
    ),
    ['ifWon', 'won', null, null, null],
  );
});

test('2:30 is asked about, and the same appointment is kept once', () => {
  const afternoon = (time) => readAppointment('2027.1.26', time, NOW).afternoon;
  assert.equal(kstIso(afternoon('2:30')), '2027-01-26T14:30:00+09:00');
  assert.deepEqual(['오전 2시 30분', '1430', '9:00', 'soon'].map(afternoon), [
    null,
    null,
    null,
    null,
  ]);
  const twice = ['a', 'b'].map((key) => ({ id: key, kind: 'draw', at: NOW }));
  assert.equal(twice.reduce(withAppointment, []).length, 1);
});

test('a correction that names no audience moves both windows, and keeps the answer', () => {
  const periods = [
    ...rankedPeriods('2027-01-04').filter(({ stage }) => stage !== 'priority1'),
    { stage: 'priority1', from: '2027-01-08' },
  ];
  assert.deepEqual(newsLines(rankedPeriods('2027-01-04'), periods), [
    'Changed. 1st priority · local: Tue 5 Jan 09:00–17:30 → Fri 8 Jan 09:00–17:30',
    'Changed. 1st priority · other areas: Wed 6 Jan 09:00–17:30 → Fri 8 Jan 09:00–17:30',
  ]);
  const follow = (progress) =>
    followCorrection({ ...NO_PROGRESS, ...progress }, ranked.items, makeListing({ periods }).items);
  const [local, other] = [id('priority1:local'), id('priority1:other')];
  assert.deepEqual(follow({ appliedItemIds: [local] }).appliedItemIds, [id('priority1')]);
  assert.deepEqual(follow({ mutedItemIds: [other, id('priority2')] }).mutedItemIds, [
    id('priority2'),
  ]);
  assert.deepEqual(follow({ mutedItemIds: [local, other] }).mutedItemIds, [id('priority1')]);
});

test('old → new shows the part that differs', () => {
  const contract = { stage: 'contract', from: '2027-01-25', to: '2027-01-27', hours: OFFICE };
  const moved = (change) => newsLines([contract], [{ ...contract, ...change }]);
  assert.deepEqual(moved({ from: '2028-01-25', to: '2028-01-27' }), [
    'Changed. Contract: 25 Jan 2027 – 27 Jan 2027 10:00–17:00 → 25 Jan 2028 – 27 Jan 2028 10:00–17:00',
  ]);
  assert.deepEqual(moved({ hours: { ...OFFICE, lunch: { start: '12:00', end: '13:00' } } }), [
    'Changed. Contract: Mon 25 Jan 10:00–17:00 → Mon 25 Jan 10:00–12:00, 13:00–17:00',
  ]);
  assert.equal(moved({}), null);
  const documents = (day) => [{ stage: 'documents', from: '2027-01-20', shortlist: { day } }];
  assert.deepEqual(newsLines(documents('2027-01-15'), documents('2027-01-14')), [
    'Changed. Shortlist: Fri 15 Jan → Thu 14 Jan',
  ]);
});

test('an appointment typed without a year is the nearest such day', () => {
  const read = (day, today) => readAppointment(day, '14:00', at(today));
  assert.equal(read('1.15', '2027-01-06').at, at('2027-01-15 14:00'));
  assert.equal(read('1월 15일', '2026-12-20').at, at('2027-01-15 14:00'));
  assert.equal(read('1.5', '2027-01-06').errors.day, 'past');
  assert.equal(read('2.30', '2027-01-06').errors.day, 'badDay');
});
