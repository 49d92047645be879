import * as Keychain from 'react-native-keychain';
import { tokenVault } from './tokenVault';

jest.mock('react-native-keychain', () => {
  const saved = new Map();
  return {
    ...jest.requireActual('react-native-keychain/src/enums'),
    getGenericPassword: async ({ service }) => saved.get(service) ?? false,
    resetGenericPassword: async ({ service }) => saved.delete(service),
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      saved.set(service, { username, password }),
    ),
  };
});

test('the token stays on this phone, and can be read in the background', async () => {
  await tokenVault.write('a.b.c');
  expect(await tokenVault.read()).toBe('a.b.c');
  expect(Keychain.setGenericPassword.mock.lastCall[2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
  await tokenVault.clear();
  expect(await tokenVault.read()).toBeNull();
});

test('a refused write is an error', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(tokenVault.write('a.b.c')).rejects.toThrow('refused');
});
