import { NO_PROGRESS, ProgressSchema } from '@aptcal/core';
import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { complexMerged } from '../events';

export const StoredProgressSchema = v.object({ byComplex: v.record(v.string(), ProgressSchema) });

/** Kept apart from the watch items, so that sync cannot carry it off the device. */
export const progressSlice = createSlice({
  name: 'progress',
  initialState: { byComplex: {} },
  reducers: {
    /** `{complexId}` and the fields of its progress that change. */
    progressChanged({ byComplex }, { payload: { complexId, ...change } }) {
      byComplex[complexId] = { ...NO_PROGRESS, ...byComplex[complexId], ...change };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(complexMerged, ({ byComplex }, { payload: { from, to } }) => {
      const dropped = byComplex[from];
      if (!dropped) return;
      const kept = byComplex[to] ?? NO_PROGRESS;
      byComplex[to] = {
        ...kept,
        status: dropped.status === 'won' ? 'won' : (kept.status ?? dropped.status),
        appointments: [...kept.appointments, ...dropped.appointments],
      };
      delete byComplex[from];
    }),
});

export const { progressChanged } = progressSlice.actions;

export const selectAllProgress = (state) => state.progress.byComplex;

export const selectProgress = (state, complexId) =>
  state.progress.byComplex[complexId] ?? NO_PROGRESS;
