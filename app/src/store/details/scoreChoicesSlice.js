import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { complexMerged } from '../events';
import { profileForgotten } from '../profile/profileSlice';

const NO_CHOICES = {};

export const StoredScoreChoicesSchema = v.object({
  byComplex: v.record(v.string(), v.record(v.string(), v.number())),
});

/** The options picked in rental score tables. They describe the household, so they stay here. */
export const scoreChoicesSlice = createSlice({
  name: 'scoreChoices',
  initialState: { byComplex: {} },
  reducers: {
    scoreOptionChosen({ byComplex }, { payload: { complexId, key, choice } }) {
      byComplex[complexId] = { ...byComplex[complexId], [key]: choice };
    },
    scoreChoicesDropped({ byComplex }, { payload: { complexId, keys } }) {
      for (const key of keys) delete byComplex[complexId][key];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(profileForgotten, () => ({ byComplex: {} }))
      .addCase(complexMerged, ({ byComplex }, { payload: { from, to } }) => {
        if (byComplex[from]) byComplex[to] = { ...byComplex[from], ...byComplex[to] };
        delete byComplex[from];
      }),
  selectors: {
    selectScoreChoices: ({ byComplex }, complexId) => byComplex[complexId] ?? NO_CHOICES,
  },
});

export const { scoreChoicesDropped, scoreOptionChosen } = scoreChoicesSlice.actions;
export const { selectScoreChoices } = scoreChoicesSlice.selectors;
