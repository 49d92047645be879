import { createSlice } from '@reduxjs/toolkit';

/** Complexes outside the default window, asked for by month or by id. They are not stored. */
export const lookupsSlice = createSlice({
  name: 'lookups',
  initialState: { listings: {}, requests: {} },
  reducers: {
    /** `state` is `loading`, `loaded` or `failed`. */
    lookupChanged(lookups, { payload: { key, params, state, listings = [] } }) {
      lookups.requests[key] = { key, params, state };
      for (const listing of listings) lookups.listings[listing.complex.id] = listing;
    },
  },
});

export const { lookupChanged } = lookupsSlice.actions;

export const selectLookupState = (state, key) => state.lookups.requests[key]?.state;

export const selectFailedLookups = (state) =>
  Object.values(state.lookups.requests).filter((request) => request.state === 'failed');
