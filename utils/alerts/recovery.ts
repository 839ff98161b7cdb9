import { MINUTE_MS } from '@/constants/time';
import type { Alert, RunFailedAlert } from '@/types/alert';
import type { Cluster } from '@/types/cluster';
import type { Job } from '@/types/job';
import type { Run } from '@/types/run';
import type { WorkflowOverview } from '@/types/workflow';

import { getLatestVerdict } from '../job-status';
import { createSlaEvent } from './events';
import { isSameEvent } from './identity';
import { getRunEndTime } from '../runs/run-identity';

/** Covers the error of the estimated daemon time. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

/** `now` is on the daemon's clock. */
export interface PolledState {
  jobs: ReadonlyMap<string, Job>;
  cluster: Cluster | null;
  workflows: WorkflowOverview;
  now: number;
}

/** Returns when the first success among `runs`, which are oldest first, ended the failure. */
export function findNextSuccessTime(failedRun: Run, runs: readonly Run[]): number | null {
  const failedAt = getRunEndTime(failedRun);
  const success = runs.find((run) => run.state === 'succeeded' && getRunEndTime(run) > failedAt);
  return success ? getRunEndTime(success) : null;
}

/** Returns the last run of whichever node can end the failure, if that node's verdict is a success. */
function findRecoveryRun(alert: RunFailedAlert, job: Job, cluster: Cluster | null): Run | null {
  const { lastRun } = job;
  const isPeerFailure = alert.nodeName !== null && alert.nodeName !== cluster?.selfName;
  if (isPeerFailure && job.runsOnEveryNode) {
    const peer = cluster?.nodes.find(({ name }) => name === alert.nodeName);
    // A lost or removed peer reports no success, and its open failure would silence later ones.
    if (peer ? peer.state !== 'lost' : cluster?.isPartialView) {
      const peerRun = peer?.jobs?.find(({ name }) => name === job.name)?.lastRun;
      return peerRun?.state === 'succeeded' ? peerRun : null;
    }
  }
  if (lastRun?.state === 'succeeded') return lastRun;
  // `recentRuns` lists the paired node's runs only, so it says nothing about a peer's.
  const isOwnHistory = !isPeerFailure && lastRun?.peerName === null;
  return isOwnHistory && getLatestVerdict(job) === 'succeeded' ? lastRun : null;
}

/** Returns when the failure ended, or null if `job` does not show that. */
export function getFailureRecoveryTime(
  alert: RunFailedAlert,
  job: Job,
  { cluster, now }: Pick<PolledState, 'cluster' | 'now'>,
): number | null {
  const recoveryRun = findRecoveryRun(alert, job, cluster);
  if (!recoveryRun) return null;
  if (getRunEndTime(recoveryRun) > getRunEndTime(alert.run)) return recoveryRun.endedAt;
  // After the daemon's clock was set back, a later success has an earlier time.
  const isInFuture = !cluster?.isClustered && alert.occurredAt > now + CLOCK_TOLERANCE_MS;
  return isInFuture ? now : null;
}

function getBreachRecoveryTime(alert: Alert, job: Job, now: number): number | null {
  if (job.isUnreadable) return null;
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
export function getRecoveryTime(alert: Alert, state: PolledState): number | null {
  const { jobs, cluster, now } = state;
  if (alert.type === 'workflow_failed' || alert.type === 'gate_pending') return null;
  if (alert.type === 'server_notice') {
    return alert.notice === 'quorum_lost' && !cluster?.hasQuorum ? null : now;
  }

  const job = jobs.get(alert.jobName);
  if (!job) return now;
  return alert.type === 'run_failed'
    ? getFailureRecoveryTime(alert, job, state)
    : getBreachRecoveryTime(alert, job, now);
}

/** True if a poll made after the alert's event proves that nobody needs to act on it. */
export function isAlertObsolete(alert: Alert, state: PolledState): boolean {
  const { pendingGates, failedWorkflowNames, isIncomplete } = state.workflows;
  switch (alert.type) {
    case 'gate_pending':
      return (
        !isIncomplete &&
        !pendingGates.some(
          ({ workflowName, runKey, taskKey }) =>
            workflowName === alert.workflowName &&
            runKey === alert.runKey &&
            taskKey === alert.taskKey,
        )
      );
    case 'workflow_failed':
      return !isIncomplete && !failedWorkflowNames.includes(alert.workflowName);
    default:
      return getRecoveryTime(alert, state) !== null;
  }
}
