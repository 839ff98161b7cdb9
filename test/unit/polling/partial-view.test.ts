import { MINUTE_MS } from '@/constants/time';
import { startFakeDaemon } from '@/dev/fake-daemon';
import { nodeTransport } from '@/dev/node-transport';
import { ingestAlerts } from '@/sync/alerts/intake';
import { syncNotifications } from '@/sync/notifications/sync-notifications';
import { buildRun } from '@/test/support/builders';
import { addPolledServer } from '@/test/support/polled-server';
import { createTestServices } from '@/test/support/test-services';
import { createRunFailedEvent } from '@/utils/alerts/events';

const currentMinute = Date.now() - (Date.now() % MINUTE_MS);
let services;
let daemon;
let node;

async function pushLeaderFailure(minutesAgo) {
  const run = buildRun({ state: 'failed', startedAt: currentMinute - minutesAgo * MINUTE_MS + 5 });
  ingestAlerts(services, node.server.id, 'push', [createRunFailedEvent('backup', run, 'node-b')]);
  await syncNotifications(services);
  await node.pollDaemon();
}

beforeEach(async () => {
  services = await createTestServices({ transport: nodeTransport });
  const jobs = [{ name: 'backup', cron: '* * * * *', clusterPolicy: 'Leader' }];
  daemon = await startFakeDaemon({ hasExtras: false, jobs });
  daemon.setCluster({ peerNames: ['node-b', 'node-c'], leaderName: 'node-b', hasFleet: false });
  node = await addPolledServer(services, daemon);
  await node.pollDaemon();
});

afterEach(() => daemon.close());

test('failures of consecutive scheduled runs on an invisible node sound once', async () => {
  await pushLeaderFailure(5);
  await pushLeaderFailure(4);

  expect(services.notifications.getSoundCount()).toBe(1);
});

test('a failure after a scheduled run that raised no alert sounds again', async () => {
  await pushLeaderFailure(5);
  await pushLeaderFailure(3);

  expect(services.notifications.getSoundCount()).toBe(2);
});
