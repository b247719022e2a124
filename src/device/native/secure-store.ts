import * as NativeSecureStore from 'expo-secure-store';

import type { SecureStore } from '../device';

// The default makes the token unreadable while an iPhone is locked, when the background task runs.
const OPTIONS = { keychainAccessible: NativeSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  getItem: (key) => NativeSecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => NativeSecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => NativeSecureStore.deleteItemAsync(key, OPTIONS),
};
