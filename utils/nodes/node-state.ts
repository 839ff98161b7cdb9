import { compact, sortBy } from 'es-toolkit';

import type { Cluster, ClusterNode } from '@/types/cluster';

import { formatCount } from '../format';

/** `out_of_contact`: the phone cannot reach the server that reports the node. */
export type NodeStatus = ClusterNode['state'] | 'out_of_contact';

const STATE_ORDER: ClusterNode['state'][] = [
  'lost',
  'never_seen',
  'conflicting',
  'unknown',
  'online',
];

const CONFLICT_TEXTS: Record<Cluster['conflicts'][number], string> = {
  node_name: 'Two nodes use the same name.',
  cluster_size: 'Nodes disagree on the size of the cluster.',
  policy: 'Nodes disagree on how to elect a leader or share the jobs.',
};

export function getNodeName(node: ClusterNode): string {
  return node.name ?? node.host ?? 'Unnamed node';
}

export function getNodeStatus({ state }: ClusterNode, isInContact: boolean): NodeStatus {
  return isInContact || state === 'lost' || state === 'never_seen' ? state : 'out_of_contact';
}

export function hasCurrentFigures(status: NodeStatus): boolean {
  return status === 'online' || status === 'conflicting';
}

/** Worst first, then by name. */
export function sortNodes(nodes: ClusterNode[]): ClusterNode[] {
  return sortBy(nodes, [(node) => STATE_ORDER.indexOf(node.state), getNodeName]);
}

export function listConflicts({ conflicts, nodes }: Cluster): string[] {
  const nodeTexts = nodes
    .filter((node) => node.state === 'conflicting')
    .map((node) => `The config of ${getNodeName(node)} does not agree with this server’s.`);
  return [...conflicts.map((conflict) => CONFLICT_TEXTS[conflict]), ...nodeTexts];
}

export function describeMembership(cluster: Cluster, isInContact: boolean): string {
  const { nodes, quorumSize, leaderName } = cluster;
  const nodeCountText = formatCount(nodes.length, 'node');
  if (!isInContact) {
    return compact([nodeCountText, leaderName && `last led by ${leaderName}`]).join(' · ');
  }
  // A cluster that spreads its jobs over the nodes has a quorum without a leader.
  const leaderlessText = cluster.hasQuorum ? 'no single leader' : 'no leader';
  const reachedCount = nodes.filter((node) => hasCurrentFigures(node.state)).length;
  return compact([
    `${reachedCount} of ${nodeCountText} in contact`,
    quorumSize !== null && `${quorumSize} needed`,
    leaderName === null ? leaderlessText : `led by ${leaderName}`,
    cluster.isPartialView && 'partial view',
  ]).join(' · ');
}
