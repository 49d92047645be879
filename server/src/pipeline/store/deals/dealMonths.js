// Keeps the stored district-months fresh, within the day's quota.
import { and, eq, lt } from 'drizzle-orm';
import pLimit from 'p-limit';
import { daysBetween, dealPeriod, groupedBy, monthOf, shiftMonth } from '#core';
import { dealMonths } from '../../../db/schema/market.js';
import { PortalError, QuotaError } from '../../read/portal/index.js';
import { upsert } from '../upsert.js';
import { nameOfMonth, readDealMonth } from '../../read/deals/services.js';

// A sale is reported within 30 days, so recent months grow daily. Older ones only lose the odd deal.
const RECENT_MONTHS = 2;
const OLDER_MONTHS_EVERY_DAYS = 7;
// The portal allows 30 calls a second.
const CALLS_AT_ONCE = 4;
const MOST_FAILURES_OF_A_SERVICE = 3;

const { service, code, month, listed, readOn } = dealMonths;

/** What is stored of each month, without its deals, by name. */
export async function readStoredMonths(db) {
  const rows = await db.select({ service, code, month, listed, readOn }).from(dealMonths);
  return new Map(rows.map((row) => [nameOfMonth(row), row]));
}

export const dropOldMonths = (db, today) =>
  db.delete(dealMonths).where(lt(month, monthOf(dealPeriod(today).periodStart)));

/** By name: the months never read, in the order needed, then those that have waited longest. */
export function dueMonths(needs, stored, today, { isForced }) {
  const firstRecent = shiftMonth(monthOf(today), -RECENT_MONTHS);
  const lastRead = (need) => stored.get(nameOfMonth(need))?.readOn ?? '';
  const isDue = (need) =>
    !lastRead(need) ||
    daysBetween(lastRead(need), today) >= (need.month >= firstRecent ? 1 : OLDER_MONTHS_EVERY_DAYS);
  const due = needs.filter((need) => isForced || isDue(need));
  due.sort((a, b) => lastRead(a).localeCompare(lastRead(b)));
  return new Map(due.map((need) => [nameOfMonth(need), need]));
}

/**
 * Reads and stores the `due` months, as far as the portal lets it. A service that runs out of
 * quota or keeps failing is left for the next import, and the others go on.
 */
export async function refreshMonths({ db, portal, report }, { due, stored, today }) {
  const outcome = { unread: new Set(due.keys()), rejected: [], warnings: [], errors: [] };
  const errorsOf = new Map();
  const hasGivenUp = (errors = []) =>
    errors.length >= MOST_FAILURES_OF_A_SERVICE || errors.some((one) => one instanceof QuotaError);

  async function readOne(need) {
    if (hasGivenUp(errorsOf.get(need.service))) return [];
    try {
      return { need, ...(await readDealMonth(portal, need)) };
    } catch (error) {
      if (!(error instanceof PortalError)) throw error;
      errorsOf.set(need.service, [...(errorsOf.get(need.service) ?? []), error]);
      outcome.errors.push(error);
      return [];
    }
  }

  async function store(reads) {
    const rows = [];
    for (const { need, rejected, ...read } of reads) {
      const { isRetired, ...key } = need;
      const before = stored.get(nameOfMonth(need))?.listed ?? 0;
      outcome.rejected.push(...rejected);
      // Cancelled deals stay listed, so a month cannot truly empty, unless it moved to a new code.
      if (read.listed === 0 && before > 0 && !isRetired) {
        outcome.warnings.push(`${nameOfMonth(need)} came back empty; its ${before} deals are kept`);
        const isThis = and(eq(service, key.service), eq(code, key.code), eq(month, key.month));
        await db.update(dealMonths).set({ readOn: today }).where(isThis);
      } else {
        rows.push({ ...key, ...read, readOn: today });
      }
      outcome.unread.delete(nameOfMonth(need));
    }
    await upsert(db, dealMonths, [service, code, month], rows);
  }

  const inTurn = pLimit(CALLS_AT_ONCE);
  const districts = groupedBy([...due.values()], (need) => `${need.service} ${need.code}`);
  for (const [index, needs] of [...districts.values()].entries()) {
    await store((await inTurn.map(needs, readOne)).flat());
    if (index % 20 === 19) report(`deals: ${due.size - outcome.unread.size} of ${due.size} months`);
  }
  return outcome;
}
