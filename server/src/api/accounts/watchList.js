import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { MAX_STARS, RandomIdField, WatchItemSchema, distinct, kstIso } from '#core';
import { parseISO } from 'date-fns/parseISO';
import { and, eq } from 'drizzle-orm';
import * as v from 'valibot';
import { accounts } from '../../db/schema/accounts.js';
import { ENCODERS, chooseEncoding, isHeldByClient } from '../encodings.js';
import { ApiError } from '../errors.js';

// A device that drops out can at worst repeat a change whose reply it lost.
const REMEMBERED_DEVICES = 50;
const BODY_LIMIT = 256 * 1024;
// RFC 7240.
const PREFERS_MINIMAL = /\breturn\s*=\s*"?minimal\b/i;

const AnyInstant = v.pipe(
  v.string(),
  v.regex(/^[\d-]+T[\d:.]+(Z|[+-]\d\d(:?\d\d)?)$/, 'Expected an ISO 8601 instant with its offset'),
  v.transform((text) => parseISO(text).getTime()),
  v.check((instant) => instant >= 0 && instant < Date.UTC(9999), 'Expected a real time from 1970'),
  v.transform(kstIso),
);

// `userId` is dropped: the token alone says whose list this is.
const SentStar = v.object({
  ...v.omit(WatchItemSchema, ['userId']).entries,
  enabledEvents: v.pipe(WatchItemSchema.entries.enabledEvents, v.transform(distinct)),
  createdAt: AnyInstant,
});

const uniqueBy = (key) =>
  v.check(
    (stars) => distinct(stars.map((star) => star[key])).length === stars.length,
    `Expected each ${key} only once`,
  );

const SentList = v.pipe(
  v.array(SentStar, 'Expected an array of WatchItem records'),
  v.maxLength(MAX_STARS, `Expected at most ${MAX_STARS} stars`),
  uniqueBy('complexId'),
  uniqueBy('id'),
);

const SyncHeaders = v.pipe(
  v.object({
    // Checked by the routes, which have statuses of their own for these.
    'if-match': v.optional(v.string()),
    'if-none-match': v.optional(v.string()),
    prefer: v.optional(v.string()),
    'x-device-id': v.optional(RandomIdField),
    'x-outbox-number': v.optional(v.pipe(v.string(), v.regex(/^\d{1,12}$/, 'Expected a number'))),
  }),
  v.check(
    (headers) => Boolean(headers['x-device-id'] || !headers['x-outbox-number']),
    'X-Outbox-Number needs X-Device-Id',
  ),
);

/** A revision alone would come again in another account, and after a backup is restored. */
const listTag = ({ id, revision, stars }) =>
  `"${hash('sha1', JSON.stringify([id, revision, stars]), 'base64url')}"`;

const appliedFor = ({ devices }, deviceId) =>
  devices.find(({ id }) => id === deviceId)?.applied ?? 0;

const staleList = () =>
  new ApiError(412, 'list_changed', 'The list has changed. Read it again, and redo the change.');

function checkPrecondition({ headers, account }) {
  if (!headers['if-match']) {
    throw new ApiError(428, 'if_match_required', 'Send the ETag of GET /watch as If-Match.');
  }
  // A proxy that compresses the reply marks its ETag as weak.
  if (headers['if-match'].replace(/^W\//, '') !== listTag(account)) throw staleList();
}

function devicesAfter({ headers, account }) {
  const { 'x-device-id': id, 'x-outbox-number': number } = headers;
  if (!number) return account.devices;
  const applied = Math.max(Number(number), appliedFor(account, id));
  const others = account.devices.filter((device) => device.id !== id);
  return [{ id, applied }, ...others].slice(0, REMEMBERED_DEVICES);
}

const listOf = ({ id, stars }) => stars.map((star) => ({ ...star, userId: id }));

/** A writer that asks is spared its own list, unless the server changed anything in it. */
const needsNoList = ({ headers, sentList }, account) =>
  PREFERS_MINIMAL.test(headers.prefer) && isDeepStrictEqual(sentList, listOf(account));

async function sendList(request, reply, account) {
  const etag = listTag(account);
  reply.header('etag', etag);
  reply.header('x-outbox-applied', appliedFor(account, request.headers['x-device-id']));
  if (account.restoreMark) reply.header('x-restore-mark', account.restoreMark);
  if (request.method !== 'PUT' && isHeldByClient(request, etag)) return reply.code(304).send();
  if (request.method === 'PUT' && needsNoList(request, account)) {
    return reply.code(204).header('preference-applied', 'return=minimal').send();
  }

  const encoding = chooseEncoding(request);
  const body = await ENCODERS[encoding ?? 'identity'](JSON.stringify(listOf(account)));
  if (encoding) reply.header('content-encoding', encoding);
  return reply.type('application/json; charset=utf-8').send(body);
}

export async function watchListRoutes(app, { db, tokens }) {
  app.addHook('preHandler', async ({ session }, reply) => {
    const renewed = tokens.renewIfDue(session);
    if (renewed) reply.header('x-renewed-token', renewed);
  });

  app.get('/watch', { schema: { headers: SyncHeaders } }, (request, reply) =>
    sendList(request, reply, request.account),
  );

  app.decorateRequest('sentList', null);
  const replacing = {
    bodyLimit: BODY_LIMIT,
    schema: { headers: SyncHeaders, body: SentList },
    preValidation: async (request) => void (request.sentList = request.body),
  };
  app.put('/watch', replacing, async (request, reply) => {
    checkPrecondition(request);
    const { id, revision } = request.account;
    const [account] = await db
      .update(accounts)
      .set({ stars: request.body, revision: revision + 1, devices: devicesAfter(request) })
      .where(and(eq(accounts.id, id), eq(accounts.revision, revision)))
      .returning();
    if (!account) throw staleList();
    return sendList(request, reply, account);
  });
}
