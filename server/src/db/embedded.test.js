import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { sql } from 'drizzle-orm';
import { makeTempDir, removeDir } from '../../test/support/server.js';
import { isDatabaseOutage } from '../errors.js';
import { openEmbedded } from './embedded.js';
import { connectEmbedded } from './embeddedClient.js';

const dataDir = await makeTempDir();
// What a crash during the very first start leaves behind.
await mkdir(path.join(dataDir, 'database/real.new'), { recursive: true });
await writeFile(path.join(dataDir, 'database/real.new/PG_VERSION'), '');

const database = await openEmbedded({ dataDir, isSample: false });
const { db } = database;
after(() => database.close().then(() => removeDir(dataDir)));

await db.execute('create table notes (id integer primary key)');
const add = (client, id) => client.execute(sql`insert into notes values (${id})`);
const has = async (id) =>
  (await db.execute(sql`select 1 from notes where id = ${id}`)).rows.length === 1;

test('a transaction commits whole or not at all', async () => {
  await db.transaction((tx) => add(tx, 1));
  const clashing = db.transaction((tx) => add(tx, 2).then(() => add(tx, 1)));
  await assert.rejects(clashing, ({ cause }) => cause.code === '23505');
  assert.deepEqual([await has(1), await has(2)], [true, false]);
});

test("a query from another port never sees a transaction's unfinished work", async () => {
  let seen;
  const abandoned = connectEmbedded(database.openPort()).transaction(async (tx) => {
    await add(tx, 3);
    seen = has(3);
    await add(tx, 4);
    tx.rollback();
  });
  await assert.rejects(abandoned, /Rollback/);
  assert.equal(await seen, false);
});

test('a port that closes inside a transaction, with another queued, frees the database', async () => {
  const port = database.openPort();
  const other = connectEmbedded(port);
  let queued;
  const interrupted = other.transaction(async (tx) => {
    await add(tx, 5);
    queued = assert.rejects(
      other.transaction((next) => add(next, 6)),
      isDatabaseOutage,
    );
    port.close();
  });
  await assert.rejects(interrupted, isDatabaseOutage);
  await queued;
  assert.deepEqual([await has(5), await has(6)], [false, false]);
});

test("a request's query goes ahead of the statements that an import has queued", async () => {
  const importing = connectEmbedded(database.openPort());
  let queued, request;
  await importing.transaction(async (tx) => {
    queued = Promise.all([add(importing, 20), add(importing, 21)]);
    await add(tx, 19);
    request = Promise.all([has(19), has(21)]);
    // Both are now waiting in the database's thread.
    await add(tx, 18);
  });
  assert.deepEqual(await request, [true, false]);
  await queued;
});

test('while imports are paused, requests go on', async () => {
  const importing = connectEmbedded(database.openPort());
  let written;
  await database.pauseImports(async () => {
    written = add(importing, 30).then(() => true);
    await add(db, 31);
    assert.deepEqual([await has(30), await has(31)], [false, true]);
  });
  assert.ok((await written) && (await has(30)));
  await assert.rejects(
    database.pauseImports(() => Promise.reject(new Error('no room'))),
    /no room/,
  );
  await add(importing, 32);
});

test('JSON comes back as its value', async () => {
  const { rows } = await db.execute(
    `select '{"a":[1]}'::jsonb as a, '"1"'::json as b, null::jsonb as c`,
  );
  assert.deepEqual(rows, [{ a: { a: [1] }, b: '1', c: null }]);
});

test('dates stay text, as they do on a PostgreSQL server', async () => {
  const { rows } = await db.execute(`select '2027-01-06'::date as day, null::date as none`);
  assert.deepEqual(rows, [{ day: '2027-01-06', none: null }]);
});

test('a damaged database is named, and not replaced', async () => {
  const folder = path.join(dataDir, 'database/sample');
  await mkdir(folder);
  await writeFile(path.join(folder, 'PG_VERSION'), 'damaged');
  await assert.rejects(
    openEmbedded({ dataDir, isSample: true }),
    /database\/sample cannot be opened: \w/,
  );
});
