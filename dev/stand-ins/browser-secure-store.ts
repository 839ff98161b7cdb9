import type { SecureStore } from '@/services/device/secure-store';
import { del, get, set } from 'idb-keyval';

/** Uses IndexedDB, to keep secrets apart from AsyncStorage, which is localStorage in a browser. */
export const browserSecureStore: SecureStore = {
  getSecret: async (key) => (await get<string>(key)) ?? null,
  setSecret: (key, value) => set(key, value),
  deleteSecret: (key) => del(key),
};
