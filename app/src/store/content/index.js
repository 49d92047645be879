import { appWoke } from '../events';
import { selectIsStorageUnreadable } from '../persistence/storageSlice';
import { selectStarredIds, selectWatchItems } from '../watch';
import { STORED_CONTENT, contentSlice } from './contentSlice';
import { FreshnessSchema, freshnessSlice } from './freshnessSlice';
import { lookupsSlice } from './lookupsSlice';
import { refreshContent, refreshStarred } from './refresh';
import { selectListing } from './selectors';
import {
  StarredSchema,
  starredListingsArrived,
  starredListingsDropped,
  starredSlice,
} from './starredSlice';

export { selectFreshness, selectIsMonthCached } from './freshnessSlice';
export { selectLookupState } from './lookupsSlice';
export * from './refresh';
export * from './selectors';
export { changeSeen, selectLastSeen } from './starredSlice';

/** A new star keeps what is on screen at once, so that it has alerts even when offline. */
function keepNewStars({ dispatch, getState }) {
  const state = getState();
  const missing = selectStarredIds(state).filter((id) => !state.starred.listings[id]);
  const listings = missing.map((id) => selectListing(state, id)).filter(Boolean);
  if (listings.length) dispatch(starredListingsArrived({ listings }));
  return missing.length > 0;
}

/** Left until the next wake, so that an undo finds its schedule still there. */
function dropOldStars({ dispatch, getState }) {
  const state = getState();
  const wanted = new Set(selectStarredIds(state));
  const unwanted = Object.keys(state.starred.listings).filter((id) => !wanted.has(id));
  if (unwanted.length && !selectIsStorageUnreadable(state))
    dispatch(starredListingsDropped(unwanted));
}

function listen(startListening) {
  startListening({
    actionCreator: appWoke,
    effect: async (action, api) => {
      dropOldStars(api);
      keepNewStars(api);
      await api.dispatch(refreshContent());
    },
  });
  startListening({
    predicate: (action, state, before) => selectWatchItems(state) !== selectWatchItems(before),
    effect: async (action, api) => {
      if (keepNewStars(api)) await api.dispatch(refreshStarred());
    },
  });
}

export const contentArea = {
  slices: [contentSlice, freshnessSlice, lookupsSlice, starredSlice],
  stored: {
    content: STORED_CONTENT,
    freshness: { schema: FreshnessSchema, disposable: true },
    starred: { schema: StarredSchema, place: 'files' },
  },
  listen,
};
