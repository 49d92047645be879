import { workOutMissPenalty } from '../schedule/index.js';

const NEVER_OWNED = ['publicRental', 'privateRental'];
const OF_OWNERS = ['residenceDuty', 'resaleBan'];

const inMonths = (years, page) => ({ months: Math.round(years * 12), page });

/**
 * The catches of an offer, as `{name, value}`. A value is `{percent}`, or `{months}` with 0 for
 * none, and has its `page`. It is null where nothing says. A tenant has no home to sell, so a
 * rental lists the two terms of owning only if they are printed.
 */
export function keyTerms(complex, terms) {
  const { payments, residenceDuty, resaleBan } = terms ?? {};
  const rewin = workOutMissPenalty(complex);
  const values = {
    downPayment: payments && { percent: payments.downPercent, page: payments.page },
    residenceDuty: residenceDuty && inMonths(residenceDuty.years, residenceDuty.page),
    resaleBan,
    rewinBan: rewin.years === null ? null : inMonths(rewin.years, rewin.page),
  };
  const applies = (name) => !NEVER_OWNED.includes(complex.offer) || !OF_OWNERS.includes(name);
  return Object.entries(values)
    .filter(([name, value]) => value || applies(name))
    .map(([name, value]) => ({ name, value: value ?? null }));
}
