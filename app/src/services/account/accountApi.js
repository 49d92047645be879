import { CountField, WatchItemSchema, tolerant } from '@aptcal/core';
import * as v from 'valibot';

const CodeSent = v.object({ resendAfterSeconds: CountField, isOnConsole: v.boolean() });
const Token = v.pipe(v.string(), v.regex(/^[\w-]+\.[\w-]+\.[\w-]+$/));
const SignedIn = v.object({ token: Token });
// A Wi-Fi sign-in page answers 200 to anything, which must not pass for done.
const NoBody = v.nullish(v.literal(''));
const WatchList = v.array(tolerant(WatchItemSchema));

// Given with each call and never set on the client, so that content requests stay anonymous.
const bearing = (token) => ({ Authorization: `Bearer ${token}` });

const withWait = (body, headers, status) =>
  status === 429 ? { ...body, retryAfterSeconds: Number(headers['retry-after']) } : body;

/** The body of a 429 also says how long to wait. */
async function post(backend, route, body, schema) {
  const transformResponse = [...backend.defaults.transformResponse, withWait];
  return (await backend.post(route, body, { schema: () => schema, transformResponse })).data;
}

/** A list is `{items, etag, applied, restoreMark, renewedToken}`, the last two only if they were sent. */
function createListApi(backend) {
  // The last list that arrived. No two accounts share an ETag, so it never passes for another's.
  let latest = null;

  /** A reply with no body means the list that the request named or carried, which is `known`. */
  function listIn({ status, data, headers }, known) {
    const renewed = headers['x-renewed-token'];
    latest = status === 304 ? known : { items: data || known.items, etag: headers.etag };
    return {
      ...latest,
      applied: Number(headers['x-outbox-applied'] ?? 0),
      restoreMark: headers['x-restore-mark'],
      renewedToken: v.is(Token, renewed) ? renewed : undefined,
    };
  }

  return {
    async readList({ token, deviceId }) {
      const known = latest;
      const headers = { ...bearing(token), 'X-Device-Id': deviceId, 'If-None-Match': known?.etag };
      return listIn(await backend.get('/watch', { headers, schema: () => WatchList }), known);
    },

    async replaceList({ token, deviceId }, { items, etag, outboxNumber }) {
      const headers = {
        ...bearing(token),
        'If-Match': etag,
        Prefer: 'return=minimal',
        'X-Device-Id': deviceId,
        'X-Outbox-Number': outboxNumber,
      };
      const schema = (reply) => (reply.status === 204 && reply.headers.etag ? NoBody : WatchList);
      return listIn(await backend.put('/watch', items, { headers, schema }), { items });
    },
  };
}

export const createAccountApi = (backend) => ({
  requestCode: (phone) => post(backend, '/auth/code', { phone }, CodeSent),

  verifyCode: (phone, code) => post(backend, '/auth/verify', { phone, code }, SignedIn),

  // axios would otherwise call the empty body a form.
  signOut: (token) =>
    backend.post('/auth/sign-out', undefined, {
      headers: { ...bearing(token), 'Content-Type': false },
      schema: () => NoBody,
    }),

  deleteAccount: (token) =>
    backend.delete('/account', { headers: bearing(token), schema: () => NoBody }),

  ...createListApi(backend),
});
