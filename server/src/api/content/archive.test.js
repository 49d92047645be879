import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { at, makeListing } from '../../../../core/testing/index.js';
import { openApi, publish } from '../../../test/support/api.js';
import { openTestDatabase } from '../../../test/support/database.js';
import { makeTempDir, removeDir } from '../../../test/support/server.js';
import { raiseContentVersion } from '../../db/contentVersion.js';
import { publishDetails } from '../../pipeline/publish/publishDetails.js';

const PAGE = '<title>app</title>';
const [{ db, close }, WEB_ROOT] = await Promise.all([openTestDatabase(), makeTempDir()]);
await writeFile(path.join(WEB_ROOT, 'index.html'), PAGE);
after(() => Promise.all([removeDir(WEB_ROOT), close()]));

const on = (day, id, fields) =>
  makeListing({ id, periods: [{ stage: 'priority1', from: day, to: day }], ...fields });
const LISTINGS = [
  // More than a page of them.
  ...Array.from({ length: 60 }, (_, index) => on('2020-06-01', `applyhome-${index}`)),
  on('2021-03-02', 'lh-old', { aliases: ['lh-merged'] }),
  on('2021-03-03', 'lh-cancelled', { status: 'cancelled' }),
  on('2027-01-07', 'lh-open'),
];
const NEEDING_THE_ARCHIVE = [
  '/complexes?from=2000-01-01',
  '/complexes?to=2021-03-02',
  '/schedule?from=2021-03-01&to=2021-03-31',
  '/schedule?complexId=lh-open,lh-old,lh-cancelled',
  '/complexes?complexId=lh-merged,lh-old,lh-unknown',
  '/past-results?complexId=lh-merged',
  '/past-results?from=2021-01-01',
  '/calendar.ics?complexId=lh-open,lh-merged',
  '/complex/lh-merged',
];

/** `line.isCut` makes the database unreachable, and `line.uses` counts what is asked of it. */
async function open() {
  const line = { isCut: false, uses: 0 };
  const overLine = new Proxy(db, {
    get(target, name) {
      line.uses++;
      if (line.isCut) throw Object.assign(new Error('refused'), { code: 'ECONNREFUSED' });
      return typeof target[name] === 'function' ? target[name].bind(target) : target[name];
    },
  });
  const api = await openApi(overLine, LISTINGS, { env: { WEB_ROOT } });
  await publishDetails(db, 'past-results', new Map([['lh-old', [{ year: 2021 }]]]));
  await api.content.refresh();
  return { ...api, line };
}

const ids = (response) => response.json().map(({ id }) => id);

test('ended complexes are not kept in memory, and are served as if they were', async () => {
  const { get, content, time } = await open();
  const readAll = async () =>
    (await Promise.all(NEEDING_THE_ARCHIVE.map((url) => get(url)))).map(
      ({ statusCode, headers, body }) => [statusCode, headers.etag, body],
    );
  assert.deepEqual([...content.snapshot.byId.keys()], ['lh-open']);
  assert.equal((await get('/health')).json().complexes, LISTINGS.length);
  const fromDatabase = await readAll();
  assert.ok(fromDatabase.every(([status, , body]) => status === 200 && body !== '[]'));

  const { now } = time;
  time.now = at('2020-01-01 12:00');
  await raiseContentVersion(db);
  await content.refresh();
  time.now = now;
  assert.equal(content.snapshot.bundles.length, LISTINGS.length);
  assert.deepEqual(await readAll(), fromDatabase);
});

test('what was read is remembered until the content changes', async () => {
  const { get, content, line } = await open();
  await get('/complexes?complexId=lh-old,lh-unknown');
  const { uses } = line;
  await get('/schedule?complexId=lh-unknown,lh-old');
  assert.equal(line.uses, uses);

  await publish(db, [
    on('2021-03-02', 'lh-old', { name: '새 이름' }),
    on('2021-03-02', 'lh-unknown'),
  ]);
  await content.refresh();
  const served = (await get('/complexes?complexId=lh-old,lh-unknown')).json();
  assert.deepEqual([served.length, served[0].name], [2, '새 이름']);
});

test('routes that ask for one ended complex together share one read', async () => {
  const usesFor = async (routes) => {
    const { get, line } = await open();
    const { uses } = line;
    const replies = await Promise.all(routes.map((route) => get(`/${route}?complexId=lh-old`)));
    assert.ok(replies.every((reply) => reply.json().length > 0));
    return line.uses - uses;
  };
  assert.equal(
    await usesFor(['complexes', 'schedule', 'past-results']),
    await usesFor(['complexes']),
  );
});

test('an ended complex’s calendar follows a correction', async () => {
  const { get, content } = await open();
  const read = async () => (await get('/calendar.ics?complexId=lh-old')).body;
  assert.doesNotMatch(await read(), /새 이름/);
  await publish(db, [on('2021-03-02', 'lh-old', { name: '새 이름' })]);
  await content.refresh();
  assert.match(await read(), /새 이름/);
});

test('a complex whose dates move across the edge of memory is served once meanwhile', async () => {
  const { get } = await open();
  await publish(db, [on('2027-01-08', 'lh-old'), on('2021-03-02', 'lh-open')]);
  const served = ids(await get('/complexes?from=2021-01-01'));
  assert.deepEqual(served, ['lh-cancelled', 'lh-old', 'lh-open']);
});

test('while the database is down they get a 503, and current content is served', async () => {
  const { get, content, line } = await open();
  line.isCut = true;
  for (const isKnownToBeDown of [false, true]) {
    if (isKnownToBeDown) await content.refresh();
    const { uses } = line;
    for (const url of NEEDING_THE_ARCHIVE) {
      const { statusCode, headers } = await get(url);
      assert.deepEqual([statusCode, headers['retry-after']], [503, '5'], url);
    }
    if (isKnownToBeDown) assert.equal(line.uses, uses);
    for (const query of ['', 'complexId=lh-open', 'from=2026-12-01&to=2027-01-31']) {
      assert.deepEqual(ids(await get(`/complexes?${query}`)), ['lh-open']);
    }
    assert.equal((await get('/calendar.ics?complexId=lh-open')).statusCode, 200);
  }
  assert.equal((await get('/complex/lh-old')).body, PAGE);

  line.isCut = false;
  await content.refresh();
  assert.deepEqual(ids(await get('/complexes?complexId=lh-merged')), ['lh-old']);
});

test('ids and days that the database cannot take are answered like any others', async () => {
  const { get } = await open();
  assert.deepEqual(ids(await get('/complexes?complexId=lh-%00,%22,lh-old')), ['lh-old']);
  assert.equal((await get('/complex/lh-%00')).body, PAGE);
  assert.deepEqual(ids(await get('/complexes?to=0000-01-01')), []);
  assert.equal(ids(await get('/complexes?from=0000-01-01&to=9999-12-31')).length, LISTINGS.length);
});

test('beyond a hundred waiting for old years, the next is asked to come back', async () => {
  const { get } = await open();
  let holding;
  const release = await new Promise((onLocked) => {
    holding = db.transaction(async (tx) => {
      await tx.execute('lock table complexes');
      await new Promise(onLocked);
    });
  });
  const replies = Array.from({ length: 103 }, (_, index) =>
    get(`/complexes?to=${2100 + index}-01-01`),
  );
  assert.equal((await Promise.race(replies)).json().error, 'busy');
  release();
  await holding;
  const served = (await Promise.all(replies)).filter(({ statusCode }) => statusCode === 200);
  assert.equal(served.length, 102);
});
