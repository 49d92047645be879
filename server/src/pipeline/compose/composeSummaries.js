import { SUMMARY_CATEGORIES } from '#core';
import { overallRange } from '../read/facts/periods.js';

/** Each tab comes whole from the first layer that has it. `layers` are lists of `{category, items}`. */
export function composeSummaries(complexId, layers, periods) {
  const documents = overallRange(periods.filter(({ stage }) => stage === 'documents'));
  return SUMMARY_CATEGORIES.flatMap((category) => {
    const items = layers.flat().find((tab) => tab?.category === category)?.items ?? [];
    const range = category === 'documents' ? documents : null;
    if (items.length === 0 && !range) return [];
    return { complexId, category, items, docStart: range?.from ?? null, docEnd: range?.to ?? null };
  });
}
