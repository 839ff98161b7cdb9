import { range } from 'es-toolkit';

import { flushRecords } from '@/store/persistence/records';
import { getWorkflowOverview } from '@/store/workflow-overviews-store';
import { getWorkflowSnapshots } from '@/store/workflows-store';
import { ingestAlerts } from '@/sync/alerts/intake';
import { createWorkflowFailedEvent } from '@/utils/alerts/events';

import { pairWithFakeDaemon } from './paired-daemon';
import { reloadStores } from '../../support/test-services';

// Leaves `isNotificationPending` as the poll set it.
jest.mock('@/sync/notifications/sync-notifications');

test('the first poll reports only a failure that is still current, silently', async () => {
  const { finishEtlRun, runPoll, listAlerts } = await pairWithFakeDaemon();
  finishEtlRun(1);
  const runKey = finishEtlRun(1);

  await runPoll();

  expect(listAlerts()).toMatchObject([{ runKey, isNotificationPending: false, resolvedAt: null }]);
});

test('a later scan does not report a recovered failure from before the pairing', async () => {
  const { finishEtlRun, runPoll, listAlerts } = await pairWithFakeDaemon();
  finishEtlRun(1);
  finishEtlRun(0);
  await runPoll();

  finishEtlRun(0);
  await runPoll();

  expect(listAlerts()).toEqual([]);
});

test('a failed run degrades the server until a later run succeeds', async () => {
  const { finishEtlRun, runPoll, getServerHealth } = await pairWithFakeDaemon();
  finishEtlRun(1);
  await runPoll();
  expect(getServerHealth()).toBe('degraded');

  finishEtlRun(0);
  await runPoll();
  expect(getServerHealth()).toBe('ok');
});

test('fail, fail, succeed while the app is closed gives two resolved alerts', async () => {
  const { services, finishEtlRun, runPoll, listAlerts } = await pairWithFakeDaemon();
  await runPoll();
  const runKeys = [finishEtlRun(1), finishEtlRun(1)];
  finishEtlRun(0);

  await reloadStores(services);
  await runPoll();

  expect(listAlerts()).toMatchObject(
    runKeys.map((runKey) => ({
      runKey,
      isNotificationPending: true,
      resolvedAt: expect.any(Number),
    })),
  );
});

test('finds a failure behind more runs than the default list holds', async () => {
  const { server, finishEtlRun, runPoll, listAlerts } = await pairWithFakeDaemon();
  await runPoll();
  const runKey = finishEtlRun(1);
  range(60).forEach(() => finishEtlRun(0));

  await runPoll();

  expect(listAlerts()).toMatchObject([{ runKey }]);
  expect(getWorkflowSnapshots(server.id).get('etl').runs).toHaveLength(50);
});

test('finds an older run that fails after a newer one succeeded', async () => {
  const { daemon, finishEtlRun, runPoll, listAlerts } = await pairWithFakeDaemon();
  const runKey = daemon.triggerWorkflow('etl');
  finishEtlRun(0);
  await runPoll();

  finishEtlRun(1, runKey);
  await runPoll();

  expect(listAlerts()).toMatchObject([{ runKey, isNotificationPending: true, resolvedAt: null }]);
});

test('reports every failure of a workflow that was added after the pairing', async () => {
  const { daemon, runPoll, listAlerts } = await pairWithFakeDaemon();
  await runPoll();
  daemon.setClockOffset(5000);
  daemon.addWorkflow({ name: 'added', tasks: [{ id: 'only', exitCode: 1 }] });
  const runKeys = range(2).map(() => daemon.triggerWorkflow('added'));

  await runPoll();

  expect(listAlerts()).toMatchObject(
    runKeys.map((runKey) => ({ runKey, isNotificationPending: true })),
  );
});

test('a pushed failure and its poll are one alert', async () => {
  const { daemon, services, server, finishEtlRun, runPoll, listAlerts } =
    await pairWithFakeDaemon();
  await runPoll();
  const run = { workflowName: 'etl', runKey: finishEtlRun(1) };
  ingestAlerts(services, server.id, 'push', [createWorkflowFailedEvent(run, daemon.getTime())]);

  await runPoll();

  expect(listAlerts()).toMatchObject([{ ...run, sources: ['push', 'poll'] }]);
});

