import { getDaemonTime } from '@/store/connections-store';
import { getClusterServerIds } from '@/store/server-state';
import {
  getWorkflowSnapshots,
  putWorkflowSnapshots,
  refreshWorkflowOverview,
} from '@/store/workflows-store';
import type { GateReference, WorkflowRunSummary } from '@/types/workflow';
import { getGateId } from '@/utils/workflows/gates';

import { resolveAlerts } from '../alerts/intake';

function removePendingGate(run: WorkflowRunSummary, gate: GateReference): WorkflowRunSummary {
  if (run.runKey !== gate.runKey || run.state !== 'waiting_approval') return run;
  const pendingGates = run.pendingGates.filter(({ taskKey }) => taskKey !== gate.taskKey);
  return { ...run, pendingGates, state: pendingGates.length > 0 ? 'waiting_approval' : 'running' };
}

/** Records that a gate no longer waits, ahead of the next poll. */
export function closeGate(serverId: string, gate: GateReference): void {
  const gateId = getGateId(gate);
  for (const alertServerId of getClusterServerIds(serverId)) {
    resolveAlerts(alertServerId, (alert) =>
      alert.type === 'gate_pending' && getGateId(alert) === gateId ? getDaemonTime(serverId) : null,
    );
  }

  const snapshot = getWorkflowSnapshots(serverId).get(gate.workflowName);
  if (!snapshot) return;
  const runs = snapshot.runs.map((run) => removePendingGate(run, gate));
  putWorkflowSnapshots(serverId, [[gate.workflowName, { ...snapshot, runs }]]);
  refreshWorkflowOverview(serverId);
}
