import type { Server } from '@/types/server';
import type { PolledState } from '@/utils/alerts/recovery';
import { isSameCluster } from '@/utils/cluster/membership';
import { countJobs, type ServerState } from '@/utils/health';

import { getCluster } from './clusters-store';
import { getConnection, getDaemonTime } from './connections-store';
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

export function getPolledState(serverId: string): PolledState {
  return {
    jobs: getJobs(serverId),
    cluster: getCluster(serverId),
    workflows: getWorkflowOverview(serverId),
    now: getDaemonTime(serverId),
  };
}

/** Returns `serverId` and the IDs of the other saved nodes of its cluster. */
export function getClusterServerIds(serverId: string): string[] {
  return getServers()
    .map((server) => server.id)
    .filter((id) => id === serverId || isSameCluster(getCluster(id), getCluster(serverId)));
}
