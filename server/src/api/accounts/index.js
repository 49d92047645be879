import { eq } from 'drizzle-orm';
import { deletionMarkOf } from '../../db/restoredAccounts.js';
import { accounts } from '../../db/schema/accounts.js';
import { databaseUnavailable } from '../errors.js';
import { chooseDelivery } from './codeDelivery.js';
import { openKeyedHash } from './keys.js';
import { signInRoutes } from './signIn.js';
import { openTokens } from './tokens.js';
import { watchListRoutes } from './watchList.js';

// Many clients mark every request as JSON, and Fastify would refuse the empty body. Others mark an
// empty POST as a form.
async function bodilessRoutes(app, { db, tokens }) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer', bodyLimit: 1024 }, async () => undefined);

  app.post('/auth/sign-out', async ({ session }, reply) => {
    await tokens.endSession(session);
    return reply.code(204).send();
  });
  app.delete('/account', async ({ account }, reply) => {
    await db.transaction(async (tx) => {
      await tx.delete(accounts).where(eq(accounts.id, account.id));
      await tokens.endSession({ id: deletionMarkOf(account.id) }, tx);
    });
    return reply.code(204).send();
  });
}

/** No route here takes a user id: each acts on the account that the token names. */
async function signedInRoutes(app, { db, tokens }) {
  app.decorateRequest('account', null);
  app.decorateRequest('session', null);
  // Before the body is read.
  app.addHook('onRequest', async (request) => {
    Object.assign(request, await tokens.authenticate(request));
  });
  await app.register(watchListRoutes, { db, tokens });
  await app.register(bodilessRoutes, { db, tokens });
}

export async function accountRoutes(app, { db, content, clock, settings, metrics, sendSms }) {
  const hash = await openKeyedHash(db);
  const tokens = await openTokens(app, { db, hash, clock });
  const delivery = chooseDelivery({ settings, clock, log: app.log, sendSms });

  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    // A frozen database would make each request wait for a time-out of its own.
    if (content.database === 'unreachable') throw databaseUnavailable();
  });
  await app.register(signInRoutes, { db, clock, settings, metrics, hash, delivery, tokens });
  await app.register(signedInRoutes, { db, tokens });
}
