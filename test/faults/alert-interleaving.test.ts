import fc from 'fast-check';

import { timestampSchema } from '@/services/daemon/wire';
import { getAllAlerts } from '@/store/alerts-store';
import { runBackgroundSync } from '@/sync/background-sync';
import { pollServer } from '@/sync/polling/poll-server';
import { drainPushBacklog } from '@/sync/push/push-lifecycle';

import { requestDaemon } from '../support/daemon-request';
import { createRegisteredHarness } from '../support/push-harness';
import { reloadStores } from '../support/test-services';

const JOB_NAMES = ['backup-db', 'send-invoices'];

const runStepArbitrary = fc.record({
  action: fc.constantFrom('failRun', 'failRun', 'failRunWithoutPush', 'succeedRun', 'skipRun'),
  argument: fc.constantFrom(...JOB_NAMES),
});
const appStepArbitrary = fc.record({
  action: fc.constantFrom(
    'startPoll',
    'startPushDelivery',
    'startBackgroundRun',
    'duplicatePushes',
    'reversePushes',
    'yieldEventLoop',
    'fillStorage',
    'restartApp',
  ),
  argument: fc.nat(5),
});
const stepsArbitrary = fc.array(fc.oneof(runStepArbitrary, appStepArbitrary, appStepArbitrary), {
  minLength: 10,
  maxLength: 40,
});

/** The `start` actions return at once, so their work overlaps the following steps. */
function createActions({ services, daemon, push, server }) {
  const pendingTasks = [];
  const { relay, keyValueStore } = services;
  const { setItem } = keyValueStore;

  return {
    failRun: (jobName) => daemon.failRun(jobName),
    failRunWithoutPush(jobName) {
      push.setHooksEnabled(false);
      daemon.failRun(jobName);
      push.setHooksEnabled(true);
    },
    succeedRun: (jobName) => daemon.finishRun(jobName),
    skipRun: (jobName) => daemon.finishRun(jobName, { outcome: 'skipped' }),
    startPoll: () => pendingTasks.push(pollServer(services, server.id)),
    startBackgroundRun: () => pendingTasks.push(runBackgroundSync(services)),
    async startPushDelivery() {
      await push.flushAlerts();
      pendingTasks.push(drainPushBacklog(services));
    },
    duplicatePushes: () => relay.backlog.push(...relay.backlog.slice(0, 3)),
    reversePushes: () => relay.backlog.reverse(),
    async yieldEventLoop(turnCount) {
      for (let turn = 0; turn <= turnCount; turn++) await new Promise(setImmediate);
    },
    fillStorage(writeCount) {
      let remainingCount = writeCount;
      keyValueStore.setItem = (key, value) =>
        remainingCount-- > 0 ? setItem(key, value) : Promise.reject(new Error('disk is full'));
    },
    /** Loses every update that storage refused. */
    async restartApp() {
      await Promise.all(pendingTasks);
      await reloadStores(services);
      keyValueStore.setItem = setItem;
    },
  };
}

async function listDaemonFailures(daemon) {
  const failures = [];
  for (const jobName of JOB_NAMES) {
    const { runs } = await requestDaemon(daemon, 'GET', `/jobs/${jobName}/runs`);
    for (const run of runs.filter(({ outcome }) => outcome === 'failure')) {
      failures.push(`${jobName} ${timestampSchema.parse(run.started_at)}`);
    }
  }
  return failures.sort();
}

function listInboxRows() {
  return getAllAlerts()
    .map((alert) => `${alert.jobName} ${alert.run?.startedAt}`)
    .sort();
}

test('every failure that the daemon lists ends as exactly one inbox row', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const harness = await createRegisteredHarness();
    const actions = createActions(harness);
    for (const { action, argument } of steps) await actions[action](argument);

    await actions.restartApp();
    await harness.push.flushAlerts();
    await runBackgroundSync(harness.services);

    expect(listInboxRows()).toEqual(await listDaemonFailures(harness.daemon));
  });

  await fc.assert(property, { seed: 20_270_108, numRuns: 25 });
}, 180_000);
