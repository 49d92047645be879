// `aptcal backup` and `aptcal restore`, between real processes and both kinds of database.
import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { replaceWithPages } from '../src/db/backup.js';
import { readMigrations } from '../src/db/migrate.js';
import { accounts, endedSessions } from '../src/db/schema/accounts.js';
import { fetchEtag, keepStarring, readStars, signIn, starsUpTo } from './support/client.js';
import { openTestDatabase } from './support/database.js';
import { startPostgres, withoutPostgres } from './support/postgres.js';
import { eventually, makeTempDir, removeDir, runCommand, startServer } from './support/server.js';

const folder = await makeTempDir();
after(() => removeDir(folder));
const inFolder = (...names) => path.join(folder, ...names);

const FILE = inFolder('nightly.gz');
const NOTE = 'manual/메모.txt';
const restored = { DATA_DIR: inFolder('restored') };

async function assertEnds(ending, expectedCode, message) {
  const { code, output } = await ending;
  assert.equal(code, expectedCode, output);
  assert.match(output, message);
}

async function serve(t, env) {
  const server = await startServer({ env });
  t.after(server.stop);
  return server;
}

/** Backs `server` up while a user keeps writing. Resolves to a check of the restored server. */
async function backUpUnderWrites(server, env, phone) {
  const writer = keepStarring(server, await signIn(server, phone), 50);
  await eventually(() => writer.acknowledged >= 3);
  const [least, etag] = [writer.acknowledged, await fetchEtag(server, '/schedule')];
  // By a relative name, from another folder than the server's.
  const backup = runCommand(['backup', path.basename(FILE)], env, folder);
  await assertEnds(backup, 0, /^Saved sample data to .*: \d accounts, [1-9]\d* complexes/m);
  const most = writer.acknowledged + 1;
  await server.stop();
  await writer.ended;

  return async (next) => {
    const { stars } = await readStars(next, writer.headers);
    assert.ok(stars.length >= least && stars.length <= most, `${least}, ${stars.length}, ${most}`);
    assert.deepEqual(stars, starsUpTo(stars.length));
    assert.equal(await fetchEtag(next, '/schedule'), etag);
  };
}

test('a backup taken under writes restores the stars, tokens, content and files', async (t) => {
  const env = { DATA_DIR: inFolder('first') };
  await assertEnds(runCommand(['backup', FILE], env), 1, /holds no sample data to back up/);
  mkdirSync(inFolder('first/manual'));
  writeFileSync(inFolder('first', NOTE), '가상');
  const server = await serve(t, env);
  await assertEnds(server.run(['backup', inFolder('no/such')]), 1, /^The backup to .* ENOENT/);
  const assertWhole = await backUpUnderWrites(server, env, '010-5555-0601');
  assert.equal(statSync(FILE).mode & 0o777, 0o600);

  await assertEnds(runCommand(['restore', FILE], restored), 0, /Restored the sample data of 2027/);
  assert.equal(readFileSync(path.join(restored.DATA_DIR, NOTE), 'utf8'), '가상');
  const next = await serve(t, restored);
  await assertWhole(next);
  await assertEnds(next.run(['restore', '--replace', FILE]), 1, /aptcal serve .* Stop it first/);
});

test('data is replaced only when that is asked for', async () => {
  await assertEnds(runCommand(['restore', FILE], restored), 1, /already holds data. Add --replace/);
  await assertEnds(runCommand(['restore', '--replace', FILE], restored), 0, /: 1 accounts/);
});

test('a cut, foreign or missing file is refused before anything is made', async () => {
  const whole = readFileSync(FILE);
  const [heading] = gunzipSync(whole).toString().split('\n');
  const env = { DATA_DIR: inFolder('untouched') };
  for (const bytes of [
    whole.subarray(0, -4),
    '',
    'select 1;',
    gzipSync(`${heading}\n{"file":"manual/../outside","base64":""}\n`),
  ]) {
    writeFileSync(inFolder('bad'), bytes);
    await assertEnds(runCommand(['restore', inFolder('bad')], env), 1, /damaged, or was not made/);
  }
  await assertEnds(runCommand(['restore', inFolder('none')], env), 1, /ENOENT/);
  assert.equal(existsSync(path.join(env.DATA_DIR, 'database')), false);
});

test('an older format is migrated; a newer one, or a failure halfway, changes nothing', async (t) => {
  const { db, close } = await openTestDatabase();
  t.after(close);
  const first = readMigrations()[0].folderMillis;
  const pageWith = (id) => ({
    table: 'accounts',
    rows: [{ id, phone_hash: id, stars: [], revision: 0, devices: [] }],
  });
  await replaceWithPages(db, first, [pageWith('kept')]);
  assert.equal(await db.$count(endedSessions), 0);

  await assert.rejects(replaceWithPages(db, 9e12, []), /made by a newer version/);
  await assert.rejects(replaceWithPages(db, first, [pageWith('twice'), pageWith('twice')]));
  assert.deepEqual(await db.select({ id: accounts.id }).from(accounts), [{ id: 'kept' }]);
});

test('a backup moves to PostgreSQL and back', { skip: withoutPostgres }, async (t) => {
  const postgres = await startPostgres();
  const env = { DATA_DIR: inFolder('replica'), DATABASE_URL: postgres.url };
  let assertWhole;
  try {
    await assertEnds(runCommand(['restore', FILE], env), 0, /: 1 accounts/);
    assertWhole = await backUpUnderWrites(await serve(t, env), env, '010-5555-0602');
  } finally {
    await postgres.close();
  }
  await assertEnds(runCommand(['restore', '--replace', FILE], restored), 0, /: 2 accounts/);
  await assertWhole(await serve(t, restored));
});
