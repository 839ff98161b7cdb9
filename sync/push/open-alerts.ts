import { base64 } from '@scure/base';
import { attempt, chunk, delay } from 'es-toolkit';

import type { Delivery } from '@/protocol/device-api';
import type { AppServices } from '@/services/app-services';
import { parseAlertPlaintext, type PushMessage } from '@/services/push/alert-plaintext';
import { getCluster } from '@/store/clusters-store';
import { getJobs } from '@/store/jobs-store';
import { getRegistryPeers } from '@/store/push-registrations-store';
import { getWorkflowOverview } from '@/store/workflow-overviews-store';
import { createNoticeEvent } from '@/utils/alerts/events';
import { SUITES } from '@/utils/crypto/suites';

import { type DeviceIdentity, getDeviceIdentity } from '../device-identity';

/** Decryption blocks the JavaScript thread, so a long backlog yields after this many alerts. */
const ALERTS_PER_TASK = 10;

export interface OpenedAlert {
  deliveryId: string;
  serverId: string;
  message: PushMessage;
}

function decryptMessage(identity: DeviceIdentity, delivery: Delivery): PushMessage | null {
  const suite = SUITES.find((name) => name === delivery.suite);
  if (!suite) return null;
  const [, plaintext] = attempt(() =>
    identity.getSealingKey(suite).openMessage(base64.decode(delivery.ciphertext)),
  );
  return plaintext && parseAlertPlaintext(new TextDecoder().decode(plaintext));
}

function hasSubject(serverId: string, message: PushMessage): boolean {
  const { qualifiedTaskNames } = getWorkflowOverview(serverId);
  if (message.kind !== 'event') {
    return getJobs(serverId).has(message.name) || qualifiedTaskNames.includes(message.name);
  }
  const { event } = message;
  if (!event || event.type === 'server_notice') return true;
  if ('jobName' in event) return getJobs(serverId).has(event.jobName);
  return qualifiedTaskNames.some((name) => name.startsWith(`${event.workflowName}.`));
}

/** Servers that share a device registry post to one handle, so the message identifies its sender. */
function findSenderId(handleId: string, message: PushMessage): string {
  const peerIds = getRegistryPeers(handleId).map((server) => server.id);
  if (peerIds.length === 0) return handleId;
  const candidateIds = [handleId, ...peerIds].filter((id) => hasSubject(id, message));
  const hostId = candidateIds.find((id) => getCluster(id)?.selfName === message.host);
  return hostId ?? candidateIds[0] ?? handleId;
}

function openAlert(identity: DeviceIdentity, delivery: Delivery): OpenedAlert {
  const message: PushMessage = decryptMessage(identity, delivery) ?? {
    kind: 'event',
    host: null,
    // A redelivery has the same acceptance time, so the intake recognizes it.
    event: createNoticeEvent('undecryptable', delivery.acceptedAt),
  };
  return { deliveryId: delivery.id, serverId: findSenderId(delivery.handleId, message), message };
}

/** An alert that cannot be decrypted or parsed becomes a generic notice. */
export async function openAlerts(
  services: AppServices,
  deliveries: Delivery[],
): Promise<OpenedAlert[]> {
  const identity = await getDeviceIdentity(services);
  const openedAlerts: OpenedAlert[] = [];
  for (const group of chunk(deliveries, ALERTS_PER_TASK)) {
    if (openedAlerts.length > 0) await delay(0);
    openedAlerts.push(...group.map((delivery) => openAlert(identity, delivery)));
  }
  return openedAlerts;
}
