import { createSlice } from '@reduxjs/toolkit';

/** What went wrong with each stored slice, by name: `unreadable` or `unsaved`. */
export const storageSlice = createSlice({
  name: 'storage',
  initialState: {},
  reducers: {
    storageChecked(problems, { payload: { name, problem } }) {
      if (problem) problems[name] = problem;
      else delete problems[name];
    },
  },
  selectors: {
    /** While true, the state on screen may not be the user's: cancel no alert and sync nothing. */
    selectIsStorageUnreadable: (problems) => Object.values(problems).includes('unreadable'),
    selectHasUnsavedChanges: (problems) => Object.values(problems).includes('unsaved'),
  },
});

export const { storageChecked } = storageSlice.actions;
export const { selectIsStorageUnreadable, selectHasUnsavedChanges } = storageSlice.selectors;

export const retryStorage =
  () =>
  (dispatch, getState, { storage }) =>
    storage.retry();

export const abandonUnreadableStorage =
  () =>
  (dispatch, getState, { storage }) =>
    storage.abandonUnreadable();
