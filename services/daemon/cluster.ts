import { z } from 'zod';

import { hasHttpStatus } from '@/services/transport/request-error';
import type { Cluster, ClusterNode, NodeJob, NodeLoad } from '@/types/cluster';
import type { Run } from '@/types/run';

import type { DaemonClient } from './client';
import { runSchema } from './runs';
import { orNull, timestampSchema } from './wire';

const loadSchema = z
  .object({
    cpu_percent: z.number(),
    cpu_count: orNull(z.number()),
    mem_percent: z.number(),
    mem_used_bytes: orNull(z.number()),
    mem_total_bytes: orNull(z.number()),
  })
  .transform((stats): NodeLoad => ({
    cpuPercent: stats.cpu_percent,
    cpuCount: stats.cpu_count,
    memoryPercent: stats.mem_percent,
    memoryUsedBytes: stats.mem_used_bytes,
    memoryTotalBytes: stats.mem_total_bytes,
  }));

const nodeSchema = z.object({ node_name: z.string(), resources: orNull(loadSchema) });

const peerSchema = z.object({
  host: z.string(),
  status: z.string(),
  node_name: orNull(z.string()),
  last_seen: orNull(timestampSchema),
  node_stats: orNull(loadSchema),
});

const enabledClusterSchema = z.object({
  enabled: z.literal(true),
  node_name: z.string(),
  quorate: z.boolean(),
  quorum: orNull(z.number()),
  leader: orNull(z.string()),
  conflict_names: z.array(z.unknown()).catch([]),
  size_conflict: orNull(z.boolean()),
  policy_conflict: orNull(z.boolean()),
  peers: z.array(peerSchema),
  node_stats: orNull(loadSchema),
});

const clusterSchema = z.union([enabledClusterSchema, z.object({ enabled: z.literal(false) })]);

const fleetNodeSchema = z.object({
  host: orNull(z.string()),
  node_name: orNull(z.string()),
  self: z.boolean(),
  truncated: z.boolean().catch(false),
  node_stats: orNull(loadSchema),
  jobs: orNull(
    z.record(z.string(), z.object({ running: z.boolean(), last: runSchema.nullable() })),
  ),
  status: z.string(),
  as_of: orNull(timestampSchema),
});

const fleetSchema = z.object({ nodes: z.array(fleetNodeSchema) }).catch({ nodes: [] });

type WireCluster = z.infer<typeof enabledClusterSchema>;
type WireNode = z.infer<typeof fleetNodeSchema>;

function mapNodeState({ status, as_of: lastSeenAt }: WireNode): ClusterNode['state'] {
  if (['self', 'agreed', 'syncing'].includes(status)) return 'online';
  if (['drifted', 'conflict'].includes(status)) return 'conflicting';
  if (lastSeenAt === null) return 'never_seen';
  return ['unreachable', 'untrusted'].includes(status) ? 'lost' : 'unknown';
}

/** `/fleet` omits the start time. */
function completeRun(run: Run, peerName: string | null): Run {
  const { endedAt, durationMs } = run;
  const startedAt = endedAt === null || durationMs === null ? null : endedAt - durationMs;
  return { ...run, startedAt, peerName };
}

function mapNodeJobs({ jobs, self, node_name: name, host }: WireNode): NodeJob[] | null {
  if (jobs === null) return null;
  return Object.entries(jobs).map(([jobName, { running, last }]) => ({
    name: jobName,
    isRunning: running,
    lastRun: last && completeRun(last, self ? null : (name ?? host)),
  }));
}

function mapNode(node: WireNode): ClusterNode {
  return {
    name: node.node_name,
    host: node.host,
    isSelf: node.self,
    state: mapNodeState(node),
    lastHeartbeatAt: node.as_of,
    load: node.node_stats,
    jobs: mapNodeJobs(node),
    isJobListTruncated: node.truncated,
  };
}

function createSelfNode(name: string, load: NodeLoad | null, daemonTime: number): ClusterNode {
  return {
    name,
    host: null,
    isSelf: true,
    state: 'online',
    lastHeartbeatAt: daemonTime,
    load,
    jobs: null,
    isJobListTruncated: false,
  };
}

/** The membership from `/cluster` alone, for a daemon whose `/fleet` is off. */
function mapNodesWithoutJobs(cluster: WireCluster, daemonTime: number): ClusterNode[] {
  const peers = cluster.peers
    .filter((peer) => peer.status !== 'self')
    .map((peer) =>
      mapNode({ ...peer, as_of: peer.last_seen, self: false, truncated: false, jobs: null }),
    );
  return [createSelfNode(cluster.node_name, cluster.node_stats, daemonTime), ...peers];
}

function mapConflicts(cluster: WireCluster): Cluster['conflicts'] {
  const conflicts: Cluster['conflicts'] = [];
  if (cluster.conflict_names.length > 0) conflicts.push('node_name');
  if (cluster.size_conflict) conflicts.push('cluster_size');
  if (cluster.policy_conflict) conflicts.push('policy');
  return conflicts;
}

async function fetchFleetNodes(client: DaemonClient): Promise<ClusterNode[]> {
  try {
    return await client.getJson('/fleet', (body) => fleetSchema.parse(body).nodes.map(mapNode));
  } catch (error) {
    if (hasHttpStatus(error, 404)) return [];
    throw error;
  }
}

function fetchStandaloneCluster(client: DaemonClient): Promise<Cluster> {
  return client.getJson('/node', (body, daemonTime) => {
    const { node_name: name, resources } = nodeSchema.parse(body);
    return {
      isClustered: false,
      selfName: name,
      leaderName: null,
      hasQuorum: true,
      quorumSize: null,
      conflicts: [],
      isPartialView: false,
      nodes: [createSelfNode(name, resources, daemonTime)],
    };
  });
}

export async function fetchCluster(client: DaemonClient): Promise<Cluster> {
  const { cluster, daemonTime } = await client.getJson('/cluster', (body, responseTime) => ({
    cluster: clusterSchema.parse(body),
    daemonTime: responseTime,
  }));
  if (!cluster.enabled) return fetchStandaloneCluster(client);

  const fleetNodes = await fetchFleetNodes(client);
  const nodes = fleetNodes.length > 0 ? fleetNodes : mapNodesWithoutJobs(cluster, daemonTime);
  const hasInvisiblePeer = nodes.some(
    (node) => !node.isSelf && (node.jobs === null || node.isJobListTruncated),
  );
  return {
    isClustered: true,
    selfName: cluster.node_name,
    leaderName: cluster.leader,
    hasQuorum: cluster.quorate,
    quorumSize: cluster.quorum,
    conflicts: mapConflicts(cluster),
    isPartialView: fleetNodes.length === 0 || hasInvisiblePeer,
    nodes,
  };
}
