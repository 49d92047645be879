import { isAnyOf } from '@reduxjs/toolkit';
import { appWoke, complexMerged } from '../events';
import { selectIsStorageUnreadable } from '../persistence/storageSlice';
import { selectUserId } from './selectors';
import { syncWatchlist } from './sync';
import { syncSlice } from './syncSlice';
import { forgetToken } from './token';
import {
  STORED_WATCH,
  accountDeleted,
  leftoverStarsRemoved,
  signedIn,
  signedOut,
  starsEdited,
  watchSlice,
} from './watchSlice';

export { classifyFailure } from './failures';
export * from './selectors';
export * from './session';
export * from './stars';
export { syncWatchlist } from './sync';
export { selectSyncStatus } from './syncSlice';
export { leftoverStarsRemoved, lossSettled } from './watchSlice';

function listen(startListening) {
  startListening({
    matcher: isAnyOf(starsEdited, signedIn, signedOut, accountDeleted, leftoverStarsRemoved),
    effect: (action, { extra }) => extra.storage.flush(),
  });
  startListening({
    matcher: isAnyOf(appWoke, starsEdited, complexMerged, signedIn),
    effect: (action, { dispatch }) => dispatch(syncWatchlist()),
  });
  // The iOS keychain outlives an uninstall, and the stored session does not: it marks the install.
  startListening({
    actionCreator: appWoke,
    effect: ({ payload: reason }, { dispatch, getState }) => {
      const isGuest = !selectUserId(getState()) && !selectIsStorageUnreadable(getState());
      if (reason === 'start' && isGuest) return dispatch(forgetToken());
    },
  });
}

export const watchArea = {
  slices: [watchSlice, syncSlice],
  stored: { watch: STORED_WATCH },
  listen,
};
