import { range } from 'es-toolkit';

import { MAX_KEPT_TOTAL_LENGTH } from '@/constants/log-limits';
import { findRunLog, findSuccessLog, getKeptLogs, keepRunLog } from '@/store/kept-logs-store';
import { captureBaselineLog } from '@/sync/kept-logs/capture-baseline';
import { captureFailureLogs, startLogCapture } from '@/sync/kept-logs/capture-logs';
import { getKeptErrorLine } from '@/sync/kept-logs/error-line';
import { keepPushedRunLog } from '@/sync/kept-logs/pushed-logs';
import { deleteServer } from '@/sync/pairing/edit-server';

import { buildRun } from '../../support/builders';
import { startPairedDaemon } from '../../support/job-daemon';
import { reloadStores } from '../../support/test-services';
import { waitUntil } from '../../support/wait-until';

const JOB = 'backup-db';

let daemon, services, server, pollJob;

function getKeptTexts(run, jobName = JOB) {
  return findRunLog(getKeptLogs(server.id), jobName, run)?.lines.map((line) => line.text);
}

async function pollFailure(lines) {
  daemon.failRun(JOB, { lines });
  return (await pollJob(JOB)).lastRun;
}

beforeEach(async () => {
  ({ daemon, services, server, pollJob } = await startPairedDaemon({ hasExtras: false }));
});

afterEach(() => daemon.close());

test('keeps the last 200 lines of a failure across a restart', async () => {
  const run = await pollFailure(range(300).map(String));
  await captureFailureLogs(services);
  await reloadStores(services);

  expect(getKeptTexts(run)).toEqual(range(100, 300).map(String));
});

test('keeps an error that precedes the last 200 lines', async () => {
  const run = await pollFailure(['start', 'ERROR db down', ...range(500).map(String)]);
  await captureFailureLogs(services);

  const expected = ['ERROR db down', ...range(39), '301 lines not kept', ...range(340, 500)];
  expect(getKeptTexts(run)).toEqual(expected.map(String));
});

test('requests a log only once', async () => {
  await pollFailure(['boom']);
  await captureFailureLogs(services);
  await pollJob(JOB);
  await captureFailureLogs(services);

  expect(daemon.listRequests('GET', /logs$/)).toHaveLength(1);
});

test('keeps nothing if the job ran again before the capture', async () => {
  const run = await pollFailure(['first run']);
  daemon.finishRun(JOB, { lines: ['second run'] });
  await captureFailureLogs(services);

  expect(getKeptTexts(run)).toBeUndefined();
});

test('retries a capture that failed', async () => {
  const run = await pollFailure(['boom']);
  daemon.setFault(503, /logs$/);
  await captureFailureLogs(services);
  daemon.setFault(null);
  await captureFailureLogs(services);

  expect(getKeptTexts(run)).toEqual(['boom']);
});

test('keeps the first success after a failure, and no later one', async () => {
  const run = await pollFailure(['boom']);
  await captureFailureLogs(services);
  for (const line of ['recovered', 'routine']) {
    daemon.finishRun(JOB, { lines: [line] });
    await pollJob(JOB);
    await captureFailureLogs(services);
  }

  expect(findSuccessLog(getKeptLogs(server.id), JOB, run).lines[0].text).toBe('recovered');
  expect(getKeptLogs(server.id).size).toBe(2);
});

test('keeps the success before a failure from a daemon that serves earlier logs', async () => {
  daemon.updateJob(JOB, { hasExtras: true });
  daemon.finishRun(JOB, { lines: ['healthy'] });
  const run = await pollFailure(['boom']);
  await captureBaselineLog(services, server, JOB, run);

  expect(findSuccessLog(getKeptLogs(server.id), JOB, run).lines[0].text).toBe('healthy');
});

test('finds a pushed tail by the polled run, whose end time differs', async () => {
  const run = await pollFailure([]);
  keepPushedRunLog(server.id, JOB, { ...run, endedAt: run.endedAt - 700 }, [
    '03:00:00 ERROR db down',
  ]);

  expect(getKeptErrorLine(server.id, JOB, run)).toBe('ERROR db down');
});

test('the fetched log replaces a pushed tail', async () => {
  const run = await pollFailure(['context', 'boom']);
  keepPushedRunLog(server.id, JOB, run, ['boom']);
  await captureFailureLogs(services);
  keepPushedRunLog(server.id, JOB, run, ['boom']);

  expect(getKeptTexts(run)).toEqual(['context', 'boom']);
});

test('the empty log of a restarted daemon does not replace a pushed tail', async () => {
  const run = await pollFailure([]);
  keepPushedRunLog(server.id, JOB, run, ['boom']);
  await captureFailureLogs(services);

  expect(getKeptTexts(run)).toEqual(['boom']);
});

test('a peer’s run at the same time does not get the paired node’s log', () => {
  const run = buildRun({ state: 'failed' });
  keepPushedRunLog(server.id, JOB, run, ['boom']);

  expect(getKeptErrorLine(server.id, JOB, { ...run, peerName: 'node-b' })).toBeNull();
});

test('a job that fails repeatedly stays within the cap and evicts no other job', () => {
  const oldRun = buildRun({ state: 'failed', startedAt: 1000 });
  keepPushedRunLog(server.id, 'quiet', oldRun, ['old failure']);
  const lines = range(200).map(() => ({ stream: 'stdout', text: 'x'.repeat(200) }));
  for (const minute of range(1, 120)) {
    keepRunLog(server.id, JOB, buildRun({ state: 'failed', startedAt: minute * 60_000 }), {
      firstIndex: 0,
      lines,
    });
  }

  expect(JSON.stringify([...getKeptLogs(server.id)]).length).toBeLessThanOrEqual(
    MAX_KEPT_TOTAL_LENGTH,
  );
  expect(getKeptTexts(oldRun, 'quiet')).toEqual(['old failure']);
});

test('deleting the server deletes its kept logs', async () => {
  const hasStoredLog = () =>
    [...services.keyValueStore.entries.keys()].some((key) => key.includes('kept-logs'));
  keepPushedRunLog(server.id, JOB, buildRun({ state: 'failed' }), ['boom']);
  await waitUntil(hasStoredLog);
  await deleteServer(services, server);

  expect(hasStoredLog()).toBe(false);
});

// This test is last, because the subscriptions of startLogCapture cannot be removed.
test('captures a log as soon as its alert arrives', async () => {
  startLogCapture(services);
  const run = await pollFailure(['boom']);
  await waitUntil(() => getKeptTexts(run));

  expect(getKeptTexts(run)).toEqual(['boom']);
});
