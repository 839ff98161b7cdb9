import type { Alert } from '@/types/alert';
import type { Cluster } from '@/types/cluster';
import type { Job } from '@/types/job';
import type { Run } from '@/types/run';
import type { WorkflowOverview } from '@/types/workflow';

import { getRecoveryTime, isAfterFailure } from '../alerts/recovery';

export interface PushedSuccess {
  run: Run;
  nodeName: string | null;
  /** True if each cluster node runs the job, so that one's success says nothing of another's. */
  isNodeSpecific: boolean;
}

interface PolledState {
  jobs: ReadonlyMap<string, Job>;
  cluster: Cluster | null;
  workflows: WorkflowOverview;
  now: number;
}

/** A push names its host, which need not be the name of its cluster node. */
export function getPushedNodeName(host: string | null, cluster: Cluster | null): string | null {
  return cluster?.isClustered && cluster.nodes.some((node) => node.name === host) ? host : null;
}

/** Returns when the first of the job's `successes` ended its failure, or null if none did. */
export function getPushedRecoveryTime(
  failure: { run: Run; nodeName: string | null },
  successes: readonly PushedSuccess[],
): number | null {
  for (const { run, nodeName, isNodeSpecific } of successes) {
    if (isNodeSpecific && (nodeName === null || nodeName !== failure.nodeName)) continue;
    // The end time is cut to seconds, so a short run's start is the later of the two.
    const endedAt = Math.max(run.startedAt ?? 0, run.endedAt ?? 0);
    if (isAfterFailure({ ...run, endedAt }, failure.run)) return endedAt;
  }
  return null;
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
