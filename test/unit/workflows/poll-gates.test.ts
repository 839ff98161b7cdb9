import { range } from 'es-toolkit';

import { getWorkflowOverview } from '@/store/workflow-overviews-store';
import { ingestAlerts } from '@/sync/alerts/intake';
import { createGateEvent } from '@/utils/alerts/events';

import { pairWithFakeDaemon } from './paired-daemon';
import { reloadStores } from '../../support/test-services';

// Leaves `isNotificationPending` as the poll set it.
jest.mock('@/sync/notifications/sync-notifications');

function addApprovedRuns(daemon, runCount) {
  range(runCount).forEach(() => daemon.decideGate(daemon.openGate(), 'approve'));
}

test('a pending gate raises one alert across polls and a restart', async () => {
  const { daemon, services, runPoll, listAlerts } = await pairWithFakeDaemon();
  await runPoll();
  const gate = daemon.openGate();

  await runPoll();
  await reloadStores(services);
  addApprovedRuns(daemon, 1);
  await runPoll();

  expect(listAlerts()).toMatchObject([{ ...gate, isNotificationPending: true, resolvedAt: null }]);
});

test('finds a gate behind more runs than the default list holds', async () => {
  const { daemon, server, runPoll } = await pairWithFakeDaemon();
  const gate = daemon.openGate();
  addApprovedRuns(daemon, 60);

  await runPoll();

  expect(getWorkflowOverview(server.id).pendingGates).toMatchObject([gate]);
});

test('keeps following a gate that is older than the longest list', async () => {
  const { daemon, server, runPoll } = await pairWithFakeDaemon();
  const gate = daemon.openGate();
  await runPoll();

  addApprovedRuns(daemon, 500);
  await runPoll();

  expect(getWorkflowOverview(server.id)).toMatchObject({
    pendingGates: [gate],
    isIncomplete: false,
  });
});

test('an unfinished run that no list has shown gives a partial view', async () => {
  const { daemon, runPoll, getServerHealth } = await pairWithFakeDaemon();
  daemon.openGate();
  addApprovedRuns(daemon, 500);

  await runPoll();

  expect(getServerHealth()).toBe('partial');
});

test('finds a new gate in an older run although the listing answers 304', async () => {
  const { daemon, server, runPoll } = await pairWithFakeDaemon();
  daemon.addWorkflow({
    name: 'slow',
    tasks: [
      { id: 'build', durationMs: Infinity },
      { id: 'gate', type: 'approval', dependsOn: ['build'] },
    ],
  });
  const olderRun = { workflowName: 'slow', runKey: daemon.triggerWorkflow('slow') };
  daemon.triggerWorkflow('slow');
  await runPoll();

  daemon.finishTask({ ...olderRun, taskKey: 'build' });
  await runPoll();

  expect(daemon.listRequests('GET', '/dags').at(-1).status).toBe(304);
  expect(getWorkflowOverview(server.id).pendingGates).toMatchObject([
    { ...olderRun, taskKey: 'gate' },
  ]);
});

test('a gate decided elsewhere is resolved, and its sibling stays open', async () => {
  const { daemon, runPoll, listAlerts } = await pairWithFakeDaemon();
  const tasks = ['security', 'finance'].map((id) => ({ id, type: 'approval' as const }));
  daemon.addWorkflow({ name: 'two-gates', tasks });
  const gate = daemon.openGate('two-gates');
  await runPoll();

  daemon.decideGate(gate, 'approve');
  await runPoll();

  expect(listAlerts().filter((alert) => alert.resolvedAt === null)).toMatchObject([
    { taskKey: 'finance' },
  ]);
});

test('a gate stays pending while its run cannot be read', async () => {
  const { daemon, server, runPoll, listAlerts } = await pairWithFakeDaemon();
  const gate = daemon.openGate();
  await runPoll();

  addApprovedRuns(daemon, 1);
  daemon.overrideReply('GET', /\/runs/, { status: 404, body: { error: 'no state store' } });
  await runPoll();

  expect(listAlerts()).toMatchObject([{ resolvedAt: null }]);
  expect(getWorkflowOverview(server.id)).toMatchObject({
    pendingGates: [gate],
    isIncomplete: true,
  });
});

test('an idle poll resolves a late push for a gate that was already decided', async () => {
  const { daemon, services, server, runPoll, listAlerts } = await pairWithFakeDaemon();
  const gate = daemon.openGate();
  daemon.decideGate(gate, 'approve');
  await runPoll();

  ingestAlerts(services, server.id, 'push', [createGateEvent(gate, daemon.getTime())]);
  await runPoll();

  expect(listAlerts()).toMatchObject([{ resolvedAt: expect.any(Number) }]);
});

test('a stale listing does not resolve a pushed gate', async () => {
  const { daemon, services, server, runPoll, listAlerts } = await pairWithFakeDaemon();
  await runPoll();
  daemon.overrideReply('GET', '/dags', { status: 304 });

  ingestAlerts(services, server.id, 'push', [createGateEvent(daemon.openGate(), daemon.getTime())]);
  await runPoll();

  expect(listAlerts()).toMatchObject([{ sources: ['push'], resolvedAt: null }]);
});

test('a gate is resolved with its removed workflow, and reopened when that returns', async () => {
  const { daemon, runPoll, listAlerts } = await pairWithFakeDaemon();
  daemon.openGate();
  await runPoll();
  const workflow = daemon.state.workflows.get('deploy');

  daemon.state.workflows.delete('deploy');
  await runPoll();
  expect(listAlerts()).toMatchObject([{ resolvedAt: expect.any(Number) }]);

  daemon.state.workflows.set('deploy', workflow);
  await runPoll();
  expect(listAlerts()).toMatchObject([{ resolvedAt: null }]);
});
