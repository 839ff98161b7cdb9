import { getJobs, setJobs } from '@/store/jobs-store';
import { getRunCursors } from '@/store/run-cursors-store';
import type { Job } from '@/types/job';
import { getJobStatus } from '@/utils/job-status';
import { isSameNextRun } from '@/utils/jobs/next-run';

/** For a stored job, a polled job that is known to have the same data. */
const equalPolledJobs = new WeakMap<Job, Job>();

/** Compares JSON, because without a JIT that is many times faster than a deep comparison. */
function hasSameData(storedJob: Job, polledJob: Job): boolean {
  if (storedJob === polledJob || equalPolledJobs.get(storedJob) === polledJob) return true;
  const { nextRunAt, status } = storedJob;
  const isSame =
    isSameNextRun(nextRunAt, polledJob.nextRunAt) &&
    JSON.stringify({ ...polledJob, nextRunAt, status }) === JSON.stringify(storedJob);
  if (isSame) equalPolledJobs.set(storedJob, polledJob);
  return isSame;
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
    const status = getJobStatus(polledJob, ownVerdict ?? storedVerdict);
    if (storedJob?.status === status && hasSameData(storedJob, polledJob)) {
      nextJobs.set(storedJob.name, storedJob);
      continue;
    }
    nextJobs.set(
      polledJob.name,
      polledJob.status === status ? polledJob : { ...polledJob, status },
    );
    hasChanges = true;
  }

  if (hasChanges || nextJobs.size !== storedJobs.size) setJobs(serverId, nextJobs);
}
