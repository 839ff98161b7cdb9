import type { RecordStorage } from '@/services/storage/record-storage';
import { coalesceCalls } from '@/utils/async/serial-queue';

import { useStorageStatusStore } from '../storage-status-store';

let recordStorage: RecordStorage | null = null;
/** The current value of every persisted record, including the ones not yet written. */
let records = new Map<string, unknown>();
const dirtyKeys = new Set<string>();
const hydrators = new Set<() => void>();

export function getRecord(key: string): unknown {
  return records.get(key);
}

export function getRecordKeys(): string[] {
  return [...records.keys()];
}

/** Calls `hydrate` now and after each load, so the order of module imports does not matter. */
export function registerHydrator(hydrate: () => void): void {
  hydrators.add(hydrate);
  hydrate();
}

export async function loadRecords(storage: RecordStorage): Promise<void> {
  const loaded = await storage.readAllRecords();
  recordStorage = storage;
  records = loaded.records;
  dirtyKeys.clear();
  for (const hydrate of hydrators) hydrate();
  for (const key of loaded.corruptKeys) setRecord(key, undefined);
}

/** Replaces a record, or deletes it if `value` is undefined, and schedules the write. */
export function setRecord(key: string, value: unknown): void {
  if (value === undefined) records.delete(key);
  else records.set(key, value);
  dirtyKeys.add(key);
  void flushRecords();
}

async function writeDirtyRecord(storage: RecordStorage, key: string): Promise<boolean> {
  dirtyKeys.delete(key);
  try {
    if (records.has(key)) await storage.writeRecord(key, records.get(key));
    else await storage.deleteRecord(key);
    return true;
  } catch {
    dirtyKeys.add(key);
    return false;
  }
}

/**
 * Resolves to true once every earlier store update is on disk, or to false if a write failed.
 * A failed write stays queued for the next flush. Check the result before an acknowledgement.
 */
export const flushRecords = coalesceCalls(async () => {
  const storage = recordStorage;
  if (storage === null) return false;
  const results = await Promise.all([...dirtyKeys].map((key) => writeDirtyRecord(storage, key)));
  const hasWriteError = results.includes(false);
  useStorageStatusStore.setState({ hasWriteError });
  return !hasWriteError;
});
