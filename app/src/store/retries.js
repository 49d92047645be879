import { MINUTE } from '@aptcal/core';
import { selectFailedLookups, selectFreshness } from './content';
import { appWoke } from './events';
import { selectIsSignOutWaiting, selectSyncStatus } from './watch';

const FIRST_WAIT = 2000;
const LONGEST_WAIT = 5 * MINUTE;
/** A failure this long after the last retry is a new one, and starts from the first wait. */
const QUIET = MINUTE;

const isFailing = (state) =>
  ['network', 'refused', 'malformed'].includes(selectFreshness(state).problem) ||
  ['network', 'server', 'keychain'].includes(selectSyncStatus(state).problem) ||
  selectIsSignOutWaiting(state) ||
  selectFailedLookups(state).length > 0;

const isBusy = (state) => selectFreshness(state).isRefreshing || selectSyncStatus(state).isSyncing;

/** While the app is open and a request has failed, tries again, waiting twice as long each time. */
export function retryWhileFailing(store) {
  let timer = null;
  let wait = FIRST_WAIT;
  let retriedAt = -Infinity;

  function retry() {
    retriedAt = Date.now();
    wait = Math.min(wait * 2, LONGEST_WAIT);
    if (isFailing(store.getState())) store.dispatch(appWoke('retry'));
    timer = null;
  }

  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    if (isBusy(state)) return;
    if (!isFailing(state)) {
      // Something else has mended it, and the next failure must not sit out this wait.
      clearTimeout(timer);
      timer = null;
      return;
    }
    if (timer !== null) return;
    if (Date.now() - retriedAt > QUIET) wait = FIRST_WAIT;
    // Spread out, so that every phone does not come back to a restarted server at once.
    timer = setTimeout(retry, wait * (0.75 + Math.random() / 2));
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
