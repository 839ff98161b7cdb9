import type { Alert } from '@/types/alert';

import { createServerCollectionStore } from './persistence/create-server-collection-store';
import { getServers } from './servers-store';

type AlertChanges = Partial<Pick<Alert, 'isRead' | 'isNotificationPending' | 'resolvedAt'>>;

const store = createServerCollectionStore<Alert>('alerts');

/** Alerts by ID. Only the alert intake adds them. */
export const { useStore: useAlertsStore, useItem: useAlert, deleteItems: deleteAlerts } = store;

export function getAlerts(serverId: string): Alert[] {
  return [...store.getValue(serverId).values()];
}

export function getAllAlerts(): Alert[] {
  return getServers().flatMap((server) => getAlerts(server.id));
}

export function putAlerts(serverId: string, alerts: readonly Alert[]): void {
  store.putItems(
    serverId,
    alerts.map((alert) => [alert.id, alert]),
  );
}

/** Applies `changes` to the stored alerts with these IDs, on any server. */
export function updateAlerts(alertIds: readonly string[], changes: AlertChanges): void {
  for (const server of getServers()) {
    const alertsById = store.getValue(server.id);
    const alerts = alertIds.flatMap((alertId) => alertsById.get(alertId) ?? []);
    putAlerts(
      server.id,
      alerts.map((alert) => ({ ...alert, ...changes })),
    );
  }
}

export function useUnreadAlertCount(): number {
  return useAlertsStore((collections) => {
    const alerts = Object.values(collections).flatMap((byId) => [...(byId?.values() ?? [])]);
    return alerts.filter((alert) => !alert.isRead).length;
  });
}
