// The real routes for the app's tests, which cannot import the server. Fork this file and send it
// `{id, request}`. Each answer is `{id, status, headers, body, code}`, with any code that was texted.
import { MINUTE } from '#core';
import { openAccountApi } from './accounts.js';
import { openTestDatabase } from './database.js';

const { db, close } = await openTestDatabase();
const { app, time, texts, lastCode } = await openAccountApi(db);

process.on('message', async ({ id, request }) => {
  // Far enough apart to stay within the limits, which have tests of their own.
  if (request.url === '/auth/code') time.now += 180 * MINUTE;
  const { statusCode: status, headers, body } = await app.inject(request);
  process.send({ id, status, headers, body, code: texts.length ? lastCode() : null });
});
process.on('disconnect', close);
process.send('ready');
