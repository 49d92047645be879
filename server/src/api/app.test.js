import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { openApi } from '../../test/support/api.js';
import { openTestDatabase } from '../../test/support/database.js';
import { makeTempDir, removeDir } from '../../test/support/server.js';
import { sourceRuns } from '../db/schema/pipeline.js';

const { db, close } = await openTestDatabase();
const folder = await makeTempDir();
after(() => Promise.all([close(), removeDir(folder)]));

const PAGE = '<!doctype html><title>app</title>';
const SCRIPT = '/assets/index-0123456789abcdef.js';
const AS_PAGE = { accept: 'text/html,*/*' };
const env = { WEB_ROOT: path.join(folder, 'dist') };
for (const [name, bytes] of Object.entries({
  'index.html': PAGE,
  'service-worker.js': 'self',
  [SCRIPT]: 'run()',
  [`${SCRIPT}.br`]: brotliCompressSync('run()'),
})) {
  const file = path.join(env.WEB_ROOT, name);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, bytes);
}

test('deep links and other page navigations get the web app', async () => {
  const { get } = await openApi(db, [], { env });
  for (const link of ['/', '/complex/lh-1', '/search?q=a.b', '/watchlist/', '/settings']) {
    const { body, headers } = await get(link);
    assert.equal(body, PAGE, link);
    assert.equal(headers['cache-control'], 'no-cache');
  }
  assert.equal((await get('/settings/account', AS_PAGE)).body, PAGE);
});

test('unknown API paths and missing assets stay 404', async () => {
  const { app, get } = await openApi(db, [], { env });
  for (const response of [
    await get('/complexs', { accept: 'application/json' }),
    await get('/auth/other', AS_PAGE),
    await get('/assets/gone.js', AS_PAGE),
    await get('/assets/fonts'),
    await app.inject({ method: 'POST', url: '/search' }),
  ]) {
    assert.equal(response.statusCode, 404);
    assert.equal(response.json().error, 'not_found');
  }
  assert.equal((await get('/%E0%A4%A')).json().error, 'invalid_request');
});

test('hashed files are compressed and kept for ever; the service worker never is', async () => {
  const { get } = await openApi(db, [], { env });
  const { headers } = await get(SCRIPT, { 'accept-encoding': 'br' });
  assert.equal(headers['content-encoding'], 'br');
  assert.match(headers['content-type'], /javascript/);
  assert.match(headers['cache-control'], /immutable/);
  assert.equal((await get(SCRIPT, { 'accept-encoding': 'gzip' })).body, 'run()');
  assert.equal((await get('/service-worker.js')).headers['cache-control'], 'no-cache');
});

test('the page has a policy that allows inline styles and plain http, and no inline script', async () => {
  const { headers } = await (await openApi(db, [], { env })).get('/');
  const policy = headers['content-security-policy'].split(';');
  assert.ok(policy.includes("script-src 'self'"));
  assert.ok(policy.includes("style-src 'self' 'unsafe-inline'"));
  assert.ok(policy.includes("frame-ancestors 'none'"));
  assert.ok(!policy.includes('upgrade-insecure-requests'));
  assert.equal(headers['x-content-type-options'], 'nosniff');
});

test('without a web build the API works, and a page says what to run', async () => {
  const { get } = await openApi(db, [], { env: { WEB_ROOT: path.join(folder, 'none') } });
  assert.equal((await get('/complexes')).statusCode, 200);
  assert.match((await get('/')).json().message, /npm start/);
});

test('another origin may write, and read the headers that the app needs', async () => {
  const { app, get } = await openApi(db, []);
  const origin = 'http://localhost:8081';
  const { statusCode, headers } = await app.inject({
    method: 'OPTIONS',
    url: '/watch',
    headers: {
      origin,
      'access-control-request-method': 'PUT',
      'access-control-request-headers': 'authorization, if-match',
    },
  });
  assert.equal(statusCode, 204);
  assert.match(headers['access-control-allow-methods'], /PUT, DELETE/);
  assert.equal(headers['access-control-allow-headers'], 'authorization, if-match');
  for (const url of ['/complexes', '/complexes?from=x']) {
    const exposed = (await get(url, { origin })).headers['access-control-expose-headers'];
    assert.equal(
      exposed,
      'ETag, Date, Retry-After, X-Outbox-Applied, X-Renewed-Token, X-Restore-Mark, X-Sources',
    );
  }
});

test('until there is content, its routes and /health say to come back', async () => {
  const { get } = await openApi(db, [], { env, isReady: () => false });
  for (const url of ['/health', '/complexes', '/calendar.ics?complexId=lh-1']) {
    const response = await get(url);
    assert.equal(response.statusCode, 503);
    assert.equal(response.json().error, 'not_ready');
    assert.equal(response.headers['retry-after'], '5');
  }
  assert.equal((await get('/')).body, PAGE);
});

test("/health gives each source's freshness, without the reason for a failure", async () => {
  const [earlier, later] = ['2027-01-05T09:00:00+09:00', '2027-01-06T09:00:00+09:00'];
  const good = { name: 'a', lastAttemptAt: later, lastSuccessAt: later, rows: 3 };
  const stale = { name: 'b', lastAttemptAt: later, lastSuccessAt: earlier, rows: 7 };
  await db.insert(sourceRuns).values([{ ...stale, error: '/srv/data/manual/a.yaml' }, good]);
  const { sources } = (await (await openApi(db, [])).get('/health')).json();
  assert.deepEqual(sources, [
    { ...good, ok: true },
    { ...stale, ok: false },
  ]);
});

test("an unexpected failure is logged without the request's address or the query's values", async () => {
  const { app, get, logged } = await openApi(db, []);
  app.get('/broken', ({ query }) =>
    db.execute(sql`select 1 from missing where a = ${query.phone}`),
  );
  const response = await get('/broken?phone=01012345678');
  assert.deepEqual([response.statusCode, response.json().error], [500, 'internal_error']);
  const [{ level, req, err }] = logged;
  assert.deepEqual([level, req], ['error', { method: 'GET', route: '/broken' }]);
  assert.match(err, /"missing" does not exist/);
  assert.doesNotMatch(JSON.stringify(logged), /01012345678/);
});

test('a client cannot choose its address, with or without a trusted proxy', async () => {
  for (const [TRUST_PROXY, expected] of [
    ['', '127.0.0.1'],
    ['true', '192.0.2.3'],
    ['2', '192.0.2.2'],
    ['127.0.0.1, 192.0.2.3/32', '192.0.2.2'],
    ['192.0.2.3', '127.0.0.1'],
  ]) {
    const { app, get } = await openApi(db, [], { env: { TRUST_PROXY } });
    app.get('/ip', ({ ip }) => ip);
    const { body } = await get('/ip', { 'x-forwarded-for': '192.0.2.1, 192.0.2.2, 192.0.2.3' });
    assert.equal(body, expected, TRUST_PROXY);
  }
});
