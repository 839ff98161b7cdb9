import { attemptAsync } from 'es-toolkit';

import { SECOND_MS } from '@/constants/time';
import type { AppServices } from '@/services/app-services';
import { requestTestAlert } from '@/services/daemon/push-devices';
import { getConnectionProblem, hasHttpStatus } from '@/services/transport/request-error';
import { getConnection } from '@/store/connections-store';
import {
  getPushRegistration,
  getRegistryPeers,
  updatePushRegistration,
} from '@/store/push-registrations-store';
import { getClusterServerIds } from '@/store/server-state';
import { getServer } from '@/store/servers-store';
import type { Alert } from '@/types/alert';
import type { TestAlertResult } from '@/types/push';
import type { Server } from '@/types/server';

import { getDaemonClient } from '../daemon-clients';
import { syncPushRegistrations } from './registrations';

const ARRIVAL_TIMEOUT_MS = 30 * SECOND_MS;

const arrivalListeners = new Set<(serverId: string) => void>();

/** Completes the round trip of each test that waits for one of `alerts`. */
export function reportTestAlerts(alerts: Alert[]): void {
  for (const alert of alerts) {
    if (alert.type !== 'server_notice' || alert.notice !== 'test') continue;
    for (const listener of arrivalListeners) listener(alert.serverId);
  }
}

function measureRoundTrip(services: AppServices, server: Server, deviceId: string) {
  const peerIds = getRegistryPeers(server.id).map((peer) => peer.id);
  const receiverIds = [...getClusterServerIds(server.id), ...peerIds];
  const pairLinkBase = getConnection(server.id).access?.pairLinkBase ?? null;
  const sentAt = Date.now();

  return new Promise<TestAlertResult>((resolve) => {
    const timer = setTimeout(() => finishTest({ outcome: 'not_received' }), ARRIVAL_TIMEOUT_MS);

    function handleArrival(serverId: string): void {
      if (!receiverIds.includes(serverId)) return;
      finishTest({ outcome: 'received', sentAt, roundTripMs: Date.now() - sentAt, pairLinkBase });
    }

    function finishTest(result: TestAlertResult): void {
      clearTimeout(timer);
      arrivalListeners.delete(handleArrival);
      resolve(result);
    }

    arrivalListeners.add(handleArrival);
    requestTestAlert(getDaemonClient(services, server), deviceId).catch((error: unknown) => {
      if (hasHttpStatus(error, 502)) finishTest({ outcome: 'not_relayed' });
      else finishTest({ outcome: 'not_sent', problem: getConnectionProblem(error) });
    });
  });
}

/** Has the daemon send a real alert through the relay, and stores the result as `lastTest`. */
export async function sendTestAlert(services: AppServices, serverId: string): Promise<void> {
  const server = getServer(serverId);
  const { device } = getPushRegistration(serverId);
  if (!server || !device) return;
  const lastTest = await measureRoundTrip(services, server, device.id);
  updatePushRegistration(server.id, { lastTest });
  if (lastTest.outcome !== 'received') await attemptAsync(() => syncPushRegistrations(services));
}
