// Imports that are handed to a real server while its own is under way.
import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { getJson } from '../support/client.js';
import { FILE, PAGE, announcement, link } from '../support/inventedAnnouncement.js';
import { startInventedPortal } from '../support/inventedPortal.js';
import { apartmentRow } from '../support/inventedRows.js';
import { eventually, startServer } from '../support/server.js';

test('one complex is imported while the downloads are stuck, and a mistake exits with 1', async (t) => {
  const portal = await startInventedPortal();
  t.after(portal.close);
  portal.tables.getAPTLttotPblancDetail = [apartmentRow('1')];
  portal.pages = { [PAGE]: { body: link('2', 1) }, [FILE]: { body: announcement('17:00') } };
  const held = [];
  portal.fault = ({ searchParams }, response) =>
    searchParams.get('houseManageNo') === '1' && held.push(response) > 0;
  const server = await startServer({
    env: { PORTAL_BASE_URL: portal.url, PORTAL_SERVICE_KEY: 'made-up' },
  });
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