test('removing a workflow resolves its failure', async () => {
  const { daemon, finishEtlRun, runPoll, listAlerts, getServerHealth } = await pairWithFakeDaemon();
  finishEtlRun(1);
  await runPoll();

  daemon.state.workflows.delete('etl');
  await runPoll();

  expect(listAlerts()).toMatchObject([{ resolvedAt: expect.any(Number) }]);
  expect(getServerHealth()).toBe('ok');
});

test('a failure whose alert could not be written is reported again after a restart', async () => {
  const { services, finishEtlRun, runPoll, listAlerts } = await pairWithFakeDaemon();
  await runPoll();
  const { keyValueStore } = services;
  const { setItem } = keyValueStore;
  keyValueStore.setItem = (key, value) =>
    key.includes('/alerts/') ? Promise.reject(new Error('Disk full')) : setItem(key, value);
  const runKey = finishEtlRun(1);
  await runPoll();
  await reloadStores(services);
  expect(listAlerts()).toEqual([]);

  keyValueStore.setItem = setItem;
  await runPoll();

  expect(listAlerts()).toMatchObject([{ runKey, isNotificationPending: true }]);
});

test('a failure hidden by a failing run list is reported once the list is readable', async () => {
  const { daemon, finishEtlRun, runPoll, listAlerts, getServerHealth } = await pairWithFakeDaemon();
  await runPoll();
  const runKey = finishEtlRun(1);
  daemon.setFault(503, /\/runs$/);
  await runPoll();
  expect(getServerHealth()).toBe('partial');

  daemon.setFault(null);
  await runPoll();

  expect(listAlerts()).toMatchObject([{ runKey }]);
});

test('an idle poll costs one conditional request and writes no workflow record or alert', async () => {
  const { daemon, services, finishEtlRun, runPoll } = await pairWithFakeDaemon();
  finishEtlRun(1);
  daemon.openGate();
  await runPoll();
  await flushRecords();
  const requestCount = daemon.listRequests('GET', /^\/dags/).length;
  const setItem = jest.spyOn(services.keyValueStore, 'setItem');

  await runPoll();
  await flushRecords();

  const requests = daemon.listRequests('GET', /^\/dags/).slice(requestCount);
  expect(requests).toMatchObject([{ path: '/dags', status: 304 }]);
  expect(setItem.mock.calls.filter(([key]) => /workflow|alerts/.test(key))).toEqual([]);
});

test('a daemon without workflows is healthy', async () => {
  const { daemon, runPoll, getServerHealth } = await pairWithFakeDaemon();
  daemon.state.workflows.clear();

  await runPoll();

  expect(getServerHealth()).toBe('ok');
});

test('the overview names every task as a failure push does', async () => {
  const { server, runPoll } = await pairWithFakeDaemon();

  await runPoll();

  const { qualifiedTaskNames } = getWorkflowOverview(server.id);
  expect(qualifiedTaskNames).toEqual([
    'deploy.build',
    'deploy.release-gate',
    'deploy.publish',
    'etl.load',
  ]);
});

const UNKNOWN_RUN = { runKey: 'odd', state: 'suspended', createdAt: 1, updatedAt: 2 };

test.each([
  ['a malformed workflow', '/dags', { body: [{ name: 'etl', tasks: null }] }],
  ['a workflow without a name', '/dags', { body: [42] }],
  ['a listing that is not an array', '/dags', { body: {} }],
  ['a missing endpoint', '/dags', { status: 404, body: { error: 'not found' } }],
  ['a malformed run', '/dags/deploy/runs', { body: { runs: [null] } }],
  ['an unknown run state', '/dags/etl/runs', { body: { runs: [UNKNOWN_RUN] } }],
  ['an unavailable state store', /\/runs$/, { status: 404, body: { error: 'no state store' } }],
])('%s gives a partial view and keeps the list', async (_, path, reply) => {
  const { daemon, server, finishEtlRun, runPoll, getServerHealth } = await pairWithFakeDaemon();
  finishEtlRun(0);
  await runPoll();
  finishEtlRun(0);
  daemon.openGate();

  const removeOverride = daemon.overrideReply('GET', path, reply);
  await runPoll();
  expect(getServerHealth()).toBe('partial');
  expect(getWorkflowSnapshots(server.id).get('etl').runs).not.toEqual([]);

  removeOverride();
  finishEtlRun(0);
  await runPoll();
  expect(getServerHealth()).toBe('ok');
});
