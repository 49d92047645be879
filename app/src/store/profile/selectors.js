import {
  choosesOnlyRentals,
  createJudge,
  lastClosing,
  matchesFilters,
  mostTellingAnswer,
  soonestFirst,
  sortOutEligible,
  toAnswers,
} from '@aptcal/core';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectTimelines } from '../content';
import { selectFilters } from '../preferences';
import { selectDraft, selectProfile } from './profileSlice';

// The default memory would keep a result for every minute that has passed.
const createLatestSelector = (inputs, compute) =>
  createSelector(inputs, compute, { memoize: lruMemoize, argsMemoize: lruMemoize });

/** What the check's fields hold. */
export const selectAnswers = createSelector([selectProfile, selectDraft], (profile, draft) => ({
  ...toAnswers(profile),
  ...draft,
}));

export function selectHasChangedAnswers(state) {
  const saved = toAnswers(selectProfile(state));
  return Object.entries(selectDraft(state)).some(
    ([name, typed]) => (typed ?? '') !== (saved[name] ?? ''),
  );
}

/** See `createJudge`. Null with no profile. */
export const selectJudge = createSelector(
  [selectProfile],
  (profile) => profile && createJudge(profile),
);

/** The filter needs a profile to mean anything. */
export const selectIsEligibleOnly = (state) =>
  selectFilters(state).eligibleOnly && selectProfile(state) !== null;

const selectMatching = createLatestSelector(
  [
    selectTimelines,
    ...['regions', 'housingTypes', 'supplyTypes'].map(
      (group) => (state) => selectFilters(state)[group],
    ),
  ],
  (timelines, regions, housingTypes, supplyTypes) =>
    timelines.filter(({ complex }) =>
      matchesFilters(complex, { regions, housingTypes, supplyTypes }),
    ),
);

const selectLastClosing = createLatestSelector([selectMatching, (state, now) => now], lastClosing);

/** `(state, now)`: see `sortOutEligible`. It needs a profile, and follows the other filters. */
export const selectEligible = createLatestSelector(
  [selectMatching, selectJudge, selectLastClosing],
  sortOutEligible,
);

/** `(state, now)`: see `mostTellingAnswer`. It needs a profile, and follows the other filters. */
export const selectMostTellingAnswer = createLatestSelector(
  [selectProfile, selectMatching, selectJudge, selectLastClosing],
  mostTellingAnswer,
);

/** `(state, now)`: see `soonestFirst`. */
export const selectOwnWindows = createLatestSelector(
  [
    selectProfile,
    (state, now) => selectEligible(state, now).passing,
    selectJudge,
    selectLastClosing,
  ],
  soonestFirst,
);

export const selectShowsMaybes = (state) =>
  selectFilters(state).showMaybes ||
  (choosesOnlyRentals(selectFilters(state)) && !state.profile.foldsRentalMaybes);

export function selectVisibleTimelines(state, now) {
  if (!selectIsEligibleOnly(state)) return selectMatching(state);
  const { passing, withMaybes } = selectEligible(state, now);
  return selectShowsMaybes(state) ? withMaybes : passing;
}
