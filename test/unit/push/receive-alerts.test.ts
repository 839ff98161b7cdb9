import { MINUTE_MS } from '@/constants/time';
import { getAlerts } from '@/store/alerts-store';
import { getConnection } from '@/store/connections-store';
import { getKeptLogs, getTaskSubject, selectSubjectLogs } from '@/store/kept-logs-store';
import { flushRecords } from '@/store/persistence/records';
import { decideGate } from '@/sync/gates/decide-gate';
import { pollServer } from '@/sync/polling/poll-server';
import { syncPushRegistrations } from '@/sync/push/registrations';
import { createPushHarness, createRegisteredHarness } from '@/test/support/push-harness';
import { reloadStores } from '@/test/support/test-services';
import { waitUntil } from '@/test/support/wait-until';

const TASK_FAILURE = {
  kind: 'failure',
  name: 'deploy.build',
  schedule: '@reboot',
  run_id: 'run-1',
  log_tail: ['no such column'],
};

const EVENT_TRIGGERS = {
  run_failed: (daemon) => daemon.failRun('backup-db'),
  sla_stale: (daemon) => daemon.setBreach('backup-db', 'stale'),
  gate_pending: (daemon) => daemon.openGate(),
  workflow_failed(daemon) {
    daemon.addWorkflow({ name: 'etl', tasks: [{ id: 'load', exitCode: 1 }] });
    daemon.triggerWorkflow('etl');
  },
};

describe.each(Object.entries(EVENT_TRIGGERS))('%s', (type, triggerEvent) => {
  test.each([
    ['push', 'poll'],
    ['poll', 'push'],
  ])('by %s and then %s is one row and one sound', async (...sources) => {
    const { services, daemon, server, deliverAlerts } = await createRegisteredHarness();
    triggerEvent(daemon);
    if (sources[0] === 'poll') await pollServer(services, server.id);
    await deliverAlerts();

    expect(getAlerts(server.id)).toMatchObject([{ type, sources }]);
    expect(services.notifications.getShown()).toHaveLength(1);
    expect(services.notifications.getSoundCount()).toBe(1);
  });
});

test.each([
  { ciphertext: 'AAAA', suite: 'x25519' },
  { ciphertext: 'not base64', suite: 'xwing' },
  { ciphertext: 'AAAA', suite: 'future-suite' },
])('the undecryptable alert %j shows a generic notice and polls', async (envelope) => {
  const { services, daemon, push, server, deliverAlerts } = await createRegisteredHarness();
  push.setHooksEnabled(false);
  daemon.failRun('backup-db');
  services.relay.postAlert({ ...envelope, device: services.relay.getHandle(server.id) });
  await deliverAlerts();

  const titles = getAlerts(server.id).map(({ title }) => title);
  expect(titles).toEqual(['New alert, open to view', 'backup-db failed']);
  expect(services.notifications.getHistory()[0].title).toBe('New alert, open to view');
});

test('redelivery after a lost acknowledgement and a restart adds no row', async () => {
  const { services, daemon, push, server, deliverAlerts } = await createRegisteredHarness();
  daemon.failRun('backup-db');
  await push.sendAlert({ kind: 'test', name: 'test' });
  services.relay.postAlert({ device: services.relay.getHandle(server.id), ciphertext: 'AAAA' });
  const deliveries = [...services.relay.backlog];
  await deliverAlerts();
  const soundCount = services.notifications.getSoundCount();

  await reloadStores(services);
  services.relay.backlog = deliveries;
  await deliverAlerts();

  expect(getAlerts(server.id)).toHaveLength(3);
  expect(services.notifications.getSoundCount()).toBe(soundCount);
});

test('an alert is acknowledged only after it is stored', async () => {
  const { services, daemon, deliverAlerts } = await createRegisteredHarness();
  const setItem = jest
    .spyOn(services.keyValueStore, 'setItem')
    .mockRejectedValue(new Error('full'));
  daemon.failRun('backup-db');
  await deliverAlerts();
  expect(services.relay.backlog).toHaveLength(1);
  expect(services.notifications.getShown()).toHaveLength(1);

  setItem.mockRestore();
  await flushRecords();
  await waitUntil(() => services.relay.backlog.length === 0);
});

test('a workflow that failed because this phone rejected its gate makes no sound', async () => {
  const { services, daemon, server, deliverAlerts } = await createRegisteredHarness();
  const gate = daemon.openGate();
  await deliverAlerts();
  daemon.setFault(503, '/dags');
  await decideGate(services, server.id, gate, 'reject');
  daemon.state.events.emitDueEvents();
  await deliverAlerts();

  expect(getAlerts(server.id)[1]).toMatchObject({ type: 'workflow_failed', sources: ['push'] });
  expect(services.notifications.getShown()).toEqual([]);
});

