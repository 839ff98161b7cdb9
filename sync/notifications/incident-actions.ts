import { groupBy } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import { updateAlerts } from '@/store/alerts-store';
import { putIncidentStates } from '@/store/incidents-store';
import type { Alert } from '@/types/alert';
import type { Incident, IncidentState } from '@/types/incident';
import { createIncidentState } from '@/utils/incidents/collect-incidents';

import { syncNotifications } from './sync-notifications';

export function markAlertsRead(alerts: readonly Alert[]): void {
  const unreadIds = alerts.filter((alert) => !alert.isRead).map((alert) => alert.id);
  updateAlerts(unreadIds, { isRead: true });
}

function replaceStates(
  services: AppServices,
  incidents: readonly Incident[],
  { phase, snoozedUntil }: Pick<IncidentState, 'phase' | 'snoozedUntil'>,
): Promise<void> {
  const incidentsByServer = groupBy(incidents, (incident) => incident.serverId);
  for (const [serverId, serverIncidents] of Object.entries(incidentsByServer)) {
    putIncidentStates(
      serverId,
      serverIncidents.map(({ key, latestAlert }) => [
        key,
        { ...createIncidentState(phase, latestAlert), snoozedUntil },
      ]),
    );
  }
  markAlertsRead(incidents.flatMap((incident) => incident.alerts));
  return syncNotifications(services);
}

/** Stops their notifications until they resolve. */
export function acknowledgeIncidents(
  services: AppServices,
  incidents: readonly Incident[],
): Promise<void> {
  return replaceStates(services, incidents, { phase: 'acknowledged', snoozedUntil: null });
}

/** They page again after `durationMs` if they are still open. */
export function snoozeIncidents(
  services: AppServices,
  incidents: readonly Incident[],
  durationMs: number,
): Promise<void> {
  return replaceStates(services, incidents, {
    phase: 'due',
    snoozedUntil: Date.now() + durationMs,
  });
}

/** Undoes an acknowledgement or a snooze. It makes no sound, because the user is looking. */
export function reopenIncidents(
  services: AppServices,
  incidents: readonly Incident[],
): Promise<void> {
  return replaceStates(services, incidents, { phase: 'paged', snoozedUntil: null });
}
