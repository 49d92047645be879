import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { DAY, MAX_STARS } from '#core';
import {
  dumpAccountTables,
  emptyAccountTables,
  openAccountApi,
  phoneNumber,
  starOn,
  statusCounts,
} from '../../../test/support/accounts.js';
import { openTestDatabase } from '../../../test/support/database.js';
import { accountSecret } from '../../db/schema/accounts.js';

const { db, close } = await openTestDatabase();
after(close);

let api;
let user;
beforeEach(async () => {
  await emptyAccountTables(db);
  api = await openAccountApi(db);
  user = await api.signIn(phoneNumber(1));
  await user.save([starOn('mine')]);
});

const readStars = async (someone) => (await someone.read()).json();
const manyStars = (count) => Array.from({ length: count }, (_, at) => starOn(at));

async function assertRefusedEverywhere(token) {
  const before = await dumpAccountTables(db);
  const { read, put, call } = api.bearing(token);
  const replies = [
    await read(),
    await put([], { 'if-match': '"1"' }),
    await call('DELETE', '/account'),
  ];
  assert.deepEqual(statusCounts(replies), { 401: 3 });
  assert.equal(await dumpAccountTables(db), before);
}

test('of writes built on one revision, exactly one is taken', async () => {
  const { etag } = (await user.read()).headers;
  const replies = await Promise.all(
    manyStars(12).map((star) => user.put([star], { 'if-match': etag })),
  );
  assert.deepEqual(statusCounts(replies), { 200: 1, 412: 11 });
  const taken = replies.find(({ statusCode }) => statusCode === 200);
  assert.deepEqual(await readStars(user), taken.json());
});

test('a weakened ETag is taken, and a wildcard is not', async () => {
  const { etag } = (await user.read()).headers;
  assert.equal((await user.put([], { 'if-match': '*' })).statusCode, 412);
  assert.equal((await user.put([], { 'if-match': `W/${etag}` })).statusCode, 200);
});

test('an unchanged list gets 304, with the device’s outbox number', async () => {
  const device = { 'x-device-id': 'phone' };
  const { etag } = (await user.save([], { ...device, 'x-outbox-number': '4' })).headers;
  const { statusCode, body, headers } = await user.read({
    ...device,
    'if-none-match': `W/${etag}`,
  });
  assert.deepEqual([statusCode, body, headers.etag], [304, '', etag]);
  assert.equal(headers['x-outbox-applied'], '4');
  await user.save([starOn('new')]);
  assert.equal((await user.read({ 'if-none-match': etag })).json().length, 1);
});

test('one account’s ETag means nothing to another at the same revision', async () => {
  const { etag } = (await user.read()).headers;
  const other = await api.signIn(phoneNumber(2));
  await other.save([starOn('mine')]);
  assert.equal((await other.read({ 'if-none-match': etag })).statusCode, 200);
  assert.equal((await other.put([], { 'if-match': etag })).statusCode, 412);
});

test('a full list is read and saved in under 10 KB', async () => {
  const stars = manyStars(MAX_STARS).map((star) => ({ ...star, id: randomUUID() }));
  const saved = await user.save(stars, { 'accept-encoding': 'br' });
  const read = await user.read({ 'accept-encoding': 'gzip' });
  assert.deepEqual(JSON.parse(brotliDecompressSync(saved.rawPayload)), await readStars(user));
  assert.deepEqual(JSON.parse(gunzipSync(read.rawPayload)), await readStars(user));
  assert.equal(saved.headers['content-encoding'], 'br');
  assert.ok(saved.rawPayload.length < 10_000, `${saved.rawPayload.length} bytes`);
});

const MINIMAL = { prefer: 'return=minimal' };

test('a writer that prefers it gets no list back, but all that it needs to go on', async () => {
  const stars = [starOn('a', { userId: user.userId })];
  const device = { 'x-device-id': 'phone', 'x-outbox-number': '3' };
  const { statusCode, body, headers } = await user.save(stars, { ...MINIMAL, ...device });
  assert.deepEqual([statusCode, body, headers['x-outbox-applied']], [204, '', '3']);
  assert.equal(headers['preference-applied'], 'return=minimal');
  assert.deepEqual((await user.read(MINIMAL)).json(), stars);
  assert.equal((await user.read({ 'if-none-match': headers.etag })).statusCode, 304);
  assert.deepEqual((await user.put(stars, { 'if-match': headers.etag })).json(), stars);
});

test('a list that the server changed comes back, whatever the writer prefers', async () => {
  const saved = starOn('a', { userId: user.userId, enabledEvents: ['winner'] });
  for (const difference of [
    { userId: null },
    { enabledEvents: ['winner', 'winner'] },
    { createdAt: new Date(saved.createdAt).toISOString() },
    { note: 'unknown' },
  ]) {
    const reply = await user.save([{ ...saved, ...difference }], MINIMAL);
    assert.deepEqual([reply.json(), reply.headers['preference-applied']], [[saved], undefined]);
  }
});

test('no route lets one user read or change another’s list', async () => {
  const before = await readStars(user);
  const other = await api.signIn(phoneNumber(2));
  const device = { 'x-device-id': 'shared-phone' };
  assert.deepEqual((await other.call('GET', `/watch?userId=${user.userId}`)).json(), []);

  const named = starOn('mine', { userId: user.userId, enabledEvents: [] });
  const saved = await other.save([named], { ...device, 'x-outbox-number': '9' });
  assert.equal(saved.json()[0].userId, other.userId);
  await other.call('DELETE', '/account', {}, { userId: user.userId });

  const reply = await user.read(device);
  assert.deepEqual(reply.json(), before);
  assert.equal(reply.headers['x-outbox-applied'], '0');
  assert.equal(reply.headers['cache-control'], 'no-store');
});

