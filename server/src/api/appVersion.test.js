import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { makeListing } from '../../../core/testing/index.js';
import { openAccountApi, phoneNumber } from '../../test/support/accounts.js';
import { openApi } from '../../test/support/api.js';
import { openTestDatabase } from '../../test/support/database.js';

const { db, close } = await openTestDatabase();
after(close);

const CONTENT_ROUTES = [
  '/complexes',
  '/schedule',
  '/benchmarks',
  '/past-results',
  '/summaries',
  '/score-tables',
];
const env = { MIN_APP_VERSION: '2.9.0' };
const from = (version) => ({ 'x-app-version': version });
const OLD = from('2.0.0');

function assertTooOld(response) {
  assert.equal(response.statusCode, 426);
  assert.equal(response.headers['cache-control'], 'no-store');
  assert.deepEqual(response.json(), {
    error: 'app_too_old',
    message: 'This app is too old for the server. Update it to 2.9.0 or later.',
  });
}

test('an older app is refused on every content route, even with a current ETag', async () => {
  const { get } = await openApi(db, [], { env });
  for (const route of CONTENT_ROUTES) {
    const { etag, vary } = (await get(route)).headers;
    assert.equal(vary, 'x-app-version, accept-encoding');
    assertTooOld(await get(route, OLD));
    assertTooOld(await get(route, { ...OLD, 'if-none-match': etag }));
  }
});

test('versions are compared by number, and one that is missing or unreadable is served', async () => {
  const { get } = await openApi(db, [], { env });
  for (const version of ['1.99.99', '2.8.11', '2.9.0-beta.1']) {
    assertTooOld(await get('/complexes', from(version)));
  }
  const unreadable = ['', '1', 'old', '1.0.0, 1.0.0', `1.0.${'0'.repeat(5000)}`];
  for (const version of ['2.9.0', '2.10.0', '10.0.0', ...unreadable]) {
    assert.equal((await get('/complexes', from(version))).statusCode, 200, version);
  }
  assert.equal((await get('/complexes')).statusCode, 200);
});

test('with no minimum, every version is served', async () => {
  const { get } = await openApi(db, []);
  assert.equal((await get('/complexes', from('0.0.1'))).statusCode, 200);
});

test('an older app can neither sign in nor write, and is never told that it is signed out', async () => {
  const { askCode, verify, signIn, bearing, texts } = await openAccountApi(db, { env });
  assertTooOld(await askCode(phoneNumber(1), { headers: OLD }));
  assertTooOld(await verify(phoneNumber(1), '000000', { headers: OLD }));
  assert.deepEqual(texts, []);

  const user = await signIn(phoneNumber(1));
  assertTooOld(await user.read(OLD));
  assertTooOld(await user.save([], OLD));
  assertTooOld(await user.call('DELETE', '/account', OLD));
  assertTooOld(await bearing('lapsed').read(OLD));
  assert.equal((await user.read(from('2.9.0'))).statusCode, 200);
});

test('an app on another origin may send its version, and read the refusal', async () => {
  const { app, get } = await openApi(db, [], { env });
  const origin = 'http://localhost:8081';
  const { headers } = await app.inject({
    method: 'OPTIONS',
    url: '/complexes',
    headers: {
      origin,
      'access-control-request-method': 'GET',
      'access-control-request-headers': 'x-app-version',
    },
  });
  assert.equal(headers['access-control-allow-headers'], 'x-app-version');
  const refusal = await get('/complexes', { ...OLD, origin });
  assertTooOld(refusal);
  assert.equal(refusal.headers['access-control-allow-origin'], '*');
});

test('/health and the calendar file are served to any version', async () => {
  const listing = makeListing();
  const { get } = await openApi(db, [listing], { env });
  for (const url of ['/health', `/calendar.ics?complexId=${listing.complex.id}`]) {
    assert.equal((await get(url, OLD)).statusCode, 200, url);
  }
});
