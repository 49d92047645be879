import { ListingSchema, ReadItemsSchema, changesBetween } from '@aptcal/core';
import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { EtagsSchema } from './contentSlice';

export const StarredSchema = v.object({
  listings: v.record(v.string(), ListingSchema),
  // For each complex whose times changed, its items as the user last saw them.
  lastSeen: v.record(v.string(), ReadItemsSchema),
  // By the list of ids that was asked for.
  etags: v.record(v.string(), EtagsSchema),
});

/** A complex that has not changed cannot have lost its dates, so that reply must not end its alerts. */
const isEmptyByMistake = ({ complex, items }, kept) =>
  !items.length &&
  kept?.items.length > 0 &&
  complex.status !== 'cancelled' &&
  complex.updatedAt === kept.complex.updatedAt;

/** Starred complexes, kept apart from the cache because the alerts are planned from them. */
export const starredSlice = createSlice({
  name: 'starred',
  initialState: { listings: {}, lastSeen: {}, etags: {} },
  reducers: {
    starredListingsArrived(starred, { payload: { listings, etags } }) {
      for (const listing of listings) {
        const { id } = listing.complex;
        if (isEmptyByMistake(listing, starred.listings[id])) continue;
        const seen = starred.lastSeen[id] ?? starred.listings[id]?.items;
        if (seen && changesBetween(seen, listing.items).length) starred.lastSeen[id] = seen;
        else delete starred.lastSeen[id];
        starred.listings[id] = listing;
      }
      if (etags) starred.etags = etags;
    },
    starredListingsDropped(starred, { payload: complexIds }) {
      for (const id of complexIds) {
        delete starred.listings[id];
        delete starred.lastSeen[id];
        starred.etags = {};
      }
    },
    changeSeen(starred, { payload: complexId }) {
      delete starred.lastSeen[complexId];
    },
  },
});

export const { starredListingsArrived, starredListingsDropped, changeSeen } = starredSlice.actions;

/** By complex id: the items from before a change that the user has not seen yet. */
export const selectLastSeen = (state) => state.starred.lastSeen;
