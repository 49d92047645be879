// A session is one sign-in on one device. Its id is in every token that it is given, so signing
// out with any of them ends them all.
import { randomUUID } from 'node:crypto';
import { DAY } from '#core';
import jwt from '@fastify/jwt';
import { and, eq, notExists } from 'drizzle-orm';
import { accounts, endedSessions } from '../../db/schema/accounts.js';
import { ApiError } from '../errors.js';

const TOKEN_LIFE = 180 * DAY;
const RENEW_AFTER = DAY;

const notSignedIn = () =>
  new ApiError(401, 'not_signed_in', 'The token is missing or no longer valid. Sign in again.', {
    'www-authenticate': 'Bearer',
  });

export async function openTokens(app, { db, hash, clock }) {
  await app.register(jwt, {
    secret: hash('tokens'),
    sign: { algorithm: 'HS256', noTimestamp: true },
    // Expiry is checked below, by the server's one clock.
    verify: { algorithms: ['HS256'], ignoreExpiration: true },
  });
  const issue = (sub, sid) =>
    app.jwt.sign({ sub, sid, exp: Math.floor((clock() + TOKEN_LIFE) / 1000) });

  return {
    startSession: (userId) => issue(userId, randomUUID()),

    /** Resolves to `{session, account}`. Looking the account up is what ends a deleted one's tokens. */
    async authenticate(request) {
      const { sub, sid, exp } = await request.jwtVerify().catch(() => ({}));
      if (!(exp * 1000 > clock())) throw notSignedIn();
      // A token from release 1.0 has no session id, so its own claims stand for one.
      const session = { id: sid ?? hash('session', sub, exp), userId: sub, expiresAt: exp * 1000 };
      const ending = db.select().from(endedSessions).where(eq(endedSessions.id, session.id));
      const [account] = await db
        .select()
        .from(accounts)
        .where(and(eq(accounts.id, sub), notExists(ending)));
      if (!account) throw notSignedIn();
      return { session, account };
    },

    /** The earlier token stays good, since the reply that carries the new one may be lost. */
    renewIfDue: ({ id, userId, expiresAt }) =>
      expiresAt - clock() <= TOKEN_LIFE - RENEW_AFTER ? issue(userId, id) : null,

    /** The extra day covers a renewal that is under way, on a replica whose clock is ahead. */
    endSession: ({ id }, within = db) =>
      within
        .insert(endedSessions)
        .values({ id, expiresAt: clock() + TOKEN_LIFE + DAY })
        .onConflictDoNothing(),
  };
}
