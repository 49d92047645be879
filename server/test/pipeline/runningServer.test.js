// Imports that are handed to a real server or command while its own is under way.
import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { getJson } from '../support/client.js';
import { FILE, PAGE, announcement, link } from '../support/inventedAnnouncement.js';
import { startInventedPortal } from '../support/inventedPortal.js';
import { apartmentRow } from '../support/inventedRows.js';
import { eventually, makeTempDir, removeDir, runCommand, startServer } from '../support/server.js';

async function startStuckPortal(t) {
  const portal = await startInventedPortal();
  t.after(portal.close);
  portal.tables.getAPTLttotPblancDetail = [apartmentRow('1')];
  portal.pages = { [PAGE]: { body: link('2', 1) }, [FILE]: { body: announcement('17:00') } };
  const held = [];
  portal.fault = ({ searchParams }, response) =>
    searchParams.get('houseManageNo') === '1' && held.push(response) > 0;
  return { portal, held, env: { PORTAL_BASE_URL: portal.url, PORTAL_SERVICE_KEY: 'made-up' } };
}

test('with no server, one complex is imported beside a whole import that is stuck', async (t) => {
  const { portal, held, env } = await startStuckPortal(t);
  env.DATA_DIR = await makeTempDir();
  t.after(() => removeDir(env.DATA_DIR));
  const all = runCommand(['import'], env);
  await eventually(() => held.length);

  portal.tables.getAPTLttotPblancDetail.push(apartmentRow('2'));
  const one = await runCommand(['import', '--complex', 'applyhome-2'], env);
  assert.equal(one.code, 0, one.output);
  assert.doesNotMatch(one.output, /Waiting/);
  portal.fault = null;
  held[0].end();
  assert.equal((await all).code, 0);
});

test('one complex is imported while the downloads are stuck, and a mistake exits with 1', async (t) => {
  const { portal, held, env } = await startStuckPortal(t);
  const server = await startServer({ env });
  t.after(server.stop);
  await eventually(() => held.length);

  portal.tables.getAPTLttotPblancDetail.push(apartmentRow('2'));
  const one = await server.run(['import', '--complex', 'applyhome-2']);
  assert.equal(one.code, 0, one.output);
  assert.doesNotMatch(one.output, /Waiting/);
  assert.equal((await getJson(server, '/schedule?complexId=applyhome-2')).at(-1).hours, 'stated');

  portal.fault = null;
  held[0].end();
  await mkdir(path.join(server.dataDir, 'manual'));
  await writeFile(path.join(server.dataDir, 'manual/a.yaml'), 'id: applyhome-1\nunits: many');
  const all = await server.run(['import']);
  assert.equal(all.code, 1, all.output);
  assert.match(all.output, /manual\/a.yaml: units: "many" is not/);
});
