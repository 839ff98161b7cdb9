import { range } from 'es-toolkit';

import { createTaskListRows, groupTasks } from '@/utils/workflows/task-groups';
import {
  describeInstances,
  describeTaskFacts,
  describeTaskOutcome,
} from '@/utils/workflows/task-outcome';

import { loadRun, loadTaskGroups } from './recorded-workflows';

async function loadGroup(recordingName, taskId, changes = {}) {
  const groups = await loadTaskGroups(recordingName, (body) =>
    Object.assign(body.tasks[taskId], changes),
  );
  return groups.find(({ task }) => task.key === taskId);
}

/** The mapped task gets 12 instances, of which number 10 has failed. */
function loadWideGroups() {
  return loadTaskGroups('dag-run-mapped-success', ({ tasks }) => {
    for (const mapIndex of range(12).reverse()) {
      const state = mapIndex === 10 ? 'failed' : 'success';
      tasks[`process#${mapIndex}`] = { id: 'process', mapIndex, state };
    }
  });
}

describe('groupTasks', () => {
  test('orders an alphabetical task map by its dependencies', async () => {
    const groups = await loadTaskGroups('dag-run-failed');

    expect(groups.map(({ task }) => task.key)).toEqual(['extract', 'transform', 'load', 'cleanup']);
  });

  test('keeps tasks without a definition, in start order', async () => {
    const groups = groupTasks([], (await loadRun('dag-run-awaiting-approval')).tasks);

    expect(groups.map(({ task }) => task.key)).toEqual(['build', 'release-gate', 'publish']);
  });

  test.each([
    ['dag-run-mapped-running', 'running'],
    ['dag-run-mapped-success', 'succeeded'],
  ])('derives the mapped task of %s as %s', async (name, expectedState) => {
    expect((await loadGroup(name, 'process')).state).toBe(expectedState);
  });

  test('shows structured map items as JSON', async () => {
    const { instances } = await loadGroup('dag-run-mapped-running', 'process');

    expect(instances.map((instance) => instance.mapItem)).toEqual(['eu', 'us', '{"region":"ap"}']);
  });

  test('orders instances numerically', async () => {
    const [, { instances }] = await loadWideGroups();

    expect(instances.map((instance) => instance.mapIndex)).toEqual(range(12));
  });

  test('one failed instance fails the mapped task', async () => {
    const [, { state, instances }] = await loadWideGroups();

    expect([state, describeInstances(instances)]).toEqual([
      'failed',
      '11 of 12 items succeeded, 1 failed',
    ]);
  });

  test('a malformed instance keeps the mapped task from reading as succeeded', async () => {
    const groups = await loadTaskGroups(
      'dag-run-mapped-success',
      ({ tasks }) => (tasks['process#1'] = null),
    );

    expect(groups[1].state).toBe('unknown');
  });
});

describe('createTaskListRows', () => {
  test('a collapsed mapped task still lists its failed instances', async () => {
    const rows = createTaskListRows(await loadWideGroups(), new Map());

    const keys = rows.map(({ group, instance }) => (instance ?? group.task).key);
    expect(keys).toEqual(['list-work', 'process', 'process#10', 'load']);
  });

  test('an expanded mapped task lists every instance', async () => {
    expect(createTaskListRows(await loadWideGroups(), new Map([['process', true]]))).toHaveLength(
      15,
    );
  });
});

describe('describeTaskOutcome', () => {
  test.each([
    ['dag-run-failed', 'transform', 'Exited with code 4'],
    ['dag-run-failed', 'load', 'Not run, because an earlier task failed'],
    ['dag-run-up-for-retry', 'transform', 'Exited with code 4'],
    ['dag-run-sensor-poking', 'wait-for-file', 'Waiting for its condition'],
    ['dag-run-sensor-timed-out', 'wait-for-file', 'Gave up waiting for its condition'],
    ['dag-run-approved', 'release-gate', 'Approved by test-phone'],
    ['dag-run-rejected', 'release-gate', 'Rejected by test-phone'],
    ['dag-run-rejected-skip', 'gate', 'Rejected by test-phone'],
    ['dag-run-rejected-skip', 'after', 'Skipped'],
  ])('%s: %s reads "%s"', async (name, taskId, expected) => {
    const { task, definition } = await loadGroup(name, taskId);

    expect(describeTaskOutcome(task, definition)).toBe(expected);
  });

  test.each([
    [-100, 'command exited with code -100', 'Timed out'],
    [-9, 'command exited with code -9', 'Killed by SIGKILL'],
    [null, 'reconciled-crash', 'Cut off when the scheduler stopped'],
    [127, 'launch failed', 'Its command could not be started'],
    [null, 'mapped fan-out of 2000 items exceeds the cap of 1000', 'Had too many items to run'],
    [null, 'recovery artifact is missing: ids', 'Failed: recovery artifact is missing: ids'],
  ])('exitCode=%s with "%s" reads "%s"', async (exitCode, failReason, expected) => {
    const { task, definition } = await loadGroup('dag-run-failed', 'transform', {
      exitCode,
      failReason,
    });

    expect(describeTaskOutcome(task, definition)).toBe(expected);
  });
});

describe('describeTaskFacts', () => {
  const RETRY_AT = 1_799_350_720_208;

  test.each([
    ['dag-run-failed', 'transform', {}, '4 s · Attempt 2 of 2'],
    ['dag-run-failed', 'transform', { state: 'success', attempt: 1 }, '4 s · Attempt 2 of 2'],
    ['dag-run-failed', 'extract', { reusedFrom: 'manual-1' }, 'Result reused · 12 ms'],
    ['dag-run-failed', 'load', {}, ''],
    ['dag-run-up-for-retry', 'transform', {}, '4 s · Attempt 1 of 2 · Retries shortly'],
    [
      'dag-run-up-for-retry',
      'transform',
      { nextRetryAt: RETRY_AT / 1000 + 90 },
      '4 s · Attempt 1 of 2 · Retries in 1 min',
    ],
    ['dag-run-sensor-poking', 'wait-for-file', {}, '4 s · Checked 2 times · Checks again shortly'],
    ['dag-run-sensor-timed-out', 'wait-for-file', {}, '10 s · Checked 5 times'],
  ])('%s: %s with %j reads "%s"', async (name, taskId, changes, expected) => {
    const { task, definition } = await loadGroup(name, taskId, changes);

    expect(describeTaskFacts(task, definition, RETRY_AT)).toBe(expected);
  });
});
