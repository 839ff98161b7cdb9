import type { Cluster } from '@/types/cluster';
import type { Server } from '@/types/server';

import { isSameCluster } from '../cluster/membership';

/** The saved servers of one cluster. A standalone daemon is a group of one. */
export type ServerGroup = [Server, ...Server[]];

/** Keeps the order of `servers`, both among the groups and within each. */
export function groupServersByCluster(
  servers: Server[],
  clustersByServerId: Partial<Record<string, Cluster | null>>,
): ServerGroup[] {
  const getCluster = (server: Server) => clustersByServerId[server.id] ?? null;
  const groups: ServerGroup[] = [];
  for (const server of servers) {
    const group = groups.find((members) =>
      members.some((member) => isSameCluster(getCluster(member), getCluster(server))),
    );
    if (group) group.push(server);
    else groups.push([server]);
  }
  return groups;
}
