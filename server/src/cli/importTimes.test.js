import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, kstIso, kstTime } from '#core';
import { at } from '../../../core/testing/index.js';
import { findDueJob } from './importTimes.js';

const IDLE = { startedAt: 0, running: 0 };

/** The times at which each job starts. `byHand` lists when another process imports everything. */
function simulate({ from, to, byHand = [], lanes = { import: IDLE, lists: IDLE } }) {
  const started = { imports: [], lists: [] };
  let attempts = { feed: at(from), slow: at(from) };
  for (let now = at(from); now <= at(to); now += MINUTE) {
    if (byHand.includes(kstTime(now))) attempts = { feed: now, slow: now };
    const sources = Object.values(attempts).map((instant) => ({ lastAttemptAt: kstIso(instant) }));
    const job = findDueJob({ now, sources, lanes, intervalMs: HOUR });
    if (!job) continue;
    started[job.isListsOnly ? 'lists' : 'imports'].push(kstTime(now));
    attempts = { feed: now, slow: job.isListsOnly ? attempts.slow : now };
  }
  return started;
}

test('the lists are read every ten minutes from 07:00 to 19:00, and everything hourly', () => {
  const { imports, lists } = simulate({ from: '2027-01-06 00:30', to: '2027-01-07 00:30' });
  assert.deepEqual([imports.length, lists.length], [24, 61]);
  assert.deepEqual(
    [...lists.slice(0, 4), lists.at(-1)],
    ['07:00', '07:10', '07:20', '07:40', '19:00'],
  );
});

test('after an import by hand, the next comes one interval after it', () => {
  const night = { from: '2027-01-06 01:00', to: '2027-01-06 03:30' };
  assert.deepEqual(simulate({ ...night, byHand: ['01:05'] }).imports, ['02:05', '03:05']);
});

test('an import that runs long is not started twice, and delays no list', () => {
  const lanes = { import: { startedAt: at('2027-01-06 09:00'), running: 1 }, lists: IDLE };
  const { imports, lists } = simulate({ from: '2027-01-06 09:00', to: '2027-01-06 11:00', lanes });
  assert.deepEqual([imports.length, lists.length], [0, 12]);
});

test('an import that failed before it stored anything is not repeated at once', () => {
  const now = at('2027-01-06 09:00');
  const lanes = { import: { startedAt: now - MINUTE, running: 0 }, lists: IDLE };
  assert.equal(findDueJob({ now, sources: [], lanes, intervalMs: HOUR }), null);
});
