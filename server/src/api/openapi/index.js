// GET /openapi.json. Parameters and bodies come from the schemas that validate them, and replies
// from the schemas that the records are written with.
import swagger from '@fastify/swagger';
import { toJsonSchema } from '@valibot/to-json-schema';
import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { weakEtag } from '../cachedReplies.js';
import { FIELD_MEANINGS, INTRODUCTION, REFUSAL_MEANINGS } from './meanings.js';
import { OPERATIONS } from './operations.js';

const { version } = JSON.parse(readFileSync(new URL('../../../../package.json', import.meta.url)));

const Refusal = v.object({
  error: v.pipe(v.string(), v.description('A code for programs')),
  message: v.pipe(v.string(), v.description('A sentence for people')),
});

/** A pipe's rules after a transformation describe the transformed value, not what is sent. */
function describe(schema) {
  const { $schema, ...described } = toJsonSchema(schema, {
    target: 'draft-2020-12',
    typeMode: 'input',
    errorMode: 'ignore',
  });
  return described;
}

const mapValues = (object, map) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value, key)]));

const withMeanings = (schema, meanings) =>
  JSON.parse(JSON.stringify(schema), (key, value) =>
    key === 'properties'
      ? mapValues(value, (field, name) => ({ description: meanings[name], ...field }))
      : value,
  );

function describeReply(
  { description, body, type = 'application/json', headers = {} },
  meanings = {},
) {
  return {
    description,
    headers: mapValues(headers, (text) => ({ type: 'string', description: text })),
    ...(body
      ? { content: { [type]: { schema: withMeanings(describe(body), meanings) } } }
      : { type: 'null' }),
  };
}

const describeRefusal = (codes) =>
  describeReply({
    description: codes.map((code) => `- \`${code}\`: ${REFUSAL_MEANINGS[code]}`).join('\n'),
    body: Refusal,
  });

function transform({ url, schema = {}, route }) {
  // The web app's pages and files are no part of the API.
  if (url.endsWith('*')) return { url, schema: { hide: true } };
  const name = `${[route.method].flat()[0]} ${url}`;
  const { replies = {}, refusals = {}, ...words } = OPERATIONS[name] ?? {};
  const inputs = ['querystring', 'headers', 'params', 'body'].filter((part) => schema[part]);
  return {
    url,
    schema: {
      ...words,
      ...Object.fromEntries(inputs.map((part) => [part, describe(schema[part])])),
      response: {
        ...mapValues(replies, (reply) => describeReply(reply, FIELD_MEANINGS[name])),
        ...mapValues(refusals, describeRefusal),
      },
    },
  };
}

/** Call it before any route is added, since it learns of each as it is. */
export async function describeRoutes(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Apartment Subscription Calendar', version, description: INTRODUCTION },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform,
  });
}

export async function openApiRoutes(app, { send }) {
  let answer;
  app.get('/openapi.json', (request, reply) => {
    if (!answer) {
      const json = JSON.stringify(app.swagger());
      const type = 'application/json; charset=utf-8';
      answer = { type, etag: weakEtag(json), render: () => Buffer.from(json) };
    }
    return send(request, reply, answer);
  });
}
