import { startFakeDaemon } from '@/dev/fake-daemon';
import { enablePush } from '@/dev/fake-daemon/push';
import { nodeTransport } from '@/dev/node-transport';
import { MEMORY_RELAY_URL } from '@/dev/stand-ins/memory-stand-ins';
import { pollServer } from '@/sync/polling/poll-server';
import { drainPushBacklog } from '@/sync/push/push-lifecycle';
import { syncPushRegistrations } from '@/sync/push/registrations';

import { addTestServer } from './test-server';
import { createTestServices } from './test-services';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) await cleanup();
});

/** Registers a function that runs after the test, in reverse order of registration. */
export function addCleanup(cleanup: () => unknown) {
  cleanups.unshift(cleanup);
}

/** Starts a fake daemon that posts to the in-memory relay of `services`. */
async function startPushDaemon(services) {
  const daemon = await startFakeDaemon();
  addCleanup(daemon.close);
  const push = enablePush(daemon, {
    alertsUrl: `${MEMORY_RELAY_URL}/v1/alerts`,
    postEnvelope(envelope) {
      const outcome = services.relay.postAlert(envelope);
      if (outcome !== 'accepted') throw new Error(`postAlert returned ${outcome}`);
    },
  });
  return { daemon, push };
}

/** One saved server with push on, neither polled nor registered. */
export async function createPushHarness() {
  const services = await createTestServices({ transport: nodeTransport });
  const { daemon, push } = await startPushDaemon(services);
  const server = await addTestServer(services, daemon, { pushEnabled: true });

  /** Resolves once the app has handled every alert that the daemon sent. */
  async function deliverAlerts() {
    await push.flushAlerts();
    await drainPushBacklog(services);
  }

  return { services, daemon, push, server, deliverAlerts };
}

export async function createRegisteredHarness() {
  const harness = await createPushHarness();
  await pollServer(harness.services, harness.server.id);
  await syncPushRegistrations(harness.services);
  return harness;
}
