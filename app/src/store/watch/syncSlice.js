import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { accountDeleted, signedIn, signedOut } from './watchSlice';

// `problem` is why the last sync failed: `network`, `server`, `keychain` or `tooManyStars`.
const AT_REST = { isSyncing: false, problem: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { status: AT_REST, isSignOutWaiting: false },
  reducers: {
    syncStatusChanged: (sync, { payload }) => void Object.assign(sync.status, payload),
    signOutsChecked: (sync, { payload }) => void (sync.isSignOutWaiting = payload),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(signedIn, signedOut, accountDeleted), (sync) => {
      sync.status = AT_REST;
    }),
});

export const { syncStatusChanged, signOutsChecked } = syncSlice.actions;

export const selectSyncStatus = (state) => state.sync.status;

/** Whether a sign-out made here has failed to reach the server. */
export const selectIsSignOutWaiting = (state) => state.sync.isSignOutWaiting;
