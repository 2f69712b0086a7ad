import type { KeyValueStorage } from './keyValueStorage';

/** AsyncStorage uses localStorage, which would keep data after the tab and its session close. */
export const cacheStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};
