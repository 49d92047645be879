import { eq } from 'drizzle-orm';
import { groupedBy } from '#core';
import { complexes } from '../../../db/schema/content.js';
import { notices } from '../../../db/schema/pipeline.js';
import { hasNotEnded, isOpen } from '../complexes.js';
import { selectInPages } from '../queries.js';
import { versionsByFeed } from './versions.js';

/** What is stored of each of a feed's notices, without its facts. */
export async function loadFeedNotices(db, source, today) {
  const { id, complexId, clues, listed, lastReadAt } = notices;
  const rows = await selectInPages(
    db,
    id,
    (inPage) => db.select({ id, complexId, clues, listed, lastReadAt }).from(notices).where(inPage),
    eq(notices.source, source),
  );
  const live = await db.select({ id: complexes.id }).from(complexes).where(hasNotEnded(today));
  const liveIds = new Set(live.map((row) => row.id));
  return rows.map(({ clues: { state, noticeDate, listEntry, closingDays = [] }, ...row }) => ({
    ...row,
    isLive: liveIds.has(row.complexId),
    state,
    noticeDate,
    listEntry,
    closingDays,
  }));
}

/**
 * For each open complex, or just `onlyId`, the newest notice that links to its announcement.
 * The soonest to end come first.
 */
export async function loadLinkingNotices(db, today, onlyId) {
  const { id, complexId, clues, facts } = notices;
  const rows = await db
    .select({ id, complexId, clues, facts })
    .from(notices)
    .innerJoin(complexes, eq(complexes.id, complexId))
    .where(onlyId ? eq(complexes.id, onlyId) : isOpen(today))
    .orderBy(complexes.lastDay, complexes.id);
  return [...groupedBy(rows, (row) => row.complexId).values()].flatMap((ofComplex) => {
    const linked = versionsByFeed(ofComplex).flatMap(([newest]) =>
      newest.facts.pdf ? newest : [],
    );
    // 청약홈 lets its files be fetched, and LH is known not to.
    return linked.find((notice) => notice.facts.pdf.page) ?? linked[0] ?? [];
  });
}
