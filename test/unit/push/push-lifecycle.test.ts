import { createMemoryRelay } from '@/dev/stand-ins/memory-relay';
import { MEMORY_RELAY_URL } from '@/dev/stand-ins/memory-stand-ins';
import { createRelayChannel } from '@/services/push/relay-channel';
import { useAlertQuotaStore } from '@/store/alert-quota-store';
import { getAlerts } from '@/store/alerts-store';
import { useEntitlementStore } from '@/store/entitlement-store';
import { flushRecords } from '@/store/persistence/records';
import { getPushRegistration } from '@/store/push-registrations-store';
import { useRelayStatusStore } from '@/store/relay-status-store';
import { addServer, updateServer } from '@/store/servers-store';
import { pollServer } from '@/sync/polling/poll-server';
import { drainPushBacklog, startPush } from '@/sync/push/push-lifecycle';
import { syncPushRegistrations } from '@/sync/push/registrations';
import { setRelayUrl } from '@/sync/push/relay-address';
import { sendTestAlert } from '@/sync/push/test-alert';
import { buildServer } from '@/test/support/builders';
import {
  addCleanup,
  createPushHarness,
  createRegisteredHarness,
} from '@/test/support/push-harness';
import { createTestServices } from '@/test/support/test-services';
import { waitUntil } from '@/test/support/wait-until';

const PROOF = { store: 'app-store', signedTransaction: 'signed' } as const;

async function startConnectedHarness(platform: 'ios' | 'android' = 'android') {
  const harness = await createRegisteredHarness();
  harness.services.keepAlive.platform = platform;
  addCleanup(startPush(harness.services));
  await waitUntil(() => harness.services.relay.isConnected);
  return harness;
}

test('the first launch creates the keys and contacts no relay, even in the demo', async () => {
  const createPushChannel = jest.fn();
  const services = await createTestServices({ createPushChannel });
  addCleanup(startPush(services));
  await addServer(buildServer({ isDemo: true, pushEnabled: true }));
  await drainPushBacklog(services);
  await waitUntil(() => services.secureStore.getSecret('device-identity.v1'));
  await flushRecords();

  expect(createPushChannel).not.toHaveBeenCalled();
  expect(await services.keyValueStore.getAllKeys()).toEqual([]);
});

test('turning push on asks for notification permission', async () => {
  const { services, server } = await createPushHarness();
  await updateServer(server.id, { pushEnabled: false });
  services.notifications.setPermission('undetermined');
  addCleanup(startPush(services));
  await pollServer(services, server.id);
  expect(await services.notifications.getPermission()).toBe('undetermined');

  await updateServer(server.id, { pushEnabled: true });
  await waitUntil(() => getPushRegistration(server.id).state === 'registered');
  expect(await services.notifications.getPermission()).toBe('granted');
});

test.each(['isFailing', 'isRefusing'])(
  'a relay with %s leaves polling alone, and is retried',
  async (fault) => {
    const { services, daemon, server } = await createPushHarness();
    services.relay.setState({ [fault]: true });
    addCleanup(startPush(services));
    daemon.failRun('backup-db');
    await pollServer(services, server.id);
    expect(getAlerts(server.id)).toHaveLength(1);
    expect(useRelayStatusStore.getState().failingSince).not.toBeNull();

    services.relay.setState({ [fault]: false });
    await waitUntil(() => getPushRegistration(server.id).state === 'registered');
    expect(useRelayStatusStore.getState()).toMatchObject({ failingSince: null, failureCount: 0 });
  },
);

test('a poll does not wait for a relay that never answers', async () => {
  const { services, daemon, server } = await createPushHarness();
  const channel = services.relay.createPushChannel();
  services.createPushChannel = () => ({ ...channel, register: () => new Promise(() => {}) });
  addCleanup(startPush(services));
  daemon.failRun('backup-db');
  await pollServer(services, server.id);
  expect(getAlerts(server.id)).toHaveLength(1);
});

