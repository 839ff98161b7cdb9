import { MINUTE_MS } from '@/constants/time';
import { jobWatchesStore, maxRuntimesStore } from '@/store/sla-store';
import { buildCluster, buildNode } from '@/test/support/builders';
import { reloadStores } from '@/test/support/test-services';

import { buildHourlyJob, buildRunAt, createSlaHarness, parseTime } from './sla-harness';

const RUNNING = { isRunning: true };

let harness;

beforeEach(async () => {
  harness = await createSlaHarness();
});

afterEach(() => jest.restoreAllMocks());

describe('late', () => {
  test('begins 60 s after a fire without a start', async () => {
    expect(await harness.pollChecks('11:01:00')).toEqual([]);
    expect(await harness.pollChecks('11:01:01')).toEqual(['late']);
  });

  test('alerts once across polls and an app restart', async () => {
    await harness.pollChecks('11:02');
    await reloadStores(harness.services);
    await harness.pollChecks('15:30');

    expect(harness.listAlerts('sla_late')).toMatchObject([
      { occurredAt: parseTime('11:01'), resolvedAt: null },
    ]);
  });

  test('ends when the job starts', async () => {
    await harness.pollChecks('11:02');

    expect(await harness.pollChecks('11:03', RUNNING)).toEqual([]);
  });

  test('alerts again if the job ran and missed a fire between two polls', async () => {
    await harness.pollChecks('11:02');
    await harness.pollChecks('13:02', { lastRun: buildRunAt('12:00') });

    expect(harness.listAlerts('sla_late')).toHaveLength(2);
  });

  test('persists when the daemon loses its history', async () => {
    await harness.pollChecks('11:02');

    expect(await harness.pollChecks('11:10', { lastRun: null })).toEqual(['late']);
  });

  test('applies to a job that never ran, if the phone polled across its fire', async () => {
    await harness.pollChecks('10:59:40', { lastRun: null });
    await harness.pollChecks('11:00:30', { lastRun: null });

    expect(await harness.pollChecks('11:01:20', { lastRun: null })).toEqual(['late']);
  });

  test('follows the announced next run of a job without a zone', async () => {
    await harness.pollChecks('10:30', { timezone: null, nextRunAt: parseTime('11:00') });

    expect(
      await harness.pollChecks('11:02', { timezone: null, nextRunAt: parseTime('12:00') }),
    ).toEqual(['late']);
  });

  test('applies to a peer’s job once the peer has reported past the deadline', async () => {
    harness.daemon.cluster = buildCluster({
      nodes: [buildNode('node-a', { lastHeartbeatAt: parseTime('11:01:30') })],
    });

    expect(
      await harness.pollChecks('11:02', { runsOnEveryNode: false, ownerPeerName: 'node-a' }),
    ).toEqual(['late']);
  });
});

describe('stale', () => {
  test('begins after two fires without a success', async () => {
    expect(await harness.pollChecks('12:00:30')).toEqual(['late']);
    expect(await harness.pollChecks('12:01:01')).toEqual(['late', 'stale']);
  });

  test('applies to a hung job', async () => {
    await harness.pollChecks('11:00:10', RUNNING);

    expect(await harness.pollChecks('12:02', RUNNING)).toEqual(['stale']);
  });

  test('applies at once to a hung job whose start the daemon reports', async () => {
    harness.daemon.inflightRecords = [{ kind: 'open', startedAt: '2027-01-08T11:00:00Z' }];

    expect(await harness.pollChecks('15:00', RUNNING)).toEqual(['stale']);
  });

  test('applies to a hung job whose previous run failed', async () => {
    const job = { ...RUNNING, lastRun: buildRunAt('10:00', { state: 'failed' }) };
    await harness.pollChecks('11:00:10', job);

    expect(await harness.pollChecks('12:02', job)).toEqual(['stale']);
  });

  test('applies to a hung job without a zone', async () => {
    await harness.pollChecks('11:00:10', { ...RUNNING, timezone: null });

    expect(await harness.pollChecks('13:05', { ...RUNNING, timezone: null })).toEqual(['stale']);
  });

  test('applies to a first run that hangs between distant polls', async () => {
    await harness.pollChecks('11:00:10', { ...RUNNING, lastRun: null });
    await harness.pollChecks('12:30', { ...RUNNING, lastRun: null });

    expect(await harness.pollChecks('13:05', { ...RUNNING, lastRun: null })).toEqual(['stale']);
  });

  test('persists through a failure and ends with a success', async () => {
    await harness.pollChecks('12:02');

    expect(
      await harness.pollChecks('13:00:30', { lastRun: buildRunAt('13:00', { state: 'failed' }) }),
    ).toEqual(['stale']);
    expect(await harness.pollChecks('14:00:30', { lastRun: buildRunAt('14:00') })).toEqual([]);
  });

  test('ends with a success that a later failure hides', async () => {
    await harness.pollChecks('12:02');
    const recentRuns = [buildRunAt('13:00'), buildRunAt('14:00', { state: 'failed' })];

    expect(await harness.pollChecks('14:30', { recentRuns, lastRun: recentRuns[1] })).toEqual([]);
  });
});

