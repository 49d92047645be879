import { CountField, WatchItemSchema, tolerant } from '@aptcal/core';
import * as v from 'valibot';

const CodeSent = v.object({ resendAfterSeconds: CountField, isOnConsole: v.boolean() });
const SignedIn = v.object({ token: v.pipe(v.string(), v.regex(/^[\w-]+\.[\w-]+\.[\w-]+$/)) });
const WatchList = v.array(tolerant(WatchItemSchema));

// Given with each call and never set on the client, so that content requests stay anonymous.
const bearing = (token) => ({ Authorization: `Bearer ${token}` });

const listIn = ({ data, headers }) => ({
  items: data,
  etag: headers.etag,
  applied: Number(headers['x-outbox-applied'] ?? 0),
});

const withWait = (body, headers, status) =>
  status === 429 ? { ...body, retryAfterSeconds: Number(headers['retry-after']) } : body;

/** The body of a 429 also says how long to wait. */
async function post(backend, route, body, schema) {
  const transformResponse = [...backend.defaults.transformResponse, withWait];
  return (await backend.post(route, body, { schema: () => schema, transformResponse })).data;
}

export const createAccountApi = (backend) => ({
  requestCode: (phone) => post(backend, '/auth/code', { phone }, CodeSent),

  verifyCode: (phone, code) => post(backend, '/auth/verify', { phone, code }, SignedIn),

  deleteAccount: (token) => backend.delete('/account', { headers: bearing(token) }),

  async readList({ token, deviceId }) {
    const headers = { ...bearing(token), 'X-Device-Id': deviceId };
    return listIn(await backend.get('/watch', { headers, schema: () => WatchList }));
  },

  async replaceList({ token, deviceId }, { items, etag, outboxNumber }) {
    const headers = {
      ...bearing(token),
      'If-Match': etag,
      'X-Device-Id': deviceId,
      'X-Outbox-Number': outboxNumber,
    };
    return listIn(await backend.put('/watch', items, { headers, schema: () => WatchList }));
  },
});
