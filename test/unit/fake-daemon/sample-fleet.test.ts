import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { startSampleFleet } from '@/dev/fake-daemon/sample-fleet';
import { fetchRuns } from '@/services/daemon/runs';
import { setUpFakeDaemons } from '@/test/support/daemon-clients';
import { waitUntil } from '@/test/support/wait-until';

const startDaemon = setUpFakeDaemons();
let daemon, client, stopSampleFleet;

beforeEach(async () => {
  ({ daemon, client } = await startDaemon({ jobs: [], workflows: [] }));
  stopSampleFleet = startSampleFleet(daemon);
});
afterEach(() => stopSampleFleet());

async function fetchRunAfterOneHour(jobName) {
  const startTime = daemon.getTime();
  daemon.setClockOffset(HOUR_MS + 2 * MINUTE_MS);
  await waitUntil(() => daemon.state.jobs.get(jobName).runs.at(-1).startedAt > startTime);
  return (await fetchRuns(client, jobName)).at(-1);
}

test('a job that the app paused skips its next fire', async () => {
  await client.sendJson('POST', '/jobs/purge-cdn/pause', { durationSeconds: 7200 });

  expect((await fetchRunAfterOneHour('purge-cdn')).state).toBe('skipped');
});

test('a job that the app resumed runs at its next fire', async () => {
  await client.sendJson('POST', '/jobs/send-newsletter/resume');

  expect((await fetchRunAfterOneHour('send-newsletter')).state).toBe('succeeded');
});

test('a run that the app started ends by itself', async () => {
  await client.sendJson('POST', '/jobs/close-month/start');

  daemon.setClockOffset(HOUR_MS);

  const runs = await fetchRuns(client, 'close-month');
  expect(runs.find((run) => run.reportedTrigger.kind === 'manual').state).toBe('succeeded');
});
