import { kstDay } from '#core';
import { publishBenchmarks, publishReasons } from '../publish/publishBenchmarks.js';
import { readDistricts } from '../read/deals/index.js';
import { dueMonths } from '../read/deals/months.js';
import { nameOfMonth } from '../read/deals/services.js';
import { silentDistrictWarnings } from '../read/deals/silentDistricts.js';
import { PortalError } from '../read/portal/index.js';
import { dropOldMonths, loadMonths, storeMonths } from '../store/deals/dealMonths.js';
import { loadSales } from '../store/deals/sales.js';

const unmappedWarning = ({ id, address }) =>
  `${id} gets no price estimate: ${address ? `no district was found in "${address}"` : 'it has no address'}`;

async function refreshMonths({ db, portal, report }, { due, stored, today }) {
  const outcome = { unread: new Set(due.keys()), rejected: [], warnings: [], errors: [] };
  let districts = 0;
  for await (const { months, errors } of readDistricts(portal, [...due.values()])) {
    outcome.errors.push(...errors);
    outcome.rejected.push(...months.flatMap(({ rejected }) => rejected));
    outcome.warnings.push(...(await storeMonths(db, months, { stored, today })));
    for (const { need } of months) outcome.unread.delete(nameOfMonth(need));
    if (++districts % 20 === 0)
      report(`deals: ${due.size - outcome.unread.size} of ${due.size} months`);
  }
  return outcome;
}

/** Reads the deals that live sales need, and publishes each sale's price benefit. */
export const dealsSource = {
  name: 'deals',
  async run(context) {
    const { db, now, complexId } = context;
    const today = kstDay(now);
    const { sales, unmapped, others } = await loadSales(db, today, complexId);
    const needs = sales.flatMap((sale) => sale.needs);

    await publishReasons(db, { sales, unmapped, others });
    await dropOldMonths(db, today);
    const before = await loadMonths(db);
    const due = dueMonths(needs, before, today, { isForced: Boolean(complexId) });
    const read = await refreshMonths(context, { due, stored: before, today });

    // A sale with any month unread keeps its last estimate, which carries its own date.
    const isWhole = (sale) => !sale.needs.some((need) => read.unread.has(nameOfMonth(need)));
    await publishBenchmarks(db, sales.filter(isWhole), today);
    if (read.errors.length > 0) {
      const left = `${read.unread.size} of ${due.size} district-months are left`;
      throw new PortalError(`${read.errors[0].message} (${left})`);
    }

    const stored = await loadMonths(db);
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
