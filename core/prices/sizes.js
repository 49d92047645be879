import { groupedBy } from '../collections.js';
import { midpointOf } from './median.js';

/** 84A and 84B are one size. */
export const sizeOf = (areaM2) => Math.floor(areaM2);

const unitsIn = (types) => types.reduce((sum, { units }) => sum + (units ?? 0), 0);
const mostUnitsFirst = (groups) =>
  groups.sort((a, b) => unitsIn(b) - unitsIn(a) || a[0].areaM2 - b[0].areaM2);

function toSize(types) {
  const [[{ areaM2 }]] = mostUnitsFirst(types.map((type) => [type]));
  const prices = types.map(({ price }) => price);
  const salePrice = Math.round(midpointOf(Math.min(...prices), Math.max(...prices)));
  return { saleAreaM2: areaM2, salePrice };
}

/**
 * Each priced size with the midpoint price of its own types, the one with the most units first.
 * The type that is largest in number gives a size its exact area.
 */
export function saleSizes(unitTypes) {
  const priced = unitTypes.filter(({ areaM2, price }) => areaM2 > 0 && price > 0);
  const bySize = groupedBy(priced, ({ areaM2 }) => sizeOf(areaM2));
  return mostUnitsFirst([...bySize.values()]).map(toSize);
}
