import { canStillApply } from '../eligibility/index.js';
import { entryPrice } from './filters.js';

// The lowest comes first. A gain is the price less that of nearby deals.
const RANKS = {
  newest: ({ noticeDate }) => noticeDate && -Date.parse(noticeDate),
  price: entryPrice,
  benefit: ({ id }, gains) => gains[id],
};

export const SORT_ORDERS = ['deadline', ...Object.keys(RANKS)];

/**
 * Sorts timelines that are in order of deadline by another of SORT_ORDERS. What can no longer be
 * applied for comes after what can, and within each, those without the figure come last.
 */
export function sortTimelines(timelines, order, { now, gains = {} }) {
  if (!RANKS[order]) return timelines;
  return timelines
    .map((timeline) => ({
      timeline,
      isClosed: Number(Boolean(timeline.days) && !canStillApply(timeline, now)),
      rank: RANKS[order](timeline.complex, gains) ?? Number.MAX_SAFE_INTEGER,
    }))
    .sort((a, b) => a.isClosed - b.isClosed || a.rank - b.rank)
    .map(({ timeline }) => timeline);
}
