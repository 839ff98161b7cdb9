import { create } from 'zustand';

interface StorageStatus {
  loadState: 'loading' | 'loaded' | 'failed';
  hasWriteError: boolean;
}

export const useStorageStatusStore = create<StorageStatus>(() => ({
  loadState: 'loading',
  hasWriteError: false,
}));
