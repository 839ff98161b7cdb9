import { HOUR_MS } from '@/constants/time';
import type { Job } from '@/types/job';

import { readCron } from '../cron';
import { getLastRunTime, type JobWatch, recordAnnouncedFire } from './job-watch';
import { listFireTimes } from '../cron/fires';
import { getPrediction } from '../schedule/prediction';

/** The range of UTC offsets in use, from UTC−12 to UTC+14. */
const MAX_OFFSET_WEST_MS = 12 * HOUR_MS;
const MAX_OFFSET_EAST_MS = 14 * HOUR_MS;

/** A watch changes identity with its job's schedule, so it is a valid cache key. */
const predictedFiresCache = new WeakMap<JobWatch, { after: number; fires: number[] | null }>();

function predictFires(job: Job, watch: JobWatch, after: number): number[] | null {
  const cached = predictedFiresCache.get(watch);
  if (cached?.after === after) return cached.fires;
  const prediction = getPrediction(job);
  const fires =
    prediction && listFireTimes(prediction.schedule, prediction.zone, { after, limit: 2 });
  predictedFiresCache.set(watch, { after, fires });
  return fires;
}

/** Returns times by which the next two fires have passed, whatever the job's zone is. */
function listLatestPossibleFires(job: Job, after: number): number[] {
  const result = readCron(job.resolvedCron);
  if (!result.ok) return [];
  return listFireTimes(result.schedule, 'UTC', { after: after + MAX_OFFSET_EAST_MS, limit: 2 }).map(
    (wallTime) => wallTime + MAX_OFFSET_WEST_MS,
  );
}

/** Returns the first two fires that no finished run has followed, and the watch to store. */
export function findDueFires(job: Job, watch: JobWatch): { fires: number[]; watch: JobWatch } {
  if (watch.watchedSince === null) return { fires: [], watch };
  const after = Math.max(watch.watchedSince, getLastRunTime(job));
  const predictedFires = predictFires(job, watch, after);
  if (predictedFires) return { fires: predictedFires, watch };

  const nextWatch = recordAnnouncedFire(job, watch);
  const announcedFires = nextWatch.announcedFires ?? [];
  // The daemon announces no next run for a running job, yet a hung one must still go stale.
  const needsBound = job.isRunning && announcedFires.length < 2;
  return {
    fires: needsBound ? listLatestPossibleFires(job, after) : announcedFires,
    watch: nextWatch,
  };
}
