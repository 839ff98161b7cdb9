import { getAlerts } from '@/store/alerts-store';
import { getClusterServerIds, getPolledState } from '@/store/server-state';
import type { RunFailedAlert } from '@/types/alert';
import type { Job } from '@/types/job';
import { getFailureRecoveryTime } from '@/utils/alerts/recovery';
import { getLatestVerdict } from '@/utils/job-status';
import { isFailedState } from '@/utils/runs/run-state';

/** The open failures on every saved node of the cluster, by job name. */
export function indexOpenFailures(serverId: string): Map<string, RunFailedAlert[]> {
  const failuresByJobName = new Map<string, RunFailedAlert[]>();
  for (const alert of getClusterServerIds(serverId).flatMap(getAlerts)) {
    if (alert.type !== 'run_failed' || alert.resolvedAt !== null) continue;
    const failures = failuresByJobName.get(alert.jobName) ?? [];
    failures.push(alert);
    failuresByJobName.set(alert.jobName, failures);
  }
  return failuresByJobName;
}

/** Sets `hasHiddenFailure`. Every other job keeps its identity. */
export function markHiddenFailures(serverId: string, jobs: Job[]): Job[] {
  const openFailures = indexOpenFailures(serverId);
  if (openFailures.size === 0) return jobs;

  const state = getPolledState(serverId);
  return jobs.map((job) => {
    const failures = openFailures.get(job.name);
    if (!failures || isFailedState(getLatestVerdict(job))) return job;
    const isFailing = failures.some((alert) => getFailureRecoveryTime(alert, job, state) === null);
    return isFailing ? { ...job, hasHiddenFailure: true } : job;
  });
}
