import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as v from 'valibot';
import { HOUSING_TYPES, MAX_STARS, WATCH_EVENTS } from '#core';
import { openAccountApi, phoneNumber, starOn } from '../../../test/support/accounts.js';
import { openTestDatabase } from '../../../test/support/database.js';
import { FIELD_MEANINGS, REFUSAL_MEANINGS } from './meanings.js';
import { OPERATIONS } from './operations.js';

const { db, close } = await openTestDatabase();
after(close);

const api = await openAccountApi(db);
const { paths } = (await api.app.inject('/openapi.json')).json();
const jsonOf = ({ content }) => content['application/json'].schema;

test('every route is described with a reply, and nothing that is not a route', () => {
  const found = Object.entries(paths).flatMap(([url, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${url}`),
  );
  assert.deepEqual(found.sort(), Object.keys(OPERATIONS).sort());
});

test('parameters, bodies and records come from their schemas', () => {
  const namesOf = ({ parameters }) => parameters.map(({ name }) => name);
  assert.deepEqual(namesOf(paths['/terms'].get), ['complexId', 'from', 'to']);
  assert.ok(namesOf(paths['/calendar.ics'].get).includes('lang'));
  assert.ok(namesOf(paths['/watch'].put).includes('if-match'));
  assert.deepEqual(jsonOf(paths['/auth/verify'].post.requestBody).required, ['phone', 'code']);

  const list = jsonOf(paths['/watch'].put.requestBody);
  assert.equal(list.maxItems, MAX_STARS);
  assert.deepEqual(list.items.properties.enabledEvents.items.enum, WATCH_EVENTS);
  const complex = jsonOf(paths['/complexes'].get.responses[200]).items;
  assert.deepEqual(complex.properties.housingType.enum, HOUSING_TYPES);
  assert.deepEqual(paths['/account'].delete.security, [{ token: [] }]);
  assert.equal(paths['/account'].delete.responses[204].content, undefined);
});

test('each meaning reaches its field, and each refusal has one', () => {
  for (const [name, meanings] of Object.entries(FIELD_MEANINGS)) {
    const [method, url] = name.split(' ');
    const reply = JSON.stringify(jsonOf(paths[url][method.toLowerCase()].responses[200]));
    for (const [field, meaning] of Object.entries(meanings)) {
      const described = `"${field}":{"description":${JSON.stringify(meaning)}`;
      assert.ok(reply.includes(described), `${name} ${field}`);
    }
  }
  const codes = Object.values(OPERATIONS).flatMap(({ refusals = {} }) => Object.values(refusals));
  assert.deepEqual(new Set(codes.flat()), new Set(Object.keys(REFUSAL_MEANINGS)));
});

test('real replies and refusals are those that are described', async () => {
  const user = await api.signIn(phoneNumber(1));
  const answers = [
    ['POST /auth/code', await api.askCode(phoneNumber(2))],
    ['POST /auth/code', await api.askCode(phoneNumber(2))],
    ['POST /auth/verify', await api.verify(phoneNumber(2), api.lastCode())],
    ['POST /auth/verify', await api.verify(phoneNumber(2), api.lastCode())],
    ['PUT /watch', await user.put([])],
    ['PUT /watch', await user.save([starOn('a')])],
    ['GET /watch', await user.read()],
    ['POST /auth/sign-out', await user.signOut()],
    ['DELETE /account', await user.call('DELETE', '/account')],
    ['GET /health', await api.app.inject('/health')],
    ['GET /schedule', await api.app.inject('/schedule?from=x')],
    ['GET /calendar.ics', await api.app.inject('/calendar.ics?complexId=lh-1')],
  ];
  for (const [name, reply] of answers) {
    const { replies, refusals } = OPERATIONS[name];
    const { statusCode } = reply;
    if (statusCode >= 400) assert.ok(refusals[statusCode].includes(reply.json().error), name);
    else if (!replies[statusCode].body) assert.equal(reply.body, '', name);
    else assert.deepEqual(v.parse(replies[statusCode].body, reply.json()), reply.json(), name);
  }
});
