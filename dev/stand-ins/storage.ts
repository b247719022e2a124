import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage, SecureStore } from '@/device/device';

import { getPhoneState } from '../phone-state';

const recordStore = createStore('sliprow-records', 'entries');
const secretStore = createStore('sliprow-secrets', 'entries');

export function assertDiskSpace(): void {
  if (getPhoneState().isDiskFull) {
    throw new Error('No space left on device');
  }
}

export const storage: KeyValueStorage = {
  getAllKeys: () => keys<string>(recordStore),
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>(requestedKeys, recordStore);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  async multiSet(entries) {
    assertDiskSpace();
    await setMany(entries, recordStore);
  },
  multiRemove: (removedKeys) => delMany(removedKeys, recordStore),
};

export const secureStore: SecureStore = {
  getItem: async (key) => (await get<string>(key, secretStore)) ?? null,
  setItem: (key, value) => set(key, value, secretStore),
  removeItem: (key) => del(key, secretStore),
};
