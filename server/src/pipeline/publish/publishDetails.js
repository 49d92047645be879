import { isDeepStrictEqual } from 'node:util';
import { and, eq, inArray } from 'drizzle-orm';
import { raiseContentVersion } from '../../db/contentVersion.js';
import { details } from '../../db/schema/content.js';
import { inBatches } from '../../batches.js';
import { upsert } from '../store/queries.js';

/**
 * Publishes one kind of detail from a Map of complex id to records, writing only what changed.
 * An empty array withdraws a complex's records. Complexes not in the Map keep theirs.
 */
export async function publishDetails(db, kind, recordsByComplexId, batchSize) {
  const among = (ids) => and(eq(details.kind, kind), inArray(details.complexId, ids));

  for (const ids of inBatches([...recordsByComplexId.keys()], batchSize)) {
    const rows = await db.select().from(details).where(among(ids));
    const stored = new Map(rows.map(({ complexId, records }) => [complexId, records]));
    const changed = ids
      .map((complexId) => ({ kind, complexId, records: recordsByComplexId.get(complexId) }))
      .filter(({ complexId, records }) => !isDeepStrictEqual(records, stored.get(complexId) ?? []));
    if (changed.length === 0) continue;

    const filled = changed.filter(({ records }) => records.length > 0);
    const emptied = changed.flatMap(({ complexId, records }) => (records.length ? [] : complexId));
    await db.transaction(async (tx) => {
      if (emptied.length > 0) await tx.delete(details).where(among(emptied));
      // Another import may be writing the same rows.
      await upsert(tx, details, [details.complexId, details.kind], filled);
      await raiseContentVersion(tx);
    });
  }
}
