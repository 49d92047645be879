import { NO_ANSWER, NO_PROGRESS, ProgressSchema, followCorrection } from '@aptcal/core';
import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { complexMerged, scheduleCorrected } from '../events';

/** Format 1 kept no history, but each answer implies the ones before it. */
function withEarlierAnswers(progress) {
  const { status, appliedItemIds } = progress;
  const hasApplied = appliedItemIds.length > 0 && ![null, 'applied'].includes(status);
  const earlier = [hasApplied && 'applied', status === 'signed' && 'won'].filter(Boolean);
  return { ...NO_PROGRESS, ...progress, earlier };
}

export const STORED_PROGRESS = {
  schema: v.object({ byComplex: v.record(v.string(), ProgressSchema) }),
  migrations: [
    ({ byComplex }) => ({
      byComplex: Object.fromEntries(
        Object.entries(byComplex).map(([id, progress]) => [id, withEarlierAnswers(progress)]),
      ),
    }),
  ],
};

/** Kept apart from the watch items, so that sync cannot carry it off the device. */
export const progressSlice = createSlice({
  name: 'progress',
  initialState: { byComplex: {} },
  reducers: {
    /** `{complexId}` and the fields of its progress that change. */
    progressChanged({ byComplex }, { payload: { complexId, ...change } }) {
      byComplex[complexId] = { ...NO_PROGRESS, ...byComplex[complexId], ...change };
    },
    /** So that a new star starts clean. What the user typed stays. */
    answersForgotten({ byComplex }, { payload: complexId }) {
      if (byComplex[complexId]) Object.assign(byComplex[complexId], NO_ANSWER);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(scheduleCorrected, ({ byComplex }, { payload: { complexId, before, after } }) => {
        const progress = byComplex[complexId];
        if (progress) Object.assign(progress, followCorrection(progress, before, after));
      })
      .addCase(complexMerged, ({ byComplex }, { payload: { from, to } }) => {
        const dropped = byComplex[from];
        if (!dropped) return;
        const kept = byComplex[to] ?? NO_PROGRESS;
        byComplex[to] = {
          ...(dropped.status === 'won' || !kept.status ? dropped : kept),
          appointments: [...kept.appointments, ...dropped.appointments],
        };
        delete byComplex[from];
      }),
});

export const { progressChanged, answersForgotten } = progressSlice.actions;

export const selectAllProgress = (state) => state.progress.byComplex;

export const selectProgress = (state, complexId) =>
  state.progress.byComplex[complexId] ?? NO_PROGRESS;
