import { groupedBy, kstDay } from '#core';
import { describeDisagreements } from '../compose/entryStages.js';
import { mergeNotices } from '../compose/mergeNotices.js';
import { loadEntries } from '../store/entries.js';
import { loadComplexNotices } from '../store/notices/loadNotices.js';

/** What the operator should look at in the entries that are in force. */
export async function findEntryWarnings(db, now) {
  const rows = await loadEntries(db, kstDay(now));
  const warnings = rows
    .filter(({ publishedId }) => !publishedId)
    .map(({ id }) => `${id}: no feed has this id yet, so its entry has no effect`);
  const live = rows.filter(({ publishedId, isLive }) => publishedId && isLive);
  for (const [id, entries] of groupedBy(live, ({ publishedId }) => publishedId)) {
    const own = await loadComplexNotices(db, id);
    const found =
      entries.length > 1
        ? [`only one of the entries ${entries.map((each) => each.id).join(', ')} is in force`]
        : describeDisagreements(
            entries[0].entry.stages ?? {},
            own.length > 0 ? mergeNotices(own).periods : [],
          );
    warnings.push(...found.map((text) => `${id}: ${text}`));
  }
  return warnings;
}
