// What the server sends today must still be read by the apps that are already on phones.
import assert from 'node:assert/strict';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import * as v from 'valibot';
import { stringify } from 'yaml';
import { kstDay } from '#core';
import { REPLY_SCHEMAS } from './releases/1.0.js';
import { pinnedNow } from './support/pinnedClock.js';
import { realDataPath, startReplay, withoutRealData } from './support/realData.js';
import { makeTempDir, removeDir, runCommand, startServer } from './support/server.js';

// Release 1.0 sends no version, so even this must not turn it away.
const MIN_APP_VERSION = '99.0.0';

// No feed row belongs to these announcements, and only rentals have score tables.
const RENTAL_APPLICATION_DAYS = {
  'lh-happy-gwanak-2025-03-13': '2025.03.24~03.26',
  'lh-kukmin-jeonbuk-2025-03-19': '2025.04.15',
  'lh-maeip-youth-seoul-2025-03-27': '2025.04.07~04.09',
};

async function readAsRelease1({ url }, route, query = '') {
  const response = await fetch(url + route + query);
  assert.equal(response.status, 200, route);
  const reply = await response.json();
  const { output, issues } = v.safeParse(REPLY_SCHEMAS[route], reply, { abortEarly: true });
  if (issues) assert.fail(`${route}: ${v.summarize(issues)}`);
  return output;
}

async function assertRelease1Reads(t, env) {
  const server = await startServer({ env: { ...env, MIN_APP_VERSION } });
  try {
    for (const route of Object.keys(REPLY_SCHEMAS)) {
      // Only the plain query has the complexes with no dates.
      await readAsRelease1(server, route);
      const { length } = await readAsRelease1(server, route, '?from=2000-01-01');
      assert.ok(length > 0, `${route} is empty`);
      t.diagnostic(`${route}: ${length} records`);
    }
  } finally {
    await server.stop();
  }
}

async function fileRealRentals(dataDir) {
  for (const folder of ['manual', 'notices']) await mkdir(path.join(dataDir, folder));
  for (const [name, priority1] of Object.entries(RENTAL_APPLICATION_DAYS)) {
    const id = `manual-${name}`;
    const entry = {
      id,
      name,
      region: '전국',
      housingType: 'publicRental',
      schedule: { priority1 },
    };
    await writeFile(path.join(dataDir, `manual/${name}.yaml`), stringify(entry));
    await copyFile(realDataPath(`notices/${name}.pdf`), path.join(dataDir, `notices/${id}.pdf`));
  }
}

test('release 1.0 reads all six routes on the sample data', (t) => assertRelease1Reads(t));

test('release 1.0 reads all six routes on the real data', { skip: withoutRealData }, async (t) => {
  const [replay, DATA_DIR] = await Promise.all([
    startReplay({ around: kstDay(pinnedNow()) }),
    makeTempDir(),
  ]);
  t.after(() => Promise.all([replay.close(), removeDir(DATA_DIR)]));
  await fileRealRentals(DATA_DIR);
  const env = { ...replay.env, DATA_DIR };
  const { code, output } = await runCommand(['import', '--from', '2000-01-01'], env);
  assert.equal(code, 0, output);
  await assertRelease1Reads(t, env);
});
