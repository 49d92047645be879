import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyWatchChange, numberOutbox, outboxAfter } from './changes.js';

const star = (id, complexId, enabledEvents = [], source = 'app') => ({
  id,
  complexId,
  enabledEvents,
  source,
});

test('a second star on a complex keeps the first record, with the alerts of both', () => {
  const change = { type: 'star', item: star('phone', 'a', ['appStart']) };
  assert.deepEqual(applyWatchChange([star('web', 'a', ['winner'], 'web')], change), [
    star('web', 'a', ['appStart', 'winner'], 'web'),
  ]);
});

test('a switch leaves the other switches alone, and brings no star back', () => {
  const change = { type: 'switch', item: star('1', 'a'), on: ['appEnd'], off: ['appStart'] };
  assert.deepEqual(applyWatchChange([star('1', 'a', ['appStart', 'winner'])], change), [
    star('1', 'a', ['appEnd', 'winner']),
  ]);
  assert.deepEqual(applyWatchChange([], change), []);
});

test('a move keeps the star, joins one already there, and brings none back', () => {
  const move = { type: 'move', item: star('1', 'old'), to: 'new' };
  const old = star('1', 'old', ['winner']);
  assert.deepEqual(applyWatchChange([old], move), [star('1', 'new', ['winner'])]);
  assert.deepEqual(applyWatchChange([old, star('2', 'new', ['appEnd'])], move), [
    star('2', 'new', ['appEnd', 'winner']),
  ]);
  assert.deepEqual(applyWatchChange([], move), []);
});

test('an unstar finds a star that another device has moved', () => {
  const change = { type: 'unstar', item: star('1', 'old') };
  assert.deepEqual(applyWatchChange([star('1', 'new')], change), []);
});

test('a change that was never sent is never taken for applied', () => {
  const outbox = [4, 5, null, null].map((number, change) => ({ number, change }));
  const pending = (applied) =>
    numberOutbox(outboxAfter(outbox, applied), applied).map(({ number }) => number);
  assert.deepEqual(pending(3), [4, 5, 6, 7]);
  assert.deepEqual(pending(4), [5, 6, 7]);
  assert.deepEqual(pending(90), [91, 92]);
});
