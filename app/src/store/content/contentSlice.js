import { ComplexSchema, ScheduleItemSchema } from '@aptcal/core';
import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

const route = (record) => v.object({ etag: v.nullable(v.string()), records: v.array(record) });

export const ContentSchema = v.object({
  complexes: route(ComplexSchema),
  schedule: route(ScheduleItemSchema),
});

/** The backend's default window: everything but what ended long ago. */
export const contentSlice = createSlice({
  name: 'content',
  initialState: { complexes: { etag: null, records: [] }, schedule: { etag: null, records: [] } },
  reducers: {
    contentArrived(content, { payload }) {
      for (const name of ['complexes', 'schedule']) {
        const { etag, records } = payload[name];
        if (!etag || etag !== content[name].etag) content[name] = { etag, records };
      }
    },
  },
});

export const { contentArrived } = contentSlice.actions;
