import { groupBy, range } from 'es-toolkit';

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

/** Returns the keys of the items that were added, replaced or removed. */
function listChangedKeys<Item>(
  items: ReadonlyMap<string, Item>,
  previousItems: ReadonlyMap<string, Item>,
): string[] {
  const writtenKeys = [...items.keys()].filter((key) => items.get(key) !== previousItems.get(key));
  const removedKeys = [...previousItems.keys()].filter((key) => !items.has(key));
  return [...writtenKeys, ...removedKeys];
}

/**
 * Creates a store that holds a map of JSON-serializable items for each server. Items are persisted
 * in shards, and a write covers only the shards whose items changed identity. The order of items
 * is not preserved.
 */
export function createServerCollectionStore<Item>(recordName: string) {
  function getShard(serverId: string, shardIndex: number | string): [string, Item][] {
    return (getServerRecord(serverId, `${recordName}/${shardIndex}`) ?? []) as [string, Item][];
  }

  const store = createServerStore<ReadonlyMap<string, Item>>(new Map(), {
    loadValue(serverId) {
      return new Map(range(SHARD_COUNT).flatMap((shardIndex) => getShard(serverId, shardIndex)));
    },
    saveValue(serverId, items, previousItems) {
      const keysByShard = groupBy(listChangedKeys(items, previousItems), getShardIndex);
      for (const [shardIndex, changedKeys] of Object.entries(keysByShard)) {
        const shard = new Map(getShard(serverId, shardIndex));
        for (const key of changedKeys) {
          const item = items.get(key);
          if (item === undefined) shard.delete(key);
          else shard.set(key, item);
        }
        const entries = shard.size > 0 ? [...shard] : undefined;
        setServerRecord(serverId, `${recordName}/${shardIndex}`, entries);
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
