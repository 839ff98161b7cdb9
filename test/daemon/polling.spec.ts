import { test as baseTest, expect } from '@playwright/test';

import { nodeTransport } from '@/dev/node-transport';
import { getJobs } from '@/store/jobs-store';
import { requestDaemon } from '@/test/support/daemon-request';
import { addPolledServer } from '@/test/support/polled-server';
import { startRealDaemon } from '@/test/support/real-daemon';
import { createTestServices } from '@/test/support/test-services';
import { waitUntil } from '@/test/support/wait-until';

const NEVER = '0 3 30 2 *';
const EVERY_SECOND = '* * * * * * *';
const FAIL_FIRST_RUN = 'test -e marker || { touch marker; exit 1; }';

/** Runs the poller in Node, without a browser. */
async function pairWithDaemon(daemon) {
  const services = await createTestServices({ transport: nodeTransport });
  const app = await addPolledServer(services, daemon);
  await app.pollDaemon();

  const fetchRuns = async () => (await requestDaemon(daemon, 'GET', '/jobs/backup/runs')).runs;
  return {
    ...app,
    daemon,
    tray: services.notifications,
    startJob: (jobName = 'backup') => requestDaemon(daemon, 'POST', `/jobs/${jobName}/start`),
    waitForRuns: (count: number) => waitUntil(async () => (await fetchRuns()).length >= count),
    pollUntil: (condition: () => unknown) =>
      expect.poll(() => app.pollDaemon().then(condition), { timeout: 150_000 }).toBeTruthy(),
    async restartDaemon() {
      await daemon.stop();
      await daemon.start();
    },
  };
}

const test = baseTest.extend({
  async startApp({}, provideFixture) {
    let daemon;
    await provideFixture(async (config, hasStateStore = true) => {
      const jobs = config.jobs.map((job) => ({ name: 'backup', schedule: NEVER, ...job }));
      daemon = await startRealDaemon({ config: { ...config, jobs }, hasStateStore });
      return pairWithDaemon(daemon);
    });
    await daemon?.close();
  },
});

test('a run that a crash cuts off pages once', async ({ startApp }) => {
  const app = await startApp({
    jobs: [{ command: 'while kill -0 $PPID; do sleep 0.1; done' }],
  });
  await app.startJob();
  await waitUntil(async () => {
    const path = '/state/records?stream=inflight/backup';
    return (await requestDaemon(app.daemon, 'GET', path)).records.length > 0;
  });

  await app.restartDaemon();
  await app.pollUntil(() => app.getJobStatus('backup') === 'failed');
  await app.restartDaemon();
  await app.waitForRuns(1);
  await app.pollDaemon();

  expect(app.listAlerts()).toMatchObject([{ body: 'Cut off when the scheduler stopped' }]);
  expect(app.tray.getSoundCount()).toBe(1);
});

test('a failure outlives a restart without a state store, until a success', async ({
  startApp,
}) => {
  const app = await startApp({ jobs: [{ command: FAIL_FIRST_RUN }] }, false);
  await app.startJob();
  await app.pollUntil(() => app.getJobStatus('backup') === 'failed');

  await app.restartDaemon();
  await app.pollUntil(() => getJobs(app.server.id).get('backup').lastRun === null);
  expect(app.getHealth()).toBe('degraded');

  await app.startJob();
  await app.pollUntil(() => app.getHealth() === 'ok');
  expect(app.listAlerts()).toMatchObject([{ resolvedAt: expect.any(Number) }]);
});

test('failed retries are one incident with a row for each attempt', async ({ startApp }) => {
  const retry = { maximumRetries: 2, initialDelay: 0.2, maximumDelay: 1, backoffMultiplier: 1 };
  const app = await startApp({
    jobs: [
      { command: 'test ! -e marker', schedule: '*/10 * * * * * *', onFailure: { retry } },
      { name: 'break', command: 'touch marker' },
    ],
  });

  await app.startJob('break');
  await app.pollUntil(() => app.listAlerts().length >= 3);

  expect(app.tray.getShown()).toHaveLength(1);
  expect(app.tray.getSoundCount()).toBe(1);
});

test('two instances that fail together are two rows and one sound', async ({ startApp }) => {
  const app = await startApp({ jobs: [{ command: 'sleep 1; exit 1' }] });

  await Promise.all([app.startJob(), app.startJob()]);
  await app.waitForRuns(2);
  await app.pollUntil(() => app.getJobStatus('backup') === 'failed');

  expect(app.listAlerts()).toHaveLength(2);
  expect(app.tray.getSoundCount()).toBe(1);
});

test('of every-second, overlapping and pooled jobs, only a starved one breaches', async ({
  startApp,
}) => {
  const app = await startApp({
    pools: { busy: { slots: 1 }, free: { slots: 2 } },
    jobs: [
      { name: 'frequent', command: 'true', schedule: EVERY_SECOND },
      { name: 'overlapping', command: 'sleep 3', schedule: EVERY_SECOND },
      {
        name: 'exclusive',
        command: 'sleep 3',
        schedule: EVERY_SECOND,
        concurrencyPolicy: 'Forbid',
      },
      { name: 'pooled', command: 'sleep 1', schedule: '*/5 * * * * * *', pool: 'free' },
      { name: 'starved', command: 'true', schedule: '*/5 * * * * * *', pool: 'busy' },
      { name: 'blocker', command: 'while kill -0 $PPID; do sleep 1; done', pool: 'busy' },
    ],
  });

  await app.startJob('blocker');
  await app.pollUntil(() => app.getJobStatus('starved') === 'stale');

  expect(app.listAlerts().map(({ title }) => title)).toEqual([
    'starved is late',
    'starved is stale',
  ]);
});
