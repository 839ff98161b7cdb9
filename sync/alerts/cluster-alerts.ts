import { deleteAlerts, getAlerts, putAlerts } from '@/store/alerts-store';
import { getCluster } from '@/store/clusters-store';
import { getIncidents, getIncidentStates, putIncidentStates } from '@/store/incidents-store';
import { getClusterServerIds } from '@/store/server-state';
import type { Alert } from '@/types/alert';
import { getOwnNodeName } from '@/utils/cluster/membership';

/** Returns `alert` as another saved node of its cluster would have reported it. */
export function reassignAlert(alert: Alert, serverId: string): Alert {
  if (alert.type !== 'run_failed' || alert.serverId === serverId) return { ...alert, serverId };
  const nodeName = alert.run.peerName ?? getOwnNodeName(getCluster(alert.serverId));
  const peerName = nodeName === getOwnNodeName(getCluster(serverId)) ? null : nodeName;
  return { ...alert, serverId, run: { ...alert.run, peerName } };
}

/** The server that holds each job's open incident, by incident key. A repeat is stored there too. */
export function indexIncidentServers(serverIds: string[]): Map<string, string> {
  if (serverIds.length === 1) return new Map();
  const incidents = serverIds
    .flatMap(getIncidents)
    .filter(({ latestAlert }) => latestAlert.type === 'run_failed');
  return new Map(incidents.map(({ key, serverId }) => [key, serverId]));
}

/**
 * Moves a server's alerts to another saved node of its cluster, if there is one. A cluster stores
 * each alert once, so after a deletion that node would lose them or page for them again.
 */
export function moveAlertsToPeer(serverId: string): void {
  const peerId = getClusterServerIds(serverId).find((id) => id !== serverId);
  if (peerId === undefined) return;

  const alerts = getAlerts(serverId).filter((alert) => alert.type !== 'server_notice');
  const peerStates = getIncidentStates(peerId);
  putIncidentStates(
    peerId,
    [...getIncidentStates(serverId)].filter(([key]) => !peerStates.has(key)),
  );
  putAlerts(
    peerId,
    alerts.map((alert) => reassignAlert(alert, peerId)),
  );
  deleteAlerts(
    serverId,
    alerts.map((alert) => alert.id),
  );
}
