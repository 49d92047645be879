import { addDays, kstDay, kstInstant } from '@aptcal/core';
import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const FreshnessSchema = v.object({ updatedAt: v.nullable(v.number()) });

/**
 * `updatedAt` is the last time that the backend confirmed the cache. `problem` is null, `slow`,
 * `network`, `refused`, `tooOld` or `malformed`. `clockSkew` is the device's clock less the backend's.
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

// The cache holds whatever ended within 60 days, by the backend's clock. This leaves a margin.
const CACHED_DAYS = 55;

export function selectIsMonthCached({ freshness }, month, today) {
  const backendToday = kstDay(kstInstant(today) - (freshness.clockSkew ?? 0));
  return `${month}-01` >= addDays(backendToday, -CACHED_DAYS);
}
