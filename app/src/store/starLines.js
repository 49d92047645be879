import { withPayments } from '@aptcal/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectStarredTimelines } from './content';
import { selectAllProgress } from './preferences';
import { reusing } from './reusing';
import { selectAllTerms } from './terms';

const lineOf = reusing(withPayments, (timeline, { progress, terms }) => [
  timeline,
  progress,
  terms,
]);

/** The stars' timelines as the month draws them, with the user's own payment days. */
export const selectStarLines = createSelector(
  [selectStarredTimelines, selectAllProgress, selectAllTerms],
  (timelines, progress, terms) =>
    timelines.map((timeline) => {
      const { id } = timeline.complex;
      return lineOf(timeline, { progress: progress[id], terms: terms[id] });
    }),
);

/** Only those that have payment days. */
export const selectPayingLines = createSelector([selectStarLines], (lines) =>
  lines.filter(({ segments }) => segments.some(({ payment }) => payment)),
);
