import { randomUUID } from 'node:crypto';
import { MAX_STARS, PhoneField, WatchItemSchema } from '@aptcal/core';
import * as v from 'valibot';

const CODE = '123456';
const Stars = v.pipe(v.array(WatchItemSchema), v.maxLength(MAX_STARS));

const refusal = (status, error) => ({ status, data: { error, message: `Refused: ${error}` } });
const encoded = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const newToken = ({ id }) => [{ alg: 'none' }, { sub: id }, randomUUID()].map(encoded).join('.');
const etagOf = ({ id, revision }) => `"${id} ${revision}"`;

/**
 * The account routes from memory, as `routes` for `openTestStore`. It has no limits, and always
 * accepts the code 123456. contract.test.js holds it to the real routes.
 */
export function createStandIn() {
  const accounts = new Map();
  const sessions = new Map();

  const withPhone = (answer) => (request) => {
    const body = JSON.parse(request.data);
    const { success, output } = v.safeParse(PhoneField, body.phone);
    return success ? answer(output, body) : refusal(400, 'invalid_request');
  };

  const signedIn = (answer) => (request) => {
    const account = sessions.get(request.headers.get('authorization'));
    const exists = account && accounts.get(account.phone) === account;
    return exists ? answer(account, request) : refusal(401, 'not_signed_in');
  };

  function listReply(account, request) {
    const { id, stars, applied } = account;
    const headers = {
      etag: etagOf(account),
      'x-outbox-applied': String(applied.get(request.headers.get('x-device-id')) ?? 0),
    };
    if (request.headers.get('if-none-match') === headers.etag) return { status: 304, headers };
    return { data: stars.map((star) => ({ ...star, userId: id })), headers };
  }

  function verify(phone, { code }) {
    if (code !== CODE) return refusal(400, 'wrong_code');
    if (!accounts.has(phone)) {
      accounts.set(phone, { phone, id: randomUUID(), stars: [], revision: 0, applied: new Map() });
    }
    const account = accounts.get(phone);
    const token = newToken(account);
    sessions.set(`Bearer ${token}`, account);
    return { data: { token, userId: account.id } };
  }

  function replaceList(account, request) {
    const { headers } = request;
    const { success, output } = v.safeParse(Stars, JSON.parse(request.data));
    if (!success) return refusal(400, 'invalid_request');
    if (!headers.has('if-match')) return refusal(428, 'if_match_required');
    if (headers.get('if-match') !== etagOf(account)) return refusal(412, 'list_changed');
    Object.assign(account, { stars: output, revision: account.revision + 1 });
    if (headers.has('x-outbox-number')) {
      account.applied.set(headers.get('x-device-id'), headers.get('x-outbox-number'));
    }
    const reply = listReply(account, request);
    const isAsSent = output.every(({ userId }) => userId === account.id);
    const needsNoList = isAsSent && headers.get('prefer') === 'return=minimal';
    return needsNoList ? { status: 204, headers: reply.headers } : reply;
  }

  return {
    lastCode: () => CODE,
    routes: {
      'POST /auth/code': withPhone(() => ({
        data: { resendAfterSeconds: 60, isOnConsole: false },
      })),
      'POST /auth/verify': withPhone(verify),
      'POST /auth/sign-out': signedIn((account, { headers }) => {
        sessions.delete(headers.get('authorization'));
        return { status: 204 };
      }),
      'GET /watch': signedIn(listReply),
      'PUT /watch': signedIn(replaceList),
      'DELETE /account': signedIn(({ phone }) => {
        accounts.delete(phone);
        return { status: 204 };
      }),
    },
  };
}
