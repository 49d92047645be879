import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { addDays } from '#core';
import { at, makeListing } from '../../../../core/testing/index.js';
import { openApi, publish } from '../../../test/support/api.js';
import { openTestDatabase } from '../../../test/support/database.js';
import { raiseContentVersion } from '../../db/contentVersion.js';
import { complexes } from '../../db/schema/content.js';
import { publishDetails } from '../../pipeline/publish/publishDetails.js';
import { readSnapshot } from './snapshot.js';

const { db, close } = await openTestDatabase();
after(close);

const KEPT_FROM = '2027-01-02';
const DETAIL_KINDS = ['benchmarks', 'past-results', 'summaries', 'score-tables'];

const running = (name, from, to, fields) =>
  makeListing({ id: `manual-${name}`, periods: [{ stage: 'priority1', from, to }], ...fields });
const LISTINGS = [
  running('old', '2020-06-01', '2020-06-30', { aliases: ['lh-1'] }),
  running('edge', '2026-11-01', '2026-11-07'), // It ended 60 days before the clock's day.
  running('open', '2027-01-04', '2027-02-02'),
  makeListing({ id: 'manual-undated', periods: [] }),
];

const names = (response) => response.json().map(({ id }) => id.replace('manual-', ''));

test('serves the stored records, each route as one array', async () => {
  const [first, second] = [makeListing(), makeListing({ id: 'applyhome-2' })];
  const { get } = await openApi(db, [second, first]);
  assert.deepEqual((await get('/complexes')).json(), [first.complex, second.complex]);
  assert.deepEqual((await get('/schedule')).json(), [...first.items, ...second.items]);
  for (const kind of DETAIL_KINDS) assert.deepEqual((await get(`/${kind}`)).json(), []);
});

test('by default leaves out only what ended over 60 days ago, by the KST day', async () => {
  const { get, time } = await openApi(db, LISTINGS);
  time.now = at('2027-01-06 23:59');
  assert.deepEqual(names(await get('/complexes')), ['edge', 'open', 'undated']);
  time.now = at('2027-01-07 00:00');
  assert.deepEqual(names(await get('/complexes')), ['open', 'undated']);
});

test('a notice that never got dates leaves the default reply after a year', async () => {
  const undated = makeListing({ id: 'manual-undated', periods: [], noticeDate: '2026-01-06' });
  const { get, time } = await openApi(db, [undated]);
  time.now = at('2027-01-06 23:59');
  assert.deepEqual(names(await get('/complexes')), ['undated']);
  time.now = at('2027-01-07 00:00');
  assert.deepEqual(names(await get('/complexes')), []);
});

test('from and to select whole complexes that overlap, together or alone', async () => {
  const { get } = await openApi(db, LISTINGS);
  const day = fc.constantFrom('2020-06-01', '2020-06-30', '2026-11-01', '2027-01-04', '2027-02-02');
  const nearEdge = fc.tuple(day, fc.integer({ min: -1, max: 1 })).map((pair) => addDays(...pair));
  const property = fc.asyncProperty(nearEdge, nearEdge, fc.nat(2), async (one, other, form) => {
    const [from, to] = [one, other].sort();
    const query = [{ from, to }, { from }, { to }][form];
    const expected = LISTINGS.flatMap(({ items }) => items)
      .filter(({ endAt }) => !query.from || endAt.slice(0, 10) >= from)
      .filter(({ startAt }) => !query.to || startAt.slice(0, 10) <= to);
    const served = (await get(`/schedule?${new URLSearchParams(query)}`)).json();
    assert.deepEqual(new Set(served), new Set(expected));
  });
  await fc.assert(property, { seed: 1 });
});

test('complexId ignores dates, follows aliases and omits unknown ids', async () => {
  const { get } = await openApi(db, LISTINGS);
  const asked = async (query) => names(await get(`/complexes?${query}`));
  assert.deepEqual(await asked('complexId=manual-old&from=2027-01-01'), ['old']);
  assert.deepEqual(await asked('complexId=lh-1'), ['old']);
  assert.deepEqual(await asked('complexId=manual-open,lh-1,manual-old,lh-9,x'), ['old', 'open']);
  assert.deepEqual(await asked('complexId=manual-open&complexId=lh-1,%20'), ['old', 'open']);
  assert.deepEqual(await asked('complexId='), []);
});

test('details follow the same selection, and their changes are picked up', async () => {
  const { get, content } = await openApi(db, LISTINGS);
  for (const kind of DETAIL_KINDS) {
    const [old, open] = ['old', 'open'].map((name) => ({ complexId: `manual-${name}`, kind }));
    const orphan = { complexId: 'manual-gone' };
    await publishDetails(
      db,
      kind,
      new Map([old, open, orphan].map((one) => [one.complexId, [one]])),
    );
    await content.refresh();
    assert.deepEqual((await get(`/${kind}`)).json(), [open]);
    assert.deepEqual((await get(`/${kind}?complexId=lh-1,manual-gone`)).json(), [old]);

    await publishDetails(db, kind, new Map([['manual-open', []]]));
    await content.refresh();
    assert.deepEqual((await get(`/${kind}`)).json(), []);
  }
});

