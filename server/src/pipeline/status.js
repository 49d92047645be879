import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { kstDay } from '#core';
import { complexes } from '../db/schema/content.js';
import { announcements, manualEntries, notices, sourceRuns } from '../db/schema/pipeline.js';
import { hasNotEnded } from './notices/lookUp.js';
import { operatorSource } from './operator/index.js';
import { readCallsBySource } from './portal/quota.js';

async function readMissingAnnouncements(db, today) {
  const { record } = complexes;
  const open = await db
    .select({ record })
    .from(complexes)
    .where(and(hasNotEnded(today), sql`${record}->>'status' <> 'cancelled'`))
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

/** An entry for a notice that has not arrived waits for it. It may also be a mistyped id. */
export async function readWaitingEntries(db) {
  const rows = await db
    .select({ id: manualEntries.complexId })
    .from(manualEntries)
    .leftJoin(notices, eq(notices.id, manualEntries.complexId))
    .leftJoin(complexes, eq(complexes.id, manualEntries.complexId))
    .where(sql`${notices.id} is null and ${complexes.id} is null`);
  return rows.map(({ id }) => `${id}: no feed has this id yet, so its entry has no effect`);
}

/** Each source's latest read, and the open complexes whose announcement has not been read. */
export async function readStatus({ db, now }) {
  const today = kstDay(now);
  const calls = await readCallsBySource(db, today);
  const waiting = await readWaitingEntries(db);
  const runs = await db.select().from(sourceRuns).orderBy(sourceRuns.name);
  return {
    sources: runs.map(({ readThrough, warnings, ...run }) => ({
      ...run,
      warnings: run.name === operatorSource.name ? [...warnings, ...waiting] : warnings,
      callsToday: calls.get(run.name) ?? 0,
    })),
    missingAnnouncements: await readMissingAnnouncements(db, today),
  };
}
