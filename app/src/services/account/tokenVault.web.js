const KEY = 'aptcal.token';

// A browser has no keychain. The content security policy keeps other people's scripts away.
export const tokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
