import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NO_PROGRESS, findTurn, groupStars, mainAction, toTimeline } from '../index.js';
import { at, makeListing } from '../testing/index.js';

// 6 January 2027 is a Wednesday.
const WEDNESDAY = '2027-01-06 13:00';

function groupOf(periods, { time = WEDNESDAY, terms, ...progress } = {}) {
  const timeline = toTimeline(makeListing({ periods }));
  const user = { progress: { ...NO_PROGRESS, ...progress }, terms };
  const turn = findTurn(timeline, user, at(time));
  return groupStars([{ timeline, turn, user }], at(time))[0].group;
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
  const long = [...winners('2026-01-06'), { stage: 'contract', from: '2026-01-20' }];
  assert.equal(groupOf(over), 'ended');
  assert.equal(groupOf(applying('2027-01-09'), { status: 'notApplied' }), 'ended');
  assert.equal(groupOf(over, { status: 'reserve' }), 'undated');
  assert.equal(groupOf(long, { status: 'reserve' }), 'ended');
  assert.equal(groupOf(over, { status: 'won' }), 'undated');
  assert.equal(groupOf([]), 'undated');
  assert.equal(groupStars([{ complexId: 'not-fetched' }], at(WEDNESDAY))[0].group, 'undated');
});

test('a result with no contract dates stays in view for two weeks, unless it is answered', () => {
  const result = winners('2027-01-06');
  const timeline = toTimeline(makeListing({ periods: result }));
  const kindAt = (time) => mainAction(timeline, { progress: NO_PROGRESS }, at(time))?.kind;
  assert.deepEqual([kindAt('2027-01-06 08:01'), kindAt('2027-01-21')], ['result', undefined]);
  assert.equal(groupOf(result), 'undated');
  assert.equal(groupOf(result, { status: 'applied' }), 'undated');
  assert.equal(groupOf(result, { status: 'notSelected' }), 'ended');
  assert.equal(groupOf(result, { time: '2027-01-21' }), 'ended');
});

test('a signed home has not ended while a payment has no day', () => {
  const over = winners('2026-12-01');
  const percents = { downPercent: 10, interimPercent: 0, balancePercent: 90 };
  const signed = { status: 'signed', percents };
  assert.equal(groupOf(over, { status: 'signed' }), 'undated');
  assert.equal(groupOf(over, signed), 'undated');
  assert.equal(groupOf(over, { ...signed, paymentEdits: { balance: { isPaid: true } } }), 'ended');
});
