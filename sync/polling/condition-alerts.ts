import { UNREACHABLE_FAILURE_COUNT } from '@/constants/limits';
import { updateAlerts } from '@/store/alerts-store';
import { getConnection } from '@/store/connections-store';
import { getClusterServerIds, getPolledState } from '@/store/server-state';
import type { Alert, AlertEvent } from '@/types/alert';
import type { Cluster } from '@/types/cluster';
import { createNoticeEvent, createRunFailedEvent, createSlaEvent } from '@/utils/alerts/events';
import { inferRecovery } from '@/utils/alerts/inferred-recovery';
import { getRecoveryTime, type PolledState } from '@/utils/alerts/recovery';
import { getOwnNodeName, getPeers } from '@/utils/cluster/membership';
import { isSilenceAlert } from '@/utils/incidents/collect-incidents';
import { isFailedState } from '@/utils/runs/run-state';

import { indexOpenFailures } from './open-failures';
import { type PollContext, wasPushedDuringPoll } from './poll-context';
import { ingestAlerts, resolveAlerts } from '../alerts/intake';

function createClusterEvents(cluster: Cluster, now: number): AlertEvent[] {
  const events = cluster.hasQuorum ? [] : [createNoticeEvent('quorum_lost', now)];
  for (const { name, lastRun } of getPeers(cluster).flatMap((peer) => peer.jobs ?? [])) {
    if (lastRun && isFailedState(lastRun.state)) {
      events.push(createRunFailedEvent(name, lastRun, lastRun.peerName));
    }
  }
  return events;
}

/** The scan reports a failure only once, so a current one whose alert was lost is reported here. */
function createJobEvents(serverId: string, { jobs, cluster }: PolledState): AlertEvent[] {
  const openFailures = indexOpenFailures(serverId);
  const events: AlertEvent[] = [];
  for (const { name, lastRun, slaBreaches } of jobs.values()) {
    for (const breach of slaBreaches) events.push(createSlaEvent(name, breach));
    if (lastRun?.peerName === null && isFailedState(lastRun.state) && !openFailures.has(name)) {
      events.push(createRunFailedEvent(name, lastRun, getOwnNodeName(cluster)));
    }
  }
  return events;
}

function isReachable(serverId: string): boolean {
  return getConnection(serverId).failureCount < UNREACHABLE_FAILURE_COUNT;
}

/**
 * Every node sees the cluster's runs, but only its own breaches and quorum. So such an alert ends
 * when the node that raised it, or another one while that is unreachable, finds that none has it.
 */
function canResolveAlert(alert: Alert, otherServerIds: string[]): boolean {
  if (alert.type === 'run_failed') return true;
  if (isSilenceAlert(alert)) return !otherServerIds.includes(alert.serverId);
  return otherServerIds
    .filter(isReachable)
    .every((id) => id !== alert.serverId && getRecoveryTime(alert, getPolledState(id)) !== null);
}

function resolveInferredRecoveries(serverId: string, { jobs, cluster }: PolledState): void {
  if (!cluster?.isPartialView) return;
  for (const [jobName, openFailures] of indexOpenFailures(serverId)) {
    const job = jobs.get(jobName);
    const recovery = job && inferRecovery(openFailures, job, cluster);
    if (recovery) updateAlerts(recovery.alertIds, { resolvedAt: recovery.resolvedAt });
  }
}

/** Raises the alerts that the stored jobs and cluster imply, and resolves recoveries. */
export function updateConditionAlerts(context: PollContext): void {
  const { services, server } = context;
  const state = getPolledState(server.id);
  const serverIds = getClusterServerIds(server.id);
  const otherServerIds = serverIds.filter((id) => id !== server.id);

  function resolveRecoveredAlerts(): void {
    for (const serverId of serverIds) {
      resolveAlerts(serverId, (alert) =>
        canResolveAlert(alert, otherServerIds) && !wasPushedDuringPoll(alert, context)
          ? getRecoveryTime(alert, state)
          : null,
      );
    }
  }

  // An ended breach is resolved first, so that a new breach of the same job gets its own alert.
  resolveRecoveredAlerts();
  resolveInferredRecoveries(server.id, state);
  const events = [
    ...createJobEvents(server.id, state),
    ...(state.cluster ? createClusterEvents(state.cluster, state.now) : []),
  ];
  if (events.length === 0) return;
  ingestAlerts(services, server.id, 'poll', events);
  // A peer's last failure can be older than a success on the current leader.
  if (state.cluster?.isClustered) resolveRecoveredAlerts();
}
