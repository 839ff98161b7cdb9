import { attemptAsync } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import {
  getPushRegistration,
  getPushServers,
  updatePushRegistration,
} from '@/store/push-registrations-store';
import { getServers, isDemoOpen } from '@/store/servers-store';

import { syncDaemonRegistration } from './daemon-registration';
import { getActiveRelayUrl } from './relay-access';
import { syncRelayHandles, unregisterInactiveRelays } from './relay-registration';

async function registerEnabledServers(services: AppServices): Promise<boolean> {
  const relayUrl = getActiveRelayUrl(services);
  if (relayUrl === null) return true;
  const [, handles] = await attemptAsync(() => syncRelayHandles(services, relayUrl));
  if (!handles || getActiveRelayUrl(services) !== relayUrl) return false;

  const serverIds = getPushServers().map((server) => server.id);
  await Promise.all(serverIds.map((id) => syncDaemonRegistration(services, id, handles)));
  return serverIds.every((id) => getPushRegistration(id).state !== 'pending');
}

async function unregisterDisabledServers(services: AppServices): Promise<boolean> {
  const serverIds = getServers().flatMap(({ id, pushEnabled }) => (pushEnabled ? [] : id));
  await Promise.all(serverIds.map((id) => syncDaemonRegistration(services, id)));
  return serverIds.every((id) => getPushRegistration(id).device === null);
}

/**
 * Makes the relay and every daemon follow the servers' push switches, and notices a lost
 * registration. Resolves to false if a change could not be delivered and needs a retry.
 */
export async function syncPushRegistrations(services: AppServices): Promise<boolean> {
  if (isDemoOpen()) return true;
  const results = await Promise.all([
    registerEnabledServers(services),
    unregisterDisabledServers(services),
    unregisterInactiveRelays(services),
  ]);
  return results.every(Boolean);
}

/** Registers the phone again after a revocation or a key mismatch. */
export async function repairRegistration(services: AppServices, serverId: string): Promise<void> {
  updatePushRegistration(serverId, { state: 'pending' });
  await syncPushRegistrations(services);
}
