import type { AppServices } from '@/services/app-services';
import { useStorageStatusStore } from '@/store/storage-status-store';

import { runBackgroundSync } from './background-sync';
import { startEntitlementRefresh } from './entitlement';
import { startLogCapture } from './kept-logs/capture-logs';
import {
  registerNotificationHandlers,
  startNotifications,
} from './notifications/notification-lifecycle';
import { startPollScheduler } from './polling/poll-scheduler';
import { registerPushHandlers, startPush } from './push/push-lifecycle';
import { ensureStoresLoaded } from './store-loading';
import { startTrendRecording } from './trends/trend-recording';
import { registerWidgetHandlers, startWidgetUpdates } from './widgets/widget-updates';

function startWithLoadedStores(services: AppServices): void {
  startPollScheduler(services);
  startNotifications(services);
  startPush(services);
  startLogCapture(services);
  startTrendRecording(services);
  startWidgetUpdates(services);
  startEntitlementRefresh(services);
}

/** Must be called at module scope: a headless launch runs the entry file and mounts no screen. */
export function startSync(services: AppServices): void {
  services.backgroundTask.registerHandler(() => runBackgroundSync(services));
  registerNotificationHandlers(services);
  registerPushHandlers(services);
  registerWidgetHandlers(services);

  const unsubscribe = useStorageStatusStore.subscribe(({ loadState }) => {
    if (loadState !== 'loaded') return;
    unsubscribe();
    startWithLoadedStores(services);
  });
  services.lifecycle.addForegroundListener(() => void ensureStoresLoaded(services));
  void ensureStoresLoaded(services);
}
