import { MAX_STARS, kstIso, replayOutbox } from '@aptcal/core';
import { selectIsStorageUnreadable } from '../persistence/storageSlice';
import { selectAllProgress, settingsChanged } from '../preferences';
import { selectIsAtStake } from '../stakes';
import { takingTurns } from '../takingTurns';
import { classifyFailure } from './failures';
import { selectOutbox, selectUserId } from './selectors';
import { sendSignOuts } from './signOuts';
import { syncStatusChanged } from './syncSlice';
import { renewToken, withToken } from './token';
import { listArrived } from './watchSlice';

const MAX_ROUNDS = 8;

const syncingUser = (state) => (selectIsStorageUnreadable(state) ? null : selectUserId(state));

const selectAtStakeIds = (state, now) =>
  Object.keys(selectAllProgress(state)).filter((id) => selectIsAtStake(state, id, now));

/** Reads the list, replays the outbox on it and writes it back. Resolves to a problem, or null. */
async function exchange(
  token,
  userId,
  { dispatch, getState, accountApi, storage, now, onRenewed },
) {
  const caller = { token, deviceId: getState().watch.deviceId };

  /**
   * Resolves to null for a reply that may be out of date: the account, or the stars, changed while
   * it was on its way. A tab without locks may have synced since, and this list would undo that.
   */
  async function receive(request) {
    const { items } = getState().watch;
    const { renewedToken, ...list } = await request;
    if (renewedToken) onRenewed(renewedToken);
    if (syncingUser(getState()) !== userId || getState().watch.items !== items) return null;
    dispatch(listArrived({ ...list, userId, atStakeIds: selectAtStakeIds(getState(), now()) }));
    return list;
  }

  for (let round = 0; round < MAX_ROUNDS && syncingUser(getState()) === userId; round++) {
    const list = await receive(accountApi.readList(caller));
    if (!list) continue;
    // The numbers must outlive a crash, or a change whose reply was lost would be sent again.
    // Saving also takes in another tab's changes, so the outbox is read afterwards.
    await storage.flush();
    if (syncingUser(getState()) !== userId) break;
    const outbox = selectOutbox(getState()).filter(({ number }) => number !== null);
    if (!outbox.length) return null;
    const items = replayOutbox(list.items, outbox);
    if (items.length > MAX_STARS) return 'tooManyStars';
    const update = { items, etag: list.etag, outboxNumber: outbox.at(-1).number };
    try {
      if (await receive(accountApi.replaceList(caller, update))) return null;
    } catch (error) {
      if (error.status !== 412) throw error;
    }
  }
  return 'server';
}

const syncOnce = async (dispatch, getState, services) => {
  await services.storage.refresh('watch');
  const userId = syncingUser(getState());
  if (!userId) return;
  dispatch(syncStatusChanged({ isSyncing: true }));
  let problem = null;
  try {
    const isDone = await dispatch(
      withToken(async (token) => {
        let renewed;
        const onRenewed = (fresh) => (renewed = fresh);
        problem = await exchange(token, userId, { ...services, dispatch, getState, onRenewed });
        if (renewed) await dispatch(renewToken(token, renewed));
      }),
    );
    if (!isDone) problem = 'server';
  } catch (error) {
    problem = classifyFailure(error);
  } finally {
    dispatch(syncStatusChanged({ isSyncing: false }));
  }
  if (syncingUser(getState()) !== userId) return;
  dispatch(syncStatusChanged({ problem }));
  if (!problem) dispatch(settingsChanged({ lastSyncAt: kstIso(services.now()) }));
  await services.storage.flush();
};

// Tabs share one outbox, and two that numbered it at once could give two changes one number.
const syncInTurn = takingTurns((dispatch, getState, { exclusively }) =>
  syncingUser(getState()) ? exclusively('sync', () => dispatch(syncOnce)) : undefined,
);

/**
 * Resolves once a sync that began after this call has ended. A failure shows in the sync status,
 * and loses nothing. One sync runs at a time, and the calls made meanwhile share the next.
 */
export const syncWatchlist = () => async (dispatch) => {
  await Promise.all([dispatch(syncInTurn), dispatch(sendSignOuts())]);
};
