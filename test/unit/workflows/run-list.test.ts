import fc from 'fast-check';

import { createRunListItems } from '@/utils/workflows/run-list';
import { findCurrentFailure, findLaterSuccess } from '@/utils/workflows/runs';

function buildRun(runKey, state, startedAt, updatedAt = startedAt + 1) {
  const reference = { workflowName: 'deploy', runKey };
  const gate = { ...reference, taskKey: 'gate', waitingSince: 0, prompt: null, expiresAt: null };
  const pendingGates = state === 'waiting_approval' ? [gate] : [];
  return {
    ...reference,
    state,
    kind: 'manual',
    startedAt,
    updatedAt,
    taskCount: 1,
    finishedTaskCount: 0,
    pendingGates,
  };
}

function listItemKeys(name, runs, searchText = '') {
  const workflow = {
    name,
    isEnabled: true,
    cron: null,
    tasks: [],
    parameters: [],
    isUnreadable: false,
  };
  const snapshot = { workflow, runs, baselineAt: 0, scannedRevision: '', hasUnreadRuns: false };
  return createRunListItems([snapshot], searchText).map((item) =>
    typeof item === 'string' ? item : item.runKey,
  );
}

describe('createRunListItems', () => {
  test('lists runs that await approval first, however old', () => {
    const runs = [
      buildRun('running', 'running', 50),
      buildRun('failed', 'failed', 40),
      buildRun('succeeded', 'succeeded', 30),
      buildRun('recovered', 'failed', 20),
      buildRun('waiting', 'waiting_approval', 10),
    ];

    expect(listItemKeys('deploy', runs)).toEqual([
      ...['Awaiting approval', 'waiting'],
      ...['Needs attention', 'failed'],
      ...['In progress', 'running'],
      ...['Earlier', 'succeeded', 'recovered'],
    ]);
  });

  test.each([
    [' NIGHTLY etl ', ['Earlier', 'run']],
    ['nightly-etl', ['Earlier', 'run']],
    ['.*', []],
  ])('the search %j in Nightly_ETL gives %j', (searchText, expected) => {
    expect(listItemKeys('Nightly_ETL', [buildRun('run', 'succeeded', 1)], searchText)).toEqual(
      expected,
    );
  });
});

describe('findCurrentFailure', () => {
  test('an older run that succeeds late does not clear a newer failure', () => {
    const runs = [buildRun('newer', 'failed', 20, 25), buildRun('older', 'succeeded', 10, 30)];

    expect(findCurrentFailure(runs)?.runKey).toBe('newer');
  });

  test('a newer success does not hide an older run that fails late', () => {
    const runs = [buildRun('newer', 'succeeded', 20, 25), buildRun('older', 'failed', 10, 30)];

    expect(findCurrentFailure(runs)?.runKey).toBe('older');
  });

  test('finds a failure exactly when some failure has no later success', () => {
    const outcomes = fc.array(
      fc.tuple(fc.constantFrom('failed', 'succeeded', 'running'), fc.nat(8)),
    );
    const property = fc.property(outcomes, (entries) => {
      const runs = entries.map(([state, duration], index) =>
        buildRun(`${index}`, state, -index, duration - index),
      );
      const hasOpenFailure = runs.some(
        (run) => run.state === 'failed' && !findLaterSuccess(runs, run),
      );

      expect(findCurrentFailure(runs) !== undefined).toBe(hasOpenFailure);
    });
    fc.assert(property, { seed: 20270108 });
  });
});
