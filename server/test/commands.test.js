// `aptcal` as an operator runs it, on the embedded database and the sample data.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { after, test } from 'node:test';
import { MINUTE } from '#core';
import { openEmbedded } from '../src/db/embedded.js';
import { fetchEtag, getJson } from './support/client.js';
import { pinnedNow } from './support/pinnedClock.js';
import {
  eventually,
  launch,
  makeTempDir,
  removeDir,
  runCommand,
  startServer,
} from './support/server.js';

const folder = await makeTempDir();
after(() => removeDir(folder));

// Far longer than a socket's path may be.
const env = { DATA_DIR: path.join(folder, '긴 이름 '.repeat(15), 'x'.repeat(200)) };

function assertRefused({ code, output }, expectedCode, message) {
  assert.equal(code, expectedCode, output);
  assert.match(output, message);
  assert.doesNotMatch(output, /^\s+at /m);
}

/** A portal that refuses every call, on a port that is now taken. */
async function startRefusingPortal(t) {
  const portal = createServer((_request, response) => response.writeHead(401).end('Unauthorized'));
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  t.after(() => portal.close());
  const { port } = portal.address();
  return {
    port,
    env: { PORTAL_BASE_URL: `http://127.0.0.1:${port}`, PORTAL_SERVICE_KEY: 'k3y-s3cret' },
  };
}

test('mistakes in the arguments and settings are named, and create nothing', async () => {
  const mistakes = [
    [[], /Name a command[^]*Usage/],
    [['imprt'], /no command "imprt"/],
    [['status', '--from=2026-01-01'], /Unknown option '--from'/],
    [['import', '--from'], /argument missing/],
    [['backup'], /needs the name of one file/],
    [['import', '--from', '2026-02-30'], /--from needs a date .* "2026-02-30"/],
    [['import', '--complex', '2025000527'], /--complex needs an id/],
    [['import', '--from=2026-01-01', '--complex=lh-1'], /not both/],
  ];
  await Promise.all(
    mistakes.map(async ([args, message]) => assertRefused(await runCommand(args, env), 2, message)),
  );
  assertRefused(await runCommand(['serve'], { ...env, PORT: 'http' }), 1, /^PORT must be/);
  assert.equal((await runCommand(['import', '--help'], env)).code, 0);
  assert.deepEqual(readdirSync(folder), []);

  const DATA_DIR = path.join(folder, 'file');
  writeFileSync(DATA_DIR, '');
  assertRefused(await runCommand(['status'], { DATA_DIR }), 1, /^DATA_DIR \(.*\) cannot be used/);
});

test('of four servers started together on one folder, one serves and the rest say why not', async () => {
  const servers = Array.from({ length: 4 }, () => launch(['serve'], env));
  const isServing = (server) => server.output().includes('Serving sample data');
  await eventually(() => servers.every((server) => server.hasEnded() || isServing(server)));
  const winners = servers.filter(isServing);
  const endings = await Promise.all(servers.map((server) => server.signal('SIGTERM')));

  assert.equal(winners.length, 1);
  const [winner] = endings.splice(servers.indexOf(winners[0]), 1);
  assert.equal(winner.code, 0, winner.output);
  for (const ending of endings) {
    assertRefused(ending, 1, new RegExp(`Another aptcal serve \\(process ${winners[0].pid}\\)`));
  }
});

test('with no server, commands started together take turns', async () => {
  const endings = await Promise.all([runCommand(['import'], env), runCommand(['status'], env)]);
  assert.deepEqual(
    endings.map(({ code }) => code),
    [0, 0],
  );
  assert.match(endings[0].output, /every source was read/);
  assert.deepEqual(readdirSync(path.join(env.DATA_DIR, 'run')), []);
});

test('a running server takes over import and status, and a crash leaves no lock', async (t) => {
  const server = await startServer({ env });
  t.after(server.kill);
  const etag = await fetchEtag(server, '/schedule');

  const imported = await server.run(['import']);
  assert.equal(imported.code, 0, imported.output);
  assert.equal(await fetchEtag(server, '/schedule'), etag);
  const { output } = await server.run(['status']);
  assert.match(output, /^Sample data/);
  assert.match(
    output,
    /: last success \d{4}-\d\d-\d\d \d\d:\d\d KST, [1-9]\d* rows, 0 rejected, \d+ calls today/,
  );
  assertRefused(await server.run(['import', '--complex', 'applyhome-404']), 1, /applyhome-404/);

  const portal = await startRefusingPortal(t);
  assertRefused(
    await runCommand(['import'], { ...env, ...portal.env }),
    1,
    /Restart it with PORTAL_SERVICE_KEY/,
  );

  await server.kill();
  const restarted = await startServer({ env });
  t.after(restarted.stop);
  assert.equal(await fetchEtag(restarted, '/schedule'), etag);
});

