// What an operator sees of the API, and what guards it: logs, metrics, limits and freshness.
import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY, HOUR, kstIso } from '#core';
import { at, makeListing } from '../../../core/testing/index.js';
import {
  emptyAccountTables,
  openAccountApi,
  phoneNumber,
  starOn,
} from '../../test/support/accounts.js';
import { openApi, publish } from '../../test/support/api.js';
import { openTestDatabase } from '../../test/support/database.js';
import { portalCalls, sourceRuns } from '../db/schema/pipeline.js';
import { readSettings } from '../settings.js';
import { openContent } from './content/store.js';
import { createMetrics } from './metrics.js';

const NOW = at('2027-01-06 12:00');

const { db, close } = await openTestDatabase();
after(close);
beforeEach(() => Promise.all([db.delete(sourceRuns), emptyAccountTables(db)]));

const runOf = (name, hoursAgo, error = null) => ({
  name,
  lastAttemptAt: kstIso(NOW),
  lastSuccessAt: hoursAgo === null ? null : kstIso(NOW - hoursAgo * HOUR),
  error,
});
const sourcesIn = ({ headers }) => JSON.parse(headers['x-sources']);

test('each source is as old as its oldest feed, and stale after six hours', async () => {
  await db
    .insert(sourceRuns)
    .values([
      runOf('applyhome-apartments', 0),
      runOf('applyhome-unranked', 72, 'quota'),
      runOf('lh', 6, 'timed out'),
      runOf('myhome-rental', 1),
      runOf('myhome-sale', null, 'the key is not approved'),
      runOf('deals', null, 'the key is not approved'),
    ]);
  const { get } = await openApi(db, []);
  assert.deepEqual(sourcesIn(await get('/schedule')), {
    applyhome: { readAt: '2027-01-03T12:00:00+09:00', isStale: true, hasFailed: true },
    lh: { readAt: '2027-01-06T06:00:00+09:00', isStale: false, hasFailed: true },
    myhome: { readAt: '2027-01-06T11:00:00+09:00', isStale: false, hasFailed: true },
    manual: { readAt: null, isStale: false, hasFailed: false },
    deals: { readAt: null, isStale: true, hasFailed: true },
  });
});

test('a source goes stale by the clock alone, which a 304 tells under the same ETag', async () => {
  await db.insert(sourceRuns).values(runOf('lh', 0));
  for (const [IMPORT_INTERVAL_SECONDS, freshHours] of [
    ['3600', 6],
    ['86400', 48],
  ]) {
    const { get, time } = await openApi(db, [], { env: { IMPORT_INTERVAL_SECONDS } });
    const { etag } = (await get('/complexes')).headers;
    const staleness = [];
    for (const now of [NOW + freshHours * HOUR, NOW + freshHours * HOUR + 1000]) {
      time.now = now;
      const reply = await get('/complexes', { 'if-none-match': etag });
      assert.equal(reply.statusCode, 304);
      staleness.push(sourcesIn(reply).lh.isStale);
    }
    assert.deepEqual(staleness, [false, true]);
  }
});

test('each failed read of a source is one warning', async () => {
  const { content, logged } = await openApi(db, []);
  await db.insert(sourceRuns).values([runOf('lh', 2, 'timed out'), runOf('deals', 0)]);
  await content.refresh();
  await content.refresh();
  assert.deepEqual(
    logged.map(({ level, msg }) => [level, msg.split('.')[0]]),
    [['warn', 'The source lh could not be read']],
  );
});

test('an address has one allowance for content and calendars, which nothing else uses', async () => {
  const { app, get } = await openApi(db, [], { env: { RATE_LIMIT_PER_MINUTE: '2' } });
  await Promise.all(
    ['/health', '/complexes', '/calendar.ics?complexId=lh-1'].map((url) => get(url)),
  );
  for (const url of ['/terms', '/calendar.ics?complexId=lh-1']) {
    const refused = await get(url);
    assert.deepEqual([refused.statusCode, refused.json().error], [429, 'too_many_requests']);
    assert.ok(Number(refused.headers['retry-after']) > 0);
  }
  assert.equal((await get('/health')).statusCode, 200);
  assert.equal((await app.inject({ url: '/terms', remoteAddress: '192.0.2.7' })).statusCode, 200);
});

