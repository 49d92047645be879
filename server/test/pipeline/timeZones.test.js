import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { makeTempDir, removeDir } from '../support/server.js';

const SCRIPT = fileURLToPath(new URL('../support/printSample.js', import.meta.url));
// The first is a midnight that Santiago's clocks skip, and the second a day when Los Angeles's do.
const ZONES_BY_WINNER_HOUR = {
  '2027-09-05T00:00:00+09:00': ['America/Santiago', 'UTC'],
  '2027-03-14T00:00:00+09:00': ['America/Los_Angeles', 'Pacific/Kiritimati'],
};

for (const [instant, zones] of Object.entries(ZONES_BY_WINNER_HOUR)) {
  test(`a server in ${zones.join(' or ')} publishes what one in Seoul does`, async (t) => {
    const dataDir = await makeTempDir();
    t.after(() => removeDir(dataDir));
    const [seoul, ...others] = await Promise.all(
      ['Asia/Seoul', ...zones].map(async (TZ) => {
        const env = { ...process.env, TZ };
        const { stdout } = await promisify(execFile)(process.execPath, [SCRIPT, dataDir, instant], {
          env,
        });
        return JSON.parse(stdout);
      }),
    );
    assert.ok(seoul.some(({ schedule }) => schedule.some(({ startAt }) => startAt === instant)));
    for (const rows of others) assert.deepEqual(rows, seoul);
  });
}
