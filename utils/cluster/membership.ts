import type { Cluster, ClusterNode } from '@/types/cluster';

export function getPeers(cluster: Cluster): ClusterNode[] {
  return cluster.nodes.filter((node) => !node.isSelf);
}

/** Null for a standalone daemon. */
export function getOwnNodeName(cluster: Cluster | null): string | null {
  return cluster?.isClustered ? cluster.selfName : null;
}

/** A push names its host, which need not be the name of its cluster node. */
export function getPushedNodeName(host: string | null, cluster: Cluster | null): string | null {
  return cluster?.isClustered && cluster.nodes.some((node) => node.name === host) ? host : null;
}

/** True if two servers are nodes of one cluster. Clusters have no name or ID to compare. */
export function isSameCluster(first: Cluster | null, second: Cluster | null): boolean {
  if (!first?.isClustered || !second?.isClustered) return false;
  if (first.nodes.length !== second.nodes.length) return false;
  // A lease backend lists no peers, so the lease holder is the only evidence.
  if (first.nodes.length === 1) {
    return first.leaderName !== null && first.leaderName === second.leaderName;
  }

  const firstPeers = getPeers(first);
  const secondPeers = getPeers(second);
  const hasSeenEachOther =
    firstPeers.some((peer) => peer.name === second.selfName) &&
    secondPeers.some((peer) => peer.name === first.selfName);
  // Separate clusters can reuse node names, so the other peers must also match by address.
  const sharesOtherPeers = firstPeers
    .filter((peer) => peer.name !== second.selfName)
    .every((peer) => secondPeers.some(({ host }) => host === peer.host));
  return hasSeenEachOther && sharesOtherPeers;
}
