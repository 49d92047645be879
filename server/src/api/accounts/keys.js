import { createHmac, randomBytes } from 'node:crypto';
import { accountSecret } from '../../db/schema/accounts.js';

/**
 * Resolves to `hash(purpose, ...parts)`, keyed by the database's own secret. Replicas that start
 * together agree on it, because only the first insert takes.
 */
export async function openKeyedHash(db) {
  // A later start writes nothing, so that it succeeds on a full disk.
  if (!(await db.$count(accountSecret))) {
    await db
      .insert(accountSecret)
      .values({ id: 1, secret: randomBytes(32).toString('base64url') })
      .onConflictDoNothing();
  }
  const [{ secret }] = await db.select().from(accountSecret);
  return (...parts) =>
    createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
