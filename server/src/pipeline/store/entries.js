// Entries are kept in the database, so a mistake, or a replica without the file, takes nothing away.
import { eq, sql } from 'drizzle-orm';
import { complexes } from '../../db/schema/content.js';
import { manualEntries, notices } from '../../db/schema/pipeline.js';
import { hasNotEnded } from './complexes.js';
import { upsert } from './queries.js';

/** A null `entry` is one that the operator has withdrawn. */
export const storeEntry = (tx, { id, entry }) =>
  entry
    ? upsert(tx, manualEntries, manualEntries.complexId, [{ complexId: id, entry }])
    : tx.delete(manualEntries).where(eq(manualEntries.complexId, id));

/** Every stored entry, with the `publishedId` of its complex, if there is one. */
export function loadEntries(db, today) {
  const complexId = sql`coalesce(${notices.complexId}, ${manualEntries.complexId})`;
  return db
    .select({
      id: manualEntries.complexId,
      entry: manualEntries.entry,
      publishedId: complexes.id,
      isLive: sql`${hasNotEnded(today)}`,
    })
    .from(manualEntries)
    .leftJoin(notices, eq(notices.id, manualEntries.complexId))
    .leftJoin(complexes, eq(complexes.id, complexId))
    .orderBy(manualEntries.complexId);
}
