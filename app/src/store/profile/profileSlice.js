import { ProfileSchema } from '@aptcal/core';
import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

/** Only the saved profile is stored. The draft lives in memory, across screens. */
export const STORED_PROFILE = { schema: v.object({ saved: v.nullable(ProfileSchema) }) };

const initialState = { saved: null, draft: {}, foldsRentalMaybes: false };

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    /** Answers as typed, by field. They lie over the saved profile until they are saved. */
    answersTyped(state, { payload }) {
      Object.assign(state.draft, payload);
    },
    draftDropped(state) {
      state.draft = {};
    },
    profileSaved(state, { payload: { profile } }) {
      Object.assign(state, { saved: profile, draft: {} });
    },
    rentalMaybesFolded(state, { payload }) {
      state.foldsRentalMaybes = payload;
    },
    profileForgotten: () => initialState,
  },
  selectors: {
    selectProfile: (state) => state.saved,
    selectDraft: (state) => state.draft,
  },
});

export const { answersTyped, draftDropped, profileSaved, profileForgotten, rentalMaybesFolded } =
  profileSlice.actions;
export const { selectProfile, selectDraft } = profileSlice.selectors;