test('a token expires after 180 days', async () => {
  api.time.now += 180 * DAY - 1;
  assert.equal((await user.read()).statusCode, 200);
  api.time.now += 1;
  await assertRefusedEverywhere(user.token);
});

test('an altered, unsigned or missing token gets 401', async () => {
  const other = await api.signIn(phoneNumber(2));
  const [header, claims, signature] = user.token.split('.');
  const unsigned = Buffer.from('{"alg":"none","typ":"JWT"}').toString('base64url');
  for (const token of [
    [header, other.token.split('.')[1], signature].join('.'),
    [header, claims, other.token.split('.')[2]].join('.'),
    [unsigned, claims, ''].join('.'),
    'not a token',
    '',
  ]) {
    await assertRefusedEverywhere(token);
  }
});

test('there is no default secret: another database refuses the token', async () => {
  await db.delete(accountSecret);
  api = await openAccountApi(db);
  await assertRefusedEverywhere(user.token);
});

test('deleting an account removes its stars, and its tokens never work again', async () => {
  assert.equal((await user.call('DELETE', '/account')).statusCode, 204);
  assert.doesNotMatch(await dumpAccountTables(db), new RegExp(`manual-mine|${user.userId}`));

  const returning = await api.signIn(phoneNumber(1));
  assert.deepEqual(await readStars(returning), []);
  await assertRefusedEverywhere(user.token);
});

test('only a star’s own fields are kept, with its time in KST', async () => {
  const sent = starOn('a', {
    createdAt: '2027-01-06T03:00:00.250Z',
    enabledEvents: ['winner', 'winner'],
    depositTotal: 3_000_000,
  });
  await user.save([sent]);
  assert.deepEqual(await readStars(user), [
    starOn('a', {
      userId: user.userId,
      enabledEvents: ['winner'],
      createdAt: '2027-01-06T12:00:00+09:00',
    }),
  ]);
});

test('a full list of the longest stars is taken', async () => {
  const long = (at) => starOn(String(at).padStart(80, 'x'), { id: String(at).padStart(64, 'y') });
  const stars = Array.from({ length: MAX_STARS }, (_, at) => long(at));
  assert.equal((await user.save(stars)).json().length, MAX_STARS);
});

test('the fifty latest writers keep their outbox numbers, which never go down', async () => {
  const applied = async (id) =>
    (await user.read({ 'x-device-id': id })).headers['x-outbox-applied'];
  const write = (id, number) => user.save([], { 'x-device-id': id, 'x-outbox-number': number });
  for (let device = 0; device <= 50; device++) await write(`d${device}`, '7');
  await write('d1', '3');
  assert.deepEqual([await applied('d0'), await applied('d1')], ['0', '7']);
});

test('createdAt may have any ISO 8601 offset, with or without seconds', async () => {
  for (const createdAt of [
    '2027-01-05T19:00-08:00',
    '2027-01-06T12:00:00+09',
    '2027-01-06T08:30:00+0530',
  ]) {
    const [saved] = (await user.save([starOn('a', { createdAt })])).json();
    assert.equal(saved.createdAt, '2027-01-06T12:00:00+09:00');
  }
});

const JSON_TEXT = { 'content-type': 'application/json' };

test('a client that marks every request as JSON can delete its account', async () => {
  assert.equal((await user.call('DELETE', '/account', JSON_TEXT)).statusCode, 204);
});

const BAD_WRITES = {
  'an object': [400, /^body: Expected an array/, { items: [] }],
  'no body': [400, /^body: Expected an array/, undefined],
  'broken JSON': [400, /JSON/, '[{"id":', JSON_TEXT],
  'deep nesting': [400, /^0/, '['.repeat(50_000) + ']'.repeat(50_000), JSON_TEXT],
  'another media type': [415, /Media Type/, '<a/>', { 'content-type': 'text/xml' }],
  'too many stars': [400, /at most 300 stars/, manyStars(MAX_STARS + 1)],
  'too many bytes': [413, /too large/, [starOn('a', { note: 'x'.repeat(300_000) })]],
  'one complex twice': [400, /complexId only once/, [starOn('a'), starOn('a', { id: 'b' })]],
  'one id twice': [400, /each id only once/, [starOn('a'), starOn('b', { id: 'star-a' })]],
  'an unknown event': [400, /^0\.enabledEvents\.0/, [starOn('a', { enabledEvents: ['x'] })]],
  'a NUL in an id': [400, /^0\.complexId/, [starOn('a', { complexId: 'manual-\0' })]],
  'a time with no zone': [400, /^0\.createdAt/, [starOn('a', { createdAt: '2027-01-06T12:00' })]],
  'a day that does not exist': [
    400,
    /real time/,
    [starOn('a', { createdAt: '2027-02-31T12:00:00Z' })],
  ],
  'a number with no device': [400, /needs X-Device-Id/, [], { 'x-outbox-number': '1' }],
  'a bad number': [400, /^x-outbox-number/, [], { 'x-device-id': 'd', 'x-outbox-number': '-1' }],
};
for (const [name, [status, message, body, headers]] of Object.entries(BAD_WRITES)) {
  test(`${name} gets ${status} and changes nothing`, async () => {
    const before = await dumpAccountTables(db);
    const reply = await user.save(body, headers);
    assert.equal(reply.statusCode, status);
    assert.match(reply.json().message, message);
    assert.equal(await dumpAccountTables(db), before);
  });
}
