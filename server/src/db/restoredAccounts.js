// What a restore must not take back.
import { randomUUID } from 'node:crypto';
import { inArray, sql } from 'drizzle-orm';
import { inBatches } from '../batches.js';
import { accounts, endedSessions } from './schema/accounts.js';

const ROWS_AT_ONCE = 1000;

/** What a deleted account leaves among the ended sessions, in place of its id. */
export const deletionMarkOf = (id) => sql`encode(sha256(convert_to(${id}::text, 'UTF8')), 'hex')`;

export const readEndedSessions = (db) => db.select().from(endedSessions);

/**
 * Ends again the sessions and accounts that had `ended` in the replaced database. The mark tells
 * each device that a star which its list now lacks was lost, and not removed.
 */
export async function settleRestoredAccounts(db, ended) {
  for (const rows of inBatches(ended, ROWS_AT_ONCE)) {
    await db.insert(endedSessions).values(rows).onConflictDoNothing();
  }
  const endedIds = db.select({ id: endedSessions.id }).from(endedSessions);
  await db.delete(accounts).where(inArray(deletionMarkOf(accounts.id), endedIds));
  await db.update(accounts).set({ restoreMark: randomUUID() });
}
