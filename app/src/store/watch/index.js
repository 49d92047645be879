import { isAnyOf } from '@reduxjs/toolkit';
import { appWoke, complexMerged } from '../events';
import { retireToken } from './signOuts';
import { syncWatchlist } from './sync';
import { syncSlice } from './syncSlice';
import {
  STORED_WATCH,
  accountDeleted,
  leftoverStarsRemoved,
  leftoverStarsRestored,
  signedIn,
  starsEdited,
  watchSlice,
} from './watchSlice';

export { classifyFailure } from './failures';
export * from './selectors';
export * from './session';
export * from './stars';
export { syncWatchlist } from './sync';
export { selectIsSignOutWaiting, selectSyncStatus } from './syncSlice';
export { leftoverStarsRemoved, lossSettled } from './watchSlice';

function listen(startListening) {
  startListening({
    matcher: isAnyOf(starsEdited, accountDeleted, leftoverStarsRemoved, leftoverStarsRestored),
    effect: (action, { extra }) => extra.storage.flush(),
  });
  startListening({
    matcher: isAnyOf(appWoke, starsEdited, complexMerged, signedIn),
    effect: (action, { dispatch }) => dispatch(syncWatchlist()),
  });
  // The iOS keychain outlives an uninstall, and the stored session does not: it marks the install.
  startListening({
    actionCreator: appWoke,
    effect: ({ payload: reason }, { dispatch }) => reason === 'start' && dispatch(retireToken()),
  });
}

export const watchArea = {
  slices: [watchSlice, syncSlice],
  stored: { watch: STORED_WATCH },
  listen,
};
