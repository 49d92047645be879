import { reconcileAlerts } from '../alerts/reconcile';
import { appWoke } from '../events';
import { selectProfile } from '../profile';
import { selectWatchItems } from '../watch';
import { lookForNewNotices } from './actions';
import { gainsSlice } from './gains';
import { STORED_SEARCHES, searchesSlice } from './searchesSlice';
import { selectSearchMemory, selectSearches } from './selectors';
import { tellOfNotices } from './telling';

export * from './actions';
export { loadGains, selectGains } from './gains';
export { noticesSwitched, searchRemoved } from './searchesSlice';
export * from './selectors';

const LOOKED_AT = [
  (state) => state.content.listings,
  (state) => selectSearches(state).length,
  selectProfile,
  selectWatchItems,
];

function listen(startListening) {
  startListening({
    predicate: (action, state, before) =>
      appWoke.match(action) || LOOKED_AT.some((select) => select(state) !== select(before)),
    effect: async (action, { dispatch, getState }) => {
      if (!selectSearches(getState()).length) return;
      dispatch(lookForNewNotices());
      await dispatch(tellOfNotices());
      await dispatch(reconcileAlerts());
    },
  });
  startListening({
    predicate: (action, state, before) => selectSearchMemory(state) !== selectSearchMemory(before),
    effect: (action, { dispatch }) => dispatch(reconcileAlerts()),
  });
}

export const searchesArea = {
  slices: [searchesSlice, gainsSlice],
  stored: { searches: STORED_SEARCHES },
  listen,
};
