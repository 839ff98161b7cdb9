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
import { type PollContext, wasPushedDuringPoll } from '../polling/poll-context';

type GateAlert = Extract<Alert, { type: 'gate_pending' }>;
type WorkflowAlert = Extract<Alert, { workflowName: string }>;

/** Covers every saved node of the cluster, because an alert stays with the node that raised it. */
function listOpenAlerts(serverId: string): WorkflowAlert[] {
  return getClusterServerIds(serverId).flatMap((id) =>
    getAlerts(id)
      .filter((alert) => alert.type === 'workflow_failed' || alert.type === 'gate_pending')
      .filter((alert) => alert.resolvedAt === null),
  );
}

/** `endTimes` has the resolution time of each alert, or null for one that stays open. */
function applyEndTimes(alerts: WorkflowAlert[], endTimes: (number | null)[]): void {
  const endTimesById = new Map(alerts.map((alert, index) => [alert.id, endTimes[index] ?? null]));
  const endedAlerts = alerts.filter((alert) => endTimesById.get(alert.id) !== null);
  for (const serverId of new Set(endedAlerts.map((alert) => alert.serverId))) {
    resolveAlerts(serverId, (alert) => endTimesById.get(alert.id) ?? null);
  }
}

function findFailureEndTime(alert: WorkflowAlert, snapshot?: WorkflowSnapshot): number | null {
  const runs = snapshot?.runs ?? [];
  const failedRun = runs.find((run) => run.runKey === alert.runKey) ?? {
    startedAt: alert.occurredAt,
    updatedAt: alert.occurredAt,
  };
  return findLaterSuccess(runs, failedRun)?.updatedAt ?? null;
}

/** Resolves to when the gate stopped waiting, or to null without proof that it did. */
async function findGateEndTime(
  { server, client }: PollContext,
  alert: GateAlert,
  snapshot: WorkflowSnapshot,
): Promise<number | null> {
  const listedRun = snapshot.runs.find((run) => run.runKey === alert.runKey);
  if (listedRun && isRunFinished(listedRun)) return listedRun.updatedAt;
  if (listedRun?.pendingGates.some((gate) => gate.taskKey === alert.taskKey)) return null;
  // A failing state store answers 404 for every run, and so does a node with a store of its own.
  const canProveAbsence = !snapshot.hasUnreadRuns && alert.serverId === server.id;
  if (!listedRun && !canProveAbsence) return null;

  // The run list is cached for seconds, so it can be older than a push. The document never is.
  const [error, run] = await attemptAsync(() => fetchWorkflowRun(client, alert));
  const task = run?.tasks.find(({ key }) => key === alert.taskKey);
  const hasEnded = task ? isTaskFinished(task.state) : !error && canProveAbsence;
  return hasEnded ? (task?.endedAt ?? getDaemonTime(server.id)) : null;
}

async function findEndTime(context: PollContext, alert: WorkflowAlert): Promise<number | null> {
  const { server } = context;
  const snapshot = getWorkflowSnapshots(server.id).get(alert.workflowName);
  if (!snapshot) {
    const isNewerThanPoll = wasPushedDuringPoll(alert, context);
    return alert.serverId === server.id && !isNewerThanPoll ? getDaemonTime(server.id) : null;
  }
  return alert.type === 'gate_pending'
    ? findGateEndTime(context, alert, snapshot)
    : findFailureEndTime(alert, snapshot);
}

/** Resolves each failure at the next success, so that a later failure is a new incident. */
export function resolveFailureAlerts(serverId: string, snapshots: WorkflowSnapshot[]): void {
  if (snapshots.length === 0) return;
  const snapshotsByName = new Map(snapshots.map((snapshot) => [snapshot.workflow.name, snapshot]));
  const alerts = listOpenAlerts(serverId).filter((alert) => alert.type === 'workflow_failed');
  applyEndTimes(
    alerts,
    alerts.map((alert) => findFailureEndTime(alert, snapshotsByName.get(alert.workflowName))),
  );
}

/** Checks every open alert against the stored snapshots, since a push can arrive after the fact. */
export async function resolveOpenAlerts(context: PollContext): Promise<void> {
  const alerts = listOpenAlerts(context.server.id);
  applyEndTimes(alerts, await Promise.all(alerts.map((alert) => findEndTime(context, alert))));
}
