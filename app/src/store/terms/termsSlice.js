import { TermsSchema, isAlike, tolerant } from '@aptcal/core';
import { createSlice, original } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { changeSeen } from '../content';
import { complexMerged } from '../events';

const ById = v.record(v.string(), tolerant(TermsSchema));

export const STORED_TERMS = {
  schema: v.object({
    byId: ById,
    // Where a date that the user is waiting for changed: the terms last seen, and last notified of.
    lastSeen: ById,
    lastTold: ById,
    // By the list of ids that was asked for.
    etags: v.record(v.string(), v.nullable(v.string())),
  }),
  place: 'files',
  patched: true,
};

const PER_COMPLEX = ['byId', 'lastSeen', 'lastTold'];

const datesKey = ({ payments, reserveDraw }) => JSON.stringify([payments, reserveDraw]);

/** The stars' terms. They outlive the cache by years, since payments are planned from them. */
export const termsSlice = createSlice({
  name: 'terms',
  initialState: { byId: {}, lastSeen: {}, lastTold: {}, etags: {} },
  reducers: {
    /** `waitingIds` are the complexes whose steps come from their terms. */
    termsArrived(terms, { payload: { records, etags, waitingIds = [] } }) {
      for (const record of records) {
        const id = record.complexId;
        const kept = original(terms).byId[id];
        // A reading that has lost its dates takes no alert away.
        const payments = record.payments ?? kept?.payments ?? null;
        const reserveDraw = record.reserveDraw ?? kept?.reserveDraw ?? null;
        const fresh = { ...record, payments, reserveDraw };
        if (isAlike(fresh, kept)) continue;
        terms.byId[id] = fresh;
        if (!kept || !waitingIds.includes(id) || datesKey(kept) === datesKey(fresh)) continue;
        terms.lastSeen[id] ??= kept;
        terms.lastTold[id] ??= kept;
      }
      if (etags && !isAlike(etags, terms.etags)) terms.etags = etags;
    },
    termsDropped(terms, { payload: complexIds }) {
      for (const id of complexIds) for (const name of PER_COMPLEX) delete terms[name][id];
      terms.etags = {};
    },
    termChangesTold(terms, { payload: complexIds }) {
      for (const id of complexIds) delete terms.lastTold[id];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(changeSeen, (terms, { payload: complexId }) => {
        delete terms.lastSeen[complexId];
        delete terms.lastTold[complexId];
      })
      .addCase(complexMerged, ({ byId }, { payload: { from, to } }) => {
        if (byId[from]) byId[to] ??= { ...byId[from], complexId: to };
      }),
});

export const { termsArrived, termsDropped, termChangesTold } = termsSlice.actions;

export const selectAllTerms = (state) => state.terms.byId;
export const selectStarTerms = (state, complexId) => state.terms.byId[complexId];
export const selectTermsLastSeen = (state) => state.terms.lastSeen;
export const selectTermsLastTold = (state) => state.terms.lastTold;
