import type { AppServices } from '@/services/app-services';
import { loadStores } from '@/store/persistence/load-stores';
import { useStorageStatusStore } from '@/store/storage-status-store';

let pendingLoad: Promise<boolean> | null = null;

/**
 * Loads the stores once. Every entry point awaits it before it reads or writes a store.
 * Resolves to false if storage is unavailable, and tries again on the next call.
 */
export function ensureStoresLoaded(services: AppServices): Promise<boolean> {
  if (useStorageStatusStore.getState().loadState === 'loaded') return Promise.resolve(true);

  pendingLoad ??= loadStores(services).then(
    () => true,
    () => {
      pendingLoad = null;
      useStorageStatusStore.setState({ loadState: 'failed' });
      return false;
    },
  );
  return pendingLoad;
}
