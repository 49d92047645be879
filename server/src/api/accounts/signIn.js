import { randomInt, randomUUID } from 'node:crypto';
import { CODE_LENGTH, CodeField, MINUTE, PhoneField, kstIso } from '#core';
import { and, eq, gt } from 'drizzle-orm';
import * as v from 'valibot';
import { accounts, signInCodes } from '../../db/schema/accounts.js';
import { ApiError } from '../errors.js';
import {
  RESEND_AFTER,
  deleteCodes,
  deleteLapsed,
  forgive,
  toCustomerNetwork,
  spend,
} from './limits.js';

const CODE_LIFE = 5 * MINUTE;

const taking = (fields) => ({ bodyLimit: 1024, schema: { body: v.object(fields) } });

const randomCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

// One answer for both, so that it never tells whether a number is signing in.
const wrongCode = () => new ApiError(400, 'wrong_code', 'The code is wrong or has expired.');

const noDelivery = () =>
  new ApiError(
    503,
    'sign_in_unavailable',
    'Sign-in is off, because this server has no SMS_WEBHOOK_URL. Everything else works.',
  );

async function accountIdFor(db, phoneHash) {
  const [{ id }] = await db
    .insert(accounts)
    .values({ id: randomUUID(), phoneHash })
    .onConflictDoUpdate({ target: accounts.phoneHash, set: { phoneHash } })
    .returning({ id: accounts.id });
  return id;
}

/** Every refusal is counted, and the first of each day's is logged. */
function dailyCapOf(most, log, metrics) {
  let loggedFor;
  function onReached(reopensAt) {
    metrics?.countCode('over_daily_limit');
    if (loggedFor === reopensAt) return;
    loggedFor = reopensAt;
    log.error(
      `Nobody can get a sign-in code until ${kstIso(reopensAt)}, because the day's ${most} ` +
        'have been sent. Raise SMS_DAILY_LIMIT if the demand is real.',
    );
  }
  return { most, onReached };
}

export async function signInRoutes(app, { db, clock, settings, metrics, hash, delivery, tokens }) {
  const dailyCap = dailyCapOf(settings.smsDailyLimit, app.log, metrics);
  const hashCaller = ({ body, ip }) => ({
    number: hash('number', body.phone),
    address: hash('address', toCustomerNetwork(ip)),
  });

  app.addHook('preHandler', async () => {
    if (!delivery) throw noDelivery();
    await deleteLapsed(db, clock());
  });

  app.post('/auth/code', taking({ phone: PhoneField }), async (request) => {
    const { number, address } = hashCaller(request);
    // A failed send still counts: a hook that timed out may have sent the text.
    await spend(db, 'send', { number, address, everyone: 'everyone' }, clock(), dailyCap);
    const code = randomCode();
    const expiresAt = clock() + CODE_LIFE;
    await db
      .insert(signInCodes)
      .values({ phoneHash: number, codeHash: hash('code', number, code), expiresAt })
      .onConflictDoUpdate({ target: signInCodes.codeHash, set: { expiresAt } });
    try {
      await delivery.deliver(request.body.phone, code);
    } catch (error) {
      metrics?.countCode('failed');
      throw error;
    }
    metrics?.countCode('sent');
    // Only now: after a failure, the user may hold either the new code or an earlier one.
    await deleteCodes(db, number, expiresAt - 1);
    return { resendAfterSeconds: RESEND_AFTER / 1000, isOnConsole: delivery.isOnConsole };
  });

  app.post('/auth/verify', taking({ phone: PhoneField, code: CodeField }), async (request) => {
    const { number, address } = hashCaller(request);
    const isLive = and(eq(signInCodes.phoneHash, number), gt(signInCodes.expiresAt, clock()));
    const hasCode = (await db.$count(signInCodes, isLive)) > 0;
    // Counted before comparing, so that guesses sent together cannot outrun the limit. With no
    // code there is nothing to guess, and counting would only let a stranger lock the number.
    await spend(db, 'try', { number: hasCode && number, address }, clock());
    if (!hasCode) throw wrongCode();

    const isRight = eq(signInCodes.codeHash, hash('code', number, request.body.code));
    const used = await db.delete(signInCodes).where(and(isLive, isRight)).returning();
    if (!used.length) throw wrongCode();
    await deleteCodes(db, number);
    await forgive(db, number);
    const userId = await accountIdFor(db, number);
    return { token: tokens.startSession(userId), userId };
  });
}
