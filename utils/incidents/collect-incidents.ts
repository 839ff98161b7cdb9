import type { Alert } from '@/types/alert';
import type { Incident, IncidentPhase, IncidentState } from '@/types/incident';

import { getIncidentKey, isOngoingCondition } from '../alerts/identity';
import { getRunEndTime } from '../runs/run-identity';

type IncidentAlerts = Pick<Incident, 'alerts' | 'firstAlert' | 'latestAlert'>;

/** A test alert or an undecryptable one reports no condition that could persist. */
export function isStandaloneNotice(alert: Alert): boolean {
  return alert.type === 'server_notice' && !isOngoingCondition(alert);
}

export function isSilenceAlert(alert: Alert): boolean {
  return alert.type === 'server_notice' && alert.notice === 'server_silent';
}

export function getAlertJobName(alert: Alert): string | null {
  return 'jobName' in alert ? alert.jobName : null;
}

export function isGateIncident(incident: Incident): boolean {
  return incident.latestAlert.type === 'gate_pending';
}

export function createIncidentState(phase: IncidentPhase, anchorAlert: Alert): IncidentState {
  return { phase, anchorAlertId: anchorAlert.id, snoozedUntil: null, reminderAt: null };
}

function getEventTime(alert: Alert): number {
  return alert.type === 'run_failed' ? getRunEndTime(alert.run) : alert.occurredAt;
}

/** Returns `storedState` itself if it still describes the incident. */
function deriveState(
  { alerts, firstAlert, latestAlert }: IncidentAlerts,
  storedState: IncidentState | undefined,
  alertsById: ReadonlyMap<string, Alert>,
): IncidentState | null {
  if (!storedState) {
    const isPending = alerts.some((alert) => alert.isNotificationPending);
    return isPending ? createIncidentState('due', latestAlert) : null;
  }

  const anchorAlert = alertsById.get(storedState.anchorAlertId);
  const recoveredAt = anchorAlert?.resolvedAt ?? null;
  // Failures that looked like repeats came after a success, so they are a new incident.
  if (recoveredAt !== null && getEventTime(firstAlert) >= recoveredAt) {
    return createIncidentState('due', latestAlert);
  }
  // Retention deleted the anchor, or the job recovered on one node while it fails on another.
  if (!anchorAlert || recoveredAt !== null) {
    return { ...storedState, anchorAlertId: latestAlert.id };
  }
  return storedState;
}

/** Builds the open incidents of one server, oldest first. */
export function collectIncidents(
  alertsById: ReadonlyMap<string, Alert>,
  storedStates: ReadonlyMap<string, IncidentState>,
): Incident[] {
  const openAlerts = [...alertsById.values()]
    .filter((alert) => alert.resolvedAt === null && !isStandaloneNotice(alert))
    .sort((first, second) => getEventTime(first) - getEventTime(second));

  const alertsByKey = new Map<string, IncidentAlerts>();
  for (const alert of openAlerts) {
    const key = getIncidentKey(alert);
    const entry = alertsByKey.get(key) ?? { alerts: [], firstAlert: alert, latestAlert: alert };
    entry.alerts.push(alert);
    entry.latestAlert = alert;
    alertsByKey.set(key, entry);
  }

  return [...alertsByKey].map(([key, entry]) => ({
    key,
    ...entry,
    serverId: entry.firstAlert.serverId,
    state: deriveState(entry, storedStates.get(key), alertsById),
  }));
}

/** The alerts of the open or resolved incident that `alert` belongs to, newest first. */
export function listIncidentAlerts(alert: Alert, serverAlerts: Iterable<Alert>): Alert[] {
  const key = getIncidentKey(alert);
  return [...serverAlerts]
    .filter((other) => other.resolvedAt === alert.resolvedAt && getIncidentKey(other) === key)
    .sort((first, second) => getEventTime(second) - getEventTime(first));
}
