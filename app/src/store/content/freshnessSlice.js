import { addDays, kstDay, kstInstant } from '@aptcal/core';
import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const FreshnessSchema = v.object({
  updatedAt: v.nullable(v.number()),
  sources: v.optional(
    v.record(v.string(), v.object({ readAt: v.nullable(v.number()), isStale: v.boolean() })),
    () => ({}),
  ),
});

/**
 * `updatedAt` is when the oldest source behind the cache was last read, and null before the first
 * refresh. `sources` is what the backend last said of each. `problem` is null, `slow`, `network`,
 * `refused`, `tooOld` or `malformed`. `clockSkew` is the device's clock less the backend's.
 */
export const freshnessSlice = createSlice({
  name: 'freshness',
  initialState: {
    updatedAt: null,
    sources: {},
    isRefreshing: false,
    problem: null,
    clockSkew: null,
  },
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
