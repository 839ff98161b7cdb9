import { range } from 'es-toolkit';

import { startFakeDaemon } from '@/dev/fake-daemon';
import { nodeTransport } from '@/dev/node-transport';
import { getAllAlerts } from '@/store/alerts-store';
import { getConnection } from '@/store/connections-store';
import { getJobs } from '@/store/jobs-store';
import { flushRecords } from '@/store/persistence/records';
import { getServerState } from '@/store/server-state';
import { pollServer } from '@/sync/polling/poll-server';
import { getHealth } from '@/utils/health';

import { addTestServer } from '../../support/test-server';
import { createTestServices, reloadStores } from '../../support/test-services';

const JOB = 'send-invoices';
let daemon;
let services;
let server;

function pollDaemon() {
  return pollServer(services, server.id);
}

function getJobStatus() {
  return getJobs(server.id).get(JOB).status;
}

function getServerHealth() {
  return getHealth(getServerState(server), Date.now());
}

function getSortedAlerts() {
  return getAllAlerts().sort((first, second) => first.occurredAt - second.occurredAt);
}

function getOpenFlags() {
  return getSortedAlerts().map((alert) => alert.resolvedAt === null);
}

function finishRuns(count, result = {}) {
  range(count).forEach(() => daemon.finishRun(JOB, result));
}

beforeEach(async () => {
  daemon = await startFakeDaemon({ hasExtras: false });
  services = await createTestServices({ transport: nodeTransport });
  server = await addTestServer(services, daemon);
});

afterEach(() => daemon.close());

describe('the first poll', () => {
  test('a healthy daemon is ok', async () => {
    await pollDaemon();

    expect(getServerHealth()).toBe('ok');
  });

  test('only the current failure of a job reaches the inbox', async () => {
    finishRuns(5, { exitCode: 1 });

    await pollDaemon();

    expect(getAllAlerts()).toHaveLength(1);
  });

  test('a failure behind 30 skipped runs keeps the job failed', async () => {
    daemon.failRun(JOB);
    finishRuns(30, { outcome: 'skipped' });

    await pollDaemon();

    expect(getJobStatus()).toBe('failed');
  });
});

describe('later polls', () => {
  beforeEach(pollDaemon);

  test('fail, fail, succeed gives two resolved alerts', async () => {
    finishRuns(2, { exitCode: 1 });
    daemon.finishRun(JOB);

    await pollDaemon();

    expect(getOpenFlags()).toEqual([false, false]);
  });

  test('fail, succeed, fail leaves only the second alert open', async () => {
    daemon.failRun(JOB);
    daemon.finishRun(JOB);
    daemon.failRun(JOB);

    await pollDaemon();

    expect(getOpenFlags()).toEqual([false, true]);
  });

  test.each([25, 120])('a failure behind %d successes is found', async (successCount) => {
    daemon.failRun(JOB);
    finishRuns(successCount);

    await pollDaemon();

    expect(getAllAlerts()).toHaveLength(1);
  });

  test('a restart repeats no alert', async () => {
    daemon.failRun(JOB);
    await pollDaemon();

    await reloadStores(services);
    daemon.failRun(JOB);
    await pollDaemon();

    expect(getAllAlerts()).toHaveLength(2);
  });

  test('a cancelled run raises no alert', async () => {
    daemon.finishRun(JOB, { outcome: 'cancelled' });

    await pollDaemon();

    expect(getAllAlerts()).toEqual([]);
  });

  test('skipped runs do not turn a failed job healthy', async () => {
    daemon.failRun(JOB);
    await pollDaemon();

    finishRuns(60, { outcome: 'skipped' });
    await pollDaemon();

    expect(getJobStatus()).toBe('failed');
    expect(getOpenFlags()).toEqual([true]);
  });

  test('a run list that cannot be fetched is fetched by the next poll', async () => {
    daemon.failRun(JOB);
    daemon.finishRun(JOB);
    daemon.setFault(503, /^\/jobs\/.*\/runs/);
    await pollDaemon();

    daemon.setFault(null);
    await pollDaemon();

    expect(getAllAlerts()).toHaveLength(1);
  });

  test('a breach alerts once until it recovers', async () => {
    daemon.setBreach(JOB, 'late');
    await pollDaemon();
    await pollDaemon();

    daemon.setBreach(JOB, null);
    await pollDaemon();

    expect(getOpenFlags()).toEqual([false]);
  });

  test('an unchanged poll rewrites no job', async () => {
    await flushRecords();
    const jobs = getJobs(server.id);
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');

    await pollDaemon();
    await flushRecords();

    expect(getJobs(server.id)).toBe(jobs);
    expect(setItem.mock.calls.filter(([key]) => key.includes('/jobs/'))).toEqual([]);
  });

  test('an unchanged poll is two conditional requests', async () => {
    const requestCount = daemon.listRequests().length;

    await pollDaemon();

    const statuses = daemon
      .listRequests()
      .slice(requestCount)
      .map(({ status }) => status);
    expect(statuses).toEqual([304, 304]);
  });

  test('a change to one job keeps the identity of the others', async () => {
    const otherJob = getJobs(server.id).get('backup-db');
    daemon.finishRun(JOB);

    await pollDaemon();

    expect(getJobs(server.id).get('backup-db')).toBe(otherJob);
  });

  test('concurrent calls share one poll', async () => {
    await Promise.all(range(10).map(pollDaemon));

    expect(daemon.listRequests('GET', '/jobs')).toHaveLength(2);
  });

  test('three failed polls make the server unreachable and keep the cache', async () => {
    await daemon.stop();

    for (let attempt = 0; attempt < 3; attempt++) await pollDaemon();

    expect(getServerHealth()).toBe('unreachable');
    expect(getJobs(server.id).size).toBe(3);
  });

  test('the clock offset follows the Date header', async () => {
    daemon.setClockOffset(900_000);

    await pollDaemon();

    expect(getConnection(server.id).clockOffsetMs).toBeCloseTo(900_000, -4);
  });
});

describe('on a cluster follower', () => {
  beforeEach(async () => {
    daemon.setCluster({ peerNames: ['node-b', 'node-c'], leaderName: 'node-b' });
    daemon.updateJob(JOB, { clusterPolicy: 'Leader' });
    await pollDaemon();
  });

  test('a failure on the leader is one alert that names it', async () => {
    daemon.addPeerRun('node-b', JOB, { exitCode: 1 });

    await pollDaemon();
    await pollDaemon();

    expect(getAllAlerts()).toMatchObject([{ body: 'Exited with code 1 on node-b' }]);
  });

  test('a later success on the leader resolves the failure', async () => {
    daemon.addPeerRun('node-b', JOB, { exitCode: 1 });
    await pollDaemon();

    daemon.addPeerRun('node-b', JOB, { exitCode: 0 });
    await pollDaemon();

    expect(getOpenFlags()).toEqual([false]);
  });

  test('a lost quorum is one notice', async () => {
    daemon.setPeerState('node-b', 'lost');
    daemon.setPeerState('node-c', 'lost');

    await pollDaemon();
    await pollDaemon();

    expect(getAllAlerts()).toMatchObject([{ notice: 'quorum_lost', resolvedAt: null }]);
  });

  test('a failed cluster request gives a partial view', async () => {
    daemon.setFault(503, /^\/fleet/);

    await pollDaemon();

    expect(getServerHealth()).toBe('partial');
  });
});
