import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NO_PROGRESS, catchUpList, toInstant, planAlerts } from '../index.js';
import { at, makeListing, makeWatchItem } from '../testing/index.js';

/** `stars` is `{letter: [period, status]}`. */
function planFor(stars) {
  const ids = Object.keys(stars).map((letter) => `applyhome-${letter}`);
  const given = Object.values(stars);
  const input = {
    watchItems: ids.map((id) => makeWatchItem(id)),
    progress: Object.fromEntries(
      ids.map((id, index) => [id, { ...NO_PROGRESS, status: given[index][1] ?? null }]),
    ),
  };
  const schedule = ids.flatMap(
    (id, index) => makeListing({ id, periods: [given[index][0]] }).items,
  );
  const settings = { dayBeforeOn: true, atEndOn: true };
  return { ...input, plan: planAlerts({ ...input, schedule, settings, now: 0 }) };
}

function instantAt(when, stars) {
  const { plan, progress } = planFor(stars);
  return toInstant(
    plan.filter(({ fireAt }) => Date.parse(fireAt) === at(when)),
    progress,
  );
}

const letters = (alerts) => [...new Set(alerts.map(({ complexId }) => complexId.at(-1)))].join('');

test('one instant lists won complexes, then those closing today, then the rest', () => {
  const instant = instantAt('2027-01-13 09:00', {
    a: [{ stage: 'priority1', from: '2027-01-14' }],
    b: [{ stage: 'priority1', from: '2027-01-13' }],
    c: [{ stage: 'contract', from: '2027-01-14' }, 'won'],
  });
  assert.equal(letters(instant.alerts), 'cba');
  assert.equal(instant.hasWin, true);
  assert.equal(instant.urgency, 'deadline');
});

test('midnight is silent unless the user applied, and breaks through only for a closing', () => {
  const winners = { stage: 'winnerAnnounce', from: '2027-01-13' };
  const hours = { open: '10:00', close: '01:00', continuous: true };
  const closing = { stage: 'priority1', from: '2027-01-12', to: '2027-01-13', hours };
  const urgency = (stars) => instantAt('2027-01-13 00:00', stars).urgency;
  assert.equal(urgency({ a: [winners] }), 'silent');
  assert.equal(urgency({ a: [winners], b: [winners, 'applied'] }), 'normal');
  assert.equal(urgency({ a: [winners], b: [closing] }), 'deadline');
  assert.equal(instantAt('2027-01-12 09:00', { a: [winners] }).urgency, 'normal');
});

test('the catch-up list holds the latest unseen alert of each open deadline', () => {
  const input = planFor({
    a: [{ stage: 'priority1', from: '2027-01-13' }],
    b: [{ stage: 'contract', from: '2027-01-13' }],
  });
  const due = (now, seenAt = {}) =>
    catchUpList({ ...input, seenAt, now: at(now) }).map(
      ({ complexId, fireAt, state }) => `${complexId.at(-1)} ${fireAt.slice(8, 16)} ${state}`,
    );
  assert.deepEqual(due('2027-01-12 08:59'), []);
  assert.deepEqual(due('2027-01-13 16:40'), ['a 13T16:30 fired', 'b 13T11:00 fired']);
  assert.deepEqual(due('2027-01-13 16:40', { 'applyhome-a': at('2027-01-13 16:30') }), [
    'b 13T11:00 fired',
  ]);
  // The contract's hours are assumed, so it may be open until its day ends.
  assert.deepEqual(due('2027-01-13 17:30'), ['b 13T11:00 fired']);
  assert.deepEqual(due('2027-01-14 00:00'), []);
});

test('what came due before the star was never missed', () => {
  const input = planFor({ a: [{ stage: 'priority1', from: '2027-01-13' }] });
  const watchItems = [makeWatchItem('applyhome-a', { createdAt: '2027-01-13T10:00:00+09:00' })];
  assert.deepEqual(
    catchUpList({ ...input, watchItems, seenAt: {}, now: at('2027-01-13 11:00') }),
    [],
  );
});
