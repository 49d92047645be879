// The sales that need an estimate, and the district-months that each needs.
import { eq, sql } from 'drizzle-orm';
import { isForRent, locateAddress, saleSizes } from '#core';
import { complexes } from '../../../db/schema/content.js';
import { monthsNeeded, monthsUpTo } from '../../read/deals/months.js';
import { isOpen } from '../complexes.js';

/**
 * The complexes that have not ended, soonest first, or just `complexId`. `sales` can be compared,
 * `unmapped` could if their address were understood, and `others` are rentals or have no price.
 */
export async function loadSales(db, today, complexId) {
  const rows = await db
    .select({ complex: complexes.record, unitTypes: complexes.unitTypes })
    .from(complexes)
    .where(complexId ? eq(complexes.id, complexId) : isOpen(today))
    .orderBy(sql`${complexes.firstDay} < ${today}`, complexes.firstDay, complexes.id);

  const months = monthsUpTo(today);
  const found = { sales: [], unmapped: [], others: [] };
  for (const { complex, unitTypes } of rows) {
    const sizes = isForRent(complex) ? [] : saleSizes(unitTypes);
    // The district is a fallback: an operator can correct it, and some feeds give nothing more.
    const place =
      locateAddress(complex.address, complex.region) ??
      (complex.district && locateAddress(complex.district, complex.region));
    if (sizes.length === 0) found.others.push(complex);
    else if (!place) found.unmapped.push(complex);
    else found.sales.push({ complex, sizes, place, needs: monthsNeeded(complex, place, months) });
  }
  return found;
}
