import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { Job } from '@/types/job';

import { type CronSchedule, readCron } from '../cron';
import { listFireTimes } from '../cron/fires';
import { iterateSegments } from '../cron/segments';
import { isZoneSupported } from '../cron/zone-offsets';

/** `Job.nextRunAt` is derived from a countdown and a `Date` header in whole seconds. */
export const NEXT_RUN_TOLERANCE_MS = 5 * SECOND_MS;

const ZONE_RULE_SHIFTS_MS = [-60, -30, 30, 60].map((minutes) => minutes * MINUTE_MS);

/** Everything that determines when a job fires. */
export interface Prediction {
  schedule: CronSchedule;
  zone: string;
  /** Fires before this time are skipped. It is Infinity for a disabled job or an endless pause. */
  activeFrom: number;
}

export interface ScheduleGroup {
  prediction: Prediction;
  jobs: Job[];
}

function getActiveFrom({ isEnabled, pause }: Job): number {
  if (!isEnabled) return Infinity;
  return pause ? (pause.until ?? Infinity) : 0;
}

/** True if the daemon's next run is off by a DST shift, so one side has an outdated zone database. */
function hasConflictingZoneRules(schedule: CronSchedule, zone: string, nextRunAt: number): boolean {
  function hasFireNear(time: number): boolean {
    const window = { after: time - NEXT_RUN_TOLERANCE_MS, until: time + NEXT_RUN_TOLERANCE_MS };
    return listFireTimes(schedule, zone, { ...window, limit: 1 }).length > 0;
  }
  if (zone === 'UTC' || hasFireNear(nextRunAt)) return false;
  return ZONE_RULE_SHIFTS_MS.some((shiftMs) => hasFireNear(nextRunAt + shiftMs));
}

/** Returns null for `@reboot`, an unknown syntax, or a zone whose rules the phone does not know. */
export function getPrediction(job: Job): Prediction | null {
  const { timezone: zone, nextRunAt } = job;
  const result = readCron(job.resolvedCron);
  if (!result.ok || result.schedule.isReboot || zone === null || !isZoneSupported(zone))
    return null;
  if (nextRunAt !== null && hasConflictingZoneRules(result.schedule, zone, nextRunAt)) return null;
  return { schedule: result.schedule, zone, activeFrom: getActiveFrom(job) };
}

/** Returns a `getPrediction` that gives the same object for jobs that fire at the same times. */
export function createPredictionLookup(): (job: Job) => Prediction | null {
  const predictions = new Map<string, Prediction | null>();
  return (job) => {
    const key = `${job.timezone} ${getActiveFrom(job)} ${job.resolvedCron}`;
    let prediction = predictions.get(key);
    if (prediction === undefined) {
      prediction = getPrediction(job);
      predictions.set(key, prediction);
    }
    return prediction;
  };
}

/** Groups the enabled jobs by their fire times. */
export function groupBySchedule(jobs: Iterable<Job>) {
  const lookUpPrediction = createPredictionLookup();
  const groups = new Map<Prediction, ScheduleGroup>();
  const unpredictableJobs: Job[] = [];
  for (const job of jobs) {
    if (!job.isEnabled) continue;
    const prediction = lookUpPrediction(job);
    const group = prediction && groups.get(prediction);
    if (group) group.jobs.push(job);
    else if (prediction) groups.set(prediction, { prediction, jobs: [job] });
    else unpredictableJobs.push(job);
  }
  return { groups: [...groups.values()], unpredictableJobs };
}

/** Returns up to `limit` fires in `(after, until]`, without those that a pause skips. */
export function listActiveFires(
  { schedule, zone, activeFrom }: Prediction,
  range: { after: number; until?: number; limit: number },
): number[] {
  return listFireTimes(schedule, zone, { ...range, after: Math.max(range.after, activeFrom - 1) });
}

/** Like `listActiveFires`, as segments. */
export function iterateActiveSegments(prediction: Prediction, after: number, until: number) {
  const { schedule, zone, activeFrom } = prediction;
  return iterateSegments(schedule, zone, Math.max(after, activeFrom - 1), until);
}

/** Returns the daemon's own next run without its jitter, or null if a pause skips it. */
export function getAnnouncedFire(job: Job): number | null {
  const { nextRunAt } = job;
  if (nextRunAt === null || nextRunAt < getActiveFrom(job)) return null;
  const nearestMinute = Math.round(nextRunAt / MINUTE_MS) * MINUTE_MS;
  const isWholeMinute = Math.abs(nextRunAt - nearestMinute) < NEXT_RUN_TOLERANCE_MS / 2;
  return isWholeMinute ? nearestMinute : Math.round(nextRunAt / SECOND_MS) * SECOND_MS;
}

/** Explains why `getPrediction(job)` is null. */
export function describeUnpredictability(job: Job): string {
  const result = readCron(job.resolvedCron);
  if (!result.ok) return 'Nightjar cannot read this schedule.';
  if (result.schedule.isReboot) return 'It runs when the scheduler starts, at no set time.';
  if (job.timezone === null)
    return 'It follows the server’s own clock, whose time zone is unknown.';
  return isZoneSupported(job.timezone)
    ? `This phone and the server disagree about the time in ${job.timezone}.`
    : `This phone does not know the time zone ${job.timezone}.`;
}
