import { setImmediate as flushTasks } from 'node:timers/promises';

import { startFakeDaemon } from '@/dev/fake-daemon';
import { nodeTransport } from '@/dev/node-transport';
import { removeServer } from '@/store/servers-store';
import { useStorageStatusStore } from '@/store/storage-status-store';
import { ingestAlerts } from '@/sync/alerts/intake';
import { runBackgroundSync } from '@/sync/background-sync';
import { pollServer } from '@/sync/polling/poll-server';
import {
  registerWidgetHandlers,
  startWidgetUpdates,
  updateWidgets,
} from '@/sync/widgets/widget-updates';
import { buildRun } from '@/test/support/builders';
import { addTestServer } from '@/test/support/test-server';
import { createTestServices } from '@/test/support/test-services';
import { createRunFailedEvent } from '@/utils/alerts/events';

let daemon, services, server, stopUpdates;

beforeEach(async () => {
  // A frozen clock keeps the time on the widget within one minute.
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  daemon = await startFakeDaemon();
  services = await createTestServices({ transport: nodeTransport });
  server = await addTestServer(services, daemon);
  await pollServer(services, server.id);
  stopUpdates = startWidgetUpdates(services);
  await flushTasks();
});

afterEach(async () => {
  stopUpdates();
  jest.restoreAllMocks();
  await daemon.close();
});

it('publishes nothing after a poll that changes nothing visible', async () => {
  daemon.finishRun('backup-db');

  await pollServer(services, server.id);
  await flushTasks();

  expect(services.widgets.listPublished()).toHaveLength(1);
});

it('shows a pushed failure that no poll has seen', async () => {
  const run = buildRun({ state: 'failed', startedAt: Date.now() });

  ingestAlerts(services, server.id, 'push', [createRunFailedEvent('backup-db', run, null)]);
  await flushTasks();

  expect(services.widgets.getSnapshot().spokenSummary).toContain('Degraded. 1 failed');
});

it('has published a failure when the background task resolves', async () => {
  stopUpdates();
  daemon.failRun('backup-db');

  await runBackgroundSync(services);

  expect(services.widgets.getSnapshot().rows).toMatchObject([{ name: 'backup-db' }]);
});

it('removes a deleted server', async () => {
  await removeServer(server.id);
  await flushTasks();

  expect(services.widgets.listPublished().at(-1)).toMatchObject({
    snapshot: { title: 'Nightjar', rows: [] },
    expiry: null,
  });
});

it('repeats an update that failed', async () => {
  stopUpdates();
  await removeServer(server.id);
  jest
    .spyOn(services.widgets, 'publishContent')
    .mockRejectedValueOnce(new Error('publishContent failed'));

  await updateWidgets(services);
  await updateWidgets(services);

  expect(services.widgets.getSnapshot().headline).toBe('No servers');
});

it('answers a redraw request from the stores', async () => {
  registerWidgetHandlers(services);

  expect(await services.widgets.requestRedraw()).toMatchObject({ headline: 'OK' });
});

it('answers a redraw request with a notice if storage cannot be read', async () => {
  registerWidgetHandlers(services);
  useStorageStatusStore.setState({ loadState: 'failed' });
  jest.spyOn(services.secureStore, 'getSecret').mockRejectedValue(new Error('getSecret failed'));

  expect(await services.widgets.requestRedraw()).toMatchObject({ headline: 'Unavailable' });
});
