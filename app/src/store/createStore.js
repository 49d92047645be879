import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { actsArea } from './acts';
import { alertsArea } from './alerts';
import { contentArea } from './content';
import { detailsArea } from './details';
import { faultsSlice, reportFault } from './faultsSlice';
import { createPersistence } from './persistence/createPersistence';
import { preferencesArea } from './preferences';
import { profileArea } from './profile';
import { markHeldActions } from './redrawingLater';
import { searchesArea } from './searches';
import { watchArea } from './watch';

// An area is `{slices, stored, listen}`. `stored` says how its slices are kept on the device (see
// createPersistence), and `listen(startListening, services)` starts its reactions.
const AREAS = [
  preferencesArea,
  contentArea,
  watchArea,
  alertsArea,
  profileArea,
  searchesArea,
  detailsArea,
  actsArea,
  { slices: [faultsSlice] },
];

/** Resolves once the stored state has loaded. It needs no React, so a background task can use it. */
export async function createStore(services) {
  const persistence = createPersistence(AREAS, services);
  const extra = { ...services, storage: persistence.storage };
  const listeners = createListenerMiddleware({
    extra,
    onError: (error) => store.dispatch(reportFault(error)),
  });
  const store = configureStore({
    reducer: persistence.reducers,
    // The developer tools would show the profile to a browser extension.
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: extra },
        // Both would walk thousands of schedule items on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(markHeldActions, listeners.middleware),
    enhancers: (defaults) =>
      defaults({
        autoBatch: {
          type: 'callback',
          queueNotification: (notify) => services.whenDrawn().then(notify),
        },
      }),
  });
  await persistence.load(store);
  for (const area of AREAS)
    area.listen?.(listeners.startListening, { ...extra, dispatch: store.dispatch });
  return store;
}
