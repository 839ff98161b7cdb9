import { attemptAsync } from 'es-toolkit';

import { fetchWorkflowRun } from '@/services/daemon/workflow-run';
import { getAlerts } from '@/store/alerts-store';
import { getDaemonTime } from '@/store/connections-store';
import { getClusterServerIds } from '@/store/server-state';
import { getWorkflowSnapshots } from '@/store/workflows-store';
import type { Alert } from '@/types/alert';
import type { WorkflowSnapshot } from '@/types/workflow';
import { findLaterSuccess, isRunFinished } from '@/utils/workflows/runs';
import { isTaskFinished } from '@/utils/workflows/task-state';

import { resolveAlerts } from '../alerts/intake';
import type { PollContext } from '../polling/poll-context';

type GateAlert = Extract<Alert, { type: 'gate_pending' }>;

/** Resolves each failure at the next success, so that a later failure is a new incident. */
export function resolveFailureAlerts(serverId: string, snapshots: WorkflowSnapshot[]): void {
  if (snapshots.length === 0) return;
  const runsByName = new Map(snapshots.map(({ workflow, runs }) => [workflow.name, runs]));
  for (const alertServerId of getClusterServerIds(serverId)) {
    resolveAlerts(alertServerId, (alert) => {
      if (alert.type !== 'workflow_failed') return null;
      const runs = runsByName.get(alert.workflowName) ?? [];
      const failedRun = runs.find((run) => run.runKey === alert.runKey) ?? {
        startedAt: alert.occurredAt,
        updatedAt: alert.occurredAt,
      };
      return findLaterSuccess(runs, failedRun)?.updatedAt ?? null;
    });
  }
}

function resolveRemovedWorkflowAlerts({ server, startedAt }: PollContext): void {
  const snapshots = getWorkflowSnapshots(server.id);
  resolveAlerts(server.id, (alert) => {
    const isRemoved = 'workflowName' in alert && !snapshots.has(alert.workflowName);
    const isNewerThanPoll = alert.receivedAt >= startedAt && !alert.sources.includes('poll');
    return isRemoved && !isNewerThanPoll ? getDaemonTime(server.id) : null;
  });
}

/** Resolves to when the gate stopped waiting, or to null without proof that it did. */
async function findGateEndTime(context: PollContext, alert: GateAlert): Promise<number | null> {
  const { server, client } = context;
  const snapshot = getWorkflowSnapshots(server.id).get(alert.workflowName);
  const listedRun = snapshot?.runs.find((run) => run.runKey === alert.runKey);
  if (listedRun && isRunFinished(listedRun)) return listedRun.updatedAt;
  if (listedRun?.pendingGates.some((gate) => gate.taskKey === alert.taskKey)) return null;
  // A failing state store answers 404 for every run, and so does a node with a store of its own.
  const canProveAbsence = snapshot?.hasUnreadRuns === false && alert.serverId === server.id;
  if (!listedRun && !canProveAbsence) return null;

  // The run list is cached for seconds, so it can be older than a push. The document never is.
  const [error, run] = await attemptAsync(() => fetchWorkflowRun(client, alert));
  const task = run?.tasks.find(({ key }) => key === alert.taskKey);
  const hasEnded = task ? isTaskFinished(task.state) : !error && canProveAbsence;
  return hasEnded ? (task?.endedAt ?? getDaemonTime(server.id)) : null;
}

async function resolveGateAlerts(context: PollContext, alertServerId: string): Promise<void> {
  const openAlerts = getAlerts(alertServerId)
    .filter((alert) => alert.type === 'gate_pending')
    .filter((alert) => alert.resolvedAt === null);
  if (openAlerts.length === 0) return;

  const entries = await Promise.all(
    openAlerts.map(async (alert) => [alert.id, await findGateEndTime(context, alert)] as const),
  );
  const endTimes = new Map(entries);
  resolveAlerts(alertServerId, (alert) => endTimes.get(alert.id) ?? null);
}

/** Checks every open alert against the stored snapshots, since a push can arrive after the fact. */
export async function resolveOpenAlerts(context: PollContext): Promise<void> {
  const serverId = context.server.id;
  resolveRemovedWorkflowAlerts(context);
  resolveFailureAlerts(serverId, [...getWorkflowSnapshots(serverId).values()]);
  await Promise.all(getClusterServerIds(serverId).map((id) => resolveGateAlerts(context, id)));
}
