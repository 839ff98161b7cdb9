import { attemptAsync, chunk } from 'es-toolkit';

import type { DaemonClient } from '@/services/daemon/client';
import { fetchRunLedger, fetchRuns, RUN_LIST_LIMIT } from '@/services/daemon/runs';
import { getAlertWatermarks } from '@/store/alert-watermarks-store';
import { getCluster } from '@/store/clusters-store';
import { flushRecords } from '@/store/persistence/records';
import { deleteRunCursors, getRunCursors, putRunCursors } from '@/store/run-cursors-store';
import { getClusterServerIds } from '@/store/server-state';
import type { Job } from '@/types/job';
import type { Run } from '@/types/run';
import { createRunFailedEvent } from '@/utils/alerts/events';
import { findNextSuccessTime } from '@/utils/alerts/recovery';
import {
  createInitialCursor,
  getTailDurations,
  hasNewRuns,
  needsRunList,
  type RunCursor,
} from '@/utils/alerts/run-cursor';
import { getOwnNodeName } from '@/utils/cluster/membership';
import { getLatestVerdict } from '@/utils/job-status';
import { hasVerdict, isFailedState } from '@/utils/runs/run-state';

import type { PollContext } from './poll-context';
import { createThrottledClient } from './throttled-client';
import { ingestAlerts, resolveAlerts } from '../alerts/intake';

/** Progress is stored after each batch, because the OS can end a background run at any time. */
const RUN_LISTS_PER_BATCH = 200;

/** A job whose run list must be read before its cursor can advance. */
export interface PendingScan {
  job: Job;
  cursor: RunCursor;
}

interface JobScan {
  job: Job;
  /** Oldest first, up to the job's last run. */
  runs: Run[];
  failedRuns: Run[];
  /** Null if the scan is incomplete. */
  nextCursor: RunCursor | null;
}

/** Reads the longer run ledger only if the run list does not reach back to the cursor. */
async function fetchNewRuns(client: DaemonClient, { job, cursor }: PendingScan): Promise<Run[]> {
  const runs = await fetchRuns(client, job.name);
  const oldestEndedAt = runs[0]?.endedAt ?? 0;
  const reachesCursor = oldestEndedAt <= (cursor.lastEndedAt ?? cursor.baselineAt);
  if (runs.length < RUN_LIST_LIMIT || (reachesCursor && runs.some(hasVerdict))) return runs;

  const ledger = await fetchRunLedger(client, job.name);
  return [...ledger.filter((run) => run.endedAt !== null && run.endedAt < oldestEndedAt), ...runs];
}

/** `listedRuns` is null if the run list is needed and has not been read. */
function createScan({ job, cursor }: PendingScan, listedRuns: Run[] | null): JobScan {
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
  return {
    job,
    // After the daemon's clock was set back, an earlier success has a later time than the last run.
    runs: runs.filter((run) => (run.endedAt ?? 0) <= (lastRun?.endedAt ?? Infinity)),
    failedRuns,
    nextCursor: listedRuns && nextCursor,
  };
}

/** Resolves each failure at the next success, so that a later failure is a new incident. */
function resolveScannedFailures(serverId: string, scans: JobScan[], nodeName: string | null): void {
  const runsByJobName = new Map(scans.map(({ job, runs }) => [job.name, runs]));
  for (const id of getClusterServerIds(serverId)) {
    resolveAlerts(id, (alert) => {
      if (alert.type !== 'run_failed' || (alert.nodeName ?? nodeName) !== nodeName) return null;
      return findNextSuccessTime(alert.run, runsByJobName.get(alert.jobName) ?? []);
    });
  }
}

/** Adds the failures to the inbox, and advances the cursors once the alerts are on disk. */
async function storeScans({ services, server }: PollContext, scans: JobScan[]): Promise<void> {
  if (scans.length === 0) return;
  const nodeName = getOwnNodeName(getCluster(server.id));
  const cursors = getRunCursors(server.id);
  const events = scans.flatMap(({ job, failedRuns }) =>
    failedRuns.map((run) => ({
      ...createRunFailedEvent(job.name, run, nodeName),
      // An interrupted run carries its start time, which can predate the pairing.
      ...(cursors.has(job.name) && { isSilent: false }),
    })),
  );
  ingestAlerts(services, server.id, 'poll', events);
  resolveScannedFailures(server.id, scans, nodeName);

  const cursorEntries = scans.flatMap(({ job, nextCursor }) =>
    nextCursor ? [[job.name, nextCursor] as const] : [],
  );
  if (cursorEntries.length > 0 && (events.length === 0 || (await flushRecords()))) {
    putRunCursors(server.id, cursorEntries);
  }
}

/** Reports the failures that the job list shows. Returns the jobs that can have further ones. */
export async function scanJobList(context: PollContext, jobs: Job[]): Promise<PendingScan[]> {
  const serverId = context.server.id;
  const cursors = getRunCursors(serverId);
  const { firstPollAt } = getAlertWatermarks(serverId);
  const scans: JobScan[] = [];
  const pendingScans: PendingScan[] = [];
  const jobNames = new Set(jobs.map((job) => job.name));
  deleteRunCursors(
    serverId,
    [...cursors.keys()].filter((name) => !jobNames.has(name)),
  );

  for (const job of jobs) {
    const storedCursor = cursors.get(job.name);
    if (storedCursor && !hasNewRuns(job, storedCursor)) continue;
    const cursor = storedCursor ?? createInitialCursor(job, firstPollAt);
    const isPending = needsRunList(job, cursor);
    if (isPending) pendingScans.push({ job, cursor });
    scans.push(createScan({ job, cursor }, isPending ? null : []));
  }
  await storeScans(context, scans);
  return pendingScans;
}

/** Reports every run that failed since each cursor. Returns the scans whose request failed. */
export async function scanRunLists(
  context: PollContext,
  pendingScans: PendingScan[],
): Promise<PendingScan[]> {
  const client = createThrottledClient(context.client);
  const failedScans: PendingScan[] = [];

  async function scanRunList(pendingScan: PendingScan): Promise<JobScan[]> {
    const [, runs] = await attemptAsync(() => fetchNewRuns(client, pendingScan));
    if (runs === null) failedScans.push(pendingScan);
    return runs ? [createScan(pendingScan, runs)] : [];
  }

  for (const batch of chunk(pendingScans, RUN_LISTS_PER_BATCH)) {
    const scans = await Promise.all(batch.map(scanRunList));
    await storeScans(context, scans.flat());
  }
  return failedScans;
}
