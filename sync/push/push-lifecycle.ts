import { attemptAsync } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import { useConnectionsStore } from '@/store/connections-store';
import { useEntitlementStore } from '@/store/entitlement-store';
import { useRelaySettingsStore } from '@/store/relay-settings-store';
import { useRelayStatusStore } from '@/store/relay-status-store';
import { getServer, useServersStore } from '@/store/servers-store';

import { getDeviceIdentity } from '../device-identity';
import { seedDemoPushState } from './demo-push';
import { createPushConnection, receiveBacklog } from './push-connection';
import { createRegistrationScheduler } from './registration-scheduler';
import { syncPushRegistrations } from './registrations';
import { getActiveRelayUrl } from './relay-access';

export function registerPushHandlers(services: AppServices): void {
  services.keepAlive.registerTask();
}

/** Pairing asks for notification permission itself, so this covers only a later switch. */
function requestPermissionOnPushEnabled({ notifications }: AppServices): () => void {
  return useServersStore.subscribe((_, previousState) => {
    const wasTurnedOn = previousState.servers.some(
      ({ id, pushEnabled, isDemo }) => !isDemo && !pushEnabled && getServer(id)?.pushEnabled,
    );
    if (wasTurnedOn) void attemptAsync(() => notifications.requestPermission());
  });
}

/** Calls `listener` when the relay or a daemon answers after a failure. Returns the removers. */
function addRecoveryListener(listener: () => void): (() => void)[] {
  return [
    useRelayStatusStore.subscribe((status, previousStatus) => {
      if (previousStatus.problem && !status.problem) listener();
    }),
    useConnectionsStore.subscribe((connections, previousConnections) => {
      const hasRecovered = (id: string) =>
        previousConnections[id]?.problem && !connections[id]?.problem;
      if (Object.keys(connections).some(hasRecovered)) listener();
    }),
  ];
}

/** Keeps registrations and the relay's socket in step with the settings. Returns a stop function. */
export function startPush(services: AppServices): () => void {
  const connection = createPushConnection(services);
  const scheduler = createRegistrationScheduler(services);

  function applySettings(): void {
    seedDemoPushState();
    scheduler.checkNow();
    void connection.update();
  }

  const removers = [
    useServersStore.subscribe(applySettings),
    useEntitlementStore.subscribe(scheduler.checkNow),
    useRelaySettingsStore.subscribe((settings, previousSettings) => {
      if (settings.customRelayUrl !== previousSettings.customRelayUrl) applySettings();
    }),
    services.lifecycle.addForegroundListener((isForeground) => {
      if (isForeground) applySettings();
      else void connection.update();
    }),
    services.network.addChangeListener(() => {
      // A socket on the previous network looks open until its heartbeat fails.
      connection.closeSocket();
      applySettings();
    }),
    requestPermissionOnPushEnabled(services),
    ...addRecoveryListener(scheduler.retryNow),
    scheduler.stop,
    connection.stop,
  ];

  void attemptAsync(() => getDeviceIdentity(services));
  applySettings();
  return () => removers.forEach((remove) => remove());
}

/** Receives the waiting alerts and checks the registrations, for a background run. */
export async function drainPushBacklog(services: AppServices): Promise<void> {
  const relayUrl = getActiveRelayUrl(services);
  await Promise.allSettled([
    relayUrl === null ? null : receiveBacklog(services, relayUrl),
    syncPushRegistrations(services),
  ]);
}
