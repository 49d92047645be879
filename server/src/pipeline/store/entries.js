// Entries are kept in the database, so a mistake, or a replica without the file, takes nothing away.
import { eq, sql } from 'drizzle-orm';
import { complexes } from '../../db/schema/content.js';
import { manualEntries, notices } from '../../db/schema/pipeline.js';
import { isManualId } from '../read/operator/entry.js';
import { hasNotEnded } from './complexes.js';
import { upsert } from './queries.js';

const write = (tx, id, entry) =>
  upsert(tx, manualEntries, manualEntries.complexId, [{ complexId: id, entry }]);

/** An added complex stays, as no longer listed: if it vanished, its stars would not be told. */
async function withdraw(tx, id) {
  const isThis = eq(manualEntries.complexId, id);
  if (!isManualId(id)) return tx.delete(manualEntries).where(isThis);
  const [{ entry } = {}] = await tx.select().from(manualEntries).where(isThis);
  if (!entry || entry.fields.status === 'cancelled') return;
  return write(tx, id, { ...entry, fields: { ...entry.fields, status: 'unlisted' } });
}

/** A null `entry` is one that the operator has withdrawn. */
export const storeEntry = (tx, { id, entry }) => (entry ? write(tx, id, entry) : withdraw(tx, id));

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
