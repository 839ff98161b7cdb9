import { attemptAsync, groupBy, partition } from 'es-toolkit';

import { SECOND_MS } from '@/constants/time';
import type { AppServices } from '@/services/app-services';
import type { AlertBatch } from '@/services/push/push-channel';
import { getAlertWatermarks } from '@/store/alert-watermarks-store';
import { updateAlerts } from '@/store/alerts-store';
import { getConnection, getDaemonTime } from '@/store/connections-store';
import { flushRecords } from '@/store/persistence/records';
import { getPolledState } from '@/store/server-state';
import { useStorageStatusStore } from '@/store/storage-status-store';
import type { Alert } from '@/types/alert';
import { isAlertObsolete } from '@/utils/alerts/recovery';
import { waitWithTimeout } from '@/utils/async/timeout';

import { openAlerts, type OpenedAlert } from './open-alerts';
import { saveQuota } from './quota';
import {
  createPushedEvent,
  getRunSource,
  resolveSucceededJobs,
  storeMessages,
} from './store-messages';
import { reportTestAlerts } from './test-alert';
import { DELAYED_ALERT_AGE_MS } from '../alerts/intake';
import { syncNotifications } from '../notifications/sync-notifications';
import { pollServer } from '../polling/poll-server';

/** iOS ends a background run after 30 s, and the polls of an unreachable daemon can take as long. */
const DAEMON_CHECK_TIMEOUT_MS = 5 * SECOND_MS;

/** True if the alert may be obsolete, or if its run may belong to a workflow task. */
function needsDaemonCheck({ serverId, message }: OpenedAlert): boolean {
  if (message.kind === 'failure' && getRunSource(serverId, message) === 'unknown') return true;
  const event = createPushedEvent(serverId, message);
  return event !== null && getDaemonTime(serverId) - event.occurredAt > DELAYED_ALERT_AGE_MS;
}

/** Silences the delayed alerts that the latest poll shows to be obsolete. */
function applyDaemonCheck(serverId: string, alerts: Alert[], wasFirstPoll: boolean): void {
  const state = getPolledState(serverId);
  const [polledAlerts, pushedAlerts] = partition(
    alerts.filter((alert) => alert.resolvedAt === null),
    (alert) => alert.sources[0] === 'poll',
  );
  const obsoleteIds = pushedAlerts
    .filter((alert) => alert.isDelayed && isAlertObsolete(alert, state))
    .map((alert) => alert.id);
  updateAlerts(obsoleteIds, { isNotificationPending: false, resolvedAt: state.now });

  // A server's first poll adds alerts silently, but these were also pushed.
  const silencedIds = wasFirstPoll ? polledAlerts.map((alert) => alert.id) : [];
  updateAlerts(silencedIds, { isNotificationPending: true });
}

/** The relay deletes what is acknowledged, so the acknowledgement waits for a successful write. */
async function acknowledgeWhenStored(batch: AlertBatch, alerts: OpenedAlert[]): Promise<void> {
  // If this fails, the relay delivers the alerts again and the intake recognizes them.
  const sendAck = () =>
    attemptAsync(() => batch.acknowledge(alerts.map((alert) => alert.deliveryId)));
  if (await flushRecords()) {
    await sendAck();
    return;
  }
  const unsubscribe = useStorageStatusStore.subscribe(({ hasWriteError }) => {
    if (hasWriteError) return;
    unsubscribe();
    void sendAck();
  });
}

async function receiveServerAlerts(
  services: AppServices,
  batch: AlertBatch,
  serverId: string,
  alerts: OpenedAlert[],
): Promise<void> {
  const getMessages = (group: OpenedAlert[]) => group.map((alert) => alert.message);

  async function completeDelivery(group: OpenedAlert[]): Promise<void> {
    resolveSucceededJobs(serverId, getMessages(alerts));
    await Promise.all([
      acknowledgeWhenStored(batch, group),
      flushRecords().then(() => syncNotifications(services)),
    ]);
  }

  async function deliverNow(group: OpenedAlert[]): Promise<void> {
    if (group.length === 0) return;
    reportTestAlerts(storeMessages(services, serverId, getMessages(group)));
    await completeDelivery(group);
  }

  async function pollThenDeliver(group: OpenedAlert[]): Promise<void> {
    const isFirstPoll = getAlertWatermarks(serverId).firstPollAt === null;
    const poll = pollServer(services, serverId);
    if (group.length === 0) return poll;

    const hasPolled = await waitWithTimeout(poll, DAEMON_CHECK_TIMEOUT_MS);
    const storedAlerts = storeMessages(services, serverId, getMessages(group));
    // Without an answer from the daemon, every alert pages, because a missed failure is worse.
    if (hasPolled && getConnection(serverId).problem === null) {
      applyDaemonCheck(serverId, storedAlerts, isFirstPoll);
    }
    await Promise.all([completeDelivery(group), poll]);
  }

  const [uncertainAlerts, certainAlerts] = partition(alerts, needsDaemonCheck);
  await Promise.all([deliverNow(certainAlerts), pollThenDeliver(uncertainAlerts)]);
}

/** Stores, acknowledges and notifies a batch, and polls each server that it came from. */
export async function receiveAlerts(services: AppServices, batch: AlertBatch): Promise<void> {
  const [alerts] = await Promise.all([
    openAlerts(services, batch.alerts),
    saveQuota(services, batch.quota),
  ]);
  await Promise.all(
    Object.entries(groupBy(alerts, (alert) => alert.serverId)).map(([serverId, serverAlerts]) =>
      receiveServerAlerts(services, batch, serverId, serverAlerts),
    ),
  );
}
