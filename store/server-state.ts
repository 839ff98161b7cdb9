import type { Server } from '@/types/server';
import { isSameCluster } from '@/utils/cluster/membership';
import { countJobs, type ServerState } from '@/utils/health';

import { getCluster } from './clusters-store';
import { getConnection } from './connections-store';
import { getJobs } from './jobs-store';
import { getServers } from './servers-store';
import { getWorkflowOverview } from './workflow-overviews-store';

/** For code outside React. Components use `useServerState`. */
export function getServerState(server: Server): ServerState {
  return {
    pollSeconds: server.pollSeconds,
    connection: getConnection(server.id),
    jobCounts: countJobs(getJobs(server.id)),
    cluster: getCluster(server.id),
    workflows: getWorkflowOverview(server.id),
  };
}

/** Returns `serverId` and the IDs of the other saved nodes of its cluster. */
export function getClusterServerIds(serverId: string): string[] {
  return getServers()
    .map((server) => server.id)
    .filter((id) => id === serverId || isSameCluster(getCluster(id), getCluster(serverId)));
}
