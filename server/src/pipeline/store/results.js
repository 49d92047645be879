// Brings the stored results of 청약홈's notices up to date.
import { and, eq, gte, inArray, isNull, lt, lte, or, sql } from 'drizzle-orm';
import { groupedBy } from '#core';
import { complexes } from '../../db/schema/content.js';
import { noticeResults } from '../../db/schema/market.js';
import { notices } from '../../db/schema/pipeline.js';
import { PortalError } from '../read/portal/index.js';
import { textOf } from '../read/facts/cells.js';
import { upsert } from './upsert.js';
import { noticeResultOf } from '../read/results/noticeResult.js';
import { RESULT_TABLES } from '../read/results/tables.js';

// The portal lags 청약홈's own site, so a notice is asked about daily until well after its end.
const SETTLING_DAYS = 30;
// The largest table takes some 55 calls when read whole.
const MOST_NOTICES_READ_SINGLY = 40;

const numberOfNotice = ({ id }) => id.slice('applyhome-'.length);

function readDueNotices({ db, complexId }, today) {
  const { readOn, lines } = noticeResults;
  const isUnsettled = gte(sql`${complexes.lastDay} + ${sql.raw(String(SETTLING_DAYS))}`, readOn);
  const isDue = and(
    lte(complexes.firstDay, today),
    or(isNull(readOn), and(lt(readOn, today), isUnsettled)),
  );
  return db
    .select({ id: notices.id, source: notices.source, hasLines: sql`${lines} <> '[]'::jsonb` })
    .from(notices)
    .innerJoin(complexes, eq(complexes.id, notices.complexId))
    .leftJoin(noticeResults, eq(noticeResults.noticeId, notices.id))
    .where(
      and(
        inArray(notices.source, Object.keys(RESULT_TABLES)),
        complexId ? eq(complexes.id, complexId) : isDue,
      ),
    );
}

async function readTable(portal, operation, numbers) {
  const read = (conditions) =>
    portal.odcloudRows(`ApplyhomeInfoCmpetRtSvc/v1/${operation}`, conditions);
  const pages = [];
  if (numbers.length > MOST_NOTICES_READ_SINGLY) pages.push(await read());
  else for (const number of numbers) pages.push(await read({ 'HOUSE_MANAGE_NO::EQ': number }));
  return groupedBy(pages.flat(), (row) => textOf(row?.HOUSE_MANAGE_NO));
}

async function refreshKind({ db, portal }, due, today, outcome) {
  const tables = [];
  for (const [operation, readRow] of Object.entries(RESULT_TABLES[due[0].source])) {
    tables.push([readRow, await readTable(portal, operation, due.map(numberOfNotice))]);
  }
  const results = [];
  for (const notice of due) {
    const own = tables.map(([readRow, rows]) => [readRow, rows.get(numberOfNotice(notice)) ?? []]);
    try {
      const result = noticeResultOf(own);
      if (result.lines.length > 0 || !notice.hasLines) {
        results.push({ noticeId: notice.id, ...result, readOn: today });
      } else {
        outcome.warnings.push(
          `${notice.id}: its results came back empty; the stored ones are kept`,
        );
      }
    } catch (error) {
      outcome.rejected.push({ id: notice.id, reason: error.message });
    }
  }
  await upsert(db, noticeResults, noticeResults.noticeId, results);
}

/** Resolves to `{rejected, warnings, errors}`. One kind of notice failing does not stop the rest. */
export async function refreshResults(context, today) {
  const outcome = { rejected: [], warnings: [], errors: [] };
  const due = await readDueNotices(context, today);
  for (const sameKind of groupedBy(due, ({ source }) => source).values()) {
    try {
      await refreshKind(context, sameKind, today, outcome);
    } catch (error) {
      if (!(error instanceof PortalError)) throw error;
      outcome.errors.push(error);
    }
  }
  return outcome;
}
