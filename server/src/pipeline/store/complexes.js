import { and, eq, gte, isNull, or, sql } from 'drizzle-orm';
import { addDays } from '#core';
import { complexes } from '../../db/schema/content.js';
import { notices } from '../../db/schema/pipeline.js';

// A notice that never got dates is given up after this long.
export const UNDATED_LIFE_DAYS = 365;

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
