import { groupBy } from 'es-toolkit';

import { MINUTE_MS } from '@/constants/time';
import type { AppServices } from '@/services/app-services';
import { getAlertWatermarks } from '@/store/alert-watermarks-store';
import { getAlerts, putAlerts } from '@/store/alerts-store';
import { getDaemonTime } from '@/store/connections-store';
import { getClusterServerIds } from '@/store/server-state';
import type { Alert, AlertEvent, AlertSource } from '@/types/alert';
import {
  getEarliestMatchTime,
  getIncidentKey,
  getSubjectKey,
  isOngoingCondition,
  isSameEvent,
} from '@/utils/alerts/identity';

import { indexIncidentServers, reassignAlert } from './cluster-alerts';
import { deleteExpiredAlerts, wasDeletedByRetention } from './retention';

export const DELAYED_ALERT_AGE_MS = 10 * MINUTE_MS;

/** Indexes the stored alerts that can match `events`, on every saved node of the cluster. */
function indexAlertsBySubject(serverIds: string[], events: readonly AlertEvent[]) {
  const alertsBySubject = new Map(events.map((event) => [getSubjectKey(event), [] as Alert[]]));
  // A scan can report more events than a function call accepts as arguments.
  const earliestMatchAt = events
    .map(getEarliestMatchTime)
    .reduce((earliestTime, time) => Math.min(earliestTime, time));
  for (const alert of serverIds.flatMap(getAlerts)) {
    // A flapping job can have thousands of older failures.
    if (alert.type === 'run_failed' && alert.occurredAt < earliestMatchAt) continue;
    alertsBySubject.get(getSubjectKey(alert))?.push(alert);
  }
  return alertsBySubject;
}

function predatesPairing(serverId: string, { occurredAt }: AlertEvent): boolean {
  const { firstPollAt } = getAlertWatermarks(serverId);
  if (firstPollAt === null) return true;
  // A first poll in the future means that the daemon's clock was set back.
  return occurredAt < firstPollAt && firstPollAt <= getDaemonTime(serverId);
}

function createAlert(id: string, serverId: string, source: AlertSource, event: AlertEvent): Alert {
  const { isSilent = source === 'poll' && predatesPairing(serverId, event), ...subject } = event;
  return {
    ...subject,
    id,
    serverId,
    receivedAt: Date.now(),
    sources: [source],
    isRead: false,
    isDelayed: !isSilent && getDaemonTime(serverId) - event.occurredAt > DELAYED_ALERT_AGE_MS,
    isNotificationPending: !isSilent,
    resolvedAt: null,
  };
}

/** Returns `alert` itself if the repeated report adds nothing. */
function mergeReport(alert: Alert, source: AlertSource, event: AlertEvent): Alert {
  let merged = alert;
  if (!alert.sources.includes(source)) {
    merged = { ...merged, sources: [...alert.sources, source] };
    // A push has no end time or duration, so the polled run replaces it.
    if (source === 'poll' && merged.type === 'run_failed' && event.type === 'run_failed') {
      const { nodeName, body, occurredAt } = event;
      // The pushed log tail is kept under the pushed `peerName`, whichever node was polled.
      const run = { ...event.run, peerName: merged.run.peerName };
      merged = { ...merged, run, nodeName, body, occurredAt };
    }
  }
  if (source === 'poll' && isOngoingCondition(event) && alert.resolvedAt !== null) {
    merged = { ...merged, resolvedAt: null };
  }
  return merged;
}

/**
 * The only way into the inbox. Returns the new or existing alert for each event.
 *
 * It is synchronous, so concurrent polls and pushes cannot interleave between the duplicate check
 * and the write. The caller then calls `syncNotifications`, and awaits `flushRecords` before it
 * acknowledges a push or advances a cursor.
 */
export function ingestAlerts(
  services: AppServices,
  serverId: string,
  source: AlertSource,
  events: readonly AlertEvent[],
): Alert[] {
  if (events.length === 0) return [];
  const serverIds = getClusterServerIds(serverId);
  const alertsBySubject = indexAlertsBySubject(serverIds, events);
  const incidentServerIds = indexIncidentServers(serverIds);
  const changedAlerts: Alert[] = [];
  const ingestedAlerts: Alert[] = [];

  for (const event of events) {
    const candidates = alertsBySubject.get(getSubjectKey(event)) ?? [];
    const existingAlert = candidates.find((candidate) => isSameEvent(candidate, event));
    if (!existingAlert && serverIds.some((id) => wasDeletedByRetention(id, event))) continue;

    const alert = existingAlert
      ? mergeReport(existingAlert, source, event)
      : reassignAlert(
          createAlert(services.random.createUuid(), serverId, source, event),
          incidentServerIds.get(getIncidentKey(event)) ?? serverId,
        );
    if (existingAlert) candidates[candidates.indexOf(existingAlert)] = alert;
    else candidates.push(alert);
    if (alert !== existingAlert) changedAlerts.push(alert);
    ingestedAlerts.push(alert);
  }

  for (const [id, alerts] of Object.entries(groupBy(changedAlerts, (alert) => alert.serverId))) {
    putAlerts(id, alerts);
    deleteExpiredAlerts(id);
  }
  return ingestedAlerts;
}

/** Resolves each open alert of the server for which `getResolvedAt` returns a time. */
export function resolveAlerts(
  serverId: string,
  getResolvedAt: (alert: Alert) => number | null,
): void {
  const resolvedAlerts = getAlerts(serverId).flatMap((alert) => {
    const resolvedAt = alert.resolvedAt === null ? getResolvedAt(alert) : null;
    return resolvedAt === null ? [] : [{ ...alert, resolvedAt }];
  });
  putAlerts(serverId, resolvedAlerts);
}
