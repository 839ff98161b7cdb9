import { attemptAsync } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import { useRelayStatusStore } from '@/store/relay-status-store';
import { isDemoOpen, useServersStore } from '@/store/servers-store';

import { handleResponse } from './handle-response';
import { SETTINGS_STORES } from './plan-input';
import { syncNotifications } from './sync-notifications';

export function registerNotificationHandlers(services: AppServices): void {
  services.notifications.registerResponseHandler((response) => handleResponse(services, response));
}

/** Polls and pushes sync the notifications themselves. This covers every other change. */
export function startNotifications(services: AppServices): void {
  const requestSync = () => void syncNotifications(services);
  for (const store of [...SETTINGS_STORES, useRelayStatusStore]) store.subscribe(requestSync);
  services.lifecycle.addForegroundListener(requestSync);

  // The system prompt appears after pairing, when the user can see what it is for.
  useServersStore.subscribe((state, previousState) => {
    const hasNewServer = state.servers.length > previousState.servers.length && !isDemoOpen(state);
    if (hasNewServer) void attemptAsync(() => services.notifications.requestPermission());
  });
  requestSync();
}
