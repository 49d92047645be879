import { monthRange, withLastGoodCopies } from '@aptcal/core';
import { complexMerged, scheduleCorrected } from '../events';
import { takingTurns } from '../takingTurns';
import { selectStarredIds } from '../watch';
import { contentArrived } from './contentSlice';
import { freshnessChanged } from './freshnessSlice';
import { lookupChanged, selectFailedLookups, selectLookupState } from './lookupsSlice';
import { selectOldestRead } from './sources';
import { inBatches } from './starBatches';
import { starredListingsArrived, starredListingsDropped } from './starredSlice';

const SLOW_AFTER_MS = 3000;

/** Only the backend's failures are expected. Anything else is a fault, and is thrown on. */
function classifyFailure(error) {
  if (!error.kind) throw error;
  return error.kind;
}

/** Resolves to the batch's new ETags and its listings, which are none if nothing has changed. */
async function readStarred(contentApi, ids, starred) {
  const complexId = ids.join();
  const known = starred.etags[complexId];
  const { news } = await contentApi.read({ complexId }, known);
  return {
    etags: [complexId, news?.etags ?? known],
    listings: news ? withLastGoodCopies(news, (id) => starred.listings[id]) : [],
  };
}

const itemIds = (items) => items.map(({ id }) => id).join();

/** What the next read of the stars is to cover, for each store: `{isAll, newIds}`. */
const wanted = new WeakMap();

// In turns, so that an older reply never lands on a newer one.
const readStarsInTurn = takingTurns(async (dispatch, getState, { contentApi }) => {
  const { starred } = getState();
  const { isAll, newIds } = wanted.get(contentApi);
  wanted.delete(contentApi);
  const ids = selectStarredIds(getState()).filter((id) => isAll || newIds.includes(id));
  let batches;
  try {
    batches = await Promise.all(
      inBatches(ids, Object.keys(starred.etags)).map((batch) =>
        readStarred(contentApi, batch, starred),
      ),
    );
  } catch (error) {
    return classifyFailure(error);
  }
  const listings = batches.flatMap((batch) => batch.listings);
  if (!listings.length) return null;
  const etags = {
    ...(!isAll && getState().starred.etags),
    ...Object.fromEntries(batches.map((batch) => batch.etags)),
  };
  const kept = getState().starred.listings;
  dispatch(starredListingsArrived({ listings, etags }));
  for (const { complex, items: after } of listings) {
    for (const complexId of [complex.id, ...complex.aliases]) {
      const before = kept[complexId]?.items ?? [];
      const isRenamed = before.length && after.length && itemIds(before) !== itemIds(after);
      if (isRenamed) dispatch(scheduleCorrected({ complexId, before, after }));
    }
    for (const from of complex.aliases.filter((alias) => ids.includes(alias))) {
      dispatch(complexMerged({ from, to: complex.id }));
      dispatch(starredListingsDropped([from]));
    }
  }
  return null;
});

const readStars =
  (change) =>
  (dispatch, getState, { contentApi }) => {
    const earlier = wanted.get(contentApi) ?? { isAll: false, newIds: [] };
    wanted.set(contentApi, { ...earlier, ...change(earlier) });
    return dispatch(readStarsInTurn);
  };

/** Reads these alone, so that a star costs as little with 300 others as with none. */
export const readNewStars = (ids) => readStars(({ newIds }) => ({ newIds: [...newIds, ...ids] }));

/**
 * Re-reads every star by id, whatever its dates. A star that the backend leaves out keeps what it
 * had. Resolves to null, or to the problem that stopped it.
 */
export const refreshStarred = () => readStars(() => ({ isAll: true }));

async function refreshCache(dispatch, getState, { contentApi, now }) {
  const askedAt = now();
  let reply;
  try {
    reply = await contentApi.read({}, getState().content.etags);
  } catch (error) {
    return classifyFailure(error);
  }
  const { news, serverTime, sources } = reply;
  if (news) dispatch(contentArrived(news));
  dispatch(freshnessChanged({ sources, ...(serverTime && { clockSkew: askedAt - serverTime }) }));
  return null;
}

/** While its database is down, the backend refuses any request that names a long-ended complex. */
function readCachedStars(dispatch, getState) {
  const { listings } = getState().content;
  return dispatch(
    readNewStars(listings.flatMap(({ complex }) => [complex.id, ...complex.aliases])),
  );
}

const refreshAllInTurn = takingTurns(async (dispatch, getState, { now }) => {
  dispatch(freshnessChanged({ isRefreshing: true }));
  const slow = setTimeout(() => dispatch(freshnessChanged({ problem: 'slow' })), SLOW_AFTER_MS);
  try {
    const problems = await Promise.all([dispatch(refreshStarred()), dispatch(refreshCache)]);
    if (problems[0] === 'refused' && !problems[1]) await dispatch(readCachedStars);
    const problem = problems.find(Boolean) ?? null;
    const updatedAt = selectOldestRead(getState(), now());
    dispatch(freshnessChanged(problem ? { problem } : { problem, updatedAt }));
  } finally {
    clearTimeout(slow);
    dispatch(freshnessChanged({ isRefreshing: false }));
  }
});

/** Brings the cache and the stars up to date. A failure keeps both, and shows in `freshness`. */
export const refreshContent = () => refreshAllInTurn;

const lookUp =
  (key, params) =>
  async (dispatch, getState, { contentApi }) => {
    if (['loading', 'loaded'].includes(selectLookupState(getState(), key))) return;
    dispatch(lookupChanged({ key, params, state: 'loading' }));
    try {
      const { news } = await contentApi.read(params);
      const listings = withLastGoodCopies(news, (id) => getState().lookups.listings[id]);
      dispatch(lookupChanged({ key, params, state: 'loaded', listings }));
    } catch (error) {
      dispatch(lookupChanged({ key, params, state: classifyFailure(error) && 'failed' }));
    }
  };

export const retryLookups = () => (dispatch, getState) =>
  Promise.all(
    selectFailedLookups(getState()).map(({ key, params }) => dispatch(lookUp(key, params))),
  );

export const lookUpMonth = (month) => lookUp(month, monthRange(month));

export const lookUpComplex = (complexId) => lookUp(complexId, { complexId });
