import { updateAlerts } from '@/store/alerts-store';
import { getWorkflowSnapshots } from '@/store/workflows-store';
import type { AlertEvent } from '@/types/alert';
import type { WorkflowSnapshot } from '@/types/workflow';
import { createGateEvent, createWorkflowFailedEvent } from '@/utils/alerts/events';
import { findCurrentFailure } from '@/utils/workflows/runs';

import { ingestAlerts } from '../alerts/intake';
import { wasRejectedByThisPhone } from '../gates/own-rejections';
import type { PollContext } from '../polling/poll-context';

function createFailureEvents(serverId: string, snapshot: WorkflowSnapshot): AlertEvent[] {
  // The failure that decides the workflow's status gets an alert even if it predates the pairing.
  const currentFailure = findCurrentFailure(snapshot.runs);
  return snapshot.runs.flatMap((run) => {
    const predatesPairing = run.updatedAt <= (snapshot.baselineAt ?? 0);
    if (run.state !== 'failed' || (predatesPairing && run !== currentFailure)) return [];
    const event = createWorkflowFailedEvent(run, run.updatedAt);
    return [{ ...event, isSilent: predatesPairing || wasRejectedByThisPhone(serverId, run) }];
  });
}

function createGateEvents({ runs }: WorkflowSnapshot): AlertEvent[] {
  const gates = runs.flatMap((run) => run.pendingGates);
  return gates.map((gate) => createGateEvent(gate, gate.waitingSince));
}

/**
 * Reports the failures and pending gates of `snapshots`, which must not be stored yet.
 * Returns the number of alerts that they have, new or not.
 */
export function raiseWorkflowAlerts(context: PollContext, snapshots: WorkflowSnapshot[]): number {
  const { services, server } = context;
  const events = snapshots
    .flatMap((snapshot) => [
      ...createFailureEvents(server.id, snapshot),
      ...createGateEvents(snapshot),
    ])
    .sort((first, second) => first.occurredAt - second.occurredAt);
  const alerts = ingestAlerts(services, server.id, 'poll', events);

  // Removing a workflow resolved its alerts. If it is added again, its runs resume.
  const storedSnapshots = getWorkflowSnapshots(server.id);
  const reopenedIds = alerts
    .filter((alert) => alert.resolvedAt !== null && alert.serverId === server.id)
    .filter((alert) => 'workflowName' in alert && !storedSnapshots.has(alert.workflowName))
    .map((alert) => alert.id);
  updateAlerts(reopenedIds, { resolvedAt: null });
  return alerts.length;
}
