import { fetchCluster } from '@/services/daemon/cluster';
import { useCluster } from '@/store/clusters-store';
import { useConnectionsStore } from '@/store/connections-store';
import type { Cluster } from '@/types/cluster';
import type { Server } from '@/types/server';

import { useDaemonQuery } from './use-daemon-query';

function getReportTime(cluster: Cluster): number {
  return cluster.nodes.find((node) => node.isSelf)?.lastHeartbeatAt ?? 0;
}

/** The poller rarely refreshes a standalone daemon's load, so this fetches it after each poll. */
export function useLiveCluster(server: Server): Cluster | null {
  const polledCluster = useCluster(server.id);
  const { data: fetchedCluster } = useDaemonQuery(server, {
    key: ['cluster'],
    fetchData: fetchCluster,
    revision: useConnectionsStore((connections) => connections[server.id]?.lastSeenAt),
    refetchIntervalMs: false,
    isPersisted: false,
    isEnabled: !polledCluster?.isClustered,
  });
  if (!polledCluster || !fetchedCluster) return polledCluster ?? fetchedCluster ?? null;
  return getReportTime(fetchedCluster) >= getReportTime(polledCluster)
    ? fetchedCluster
    : polledCluster;
}
