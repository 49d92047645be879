import { eq, sql } from 'drizzle-orm';
import { kstDay } from '#core';
import { complexes } from '../../db/schema/content.js';
import { noticeResults } from '../../db/schema/market.js';
import { notices } from '../../db/schema/pipeline.js';
import { publishDetails } from '../publish/publishDetails.js';
import { sumOf } from '../read/facts/cells.js';
import { pastResultsOf } from '../compose/composePastResults.js';
import { refreshResults } from '../store/results.js';

const FIELDS = ['name', 'region', 'district', 'offer', 'noticeDate'];

async function readComplexes(db, today) {
  const { lines, units, applicants } = noticeResults;
  const results = await db
    .select({ id: notices.complexId, lines, units, applicants })
    .from(noticeResults)
    .innerJoin(notices, eq(notices.id, noticeResults.noticeId))
    .where(sql`${lines} <> '[]'::jsonb`)
    .orderBy(notices.id);
  const resultOf = new Map(results.map(({ id, ...result }) => [id, result]));
  const columns = FIELDS.map((field) => [field, sql`${complexes.record}->>${field}::text`]);
  const rows = await db
    .select({ id: complexes.id, ...Object.fromEntries(columns) })
    .from(complexes);
  return rows.map((row) => ({
    ...row,
    year: Number((row.noticeDate ?? today).slice(0, 4)),
    result: resultOf.get(row.id),
  }));
}

/** Reads 청약홈's competition rates and cut-offs, and publishes every complex's past results. */
export const resultsSource = {
  name: 'results',
  async read(context) {
    const today = kstDay(context.now);
    const { errors, ...outcome } = await refreshResults(context, today);
    const all = await readComplexes(context.db, today);
    await publishDetails(
      context.db,
      'past-results',
      pastResultsOf(all),
      context.complexesPerTransaction,
    );
    if (errors.length > 0) throw errors[0];
    return { rows: sumOf(all.map(({ result }) => result?.lines.length)), ...outcome };
  },
};
