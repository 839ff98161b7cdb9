import type { Cluster } from '@/types/cluster';
import type { Job, SlaBreach } from '@/types/job';

import { findUnseenOverrun, listBreaches, SLA_CHECKS } from './breaches';
import { getDeadlines, START_GRACE_MS } from './deadlines';
import { findDueFires } from './due-fires';
import {
  getLastRunTime,
  getObservationTime,
  hasLostHistory,
  type JobWatch,
  type ServerObservation,
  updateWatch,
} from './job-watch';

/** Times are on the daemon's clock. Maps are keyed by job name. */
export interface SlaInput {
  jobs: Job[];
  previousJobs: ReadonlyMap<string, Job>;
  watches: ReadonlyMap<string, JobWatch>;
  maxRuntimes: ReadonlyMap<string, number>;
  cluster: Cluster | null;
  now: number;
  /** The previous successful poll, or null before the first. */
  previousPollAt: number | null;
  /** True if a poll failed since then. */
  wasUnreachable: boolean;
}

export interface SlaResult {
  /** The input jobs. Only those with a phone-detected breach are copies. */
  jobs: Job[];
  changedWatches: [string, JobWatch][];
  /** Running jobs whose verdict depends on their exact start. */
  jobsNeedingStart: Job[];
  unseenOverruns: { jobName: string; breach: SlaBreach }[];
  /** The same input gives the same result until this time. */
  validUntil: number;
}

/** True if the daemon can have run a job and restarted since the previous poll. */
export function hasPollingGap({ now, previousPollAt, wasUnreachable }: SlaInput): boolean {
  return wasUnreachable || now - (previousPollAt ?? now) > START_GRACE_MS;
}

/** The daemon reports no uptime, so its oldest listed run is the only bound on a restart. */
function findHistoryStart({ jobs, now, previousPollAt }: SlaInput): number {
  const oldestRunTime = jobs.reduce((time, job) => Math.min(time, getLastRunTime(job) || now), now);
  return oldestRunTime <= (previousPollAt ?? 0) ? 0 : oldestRunTime;
}

function checkJob(job: Job, input: SlaInput, server: ServerObservation, result: SlaResult): void {
  const previousJob = input.previousJobs.get(job.name) ?? job;
  const observation = { job, previousJob, observedAt: getObservationTime(job, server) };
  const storedWatch = input.watches.get(job.name);
  const maxRuntimeSeconds = input.maxRuntimes.get(job.name);

  const { fires, watch } = findDueFires(job, updateWatch(observation, storedWatch, server));
  if (watch !== storedWatch) result.changedWatches.push([job.name, watch]);

  const deadlines = getDeadlines(job, watch, fires, maxRuntimeSeconds);
  const breaches = listBreaches(observation, deadlines, maxRuntimeSeconds);
  result.jobs.push(
    breaches.length === 0 ? job : { ...job, slaBreaches: [...job.slaBreaches, ...breaches] },
  );
  for (const check of SLA_CHECKS) {
    const deadline = deadlines[check];
    if (deadline >= server.now) result.validUntil = Math.min(result.validUntil, deadline);
  }

  if (job.isRunning && !job.currentRun && job.ownerPeerName === null && !watch.isStartFetched) {
    const startNeededAt = maxRuntimeSeconds === undefined ? (fires[1] ?? Infinity) : 0;
    if (startNeededAt < server.now) result.jobsNeedingStart.push(job);
    else result.validUntil = Math.min(result.validUntil, startNeededAt);
  }

  const breach = maxRuntimeSeconds && findUnseenOverrun(observation, maxRuntimeSeconds);
  if (breach) result.unseenOverruns.push({ jobName: job.name, breach });
}

/** Applies the late, stale and long rules to each check that has no threshold on the daemon. */
export function checkJobs(input: SlaInput): SlaResult {
  const hasRestarted = input.jobs.some((job) =>
    hasLostHistory(job, input.previousJobs.get(job.name) ?? job),
  );
  const server: ServerObservation = {
    now: input.now,
    cluster: input.cluster,
    isFirstPoll: input.previousPollAt === null,
    hasRestarted,
    historyStart: hasRestarted || hasPollingGap(input) ? findHistoryStart(input) : 0,
  };
  const result: SlaResult = {
    jobs: [],
    changedWatches: [],
    jobsNeedingStart: [],
    unseenOverruns: [],
    validUntil: Infinity,
  };
  for (const job of input.jobs) checkJob(job, input, server, result);
  return result;
}
