import { getAlerts, useAlertsStore } from '@/store/alerts-store';
import { getIncidents, getIncidentStates, useIncidentStatesStore } from '@/store/incidents-store';
import { useKeptLogsStore } from '@/store/kept-logs-store';
import { useNotificationLedgerStore } from '@/store/notification-ledger-store';
import {
  useJobPagingStore,
  usePhonePagingStore,
  useServerPagingStore,
} from '@/store/paging-settings-store';
import { getServer, getServers, useServersStore } from '@/store/servers-store';
import { getIncidentKey } from '@/utils/alerts/identity';
import type { PlanInput, TrayContents } from '@/utils/paging/notification-plan';

import { getAlertSuppression, getAlertJobPaging } from './alert-suppression';
import { listAppOutages } from './outages';
import { readErrorLine } from '../incidents/read-error-line';

export const SETTINGS_STORES = [
  useServersStore,
  usePhonePagingStore,
  useServerPagingStore,
  useJobPagingStore,
];

const INPUT_STORES = [
  ...SETTINGS_STORES,
  useAlertsStore,
  useIncidentStatesStore,
  useKeptLogsStore,
  useNotificationLedgerStore,
];

/** Demo alerts never reach the OS. */
export function getPagingServerIds(): string[] {
  return getServers().flatMap((server) => (server.isDemo ? [] : server.id));
}

/** Values that stay identical for as long as the plan's input, apart from the time, is unchanged. */
export function getInputVersion(): unknown[] {
  return [
    ...INPUT_STORES.map((store) => store.getState()),
    listAppOutages().join(),
    new Date().getTimezoneOffset(),
  ];
}

export function readPlanInput(tray: TrayContents): PlanInput {
  const serverIds = getPagingServerIds();
  const { quietHours, requiresUnlockToApprove } = usePhonePagingStore.getState();
  return {
    incidents: serverIds.flatMap(getIncidents),
    pendingAlerts: serverIds.flatMap((serverId) =>
      getAlerts(serverId).filter((alert) => alert.isNotificationPending),
    ),
    appOutages: listAppOutages(),
    phoneQuietHours: quietHours,
    gateCategory: requiresUnlockToApprove ? 'gate_with_unlock' : 'gate',
    getSuppression: getAlertSuppression,
    getServerName: (serverId) => getServer(serverId)?.name ?? null,
    hasIncident: (alert) => getIncidentStates(alert.serverId).has(getIncidentKey(alert)),
    isCritical: ({ latestAlert }) => getAlertJobPaging(latestAlert)?.isCritical === true,
    readErrorLine,
    ledger: useNotificationLedgerStore.getState(),
    tray,
    now: Date.now(),
  };
}
