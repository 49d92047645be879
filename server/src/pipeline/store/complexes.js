// Which complexes exist and are still running, which decides what is worth reading.
import { and, eq, gte, isNull, or, sql } from 'drizzle-orm';
import { addDays } from '#core';
import { UNDATED_LIFE_DAYS, complexes } from '../../db/schema/content.js';
import { notices } from '../../db/schema/pipeline.js';

/** The condition that a row of `complexes` has not ended. */
export const hasNotEnded = (today) =>
  or(
    gte(complexes.lastDay, today),
    and(
      isNull(complexes.lastDay),
      sql`coalesce(${complexes.record}->>'noticeDate', ${today}) >= ${addDays(today, -UNDATED_LIFE_DAYS)}`,
    ),
  );

/** The condition that it has neither ended nor been cancelled. */
export const isOpen = (today) =>
  and(hasNotEnded(today), sql`${complexes.record}->>'status' <> 'cancelled'`);

/** The id under which a notice is published. An id that no feed knows is its own. */
export async function resolveComplexId(db, id) {
  const [row] = await db.select({ id: notices.complexId }).from(notices).where(eq(notices.id, id));
  return row?.id ?? id;
}

export const isPublished = async (db, id) => (await db.$count(complexes, eq(complexes.id, id))) > 0;
