import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#core';
import { like } from 'drizzle-orm';
import {
  dumpAccountTables,
  emptyAccountTables,
  openAccountApi,
  phoneNumber,
  statusCounts,
} from '../../../test/support/accounts.js';
import { openTestDatabase } from '../../../test/support/database.js';
import { signInCodes, signInCounts } from '../../db/schema/accounts.js';

const PHONE = '010-2345-6789';

const { db, close } = await openTestDatabase();
after(close);

let api;
beforeEach(async () => {
  await emptyAccountTables(db);
  api = await openAccountApi(db);
});

const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, at) => act(at)));
const refusal = (reply) => [reply.statusCode, reply.json().error];

test('a number gets one account, however it is typed', async () => {
  const first = await api.signIn(PHONE);
  const second = await api.signIn('０１０．２３４５．６７８９');
  assert.equal(second.userId, first.userId);
  assert.deepEqual(
    api.texts.map(({ to }) => to),
    ['+821023456789', '+821023456789'],
  );
  assert.notEqual((await api.signIn(phoneNumber(1))).userId, first.userId);
});

test('signing in ends the wait for a new code, but not the hourly limit', async () => {
  await api.askCode(PHONE);
  assert.equal((await api.askCode('+82 (0)10 2345 6789')).statusCode, 429);
  await api.verify(PHONE, api.lastCode());
  for (let device = 2; device <= 5; device++) assert.ok((await api.signIn(PHONE)).token);
  assert.deepEqual(refusal(await api.askCode(PHONE)), [429, 'too_many_codes']);
});

test('codes are random, and the stand-in’s is not a master key', async () => {
  await times(10, (serial) => api.askCode(phoneNumber(serial)));
  assert.ok(new Set(api.texts.map(({ text }) => text)).size > 5);
  assert.deepEqual(refusal(await api.verify(PHONE, '123456')), [400, 'wrong_code']);
});

test('a code works once, even when sent twice at the same moment', async () => {
  await api.askCode(PHONE);
  const replies = await times(3, () => api.verify(PHONE, api.lastCode()));
  assert.deepEqual(statusCounts(replies), { 200: 1, 400: 2 });
});

test('a code works only for its own number, and for five minutes', async () => {
  await api.askCode(PHONE);
  const code = api.lastCode();
  assert.deepEqual(refusal(await api.verify(phoneNumber(1), code)), [400, 'wrong_code']);
  api.time.now += 5 * MINUTE;
  assert.deepEqual(refusal(await api.verify(PHONE, code)), [400, 'wrong_code']);

  await api.askCode(PHONE);
  api.time.now += 5 * MINUTE - 1;
  assert.equal((await api.verify(PHONE, api.lastCode())).statusCode, 200);
});

test('five wrong tries lock the number, and a resend does not unlock it', async () => {
  await api.askCode(PHONE);
  await times(5, () => api.verify(PHONE, otherThan(api.lastCode())));
  api.time.now += MINUTE;
  await api.askCode(PHONE);
  const locked = await api.verify(PHONE, api.lastCode());
  assert.deepEqual(refusal(locked), [429, 'too_many_tries']);
  assert.equal(locked.headers['retry-after'], '540');

  api.time.now += 9 * MINUTE;
  assert.ok((await api.signIn(PHONE)).token);
});

test('a number gets twenty tries a day', async () => {
  const replies = [];
  for (let round = 0; round < 6; round++, api.time.now += HOUR) {
    await api.askCode(PHONE);
    replies.push(...(await times(5, () => api.verify(PHONE, otherThan(api.lastCode())))));
  }
  assert.deepEqual(statusCounts(replies), { 400: 20, 429: 10 });
});

test('tries with no code pending count against the address, not the number', async () => {
  const stranger = { remoteAddress: '192.0.2.7' };
  const replies = await times(62, () => api.verify(PHONE, '000000', stranger));
  assert.deepEqual(statusCounts(replies), { 400: 60, 429: 2 });
  assert.ok((await api.signIn(PHONE)).token);
});

