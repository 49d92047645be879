import { REHYDRATE, persistReducer, persistStore } from 'redux-persist';
import { createSliceVault } from './sliceVault';
import { storageChecked, storageSlice } from './storageSlice';
import { storedPart } from './storedFormat';
import { trackUnsavedEdits } from './unsavedEdits';

/**
 * Builds the areas' reducers, keeping on the device each slice that an area lists in `stored`, as
 * `{[slice name]: {schema, migrations?, place?, disposable?, replayed?, patched?}}`. `place` is
 * `rows` (the default: small and private) or `files` (large and public). A file is `patched` only if
 * each of its fields is a record by id. Only the schema's keys are kept.
 */
export function createPersistence(areas, services) {
  const reducers = { storage: storageSlice.reducer };
  const vaults = new Map();
  let store;

  function persisted({ name, reducer }, format) {
    const place = services[format.place ?? 'rows'];
    const sharing = place.onChangedElsewhere && {
      edits: trackUnsavedEdits(reducer, format),
      exclusively: (work) => services.exclusively(name, work, { isUrgent: true }),
    };
    const slice = {
      name,
      current: () => storedPart(format, store.getState()[name]),
      show: (payload) => store.dispatch({ type: REHYDRATE, key: name, payload }),
      report: (problem) => store.dispatch(storageChecked({ name, problem })),
    };
    const vault = createSliceVault(slice, format, place, sharing);
    vaults.set(name, vault);
    const config = {
      key: name,
      // However slow the load is, waiting is better than starting empty.
      timeout: 0,
      whitelist: Object.keys(format.schema.entries),
      serialize: false,
      deserialize: false,
      stateReconciler: (stored, original, current) => ({ ...current, ...stored }),
      storage: {
        // Deferred, because redux-persist asks from inside a reducer.
        getItem: () => Promise.resolve().then(vault.load),
        setItem: vault.save,
      },
    };
    return persistReducer(config, sharing?.edits.reducer ?? reducer);
  }

  for (const { slices, stored = {} } of areas) {
    for (const slice of slices) {
      const format = stored[slice.name];
      reducers[slice.name] = format ? persisted(slice, format) : slice.reducer;
    }
  }

  const eachVault = (act) => Promise.all(Array.from(vaults.values(), act));

  return {
    reducers,

    async load(createdStore) {
      store = createdStore;
      await new Promise((resolve) => persistStore(store, null, resolve));
      services.rows.onChangedElsewhere?.((key) =>
        eachVault((vault) => vault.key === key && vault.refresh()),
      );
    },

    storage: {
      /**
       * Resolves once every change so far has been written, or reported as unsaved. The flush of
       * redux-persist would copy every slice, and so redraw whatever reads one.
       */
      flush: () => eachVault((vault) => vault.save()),
      /** Takes in what other tabs have saved, without waiting to be told of it. */
      refresh: (name) => vaults.get(name).refresh(),
      erase: (name, emptyState) => vaults.get(name).erase(emptyState),
      retry: () => eachVault((vault) => vault.retry()),
      abandonUnreadable: () => eachVault((vault) => vault.abandon()),
    },
  };
}
