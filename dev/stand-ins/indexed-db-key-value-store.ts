import type { KeyValueStore } from '@/services/storage/key-value-store';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

/** Holds a large fleet's cache, which exceeds the 5 MB of localStorage. */
export function createIndexedDbKeyValueStore(databaseName: string): KeyValueStore {
  const store = createStore(databaseName, 'keyval');
  return {
    getAllKeys: () => keys<string>(store),
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
  };
}
