import { toTimeline } from '@aptcal/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectWatchItems } from '../watch';

// A timeline is a listing with its segments and days. The same listing gives the same timeline, so a
// row redraws only when its own complex changes.
const timelineFor = weakMapMemoize(toTimeline);

const selectFetchedListings = createSelector(
  [(state) => state.lookups.listings, (state) => state.content.listings],
  (lookedUp, cached) =>
    new Map(
      [...Object.values(lookedUp), ...cached].map((listing) => [listing.complex.id, listing]),
    ),
);

// A star's own copy is the one that its alerts follow, so it is the one shown.
const selectListings = createSelector(
  [selectFetchedListings, (state) => state.starred.listings],
  (fetched, starred) => {
    const listings = new Map(fetched);
    for (const id in starred) listings.set(id, starred[id]);
    return listings;
  },
);

const keepingEqualLists = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

/** Every complex that the app knows of. */
export const selectTimelines = createSelector(
  [selectListings],
  (listings) => Array.from(listings.values(), (listing) => timelineFor(listing)),
  keepingEqualLists,
);

/** Also by an id that was dropped in a merge. */
export function selectListing(state, complexId) {
  const listings = selectListings(state);
  return (
    listings.get(complexId) ??
    [...listings.values()].find(({ complex }) => complex.aliases.includes(complexId))
  );
}

export function selectTimeline(state, complexId) {
  const listing = selectListing(state, complexId);
  return listing && timelineFor(listing);
}

/** The starred complexes whose schedule is known. A star from another device may not be, yet. */
export const selectStarredTimelines = createSelector(
  [selectWatchItems, selectListings],
  (watchItems, listings) =>
    watchItems
      .filter(({ complexId }) => listings.has(complexId))
      .map(({ complexId }) => timelineFor(listings.get(complexId))),
  keepingEqualLists,
);
