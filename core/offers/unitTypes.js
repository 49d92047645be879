import { specialSuppliesOf } from '../eligibility/supplies.js';
import { saleSizes } from '../prices/index.js';

const M2_PER_PYEONG = 400 / 121;

export const inPyeong = (areaM2) => Math.round(areaM2 / M2_PER_PYEONG);

/** Types of two estates can share a name, and one estate can list a name at two sizes. */
export const unitTypeKey = ({ estate, name, areaM2 }) => [estate, name, areaM2].join('|');

/** The type that a page opens on: the commonest of the size that the header's estimate is for. */
export function usualUnitType(unitTypes) {
  const area = saleSizes(unitTypes)[0]?.saleAreaM2;
  const candidates = unitTypes.filter(({ areaM2, price }) => !area || (areaM2 === area && price));
  return candidates.sort((a, b) => b.units - a.units)[0] ?? null;
}

/** A type's special supply as `[group, count]`, largest first, without the groups that have none. */
export const specialGroupsOf = (unitType) =>
  specialSuppliesOf(unitType)
    .map((group) => [group, unitType.specialUnits[group]])
    .sort((a, b) => b[1] - a[1]);

export const specialUnitsOf = (unitType) =>
  specialGroupsOf(unitType).reduce((sum, [, count]) => sum + count, 0);

const PRICE_BASES = { applyhome: 'highest', lh: 'average' };

/** What a type's price is: 청약홈's `highest`, LH's `average`, or elsewhere just a `price`. */
export const priceBasis = ({ id }) => PRICE_BASES[id.split('-')[0]] ?? 'price';

/**
 * What a table of types can show. `money` is the price's basis, `rent` or null. `counts` leaves
 * out what no type has: some feeds give only a total.
 */
export function unitTypeColumns(complex, unitTypes) {
  const has = (field) => unitTypes.some((type) => type[field] > 0);
  const rentColumn = has('deposit') || has('monthlyRent') ? 'rent' : null;
  const isSplit = unitTypes.some((type) => specialUnitsOf(type) > 0);
  return {
    money: has('price') ? priceBasis(complex) : rentColumn,
    counts: isSplit ? ['general', 'special'] : has('units') ? ['total'] : [],
  };
}
