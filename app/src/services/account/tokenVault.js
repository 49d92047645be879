import * as Keychain from 'react-native-keychain';

const ITEM = { service: 'aptcal.token' };

export const tokenVault = {
  async read() {
    const saved = await Keychain.getGenericPassword(ITEM);
    return saved ? saved.password : null;
  },
  async write(token) {
    // Readable by the background refresh on a locked phone, and never restored to another phone.
    const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    const isSaved = await Keychain.setGenericPassword('token', token, { ...ITEM, accessible });
    if (!isSaved) throw new Error('The keychain refused the token.');
  },
  clear: async () => Keychain.resetGenericPassword(ITEM),
};
