import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { after, beforeEach, test } from 'node:test';
import { MINUTE } from '#core';
import { codeIn, emptyAccountTables, openAccountApi } from '../../../test/support/accounts.js';
import { openTestDatabase } from '../../../test/support/database.js';

const PHONE = '010-2345-6789';
const SECRET = 'shared';

const { db, close } = await openTestDatabase();
after(close);
beforeEach(() => emptyAccountTables(db));

const openWith = (env) => openAccountApi(db, { env, sendSms: undefined });
const errorsIn = ({ logged }) =>
  logged.filter(({ level }) => level === 'error').map(({ msg }) => msg);
const statusOf = async (reply) => (await reply).statusCode;

function isSigned({ 'x-aptcal-timestamp': timestamp, 'x-aptcal-signature': given }, body, now) {
  const digest = createHmac('sha256', SECRET).update(`${timestamp}.${body}`).digest('hex');
  return Math.abs(now / 1000 - timestamp) < 300 && given === `sha256=${digest}`;
}

/**
 * The app with a gateway on loopback, which checks signatures as the manual says. It sends each
 * signed text, and then lets `gateway.answer` decide what the app hears of it.
 */
async function openWithGateway(t, env) {
  const gateway = Object.assign(new EventEmitter(), { texts: [], answer: (reply) => reply.end() });
  const server = createServer(async (request, response) => {
    const body = await readText(request);
    if (!isSigned(request.headers, body, api.time.now)) return response.writeHead(401).end();
    gateway.texts.push(JSON.parse(body));
    gateway.answer(response, body);
    gateway.emit('text', response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const api = await openWith({
    SMS_WEBHOOK_URL: `http://127.0.0.1:${server.address().port}/sms?key=hook-key`,
    SMS_WEBHOOK_SECRET: SECRET,
    ...env,
  });
  const resend = () => ((api.time.now += MINUTE), api.askCode(PHONE));
  const tryText = (index) => statusOf(api.verify(PHONE, codeIn(gateway.texts[index].text)));
  return { api, gateway, resend, tryText };
}

test('the gateway gets the number and a text that fits one SMS, signed', async (t) => {
  const { api, gateway, tryText } = await openWithGateway(t);
  const reply = await api.askCode(PHONE);
  assert.deepEqual(reply.json(), { resendAfterSeconds: 60, isOnConsole: false });
  const [{ to, text }] = gateway.texts;
  assert.equal(to, '+821023456789');
  assert.ok(text.replace(/[가-힣]/g, '..').length <= 90);
  assert.equal(await tryText(0), 200);
  assert.doesNotMatch(JSON.stringify(api.logged), new RegExp(`6789|hook-key|${codeIn(text)}`));
});

test('with another secret than the gateway’s, nothing is sent', async (t) => {
  const { api, gateway } = await openWithGateway(t, { SMS_WEBHOOK_SECRET: 'other' });
  assert.equal(await statusOf(api.askCode(PHONE)), 502);
  assert.deepEqual([gateway.texts, errorsIn(api)], [[], ['The SMS hook failed: it answered 401']]);
});

const FAULTS = {
  'it answered 500': (response, body) => response.writeHead(500).end(body),
  'it answered 307': (response) => response.writeHead(307, { location: '/elsewhere' }).end(),
  UND_ERR_SOCKET: (response) => response.destroy(),
  TimeoutError: () => {},
};
for (const [cause, answer] of Object.entries(FAULTS)) {
  test(`a failing gateway gives 502, and only the cause is logged: ${cause}`, async (t) => {
    const env = cause === 'TimeoutError' && { SMS_TIMEOUT_SECONDS: '1' };
    const { api, gateway, tryText } = await openWithGateway(t, env);
    gateway.answer = answer;
    const [reply] = await Promise.all([api.askCode(PHONE), once(gateway, 'text')]);
    assert.deepEqual([reply.statusCode, reply.json().error], [502, 'code_not_sent']);
    assert.deepEqual(errorsIn(api), [`The SMS hook failed: ${cause}`]);
    assert.equal(gateway.texts.length, 1);
    assert.equal(await tryText(0), 200);
  });
}

for (const used of [0, 1, 2]) {
  test(`after two failed resends code ${used + 1} of 3 works, and ends the others`, async (t) => {
    const { api, gateway, resend, tryText } = await openWithGateway(t);
    await api.askCode(PHONE);
    gateway.answer = FAULTS['it answered 500'];
    assert.deepEqual([await statusOf(resend()), await statusOf(resend())], [502, 502]);
    assert.deepEqual([await tryText(used), await tryText((used + 1) % 3)], [200, 400]);
  });
}

test('each code that a failed resend leaves keeps its own five minutes', async (t) => {
  const { api, gateway, resend, tryText } = await openWithGateway(t);
  await api.askCode(PHONE);
  gateway.answer = FAULTS.UND_ERR_SOCKET;
  await resend();
  api.time.now += 4 * MINUTE;
  assert.deepEqual([await tryText(0), await tryText(1)], [400, 200]);
});

test('a resend that succeeds replaces the earlier code', async (t) => {
  const { api, resend, tryText } = await openWithGateway(t);
  await api.askCode(PHONE);
  await resend();
  assert.deepEqual([await tryText(0), await tryText(1)], [400, 200]);
});

test('a slow gateway holds up no other request, and its code works meanwhile', async (t) => {
  const { api, gateway, tryText } = await openWithGateway(t);
  gateway.answer = () => {};
  const asked = statusOf(api.askCode(PHONE));
  const [held] = await once(gateway, 'text');
  assert.equal(await tryText(0), 200);
  held.end();
  assert.equal(await asked, 200);
});

test('with sample data and no hook, the console gets the code at any log level', async () => {
  const api = await openWith({ LOG_LEVEL: 'error' });
  assert.equal((await api.askCode(PHONE)).json().isOnConsole, true);
  const printed = api.logged.map(({ msg }) => msg).join();
  assert.match(printed, /^Sign-in code: \d{6}$/);
  assert.equal(await statusOf(api.verify(PHONE, codeIn(printed))), 200);
});

test('with real data and no hook, sign-in is refused and all else works', async () => {
  const { token } = await (await openAccountApi(db)).signIn(PHONE);
  const api = await openWith({ PORTAL_SERVICE_KEY: 'key' });
  for (const reply of [await api.askCode(PHONE), await api.verify(PHONE, '123456')]) {
    assert.deepEqual([reply.statusCode, reply.json().error], [503, 'sign_in_unavailable']);
    assert.match(reply.json().message, /SMS_WEBHOOK_URL/);
  }
  assert.deepEqual(api.logged, []);
  assert.equal(await statusOf(api.app.inject('/complexes')), 200);
  assert.equal(await statusOf(api.bearing(token).read()), 200);
});
