import { ListingSchema, ReadItemsSchema, differsFrom, isAlike, toVersion } from '@aptcal/core';
import { createSlice, original } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { EtagsSchema } from './contentSlice';

const Versions = v.record(v.string(), v.object({ status: v.string(), items: ReadItemsSchema }));

export const STORED_STARRED = {
  schema: v.object({
    listings: v.record(v.string(), ListingSchema),
    // For each complex that changed, the version that the user last saw, and was last notified of.
    lastSeen: Versions,
    lastTold: Versions,
    // By the list of ids that was asked for.
    etags: v.record(v.string(), EtagsSchema),
  }),
  place: 'files',
  patched: true,
  migrations: [
    (starred) => ({
      ...starred,
      lastSeen: Object.fromEntries(
        Object.entries(starred.lastSeen).map(([id, items]) => [id, { status: 'listed', items }]),
      ),
      lastTold: {},
    }),
  ],
};

/** A complex that has not changed cannot have lost its dates, so that reply must not end its alerts. */
const isEmptyByMistake = ({ complex, items }, kept) =>
  !items.length &&
  kept?.items.length > 0 &&
  complex.status !== 'cancelled' &&
  complex.updatedAt === kept.complex.updatedAt;

function holdAgainst(versions, listing, version) {
  if (version && differsFrom(version, listing)) versions[listing.complex.id] = version;
  else delete versions[listing.complex.id];
}

/** Starred complexes, kept apart from the cache because the alerts are planned from them. */
export const starredSlice = createSlice({
  name: 'starred',
  initialState: { listings: {}, lastSeen: {}, lastTold: {}, etags: {} },
  reducers: {
    starredListingsArrived(starred, { payload: { listings, etags } }) {
      const before = original(starred);
      for (const listing of listings) {
        const { id, aliases } = listing.complex;
        const keptId = [id, ...aliases].find((known) => before.listings[known]);
        const kept = before.listings[keptId];
        // An unchanged one stays the same object, so that nothing is planned, drawn or saved again.
        if (keptId === id && (isAlike(listing, kept) || isEmptyByMistake(listing, kept))) continue;
        for (const name of ['lastSeen', 'lastTold']) {
          holdAgainst(starred[name], listing, kept && (before[name][keptId] ?? toVersion(kept)));
        }
        starred.listings[id] = listing;
      }
      if (etags) starred.etags = etags;
    },
    starredListingsDropped(starred, { payload: complexIds }) {
      for (const id of complexIds) {
        for (const name of ['listings', 'lastSeen', 'lastTold']) delete starred[name][id];
      }
      for (const key of Object.keys(starred.etags)) {
        if (key.split(',').some((id) => complexIds.includes(id))) delete starred.etags[key];
      }
    },
    changeSeen(starred, { payload: complexId }) {
      delete starred.lastSeen[complexId];
      delete starred.lastTold[complexId];
    },
    /** With the listings as they were told, since a newer one may have arrived meanwhile. */
    changesTold(starred, { payload: listings }) {
      for (const told of listings) {
        const current = original(starred).listings[told.complex.id];
        if (current) holdAgainst(starred.lastTold, current, toVersion(told));
      }
    },
  },
});

export const { starredListingsArrived, starredListingsDropped, changeSeen, changesTold } =
  starredSlice.actions;

export const selectLastSeen = (state) => state.starred.lastSeen;
export const selectLastTold = (state) => state.starred.lastTold;
