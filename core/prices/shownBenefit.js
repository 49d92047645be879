// What the app says of a sale's price: an estimate, or why there is none.
import { fromBenchmarks } from './benchmarks.js';
import { partialSaleKind } from './saleKinds.js';
import { sizeOf } from './sizes.js';

// Deals are reported in 만 원, so anything finer would be false precision.
const MANWON = 10_000;

/** `{direction, gap}`: whether the sale is `below`, `above` or `level`, and by how much. */
export function gainInWords(estimatedGain) {
  const gap = Math.round(Math.abs(estimatedGain) / MANWON) * MANWON;
  return { gap, direction: gap === 0 ? 'level' : estimatedGain < 0 ? 'below' : 'above' };
}

function missingReason({ salePriceMin }, hasEnded) {
  if (salePriceMin === null) return 'noPrice';
  return hasEnded ? 'ended' : 'unread';
}

/**
 * `{reason, comparison, size}` for the size of `unitType`, or else the main one. `reason` is null
 * with an estimate, one of NO_ESTIMATE_REASONS, `ended` (before any was made), or `tooFew`.
 */
export function shownBenefit({ complex, comparisons, benchmarks, unitType, hasEnded }) {
  const [served] = comparisons;
  const isUnread = !served || served.reason === 'unread';
  const comparison = isUnread ? fromBenchmarks(benchmarks) : served;
  const reason =
    partialSaleKind(complex) ?? (comparison ? comparison.reason : missingReason(complex, hasEnded));
  if (reason) return { reason };
  const size = comparison.sizes.find(
    ({ saleAreaM2 }) => !unitType || sizeOf(saleAreaM2) === sizeOf(unitType.areaM2),
  );
  if (!size) return { reason: isUnread ? missingReason(complex, hasEnded) : 'noPrice' };
  return { reason: size.estimatedGain === null ? 'tooFew' : null, comparison, size };
}
