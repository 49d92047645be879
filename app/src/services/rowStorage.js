import AsyncStorage from '@react-native-async-storage/async-storage';
import { onRowChanged } from './rowChanges';

/** For small state. Android cannot read back a row of over 2 MB. Backups leave it out. */
export const rowStorage = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text),
  onChangedElsewhere: onRowChanged,
};
