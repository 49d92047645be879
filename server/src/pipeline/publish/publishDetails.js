import { isDeepStrictEqual } from 'node:util';
import { and, eq, inArray } from 'drizzle-orm';
import { inBatches } from '../../batches.js';
import { raiseContentVersion } from '../../db/contentVersion.js';
import { details } from '../../db/schema/content.js';
import { upserting, writeTogether } from '../store/queries.js';

/**
 * The statements that give the complexes `ids` the records of `recordsOf(kind, id)`, for each of
 * the `kinds`. There are none if nothing has changed.
 */
export async function planDetails(db, kinds, ids, recordsOf) {
  const rows = await db
    .select()
    .from(details)
    .where(and(inArray(details.kind, kinds), inArray(details.complexId, ids)));
  const keyOf = ({ kind, complexId }) => `${kind} ${complexId}`;
  const stored = new Map(rows.map((row) => [keyOf(row), row.records]));
  const changed = kinds
    .flatMap((kind) => ids.map((id) => ({ kind, complexId: id, records: recordsOf(kind, id) })))
    .filter((row) => !isDeepStrictEqual(row.records, stored.get(keyOf(row)) ?? []));

  const filled = changed.filter(({ records }) => records.length > 0);
  const emptied = changed.filter(({ records }) => records.length === 0);
  return [
    ...emptied.map(({ kind, complexId }) =>
      db.delete(details).where(and(eq(details.kind, kind), eq(details.complexId, complexId))),
    ),
    // Another import may be writing the same rows.
    ...upserting(details, [details.complexId, details.kind], filled),
  ];
}

/**
 * Publishes one kind of detail from a Map of complex id to records, writing only what changed.
 * An empty array withdraws a complex's records. Complexes not in the Map keep theirs.
 */
export async function publishDetails(db, kind, recordsByComplexId, batchSize) {
  for (const ids of inBatches([...recordsByComplexId.keys()], batchSize)) {
    const writes = await planDetails(db, [kind], ids, (_, id) => recordsByComplexId.get(id));
    if (writes.length > 0) await writeTogether(db, [...writes, raiseContentVersion(db)]);
  }
}
