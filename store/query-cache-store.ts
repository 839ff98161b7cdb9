import { isEqual, sumBy } from 'es-toolkit';

import { createServerCollectionStore } from './persistence/create-server-collection-store';

/** The limit for each server, in characters of JSON. */
const MAX_CACHE_LENGTH = 1_000_000;

interface CachedQuery {
  data: unknown;
  jsonLength: number;
  savedAt: number;
}

const store = createServerCollectionStore<CachedQuery>('queries');

export function getCachedQuery(serverId: string, queryKey: string): CachedQuery | undefined {
  return store.getValue(serverId).get(queryKey);
}

/** Keeps a screen's data for offline use, and evicts the oldest entries above the limit. */
export function saveQuery(serverId: string, queryKey: string, data: unknown): void {
  if (isEqual(getCachedQuery(serverId, queryKey)?.data, data)) return;

  const queries = new Map(store.getValue(serverId));
  queries.set(queryKey, { data, jsonLength: JSON.stringify(data).length, savedAt: Date.now() });

  const oldestFirst = [...queries].sort(([, first], [, second]) => first.savedAt - second.savedAt);
  let totalLength = sumBy(oldestFirst, ([, query]) => query.jsonLength);
  for (const [key, query] of oldestFirst) {
    if (totalLength <= MAX_CACHE_LENGTH) break;
    queries.delete(key);
    totalLength -= query.jsonLength;
  }
  store.setValue(serverId, queries);
}
