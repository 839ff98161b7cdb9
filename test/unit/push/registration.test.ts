import { getAlerts } from '@/store/alerts-store';
import { setJobs } from '@/store/jobs-store';
import { getPushRegistration } from '@/store/push-registrations-store';
import { removeServer, updateServer } from '@/store/servers-store';
import { pollServer } from '@/sync/polling/poll-server';
import { repairRegistration, syncPushRegistrations } from '@/sync/push/registrations';
import { revokePush } from '@/sync/push/revoke-push';
import { sendTestAlert } from '@/sync/push/test-alert';
import { buildJob } from '@/test/support/builders';
import { createPushHarness, createRegisteredHarness } from '@/test/support/push-harness';
import { addTestServer } from '@/test/support/test-server';
import { reloadStores } from '@/test/support/test-services';

test('registers once, under the best suite that the daemon offers', async () => {
  const { services, daemon, push, server } = await createPushHarness();
  daemon.state.sealableSuites = ['x25519', 'xwing'];
  await Promise.all([syncPushRegistrations(services), syncPushRegistrations(services)]);

  const pushToken = services.relay.getHandle(server.id);
  expect([...push.devices.values()]).toMatchObject([{ suite: 'xwing', pushToken }]);
  expect(daemon.listRequests('POST', '/push/devices')).toHaveLength(1);
});

test('follows the daemon to another suite and back, leaving one entry', async () => {
  const { services, daemon, push } = await createRegisteredHarness();
  for (const suite of ['xwing', 'x25519']) {
    daemon.state.sealableSuites = [suite];
    await syncPushRegistrations(services);
    expect([...push.devices.values()]).toMatchObject([{ suite }]);
  }
});

test('a reply with another fingerprint is refused, and its entry deleted', async () => {
  const { services, daemon, push, server } = await createPushHarness();
  daemon.overrideReply('POST', '/push/devices', ({ body }) => ({
    body: { device: { ...(body as { device: object }).device, fingerprint: '0000-0000-0000' } },
  }));
  await syncPushRegistrations(services);

  expect(getPushRegistration(server.id).state).toBe('key_mismatch');
  expect(push.devices.size).toBe(0);
});

test('a daemon without a push section is registered once it has one', async () => {
  const { services, daemon, server } = await createPushHarness();
  const undo = daemon.overrideReply('GET', '/push/devices', {
    status: 404,
    body: { error: 'no push' },
  });
  await syncPushRegistrations(services);
  expect(getPushRegistration(server.id).state).toBe('not_configured');

  undo();
  await syncPushRegistrations(services);
  expect(getPushRegistration(server.id).state).toBe('registered');
});

test('a view-only token is reported as a missing scope', async () => {
  const { services, daemon, server } = await createPushHarness();
  await services.secureStore.setSecret(server.tokenRef, daemon.viewToken);
  await syncPushRegistrations(services);
  expect(getPushRegistration(server.id).state).toBe('scope_missing');
});

test('a revoked device gives one notification, and stays revoked until it is repaired', async () => {
  const { services, daemon, push, server } = await createRegisteredHarness();
  push.devices.clear();
  for (const fault of [null, 'reset', null] as const) {
    daemon.setFault(fault);
    await syncPushRegistrations(services);
  }
  expect(getPushRegistration(server.id).state).toBe('revoked');
  expect(services.notifications.getHistory()).toMatchObject([
    { title: 'Push alerts from Production have stopped' },
  ]);

  await repairRegistration(services, server.id);
  expect(push.devices.size).toBe(1);
  expect(services.notifications.getShown()).toEqual([]);
});

test('the loss of the cached records keeps the handle and its backlog', async () => {
  const { services, push, server, deliverAlerts } = await createRegisteredHarness();
  await push.sendAlert({ kind: 'test', name: 'test' });
  services.keyValueStore.entries.clear();
  await reloadStores(services);
  await syncPushRegistrations(services);
  await deliverAlerts();

  expect(getPushRegistration(server.id).state).toBe('registered');
  expect(getAlerts(server.id)).toMatchObject([{ title: 'Test alert' }]);
});

test('a test alert that the relay refuses is reported', async () => {
  const { services, server } = await createRegisteredHarness();
  services.relay.setState({ alertCount: 500 });
  await sendTestAlert(services, server.id);
  expect(getPushRegistration(server.id).lastTest).toEqual({ outcome: 'not_relayed' });
});

describe('revocation', () => {
  test('removes the device from the daemon and the handle from the relay', async () => {
    const { services, push, server } = await createRegisteredHarness();
    await revokePush(services, server);
    expect([push.devices.size, services.relay.handleIds]).toEqual([0, []]);
  });

  test('reaches a relay that was down, after a restart', async () => {
    const { services, server } = await createRegisteredHarness();
    services.relay.setState({ isFailing: true });
    await revokePush(services, server);
    await removeServer(server.id);
    expect(await syncPushRegistrations(services)).toBe(false);

    await reloadStores(services);
    services.relay.setState({ isFailing: false });
    expect(await syncPushRegistrations(services)).toBe(true);
    expect(services.relay.handleIds).toEqual([]);
  });

  test('reaches a daemon that was down when push was turned off', async () => {
    const { services, daemon, push, server } = await createRegisteredHarness();
    daemon.setFault('reset');
    await updateServer(server.id, { pushEnabled: false });
    expect(await syncPushRegistrations(services)).toBe(false);

    daemon.setFault(null);
    await syncPushRegistrations(services);
    expect(push.devices.size).toBe(0);
  });
});

describe('two servers that share a device registry', () => {
  async function createSharedHarness() {
    const harness = await createRegisteredHarness();
    const secondServer = await addTestServer(harness.services, harness.daemon, {
      pushEnabled: true,
    });
    await pollServer(harness.services, secondServer.id);
    await syncPushRegistrations(harness.services);
    return { ...harness, secondServer };
  }

  test('use one entry without overwriting it', async () => {
    const { daemon, server, secondServer } = await createSharedHarness();
    const states = [server, secondServer].map(({ id }) => getPushRegistration(id).state);
    expect(states).toEqual(['registered', 'registered']);
    expect(daemon.listRequests('POST', '/push/devices')).toHaveLength(1);
  });

  test('attribute an alert to the server that has its job', async () => {
    const { daemon, push, server, secondServer, deliverAlerts } = await createSharedHarness();
    setJobs(secondServer.id, new Map([['archive', buildJob({ name: 'archive' })]]));
    daemon.setFault('reset');
    await push.sendAlert({ kind: 'failure', name: 'archive' });
    await deliverAlerts();

    expect([server, secondServer].map(({ id }) => getAlerts(id).length)).toEqual([0, 1]);
  });

  test('pass the entry to the one that remains', async () => {
    const { services, push, server, secondServer } = await createSharedHarness();
    await revokePush(services, server);
    await syncPushRegistrations(services);

    const pushToken = services.relay.getHandle(secondServer.id);
    expect([...push.devices.values()]).toMatchObject([{ pushToken }]);
    expect(getPushRegistration(secondServer.id).state).toBe('registered');
  });
});