test("a test's server, its import thread and its replies are all on the pinned clock", async (t) => {
  const server = await startServer({ env });
  t.after(server.stop);
  await server.run(['import']);
  const response = await fetch(`${server.url}/health`);
  const { sources } = await response.json();
  for (const time of [response.headers.get('date'), sources[0].lastAttemptAt]) {
    assert.ok(Math.abs(Date.parse(time) - pinnedNow()) < 10 * MINUTE, time);
  }
});

test('imports again on the timer', async (t) => {
  const server = await startServer({ env: { ...env, IMPORT_INTERVAL_SECONDS: '1' } });
  t.after(server.stop);
  await eventually(() => server.output().match(/Import finished/g)?.length >= 2);
  assert.equal((await server.stop()).code, 0);
});

test('a busy port is named', async (t) => {
  const { port } = await startRefusingPortal(t);
  const ending = await runCommand(['serve'], { ...env, PORT: port });
  assertRefused(ending, 1, new RegExp(`Cannot listen on 127.0.0.1:${port}: another program`));
});

test('a .env file gives settings, the log is JSON or text, and metrics have their own port', async (t) => {
  const cwd = path.join(folder, 'with-env-file');
  mkdirSync(cwd);
  writeFileSync(path.join(cwd, '.env'), '\uFEFFLOG_LEVEL=loud\r\n# A comment\r\nPORT=http\r\n');
  // The environment's own PORT wins.
  assertRefused(await runCommand(['status'], env, cwd), 1, /^LOG_LEVEL must be one of [^\n]*\n$/);

  const server = await startServer({ env: { ...env, METRICS_PORT: '0' } });
  t.after(server.stop);
  const [metricsUrl] = server.output().match(/http:[^"]+\/metrics/);
  assert.match(await (await fetch(metricsUrl)).text(), /requests_total{.*route="\/health"/);
  assert.equal((await fetch(`${server.url}/metrics`)).status, 404);
  await eventually(() => server.output().includes('Import finished'));
  const lines = (await server.stop()).output.trim().split('\n').map(JSON.parse);
  assert.ok(lines.every(({ level, time, msg }) => level && Date.parse(time) && msg));

  const asText = await startServer({ env: { ...env, LOG_FORMAT: 'text' } });
  const { output } = await asText.stop();
  assert.match(output, /^\[2027-01-0\d [\d:]+\] .*INFO.*Serving sample data at /m);
  assert.doesNotMatch(output, /metrics/);
});

test('a database from a newer version is refused', async () => {
  const { db, close } = await openEmbedded({ dataDir: env.DATA_DIR, isSample: true });
  await db.execute(`insert into migrations (hash, created_at) values ('later', 9e12)`);
  await close();
  assertRefused(await runCommand(['serve'], env), 1, /saved by a newer version of aptcal/);
});

test('adding a key leaves the sample behind, even while no source can be read', async (t) => {
  const portal = await startRefusingPortal(t);
  const server = await startServer({ env: { ...env, ...portal.env } });
  t.after(server.stop);
  assert.deepEqual(await getJson(server, '/complexes'), []);

  // The key is the server's setting, so this shell needs none.
  const imported = await runCommand(['import'], env);
  assertRefused(imported, 1, /Import failed for /);
  const status = await server.run(['status']);
  assert.match(status.output, /last success never[^]*failed at /);
  assert.doesNotMatch(server.output() + imported.output + status.output, /k3y-s3cret/);
});

test('losing the key never brings the sample back', async () => {
  for (const args of [['serve'], ['import'], ['status'], ['backup', path.join(folder, 'backup')]]) {
    const ending = await runCommand(args, { ...env, PORTAL_SERVICE_KEY: ' ' });
    assertRefused(ending, 1, /^PORTAL_SERVICE_KEY is blank .* real data.* another DATA_DIR/);
  }
});
