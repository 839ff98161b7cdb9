import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { Job, SlaCheck } from '@/types/job';

import { getLatestVerdict } from '../job-status';
import type { JobWatch } from './job-watch';
import { getLongestRunMs } from './longest-run';
import { isFailedState } from '../runs/run-state';

export const START_GRACE_MS = MINUTE_MS;

/** A run is hung once it exceeds the job's longest recent success by this factor, plus the grace. */
const HUNG_RUNTIME_FACTOR = 1.5;

/** When each check is breached if the job's state stays as it is. Infinity means never. */
export type Deadlines = Record<SlaCheck, number>;

function getStaleDeadline(job: Job, watch: JobWatch, secondFire: number): number {
  // A failing job has paged already, so only a run that outlasts its failures makes it stale.
  const isFailing = isFailedState(getLatestVerdict(job));
  if (watch.runningSince === undefined) return isFailing ? Infinity : secondFire + START_GRACE_MS;

  const recentRuntimeMs = isFailing ? getLongestRunMs(job) : getLongestRunMs(job, 'succeeded');
  const usualRuntimeMs = recentRuntimeMs || (watch.earlierRuntimeMs ?? 0);
  const hungAt = watch.runningSince + usualRuntimeMs * HUNG_RUNTIME_FACTOR;
  return Math.max(secondFire, hungAt) + START_GRACE_MS;
}

/** `dueFires` are the first two fires that no finished run has followed. */
export function getDeadlines(
  job: Job,
  watch: JobWatch,
  dueFires: readonly number[],
  maxRuntimeSeconds = Infinity,
): Deadlines {
  const { late, stale, long } = job.slaThresholds;
  const lateAt = job.isRunning ? Infinity : (dueFires[0] ?? Infinity) + START_GRACE_MS;
  const longAt = (watch.runningSince ?? Infinity) + maxRuntimeSeconds * SECOND_MS;
  return {
    late: late === undefined ? lateAt : Infinity,
    stale: stale === undefined ? getStaleDeadline(job, watch, dueFires[1] ?? Infinity) : Infinity,
    long: long === undefined ? longAt : Infinity,
  };
}
