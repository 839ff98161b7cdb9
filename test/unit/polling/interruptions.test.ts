import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { startFakeDaemon } from '@/dev/fake-daemon';
import { nodeTransport } from '@/dev/node-transport';
import { getConnection } from '@/store/connections-store';
import { flushRecords } from '@/store/persistence/records';
import { getServerState } from '@/store/server-state';
import { updateServer } from '@/store/servers-store';
import { getActionDenial } from '@/sync/action-permission';
import { runBackgroundSync } from '@/sync/background-sync';
import { addPolledServer } from '@/test/support/polled-server';
import { createTestServices, reloadStores } from '@/test/support/test-services';
import { waitUntil } from '@/test/support/wait-until';
import { getHealth } from '@/utils/health';

const JOB = 'backup';
const RUN_LIST_PATH = /^\/jobs\/.*\/runs/;
let daemon;
let services;
let app;

function addPastFailure() {
  daemon.addPastRun(JOB, { startedAt: daemon.getTime() - HOUR_MS, exitCode: 1 });
}

/** Returns the function that releases the replies. */
function holdReplies(path) {
  let releaseReplies;
  const release = new Promise((resolve) => (releaseReplies = resolve));
  daemon.overrideReply('GET', path, (reply) => release.then(() => reply));
  return releaseReplies;
}

async function corruptRecords(recordName: string) {
  await flushRecords();
  const { entries } = services.keyValueStore;
  const keys = [...entries.keys()].filter((key) => key.includes(`/${recordName}/`));
  expect(keys).not.toEqual([]);
  for (const key of keys) entries.set(key, entries.get(key).slice(0, -8));
  await reloadStores(services);
}

beforeEach(async () => {
  daemon = await startFakeDaemon({ hasExtras: false, jobs: [{ name: JOB }] });
  services = await createTestServices({ transport: nodeTransport });
  app = await addPolledServer(services, daemon);
});

afterEach(() => daemon.close());

describe('pairing', () => {
  test('the next failure of a job that was failing at pairing sounds', async () => {
    addPastFailure();
    await app.pollDaemon();

    daemon.failRun(JOB);
    await app.pollDaemon();

    expect(services.notifications.getHistory()).toMatchObject([{ hasSound: true }]);
  });

  test('a failure after a failed first poll sounds', async () => {
    daemon.setFault(503, '/jobs');
    await app.pollDaemon();

    daemon.failRun(JOB);
    daemon.setFault(null);
    await app.pollDaemon();

    expect(services.notifications.getSoundCount()).toBe(1);
  });

  test('a failure before a failed first poll is silent', async () => {
    addPastFailure();
    daemon.setFault(503, '/jobs');
    await app.pollDaemon();

    daemon.setFault(null);
    await app.pollDaemon();

    expect(app.listAlerts()).toHaveLength(1);
    expect(services.notifications.getHistory()).toEqual([]);
  });

  test('an old failure that the first poll could not read is silent', async () => {
    addPastFailure();
    daemon.addPastRun(JOB, { startedAt: daemon.getTime() - MINUTE_MS, outcome: 'skipped' });
    daemon.setFault(503, RUN_LIST_PATH);
    await app.pollDaemon();

    daemon.setFault(null);
    await app.pollDaemon();

    expect(app.listAlerts()).toHaveLength(1);
    expect(services.notifications.getHistory()).toEqual([]);
  });
});