describe('long', () => {
  const finishedOverrun = { lastRun: buildRunAt('11:00', { durationMs: 20 * MINUTE_MS }) };

  beforeEach(async () => {
    maxRuntimesStore.putItems(harness.server.id, [['backup', 600]]);
    await harness.pollChecks('11:00:10', RUNNING);
  });

  test('begins when the run passes the maximum runtime', async () => {
    expect(await harness.pollChecks('11:10:00', RUNNING)).toEqual([]);
    expect(await harness.pollChecks('11:10:30', RUNNING)).toEqual(['long']);
  });

  test('alerts once for a run, also after it ends', async () => {
    await harness.pollChecks('11:11', RUNNING);
    await harness.pollChecks('11:15', RUNNING);
    await harness.pollChecks('11:21', finishedOverrun);

    expect(harness.listAlerts('sla_long')).toHaveLength(1);
  });

  test('alerts for a run that overran and ended between two polls', async () => {
    await harness.pollChecks('11:30', finishedOverrun);
    await harness.pollChecks('11:40', finishedOverrun);

    expect(harness.listAlerts('sla_long')).toMatchObject([{ title: 'backup ran long' }]);
  });

  test('ends when the limit is removed', async () => {
    await harness.pollChecks('11:11', RUNNING);
    maxRuntimesStore.deleteItems(harness.server.id, ['backup']);

    expect(await harness.pollChecks('11:12', RUNNING)).toEqual([]);
  });
});

test('a threshold on the daemon replaces only its own check', async () => {
  expect(await harness.pollChecks('12:30', { slaThresholds: { late: 86_400 } })).toEqual(['stale']);
});

describe('an unchanged job list', () => {
  test('keeps the identity of its jobs', async () => {
    const jobs = [buildHourlyJob()];

    expect((await harness.pollJobs('10:30', jobs))[0]).toBe(jobs[0]);
  });

  test('is not checked again before its next deadline', async () => {
    const jobs = [buildHourlyJob()];
    await harness.pollJobs('11:00:00', jobs);
    const result = await harness.pollJobs('11:00:20', jobs);

    expect(await harness.pollJobs('11:00:40', jobs)).toBe(result);
    expect(await harness.pollJobs('11:01:10', jobs)).toMatchObject([
      { slaBreaches: [{ check: 'late' }] },
    ]);
  });
});

test('a job that runs on time rewrites no baseline', async () => {
  await harness.pollChecks('10:30');
  const watches = jobWatchesStore.getValue(harness.server.id);

  await harness.pollChecks('11:30', { lastRun: buildRunAt('11:00') });

  expect(jobWatchesStore.getValue(harness.server.id)).toBe(watches);
});

test('a removed job’s baseline is deleted', async () => {
  await harness.pollChecks('10:30');

  await harness.pollJobs('10:31', []);

  expect(jobWatchesStore.getValue(harness.server.id).size).toBe(0);
});
