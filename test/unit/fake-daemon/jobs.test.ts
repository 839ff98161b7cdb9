import { fetchCluster } from '@/services/daemon/cluster';
import { fetchJobs } from '@/services/daemon/jobs';
import { fetchRunningSince } from '@/services/daemon/running-since';
import { fetchRuns } from '@/services/daemon/runs';
import { setUpFakeDaemons } from '@/test/support/daemon-clients';

const startDaemon = setUpFakeDaemons();
const ONE_JOB = { jobs: [{ name: 'report' }] };

async function fetchStatuses(client) {
  return (await fetchJobs(client)).map((job) => job.status);
}

test('the default scenario is idle', async () => {
  const { client } = await startDaemon();

  expect(await fetchStatuses(client)).toEqual(['idle', 'idle', 'idle']);
});

test('runs made in one tick are finished and have distinct starts', async () => {
  const { daemon, client } = await startDaemon(ONE_JOB);

  daemon.failRun('report');
  daemon.failRun('report', { exitCode: -100 });
  daemon.finishRun('report');

  const runs = await fetchRuns(client, 'report');
  expect(runs.map((run) => run.state)).toEqual(['failed', 'timed_out', 'succeeded']);
  expect(new Set(runs.map((run) => run.startedAt)).size).toBe(3);
});

test('without extras, only the inflight stream gives the start of a running job', async () => {
  const { daemon, client } = await startDaemon({ ...ONE_JOB, hasExtras: false });

  const { startedAt } = daemon.startRun('report');

  expect(await fetchJobs(client)).toMatchObject([{ isRunning: true, currentRun: null }]);
  expect(await fetchRunningSince(client, 'report')).toBeCloseTo(startedAt);
});

test('starting a running Forbid job answers 200 and starts nothing', async () => {
  const { daemon, client } = await startDaemon(ONE_JOB);
  daemon.updateJob('report', { forbidsConcurrency: true });
  await client.sendJson('POST', '/jobs/report/start');

  expect(await client.sendJson('POST', '/jobs/report/start')).toEqual({ started: 'report' });
  expect(daemon.getJobState('report')).toMatchObject({ isRunning: true, runCount: 1 });
});

test('cancel ends the run, and a repeat answers 409', async () => {
  const { daemon, client } = await startDaemon(ONE_JOB);
  daemon.startRun('report');

  await client.sendJson('POST', '/jobs/report/cancel');

  expect(await fetchRuns(client, 'report')).toMatchObject([{ state: 'cancelled' }]);
  await expect(client.sendJson('POST', '/jobs/report/cancel')).rejects.toMatchObject({
    problem: { status: 409 },
  });
});

test('a pause expires', async () => {
  const { daemon, client } = await startDaemon(ONE_JOB);

  await client.sendJson('POST', '/jobs/report/pause', { durationSeconds: 600 });
  expect(await fetchStatuses(client)).toEqual(['paused']);
  daemon.setClockOffset(601_000);
  expect(await fetchStatuses(client)).toEqual(['idle']);
});

test('a failure and a breach each emit one event, and history emits none', async () => {
  const { daemon } = await startDaemon(ONE_JOB);
  const eventTypes = [];
  daemon.onEvent((event) => eventTypes.push(event.type));

  daemon.addPastRun('report', { startedAt: daemon.getTime() - 60_000, exitCode: 1 });
  daemon.failRun('report');
  daemon.finishRun('report');
  daemon.setBreach('report', 'stale');

  expect(eventTypes).toEqual(['run_failed', 'breach']);
});

test('5,000 jobs are listed', async () => {
  const { daemon, client } = await startDaemon({ jobs: [] });

  daemon.addJobs(5000);

  expect(await fetchStatuses(client)).toEqual(Array(5000).fill('idle'));
});

test('the cluster loses its quorum with most of its nodes', async () => {
  const { daemon, client } = await startDaemon();
  daemon.setCluster({ peerNames: ['node-b', 'node-c'] });

  daemon.setPeerState('node-b', 'lost');
  expect((await fetchCluster(client)).hasQuorum).toBe(true);
  daemon.setPeerState('node-c', 'never_seen');
  expect(await fetchCluster(client)).toMatchObject({
    hasQuorum: false,
    nodes: [{ state: 'online' }, { state: 'lost' }, { state: 'never_seen' }],
  });
});
