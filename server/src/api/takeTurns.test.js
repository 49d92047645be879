import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { get } from 'node:http';
import { test } from 'node:test';
import Fastify from 'fastify';
import { statusCounts } from '../../test/support/accounts.js';
import { sendError } from './errors.js';
import { takeTurns } from './takeTurns.js';

async function openWith(handler, limits) {
  const app = Fastify({ forceCloseConnections: true });
  app.setErrorHandler(sendError);
  await app.register(async (scope) => {
    takeTurns(scope, limits);
    scope.get('/costly', handler);
  });
  return app;
}

const askTogether = (app, count) =>
  Array.from({ length: count }, () => app.inject('/costly').end());

test('another request is answered while a hundred costly ones wait', async () => {
  let finished = 0;
  const app = await openWith(() => String(++finished));
  app.get('/cheap', () => String(finished));
  await app.ready();
  const costly = askTogether(app, 100);
  assert.ok(Number((await app.inject('/cheap')).body) < 20);
  assert.deepEqual(statusCounts(await Promise.all(costly)), { 200: 100 });
});

test('a failure ends its turn, and a full queue gets 503', async () => {
  const app = await openWith(() => assert.fail(), { atOnce: 1, mostWaiting: 3 });
  await app.ready();
  assert.deepEqual(statusCounts(await Promise.all(askTogether(app, 6))), { 500: 4, 503: 2 });
});

test('a client that does not read its large reply holds nobody up', async (t) => {
  const events = new EventEmitter();
  const app = await openWith(
    async ({ query }, reply) => {
      events.emit('handled');
      await reply.send(Buffer.alloc(Number(query.bytes)));
    },
    { atOnce: 1 },
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  t.after(() => app.close());
  const stalled = get(`${url}/costly?bytes=${2 ** 25}`, (response) => response.pause());
  await once(events, 'handled');
  assert.equal((await app.inject('/costly?bytes=1')).statusCode, 200);
  stalled.on('error', () => {}).destroy();
});
