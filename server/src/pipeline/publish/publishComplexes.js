import { isDeepStrictEqual } from 'node:util';
import { inArray } from 'drizzle-orm';
import { groupedBy } from '#core';
import { raiseContentVersion } from '../../db/contentVersion.js';
import { complexes, details } from '../../db/schema/content.js';
import { announcements, manualEntries, notices } from '../../db/schema/pipeline.js';
import { composeComplex } from '../compose/composeComplex.js';
import { publishDetails } from './publishDetails.js';
import { upsert } from '../store/upsert.js';

export const isManualId = (id) => id.startsWith('manual-');

const rowsWith = (tx, column, values) =>
  tx.select().from(column.table).where(inArray(column, values));

/** The layers of each id that is a complex. A PDF or an entry may be filed under any of its ids. */
export async function readLayers(tx, ids) {
  const noticeRows = await rowsWith(tx, notices.complexId, ids);
  const allIds = [...ids, ...noticeRows.map(({ id }) => id)];
  const byComplex = (rows) => groupedBy(rows, ({ complexId }) => complexId);
  const noticesOf = byComplex(noticeRows);
  const pdfsOf = byComplex(await rowsWith(tx, announcements.complexId, allIds));
  const entriesOf = byComplex(await rowsWith(tx, manualEntries.complexId, allIds));

  return ids.flatMap((id) => {
    const own = noticesOf.get(id) ?? [];
    const names = [id, ...own.map((notice) => notice.id).sort()];
    const entry = names.flatMap((name) => entriesOf.get(name) ?? [])[0]?.entry;
    const pdfs = names.flatMap((name) => pdfsOf.get(name) ?? []).filter(({ findings }) => findings);
    const exists = own.length > 0 || (entry && isManualId(id));
    return exists ? { id, notices: own, pdfs, entry } : [];
  });
}

/** The row to write, or none if the stored one says the same. */
function changedRow({ summaries, scoreTables, ...row }, stored) {
  if (!stored) return { ...row, revision: 1 };
  const { revision, ...old } = stored;
  const record = { ...row.record, updatedAt: old.record.updatedAt };
  if (isDeepStrictEqual({ ...row, record }, old)) return [];
  const isSameEvent =
    record.status === old.record.status && isDeepStrictEqual(row.schedule, old.schedule);
  return { ...row, revision: isSameEvent ? revision : revision + 1 };
}

/**
 * Runs `changeLayers(tx)` and publishes the complexes afresh, in one transaction, so that no
 * half-imported complex is ever served. An id that is no longer a complex is withdrawn.
 * Call it within `context.inTurn`.
 */
export const publishComplexes = ({ db, now, isSample }, ids, changeLayers) =>
  db.transaction(async (tx) => {
    await changeLayers(tx);
    const composed = (await readLayers(tx, ids)).map((layers) =>
      composeComplex({ ...layers, now, isSample }),
    );
    const stored = new Map((await rowsWith(tx, complexes.id, ids)).map((row) => [row.id, row]));
    const changed = composed.flatMap((row) => changedRow(row, stored.get(row.id)));
    const dropped = [...stored.keys()].filter((id) => !composed.some((row) => row.id === id));

    await upsert(tx, complexes, complexes.id, changed);
    if (dropped.length > 0) {
      await tx.delete(complexes).where(inArray(complexes.id, dropped));
      await tx.delete(details).where(inArray(details.complexId, dropped));
    }
    if (changed.length + dropped.length > 0) await raiseContentVersion(tx);
    const recordsOf = (field) => new Map(composed.map((row) => [row.id, row[field]]));
    await publishDetails(tx, 'summaries', recordsOf('summaries'), ids.length);
    await publishDetails(tx, 'score-tables', recordsOf('scoreTables'), ids.length);
  });
