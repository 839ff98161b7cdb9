import type { Run } from '@/types/run';

import { getCluster } from './clusters-store';
import { getClusterServerIds } from './server-state';

/** Returns the ID of the saved server that is the node `nodeName` of `serverId`'s cluster. */
export function findNodeServerId(serverId: string, nodeName: string): string | undefined {
  return getClusterServerIds(serverId).find((id) => getCluster(id)?.selfName === nodeName);
}

/** Returns the saved server that executed `run`, with the run as that server reports it. */
export function locateRun(serverId: string, run: Run): { serverId: string; run: Run } | null {
  if (run.peerName === null) return { serverId, run };
  const nodeServerId = findNodeServerId(serverId, run.peerName);
  return nodeServerId ? { serverId: nodeServerId, run: { ...run, peerName: null } } : null;
}