test('a cancelled complex is listed with no schedule', async () => {
  const { get } = await openApi(db, [makeListing({ status: 'cancelled' })]);
  assert.equal((await get('/complexes')).json()[0].status, 'cancelled');
  assert.deepEqual((await get('/schedule')).json(), []);
});

test('an ETag changes only with the bytes that it names', async () => {
  const { get, content } = await openApi(db, LISTINGS);
  const { etag } = (await get('/schedule')).headers;
  const statusNow = async (ask = get) =>
    (await ask('/schedule', { 'if-none-match': `"other", ${etag}`, 'cache-control': 'no-cache' }))
      .statusCode;
  assert.equal(await statusNow(), 304);

  await publish(db, [
    running('old', '2020-07-01'),
    running('open', '2027-01-04', '2027-02-02', { name: '새 이름' }),
  ]);
  await content.refresh();
  assert.equal(await statusNow(), 304);

  await publish(db, [running('open', '2027-01-05', '2027-02-02')]);
  await content.refresh();
  assert.equal(await statusNow(), 200);

  const replica = await openApi(db, LISTINGS.toReversed());
  assert.equal(await statusNow(replica.get), 304);
});

test('compresses as the client asks', async () => {
  const { get } = await openApi(db, LISTINGS);
  const plain = await get('/schedule');
  assert.equal(plain.headers['content-encoding'], undefined);
  assert.equal(plain.headers['cache-control'], 'no-cache');
  assert.equal(plain.headers.vary, 'accept-encoding');
  for (const [accepted, encoding, decode] of [
    ['gzip, deflate, br', 'br', brotliDecompressSync],
    ['gzip, br;q=0', 'gzip', gunzipSync],
    ['gzip', 'gzip', gunzipSync],
  ]) {
    const { headers, rawPayload } = await get('/schedule', { 'accept-encoding': accepted });
    assert.equal(headers['content-encoding'], encoding);
    assert.equal(String(decode(rawPayload)), plain.body);
  }
});

test('a body too large for the cache is sent whole, to each who asks at once', async () => {
  const name = 'x'.repeat(17 * 2 ** 20);
  const { get } = await openApi(db, [makeListing({ name })]);
  for (const response of await Promise.all([get('/complexes'), get('/complexes')])) {
    assert.equal(response.json()[0].name.length, name.length);
  }
});

test('a bad query is refused, naming its parameter', async () => {
  const { get } = await openApi(db, LISTINGS);
  const ids = (count) => Array.from({ length: count }, (_, index) => `applyhome-${2025e6 + index}`);
  assert.equal((await get(`/complexes?complexId=${ids(300)}`)).statusCode, 200);
  for (const [query, message] of [
    ['from=2027-02-30', /^from: Expected one date/],
    ['to=yesterday', /^to: Expected one date/],
    ['to=2027-01-01&to=2027-01-02', /^to: Expected one date/],
    ['from=2027-01-02&to=2027-01-01', /^to: .* no earlier than from/],
    [`complexId=${ids(301)}`, /^complexId: .* at most 300/],
  ]) {
    const response = await get(`/complexes?${query}`);
    assert.equal(response.statusCode, 400);
    assert.equal(response.json().error, 'invalid_request');
    assert.match(response.json().message, message);
  }
});

test('reading only the changes gives the same snapshot as reading everything', async () => {
  await openApi(db, []);
  let snapshot = await readSnapshot(db, KEPT_FROM);
  const edit = fc.tuple(fc.nat(4), fc.constantFrom('move', 'detail', 'remove'), fc.nat(3));
  const property = fc.asyncProperty(fc.array(edit, { maxLength: 4 }), async (edits) => {
    for (const [name, action, value] of edits) {
      const id = `manual-${name}`;
      if (action === 'move') await publish(db, [running(name, addDays('2027-01-01', value))]);
      if (action === 'remove') await db.delete(complexes).where(eq(complexes.id, id));
      if (action === 'detail') {
        await publishDetails(db, 'summaries', new Map([[id, Array(value).fill({ value })]]));
      }
    }
    await raiseContentVersion(db);
    snapshot = await readSnapshot(db, KEPT_FROM, snapshot);
    assert.deepEqual(snapshot, await readSnapshot(db, KEPT_FROM));
    const { bundles } = await readSnapshot(db, KEPT_FROM, snapshot);
    assert.ok(bundles.every((bundle, index) => bundle === snapshot.bundles[index]));
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('a snapshot taken during publications shows each of them whole or not at all', async () => {
  const edition = (units) =>
    Array.from({ length: 120 }, (_, index) =>
      makeListing({ id: `lh-${index}`, units, periods: [] }),
    );
  const { get, content } = await openApi(db, edition(0));
  for (let units = 1; units < 6; units += 2) {
    await publish(db, edition(units));
    await Promise.all([content.refresh(), publish(db, edition(units + 1))]);
    const served = (await get('/complexes')).json();
    assert.deepEqual([served.length, new Set(served.map((each) => each.units)).size], [120, 1]);
  }
});
