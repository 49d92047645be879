import { Platform } from 'react-native';
import { createAccountApi } from './accountApi';
import { tokenVault } from './tokenVault';

export const createAccountServices = (backend) => ({
  accountApi: createAccountApi(backend),
  tokenVault,
  starSource: Platform.OS === 'web' ? 'web' : 'app',
});
