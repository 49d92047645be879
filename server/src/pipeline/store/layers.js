import { and, eq } from 'drizzle-orm';
import { groupedBy } from '#core';
import { findings, manualEntries, notices } from '../../db/schema/pipeline.js';
import { isManualId } from '../read/operator/entry.js';
import { selectAmong } from './queries.js';

const byComplex = (rows) => groupedBy(rows, ({ complexId }) => complexId);

/**
 * `{id, notices, announcements, entry}` for each id that is a complex. An announcement or an entry
 * may be filed under any of its ids, and `entryId` says which. `noticeRows` stand in for the stored.
 */
export async function loadLayers(db, ids, noticeRows) {
  noticeRows ??= await selectAmong(db, notices.complexId, ids);
  const allIds = [...ids, ...noticeRows.map(({ id }) => id)];
  const noticesById = byComplex(noticeRows);
  const findingsById = byComplex(await selectAmong(db, findings.complexId, allIds));
  const entriesById = byComplex(await selectAmong(db, manualEntries.complexId, allIds));

  return ids.flatMap((id) => {
    const own = noticesById.get(id) ?? [];
    const names = [id, ...own.map((notice) => notice.id).sort()];
    const [{ entry, complexId: entryId, standing: entryStanding } = {}] = names.flatMap(
      (name) => entriesById.get(name) ?? [],
    );
    const announcements = names
      .flatMap((name) => findingsById.get(name) ?? [])
      .filter(({ content }) => content)
      .map(({ content, ...row }) => ({ ...row, findings: content }));
    const exists = own.length > 0 || (entry && isManualId(id));
    return exists ? { id, notices: own, announcements, entry, entryId, entryStanding } : [];
  });
}

/** The statements that store how the operator's `entries` and `files` stand against the issuer's word. */
export const storingStandings = (db, { entries, files }) => [
  ...entries.map(({ complexId, standing }) =>
    db.update(manualEntries).set({ standing }).where(eq(manualEntries.complexId, complexId)),
  ),
  ...files.map(({ complexId, standing }) =>
    db
      .update(findings)
      .set({ standing })
      .where(and(eq(findings.complexId, complexId), eq(findings.origin, 'folder'))),
  ),
];
