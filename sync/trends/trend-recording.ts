import { MINUTE_MS } from '@/constants/time';
import type { AppServices } from '@/services/app-services';
import {
  getRecordedJobNames,
  MAX_RECORDED_JOB_COUNT,
  saveRunBatches,
} from '@/store/daily-totals-store';
import { useJobsStore } from '@/store/jobs-store';
import type { Job } from '@/types/job';
import type { RunBatch } from '@/types/trend';
import { appendPollBatch, createPollBatch } from '@/utils/trends/run-batches';

/** A batch that is lost before its save leaves a day marked as partial, never miscounted. */
const SAVE_INTERVAL_MS = MINUTE_MS;

type Jobs = ReadonlyMap<string, Job>;
type BatchesByJobName = Map<string, RunBatch[]>;

function collectBatches(
  serverId: string,
  previousJobs: Jobs,
  jobs: Jobs,
  batches: BatchesByJobName,
): void {
  const recordedNames = new Set([...getRecordedJobNames(serverId), ...batches.keys()]);
  for (const job of jobs.values()) {
    if (recordedNames.size >= MAX_RECORDED_JOB_COUNT && !recordedNames.has(job.name)) continue;
    const previousJob = previousJobs.get(job.name);
    const batch = previousJob && previousJob !== job ? createPollBatch(previousJob, job) : null;
    if (batch === null) continue;
    recordedNames.add(job.name);
    batches.set(job.name, appendPollBatch(batches.get(job.name) ?? [], batch));
  }
}

/** Adds the runs that polls reveal to the daily totals, without a request. Returns its stop function. */
export function startTrendRecording({ lifecycle }: AppServices): () => void {
  const unsavedBatches = new Map<string, BatchesByJobName>();
  let savedAt = Date.now();

  function saveBatches(): void {
    for (const [serverId, batches] of unsavedBatches) saveRunBatches(serverId, batches, 'poll');
    unsavedBatches.clear();
    savedAt = Date.now();
  }

  const removeForegroundListener = lifecycle.addForegroundListener(saveBatches);
  const unsubscribe = useJobsStore.subscribe((jobsByServerId, previousJobsByServerId) => {
    for (const [serverId, jobs] of Object.entries(jobsByServerId)) {
      const previousJobs = previousJobsByServerId[serverId];
      if (!jobs || !previousJobs || jobs === previousJobs) continue;
      const batches: BatchesByJobName = unsavedBatches.get(serverId) ?? new Map();
      collectBatches(serverId, previousJobs, jobs, batches);
      unsavedBatches.set(serverId, batches);
    }
    // In the background, the OS may suspend the app right after the poll.
    if (!lifecycle.isForeground() || Date.now() - savedAt >= SAVE_INTERVAL_MS) saveBatches();
  });

  return () => {
    removeForegroundListener();
    unsubscribe();
  };
}
