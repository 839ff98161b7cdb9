import { sendGateDecision, sendWorkflowTrigger } from '@/services/daemon/workflow-actions';
import { fetchWorkflowRun } from '@/services/daemon/workflow-run';
import { fetchWorkflowRuns, fetchWorkflows } from '@/services/daemon/workflows';

import { createEditedClient, loadRun, loadWorkflow } from './recorded-workflows';
import { createRecordedClient, listRecordings, readRecording } from '../../support/recordings';

describe('fetchWorkflows', () => {
  test.each(listRecordings(/^\/dags$/))('reads every workflow of %s', async (name) => {
    const listings = await fetchWorkflows(createRecordedClient(name));

    expect(listings.map(({ workflow }) => [workflow.name, workflow.isUnreadable])).toEqual(
      readRecording(name).response.body.map((record) => [record.name, false]),
    );
  });

  test('maps task kinds and dependencies', async () => {
    expect((await loadWorkflow('deploy')).tasks).toEqual([
      { id: 'build', kind: 'command', dependencyIds: [], maxAttempts: 1 },
      { id: 'release-gate', kind: 'gate', dependencyIds: ['build'], maxAttempts: 1 },
      { id: 'publish', kind: 'command', dependencyIds: ['release-gate'], maxAttempts: 1 },
    ]);
  });

  test('detects an unfinished run behind the latest run', async () => {
    const listings = await fetchWorkflows(createRecordedClient('dags'));

    const flaggedListings = listings.filter((listing) => listing.hasOlderUnfinishedRuns);
    expect(flaggedListings.map(({ workflow }) => workflow.name)).toEqual(['deploy']);
  });

  test('marks malformed records and keeps the others', async () => {
    const client = createEditedClient('dags', (body) => {
      body[0].tasks = 7;
      body[1] = null;
    });

    const listings = (await fetchWorkflows(client)).slice(0, 3);
    expect(listings.map(({ workflow }) => [workflow.name, workflow.isUnreadable])).toEqual([
      ['etl', true],
      ['Unreadable workflow 2', true],
      ['optional-gate', false],
    ]);
  });
});

describe('fetchWorkflowRuns', () => {
  test.each(listRecordings(/^\/dags\/[^/]+\/runs$/))('reads every run of %s', async (name) => {
    const { body } = readRecording(name).response;

    const runs = await fetchWorkflowRuns(createRecordedClient(name), body.dag);

    expect(runs.map((run) => run.runKey)).toEqual(body.runs.map((run) => run.runKey));
    expect(runs.map((run) => run.state)).not.toContain('unknown');
  });

  test('does not count a mapped parent as a task', async () => {
    const [run] = await fetchWorkflowRuns(createRecordedClient('dag-runs-etl'), 'etl');

    expect(run).toMatchObject({ state: 'succeeded', taskCount: 5, finishedTaskCount: 5 });
  });
});

describe('fetchWorkflowRun', () => {
  test.each(listRecordings(/^\/dags\/[^/]+\/runs\/[^/]+$/))(
    'recognizes every state in %s',
    async (name) => {
      const { summary, tasks } = await loadRun(name);

      expect(tasks.map((task) => task.key)).toEqual(
        Object.keys(readRecording(name).response.body.tasks),
      );
      expect([summary, ...tasks].map(({ state }) => state)).not.toContain('unknown');
    },
  );

  test.each([
    ['dag-run-just-triggered', 'running', []],
    ['dag-run-awaiting-approval', 'waiting_approval', ['release-gate']],
    ['dag-run-gate-ignores-timeouts', 'waiting_approval', ['gate']],
    ['dag-run-two-gates', 'waiting_approval', ['finance', 'security']],
    ['dag-run-approved', 'succeeded', []],
    ['dag-run-rejected', 'failed', []],
    ['dag-run-rejected-skip', 'succeeded', []],
  ])('%s is %s with the pending gates %j', async (name, expectedState, expectedKeys) => {
    const { state, pendingGates } = (await loadRun(name)).summary;

    expect([state, pendingGates.map((gate) => gate.taskKey)]).toEqual([
      expectedState,
      expectedKeys,
    ]);
  });

  test('resolves to null for an unknown run', async () => {
    const reference = { workflowName: 'deploy', runKey: 'nope' };

    expect(await fetchWorkflowRun(createRecordedClient('dag-run-404'), reference)).toBeNull();
  });

  test('reads a malformed task as unknown', async () => {
    const run = await loadRun('dag-run-approved', (body) => (body.tasks.build = 'garbage'));

    expect(run.tasks.map((task) => task.state)).toEqual(['unknown', 'succeeded', 'succeeded']);
  });

  test.each([
    ['dag-run-failed', undefined, false],
    ['dag-run-failed', 'c0ffee', true],
    ['dag-run-approved', 'c0ffee', false],
  ])('%s with configurationRevision=%s has isRecoverable=%s', async (name, revision, expected) => {
    const run = await loadRun(name, (body) => (body.configurationRevision = revision));

    expect(run.isRecoverable).toBe(expected);
  });
});

describe('actions', () => {
  test.each(listRecordings(/\/trigger$/))('returns the run key of %s', async (name) => {
    const { dag, runKey } = readRecording(name).response.body;

    expect(await sendWorkflowTrigger(createRecordedClient(name), dag, {})).toBe(runKey);
  });

  test.each(listRecordings(/\/decision$/))('reads whether the gate failed in %s', async (name) => {
    const { request } = readRecording(name);
    const [, , workflowName, , runKey, , taskKey] = request.path.split('/');
    const gate = { workflowName, runKey, taskKey };

    expect(await sendGateDecision(createRecordedClient(name), gate, request.body)).toEqual({
      hasGateFailed: name === 'decision-200-reject',
    });
  });
});
