import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { DETAIL_ROUTES } from '../../services/detailsApi';
import { complexMerged } from '../events';

export const MOST_KEPT = 100;

/** A copy that an earlier release stored lacks the later routes. */
const notRead = () => ({ etag: null, records: [] });

const Routes = v.object(
  Object.fromEntries(
    Object.entries(DETAIL_ROUTES).map(([name, { schema }]) => [
      name,
      v.optional(v.object({ etag: v.nullable(v.string()), records: v.array(schema) }), notRead),
    ]),
  ),
);

export const StoredDetailsSchema = v.object({
  kept: v.record(v.string(), v.object({ readAt: v.number(), routes: Routes })),
});

/** By complex id: the details last read, and how the latest request went if it did not end well. */
export const detailsSlice = createSlice({
  name: 'details',
  initialState: { kept: {}, requests: {} },
  reducers: {
    detailsRequestChanged({ requests }, { payload: { complexId, state } }) {
      requests[complexId] = state;
    },
    /** Past the limit, those read longest ago go, except for `keepIds`. */
    detailsArrived({ kept, requests }, { payload: { complexId, routes, readAt, keepIds } }) {
      kept[complexId] = { readAt, routes };
      delete requests[complexId];
      const ids = Object.keys(kept);
      const spare = ids.filter((id) => id !== complexId && !keepIds.includes(id));
      spare.sort((a, b) => kept[a].readAt - kept[b].readAt);
      for (const id of spare.slice(0, Math.max(0, ids.length - MOST_KEPT))) delete kept[id];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(complexMerged, ({ kept }, { payload: { from, to } }) => {
      if (kept[from]) kept[to] ??= kept[from];
      delete kept[from];
    }),
  selectors: {
    selectDetails: ({ kept }, complexId) => kept[complexId],
    /** Null until they have been read, or where there are none. */
    selectTerms: ({ kept }, complexId) => kept[complexId]?.routes.terms.records[0] ?? null,
    /** `loading`, `offline`, `failed`, or undefined. */
    selectDetailsRequest: ({ requests }, complexId) => requests[complexId],
  },
});

export const { detailsArrived, detailsRequestChanged } = detailsSlice.actions;
export const { selectDetails, selectDetailsRequest, selectTerms } = detailsSlice.selectors;
