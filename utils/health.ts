import { UNREACHABLE_FAILURE_COUNT } from '@/constants/limits';
import type { Cluster } from '@/types/cluster';
import type { Connection, ConnectionProblem, Health } from '@/types/connection';
import type { Job } from '@/types/job';
import type { WorkflowOverview } from '@/types/workflow';

/** Covers the duration of a slow poll. */
const POLL_GRACE_MS = 30_000;
/** A screen's `now` can lag behind the latest poll. A longer lag means that the clock was set back. */
const MAX_CLOCK_LAG_MS = 120_000;

export interface JobCounts {
  total: number;
  failed: number;
  running: number;
  /** Jobs with any SLA breach. */
  late: number;
  unknown: number;
}

export interface ServerState {
  pollSeconds: number;
  connection: Connection;
  jobCounts: JobCounts;
  cluster: Cluster | null;
  workflows: WorkflowOverview;
}

const jobCountsCache = new WeakMap<ReadonlyMap<string, Job>, JobCounts>();

/** Memoized by the identity of `jobs`. */
export function countJobs(jobs: ReadonlyMap<string, Job>): JobCounts {
  const cachedCounts = jobCountsCache.get(jobs);
  if (cachedCounts) return cachedCounts;

  const counts = { total: jobs.size, failed: 0, running: 0, late: 0, unknown: 0 };
  for (const job of jobs.values()) {
    if (job.status === 'failed') counts.failed++;
    if (job.status === 'unknown') counts.unknown++;
    if (job.isRunning) counts.running++;
    if (job.slaBreaches.length > 0) counts.late++;
  }
  jobCountsCache.set(jobs, counts);
  return counts;
}

export function needsRepairing(problem: ConnectionProblem | null): boolean {
  return (
    problem?.kind === 'token_rejected' ||
    problem?.kind === 'scope_missing' ||
    problem?.kind === 'certificate_changed' ||
    problem?.kind === 'certificate_untrusted'
  );
}

/** True if the latest poll succeeded and the next one is not overdue. `now` is phone time. */
export function isDataCurrent(connection: Connection, pollSeconds: number, now: number): boolean {
  if (connection.lastSeenAt === null || connection.failureCount > 0) return false;
  const ageMs = now - connection.lastSeenAt;
  return ageMs >= -MAX_CLOCK_LAG_MS && ageMs <= pollSeconds * 1000 + POLL_GRACE_MS;
}

export function countLostNodes(cluster: Cluster | null): number {
  const nodes = cluster?.nodes ?? [];
  return nodes.filter(({ state }) => state === 'lost' || state === 'never_seen').length;
}

export function hasClusterConflict(cluster: Cluster | null): boolean {
  if (cluster === null) return false;
  return cluster.conflicts.length > 0 || cluster.nodes.some(({ state }) => state === 'conflicting');
}

export function isPartialView({ jobCounts, cluster, workflows }: ServerState): boolean {
  if (cluster === null || cluster.isPartialView) return true;
  const hasUnknownNode = cluster.nodes.some(({ state }) => state === 'unknown');
  return hasUnknownNode || jobCounts.unknown > 0 || workflows.isIncomplete;
}

function isDegraded({ jobCounts, cluster, workflows }: ServerState): boolean {
  return (
    jobCounts.failed > 0 ||
    jobCounts.late > 0 ||
    workflows.failedWorkflowNames.length > 0 ||
    countLostNodes(cluster) > 0 ||
    hasClusterConflict(cluster)
  );
}

/** `now` is phone time. */
export function getHealth(state: ServerState, now: number): Health {
  const { problem, failureCount } = state.connection;
  if (needsRepairing(problem)) return 'blocked';
  if (problem?.kind === 'http_error' && problem.status >= 500) return 'down';
  if (failureCount >= UNREACHABLE_FAILURE_COUNT) return 'unreachable';
  if (state.cluster?.hasQuorum === false) return 'down';
  if (isDegraded(state)) return 'degraded';
  if (!isDataCurrent(state.connection, state.pollSeconds, now)) return 'unknown';
  return isPartialView(state) ? 'partial' : 'ok';
}
