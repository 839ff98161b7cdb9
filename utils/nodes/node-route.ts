import type { Href } from 'expo-router';

import type { Cluster, ClusterNode } from '@/types/cluster';

import { encodeNameParam } from '../routes';

/** A peer is identified by its address, because its name can be missing or duplicated. */
export function getNodeKey(node: ClusterNode): string {
  return node.isSelf ? 'self' : `peer/${node.host ?? node.name}`;
}

export function findNode(cluster: Cluster | null, nodeKey: string): ClusterNode | undefined {
  return cluster?.nodes.find((node) => getNodeKey(node) === nodeKey);
}

export function getNodeRoute(serverId: string, node: ClusterNode): Href {
  return `/servers/${serverId}/node?node=${encodeNameParam(getNodeKey(node))}`;
}
