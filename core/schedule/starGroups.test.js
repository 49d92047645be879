import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NO_PROGRESS, findTurn, groupStars, toTimeline } from '../index.js';
import { at, makeListing } from '../testing/index.js';

// 6 January 2027 is a Wednesday.
const WEDNESDAY = '2027-01-06 13:00';

function groupOf(periods, { time = WEDNESDAY, status = null, reserveListEnd } = {}) {
  const timeline = toTimeline(makeListing({ periods }));
  const turn = findTurn(timeline, { progress: { ...NO_PROGRESS, status } }, at(time));
  return groupStars([{ timeline, turn, status, reserveListEnd }], at(time))[0].group;
}
const applying = (from, to = from) => [{ stage: 'priority1', from, to }];
const winners = (from) => [{ stage: 'winnerAnnounce', from }];

test('a turn falls today, by Saturday or later, by its next instant', () => {
  assert.equal(groupOf(applying('2027-01-06')), 'today');
  assert.equal(groupOf(applying('2027-01-04', '2027-01-08')), 'thisWeek');
  assert.equal(groupOf(applying('2027-01-09')), 'thisWeek');
  assert.equal(groupOf(applying('2027-01-10')), 'later');
});

test("a result at midnight is tonight's, even where the next day is next week", () => {
  assert.equal(groupOf(winners('2027-01-10'), { time: '2027-01-09 20:00' }), 'today');
  assert.equal(groupOf(winners('2027-01-10'), { time: '2027-01-08 20:00' }), 'later');
});

test('only a star with nothing left to wait for has ended', () => {
  const over = winners('2026-12-01');
  assert.equal(groupOf(over), 'ended');
  assert.equal(groupOf(applying('2027-01-09'), { status: 'notApplied' }), 'ended');
  assert.equal(groupOf(over, { status: 'reserve' }), 'undated');
  assert.equal(groupOf(over, { status: 'reserve', reserveListEnd: '2027-01-05' }), 'ended');
  assert.equal(groupOf(over, { status: 'won' }), 'undated');
  assert.equal(groupOf([]), 'undated');
  assert.equal(groupStars([{ complexId: 'not-fetched' }], at(WEDNESDAY))[0].group, 'undated');
});
