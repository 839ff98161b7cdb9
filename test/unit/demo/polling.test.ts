import { range } from 'es-toolkit';

import { nodeTransport } from '@/dev/node-transport';
import { resetDemoFleet } from '@/services/demo/demo-fleet';
import { DEMO_SERVERS } from '@/services/demo/demo-servers';
import { getAlerts } from '@/store/alerts-store';
import { getServerState } from '@/store/server-state';
import { enterDemo } from '@/sync/demo';
import { pollAllServers } from '@/sync/polling/poll-server';
import { setUpFakeDaemons } from '@/test/support/daemon-clients';
import { addTestServer } from '@/test/support/test-server';
import { createTestServices } from '@/test/support/test-services';
import { getHealth } from '@/utils/health';

const POLL_INTERVAL_MS = 97_000;

const startDaemon = setUpFakeDaemons();
const getServerHealth = (server) => getHealth(getServerState(server), Date.now());

afterEach(() => jest.restoreAllMocks());

describe.each(['2027-01-07T02:41:12Z', '2027-03-28T00:50:00Z', '2027-10-31T00:50:00Z'])(
  'after polling the demo for 40 minutes from %s',
  (openedAt) => {
    let healths, alerts;

    beforeAll(async () => {
      const services = await createTestServices();
      resetDemoFleet();
      await enterDemo();
      const clock = jest.spyOn(Date, 'now');
      for (const pollIndex of range(25)) {
        clock.mockReturnValue(Date.parse(openedAt) + pollIndex * POLL_INTERVAL_MS);
        await pollAllServers(services);
      }
      healths = DEMO_SERVERS.map(getServerHealth);
      alerts = DEMO_SERVERS.flatMap((server) => getAlerts(server.id));
    });

    test('two servers are degraded and one is ok', () => {
      expect(healths).toEqual(['degraded', 'degraded', 'ok']);
    });

    test('only the scripted jobs have breached their SLA', () => {
      const breaches = alerts.filter((alert) => alert.type.startsWith('sla_'));

      expect(breaches.map((alert) => `${alert.type} ${alert.jobName}`)).toEqual([
        'sla_late expire-sessions',
        'sla_stale sync-warehouse',
      ]);
    });
  },
);

test('the fake daemon’s default scenario is ok and raises no alert', async () => {
  const { daemon } = await startDaemon();
  const services = await createTestServices({ transport: nodeTransport });
  const server = await addTestServer(services, daemon);

  await pollAllServers(services);

  expect(getServerHealth(server)).toBe('ok');
  expect(getAlerts(server.id)).toEqual([]);
});
