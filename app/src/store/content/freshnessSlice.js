import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const FreshnessSchema = v.object({ updatedAt: v.nullable(v.number()) });

/**
 * `updatedAt` is the last time that the backend confirmed the cache. `problem` is null, `slow`,
 * `network`, `refused` or `malformed`. `clockSkew` is the device's clock less the backend's.
 */
export const freshnessSlice = createSlice({
  name: 'freshness',
  initialState: { updatedAt: null, isRefreshing: false, problem: null, clockSkew: null },
  reducers: {
    freshnessChanged: (freshness, { payload }) => ({ ...freshness, ...payload }),
  },
});

export const { freshnessChanged } = freshnessSlice.actions;

export const selectFreshness = (state) => state.freshness;
