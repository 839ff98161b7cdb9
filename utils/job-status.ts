import type { Job, JobStatus } from '@/types/job';
import type { RunState } from '@/types/run';

import { hasVerdict, isFailedState } from './runs/run-state';

/** Worst first. */
export const JOB_STATUS_ORDER: readonly JobStatus[] = [
  'failed',
  'stale',
  'late',
  'long',
  'unknown',
  'running',
  'paused',
  'idle',
  'disabled',
];

/** The state of the latest run that was neither cancelled nor skipped. */
export function getLatestVerdict(job: Pick<Job, 'lastRun' | 'recentRuns'>): RunState | undefined {
  if (job.lastRun && hasVerdict(job.lastRun)) return job.lastRun.state;
  return job.recentRuns.findLast(hasVerdict)?.state;
}

/**
 * `earlierVerdict` applies when skipped runs have pushed every verdict out of `job.recentRuns`,
 * so that a long pause does not turn a failed job healthy.
 */
export function getJobStatus(job: Omit<Job, 'status'>, earlierVerdict?: RunState): JobStatus {
  const verdict = getLatestVerdict(job) ?? (job.lastRun ? earlierVerdict : undefined);
  if (isFailedState(verdict) || job.hasHiddenFailure) return 'failed';

  const breachedCheck =
    job.slaBreaches.length > 0 &&
    JOB_STATUS_ORDER.find((status) => job.slaBreaches.some((breach) => breach.check === status));
  if (breachedCheck) return breachedCheck;
  if (job.isUnreadable || verdict === 'unknown') return 'unknown';
  if (job.isRunning) return 'running';
  if (job.pause) return 'paused';
  return job.isEnabled ? 'idle' : 'disabled';
}
