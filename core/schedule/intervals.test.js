import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import {
  ScheduleItemSchema,
  addDays,
  closingTime,
  eachDay,
  kstTime,
  spansOn,
  stateAt,
  toTimeline,
  winnerPhase,
} from '../index.js';
import { at, makeListing, rankedPeriods } from '../testing/index.js';

const only = (period, complex) =>
  toTimeline(makeListing({ ...complex, periods: [period] })).segments[0];
const hoursOn = (segment, day) =>
  spansOn(segment, day).map(({ start, end }) => `${kstTime(start)}-${closingTime(end)}`);
const LH = { applySite: 'lh', offer: 'publicRental' };
const THREE_DAYS = { from: '2027-01-08', to: '2027-01-10' };

test('청약홈 is open 09:00–17:30 on each day, weekends included', () => {
  const segment = only({ stage: 'priority1', ...THREE_DAYS });
  assert.equal(segment.hours, 'standard');
  for (const day of eachDay('2027-01-08', '2027-01-10'))
    assert.deepEqual(hoursOn(segment, day), ['09:00-17:30']);
  const states = ['08 08:59', '08 09:00', '08 17:30', '10 17:29', '10 17:30'].map((time) =>
    stateAt(segment, at(`2027-01-${time}`)),
  );
  assert.deepEqual(states, ['upcoming', 'open', 'paused', 'open', 'ended']);
});

test('a continuous window runs through its nights', () => {
  const segment = only(
    {
      stage: 'priority1',
      ...THREE_DAYS,
      hours: { open: '10:00', close: '16:00', continuous: true },
    },
    LH,
  );
  assert.deepEqual(
    eachDay('2027-01-08', '2027-01-11').map((day) => hoursOn(segment, day)),
    [['10:00-24:00'], ['00:00-24:00'], ['00:00-16:00'], []],
  );
});

test('an assumed stage is not called closed until its day ends', () => {
  const segment = only({ stage: 'priority1', ...THREE_DAYS }, LH);
  assert.deepEqual([segment.hours, hoursOn(segment, '2027-01-10')], ['assumed', ['10:00-16:00']]);
  const states = ['10 15:59', '10 16:00', '10 23:59', '11 00:00'].map((time) =>
    stateAt(segment, at(`2027-01-${time}`)),
  );
  assert.deepEqual(states, ['open', 'maybeOpen', 'maybeOpen', 'ended']);
});

test('a contract day is one slot, or two around a stated lunch break', () => {
  assert.equal(only({ stage: 'contract', ...THREE_DAYS }).items[0].slots.length, 3);
  const hours = { open: '10:00', close: '17:00', lunch: { start: '12:00', end: '13:00' } };
  const segment = only({ stage: 'contract', ...THREE_DAYS, hours });
  assert.deepEqual(hoursOn(segment, '2027-01-09'), ['10:00-12:00', '13:00-17:00']);
  assert.equal(stateAt(segment, at('2027-01-09 12:30')), 'paused');
});

test('winners are at 00:00 with a text at 08:00 only for apartments on 청약홈', () => {
  const winner = (complex, time) => {
    const [item] = only({ stage: 'winnerAnnounce', from: '2027-01-13', time }, complex).items;
    return [item.startAt, item.endAt, item.smsAt]
      .map((iso) => iso?.slice(8, 16))
      .concat(item.hours);
  };
  assert.deepEqual(winner(), ['13T00:00', '13T08:00', '13T08:00', 'standard']);
  assert.deepEqual(winner({ offer: 'officetel' }), ['13T00:00', '14T00:00', undefined, 'assumed']);
  assert.deepEqual(winner(LH, '17:00'), ['13T17:00', '13T18:00', undefined, 'stated']);
});

test('the winner card follows the clock, and says "tonight" only of a 00:00 posting', () => {
  const phases = (complex) =>
    ['11 23:59', '12 00:00', '12 23:59', '13 00:00', '13 08:00', '14 00:00'].map((time) =>
      winnerPhase(
        only({ stage: 'winnerAnnounce', from: '2027-01-13' }, complex),
        at(`2027-01-${time}`),
      ),
    );
  assert.deepEqual(phases(), ['ahead', 'tonight', 'tonight', 'posted', 'past', 'past']);
  assert.deepEqual(phases(LH), ['ahead', 'ahead', 'ahead', 'today', 'today', 'past']);
});

test('audiences with the same times are one segment, and those with their own are split', () => {
  const periods = [
    ['local', '05'],
    ['gyeonggi', '05'],
    ['other', '06'],
  ].map(([audience, day]) => ({ stage: 'priority1', audience, from: `2027-01-${day}` }));
  const summary = (some) =>
    toTimeline(makeListing({ periods: some })).segments.map(({ audiences, isSplit }) => [
      audiences,
      isSplit,
    ]);
  assert.deepEqual(summary(periods), [
    [['local', 'gyeonggi'], true],
    [['other'], true],
  ]);
  assert.deepEqual(summary(periods.slice(0, 2)), [[['local', 'gyeonggi'], false]]);
});

test('a shortlist is drawn as a posting before its documents', () => {
  const { segments, days } = toTimeline(
    makeListing({
      ...LH,
      periods: [{ stage: 'documents', ...THREE_DAYS, shortlist: { day: '2027-01-05' } }],
    }),
  );
  assert.deepEqual(
    segments.map(({ stage, hours }) => `${stage} ${hours}`),
    ['shortlist assumed', 'documents assumed'],
  );
  assert.deepEqual(days, { from: '2027-01-05', to: '2027-01-10' });
});

test('items are valid, and keep their ids wherever a correction moves them', () => {
  const ids = (items) => items.map(({ id }) => id);
  const original = ids(makeListing().items);
  const keepsIds = (shift) => {
    const { items } = makeListing({ periods: rankedPeriods(addDays('2027-01-04', shift)) });
    assert.deepEqual(ids(v.parse(v.array(ScheduleItemSchema), items)), original);
  };
  fc.assert(fc.property(fc.integer({ min: -2000, max: 2000 }), keepsIds), { seed: 1, numRuns: 50 });
});
