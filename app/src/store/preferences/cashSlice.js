import { CountField } from '@aptcal/core';
import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { profileForgotten } from '../profile/profileSlice';

export const STORED_CASH = { schema: v.object({ won: v.nullable(CountField) }) };

/** The money that the user has, typed once for every complex. It goes with the profile. */
export const cashSlice = createSlice({
  name: 'cash',
  initialState: { won: null },
  reducers: { cashChanged: (cash, { payload: won }) => ({ won }) },
  extraReducers: (builder) => builder.addCase(profileForgotten, () => ({ won: null })),
});

export const { cashChanged } = cashSlice.actions;

export const selectCash = (state) => state.cash.won;
