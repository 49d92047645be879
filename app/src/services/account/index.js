import { Platform } from 'react-native';
import { createAccountApi } from './accountApi';
import { createVault } from './tokenVault';

export const createAccountServices = (backend) => ({
  accountApi: createAccountApi(backend),
  tokenVault: createVault('aptcal.token'),
  signOutVault: createVault('aptcal.signOuts'),
  starSource: Platform.OS === 'web' ? 'web' : 'app',
});
