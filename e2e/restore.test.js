// A restore from a backup, as the users of the server meet it.
import assert from 'node:assert/strict';
import path from 'node:path';
import { after, test } from 'node:test';
import { signIn as signInByApi } from '../server/test/support/client.js';
import { eventually, makeTempDir, removeDir, startServer } from '../server/test/support/server.js';
import { accountSteps, button, newNumber, sortedIds } from './support/accounts.js';
import { useSite } from './support/site.js';

const DATA_DIR = await makeTempDir();
const BACKUP = path.join(DATA_DIR, 'backup.gz');
const site = useSite(() => ({ DATA_DIR }));
after(() => removeDir(DATA_DIR));
const { complexes, go, openAccount, signIn, star, assertWatchlist } = accountSteps(site);

async function succeed(...args) {
  const { code, output } = await site.server.run(args);
  assert.equal(code, 0, output);
}

async function restore() {
  const env = { DATA_DIR, PORT: new URL(site.server.url).port, WEB_ROOT: process.env.WEB_ROOT };
  await site.server.stop();
  await succeed('restore', '--replace', BACKUP);
  site.server = await startServer({ env });
}

const statusOf = async (method, route, headers) =>
  (await fetch(site.server.url + route, { method, headers })).status;

test('a restore ends no alert, and brings back no ended session or account', async () => {
  const [a, b] = await complexes();
  const phone = newNumber();
  const account = await openAccount(phone);
  await account.save(a);
  const page = await site.open();
  await signIn(page, phone);
  const signedOut = await signInByApi(site.server, newNumber());
  const deleted = await signInByApi(site.server, newNumber());
  await succeed('backup', BACKUP);

  await star(page, b);
  await eventually(async () => (await account.ids()).length === 2);
  assert.equal(await statusOf('POST', '/auth/sign-out', signedOut), 204);
  assert.equal(await statusOf('DELETE', '/account', deleted), 204);
  await go(page, '/health');
  await restore();
  assert.deepEqual(await account.ids(), [a.id]);
  assert.equal(await statusOf('GET', '/watch', signedOut), 401);
  assert.equal(await statusOf('GET', '/watch', deleted), 401);

  await assertWatchlist(page, [a, b]);
  await eventually(async () => (await account.ids()).length === 2);
  assert.deepEqual(await account.ids(), sortedIds(a, b));

  // The restore is made up for once, so a later removal holds.
  await account.save(a);
  await page.reload();
  await button(page, `Unstar ${a.name}`).waitFor();
  await button(page, `Unstar ${b.name}`).waitFor({ state: 'detached' });
  assert.deepEqual(await account.ids(), [a.id]);
});
