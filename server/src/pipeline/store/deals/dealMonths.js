import { and, eq, lt } from 'drizzle-orm';
import { dealPeriod, monthOf } from '#core';
import { dealMonths } from '../../../db/schema/market.js';
import { nameOfMonth } from '../../read/deals/services.js';
import { upsert } from '../queries.js';

const { service, code, month, listed, readOn } = dealMonths;

/** What is stored of each month, without its deals, by name. */
export async function loadMonths(db) {
  const rows = await db.select({ service, code, month, listed, readOn }).from(dealMonths);
  return new Map(rows.map((row) => [nameOfMonth(row), row]));
}

export const dropOldMonths = (db, today) =>
  db.delete(dealMonths).where(lt(month, monthOf(dealPeriod(today).periodStart)));

/** Replaces the `stored` months with those that were read, and resolves to its warnings. */
export async function storeMonths(db, months, { stored, today }) {
  const [rows, warnings] = [[], []];
  for (const { need, rejected, ...read } of months) {
    const { isRetired, ...key } = need;
    const before = stored.get(nameOfMonth(need))?.listed ?? 0;
    // Cancelled deals stay listed, so a month cannot truly empty, unless it moved to a new code.
    if (read.listed === 0 && before > 0 && !isRetired) {
      warnings.push(`${nameOfMonth(need)} came back empty; its ${before} deals are kept`);
      const isThis = and(eq(service, key.service), eq(code, key.code), eq(month, key.month));
      await db.update(dealMonths).set({ readOn: today }).where(isThis);
    } else {
      rows.push({ ...key, ...read, readOn: today });
    }
  }
  await upsert(db, dealMonths, [service, code, month], rows);
  return warnings;
}
