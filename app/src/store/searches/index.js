import { reconcileAlerts } from '../alerts/reconcile';
import { appWoke } from '../events';
import { selectProfile } from '../profile';
import { selectStarredIds } from '../watch';
import { lookForNewNotices, markNoticesSeen } from './actions';
import { gainsSlice } from './gains';
import { STORED_SEARCHES, searchesSlice } from './searchesSlice';
import { selectSearchMemory, selectSearches } from './selectors';
import { tellOfNotices } from './telling';

export * from './actions';
export { loadGains, selectGains } from './gains';
export { noticesSwitched, searchRemoved } from './searchesSlice';
export * from './selectors';

const MATCHED_AGAINST = [(state) => state.content.listings, selectProfile];

const hasChanged = (selectors, state, before) =>
  selectors.some((select) => select(state) !== select(before));

const mayMatchAnew = (state, before) =>
  selectSearches(state).length > 0 && hasChanged(MATCHED_AGAINST, state, before);

function listen(startListening) {
  startListening({
    predicate: (action, state, before) =>
      appWoke.match(action) ||
      mayMatchAnew(state, before) ||
      selectSearches(state).length !== selectSearches(before).length,
    effect: async (action, { dispatch, getState }) => {
      if (!selectSearches(getState()).length) return;
      dispatch(lookForNewNotices());
      await dispatch(tellOfNotices());
    },
  });
  // A star has alerts of its own.
  startListening({
    predicate: (action, state, before) => hasChanged([selectStarredIds], state, before),
    effect: (action, { dispatch, getState }) =>
      dispatch(markNoticesSeen(selectStarredIds(getState()))),
  });
  // A wake and a change of stars are reconciled by the alerts' own listeners.
  startListening({
    predicate: (action, state, before) =>
      hasChanged([selectSearchMemory], state, before) || mayMatchAnew(state, before),
    effect: (action, { dispatch }) => dispatch(reconcileAlerts()),
  });
}

export const searchesArea = {
  slices: [searchesSlice, gainsSlice],
  stored: { searches: STORED_SEARCHES },
  listen,
};
