// The sales that need an estimate, and the district-months that each needs.
import { eq, sql } from 'drizzle-orm';
import {
  dealPeriod,
  isForRent,
  locateAddress,
  pickMainSale,
  monthOf,
  retiredCodesCovering,
  shiftMonth,
} from '#core';
import { complexes } from '../../../db/schema/content.js';
import { isOpen } from '../complexes.js';
import { servicesFor } from '../../read/deals/services.js';

function monthsUpTo(today) {
  const months = [monthOf(dealPeriod(today).periodStart)];
  while (months.at(-1) < monthOf(today)) months.push(shiftMonth(months.at(-1), 1));
  return months;
}

/** Whether past months move to a district's new code is not known, so both are asked. */
function monthsNeeded(complex, { codes }, months) {
  const everyCode = [...codes.map((code) => ({ code })), ...retiredCodesCovering(codes)];
  return servicesFor(complex).flatMap((service) =>
    everyCode.flatMap(({ code, retiredIn }) =>
      months
        .filter((month) => !retiredIn || month <= retiredIn)
        .map((month) => ({ service, code, month, isRetired: Boolean(retiredIn) })),
    ),
  );
}

/**
 * The complexes that have not ended, soonest first, or just `complexId`. `sales` can be compared,
 * `unmapped` could if their address were understood, and `others` are rentals or have no price.
 */
export async function readSales({ db, complexId }, today) {
  const rows = await db
    .select({ complex: complexes.record, unitTypes: complexes.unitTypes })
    .from(complexes)
    .where(complexId ? eq(complexes.id, complexId) : isOpen(today))
    .orderBy(sql`${complexes.firstDay} < ${today}`, complexes.firstDay, complexes.id);

  const months = monthsUpTo(today);
  const found = { sales: [], unmapped: [], others: [] };
  for (const { complex, unitTypes } of rows) {
    const sale = !isForRent(complex) && pickMainSale(unitTypes);
    // The district is a fallback: an operator can correct it, and some feeds give nothing more.
    const place =
      locateAddress(complex.address, complex.region) ??
      (complex.district && locateAddress(complex.district, complex.region));
    if (!sale) found.others.push(complex);
    else if (!place) found.unmapped.push(complex);
    else found.sales.push({ complex, sale, place, needs: monthsNeeded(complex, place, months) });
  }
  return found;
}
