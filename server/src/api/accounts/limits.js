import { DAY, HOUR, MINUTE } from '#core';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { endedSessions, signInCodes, signInCounts } from '../../db/schema/accounts.js';
import { ApiError } from '../errors.js';

export const RESEND_AFTER = MINUTE;

// An address has more room than a number, because a carrier puts many phones behind one.
const LIMITS = {
  send: {
    number: [
      { most: 1, within: RESEND_AFTER },
      { most: 5, within: HOUR },
      { most: 10, within: DAY },
    ],
    address: [
      { most: 30, within: HOUR },
      { most: 100, within: DAY },
    ],
    // Its `most` is the operator's setting.
    everyone: [{ within: DAY }],
  },
  try: {
    number: [
      { most: 5, within: 10 * MINUTE },
      { most: 20, within: DAY },
    ],
    address: [{ most: 60, within: HOUR }],
  },
};

const REFUSALS = {
  send: ['too_many_codes', 'Too many codes were asked for.'],
  try: ['too_many_tries', 'Too many codes were tried.'],
};

/** One IPv6 customer holds a whole /64. */
export function toCustomerNetwork(address) {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.kind() === 'ipv4' ? parsed.toString() : parsed.parts.slice(0, 4).join(':');
}

/** Always in the order of LIMITS, so that two requests never lock rows in opposite orders. */
const countersFor = (action, subjects) =>
  Object.entries(LIMITS[action])
    .filter(([kind]) => subjects[kind])
    .flatMap(([kind, limits]) =>
      limits.map((limit) => ({
        ...limit,
        kind,
        key: `${action} ${limit.within} ${subjects[kind]}`,
      })),
    );

/**
 * Counts one `send` or `try` against each of `subjects`, or throws a 429 and counts nothing, so
 * that refused requests cannot use up the daily cap. A window opens with its first request.
 * `dailyCap` is `{most, onReached(reopensAt)}`, for a request that counts against everyone.
 */
export function spend(db, action, subjects, now, dailyCap) {
  const counters = countersFor(action, subjects);
  const { count, expiresAt } = signInCounts;
  const ifLapsed = (fresh, running) =>
    sql`case when ${expiresAt} <= ${now} then ${fresh} else ${running} end`;

  return db.transaction(async (tx) => {
    const rows = await tx
      .insert(signInCounts)
      .values(counters.map(({ key, within }) => ({ key, count: 1, expiresAt: now + within })))
      .onConflictDoUpdate({
        target: signInCounts.key,
        set: {
          count: ifLapsed(sql`1`, sql`${count} + 1`),
          expiresAt: ifLapsed(sql`excluded.expires_at`, expiresAt),
        },
      })
      .returning();
    const full = counters
      .map((counter) => ({ ...counter, ...rows.find(({ key }) => key === counter.key) }))
      .filter((counter) => counter.count > (counter.most ?? dailyCap.most));
    if (!full.length) return;
    const ofEveryone = full.find(({ kind }) => kind === 'everyone');
    if (ofEveryone) dailyCap.onReached(ofEveryone.expiresAt);
    const seconds = Math.ceil((Math.max(...full.map((row) => row.expiresAt)) - now) / 1000);
    const [code, cause] = REFUSALS[action];
    throw new ApiError(429, code, `${cause} Try again in ${seconds} seconds.`, {
      'retry-after': seconds,
    });
  });
}

/** Skips rows that another request is using, so it neither waits nor deadlocks. */
const deleteUnlocked = (db, table, key, condition) =>
  db
    .delete(table)
    .where(
      inArray(
        key,
        db.select({ key }).from(table).where(condition).for('update', { skipLocked: true }),
      ),
    );

/** The right code clears the tries, and the wait for a new code: a second device may be next. */
export function forgive(db, number) {
  const wait = countersFor('send', { number }).find(({ within }) => within === RESEND_AFTER);
  const keys = [wait, ...countersFor('try', { number })].map(({ key }) => key);
  return deleteUnlocked(db, signInCounts, signInCounts.key, inArray(signInCounts.key, keys));
}

export async function deleteLapsed(db, now) {
  for (const [table, key] of [
    [signInCounts, signInCounts.key],
    [signInCodes, signInCodes.codeHash],
    [endedSessions, endedSessions.id],
  ]) {
    await deleteUnlocked(db, table, key, lte(table.expiresAt, now));
  }
}

/** Only the codes that expire by `expiresBy`, if it is given. */
export function deleteCodes(db, number, expiresBy) {
  const { phoneHash, codeHash, expiresAt } = signInCodes;
  const condition = and(eq(phoneHash, number), expiresBy && lte(expiresAt, expiresBy));
  return deleteUnlocked(db, signInCodes, codeHash, condition);
}
