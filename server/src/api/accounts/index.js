import { eq } from 'drizzle-orm';
import { accounts } from '../../db/schema/accounts.js';
import { chooseDelivery } from './codeDelivery.js';
import { openKeyedHash } from './keys.js';
import { signInRoutes } from './signIn.js';
import { notSignedIn, openTokens } from './tokens.js';
import { watchListRoutes } from './watchList.js';

/** No route here takes a user id: each acts on the account that the token names. */
async function signedInRoutes(app, { db, tokens }) {
  app.decorateRequest('account', null);
  // Before the body is read. Looking the account up is what ends a deleted account's tokens.
  app.addHook('onRequest', async (request) => {
    const userId = await tokens.verifyUserId(request);
    [request.account] = await db.select().from(accounts).where(eq(accounts.id, userId));
    if (!request.account) throw notSignedIn();
  });

  await app.register(watchListRoutes, { db });
  // Many clients mark every request as JSON, and Fastify would refuse the empty body.
  const onRequest = async ({ raw }) => void delete raw.headers['content-type'];
  app.delete('/account', { onRequest }, async ({ account }, reply) => {
    await db.delete(accounts).where(eq(accounts.id, account.id));
    return reply.code(204).send();
  });
}

export async function accountRoutes(app, { db, clock, settings, sendSms }) {
  const hash = await openKeyedHash(db);
  const tokens = await openTokens(app, { secret: hash('tokens'), clock });
  const delivery = chooseDelivery({ settings, clock, sendSms });

  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await app.register(signInRoutes, { db, clock, hash, delivery, tokens });
  await app.register(signedInRoutes, { db, tokens });
}
