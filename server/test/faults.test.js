// Crashes and a misbehaving portal, against real processes on the embedded database.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { after, test } from 'node:test';
import { addDays, daysBetween, groupedBy, isDay, kstDay } from '#core';
import {
  assertKillLosesNoWrite,
  fetchEtag,
  getJson,
  putStars,
  readStars,
  signIn,
  starsUpTo,
} from './support/client.js';
import { startInventedPortal } from './support/inventedPortal.js';
import { apartmentRow, unitTypeRow } from './support/inventedRows.js';
import { pinnedNow } from './support/pinnedClock.js';
import { eventually, makeTempDir, removeDir, startServer } from './support/server.js';

const DATA_DIR = await makeTempDir();
after(() => removeDir(DATA_DIR));

const NOTICE_COUNT = 2600;
const FULL_IMPORT = ['import', '--from', '2000-01-01'];
const EVERYTHING = '?from=2000-01-01';

/** It grows as rows are written, which shows that an import is in the middle of its work. */
function tableBytes() {
  const folder = path.join(DATA_DIR, 'database/real/base');
  return readdirSync(folder, { recursive: true })
    .map((file) => statSync(path.join(folder, file), { throwIfNoEntry: false })?.size ?? 0)
    .reduce((sum, size) => sum + size);
}

async function serve(t, env) {
  const server = await startServer({ env: { DATA_DIR, ...env } });
  t.after(server.stop);
  return server;
}

/** An apartment notice whose dates keep their distances, announced `daysAgo`. */
function noticeAnnounced(daysAgo, number) {
  const row = apartmentRow(number);
  const shift = daysBetween(row.RCRIT_PBLANC_DE, kstDay(pinnedNow())) - daysAgo;
  const moved = ([name, value]) => [name, isDay(value) ? addDays(value, shift) : value];
  return Object.fromEntries(Object.entries(row).map(moved));
}

/**
 * Years of notices, one a day. Most are older than an ordinary import looks, so a full import has
 * enough left to write that it can be caught in the middle.
 */
async function startBusyPortal(t) {
  const portal = await startInventedPortal();
  t.after(portal.close);
  const numbers = Array.from({ length: NOTICE_COUNT }, (_, index) => String(2e9 + index));
  portal.tables = {
    getAPTLttotPblancDetail: numbers.map((number, index) => noticeAnnounced(60 + index, number)),
    getAPTLttotPblancMdl: numbers.map((number) => unitTypeRow(number)),
  };
  portal.env = { PORTAL_BASE_URL: portal.url, PORTAL_SERVICE_KEY: 'made-up-key' };
  return portal;
}

test('a kill under load loses no acknowledged write', async (t) => {
  await assertKillLosesNoWrite(await serve(t), () => serve(t));
});

