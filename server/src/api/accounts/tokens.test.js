import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { DAY } from '#core';
import {
  emptyAccountTables,
  openAccountApi,
  phoneNumber,
  starOn,
} from '../../../test/support/accounts.js';
import { openTestDatabase } from '../../../test/support/database.js';
import { endedSessions } from '../../db/schema/accounts.js';
import { openKeyedHash } from './keys.js';

const { db, close } = await openTestDatabase();
after(close);

let api;
let device;
beforeEach(async () => {
  await emptyAccountTables(db);
  api = await openAccountApi(db);
  device = await api.signIn(phoneNumber(1));
});

const statusesOf = (...devices) =>
  Promise.all(devices.map(async ({ read }) => (await read()).statusCode));

async function renewedAfter(days, { read }) {
  api.time.now += days * DAY;
  return api.bearing((await read()).headers['x-renewed-token']);
}

/** As release 1.0 signed it: an account and an expiry, and nothing else. */
async function withFirstReleaseToken(daysLeft) {
  const claims = { sub: device.userId, exp: (api.time.now + daysLeft * DAY) / 1000 };
  const signed = [{ alg: 'HS256', typ: 'JWT' }, claims]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const secret = (await openKeyedHash(db))('tokens');
  return api.bearing(
    `${signed}.${createHmac('sha256', secret).update(signed).digest('base64url')}`,
  );
}

test('signing out ends that token on every replica, and leaves other devices and the stars', async () => {
  const other = await api.signIn(phoneNumber(1));
  await device.save([starOn('kept')]);
  assert.equal((await device.signOut()).statusCode, 204);

  const onReplica = (await openAccountApi(db)).bearing(device.token);
  assert.deepEqual(await statusesOf(device, onReplica, other), [401, 401, 200]);
  assert.equal((await device.call('DELETE', '/account')).statusCode, 401);
  assert.equal((await device.signOut()).json().error, 'not_signed_in');
  assert.equal((await other.read()).json().length, 1);
});

test('signing out ignores whatever body a client’s library adds', async () => {
  for (const [type, body] of [
    ['application/json', ''],
    ['application/json', '{}'],
    ['application/x-www-form-urlencoded', ''],
  ]) {
    const { call } = await api.signIn(phoneNumber(2));
    const reply = await call('POST', '/auth/sign-out', { 'content-type': type }, body);
    assert.equal(reply.statusCode, 204, type);
  }
});

test('an active device is still signed in after two years', async () => {
  assert.equal((await device.read()).headers['x-renewed-token'], undefined);
  let current = device;
  for (let visit = 0; visit < 5; visit++) current = await renewedAfter(170, current);
  assert.deepEqual(await statusesOf(current, device), [200, 401]);
});

test('a 304 and a write renew the token too', async () => {
  const { etag } = (await device.read()).headers;
  api.time.now += DAY;
  for (const reply of [await device.read({ 'if-none-match': etag }), await device.save([])]) {
    assert.deepEqual(await statusesOf(api.bearing(reply.headers['x-renewed-token'])), [200]);
  }
});

test('signing out with any token of a device ends all that it was given, for good', async () => {
  const second = await renewedAfter(10, device);
  const third = await renewedAfter(10, second);
  await second.signOut();
  assert.deepEqual(await statusesOf(device, second, third), [401, 401, 401]);

  // Each sign-in clears out what has lapsed.
  api.time.now += 180 * DAY - 1000;
  await api.signIn(phoneNumber(2));
  assert.deepEqual(await statusesOf(third), [401]);
  api.time.now += 2 * DAY;
  await api.signIn(phoneNumber(2));
  assert.equal(await db.$count(endedSessions), 0);
});

test('a token from release 1.0 works, renews and signs out, apart from any other', async () => {
  const [old, otherOld] = [await withFirstReleaseToken(30), await withFirstReleaseToken(31)];
  const renewed = await renewedAfter(0, old);
  assert.deepEqual(await statusesOf(old, renewed), [200, 200]);
  await renewed.signOut();
  assert.deepEqual(await statusesOf(old, renewed, otherOld, device), [401, 401, 200, 200]);
  await otherOld.signOut();
  assert.deepEqual(await statusesOf(otherOld, device), [401, 200]);
});
