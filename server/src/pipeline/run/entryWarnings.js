import { eq, sql } from 'drizzle-orm';
import { groupedBy, kstDay } from '#core';
import { complexes } from '../../db/schema/content.js';
import { manualEntries, notices } from '../../db/schema/pipeline.js';
import { mergeNotices } from '../compose/mergeNotices.js';
import { isHoursOnly } from '../compose/entryStages.js';
import { hasNotEnded } from '../store/complexes.js';
import { envelopeOf } from '../read/facts/periods.js';

/** The entry wins, so a feed that has since been corrected would otherwise go unnoticed. */
function disagreements(stages, periods) {
  return Object.entries(stages).flatMap(([stage, given]) => {
    const fed = envelopeOf(periods.filter((period) => period.stage === stage));
    if (isHoursOnly(given)) return fed ? [] : `schedule.${stage} has hours but no known dates`;
    const own = envelopeOf(given);
    if (!fed || !own || (fed.from === own.from && fed.to === own.to)) return [];
    return `schedule.${stage} overrides the feed, which says ${fed.from} to ${fed.to}`;
  });
}

/** What the operator should look at in the entries that are in force. */
export async function readEntryWarnings(db, now) {
  const complexId = sql`coalesce(${notices.complexId}, ${manualEntries.complexId})`;
  const rows = await db
    .select({
      id: manualEntries.complexId,
      entry: manualEntries.entry,
      publishedId: complexes.id,
      isLive: sql`${hasNotEnded(kstDay(now))}`,
    })
    .from(manualEntries)
    .leftJoin(notices, eq(notices.id, manualEntries.complexId))
    .leftJoin(complexes, eq(complexes.id, complexId))
    .orderBy(manualEntries.complexId);

  const warnings = rows
    .filter(({ publishedId }) => !publishedId)
    .map(({ id }) => `${id}: no feed has this id yet, so its entry has no effect`);
  const live = rows.filter(({ publishedId, isLive }) => publishedId && isLive);
  for (const [id, entries] of groupedBy(live, ({ publishedId }) => publishedId)) {
    const own = await db.select().from(notices).where(eq(notices.complexId, id));
    const found =
      entries.length > 1
        ? [`only one of the entries ${entries.map((each) => each.id).join(', ')} is in force`]
        : disagreements(
            entries[0].entry.stages ?? {},
            own.length > 0 ? mergeNotices(own).periods : [],
          );
    warnings.push(...found.map((text) => `${id}: ${text}`));
  }
  return warnings;
}
