import * as Keychain from 'react-native-keychain';

const ENTRY = { service: 'aptcal.token' };

export const tokenVault = {
  async read() {
    const entry = await Keychain.getGenericPassword(ENTRY);
    return entry ? entry.password : null;
  },
  async write(token) {
    // Readable by the background refresh on a locked phone, and never restored to another phone.
    const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    const isSaved = await Keychain.setGenericPassword('token', token, { ...ENTRY, accessible });
    if (!isSaved) throw new Error('The keychain refused the token.');
  },
  clear: async () => Keychain.resetGenericPassword(ENTRY),
};
