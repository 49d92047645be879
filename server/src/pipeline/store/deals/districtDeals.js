import { and, inArray } from 'drizzle-orm';
import { distinct, groupedBy, isInDong, retiredCodesCovering } from '#core';
import { dealMonths } from '../../../db/schema/market.js';
import { PRESALE_RIGHTS } from '../../read/deals/services.js';

const dealsIn = (rows) =>
  rows.flatMap(({ service, deals }) =>
    deals.map(([day, name, dong, areaM2, price, floor, buildYear = null]) => {
      const presale = service === PRESALE_RIGHTS;
      return { day, name, dong, areaM2, price, floor, presale, buildYear };
    }),
  );

// A month stored by 1.0 has no build years until it is read again.
const twinKey = ({ buildYear, ...deal }) => JSON.stringify(deal);

/** Leaves out one of `deals` for each twin in `others`. Look-alikes within a list are all real. */
function without(deals, others) {
  const twins = groupedBy(others, twinKey);
  return deals.filter((deal) => !twins.get(twinKey(deal))?.pop());
}

/** The stored deals of a sale's district, each once, whether under today's code or a retired one. */
export async function loadDistrictDeals(db, { needs, place }) {
  const among = (field) => inArray(dealMonths[field], distinct(needs.map((need) => need[field])));
  const rows = await db
    .select()
    .from(dealMonths)
    .where(and(among('service'), among('code')));
  const current = dealsIn(rows.filter(({ code }) => place.codes.includes(code)));
  const dongs = new Set(current.map(({ dong }) => dong));

  const retired = retiredCodesCovering(place.codes).flatMap(({ code, successors }) => {
    const deals = dealsIn(rows.filter((row) => row.code === code));
    // Of a district that was split, only the dongs known to be in this part count.
    const isWhole = successors.every((next) => place.codes.includes(next));
    return deals.filter((deal) => isWhole || dongs.has(deal.dong) || isInDong(deal, place.dong));
  });
  return retired.length > 0 ? [...current, ...without(retired, current)] : current;
}
