import { STAGES, addDays, monthRange, spansOn, toTimeline } from '@aptcal/core';
import { at, makeListing, rankedPeriods } from '@aptcal/core/testing';
import fc from 'fast-check';
import {
  WHOLE_DAY,
  dayPosition,
  evenAxis,
  hourBar,
  layOutLine,
  spreadApart,
  stepOfDots,
  widestGap,
} from './barGeometry';

const JANUARY = evenAxis(monthRange('2027-01'));
const timelineFor = (periods) => toTimeline(makeListing({ periods }));

test('an hour bar sits at its real hours', () => {
  const [span] = spansOn(
    timelineFor([{ stage: 'priority1', from: '2027-01-05' }]).segments[0],
    '2027-01-05',
  );
  const { left, width } = hourBar(span, '2027-01-05', WHOLE_DAY);
  expect([left * 24, width * 24]).toEqual([9, expect.closeTo(8.5)]);
});

test('neighbouring days of one stage make one bar', () => {
  const { bars, rows } = layOutLine(timelineFor(rankedPeriods('2027-01-04')), JANUARY);
  expect(
    bars.map(({ stage, left, width }) => [
      stage,
      Math.round(left * 31) + 1,
      Math.round(width * 31),
    ]),
  ).toEqual([
    ['special', 4, 1],
    ['priority1', 5, 2],
    ['priority2', 7, 1],
    ['winnerAnnounce', 13, 1],
    ['contract', 25, 3],
  ]);
  expect(rows).toBe(1);
  expect(widestGap(bars).width * 31).toBeCloseTo(11);
});

test('bars stay on the track, never cover each other, and leave no stage out', () => {
  const period = fc
    .tuple(fc.constantFrom(...STAGES), fc.integer({ min: -10, max: 30 }), fc.nat(20))
    .map(([stage, start, length]) => ({
      stage,
      from: addDays('2027-01-01', start),
      to: addDays('2027-01-01', start + length),
    }));
  const holds = (periods) => {
    const timeline = timelineFor(periods);
    const { bars } = layOutLine(timeline, JANUARY);
    for (const bar of bars) {
      expect(bar.left >= 0 && bar.width > 0 && bar.left + bar.width < 1.0001).toBe(true);
      expect(
        bars.filter(
          (other) => other.row === bar.row && other.from <= bar.to && bar.from <= other.to,
        ),
      ).toEqual([bar]);
    }
    for (const { stage, firstDay, lastDay } of timeline.segments.filter(
      (segment) => segment.lastDay >= JANUARY.from,
    )) {
      expect(
        bars.some((bar) => bar.stage === stage && bar.from <= firstDay && bar.to >= lastDay),
      ).toBe(true);
    }
  };
  fc.assert(fc.property(fc.array(period, { minLength: 1, maxLength: 8 }), holds), { seed: 3 });
});

test('now has a place on the axis only within its days', () => {
  expect(dayPosition(at('2027-01-05 12:00'), JANUARY) * 31).toBeCloseTo(4.5);
  expect(dayPosition(at('2026-12-31 12:00'), JANUARY)).toBeNull();
});

test('labels stay on the track and off each other, and one with room does not move', () => {
  const holds = (hundredths) => {
    const labels = hundredths.sort((a, b) => a - b).map((at) => ({ left: at / 100, width: 0.12 }));
    let end = 0;
    for (const { left, width } of spreadApart(labels)) {
      expect(left).toBeGreaterThan(end - 1e-9);
      end = left + width;
    }
    expect(end).toBeLessThan(1 + 1e-9);
  };
  fc.assert(fc.property(fc.array(fc.integer({ min: -5, max: 99 }), { maxLength: 8 }), holds), {
    seed: 4,
  });
  const lefts = spreadApart([0.3, 0.3, 0.8].map((left) => ({ left, width: 0.1 })));
  expect(lefts.map(({ left }) => left.toFixed(2))).toEqual(['0.25', '0.35', '0.80']);
});

test('four dots stand apart, overlap or give way, and never leave their room', () => {
  expect([40, 24, 12, 11].map((room) => stepOfDots(4, 6, room))).toEqual([6, 6, 2, 0]);
});
