import { HOUR } from '@aptcal/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectWatchItems } from '../watch';
import {
  MOST_KEPT,
  detailsArrived,
  detailsRequestChanged,
  selectDetails,
  selectDetailsRequest,
} from './detailsSlice';

// The rest of the cache is left for complexes that were only looked at.
const MOST_STARS_KEPT = MOST_KEPT - 20;
const STARS_FRESH_FOR = 12 * HOUR;

const keptStarIds = createSelector([selectWatchItems], (stars) =>
  [...stars]
    .sort((a, b) => (a.createdAt < b.createdAt ? -1 : Number(a.createdAt > b.createdAt)))
    .slice(-MOST_STARS_KEPT)
    .map(({ complexId }) => complexId),
);

/** A failure keeps what was read before. */
export const loadDetails =
  (complexId) =>
  async (dispatch, getState, { detailsApi, now }) => {
    if (selectDetailsRequest(getState(), complexId) === 'loading') return;
    dispatch(detailsRequestChanged({ complexId, state: 'loading' }));
    try {
      const routes = await detailsApi.read(complexId, selectDetails(getState(), complexId)?.routes);
      dispatch(
        detailsArrived({ complexId, routes, readAt: now(), keepIds: keptStarIds(getState()) }),
      );
    } catch (error) {
      const state = error.kind === 'network' ? 'offline' : 'failed';
      dispatch(detailsRequestChanged({ complexId, state }));
      if (!error.kind) throw error;
    }
  };

/** Reads again what failed, then the stars, so that they open offline. One at a time, as it can wait. */
export const prefetchDetails =
  () =>
  async (dispatch, getState, { now }) => {
    const failedIds = Object.keys(getState().details.requests);
    for (const complexId of new Set([...failedIds, ...keptStarIds(getState())])) {
      const age = Math.abs(now() - (selectDetails(getState(), complexId)?.readAt ?? -Infinity));
      if (age < STARS_FRESH_FOR && !selectDetailsRequest(getState(), complexId)) continue;
      await dispatch(loadDetails(complexId));
      if (selectDetailsRequest(getState(), complexId) === 'offline') return;
    }
  };
