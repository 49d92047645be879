import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { after, beforeEach, test } from 'node:test';
import { codeIn, emptyAccountTables, openAccountApi } from '../../../test/support/accounts.js';
import { openTestDatabase } from '../../../test/support/database.js';

const PHONE = '010-2345-6789';

const { db, close } = await openTestDatabase();
after(close);
beforeEach(() => emptyAccountTables(db));

const openWith = (env) => openAccountApi(db, { env, sendSms: undefined });

async function startHook(t, answer = (response) => response.end()) {
  const calls = [];
  const server = createServer(async (request, response) => {
    calls.push({ headers: request.headers, body: await readText(request) });
    answer(response, calls.at(-1).body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close());
  return { calls, url: `http://127.0.0.1:${server.address().port}/sms?key=hook-key` };
}

function captureConsole(t) {
  const lines = [];
  for (const level of ['log', 'error']) t.mock.method(console, level, (line) => lines.push(line));
  return lines;
}

test('the hook gets the number and a text that fits one SMS, signed', async (t) => {
  const lines = captureConsole(t);
  const hook = await startHook(t);
  const api = await openWith({ SMS_WEBHOOK_URL: hook.url, SMS_WEBHOOK_SECRET: 'shared' });
  const reply = await api.askCode(PHONE);
  assert.deepEqual(reply.json(), { resendAfterSeconds: 60, isOnConsole: false });

  const [{ headers, body }] = hook.calls;
  const timestamp = headers['x-aptcal-timestamp'];
  const digest = createHmac('sha256', 'shared').update(`${timestamp}.${body}`).digest('hex');
  assert.equal(Number(timestamp), api.time.now / 1000);
  assert.equal(headers['x-aptcal-signature'], `sha256=${digest}`);

  const { to, text } = JSON.parse(body);
  assert.equal(to, '+821023456789');
  assert.ok(text.replace(/[가-힣]/g, '..').length <= 90);
  assert.equal((await api.verify(PHONE, codeIn(text))).statusCode, 200);
  assert.deepEqual(lines, []);
});

test('with no secret, nothing is signed', async (t) => {
  const hook = await startHook(t);
  await (await openWith({ SMS_WEBHOOK_URL: hook.url })).askCode(PHONE);
  assert.equal(hook.calls[0].headers['x-aptcal-signature'], undefined);
});

const FAULTS = {
  'it answered 500': (response, body) => response.writeHead(500).end(body),
  'it answered 307': (response) => response.writeHead(307, { location: '/elsewhere' }).end(),
  UND_ERR_SOCKET: (response) => response.destroy(),
};
for (const [cause, answer] of Object.entries(FAULTS)) {
  test(`a failing hook gives 502 and logs only the cause: ${cause}`, async (t) => {
    const lines = captureConsole(t);
    const hook = await startHook(t, answer);
    const reply = await (await openWith({ SMS_WEBHOOK_URL: hook.url })).askCode(PHONE);
    assert.deepEqual([reply.statusCode, reply.json().error], [502, 'code_not_sent']);
    assert.deepEqual(lines, [`The SMS hook failed: ${cause}`]);
    assert.equal(hook.calls.length, 1);
  });
}

test('with sample data and no hook, the console gets the code but not the number', async (t) => {
  const lines = captureConsole(t);
  const api = await openWith({});
  assert.equal((await api.askCode(PHONE)).json().isOnConsole, true);
  assert.match(lines.join(), /^Sign-in code: \d{6}$/);
  assert.equal((await api.verify(PHONE, codeIn(lines[0]))).statusCode, 200);
});

test('with real data and no hook, sign-in is refused and all else works', async (t) => {
  const { token } = await (await openAccountApi(db)).signIn(PHONE);
  const lines = captureConsole(t);
  const api = await openWith({ PORTAL_SERVICE_KEY: 'key' });
  for (const reply of [await api.askCode(PHONE), await api.verify(PHONE, '123456')]) {
    assert.deepEqual([reply.statusCode, reply.json().error], [503, 'sign_in_unavailable']);
    assert.match(reply.json().message, /SMS_WEBHOOK_URL/);
  }
  assert.deepEqual(lines, []);
  assert.equal((await api.app.inject('/complexes')).statusCode, 200);
  assert.equal((await api.bearing(token).read()).statusCode, 200);
});
