import { get, set } from 'idb-keyval';

// IndexedDB, so that content never uses up the few megabytes in which the stars are kept.
export const fileStorage = {
  read: async (key) => (await get(key)) ?? null,
  write: set,
};
