import { appWoke } from '../events';
import { selectIsStorageUnreadable } from '../persistence/storageSlice';
import { selectStarredIds, selectStoredLosses, selectWatchItems } from '../watch';
import { STORED_CONTENT, contentSlice } from './contentSlice';
import { FreshnessSchema, freshnessChanged, freshnessSlice } from './freshnessSlice';
import { lookupsSlice } from './lookupsSlice';
import { readNewStars, refreshContent, retryLookups } from './refresh';
import { selectListing } from './selectors';
import {
  STORED_STARRED,
  starredListingsArrived,
  starredListingsDropped,
  starredSlice,
} from './starredSlice';

export { selectFreshness, selectIsMonthCached } from './freshnessSlice';
export { selectFailedLookups, selectLookupState } from './lookupsSlice';
export * from './refresh';
export * from './selectors';
export { selectLastUpdated, selectStaleSources } from './sources';
export { changeSeen, changesTold, selectLastSeen, selectLastTold } from './starredSlice';

/** A new star keeps what is on screen at once, so that it has alerts even when offline. */
function keepNewStars({ dispatch, getState }) {
  const state = getState();
  const missing = selectStarredIds(state).filter((id) => !state.starred.listings[id]);
  const listings = missing.map((id) => selectListing(state, id)).filter(Boolean);
  if (listings.length) dispatch(starredListingsArrived({ listings }));
}

/** Left until the next wake, so that an undo finds its schedule still there. */
function dropOldStars({ dispatch, getState }) {
  const state = getState();
  const wanted = new Set([...selectStarredIds(state), ...Object.keys(selectStoredLosses(state))]);
  const unwanted = Object.keys(state.starred.listings).filter((id) => !wanted.has(id));
  if (unwanted.length && !selectIsStorageUnreadable(state))
    dispatch(starredListingsDropped(unwanted));
}

function listen(startListening, { dispatch, onOutage }) {
  onOutage((problem) => dispatch(freshnessChanged({ problem })));
  startListening({
    actionCreator: appWoke,
    effect: async (action, api) => {
      dropOldStars(api);
      keepNewStars(api);
      await Promise.all([api.dispatch(refreshContent()), api.dispatch(retryLookups())]);
    },
  });
  startListening({
    predicate: (action, state, before) => selectWatchItems(state) !== selectWatchItems(before),
    effect: async (action, api) => {
      const before = new Set(selectStarredIds(api.getOriginalState()));
      const added = selectStarredIds(api.getState()).filter((id) => !before.has(id));
      if (!added.length) return;
      keepNewStars(api);
      await api.extra.whenDrawn();
      await api.dispatch(readNewStars(added));
    },
  });
}

export const contentArea = {
  slices: [contentSlice, freshnessSlice, lookupsSlice, starredSlice],
  stored: {
    content: STORED_CONTENT,
    freshness: { schema: FreshnessSchema, disposable: true },
    starred: STORED_STARRED,
  },
  listen,
};
