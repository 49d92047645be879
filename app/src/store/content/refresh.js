import { monthRange } from '@aptcal/core';
import { complexMerged } from '../events';
import { takingTurns } from '../takingTurns';
import { selectStarredIds } from '../watch';
import { contentArrived } from './contentSlice';
import { freshnessChanged } from './freshnessSlice';
import { listingsOfReply } from './listings';
import { lookupChanged, selectLookupState } from './lookupsSlice';
import { starredListingsArrived, starredListingsDropped } from './starredSlice';

const SLOW_AFTER_MS = 3000;
const IDS_PER_REQUEST = 50;

const inBatches = (ids) =>
  Array.from({ length: Math.ceil(ids.length / IDS_PER_REQUEST) }, (_, batch) =>
    ids.slice(batch * IDS_PER_REQUEST, (batch + 1) * IDS_PER_REQUEST),
  );

/** Only the backend's failures are expected. Anything else is a fault, and is thrown on. */
function classifyFailure(error) {
  if (!error.kind) throw error;
  return error.kind;
}

const ROUTES = ['complexes', 'schedule'];

/** Resolves to the batch's new ETags and its listings, which are none if nothing has changed. */
async function readStarred(contentApi, ids, knownEtags) {
  const params = { complexId: ids.join() };
  const etags = knownEtags[params.complexId];
  const known = etags && Object.fromEntries(ROUTES.map((route) => [route, { etag: etags[route] }]));
  let reply = await contentApi.read(params, known);
  const unchanged = ROUTES.filter((route) => !reply[route].records);
  if (unchanged.length === 1) reply = await contentApi.read(params);
  return {
    etags: [params.complexId, { complexes: reply.complexes.etag, schedule: reply.schedule.etag }],
    listings: unchanged.length === ROUTES.length ? [] : listingsOfReply(reply),
  };
}

// In turns, so that an older reply never lands on a newer one.
const refreshStarredInTurn = takingTurns(async (dispatch, getState, { contentApi }) => {
  const ids = [...selectStarredIds(getState())].sort();
  let batches;
  try {
    batches = await Promise.all(
      inBatches(ids).map((batch) => readStarred(contentApi, batch, getState().starred.etags)),
    );
  } catch (error) {
    return classifyFailure(error);
  }
  const listings = batches.flatMap((batch) => batch.listings);
  if (!listings.length) return null;
  const etags = Object.fromEntries(batches.map((batch) => batch.etags));
  dispatch(starredListingsArrived({ listings, etags }));
  for (const { complex } of listings) {
    for (const from of complex.aliases.filter((alias) => ids.includes(alias))) {
      dispatch(complexMerged({ from, to: complex.id }));
      dispatch(starredListingsDropped([from]));
    }
  }
  return null;
});

/**
 * Re-reads every star by id, whatever its dates. A star that the backend leaves out keeps what it
 * had. Resolves to null, or to the problem that stopped it.
 */
export const refreshStarred = () => refreshStarredInTurn;

async function refreshCache(dispatch, getState, { contentApi, now }) {
  const askedAt = now();
  let reply;
  try {
    reply = await contentApi.read({}, getState().content);
  } catch (error) {
    return classifyFailure(error);
  }
  dispatch(contentArrived(reply));
  const { serverTime } = reply.complexes;
  if (serverTime) dispatch(freshnessChanged({ clockSkew: askedAt - serverTime }));
  return null;
}

const refreshAllInTurn = takingTurns(async (dispatch, getState, { now }) => {
  dispatch(freshnessChanged({ isRefreshing: true }));
  const slow = setTimeout(() => dispatch(freshnessChanged({ problem: 'slow' })), SLOW_AFTER_MS);
  try {
    const problems = await Promise.all([dispatch(refreshStarred()), dispatch(refreshCache)]);
    const problem = problems.find(Boolean) ?? null;
    dispatch(freshnessChanged(problem ? { problem } : { problem, updatedAt: now() }));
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
    dispatch(lookupChanged({ key, state: 'loading' }));
    try {
      const listings = listingsOfReply(await contentApi.read(params));
      dispatch(lookupChanged({ key, state: 'loaded', listings }));
    } catch (error) {
      dispatch(lookupChanged({ key, state: classifyFailure(error) && 'failed' }));
    }
  };

export const lookUpMonth = (month) => lookUp(month, monthRange(month));

export const lookUpComplex = (complexId) => lookUp(complexId, { complexId });
