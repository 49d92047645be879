import { REHYDRATE, persistReducer, persistStore } from 'redux-persist';
import { createSliceVault } from './sliceVault';
import { storageChecked, storageSlice } from './storageSlice';

/**
 * Builds the areas' reducers, keeping on the device each slice that an area lists in `stored`, as
 * `{[slice name]: {schema, migrations?, place?, disposable?}}`. `place` is `rows` (the default:
 * small and private) or `files` (large and public). Only the schema's keys are kept.
 */
export function createPersistence(areas, services) {
  const reducers = { storage: storageSlice.reducer };
  const vaults = new Map();
  let store;
  let persistor;

  function persisted({ name, reducer }, format) {
    const report = (problem) => store.dispatch(storageChecked({ name, problem }));
    const vault = createSliceVault(name, format, services[format.place ?? 'rows'], report);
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
        setItem: (key, { _persist, ...state }) => vault.save(state),
      },
    };
    return persistReducer(config, reducer);
  }

  for (const { slices, stored = {} } of areas) {
    for (const slice of slices) {
      const format = stored[slice.name];
      reducers[slice.name] = format ? persisted(slice, format) : slice.reducer;
    }
  }

  async function reload(name) {
    const payload = await vaults.get(name).load();
    if (payload) store.dispatch({ type: REHYDRATE, key: name, payload });
  }

  const eachVault = (act) => Promise.all(Array.from(vaults, ([name, vault]) => act(vault, name)));

  return {
    reducers,

    async load(createdStore) {
      store = createdStore;
      await new Promise((resolve) => (persistor = persistStore(store, null, resolve)));
      services.rows.onChangedElsewhere((key) =>
        eachVault((vault, name) => vault.key === key && reload(name)),
      );
    },

    storage: {
      /** Resolves once every change so far has been written, or reported as unsaved. */
      flush: () => persistor.flush(),
      erase: (name, emptyState) => vaults.get(name).erase(emptyState),
      retry: () => eachVault((vault, name) => (vault.isBlocked() ? reload(name) : vault.save())),
      abandonUnreadable: () => eachVault((vault) => vault.isBlocked() && vault.abandon()),
    },
  };
}
