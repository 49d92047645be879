import { get, set } from 'idb-keyval';

// Asking for anything opens the database, while the rest of the script is still on its way.
get('').catch(() => {});

// IndexedDB, so that content never uses up the few megabytes in which the stars are kept.
export const fileStorage = {
  read: async (key) => (await get(key)) ?? null,
  write: set,
};
