import { getAlerts } from '@/store/alerts-store';
import { getJobs } from '@/store/jobs-store';
import { getKeptLogs, selectJobLogs } from '@/store/kept-logs-store';
import { locateRun } from '@/store/run-location';
import type { RunFailedAlert } from '@/types/alert';
import type { Run } from '@/types/run';
import { isFailedState } from '@/utils/runs/run-state';

/** Bounds the requests after pairing with a server on which thousands of jobs have failed. */
const MAX_CAPTURED_JOBS = 100;

export interface CaptureTarget {
  serverId: string;
  jobName: string;
  run: Run;
}

/** The daemon serves only a job's latest log, so only its latest failure is worth a request. */
function listLatestFailures(serverId: string): RunFailedAlert[] {
  const alerts = getAlerts(serverId).filter((alert) => alert.type === 'run_failed');
  const alertsByLogKey = new Map<string, RunFailedAlert>();
  for (const alert of alerts.sort((first, second) => second.occurredAt - first.occurredAt)) {
    const logKey = alert.run.logSocketPath ?? `${alert.run.peerName}:${alert.jobName}`;
    if (!alertsByLogKey.has(logKey)) alertsByLogKey.set(logKey, alert);
    if (alertsByLogKey.size === MAX_CAPTURED_JOBS) break;
  }
  return [...alertsByLogKey.values()];
}

function listFailureTargets(serverId: string): CaptureTarget[] {
  return listLatestFailures(serverId).flatMap(({ jobName, run }) => {
    const location = locateRun(serverId, run);
    return location ? { ...location, jobName } : [];
  });
}

/** The success after a kept failure is the baseline for that failure and for the next one. */
function findRecoveryTarget({ serverId, jobName }: CaptureTarget): CaptureTarget | null {
  const run = getJobs(serverId).get(jobName)?.lastRun;
  if (run?.state !== 'succeeded' || run.peerName !== null) return null;
  const latestLog = selectJobLogs(getKeptLogs(serverId), jobName).at(-1);
  return isFailedState(latestLog?.run?.state) ? { serverId, jobName, run } : null;
}

export function listCaptureTargets(serverId: string): CaptureTarget[] {
  const failures = listFailureTargets(serverId);
  return [...failures, ...failures.flatMap((failure) => findRecoveryTarget(failure) ?? [])];
}
