import { isNotNull } from 'drizzle-orm';
import { kstDay } from '#core';
import { complexes } from '../../db/schema/content.js';
import { announcements, sourceRuns } from '../../db/schema/pipeline.js';
import { isOpen } from '../store/complexes.js';
import { operatorSource } from './entries.js';
import { readEntryWarnings } from './entryWarnings.js';
import { readCallsBySource } from '../read/portal/quota.js';

async function readMissingAnnouncements(db, today) {
  const open = await db
    .select({ record: complexes.record })
    .from(complexes)
    .where(isOpen(today))
    .orderBy(complexes.lastDay, complexes.id);
  const read = await db
    .select({ id: announcements.complexId })
    .from(announcements)
    .where(isNotNull(announcements.findings));
  const readIds = new Set(read.map(({ id }) => id));
  return open
    .map((row) => row.record)
    .filter(
      ({ id, aliases, sample }) => !sample && ![id, ...aliases].some((each) => readIds.has(each)),
    )
    .map(({ id, name }) => ({ id, name }));
}

/** Each source's latest read, and the open complexes whose announcement has not been read. */
export async function readStatus({ db, now }) {
  const today = kstDay(now);
  const calls = await readCallsBySource(db, today);
  const ofEntries = await readEntryWarnings(db, now);
  const runs = await db.select().from(sourceRuns).orderBy(sourceRuns.name);
  return {
    sources: runs.map(({ readThrough, warnings, ...run }) => ({
      ...run,
      warnings: run.name === operatorSource.name ? [...warnings, ...ofEntries] : warnings,
      callsToday: calls.get(run.name) ?? 0,
    })),
    missingAnnouncements: await readMissingAnnouncements(db, today),
  };
}