describe('after the first poll', () => {
  beforeEach(() => app.pollDaemon());

  test('a failure seen with its next success is shown without a sound', async () => {
    daemon.failRun(JOB);
    daemon.finishRun(JOB);

    await app.pollDaemon();

    expect(services.notifications.getHistory()).toMatchObject([
      { title: 'backup failed, then recovered', hasSound: false },
    ]);
  });

  test('a run list that cannot be read gives a partial view', async () => {
    daemon.failRun(JOB);
    daemon.finishRun(JOB);
    daemon.setFault(503, RUN_LIST_PATH);

    await app.pollDaemon();

    expect(app.getHealth()).toBe('partial');
  });

  test('a success resolves a failure while the run list cannot be read', async () => {
    daemon.setFault(503, RUN_LIST_PATH);
    daemon.failRun(JOB);
    await app.pollDaemon();

    daemon.finishRun(JOB);
    await app.pollDaemon();

    expect(app.listAlerts()).toMatchObject([{ resolvedAt: expect.any(Number) }]);
  });

  test.each([RUN_LIST_PATH, '/dags'])('a failure pages while %s is pending', async (path) => {
    const releaseReplies = holdReplies(path);
    const { lastAttemptAt } = getConnection(app.server.id);
    daemon.failRun(JOB);

    const poll = app.pollDaemon();
    await waitUntil(() => services.notifications.getSoundCount() === 1);

    expect(app.getJobStatus(JOB)).toBe('failed');
    expect(getConnection(app.server.id).lastAttemptAt).toBe(lastAttemptAt);
    releaseReplies();
    await poll;
  });

  test.each([
    ['/dags', 'reset'],
    ['/dags', 503],
  ])('%s answering with %s gives a partial view', async (path, fault) => {
    daemon.setFault(fault, path);

    for (let pollCount = 0; pollCount < 3; pollCount++) await app.pollDaemon();

    expect(app.getHealth()).toBe('partial');
  });

  test('a current failure returns after its alert was corrupted', async () => {
    daemon.failRun(JOB);
    await app.pollDaemon();

    await corruptRecords('alerts');
    await app.pollDaemon();

    expect(app.listAlerts()).toMatchObject([{ jobName: JOB, resolvedAt: null }]);
  });

  test('corrupt cursors neither repeat nor hide a failure', async () => {
    daemon.failRun(JOB);
    await app.pollDaemon();

    await corruptRecords('run-cursors');
    daemon.failRun(JOB);
    daemon.finishRun(JOB);
    await app.pollDaemon();

    expect(app.listAlerts()).toHaveLength(2);
  });

  test('a failed job stays failed when the daemon loses its history', async () => {
    daemon.failRun(JOB);
    await app.pollDaemon();

    daemon.addJob({ name: JOB });
    await app.pollDaemon();

    expect(app.getJobStatus(JOB)).toBe('failed');
  });

  test('a failure on another daemon pages after re-pairing', async () => {
    daemon.finishRun(JOB);
    await app.pollDaemon();
    await daemon.close();
    daemon = await startFakeDaemon({ nodeName: 'other', jobs: [{ name: JOB }] });
    addPastFailure();

    await updateServer(app.server.id, { baseUrl: daemon.url });
    await app.pollDaemon();

    expect(services.notifications.getSoundCount()).toBe(1);
  });

  test('no command, log line or token leaves the encrypted records', async () => {
    daemon.updateJob(JOB, { command: 'backup --password=hunter2' });
    daemon.failRun(JOB, { lines: ['bad password hunter2'], failReason: 'hunter2' });

    await runBackgroundSync(services);

    const output = JSON.stringify([
      [...services.keyValueStore.entries],
      services.notifications.getHistory(),
    ]);
    expect(output).toContain('backup failed');
    expect(output).not.toMatch(new RegExp(`hunter2|${daemon.token}`));
  });
});

test('a second server still pages without Pro', async () => {
  const otherDaemon = await startFakeDaemon({ nodeName: 'other', jobs: [{ name: JOB }] });
  const { server } = await addPolledServer(services, otherDaemon);
  await runBackgroundSync(services);

  otherDaemon.failRun(JOB);
  await runBackgroundSync(services);
  await otherDaemon.close();

  expect(getActionDenial(server, 'control')).toMatch(/without Pro/);
  expect(services.notifications.getSoundCount()).toBe(1);
});

test.each([
  ['/node', 'partial'],
  ['/cluster', 'partial'],
  ['/whoami', 'ok'],
])('a daemon that fails to answer %s is %s', async (path, expectedHealth) => {
  daemon.overrideReply('GET', path, { status: 404, body: { error: 'not found' } });

  await app.pollDaemon();

  expect(app.getHealth()).toBe(expectedHealth);
});

describe('a clock that is set back', () => {
  beforeEach(() => {
    daemon.setClockOffset(HOUR_MS);
    return app.pollDaemon();
  });

  test('on the daemon does not let an earlier success hide a failure', async () => {
    daemon.finishRun(JOB);
    await app.pollDaemon();

    daemon.setClockOffset(0);
    const { runs } = daemon.state.jobs.get(JOB);
    const finishedAt = new Date(runs[0].endedAt).toISOString();
    daemon.addJob({ name: JOB });
    daemon.overrideReply('GET', RUN_LIST_PATH, (reply) => ({
      ...reply,
      body: { runs: [{ outcome: 'success', finished_at: finishedAt }, ...reply.body.runs] },
    }));
    daemon.failRun(JOB);
    await app.pollDaemon();

    expect(services.notifications.getSoundCount()).toBe(1);
  });

  test('on the daemon lets the next success resolve a failure', async () => {
    daemon.failRun(JOB);
    await app.pollDaemon();

    daemon.setClockOffset(0);
    daemon.addJob({ name: JOB });
    daemon.finishRun(JOB);
    await app.pollDaemon();

    expect(app.listAlerts()).toMatchObject([{ resolvedAt: expect.any(Number) }]);
  });

  test('on the phone does not make old data current', () => {
    expect(getHealth(getServerState(app.server), Date.now() - DAY_MS)).toBe('unknown');
  });
});
