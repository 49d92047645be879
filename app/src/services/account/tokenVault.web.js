// A browser has no keychain. The content security policy keeps other people's scripts away.
export const createVault = (key) => ({
  read: async () => localStorage.getItem(key),
  write: async (text) => localStorage.setItem(key, text),
  clear: async () => localStorage.removeItem(key),
});
