import { isEqual } from 'es-toolkit';

import { getJobs, setJobs } from '@/store/jobs-store';
import { getRunCursors } from '@/store/run-cursors-store';
import type { Job } from '@/types/job';
import { getJobStatus } from '@/utils/job-status';

/** The next run is derived from a countdown and a `Date` header in whole seconds. */
const NEXT_RUN_JITTER_MS = 2000;

function isUnchanged(job: Job, storedJob: Job): boolean {
  const nextRunShiftMs = Math.abs((job.nextRunAt ?? 0) - (storedJob.nextRunAt ?? 0));
  return (
    nextRunShiftMs <= NEXT_RUN_JITTER_MS &&
    isEqual({ ...job, nextRunAt: storedJob.nextRunAt }, storedJob)
  );
}

/** Stores jobs with their final status. Unchanged jobs keep their identity and are not rewritten. */
export function storeJobs(serverId: string, jobs: Job[]): void {
  const storedJobs = getJobs(serverId);
  const cursors = getRunCursors(serverId);
  const nextJobs = new Map<string, Job>();
  let hasChanges = false;

  for (const polledJob of jobs) {
    const storedJob = storedJobs.get(polledJob.name);
    const storedVerdict = storedJob?.status === 'failed' ? 'failed' : undefined;
    const ownVerdict = polledJob.lastRun?.peerName
      ? undefined
      : cursors.get(polledJob.name)?.verdict;
    const job = { ...polledJob, status: getJobStatus(polledJob, ownVerdict ?? storedVerdict) };
    const nextJob = storedJob && isUnchanged(job, storedJob) ? storedJob : job;
    nextJobs.set(job.name, nextJob);
    hasChanges ||= nextJob !== storedJob;
  }

  if (hasChanges || nextJobs.size !== storedJobs.size) setJobs(serverId, nextJobs);
}
