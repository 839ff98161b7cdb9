import { isEqual } from 'es-toolkit';

import type { Cluster } from '@/types/cluster';
import type { Job } from '@/types/job';

import { getLongestRunMs } from './longest-run';
import { NEXT_RUN_TOLERANCE_MS } from '../schedule/prediction';

/** What the SLA checks remember about a job, beyond its previous poll. Times are the daemon's. */
export interface JobWatch {
  /** Only later fires count as missed. Null while the job is paused, disabled or not visible. */
  watchedSince: number | null;
  /** The running instance started at or before this time. */
  runningSince?: number;
  /** True once the daemon was asked for the running instance's start. */
  isStartFetched?: boolean;
  /** The longest successful run before the daemon lost its history. */
  earlierRuntimeMs?: number;
  /** The next runs that the daemon announced, for a job that cannot be predicted. */
  announcedFires?: number[];
}

export interface ServerObservation {
  now: number;
  cluster: Cluster | null;
  isFirstPoll: boolean;
  /** True if a job lost its history since the previous poll. */
  hasRestarted: boolean;
  /** Runs before this time may be missing after a restart. Zero if the history is continuous. */
  historyStart: number;
}

export interface JobObservation {
  job: Job;
  /** The job at the previous poll, with its breaches. For a new job, it is `job`. */
  previousJob: Job;
  /** When the job's state was current, or null if the node that runs it is not visible. */
  observedAt: number | null;
}

export function getLastRunTime({ lastRun }: Job): number {
  return lastRun?.endedAt ?? lastRun?.startedAt ?? 0;
}

export function hasLostHistory(job: Job, previousJob: Job): boolean {
  return getLastRunTime(job) < getLastRunTime(previousJob);
}

export function isSuspended(job: Job): boolean {
  return !job.isEnabled || job.pause !== null;
}

export function hasScheduleChanged({ job, previousJob }: JobObservation): boolean {
  if (job.isUnreadable || previousJob.isUnreadable) return false;
  return job.resolvedCron !== previousJob.resolvedCron || job.timezone !== previousJob.timezone;
}

/** A peer's runs arrive by gossip, so they are only as recent as its last heartbeat. */
export function getObservationTime(job: Job, { now, cluster }: ServerObservation): number | null {
  if (job.isUnreadable) return null;
  if (!job.runsOnEveryNode && !cluster?.hasQuorum) return null;
  if (job.ownerPeerName === null) return now;
  const owner = cluster?.nodes.find((node) => node.name === job.ownerPeerName);
  if (owner?.state !== 'online' || owner.lastHeartbeatAt === null) return null;
  return Math.min(now, owner.lastHeartbeatAt);
}

function getWatchStart(
  observation: JobObservation,
  watch: JobWatch | undefined,
  { now, cluster, isFirstPoll, hasRestarted, historyStart }: ServerObservation,
): number | null {
  const { job, previousJob, observedAt } = observation;
  if (observedAt === null || isSuspended(job)) return null;
  if (!watch) {
    // At pairing, an earlier run proves that the job is not new.
    return isFirstPoll && job.lastRun && !cluster?.isPartialView ? getLastRunTime(job) || now : now;
  }
  const isReset =
    hasScheduleChanged(observation) ||
    hasLostHistory(job, previousJob) ||
    job.ownerPeerName !== previousJob.ownerPeerName;
  if (isReset || watch.watchedSince === null) return now;
  const isContinuous = job.lastRun || (job.isRunning && previousJob.isRunning && !hasRestarted);
  return isContinuous ? watch.watchedSince : Math.max(watch.watchedSince, historyStart);
}

/** Returns `watch` itself if nothing in it changes. */
export function updateWatch(
  observation: JobObservation,
  watch: JobWatch | undefined,
  server: ServerObservation,
): JobWatch {
  const { job, previousJob } = observation;
  const watchedSince = getWatchStart(observation, watch, server);
  const isSameRun =
    job.isRunning &&
    getLastRunTime(job) === getLastRunTime(previousJob) &&
    watch?.runningSince !== undefined &&
    !server.hasRestarted;
  const firstSeenAt = isSameRun ? watch?.runningSince : server.now;
  const runningSince = job.isRunning ? (job.currentRun?.startedAt ?? firstSeenAt) : undefined;
  const earlierRuntimeMs = hasLostHistory(job, previousJob)
    ? getLongestRunMs(previousJob, 'succeeded')
    : watch?.earlierRuntimeMs;

  if (watch?.watchedSince === watchedSince && watch.runningSince === runningSince) return watch;
  return {
    watchedSince,
    runningSince,
    isStartFetched: isSameRun ? watch?.isStartFetched : undefined,
    earlierRuntimeMs,
    announcedFires: hasScheduleChanged(observation) ? undefined : watch?.announcedFires,
  };
}

/** Keeps the first two announced runs that no run has followed. Returns `watch` if unchanged. */
export function recordAnnouncedFire(job: Job, watch: JobWatch): JobWatch {
  const { watchedSince, announcedFires = [] } = watch;
  const fires: number[] = [];
  let latestTime = Math.max(watchedSince ?? Infinity, getLastRunTime(job));
  for (const fire of [...announcedFires, job.nextRunAt ?? 0]) {
    if (fires.length === 2 || fire <= latestTime + NEXT_RUN_TOLERANCE_MS) continue;
    fires.push(fire);
    latestTime = fire;
  }
  return isEqual(fires, announcedFires) ? watch : { ...watch, announcedFires: fires };
}
