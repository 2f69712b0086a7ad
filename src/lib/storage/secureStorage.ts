import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { KeyValueStorage } from './keyValueStorage';

/** For credentials: the iOS keychain or the Android keystore. */
export const secureStorage: KeyValueStorage = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};
