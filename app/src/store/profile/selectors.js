import { choosesOnlyRentals, createJudge, lastClosing, sortOutEligible } from '@aptcal/core';
import { createSelector } from '@reduxjs/toolkit';
import { createLatestSelector } from '../createLatestSelector';
import { selectFilters } from '../preferences';
import { selectMatching, selectUnknown } from '../searches/filtered';
import { selectProfile } from './profileSlice';

/** See `createJudge`. Null with no profile. */
export const selectJudge = createSelector(
  [selectProfile],
  (profile) => profile && createJudge(profile),
);

/** The filter needs a profile to mean anything. */
export const selectIsEligibleOnly = (state) =>
  selectFilters(state).eligibleOnly && selectProfile(state) !== null;

export const selectLastClosing = createLatestSelector(
  [selectMatching, (state, now) => now],
  lastClosing,
);

/** `(state, now)`: see `sortOutEligible`. It needs a profile, and follows the other filters. */
export const selectEligible = createLatestSelector(
  [selectMatching, selectJudge, selectLastClosing],
  sortOutEligible,
);

export const selectShowsMaybes = (state) =>
  selectFilters(state).showMaybes ||
  (choosesOnlyRentals(selectFilters(state)) && !state.profile.foldsRentalMaybes);

const shownOf = (state, { passing, withMaybes }) =>
  selectShowsMaybes(state) ? withMaybes : passing;

export const selectVisibleTimelines = (state, now) =>
  selectIsEligibleOnly(state)
    ? shownOf(state, selectEligible(state, now))
    : selectMatching(state, now);

const selectEligibleUnknown = createLatestSelector(
  [selectUnknown, selectJudge, (state, now) => now],
  sortOutEligible,
);

/** `(state, now)`: those that would be visible but for an unknown price or size. */
export const selectUnknownTimelines = (state, now) =>
  selectIsEligibleOnly(state)
    ? shownOf(state, selectEligibleUnknown(state, now))
    : selectUnknown(state, now);
