import { getAlerts, updateAlerts } from '@/store/alerts-store';
import { getRejectedRuns } from '@/store/rejected-runs-store';
import { getClusterServerIds } from '@/store/server-state';
import type { WorkflowRunReference } from '@/types/workflow';

/** Kept in memory only: a rejection that was never confirmed must not silence a later failure. */
const rejectionsInFlight = new Set<WorkflowRunReference & { serverId: string }>();

function isSameRun(first: WorkflowRunReference, second: WorkflowRunReference): boolean {
  return first.workflowName === second.workflowName && first.runKey === second.runKey;
}

/** True if the run's failure needs no notification, because this phone rejected one of its gates. */
export function wasRejectedByThisPhone(serverId: string, run: WorkflowRunReference): boolean {
  const serverIds = getClusterServerIds(serverId);
  const rejections = [
    ...serverIds.flatMap(getRejectedRuns),
    ...[...rejectionsInFlight].filter((rejection) => serverIds.includes(rejection.serverId)),
  ];
  return rejections.some((rejection) => isSameRun(rejection, run));
}

function findFailureAlertId(serverId: string, run: WorkflowRunReference): string | undefined {
  return getClusterServerIds(serverId)
    .flatMap(getAlerts)
    .find((alert) => alert.type === 'workflow_failed' && isSameRun(alert, run))?.id;
}

/**
 * Counts the run as rejected while `sendRejection` runs, because its failure can arrive before the
 * reply does. A failure silenced that way is notified after all if the rejection is not confirmed.
 */
export async function trackRejection<Result>(
  serverId: string,
  run: WorkflowRunReference,
  sendRejection: () => Promise<Result>,
): Promise<Result> {
  const rejection = { ...run, serverId };
  const earlierAlertId = findFailureAlertId(serverId, run);
  rejectionsInFlight.add(rejection);
  try {
    return await sendRejection();
  } finally {
    rejectionsInFlight.delete(rejection);
    const alertId = findFailureAlertId(serverId, run);
    if (alertId && alertId !== earlierAlertId && !wasRejectedByThisPhone(serverId, run)) {
      updateAlerts([alertId], { isNotificationPending: true });
    }
  }
}
