import { groupedBy } from '#core';
import { findings, manualEntries, notices } from '../../db/schema/pipeline.js';
import { isManualId } from '../read/operator/entry.js';
import { selectAmong } from './queries.js';

const byComplex = (rows) => groupedBy(rows, ({ complexId }) => complexId);

/**
 * `{id, notices, announcements, entry}` for each id that is a complex. An announcement or an entry
 * may be filed under any of its ids.
 */
export async function loadLayers(db, ids) {
  const noticeRows = await selectAmong(db, notices.complexId, ids);
  const allIds = [...ids, ...noticeRows.map(({ id }) => id)];
  const noticesById = byComplex(noticeRows);
  const findingsById = byComplex(await selectAmong(db, findings.complexId, allIds));
  const entriesById = byComplex(await selectAmong(db, manualEntries.complexId, allIds));

  return ids.flatMap((id) => {
    const own = noticesById.get(id) ?? [];
    const names = [id, ...own.map((notice) => notice.id).sort()];
    const entry = names.flatMap((name) => entriesById.get(name) ?? [])[0]?.entry;
    const announcements = names
      .flatMap((name) => findingsById.get(name) ?? [])
      .filter(({ content }) => content)
      .map(({ complexId, origin, content }) => ({ complexId, origin, findings: content }));
    const exists = own.length > 0 || (entry && isManualId(id));
    return exists ? { id, notices: own, announcements, entry } : [];
  });
}
