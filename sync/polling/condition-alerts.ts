import { getDaemonTime } from '@/store/connections-store';
import { getJobs } from '@/store/jobs-store';
import { getClusterServerIds } from '@/store/server-state';
import type { AlertEvent } from '@/types/alert';
import type { Cluster } from '@/types/cluster';
import { createNoticeEvent, createRunFailedEvent, createSlaEvent } from '@/utils/alerts/events';
import { getRecoveryTime } from '@/utils/alerts/recovery';
import { getPeers } from '@/utils/cluster/membership';
import { isFailedState } from '@/utils/run-state';

import type { PollContext } from './poll-context';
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

/** Raises alerts for SLA breaches, a lost quorum and peers' failures, and resolves recoveries. */
export function updateConditionAlerts(context: PollContext, cluster: Cluster | null): void {
  const { services, server, startedAt } = context;
  const state = { jobs: getJobs(server.id), cluster, now: getDaemonTime(server.id) };

  function resolveRecoveredAlerts(): void {
    for (const serverId of getClusterServerIds(server.id)) {
      resolveAlerts(serverId, (alert) => {
        // Another node sees the cluster's runs, but not this node's breaches or quorum.
        const isVisible = serverId === server.id || alert.type === 'run_failed';
        const isNewerThanPoll = alert.receivedAt >= startedAt && !alert.sources.includes('poll');
        return isVisible && !isNewerThanPoll ? getRecoveryTime(alert, state) : null;
      });
    }
  }

  const slaEvents = [...state.jobs.values()].flatMap((job) =>
    job.slaBreaches.map((breach) => createSlaEvent(job.name, breach)),
  );
  const events = [...slaEvents, ...(cluster ? createClusterEvents(cluster, state.now) : [])];

  // An ended breach is resolved first, so that a new breach of the same job gets its own alert.
  resolveRecoveredAlerts();
  if (events.length === 0) return;
  ingestAlerts(services, server.id, 'poll', events);
  // A peer's last failure can be older than a success on the current leader.
  if (cluster?.isClustered) resolveRecoveredAlerts();
}
