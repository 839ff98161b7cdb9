import * as ExpoSecureStore from 'expo-secure-store';

import type { SecureStore } from './secure-store';

// Background polls and notification actions read secrets while the phone is locked.
const OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStore: SecureStore = {
  getSecret: (key) => ExpoSecureStore.getItemAsync(key, OPTIONS),
  setSecret: (key, value) => ExpoSecureStore.setItemAsync(key, value, OPTIONS),
  deleteSecret: (key) => ExpoSecureStore.deleteItemAsync(key, OPTIONS),
};
