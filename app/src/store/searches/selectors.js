import { createSearchTest, isSameSearch, listFinds, offerFilters } from '@aptcal/core';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectTimelines } from '../content';
import { createLatestSelector } from '../createLatestSelector';
import { selectFilters } from '../preferences';
import { selectIsEligibleOnly, selectJudge } from '../profile';

const atNow = (state, now) => now;

export const selectSearchMemory = (state) => state.searches;
export const selectSearches = (state) => state.searches.saved;
export const selectNotifiesOfNotices = (state) => state.searches.notifies;

/** The filters as a search would keep them. "Open now" is left out: by then it is late to be told. */
export const selectPresentSearch = createSelector(
  [selectFilters, selectIsEligibleOnly],
  (filters, eligibleOnly) => ({ ...offerFilters(filters), eligibleOnly }),
);

export const selectSearchLike = (state, filters) =>
  selectSearches(state).find((search) => isSameSearch(search.filters, filters));

/** `(state, now)`: see `listFinds`. */
export const selectFinds = createLatestSelector(
  [selectSearchMemory, selectTimelines, selectJudge, atNow],
  listFinds,
);

export const selectUnseenFinds = createLatestSelector([selectFinds], (finds) =>
  finds.filter(({ isSeen }) => !isSeen),
);

/** Whether it was found and never opened. Rows ask this first, since it costs nothing. */
export const selectIsUnopened = (state, complexId) =>
  state.searches.finds[complexId]?.isSeen === false;

/** `(state, now, search)`: all that matches and can still be applied for, new or not. */
export const selectMatches = createLatestSelector(
  [selectTimelines, selectJudge, atNow, (state, now, search) => search],
  (timelines, judge, now, search) => timelines.filter(createSearchTest(search, judge, now)),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
