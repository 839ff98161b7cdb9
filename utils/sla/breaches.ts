import { SECOND_MS } from '@/constants/time';
import type { Job, SlaBreach, SlaCheck } from '@/types/job';

import { type Deadlines, START_GRACE_MS } from './deadlines';
import { getLastRunTime, hasScheduleChanged, isSuspended, type JobObservation } from './job-watch';

export const SLA_CHECKS: readonly SlaCheck[] = ['late', 'stale', 'long'];

function findPhoneBreach(job: Job, check: SlaCheck): SlaBreach | undefined {
  return job.slaBreaches.find((breach) => breach.check === check && breach.detectedBy === 'phone');
}

function hasNewRun({ job, previousJob }: JobObservation): boolean {
  return getLastRunTime(job) > getLastRunTime(previousJob);
}

/** Inline history has no times, so a success behind a later run is recognized by its duration. */
function hasNewSuccess({ job, previousJob }: JobObservation): boolean {
  if (job.lastRun?.state === 'succeeded') return true;
  const success = job.recentRuns.findLast((run) => run.state === 'succeeded');
  if (!success) return false;
  return !previousJob.recentRuns.some((run) => run.durationMs === success.durationMs);
}

/** A breach ends only on evidence, so it survives a restart or a node that goes out of view. */
function hasEnded(breach: SlaBreach, observation: JobObservation, deadline: number): boolean {
  const { job, observedAt } = observation;
  if (isSuspended(job) || job.slaThresholds[breach.check] !== undefined) return true;
  if (observedAt === null) return false;
  const hasRunSince = getLastRunTime(job) > breach.since - START_GRACE_MS && hasNewRun(observation);
  switch (breach.check) {
    case 'late':
      return job.isRunning || hasRunSince || hasScheduleChanged(observation);
    case 'stale':
      return (hasRunSince && hasNewSuccess(observation)) || hasScheduleChanged(observation);
    case 'long':
      return hasRunSince || deadline >= observedAt;
  }
}

/** Returns the job's phone-detected breaches. One that persists keeps its `since`. */
export function listBreaches(
  observation: JobObservation,
  deadlines: Deadlines,
  maxRuntimeSeconds: number | null = null,
): SlaBreach[] {
  const { job, previousJob, observedAt } = observation;
  const breaches: SlaBreach[] = [];
  for (const check of SLA_CHECKS) {
    const since = deadlines[check];
    const openBreach = findPhoneBreach(previousJob, check);
    if (openBreach && !hasEnded(openBreach, observation, since)) {
      breaches.push(openBreach);
    } else if (observedAt !== null && observedAt > since && !isSuspended(job)) {
      const thresholds = { late: START_GRACE_MS / SECOND_MS, stale: null, long: maxRuntimeSeconds };
      breaches.push({ check, since, thresholdSeconds: thresholds[check], detectedBy: 'phone' });
    }
  }
  return breaches;
}

/** Returns the breach of a run that passed its maximum runtime and ended between two polls. */
export function findUnseenOverrun(
  observation: JobObservation,
  maxRuntimeSeconds: number,
): SlaBreach | null {
  const { job, previousJob } = observation;
  if (job.slaThresholds.long !== undefined || !hasNewRun(observation)) return null;
  const excessMs = (job.lastRun?.durationMs ?? 0) - maxRuntimeSeconds * SECOND_MS;
  if (excessMs <= 0 || findPhoneBreach(previousJob, 'long')) return null;
  const since = getLastRunTime(job) - excessMs;
  return { check: 'long', since, thresholdSeconds: maxRuntimeSeconds, detectedBy: 'phone' };
}
