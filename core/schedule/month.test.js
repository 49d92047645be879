import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  STAGES,
  addDays,
  orderAgenda,
  countByDay,
  eachDay,
  pickLanes,
  orderLines,
  spansOn,
  toTimeline,
  monthWeeks,
} from '../index.js';
import { makeListing, rankedPeriods } from '../testing/index.js';

const starting = (day, id) =>
  toTimeline(makeListing({ id: `applyhome-${id}`, periods: rankedPeriods(day) }));
const ids = (timelines) => timelines.map(({ complex }) => complex.id.slice(10)).join('');

test('weeks start on Sunday and hold each day once', () => {
  const weeks = monthWeeks('2027-01');
  assert.deepEqual(weeks[0].days, [null, null, null, null, null, '2027-01-01', '2027-01-02']);
  assert.deepEqual(
    weeks.flatMap(({ days }) => days).filter(Boolean),
    eachDay('2027-01-01', '2027-01-31'),
  );
});

test("a day's count is its agenda, which is every complex with a bar that day", () => {
  const period = fc.record({
    stage: fc.constantFrom(...STAGES),
    start: fc.integer({ min: -20, max: 40 }),
    length: fc.nat(45),
  });
  const toPeriod = ({ stage, start, length }) => ({
    stage,
    from: addDays('2027-01-01', start),
    to: addDays('2027-01-01', start + length),
  });
  const agrees = (complexes) => {
    const timelines = complexes.map((periods) =>
      toTimeline(makeListing({ periods: periods.map(toPeriod) })),
    );
    const days = eachDay('2027-01-01', '2027-01-31');
    const drawn = days.map(
      (day) =>
        timelines.filter(({ segments }) => segments.some((segment) => spansOn(segment, day).length))
          .length,
    );
    assert.deepEqual(countByDay(timelines, '2027-01'), drawn);
    assert.deepEqual(
      days.map((day) => orderAgenda(timelines, day, new Set()).length),
      drawn,
    );
  };
  fc.assert(fc.property(fc.array(fc.array(period, { maxLength: 5 }), { maxLength: 6 }), agrees), {
    seed: 2,
    numRuns: 60,
  });
});

test('stars come first, then what can still be applied for', () => {
  const timelines = [
    starting('2026-12-16', 'c'),
    starting('2026-12-28', 'w'),
    starting('2027-01-11', 'l'),
    starting('2027-01-04', 'a'),
  ];
  assert.equal(ids(orderAgenda(timelines, '2027-01-06', new Set())), 'awc');
  assert.equal(ids(orderAgenda(timelines, '2027-01-06', new Set(['applyhome-c']))), 'caw');
  assert.equal(ids(orderLines(timelines, '2027-01', '2027-01-06', new Set())), 'alcw');
});

test('a week has three lanes, given first to stars with a stage in it', () => {
  const timelines = [
    starting('2026-12-24', 'w'),
    ...['a', 'b', 'c', 'd'].map((id) => starting('2027-01-04', id)),
  ];
  const week = monthWeeks('2027-01')[1];
  const { lanes, hidden } = pickLanes(timelines, week, 3);
  assert.deepEqual([ids(lanes), hidden], ['abc', 1]);
  assert.equal(ids(pickLanes(timelines.slice(0, 2), week, 3).lanes), 'aw');
});
