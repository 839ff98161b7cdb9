import { attemptAsync, limitAsync } from 'es-toolkit';

import { fetchRunLedger, fetchRuns, RUN_LIST_LIMIT } from '@/services/daemon/runs';
import { getConnectionProblem } from '@/services/transport/request-error';
import { getAlertWatermarks } from '@/store/alert-watermarks-store';
import { flushRecords } from '@/store/persistence/records';
import { deleteRunCursors, getRunCursors, putRunCursors } from '@/store/run-cursors-store';
import type { Job } from '@/types/job';
import type { Run } from '@/types/run';
import { createRunFailedEvent } from '@/utils/alerts/events';
import { isAfterFailure } from '@/utils/alerts/recovery';
import {
  getTailDurations,
  hasNewRuns,
  mayHaveNewFailures,
  type RunCursor,
} from '@/utils/alerts/run-cursor';
import { getLatestVerdict } from '@/utils/job-status';
import { hasVerdict, isFailedState } from '@/utils/run-state';

import type { PollContext } from './poll-context';
import { ingestAlerts, resolveAlerts } from '../alerts/intake';

const MAX_CONCURRENT_REQUESTS = 4;

interface JobScan {
  job: Job;
  /** Oldest first. */
  runs: Run[];
  failedRuns: Run[];
  /** Null if the scan is incomplete, so the next poll must repeat it. */
  cursor: RunCursor | null;
}

/** Reads the longer run ledger only if the run list does not reach back to `since`. */
async function fetchRunsSince({ client }: PollContext, job: Job, since: number): Promise<Run[]> {
  const runs = await fetchRuns(client, job.name);
  const oldestEndedAt = runs[0]?.endedAt ?? 0;
  if (runs.length < RUN_LIST_LIMIT || (oldestEndedAt <= since && runs.some(hasVerdict)))
    return runs;

  const ledger = await fetchRunLedger(client, job.name);
  return [...ledger.filter((run) => run.endedAt !== null && run.endedAt < oldestEndedAt), ...runs];
}

/** At pairing, a job starts from its latest run. A job added later starts from the pairing. */
function createInitialCursor(job: Job, firstPollAt: number | null): RunCursor {
  if (firstPollAt !== null) {
    return { baselineAt: firstPollAt, lastEndedAt: null, tailDurations: [], verdict: undefined };
  }
  const lastEndedAt = job.lastRun?.endedAt ?? null;
  const tailDurations = getTailDurations(job);
  return { baselineAt: lastEndedAt ?? 0, lastEndedAt, tailDurations, verdict: undefined };
}

function needsRunList(job: Job, cursor: RunCursor): boolean {
  if (hasNewRuns(job, cursor)) return mayHaveNewFailures(job, cursor);
  // A first scan needs the list only to find a failure behind skipped or cancelled runs.
  return job.lastRun !== null && !hasVerdict(job.lastRun) && getLatestVerdict(job) !== 'succeeded';
}

/** `listedRuns` is null if the run list was needed and could not be fetched. */
function createScan(job: Job, cursor: RunCursor, listedRuns: Run[] | null): JobScan {
  const { lastRun } = job;
  const runs = [...(listedRuns ?? [])];
  if (lastRun && !runs.some((run) => run.endedAt === lastRun.endedAt)) runs.push(lastRun);

  // The failure that decides the job's status gets an alert even if it predates the pairing.
  const currentVerdictRun = lastRun && hasVerdict(lastRun) ? lastRun : runs.findLast(hasVerdict);
  const failedRuns = runs
    .filter((run) => isFailedState(run.state))
    .filter(
      (run) => (run.endedAt ?? 0) > cursor.baselineAt || run.endedAt === currentVerdictRun?.endedAt,
    );
  const nextCursor = {
    baselineAt: cursor.baselineAt,
    lastEndedAt: lastRun?.endedAt ?? null,
    tailDurations: getTailDurations(job),
    verdict: getLatestVerdict(job) ?? currentVerdictRun?.state ?? cursor.verdict,
  };
  return { job, runs, failedRuns, cursor: listedRuns ? nextCursor : null };
}

async function scanChangedJobs(context: PollContext, jobs: Job[]): Promise<JobScan[]> {
  const cursors = getRunCursors(context.server.id);
  const { firstPollAt } = getAlertWatermarks(context.server.id);
  let hasTimedOut = false;

  const scanRunList = limitAsync(async (job: Job, cursor: RunCursor) => {
    // After one timeout, the remaining jobs wait for the next poll.
    if (hasTimedOut) return createScan(job, cursor, null);
    const since = cursor.lastEndedAt ?? cursor.baselineAt;
    const [error, runs] = await attemptAsync(() => fetchRunsSince(context, job, since));
    if (error && getConnectionProblem(error).kind === 'timeout') hasTimedOut = true;
    return createScan(job, cursor, runs);
  }, MAX_CONCURRENT_REQUESTS);

  const scans: (JobScan | Promise<JobScan>)[] = [];
  for (const job of jobs) {
    const storedCursor = cursors.get(job.name);
    if (storedCursor && !hasNewRuns(job, storedCursor)) continue;
    const cursor = storedCursor ?? createInitialCursor(job, firstPollAt);
    scans.push(needsRunList(job, cursor) ? scanRunList(job, cursor) : createScan(job, cursor, []));
  }
  return Promise.all(scans);
}

/** Resolves each failure at the next success, so that a later failure is a new incident. */
function resolveScannedFailures(serverId: string, scans: JobScan[], nodeName: string | null): void {
  const runsByJobName = new Map(scans.map(({ job, runs }) => [job.name, runs]));
  resolveAlerts(serverId, (alert) => {
    if (alert.type !== 'run_failed' || (alert.nodeName ?? nodeName) !== nodeName) return null;
    const nextSuccess = runsByJobName
      .get(alert.jobName)
      ?.find((run) => run.state === 'succeeded' && isAfterFailure(run, alert.run));
    return nextSuccess?.endedAt ?? null;
  });
}

/** Adds an alert for every run that failed on the paired node since the previous scan. */
export async function scanFailures(
  context: PollContext,
  jobs: Job[],
  nodeName: string | null,
): Promise<void> {
  const { services, server } = context;
  const jobNames = new Set(jobs.map((job) => job.name));
  const removedNames = [...getRunCursors(server.id).keys()].filter((name) => !jobNames.has(name));
  deleteRunCursors(server.id, removedNames);

  const scans = await scanChangedJobs(context, jobs);
  if (scans.length === 0) return;

  const events = scans.flatMap(({ job, failedRuns }) =>
    failedRuns.map((run) => createRunFailedEvent(job.name, run, nodeName)),
  );
  ingestAlerts(services, server.id, 'poll', events);
  resolveScannedFailures(server.id, scans, nodeName);

  if (events.length > 0 && !(await flushRecords())) return;
  putRunCursors(
    server.id,
    scans.flatMap(({ job, cursor }) => (cursor ? [[job.name, cursor] as const] : [])),
  );
}
