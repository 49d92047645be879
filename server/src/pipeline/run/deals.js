import { compareWithDeals, groupedBy, kstDay } from '#core';
import { PortalError } from '../read/portal/index.js';
import { publishDetails } from '../publish/publishDetails.js';
import { readDistrictDeals } from '../store/deals/districtDeals.js';
import {
  dropOldMonths,
  dueMonths,
  readStoredMonths,
  refreshMonths,
} from '../store/deals/dealMonths.js';
import { readSales } from '../store/deals/sales.js';
import { nameOfMonth, servicesFor } from '../read/deals/services.js';
import { silentDistrictWarnings } from '../read/deals/silentDistricts.js';

const SOURCE = '국토교통부 실거래가';
const SAMPLE_SOURCE = '예시 자료 (sample)';

const unmappedWarning = ({ id, address }) =>
  `${id} gets no price estimate: ${address ? `no district was found in "${address}"` : 'it has no address'}`;

async function publishBenchmarks(db, sales, today) {
  const marketOf = ({ complex, place }) => [servicesFor(complex), place.codes, place.dong].join();
  const records = new Map();
  for (const neighbours of groupedBy(sales, marketOf).values()) {
    const deals = await readDistrictDeals(db, neighbours[0]);
    for (const sale of neighbours) {
      const source = sale.complex.sample ? SAMPLE_SOURCE : SOURCE;
      records.set(sale.complex.id, compareWithDeals({ ...sale, deals, source, today }));
    }
  }
  await publishDetails(db, 'benchmarks', records);
}

/** Reads the deals that live sales need, and publishes each sale's price benefit. */
export const dealsSource = {
  name: 'deals',
  async read(context) {
    const { db, now, complexId } = context;
    const today = kstDay(now);
    const { sales, unmapped, others } = await readSales(context, today);
    const needs = sales.flatMap((sale) => sale.needs);

    await dropOldMonths(db, today);
    const before = await readStoredMonths(db);
    const due = dueMonths(needs, before, today, { isForced: Boolean(complexId) });
    const read = await refreshMonths(context, { due, stored: before, today });

    // A sale with any month unread keeps its last estimate, which carries its own date.
    const isWhole = (sale) => !sale.needs.some((need) => read.unread.has(nameOfMonth(need)));
    await publishBenchmarks(db, sales.filter(isWhole), today);
    await publishDetails(
      db,
      'benchmarks',
      new Map([...unmapped, ...others].map(({ id }) => [id, []])),
    );
    if (read.errors.length > 0) {
      const left = `${read.unread.size} of ${due.size} district-months are left`;
      throw new PortalError(`${read.errors[0].message} (${left})`);
    }

    const stored = await readStoredMonths(db);
    return {
      rows: [...stored.values()].reduce((sum, { listed }) => sum + listed, 0),
      rejected: read.rejected,
      warnings: [
        ...unmapped.map(unmappedWarning),
        ...read.warnings,
        ...silentDistrictWarnings(needs, stored, today),
      ],
    };
  },
};