describe('a success', () => {
  async function pushOutcomes({ daemon, push, deliverAlerts }, outcomes) {
    daemon.setFault('reset');
    for (const [index, outcome] of outcomes.entries()) {
      const startedAt = new Date(Date.now() + index).toISOString();
      await push.sendAlert({ name: 'backup-db', started_at: startedAt, ...outcome });
    }
    await deliverAlerts();
  }

  test('resolves the failures before it and none after it', async () => {
    const harness = await createRegisteredHarness();
    await pushOutcomes(harness, [{ kind: 'failure' }, { kind: 'success' }, { kind: 'failure' }]);
    expect(getAlerts(harness.server.id)).toMatchObject([
      { nodeName: null, resolvedAt: expect.any(Number) },
      { nodeName: null, resolvedAt: null },
    ]);
  });

  test('on one node leaves the failures of other nodes open', async () => {
    const harness = await createPushHarness();
    harness.daemon.setCluster({ peerNames: ['node-b', 'node-c'] });
    harness.daemon.updateJob('backup-db', { clusterPolicy: 'EveryNode' });
    await pollServer(harness.services, harness.server.id);
    await syncPushRegistrations(harness.services);
    await pushOutcomes(harness, [
      ...['node-a', 'node-b', 'container-1f3a'].map((host) => ({ kind: 'failure', host })),
      { kind: 'success', host: 'node-b' },
    ]);

    expect(getAlerts(harness.server.id)).toMatchObject([
      { nodeName: 'node-a', resolvedAt: null },
      { nodeName: 'node-b', resolvedAt: expect.any(Number) },
      { nodeName: null, resolvedAt: null },
    ]);
  });
});

describe.each([
  ['after the first poll', createRegisteredHarness],
  ['before the first poll', createPushHarness],
])('%s', (_timing, createHarness) => {
  test('a workflow task’s failure adds no row, and its log tail is kept', async () => {
    const { services, push, server, deliverAlerts } = await createHarness();
    await syncPushRegistrations(services);
    await push.sendAlert(TASK_FAILURE);
    await deliverAlerts();

    expect(getAlerts(server.id)).toEqual([]);
    expect(
      selectSubjectLogs(getKeptLogs(server.id), getTaskSubject('deploy.build', 'run-1')),
    ).toHaveLength(1);
    expect(services.relay.backlog).toEqual([]);
  });

  test('a new job that is named and scheduled like a task pages once', async () => {
    const { services, daemon, server, deliverAlerts } = await createHarness();
    await syncPushRegistrations(services);
    daemon.addJob({ name: 'cache.warm', cron: '@reboot' });
    daemon.failRun('cache.warm');
    await deliverAlerts();

    expect(getAlerts(server.id)).toMatchObject([{ jobName: 'cache.warm' }]);
    expect(services.notifications.getSoundCount()).toBe(1);
  });
});

test('a failure of unknown source pages if the daemon cannot be asked', async () => {
  const { services, daemon, push, deliverAlerts } = await createRegisteredHarness();
  daemon.setFault('reset');
  await push.sendAlert({ ...TASK_FAILURE, name: 'cache.warm' });
  await deliverAlerts();
  expect(services.notifications.getShown()).toMatchObject([{ title: 'cache.warm failed' }]);
});

describe('an alert over 10 minutes old', () => {
  async function deliverLate({ push, deliverAlerts }) {
    await push.flushAlerts();
    const getRealTime = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 11 * MINUTE_MS);
    await deliverAlerts();
  }

  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['a decided gate', (daemon) => daemon.decideGate(daemon.openGate(), 'approve')],
    [
      'a recovered breach',
      (daemon) => ['late', null].forEach((check) => daemon.setBreach('backup-db', check)),
    ],
  ])('for %s is marked as delayed and does not page', async (_name, triggerEvent) => {
    const harness = await createRegisteredHarness();
    triggerEvent(harness.daemon);
    await deliverLate(harness);

    expect(getAlerts(harness.server.id)).toMatchObject([
      { isDelayed: true, resolvedAt: expect.any(Number) },
    ]);
    expect(harness.services.notifications.getHistory()).toEqual([]);
  });

  test.each([
    ['confirms it', null],
    ['cannot be asked', 'reset' as const],
  ])('is marked as delayed and pages if the daemon %s', async (_name, fault) => {
    const harness = await createRegisteredHarness();
    harness.daemon.failRun('backup-db');
    harness.daemon.setFault(fault);
    await deliverLate(harness);

    expect(getAlerts(harness.server.id)).toMatchObject([{ isDelayed: true, resolvedAt: null }]);
    expect(harness.services.notifications.getHistory()).toMatchObject([
      { hasSound: true, body: expect.stringContaining('Arrived late') },
    ]);
  });

  test('pages before the poll of an unresponsive daemon times out', async () => {
    const harness = await createRegisteredHarness();
    harness.daemon.failRun('backup-db');
    harness.daemon.setFault('hang');

    const delivery = deliverLate(harness);
    await waitUntil(() => getAlerts(harness.server.id).length === 1);

    expect(getConnection(harness.server.id).failureCount).toBe(0);
    await harness.daemon.stop();
    await delivery;
    expect(harness.services.notifications.getSoundCount()).toBe(1);
  });
});
