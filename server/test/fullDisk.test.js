// The embedded database when its disk fills. The disk is simulated, so that no real one fills.
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { getJson, putStars, readStars, signIn, starsUpTo } from './support/client.js';
import { eventually, makeTempDir, removeDir, startServer } from './support/server.js';

const DATA_DIR = await makeTempDir();
const env = {
  DATA_DIR,
  FAKE_DISK: path.join(DATA_DIR, 'disk'),
  NODE_OPTIONS: `--import=${new URL('support/fakeDisk.js', import.meta.url)}`,
};
const setDisk = (state) => writeFileSync(env.FAKE_DISK, state);

setDisk('roomy');
let server = await startServer({ env });
after(() => server.kill().then(() => removeDir(DATA_DIR)));
const user = await signIn(server, '010-5555-0501');

const databaseIs = (state) =>
  eventually(async () => (await getJson(server, '/health')).database === state);

async function save(count, etag) {
  const response = await putStars(server, user, starsUpTo(count), etag);
  return [response.status, (await response.json()).error];
}

test('on a nearly full disk writes get 503 and reads go on, also after a restart', async () => {
  const { etag } = await readStars(server, user);
  setDisk('low');
  assert.deepEqual(await save(1, etag), [503, 'disk_full']);
  await databaseIs('disk_full');
  assert.match((await server.run(['import'])).output, /disk is full: less than 32 MB/);
  assert.equal((await server.run(['backup', path.join(DATA_DIR, 'backup')])).code, 0);
  const { code, output } = await server.stop();
  assert.equal(code, 0);
  assert.match(output, /"level":"error".*nearly full/);

  server = await startServer({ env });
  await databaseIs('disk_full');
  assert.deepEqual((await readStars(server, user)).stars, []);
  setDisk('roomy');
  await databaseIs('ok');
  assert.deepEqual(await save(1, etag), [200, undefined]);
});

test('a disk that fills in the middle of a write stops nothing for good, and loses nothing', async () => {
  await server.run(['import']);
  const saved = await readStars(server, user);
  setDisk('refusing');
  assert.equal((await save(2, saved.etag))[0], 503);
  setDisk('full');
  await databaseIs('disk_full');
  assert.deepEqual(await save(2, saved.etag), [503, 'disk_full']);
  assert.ok((await getJson(server, '/complexes')).length > 0);

  setDisk('roomy');
  await databaseIs('ok');
  assert.deepEqual(await readStars(server, user), saved);
  assert.deepEqual(await save(2, saved.etag), [200, undefined]);
  assert.equal((await server.run(['import'])).code, 0);
});
