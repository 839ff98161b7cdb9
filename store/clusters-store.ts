import type { Cluster } from '@/types/cluster';

import { createServerRecordStore } from './persistence/create-server-store';

/** Each server's view of its cluster, or null before the first poll. */
export const {
  useStore: useClustersStore,
  useValue: useCluster,
  getValue: getCluster,
  setValue: setCluster,
} = createServerRecordStore<Cluster | null>('cluster', null);