test('a kill in the middle of a PUT leaves the list as it was, and the retry is saved', async (t) => {
  const server = await serve(t);
  const user = await signIn(server, '010-5555-0101');
  await putStars(server, user, starsUpTo(2), (await readStars(server, user)).etag);
  const saved = await readStars(server, user);

  const headers = {
    ...user,
    'if-match': saved.etag,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const put = request(`${server.url}/watch`, { method: 'PUT', headers });
  await once(put, 'continue');
  put.write(JSON.stringify(starsUpTo(3)).slice(0, -40));
  await Promise.all([once(put, 'error'), server.kill()]);

  const restarted = await serve(t);
  assert.deepEqual(await readStars(restarted, user), saved);
  assert.equal((await putStars(restarted, user, starsUpTo(3), saved.etag)).status, 200);
  const { output } = await restarted.stop();
  assert.doesNotMatch(
    server.output() + output,
    new RegExp(`5555|${user.authorization.slice(-20)}`),
  );
});

test('on SIGTERM a PUT under way is finished and kept', async (t) => {
  const server = await serve(t);
  const user = await signIn(server, '010-5555-0102');
  const { etag } = await readStars(server, user);
  const headers = {
    ...user,
    'if-match': etag,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const put = request(`${server.url}/watch`, { method: 'PUT', headers, agent: false });
  await once(put, 'continue');
  const stopped = server.stop();
  await eventually(() =>
    fetch(`${server.url}/health`).then(
      () => false,
      () => true,
    ),
  );

  const [response] = await once(put.end(JSON.stringify(starsUpTo(1))), 'response');
  assert.equal(response.resume().statusCode, 200);
  assert.equal((await stopped).code, 0);
  assert.deepEqual((await readStars(await serve(t), user)).stars, starsUpTo(1));
});

test('a kill in the middle of an import leaves only whole complexes', async (t) => {
  const portal = await startBusyPortal(t);
  const server = await serve(t, portal.env);
  await eventually(() => server.output().includes('Import finished'));
  const countOn = async (one) => (await getJson(one, '/health')).complexes;
  const before = await countOn(server);
  const bytesBefore = tableBytes();

  const interrupted = server.run(FULL_IMPORT);
  await eventually(() => tableBytes() > bytesBefore + 3e6);
  await server.kill();
  assert.equal((await interrupted).code, 1);
  assert.match((await interrupted).output, /The server stopped before the job was done/);

  portal.fault = () => ({ status: 401, body: 'Unauthorized' });
  const restarted = await serve(t, portal.env);
  const schedules = async () =>
    groupedBy(await getJson(restarted, `/schedule${EVERYTHING}`), ({ complexId }) => complexId);
  const partial = await getJson(restarted, `/complexes${EVERYTHING}`);
  const partialSchedules = await schedules();
  assert.ok((await countOn(restarted)) > before);

  portal.fault = null;
  assert.equal((await restarted.run(FULL_IMPORT)).code, 0);
  const whole = await getJson(restarted, `/complexes${EVERYTHING}`);
  const wholeSchedules = await schedules();
  assert.equal(whole.length, NOTICE_COUNT);
  assert.ok(partial.length < whole.length);
  for (const complex of partial) {
    assert.deepEqual(
      complex,
      whole.find(({ id }) => id === complex.id),
    );
    assert.deepEqual(partialSchedules.get(complex.id), wholeSchedules.get(complex.id));
  }
});

test('a failing portal is reported, and takes nothing away', async (t) => {
  const portal = await startBusyPortal(t);
  const server = await serve(t, portal.env);
  assert.equal((await server.run(['import'])).code, 0);
  const served = () =>
    Promise.all(['/complexes', '/schedule'].map((route) => fetchEtag(server, route + EVERYTHING)));
  const before = await served();
  const areAllFresh = async () => (await getJson(server, '/health')).sources.every(({ ok }) => ok);

  async function assertSurvives(fault, message) {
    portal.fault = fault;
    const { code, output } = await server.run(['import']);
    assert.equal(code, 1, output);
    assert.match(output, message);
    assert.match((await server.run(['status'])).output, message);
    assert.deepEqual(await served(), before);
    assert.equal(await areAllFresh(), false);
  }

  await t.test('a reply cut short', () =>
    assertSurvives((_url, response) => {
      response
        .writeHead(200, { 'content-length': 9000 })
        .write('{"data":[', () => response.destroy());
      return true;
    }, /the connection failed/),
  );
  await t.test('a page of HTML', () =>
    assertSurvives(
      () => ({ body: '<!DOCTYPE html><html><body>점검 중</body></html>' }),
      /HTML|web page/,
    ),
  );
  await t.test('recovery', async () => {
    portal.fault = null;
    assert.equal((await server.run(['import'])).code, 0);
    assert.equal(await areAllFresh(), true);
  });
});

test('a hanging portal holds up neither requests nor a shutdown', async (t) => {
  const portal = await startBusyPortal(t);
  portal.fault = () => true;
  const server = await serve(t, portal.env);
  await eventually(() => portal.requests.length);
  assert.equal((await getJson(server, `/complexes${EVERYTHING}`)).length, NOTICE_COUNT);
  assert.equal((await server.run(['status'])).code, 0);
  const { code, output } = await server.stop();
  assert.equal(code, 0);
  assert.match(output, /The import was stopped/);
});

test('a used-up quota is reported, and takes nothing away', async (t) => {
  const portal = await startBusyPortal(t);
  portal.fault = () => ({ status: 429, body: 'API token quota exceeded' });
  const server = await serve(t, portal.env);
  const { code, output } = await server.run(['import']);
  assert.equal(code, 1);
  assert.match(output, /failed: .*quota/);
  assert.equal((await getJson(server, `/complexes${EVERYTHING}`)).length, NOTICE_COUNT);
});
