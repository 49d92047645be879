import { outlineOf } from './document/outline.js';
import { layoutOf } from './page/layout.js';
import { findPeriods } from './periods/findPeriods.js';

export function findingsOf(drawings) {
  const nodes = outlineOf(layoutOf(drawings));
  return {
    periods: findPeriods(nodes),
    rewin: null,
    residence: null,
    summaries: [],
    scoreTables: [],
  };
}
