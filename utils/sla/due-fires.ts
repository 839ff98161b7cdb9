import { range } from 'es-toolkit';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { Job } from '@/types/job';

import { type CronSchedule, readCron } from '../cron';
import { getLastRunTime, type JobWatch, recordAnnouncedFire } from './job-watch';
import { listFireTimes } from '../cron/fires';
import { getPrediction, type Prediction } from '../schedule/prediction';

/** Every quarter hour from UTC−12 to UTC+14. */
const POSSIBLE_OFFSETS_MS = range(-12 * HOUR_MS, 14 * HOUR_MS + 1, 15 * MINUTE_MS);

/** A watch changes identity with its job's schedule and running state, so it is a valid key. */
const predictedFiresCache = new WeakMap<JobWatch, { after: number; fires: number[] | null }>();
const latestFiresBySchedule = new WeakMap<
  CronSchedule,
  { zone: string; after: number; fires: number[] }
>();

/** Returns the times by which the next two fires have passed, whatever the job's zone is. */
function listLatestPossibleFires(job: Job, after: number): number[] {
  const result = readCron(job.resolvedCron);
  if (!result.ok) return [];
  let latestFires = [0, 0];
  for (const offset of POSSIBLE_OFFSETS_MS) {
    const wallTimes = listFireTimes(result.schedule, 'UTC', { after: after + offset, limit: 2 });
    if (wallTimes.length < 2) return [];
    latestFires = latestFires.map((fire, index) =>
      Math.max(fire, (wallTimes[index] ?? 0) - offset),
    );
  }
  return latestFires;
}

/** Jobs that share a schedule usually last ran before the same fire, and so share the result. */
function listNextTwoFires({ schedule, zone }: Prediction, after: number): number[] {
  const latest = latestFiresBySchedule.get(schedule);
  if (latest?.zone === zone && latest.after <= after && after < (latest.fires[0] ?? Infinity)) {
    return latest.fires;
  }
  const fires = listFireTimes(schedule, zone, { after, limit: 2 });
  latestFiresBySchedule.set(schedule, { zone, after, fires });
  return fires;
}

function predictFires(job: Job, after: number): number[] | null {
  const prediction = getPrediction(job);
  if (prediction) return listNextTwoFires(prediction, after);
  // The daemon announces no next run for a running job, yet a hung one must still go stale.
  return job.isRunning ? listLatestPossibleFires(job, after) : null;
}

/** Returns the first two fires that no finished run has followed, and the watch to store. */
export function findDueFires(job: Job, watch: JobWatch): { fires: number[]; watch: JobWatch } {
  if (watch.watchedSince === null) return { fires: [], watch };
  const after = Math.max(watch.watchedSince, getLastRunTime(job));
  let predicted = predictedFiresCache.get(watch);
  if (predicted?.after !== after) {
    predicted = { after, fires: predictFires(job, after) };
    predictedFiresCache.set(watch, predicted);
  }
  if (predicted.fires) return { fires: predicted.fires, watch };

  const nextWatch = recordAnnouncedFire(job, watch);
  return { fires: nextWatch.announcedFires ?? [], watch: nextWatch };
}
