import BigNumber from 'bignumber.js';

export const midpointOf = (low, high) => new BigNumber(low).plus(high).dividedBy(2).toNumber();

/** Null for no values. */
export function medianOf(values) {
  if (values.length === 0) return null;
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return midpointOf(sorted[Math.floor(middle)], sorted[Math.ceil(middle)]);
}
