import { range } from 'es-toolkit';

import { createServerStore } from './create-server-store';
import { getServerRecord, setServerRecord } from './server-records';

const SHARD_COUNT = 16;

/** Part of the stored format: a different hash needs a migration. */
function getShardIndex(itemKey: string): number {
  let hash = 0;
  for (let index = 0; index < itemKey.length; index++) {
    hash = (hash * 31 + itemKey.charCodeAt(index)) % 65_521;
  }
  return hash % SHARD_COUNT;
}

/** Returns the entries of each shard in which an item was added, replaced or removed. */
function collectChangedShards<Item>(
  items: ReadonlyMap<string, Item>,
  previousItems: ReadonlyMap<string, Item>,
): Map<number, [string, Item][]> {
  const shards = new Map<number, [string, Item][]>();
  for (const key of [...items.keys(), ...previousItems.keys()]) {
    if (items.get(key) !== previousItems.get(key)) shards.set(getShardIndex(key), []);
  }
  for (const [key, item] of items) shards.get(getShardIndex(key))?.push([key, item]);
  return shards;
}

/**
 * Creates a store that holds a map of JSON-serializable items for each server. Items are persisted
 * in shards, and a write covers only the shards whose items changed identity. The order of items
 * is not preserved.
 */
export function createServerCollectionStore<Item>(recordName: string) {
  const store = createServerStore<ReadonlyMap<string, Item>>(new Map(), {
    loadValue(serverId) {
      const shards = range(SHARD_COUNT).map(
        (shardIndex) => getServerRecord(serverId, `${recordName}/${shardIndex}`) ?? [],
      );
      return new Map((shards as [string, Item][][]).flat());
    },
    saveValue(serverId, items, previousItems) {
      for (const [shardIndex, entries] of collectChangedShards(items, previousItems)) {
        const shard = entries.length > 0 ? entries : undefined;
        setServerRecord(serverId, `${recordName}/${shardIndex}`, shard);
      }
    },
  });

  function putItems(serverId: string, entries: readonly (readonly [string, Item])[]): void {
    if (entries.length === 0) return;
    const items = new Map(store.getValue(serverId));
    for (const [key, item] of entries) items.set(key, item);
    store.setValue(serverId, items);
  }

  function deleteItems(serverId: string, keys: readonly string[]): void {
    if (keys.length === 0) return;
    const items = new Map(store.getValue(serverId));
    for (const key of keys) items.delete(key);
    store.setValue(serverId, items);
  }

  function useItem(serverId: string, key: string): Item | undefined {
    return store.useStore((collections) => collections[serverId]?.get(key));
  }

  return { ...store, putItems, deleteItems, useItem };
}
