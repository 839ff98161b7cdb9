import { range } from 'es-toolkit';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import {
  getJobTotals,
  getRecordedJobNames,
  MAX_RECORDED_JOB_COUNT,
} from '@/store/daily-totals-store';
import { setJobs } from '@/store/jobs-store';
import { addServer } from '@/store/servers-store';
import { recordRunList } from '@/sync/trends/record-run-list';
import { startTrendRecording } from '@/sync/trends/trend-recording';
import { buildJob, buildRun, buildServer } from '@/test/support/builders';
import { createTestServices, reloadStores } from '@/test/support/test-services';

const MIDNIGHT = new Date(2027, 0, 10).getTime();
const NOW = MIDNIGHT + 3 * DAY_MS;
const SERVER_ID = 'server-1';

/** One run an hour. Only the fourth fails. */
const RUNS = range(72).map((index) =>
  buildRun({
    state: index === 3 ? 'failed' : 'succeeded',
    startedAt: MIDNIGHT + index * HOUR_MS,
    durationMs: 1000 + index,
  }),
);

let services, stopRecording;

/** Stores the job list as a poll sees it after `runCount` runs. */
function pollJobs(runCount, jobNames = ['backup']) {
  const runs = RUNS.slice(0, runCount);
  const recentRuns = runs.slice(-20).map(({ state, durationMs }) => ({ state, durationMs }));
  setJobs(
    SERVER_ID,
    new Map(jobNames.map((name) => [name, buildJob({ name, lastRun: runs.at(-1), recentRuns })])),
  );
}

const getDays = () => getJobTotals(SERVER_ID, 'backup').days;

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  services = await createTestServices();
  await addServer(buildServer({ id: SERVER_ID }));
  services.lifecycle.setForeground(false);
  stopRecording = startTrendRecording(services);
});

afterEach(() => {
  stopRecording();
  jest.restoreAllMocks();
});

it('counts the runs between two polls', () => {
  pollJobs(2);
  pollJobs(8);

  expect(getDays()).toMatchObject([{ succeededCount: 6, failedCount: 1, isComplete: false }]);
});

it('completes a day that polls have followed from start to end', () => {
  for (const runCount of [24, 25, 36, 48, 49]) pollJobs(runCount);

  expect(getDays()[1]).toMatchObject({ succeededCount: 24, isComplete: true });
});

it('keeps a day partial if more runs ended than the job list shows', () => {
  for (const runCount of [24, 25, 48, 49]) pollJobs(runCount);

  expect(getDays()[1]).toMatchObject({ succeededCount: 2, isComplete: false });
});

it('does not guess the day of runs around midnight', () => {
  pollJobs(22);
  pollJobs(27);

  expect(getDays()).toMatchObject([{ startAt: MIDNIGHT + DAY_MS, succeededCount: 1 }]);
});

it('counts once the runs that both a poll and Job Detail have seen', () => {
  pollJobs(2);
  recordRunList(SERVER_ID, 'backup', RUNS.slice(0, 5), RUNS[4].endedAt);
  pollJobs(6);

  expect(getDays()).toMatchObject([{ succeededCount: 5, failedCount: 1 }]);
});

it('saves at most once a minute in the foreground', () => {
  services.lifecycle.setForeground(true);
  pollJobs(1);
  pollJobs(2);
  expect(getDays()).toEqual([]);

  Date.now.mockReturnValue(NOW + MINUTE_MS);
  pollJobs(3);

  expect(getDays()).toMatchObject([{ succeededCount: 3 }]);
});

it('saves when the app leaves the foreground, and survives a restart', async () => {
  services.lifecycle.setForeground(true);
  pollJobs(1);
  pollJobs(2);

  services.lifecycle.setForeground(false);
  await reloadStores(services);

  expect(getDays()).toMatchObject([{ succeededCount: 2 }]);
});

it('records a bounded number of 5,000 jobs, always including one that the user opens', () => {
  const jobNames = range(5000).map((index) => `job-${index}`);
  pollJobs(1, jobNames);
  pollJobs(2, jobNames);

  recordRunList(SERVER_ID, 'job-4999', RUNS, NOW);
  pollJobs(3, jobNames);

  expect(getRecordedJobNames(SERVER_ID)).toHaveLength(MAX_RECORDED_JOB_COUNT);
  expect(getRecordedJobNames(SERVER_ID)).toContain('job-4999');
});

it('deletes the totals of a job after 31 days without a run', () => {
  recordRunList(SERVER_ID, 'backup', RUNS, NOW);
  const later = NOW + 31 * DAY_MS;
  Date.now.mockReturnValue(later);

  recordRunList(SERVER_ID, 'reindex', [buildRun({ startedAt: later })], later);

  expect(getRecordedJobNames(SERVER_ID)).toEqual(['reindex']);
});
