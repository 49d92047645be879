import { describeTiming, placeName, priceRange, sizeRange, stageLabel } from '../words/index.js';
import { nextApplication } from './newNotices.js';

/** `{timing, facts}`: when a new complex takes applications as seen from `asOf`, and what it is. */
export function describeNotice(words, timeline, asOf) {
  const { complex } = timeline;
  const next = nextApplication(timeline, asOf);
  const facts = [
    placeName(words, complex),
    sizeRange(complex),
    priceRange(words, complex, { isShort: true }),
  ];
  return {
    timing: next
      ? `${stageLabel(words, next, complex)}: ${describeTiming(words, next, asOf).sentence}`
      : words.t('schedule.noDates'),
    facts: facts.filter(Boolean).join(' · '),
  };
}
