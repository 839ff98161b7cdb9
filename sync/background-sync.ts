import type { AppServices } from '@/services/app-services';
import { flushRecords } from '@/store/persistence/records';

import { captureFailureLogs } from './kept-logs/capture-logs';
import { syncNotifications } from './notifications/sync-notifications';
import { pollAllServers } from './polling/poll-server';
import { drainPushBacklog } from './push/push-lifecycle';
import { ensureStoresLoaded } from './store-loading';
import { updateWidgets } from './widgets/widget-updates';

/** The OS may suspend the app as soon as this resolves, so every step is awaited. */
export async function runBackgroundSync(services: AppServices): Promise<void> {
  if (!(await ensureStoresLoaded(services))) return;
  await Promise.all([drainPushBacklog(services), pollAllServers(services)]);
  await Promise.all([
    syncNotifications(services),
    captureFailureLogs(services),
    updateWidgets(services),
  ]);
  await flushRecords();
}
