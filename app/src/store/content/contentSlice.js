import { ListingSchema, readListings, withLastGoodCopies } from '@aptcal/core';
import { createSlice, original } from '@reduxjs/toolkit';
import * as v from 'valibot';

const Etag = v.nullable(v.string());
export const EtagsSchema = v.object({ complexes: Etag, schedule: Etag });

export const STORED_CONTENT = {
  schema: v.object({ etags: v.nullable(EtagsSchema), listings: v.array(ListingSchema) }),
  place: 'files',
  disposable: true,
  migrations: [
    ({ complexes, schedule }) => ({
      etags: null,
      listings: readListings(complexes.records, schedule.records).listings,
    }),
  ],
};

/** The backend's default window: everything but what ended long ago. */
export const contentSlice = createSlice({
  name: 'content',
  initialState: { etags: null, listings: [] },
  reducers: {
    contentArrived(content, { payload: news }) {
      const findKept = (id) => original(content).listings.find(({ complex }) => complex.id === id);
      return { etags: news.etags, listings: withLastGoodCopies(news, findKept) };
    },
  },
});

export const { contentArrived } = contentSlice.actions;
