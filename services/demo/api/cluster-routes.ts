import { getSecondsUntilFire } from './job-wire';
import { serializeNodeStats } from './node-routes';
import { type DaemonRequest, defineGetRoute, type Reply } from './router';
import { getDurationSeconds } from './run-wire';
import { formatTimestamp } from './wire';
import type { PeerModel } from '../model/daemon';
import { hasRecordedStart, type JobModel, type RunRecord } from '../model/job';
import { createHexId } from '../model/noise';

const GOSSIP_SETTINGS = { backend: 'gossip', distribution: 'single-leader', elect_leader: true };
const GOSSIP_INTERVAL_SECONDS = 2;

function getLastSeen({ state, lostAt }: PeerModel, now: number): string | null {
  if (state === 'never_seen') return null;
  return formatTimestamp(state === 'lost' ? (lostAt ?? now) : now);
}

function serializePeer({ name, state }: PeerModel, now: number) {
  return {
    host: `${name}.internal:7946`,
    status: state === 'online' ? 'agreed' : 'unreachable',
    node_name: state === 'never_seen' ? null : name,
    node_stats: state === 'online' ? serializeNodeStats(name, now) : null,
  };
}

function getCluster({ daemon: { cluster, nodeName }, now }: DaemonRequest): Reply {
  if (!cluster) return { body: { enabled: false, peers: [] } };
  const size = cluster.peers.length + 1;
  const quorum = Math.floor(size / 2) + 1;
  const hasQuorum = cluster.peers.filter(({ state }) => state === 'online').length + 1 >= quorum;
  const leader = hasQuorum ? cluster.leaderName : null;
  const jobSetId = `v1:${createHexId(cluster.leaderName)}`;
  const body = {
    ...GOSSIP_SETTINGS,
    enabled: true,
    node_name: nodeName,
    node_stats: serializeNodeStats(nodeName, now),
    job_set_id: jobSetId,
    cluster_size: size,
    quorum,
    quorate: hasQuorum,
    leader,
    is_leader: leader === nodeName,
    conflict: cluster.conflictNames.length > 0,
    conflict_names: cluster.conflictNames,
    size_conflict: false,
    conflicting_sizes: [],
    policy_conflict: false,
    conflicting_policies: [],
    candidates_truncated: 0,
    peers: cluster.peers.map((peer) => ({
      ...serializePeer(peer, now),
      job_set_id: peer.state === 'never_seen' ? null : jobSetId,
      last_seen: getLastSeen(peer, now),
      last_error: peer.state === 'online' ? null : 'Connection refused',
      mismatch_streak: 0,
    })),
  };
  return { body };
}

function serializeFleetJob(job: JobModel, runs: RunRecord[], now: number) {
  const lastRun = runs.findLast((run) => run.endedAt <= now);
  const isRunning = runs.some((run) => run.endedAt > now);
  const last = lastRun && {
    outcome: lastRun.outcome,
    finished_at: formatTimestamp(lastRun.endedAt),
    duration: getDurationSeconds(lastRun),
    exit_code: hasRecordedStart(lastRun) ? lastRun.exitCode : null,
  };
  return {
    running: isRunning,
    enabled: job.isEnabled ?? true,
    scheduled_in: getSecondsUntilFire(job, isRunning, now),
    last: last ?? null,
  };
}

function getFleet({ daemon: { cluster, nodeName, jobs }, now }: DaemonRequest): Reply {
  if (!cluster?.hasFleet) return { body: { enabled: false, nodes: [] } };
  const serializeJobs = (listRuns: (job: JobModel) => RunRecord[]) =>
    Object.fromEntries(
      [...jobs.values()].map((job) => [job.name, serializeFleetJob(job, listRuns(job), now)]),
    );
  const selfNode = {
    node_name: nodeName,
    host: null,
    self: true,
    status: 'self',
    as_of: formatTimestamp(now),
    jobs: serializeJobs((job) => job.listRuns(now, 2)),
    truncated: false,
    node_stats: serializeNodeStats(nodeName, now),
  };
  const peerNodes = cluster.peers.map((peer) => ({
    ...serializePeer(peer, now),
    self: false,
    as_of: getLastSeen(peer, now),
    jobs: peer.state === 'never_seen' ? null : serializeJobs((job) => peer.listRuns(job, now)),
    truncated: cluster.isTruncated,
  }));
  const body = {
    ...GOSSIP_SETTINGS,
    enabled: true,
    node_name: nodeName,
    interval: GOSSIP_INTERVAL_SECONDS,
    nodes: [selfNode, ...peerNodes],
  };
  return { body };
}

export const CLUSTER_ROUTES = [
  defineGetRoute('/cluster', getCluster),
  defineGetRoute('/fleet', getFleet),
];
