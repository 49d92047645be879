import { selectLastTold, selectStarredTimelines } from '../content';
import { appWoke } from '../events';
import { selectIsStorageUnreadable } from '../persistence/storageSlice';
import { progressChanged, selectAllProgress, selectSettings } from '../preferences';
import {
  STORED_TERMS,
  listenForTerms,
  selectAllTerms,
  selectTermsLastTold,
  termsSlice,
} from '../terms';
import { selectWatchItems } from '../watch';
import { markAlertsSeen } from './actions';
import { tellOfChanges } from './news';
import { reconcileAlerts } from './reconcile';
import {
  STORED_ALERT_MEMORY,
  alertMemoryChanged,
  alertMemorySlice,
  deliveryChanged,
  deliverySlice,
} from './slices';
import { maySwitchHaveMoved, noteSwitchedPast } from './switchedPast';

export * from './actions';
export { refreshInBackground } from './background';
export { selectUnseenNews } from './news';
export * from './plan';
export { reconcileAlerts } from './reconcile';
export * from './selectors';
export { selectDelivery } from './slices';
export { toParts } from './notifications';

const PLANNED_FROM = [
  selectWatchItems,
  selectStarredTimelines,
  selectAllProgress,
  selectAllTerms,
  selectSettings,
  selectIsStorageUnreadable,
];

/** While the app was away, the system may have wiped its alarms or the user changed a permission. */
const REARMING_WAKES = ['start', 'foreground'];

async function startBackgroundRefresh({ dispatch, extra: { alertDevice } }) {
  // The check-up screen says what a refusal means. Alerts already set don't depend on it.
  const refreshesInBackground = await alertDevice.startBackgroundRefresh().catch(() => false);
  dispatch(deliveryChanged({ refreshesInBackground }));
}

function listen(startListening) {
  listenForTerms(startListening);
  startListening({
    predicate: (action, state, before) =>
      PLANNED_FROM.some((select) => select(state) !== select(before)),
    effect: async (action, { dispatch, getState, getOriginalState, extra }) => {
      // The channels and the button are named in the app's language.
      const afresh =
        selectSettings(getState()).language !== selectSettings(getOriginalState()).language;
      await extra.whenDrawn();
      await dispatch(reconcileAlerts({ afresh }));
    },
  });
  startListening({
    actionCreator: appWoke,
    effect: ({ payload: reason }, api) => {
      const afresh = REARMING_WAKES.includes(reason);
      if (afresh) api.dispatch(alertMemoryChanged({ openedAt: api.extra.now() }));
      return Promise.all([
        api.dispatch(reconcileAlerts({ afresh })),
        afresh && startBackgroundRefresh(api),
      ]);
    },
  });
  startListening({
    predicate: (action, state, before) =>
      appWoke.match(action) ||
      [selectLastTold, selectTermsLastTold].some((select) => select(state) !== select(before)),
    effect: (action, { dispatch }) => dispatch(tellOfChanges()),
  });
  startListening({
    predicate: (action, state, before) => maySwitchHaveMoved(state, before),
    effect: (action, { dispatch, getOriginalState }) =>
      dispatch(noteSwitchedPast(getOriginalState())),
  });
  // "Won" adds alerts to days gone by, which the user, looking at the complex, has not missed.
  startListening({
    actionCreator: progressChanged,
    effect: ({ payload }, { dispatch }) => dispatch(markAlertsSeen([payload.complexId])),
  });
}

export const alertsArea = {
  slices: [alertMemorySlice, deliverySlice, termsSlice],
  stored: { alertMemory: STORED_ALERT_MEMORY, terms: STORED_TERMS },
  listen,
};
