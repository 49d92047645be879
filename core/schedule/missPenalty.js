import { UNKNOWN } from '../records/index.js';

const NO_RESTRICTION = ['random', 'officetel', 'privateRental', 'publicRental'];

/** The years of 재당첨 제한 that the notice's flags give (Art. 54), or null if they can't say. */
function yearsByFlags(offer, { speculationZone, adjustmentZone, priceCapped }) {
  if (offer === UNKNOWN) return null;
  if (speculationZone) return 10;
  // A price cap restricts a 무순위 winner only inside a regulated area.
  const capCounts = offer !== 'unranked' || adjustmentZone;
  if (priceCapped && capCounts) return 10;
  if (speculationZone === null || adjustmentZone === null) return null;
  if (priceCapped === null && capCounts) return null;
  if (adjustmentZone) return 7;
  // These get 1, 3 or 5 years by their size and area.
  return offer === 'convertibleRental' ? null : 0;
}

/**
 * What missing the contract costs beyond the home, which is always lost.
 * - `kind`: `restricted`, `unknown` (it may restrict), or `none`.
 * - `years` of 재당첨 제한: 0 for none, null if unknown. `page` is set when they were printed.
 */
export function workOutMissPenalty({ offer, rules }) {
  const printed = rules.rewinYears;
  if (NO_RESTRICTION.includes(offer) && !printed) {
    return { kind: 'none', years: 0, page: null, accountSpent: false, priorityBarred: false };
  }
  const years = printed ?? yearsByFlags(offer, rules);
  const accountSpent = offer === 'ranked' || offer === 'convertibleRental';
  // A 재공급 winner is always recorded, whatever the area.
  const priorityBarred = accountSpent || years > 0 || offer === 'remaining';
  return {
    kind: priorityBarred ? 'restricted' : years === null ? 'unknown' : 'none',
    years,
    page: printed === null ? null : rules.rewinPage,
    accountSpent,
    priorityBarred,
  };
}
