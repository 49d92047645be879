import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { accountDeleted, signedIn, signedOut } from './watchSlice';

// `problem` is why the last sync failed: `network`, `server`, `keychain` or `tooManyStars`.
const AT_REST = { isSyncing: false, problem: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState: AT_REST,
  reducers: {
    syncStatusChanged: (status, { payload }) => ({ ...status, ...payload }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(signedIn, signedOut, accountDeleted), () => AT_REST),
});

export const { syncStatusChanged } = syncSlice.actions;

export const selectSyncStatus = (state) => state.sync;
