// A retired district code still answers with success, and no rows. Only the silence gives it away.
import { addDays, groupedBy, medianOf, monthOf } from '#core';
import { APARTMENTS, nameOfMonth } from './services.js';

const BUSY_MONTH = 20;
// By then a busy district has reported some of a month's deals.
const REPORTING_DAYS = 14;

export function silentDistrictWarnings(needs, stored, today) {
  const lastMonth = monthOf(addDays(today, -REPORTING_DAYS));
  const watched = needs.filter((need) => need.service === APARTMENTS && !need.isRetired);
  const names = new Set(watched.filter(({ month }) => month <= lastMonth).map(nameOfMonth));
  const months = [...names].sort().flatMap((name) => stored.get(name) ?? []);

  const warnings = [];
  const neverAny = [];
  for (const [code, own] of groupedBy(months, (row) => row.code)) {
    const withDeals = own.filter(({ listed }) => listed > 0);
    const firstSilent = own.find(({ month }) => month > withDeals.at(-1)?.month)?.month;
    const usual = medianOf(withDeals.map(({ listed }) => listed));
    if (withDeals.length === 0) neverAny.push(code);
    else if (firstSilent && usual >= BUSY_MONTH) {
      warnings.push(
        `District ${code} usually has ${Math.round(usual)} deals a month, but none since ${firstSilent}. Its code may be retired`,
      );
    }
  }
  if (neverAny.length > 0) {
    warnings.push(
      `No apartment deals in the last 12 months under the codes ${neverAny.join(', ')}`,
    );
  }
  return warnings;
}
