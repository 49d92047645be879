import * as Keychain from 'react-native-keychain';

/** One secret text, kept under `service`. */
export const createVault = (service) => ({
  async read() {
    const saved = await Keychain.getGenericPassword({ service });
    return saved ? saved.password : null;
  },
  async write(text) {
    // Readable by the background refresh on a locked phone, and never restored to another phone.
    const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    const isSaved = await Keychain.setGenericPassword('token', text, { service, accessible });
    if (!isSaved) throw new Error('The keychain refused the token.');
  },
  clear: async () => Keychain.resetGenericPassword({ service }),
});
