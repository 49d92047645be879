import { ProfileSchema } from '@aptcal/core';
import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

/** Only the saved profile is stored. The draft lives in memory, across screens. */
export const STORED_PROFILE = { schema: v.object({ saved: v.nullable(ProfileSchema) }) };

const initialState = { saved: null, draft: {} };

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    /** Answers as typed, by field. They lie over the saved profile until the check is finished. */
    answersTyped(state, { payload }) {
      Object.assign(state.draft, payload);
    },
    profileSaved: (state, { payload }) => ({ saved: payload, draft: {} }),
    profileForgotten: () => initialState,
  },
  selectors: {
    selectProfile: (state) => state.saved,
    selectDraft: (state) => state.draft,
  },
});

export const { answersTyped, profileSaved, profileForgotten } = profileSlice.actions;
export const { selectProfile, selectDraft } = profileSlice.selectors;
