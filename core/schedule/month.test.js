import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  STAGES,
  addDays,
  applicationsByDay,
  splitAgenda,
  stageStops,
  eachDay,
  pickLanes,
  orderLines,
  spansOn,
  toTimeline,
  monthWeeks,
} from '../index.js';
import { at, makeListing, rankedPeriods } from '../testing/index.js';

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

test('a day counts its applications, and its agenda holds every complex with a bar that day', () => {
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
    const counts = applicationsByDay(timelines, '2027-01');
    days.forEach((day, index) => {
      const drawn = timelines
        .map(({ segments }) => segments.filter((segment) => spansOn(segment, day).length))
        .filter((segments) => segments.length);
      const open = drawn.filter((segments) => segments.some((one) => one.isApplication)).length;
      const { listed, others, applying } = splitAgenda(timelines, day, new Set());
      assert.deepEqual([counts[index].count, applying, listed.length], [open, open, open]);
      assert.equal(listed.length + others.length, drawn.length);
    });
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
  function agendaWith(...stars) {
    const { listed, others, applying } = splitAgenda(timelines, '2027-01-06', new Set(stars));
    return [ids(listed), ids(others), applying];
  }
  assert.deepEqual(agendaWith(), ['a', 'wc', 1]);
  assert.deepEqual(agendaWith('applyhome-c'), ['ca', 'w', 1]);
  assert.equal(ids(orderLines(timelines, '2027-01', '2027-01-06', new Set())), 'alcw');
});

test('a day has a dot for each stage, and a cancelled offer is listed but not counted', () => {
  const cancelled = starting('2027-01-05', 'x');
  const timelines = [
    toTimeline(makeListing({ periods: [{ stage: 'random', from: '2027-01-05' }] })),
    starting('2027-01-04', 'a'),
    { ...cancelled, complex: { ...cancelled.complex, status: 'cancelled' } },
  ];
  assert.deepEqual(applicationsByDay(timelines, '2027-01')[4], {
    count: 2,
    stages: ['priority1', 'unranked'],
  });
  const { listed, applying } = splitAgenda(timelines, '2027-01-05', new Set());
  assert.deepEqual([listed.length, applying], [3, 2]);
});

test("a stage's stop moves on to its next window, and then says that it is over", () => {
  const { segments } = starting('2027-01-04', 'a');
  const stopsAt = (time) =>
    stageStops(segments, at(time), ({ stage }) => stage).map(
      ({ key, day, isOver }) => `${key} ${day.slice(8)}${isOver ? ' over' : ''}`,
    );
  assert.deepEqual(stopsAt('2027-01-05 17:30'), [
    'special 04 over',
    'priority1 06',
    'priority2 07',
    'winnerAnnounce 13',
    'contract 25',
  ]);
  assert.equal(stopsAt('2027-01-26 12:00').at(-1), 'contract 26');
});

test('a week has three lanes for stars with a stage in it, or one for a star that waits', () => {
  const timelines = [
    starting('2026-12-24', 'w'),
    ...['a', 'b', 'c', 'd'].map((id) => starting('2027-01-04', id)),
  ];
  const week = monthWeeks('2027-01')[1];
  const { lanes, hidden } = pickLanes(timelines, week, 3);
  assert.deepEqual([ids(lanes), hidden], ['abc', 1]);
  assert.equal(ids(pickLanes(timelines.slice(0, 2), week, 3).lanes), 'a');
  const periods = [{ stage: 'random', from: '2027-01-01', to: '2027-12-31' }];
  const allYear = toTimeline(makeListing({ id: 'applyhome-y', periods }));
  assert.equal(ids(pickLanes([allYear, ...timelines], week, 3).lanes), 'abc');
  assert.equal(ids(pickLanes(timelines.slice(0, 1), week, 3).lanes), 'w');
});
