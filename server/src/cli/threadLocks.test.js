import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { connectThreadLocks, createThreadLocks } from './threadLocks.js';

function connectTwo(t) {
  const openPort = createThreadLocks();
  const ports = [openPort(), openPort()];
  t.after(() => ports.forEach((port) => port.close()));
  return [...ports.map(connectThreadLocks), ports[0]];
}

test('work under one name takes turns, and each gets its own result or error', async (t) => {
  const [one, other] = connectTwo(t);
  let inside = 0;
  async function work() {
    const count = ++inside;
    await sleep(5);
    inside--;
    return count;
  }
  await assert.rejects(
    one('publish', () => Promise.reject(new Error('its own'))),
    /its own/,
  );
  const counts = await Promise.all([one, other, one, other].map((hold) => hold('publish', work)));
  assert.deepEqual(counts, [1, 1, 1, 1]);
});

test('a thread holds up no other name, and its locks end with it', async (t) => {
  const [one, other, port] = connectTwo(t);
  await new Promise((held) => one('lh', () => new Promise(() => held())));
  assert.equal(await other('publish', () => 'free'), 'free');
  const waiting = other('lh', () => 'released');
  port.close();
  assert.equal(await waiting, 'released');
});
