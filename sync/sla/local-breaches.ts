import { attemptAsync } from 'es-toolkit';

import { SECOND_MS } from '@/constants/time';
import { fetchRunningSince } from '@/services/daemon/running-since';
import { getCluster } from '@/store/clusters-store';
import { getConnection } from '@/store/connections-store';
import { getJobs } from '@/store/jobs-store';
import { jobWatchesStore, maxRuntimesStore } from '@/store/sla-store';
import type { AlertEvent } from '@/types/alert';
import type { Job, SlaBreach } from '@/types/job';
import { createSlaEvent } from '@/utils/alerts/events';
import { formatDuration } from '@/utils/format';
import { checkJobs, hasPollingGap, type SlaInput, type SlaResult } from '@/utils/sla/check-jobs';
import { getLastRunTime } from '@/utils/sla/job-watch';

import { ingestAlerts } from '../alerts/intake';
import type { PollContext } from '../polling/poll-context';

/** Further running jobs wait for the next poll. */
const MAX_START_REQUESTS_PER_POLL = 8;

/** By job list, which keeps its identity while the daemon answers 304. */
const latestChecks = new WeakMap<Job[], { input: SlaInput; result: SlaResult }>();

function createInput({ server, client, startedAt }: PollContext, jobs: Job[]): SlaInput {
  const { lastSeenAt, failureCount } = getConnection(server.id);
  const clockOffsetMs = client.getClockOffsetMs();
  return {
    jobs,
    previousJobs: getJobs(server.id),
    watches: jobWatchesStore.getValue(server.id),
    maxRuntimes: maxRuntimesStore.getValue(server.id),
    cluster: getCluster(server.id),
    // The job list is at least as recent as the poll's start, however long the poll has taken.
    now: startedAt + clockOffsetMs,
    previousPollAt: lastSeenAt === null ? null : lastSeenAt + clockOffsetMs,
    wasUnreachable: failureCount > 0,
  };
}

function findReusableResult(input: SlaInput): SlaResult | null {
  const latest = latestChecks.get(input.jobs);
  if (!latest || hasPollingGap(input) || input.now >= latest.result.validUntil) return null;
  const keys = ['previousJobs', 'watches', 'maxRuntimes', 'cluster'] as const;
  return keys.every((key) => input[key] === latest.input[key]) ? latest.result : null;
}

function runChecks(context: PollContext, jobs: Job[]): SlaResult {
  const input = createInput(context, jobs);
  const reusableResult = findReusableResult(input);
  if (reusableResult) return reusableResult;

  const serverId = context.server.id;
  const result = checkJobs(input);
  latestChecks.set(jobs, { input, result });
  jobWatchesStore.putItems(serverId, result.changedWatches);
  if (jobWatchesStore.getValue(serverId).size > jobs.length) {
    const jobNames = new Set(jobs.map((job) => job.name));
    const removedNames = [...input.watches.keys()].filter((name) => !jobNames.has(name));
    jobWatchesStore.deleteItems(serverId, removedNames);
  }
  return result;
}

/** If the daemon does not give the start, the poll that first saw the run remains the bound. */
async function refineRunningSince({ server, client }: PollContext, job: Job): Promise<void> {
  const [, startedAt] = await attemptAsync(() => fetchRunningSince(client, job.name));
  const watch = jobWatchesStore.getValue(server.id).get(job.name);
  if (!watch) return;
  // With overlapping instances, the reported start can belong to one that has ended since.
  const runningSince =
    startedAt === null ? watch.runningSince : Math.max(startedAt, getLastRunTime(job));
  jobWatchesStore.putItems(server.id, [
    [job.name, { ...watch, runningSince, isStartFetched: true }],
  ]);
}

function createOverrunEvent({
  jobName,
  breach,
}: {
  jobName: string;
  breach: SlaBreach;
}): AlertEvent {
  return {
    ...createSlaEvent(jobName, breach),
    title: `${jobName} ran long`,
    body: `It took more than ${formatDuration((breach.thresholdSeconds ?? 0) * SECOND_MS)}`,
  };
}

/** Adds the breaches that the phone detects. A job without one keeps its identity. */
export async function addLocalBreaches(context: PollContext, jobs: Job[]): Promise<Job[]> {
  let result = runChecks(context, jobs);
  if (result.jobsNeedingStart.length > 0) {
    const runningJobs = result.jobsNeedingStart.slice(0, MAX_START_REQUESTS_PER_POLL);
    await Promise.all(runningJobs.map((job) => refineRunningSince(context, job)));
    result = runChecks(context, jobs);
  }
  const events = result.unseenOverruns.map(createOverrunEvent);
  ingestAlerts(context.services, context.server.id, 'poll', events);
  return result.jobs;
}
