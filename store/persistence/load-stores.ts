import { openRecordStorage, type StorageServices } from '@/services/storage/record-storage';
import { openServerStorage } from '@/services/storage/server-storage';

import { loadServers } from '../servers-store';
import { useStorageStatusStore } from '../storage-status-store';
import { loadRecords } from './records';
import { deleteOrphanedRecords } from './server-records';

/** Replaces the state of every store with what is on disk. */
export async function loadStores(services: StorageServices): Promise<void> {
  const [serverStorage, recordStorage] = await Promise.all([
    openServerStorage(services.secureStore),
    openRecordStorage(services),
  ]);
  useStorageStatusStore.setState({ loadState: 'loading' });
  loadServers(serverStorage);
  await loadRecords(recordStorage);
  deleteOrphanedRecords();
  useStorageStatusStore.setState({ loadState: 'loaded' });
}
