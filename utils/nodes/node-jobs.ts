import { compact, sortBy } from 'es-toolkit';

import type { ClusterNode, NodeJob } from '@/types/cluster';
import type { Job, JobStatus } from '@/types/job';

import { formatCount } from '../format';
import { JOB_STATUS_ORDER } from '../job-status';
import { hasVerdict, isFailedState } from '../runs/run-state';

export interface NodeJobEntry extends NodeJob {
  /** Null if the job has not run on the node. */
  status: JobStatus | null;
}

function getStatusOnNode({ lastRun, isRunning }: NodeJob, job: Job | undefined): JobStatus | null {
  if (isFailedState(lastRun?.state)) return 'failed';
  if (isRunning) return 'running';
  if (lastRun === null) return null;
  if (lastRun.state === 'unknown') return 'unknown';
  // A node reports only its last run, and a skipped or cancelled one can hide a failure.
  if (!hasVerdict(lastRun)) return job?.status ?? 'unknown';
  const isAboutAnotherNode = job?.status === 'failed' || job?.status === 'running';
  return job && !isAboutAnotherNode ? job.status : 'idle';
}

/** `jobs` is the paired server's job list. Returns null if the node's jobs are not reported. */
export function listNodeJobs(
  node: ClusterNode,
  jobs: ReadonlyMap<string, Job>,
): NodeJobEntry[] | null {
  if (node.isSelf && (node.jobs === null || node.isJobListTruncated)) return [...jobs.values()];
  if (node.jobs === null) return null;
  return node.jobs.map((nodeJob) => ({
    ...nodeJob,
    status: getStatusOnNode(nodeJob, jobs.get(nodeJob.name)),
  }));
}

/** Worst first, then by name. */
export function sortNodeJobs(entries: NodeJobEntry[]): NodeJobEntry[] {
  const getRank = ({ status }: NodeJobEntry) =>
    status === null ? JOB_STATUS_ORDER.length : JOB_STATUS_ORDER.indexOf(status);
  return sortBy(entries, [getRank, 'name']);
}

export function describeNodeJobs(node: ClusterNode, entries: NodeJobEntry[] | null): string {
  if (entries === null) return 'Jobs not reported';
  const failedCount = entries.filter((entry) => entry.status === 'failed').length;
  const runningCount = entries.filter((entry) => entry.isRunning).length;
  const countText = formatCount(entries.length, 'job');
  return compact([
    node.isJobListTruncated && !node.isSelf ? `More than ${countText}` : countText,
    failedCount > 0 && `${failedCount} failed`,
    runningCount > 0 && `${runningCount} running`,
  ]).join(' · ');
}
