// The competition rates and cut-offs of 청약홈's notices.
import { and, eq, gte, inArray, isNull, lt, lte, or, sql } from 'drizzle-orm';
import { complexes } from '../../db/schema/content.js';
import { noticeResults } from '../../db/schema/market.js';
import { notices } from '../../db/schema/pipeline.js';
import { RESULT_TABLES } from '../read/results/tables.js';
import { selectInPages, upsert } from './queries.js';

// The portal lags 청약홈's own site, so a notice is asked about daily until well after its end.
const SETTLING_DAYS = 30;
const FIELDS = ['name', 'region', 'district', 'offer', 'noticeDate'];

/** The notices whose results are due to be read, or just those of `complexId`. */
export function loadDueNotices(db, today, complexId) {
  const { readOn, lines } = noticeResults;
  const isUnsettled = gte(sql`${complexes.lastDay} + ${sql.raw(String(SETTLING_DAYS))}`, readOn);
  const isDue = and(
    lte(complexes.firstDay, today),
    or(isNull(readOn), and(lt(readOn, today), isUnsettled)),
  );
  const selectWhere = (condition) =>
    db
      .select({ id: notices.id, source: notices.source, storedLines: lines })
      .from(notices)
      .innerJoin(complexes, eq(complexes.id, notices.complexId))
      .leftJoin(noticeResults, eq(noticeResults.noticeId, notices.id))
      .where(and(inArray(notices.source, Object.keys(RESULT_TABLES)), condition));
  if (complexId) return selectWhere(eq(complexes.id, complexId));
  return selectInPages(db, notices.id, (inPage) => selectWhere(and(inPage, isDue)));
}

/** Stores the `result` of each due notice, and resolves to its warnings. */
export async function storeResults(db, read, today) {
  // Special supply comes from a table of its own, so either part can come back empty.
  const partsOf = (lines) => lines.map(([, supplyType]) => supplyType === 'special');
  const hasEmptied = ({ result, storedLines }) =>
    partsOf(storedLines ?? []).some((part) => !partsOf(result.lines).includes(part));
  const rows = read
    .filter((notice) => !hasEmptied(notice))
    .map(({ id, result }) => ({ noticeId: id, ...result, readOn: today }));
  await upsert(db, noticeResults, noticeResults.noticeId, rows);
  return read
    .filter(hasEmptied)
    .map(({ id }) => `${id}: its results came back empty; the stored ones are kept`);
}

/** Every complex, with its `year` and, if it has one, its `result`. */
export async function loadComplexResults(db, today) {
  const { lines, units, applicants } = noticeResults;
  const results = await selectInPages(db, noticeResults.noticeId, (inPage) =>
    db
      .select({ id: notices.complexId, lines, units, applicants })
      .from(noticeResults)
      .innerJoin(notices, eq(notices.id, noticeResults.noticeId))
      .where(and(inPage, sql`${lines} <> '[]'::jsonb`))
      .orderBy(noticeResults.noticeId),
  );
  const resultsById = new Map(results.map(({ id, ...result }) => [id, result]));
  const columns = FIELDS.map((field) => [field, sql`${complexes.record}->>${field}::text`]);
  const rows = await selectInPages(db, complexes.id, (inPage) =>
    db
      .select({ id: complexes.id, ...Object.fromEntries(columns) })
      .from(complexes)
      .where(inPage),
  );
  return rows.map((row) => ({
    ...row,
    year: Number((row.noticeDate ?? today).slice(0, 4)),
    result: resultsById.get(row.id),
  }));
}
