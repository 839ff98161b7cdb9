import { fetchJobs } from '@/services/daemon/jobs';
import { describeRunOutcome } from '@/utils/runs/run-outcome';

import {
  createRecordedClient,
  listRecordings,
  readRecording,
  RECORDED_AT,
} from '../../support/recordings';

function parseJobs(body) {
  return fetchJobs(
    createRecordedClient({ request: { path: '/jobs' }, response: { status: 200, body } }),
  );
}

async function parseRecordedJob(name, overrides = {}) {
  const [job] = await parseJobs([{ ...readRecording(name).response.body, ...overrides }]);
  return job;
}

test.each(listRecordings(/^\/jobs(\/[^/]+)?$/))('every job in %s is readable', async (name) => {
  const jobs = await parseJobs([readRecording(name).response.body].flat());

  expect(jobs.length).toBeGreaterThan(0);
  expect(jobs.filter((job) => job.isUnreadable)).toEqual([]);
});

test.each([
  ['job-backup-db', 'idle'],
  ['job-disabled-job', 'disabled'],
  ['job-failed-then-paused', 'failed'],
  ['job-paused-job', 'paused'],
  ['job-running', 'running'],
  ['job-sla-long', 'long'],
  ['job-unknown-after-crash', 'failed'],
])('%s has the status %s', async (name, expected) => {
  expect((await parseRecordedJob(name)).status).toBe(expected);
});

test.each([
  ['job-times-out', 'Timed out'],
  ['job-killed-by-signal', 'Killed by SIGKILL'],
  ['job-stderr-exit-zero', 'Wrote to stderr'],
  ['job-missing-binary', 'Command not found (exit code 127)'],
  ['job-send-invoices', 'Exited with code 3'],
  ['job-unknown-after-crash', 'Cut off when the scheduler stopped'],
])('the last run of %s reads "%s"', async (name, expected) => {
  expect(describeRunOutcome((await parseRecordedJob(name)).lastRun)).toBe(expected);
});

test('the countdown becomes an instant on the clock of the daemon', async () => {
  const job = await parseRecordedJob('job-backup-db', { scheduled_in: 42.5 });

  expect(job.nextRunAt).toBe(RECORDED_AT + 42_500);
});

test('a job in the local zone of the host has no time zone', async () => {
  expect((await parseRecordedJob('job-local-time')).timezone).toBeNull();
});

test('an unknown field is ignored', async () => {
  expect((await parseRecordedJob('job-backup-db', { future: { a: 1 } })).status).toBe('idle');
});

test.each([
  ['an unknown outcome', { last_run: { outcome: 'quarantined' } }],
  ['an unknown SLA state', { sla: { state: 'at-risk', thresholds: {}, breaches: [] } }],
  ['a malformed history', { history: 'none' }],
  ['a missing last run', { last_run: undefined }],
])('a job with %s has the status unknown', async (_name, overrides) => {
  expect((await parseRecordedJob('job-backup-db', overrides)).status).toBe('unknown');
});

test('a malformed job does not hide the others', async () => {
  const jobs = await parseJobs([null, readRecording('job-backup-db').response.body]);

  expect(jobs.map((job) => job.status)).toEqual(['unknown', 'idle']);
});

describe('the next job list', () => {
  async function fetchJobTwice(changes) {
    const record = { ...readRecording('job-backup-db').response.body, scheduled_in: 600 };
    const response = { status: 200, body: [record] };
    const client = createRecordedClient({ request: { path: '/jobs' }, response });
    const [firstJob] = await fetchJobs(client);
    response.body = [{ ...record, ...changes }];
    const [secondJob] = await fetchJobs(client);
    return { firstJob, secondJob };
  }

  test('keeps the identity of a job whose countdown only jitters', async () => {
    const { firstJob, secondJob } = await fetchJobTwice({ scheduled_in: 599 });

    expect(secondJob).toBe(firstJob);
  });

  test('reports a next run that moved', async () => {
    const { secondJob } = await fetchJobTwice({ scheduled_in: 3600 });

    expect(secondJob.nextRunAt).toBe(RECORDED_AT + 3_600_000);
  });

  test('reports a changed field', async () => {
    const { secondJob } = await fetchJobTwice({ running: true });

    expect(secondJob.status).toBe('running');
  });
});
