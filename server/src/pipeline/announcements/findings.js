import { layoutOf } from './page/layout.js';
import { findPeriods } from './periods/findPeriods.js';

export function findingsOf(drawings) {
  const blocks = layoutOf(drawings);
  return {
    periods: findPeriods(blocks),
    rewin: null,
    residence: null,
    summaries: [],
    scoreTables: [],
  };
}
