import { OfferFiltersSchema } from '@aptcal/core';
import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

const Instant = v.nullable(v.number());

// `lookForNotices` in core explains `saved`, `arrivals` and `finds`. They are stored as one, since
// the searches without the rest would announce everything again.
export const STORED_SEARCHES = {
  schema: v.object({
    saved: v.array(
      v.object({
        id: v.number(),
        filters: v.object({ ...OfferFiltersSchema.entries, eligibleOnly: v.boolean() }),
        hasLooked: v.boolean(),
      }),
    ),
    lastId: v.number(),
    notifies: v.boolean(),
    arrivals: v.record(v.string(), v.number()),
    finds: v.record(
      v.string(),
      v.object({ tellAt: Instant, remindAt: Instant, isSeen: v.boolean() }),
    ),
  }),
};

function changeFinds({ finds }, complexIds, change) {
  for (const id of complexIds) if (finds[id]) Object.assign(finds[id], change);
}

export const searchesSlice = createSlice({
  name: 'searches',
  initialState: { saved: [], lastId: 0, notifies: true, arrivals: {}, finds: {} },
  reducers: {
    searchSaved(searches, { payload: filters }) {
      searches.saved.push({ id: ++searches.lastId, filters, hasLooked: false });
    },
    searchRemoved(searches, { payload: id }) {
      searches.saved = searches.saved.filter((search) => search.id !== id);
    },
    searchRestored(searches, { payload: search }) {
      searches.saved = [...searches.saved, search].sort((a, b) => a.id - b.id);
    },
    noticesSwitched(searches, { payload: isOn }) {
      searches.notifies = isOn;
    },
    noticesLookedFor: (searches, { payload: memory }) => ({ ...searches, ...memory }),
    noticesTold: (searches, { payload: { complexIds, tellAt } }) =>
      changeFinds(searches, complexIds, { tellAt }),
    noticesSeen: (searches, { payload: complexIds }) =>
      changeFinds(searches, complexIds, { isSeen: true }),
  },
});

export const {
  searchSaved,
  searchRemoved,
  searchRestored,
  noticesSwitched,
  noticesLookedFor,
  noticesTold,
  noticesSeen,
} = searchesSlice.actions;
