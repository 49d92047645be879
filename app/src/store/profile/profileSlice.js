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
    /** `settled` names the fields whose drafts the profile replaces. */
    profileSaved(state, { payload: { profile, settled } }) {
      state.saved = profile;
      for (const name of settled) delete state.draft[name];
    },
    profileForgotten: () => initialState,
  },
  selectors: {
    selectProfile: (state) => state.saved,
    selectDraft: (state) => state.draft,
  },
});

export const { answersTyped, profileSaved, profileForgotten } = profileSlice.actions;
export const { selectProfile, selectDraft } = profileSlice.selectors;