test('a number gets a code a minute, five an hour and ten a day', async () => {
  const start = api.time.now;
  const sentAt = [];
  for (const minute of [0, 0.5, 1, 2, 3, 4, 5, 59, 60, 61, 62, 63, 64, 130, 1439, 1440]) {
    api.time.now = start + minute * MINUTE;
    if ((await api.askCode(PHONE)).statusCode === 200) sentAt.push(minute);
  }
  assert.deepEqual(sentAt, [0, 1, 2, 3, 4, 60, 61, 62, 63, 64, 1440]);
  assert.equal(api.texts.length, sentAt.length);
});

test('an address gets thirty codes an hour, and an IPv6 network is one address', async () => {
  const replies = await times(32, (serial) =>
    api.askCode(phoneNumber(serial), {
      remoteAddress: `2001:db8::${serial + 1}`,
      headers: { 'x-forwarded-for': `192.0.2.${serial}` },
    }),
  );
  assert.deepEqual(statusCounts(replies), { 200: 30, 429: 2 });
  assert.equal((await api.askCode(PHONE, { remoteAddress: '2001:db8:0:1::1' })).statusCode, 200);
});

test('the daily cap stops everyone, and refused requests do not use it up', async () => {
  await api.askCode(PHONE);
  await db.update(signInCounts).set({ count: 1998 }).where(like(signInCounts.key, '% everyone'));
  await times(5, () => api.askCode(PHONE));
  const replies = await times(4, (serial) =>
    api.askCode(phoneNumber(serial), { remoteAddress: `192.0.2.${serial}` }),
  );
  assert.deepEqual(statusCounts(replies), { 200: 2, 429: 2 });
  api.time.now += DAY;
  assert.equal((await api.askCode(PHONE)).statusCode, 200);
});

test('the daily cap is a setting, and reaching it is logged once', async () => {
  api = await openAccountApi(db, { env: { SMS_DAILY_LIMIT: '2' } });
  const replies = await times(5, (serial) => api.askCode(phoneNumber(serial)));
  assert.deepEqual(statusCounts(replies), { 200: 2, 429: 3 });
  const errors = api.logged.filter(({ level }) => level === 'error');
  assert.equal(errors.length, 1);
  assert.match(errors[0].msg, /until 2027-01-07T12:00:00\+09:00.* 2 .*SMS_DAILY_LIMIT/);
});

test('two replicas share codes, limits and tokens', async () => {
  const replicas = [api, await openAccountApi(db)];
  const sends = await times(10, (at) => replicas[at % 2].askCode(PHONE));
  assert.deepEqual(statusCounts(sends), { 200: 1, 429: 9 });

  const wrong = otherThan(replicas.find(({ texts }) => texts.length).lastCode());
  const tries = await times(20, (at) => replicas[at % 2].verify(PHONE, wrong));
  assert.deepEqual(statusCounts(tries), { 400: 5, 429: 15 });

  const { token } = await api.signIn(phoneNumber(1));
  assert.equal((await replicas[1].bearing(token).read()).statusCode, 200);
});

test('the database holds no number, address or code', async () => {
  await api.signIn(PHONE);
  await api.askCode('010-8765-4321', { remoteAddress: '192.0.2.7' });
  const dump = await dumpAccountTables(db);
  assert.doesNotMatch(dump, new RegExp(`23456789|87654321|192\\.0|\\b${api.lastCode()}\\b`));
});

test('lapsed codes and counts are deleted', async () => {
  await times(3, (serial) => api.askCode(phoneNumber(serial)));
  api.time.now += DAY;
  await api.verify(PHONE, '000000');
  assert.equal(await db.$count(signInCodes), 0);
  assert.equal(await db.$count(signInCounts), 1);
});

test('a malformed or oversized request is refused, and changes nothing', async () => {
  const before = await dumpAccountTables(db);
  const landline = await api.askCode('02-2345-6789');
  assert.deepEqual(refusal(landline), [400, 'invalid_request']);
  assert.match(landline.json().message, /^phone: Expected a Korean mobile number/);
  assert.equal((await api.askCode(undefined)).statusCode, 400);
  assert.equal((await api.askCode([PHONE])).statusCode, 400);
  assert.equal((await api.askCode('0'.repeat(2000))).statusCode, 413);
  assert.match((await api.verify(PHONE, '12345')).json().message, /^code: Expected 6 digits/);
  assert.equal(await dumpAccountTables(db), before);
  assert.deepEqual(api.texts, []);
});