test('a remembered answer counts too, for a whole IPv6 network, and only for a minute', async (t) => {
  const { app } = await openApi(db, [], { env: { RATE_LIMIT_PER_MINUTE: '2' } });
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const askFrom = (remoteAddress) => app.inject({ url: '/complexes', remoteAddress });
  for (const address of ['2001:db8::1', '2001:db8::2', '2001:db8:0:1::1']) {
    const { statusCode, headers } = await askFrom(address);
    assert.deepEqual([statusCode, headers['x-ratelimit-remaining']], [200, undefined]);
  }
  t.mock.timers.tick(20_000);
  const { statusCode, headers } = await askFrom('2001:db8::3');
  assert.deepEqual(
    [statusCode, headers['retry-after'], headers['access-control-allow-origin']],
    [429, '40', '*'],
  );
  t.mock.timers.tick(40_000);
  assert.equal((await askFrom('2001:db8::3')).statusCode, 200);
});

test('the default allowance has room for a carrier’s phones, and 0 turns it off', async () => {
  assert.ok(readSettings({}).rateLimitPerMinute >= 3000);
  const { get } = await openApi(db, [], { env: { RATE_LIMIT_PER_MINUTE: '0' } });
  assert.equal((await get('/complexes')).statusCode, 200);
});

test('the log names each route, and never a URL, address, token, number or body', async () => {
  const api = await openAccountApi(db, { env: { LOG_LEVEL: 'debug' } });
  api.app.get('/twice', (_request, reply) => void reply.send('a').send('b'));
  const user = await api.signIn('010-2345-6789');
  await user.save([starOn('private')]);
  await api.askCode('010-private');
  await user.call('PUT', '/watch', { 'content-type': 'application/json' }, '{"private');
  for (const url of [
    '/schedule?complexId=private',
    '/private.js',
    '/private%E0',
    '/twice?private',
  ]) {
    await api.app.inject({ url, remoteAddress: '192.0.2.7' });
  }
  const routes = api.logged.map(({ level, req, res }) => `${level} ${req?.route} ${res?.status}`);
  for (const line of ['info /auth/verify 200', 'info /watch 400', 'debug /schedule 200']) {
    assert.ok(routes.includes(line), `${line} in ${routes}`);
  }
  const secrets = ['private', '6789', '192.0', '127.0', user.token.slice(-20), api.lastCode()];
  const written = JSON.stringify(api.logged);
  assert.deepEqual(
    secrets.filter((secret) => written.includes(secret)),
    [],
  );
});

function listingWith(id, hours, day) {
  const { complex, items } = makeListing({ id });
  return {
    complex,
    items: [{ ...items[0], hours, startAt: kstIso(day), endAt: kstIso(day + HOUR) }],
  };
}

test('the metrics count requests, codes, sources, quota and complexes without hours', async () => {
  await db.insert(sourceRuns).values([runOf('lh', 2, 'timed out'), runOf('deals', null, 'no key')]);
  await db.insert(portalCalls).values([
    { day: '2027-01-06', service: 'Homes', source: 'a', calls: 5 },
    { day: '2027-01-06', service: 'Homes', source: 'b', calls: 2, refused: true },
    { day: '2027-01-05', service: 'Homes', source: 'a', calls: 900 },
  ]);
  const env = { SMS_DAILY_LIMIT: '2' };
  const content = await openContent(db);
  const metrics = createMetrics({ db, content, clock: () => NOW, settings: readSettings(env) });
  const sendSms = ({ to }) => assert.ok(to.endsWith('1'));
  const api = await openAccountApi(db, { env, metrics, sendSms });
  await publish(db, [
    listingWith('lh-coming', 'assumed', NOW + DAY),
    listingWith('lh-stated', 'stated', NOW + DAY),
    listingWith('lh-over', 'assumed', NOW - 2 * HOUR),
  ]);
  for (const serial of [1, 2, 3]) await api.askCode(phoneNumber(serial));
  await api.app.inject('/schedule?complexId=lh-coming');

  await metrics.app.inject('/metrics');
  const lines = (await metrics.app.inject('/metrics')).body.split('\n');
  const missing = [
    'requests_total{method="GET",route="/schedule",status="200"} 1',
    'request_duration_seconds_count{route="/auth/code"} 3',
    'sign_in_codes_total{outcome="sent"} 1',
    'sign_in_codes_total{outcome="failed"} 1',
    'sign_in_codes_total{outcome="over_daily_limit"} 1',
    'source_age_seconds{source="lh"} 7200',
    'source_age_seconds{source="deals"} +Inf',
    'source_failing{source="lh"} 1',
    'source_failures_total{source="lh"} 1',
    'portal_quota_used{service="Homes"} 7',
    'portal_quota_refused{service="Homes"} 1',
    'open_complexes_without_hours 1',
    'database_ok 1',
  ].filter((line) => !lines.includes(`aptcal_${line}`));
  assert.deepEqual(missing, []);
});
