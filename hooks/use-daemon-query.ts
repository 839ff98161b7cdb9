import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useServices } from '@/contexts/services-context';
import type { DaemonClient } from '@/services/daemon/client';
import { useConnectionsStore } from '@/store/connections-store';
import { getCachedQuery, saveQuery } from '@/store/query-cache-store';
import { getDaemonClient } from '@/sync/daemon-clients';
import type { Server } from '@/types/server';

interface DaemonQueryOptions<Data> {
  /** Identifies the data within the server. */
  key: readonly (string | number | null)[];
  /** Must resolve to a JSON-serializable value. */
  fetchData: (client: DaemonClient) => Promise<Data>;
  /** A value that changes when the data does, such as the last run's end time. A change refetches. */
  revision?: string | number | null;
  /** Defaults to the server's poll interval. */
  refetchIntervalMs?: number | false;
  /** Set to false for data that changes every few seconds or is useless offline. */
  isPersisted?: boolean;
  isEnabled?: boolean;
}

/** Fetches data that only one screen needs, refreshes it while focused, and keeps it for offline. */
export function useDaemonQuery<Data>(server: Server, options: DaemonQueryOptions<Data>) {
  const {
    key,
    fetchData,
    revision,
    refetchIntervalMs,
    isPersisted = true,
    isEnabled = true,
  } = options;
  const services = useServices();
  const isFocused = useIsFocused();
  const cacheKey = JSON.stringify(key);

  const isActive = isEnabled && isFocused;
  const isReachable = useConnectionsStore((connections) => !connections[server.id]?.problem);

  const query = useQuery<Data>({
    queryKey: [server.id, ...key],
    queryFn: async () => {
      const data = await fetchData(getDaemonClient(services, server));
      if (isPersisted) saveQuery(server.id, cacheKey, data);
      return data;
    },
    initialData: () => getCachedQuery(server.id, cacheKey)?.data as Data | undefined,
    initialDataUpdatedAt: () => getCachedQuery(server.id, cacheKey)?.savedAt,
    refetchInterval: refetchIntervalMs ?? server.pollSeconds * 1000,
    enabled: isActive,
  });

  // The revision is not part of the key, so the previous data stays visible during the refetch.
  const { refetch } = query;
  const refetchTrigger = `${revision}:${isReachable}`;
  const handledTriggerRef = useRef(refetchTrigger);
  useEffect(() => {
    if (isActive && handledTriggerRef.current !== refetchTrigger) void refetch();
    handledTriggerRef.current = refetchTrigger;
  }, [isActive, refetch, refetchTrigger]);

  return query;
}