test('a slow relay ends with the handles of the latest switch position', async () => {
  const { services, server } = await startConnectedHarness();
  services.relay.setState({ delayMs: 20 });
  for (const pushEnabled of [false, true, false, true])
    await updateServer(server.id, { pushEnabled });
  await syncPushRegistrations(services);

  expect(services.relay.handleIds).toEqual([server.id]);
  expect(getPushRegistration(server.id).state).toBe('registered');
});

test('alerts arrive by request while a proxy blocks the socket', async () => {
  const { services, daemon, push, server } = await createRegisteredHarness();
  // The fake daemon refuses the upgrade, as such a proxy does.
  const { onAlert } = createRelayChannel({
    transport: services.transport,
    relayUrl: daemon.url,
    credential: 'unused',
  });
  services.createPushChannel = () => ({ ...services.relay.createPushChannel(), onAlert });
  addCleanup(startPush(services));
  await push.sendAlert({ kind: 'test', name: 'test' });

  await waitUntil(() => services.relay.backlog.length === 0);
  expect(getAlerts(server.id)).toMatchObject([{ title: 'Test alert' }]);
});

test('on Android, a push in the background notifies and polls', async () => {
  const { services, daemon, server } = await startConnectedHarness('android');
  services.lifecycle.setForeground(false);
  daemon.failRun('backup-db');
  await waitUntil(() => getAlerts(server.id)[0]?.sources.includes('poll'));
  expect(services.notifications.getShown()).toMatchObject([{ title: 'backup-db failed' }]);
});

test('on Android, turning push off stops the service and the socket', async () => {
  const { services, server } = await startConnectedHarness('android');
  expect(services.keepAlive.isRunning).toBe(true);
  await updateServer(server.id, { pushEnabled: false });
  await waitUntil(() => !services.keepAlive.isRunning && !services.relay.isConnected);
});

test('on iOS, alerts wait in the background and arrive in the foreground', async () => {
  const { services, push, server } = await startConnectedHarness('ios');
  services.lifecycle.setForeground(false);
  await waitUntil(() => !services.relay.isConnected);
  await push.sendAlert({ kind: 'test', name: 'test' });
  expect(getAlerts(server.id)).toEqual([]);

  services.lifecycle.setForeground(true);
  await waitUntil(() => getAlerts(server.id).length === 1);
});

test('a test alert reports its round trip', async () => {
  const { services, server } = await startConnectedHarness();
  await sendTestAlert(services, server.id);
  expect(getPushRegistration(server.id).lastTest).toMatchObject({
    outcome: 'received',
    roundTripMs: expect.any(Number),
  });
});

test('an exhausted quota gives one notification a month', async () => {
  const { services } = await createRegisteredHarness();
  services.relay.setState({ alertCount: 500 });
  for (const pro of [false, true, false]) {
    useEntitlementStore.setState({ pro, proof: pro ? PROOF : null });
    await syncPushRegistrations(services);
  }
  expect(services.notifications.getHistory()).toMatchObject([{ title: 'Push alerts are used up' }]);
});

test('a custom relay gets the handles and no purchase proof', async () => {
  const { services, server } = await createRegisteredHarness();
  const customRelay = createMemoryRelay();
  services.createPushChannel = ({ relayUrl }) =>
    (relayUrl === MEMORY_RELAY_URL ? services.relay : customRelay).createPushChannel();
  useEntitlementStore.setState({ pro: true, proof: PROOF });
  await syncPushRegistrations(services);
  expect(useAlertQuotaStore.getState().quota?.proStatus).toBe('active');

  await setRelayUrl(services, 'https://custom.invalid');
  await syncPushRegistrations(services);

  expect(useAlertQuotaStore.getState().quota?.proStatus).toBe('none');
  expect([services.relay.handleIds, customRelay.handleIds]).toEqual([[], [server.id]]);
});
