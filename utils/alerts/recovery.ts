import type { Alert } from '@/types/alert';
import type { Cluster } from '@/types/cluster';
import type { Job } from '@/types/job';
import type { Run } from '@/types/run';

import { getLatestVerdict } from '../job-status';
import { createSlaEvent } from './events';
import { isSameEvent } from './identity';

interface PolledState {
  jobs: ReadonlyMap<string, Job>;
  cluster: Cluster | null;
  now: number;
}

type RunFailedAlert = Extract<Alert, { type: 'run_failed' }>;

/** A pushed run's end time is cut to seconds, so it can be earlier than its start time. */
export function isAfterFailure(run: Run, failedRun: Run): boolean {
  return (run.endedAt ?? 0) > Math.max(failedRun.startedAt ?? 0, failedRun.endedAt ?? 0);
}

function findLatestSuccess(alert: RunFailedAlert, job: Job, cluster: Cluster | null): Run | null {
  const node = cluster?.nodes.find(({ name }) => name !== null && name === alert.nodeName);
  if (job.runsOnEveryNode && node?.jobs) {
    const lastRun = node.jobs.find(({ name }) => name === job.name)?.lastRun;
    return lastRun?.state === 'succeeded' ? lastRun : null;
  }
  return getLatestVerdict(job) === 'succeeded' ? job.lastRun : null;
}

function getBreachRecoveryTime(alert: Alert, job: Job, now: number): number | null {
  const breach = job.slaBreaches.find(({ check }) => alert.type === `sla_${check}`);
  if (!breach) return now;
  if (!isSameEvent(alert, createSlaEvent(job.name, breach))) return breach.since;

  // A run between two breaches shows that the job recovered between the polls.
  const { lastRun } = job;
  const isRecovery = breach.check === 'late' || lastRun?.state === 'succeeded';
  const runStartedAt = lastRun?.startedAt ?? 0;
  const isBetweenBreaches = runStartedAt > alert.occurredAt && runStartedAt < breach.since;
  return isRecovery && isBetweenBreaches ? runStartedAt : null;
}

/** Returns when a job or quorum alert's condition ended, or null if a poll does not show that. */
export function getRecoveryTime(alert: Alert, { jobs, cluster, now }: PolledState): number | null {
  if (alert.type === 'workflow_failed' || alert.type === 'gate_pending') return null;
  if (alert.type === 'server_notice') {
    return alert.notice === 'quorum_lost' && !cluster?.hasQuorum ? null : now;
  }

  const job = jobs.get(alert.jobName);
  if (!job) return now;
  if (job.isUnreadable) return null;
  if (alert.type !== 'run_failed') return getBreachRecoveryTime(alert, job, now);

  const success = findLatestSuccess(alert, job, cluster);
  return success && isAfterFailure(success, alert.run) ? success.endedAt : null;
}
