import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { fetchAccess } from '@/services/daemon/access';
import { fetchCluster } from '@/services/daemon/cluster';
import { fetchJobs } from '@/services/daemon/jobs';
import { fetchRunLedger, fetchRuns } from '@/services/daemon/runs';
import { fetchRecoveryPlan, sendRecovery } from '@/services/daemon/workflow-actions';
import { fetchWorkflowRun } from '@/services/daemon/workflow-run';
import { fetchWorkflowRuns } from '@/services/daemon/workflows';
import { resetDemoFleet } from '@/services/demo/demo-fleet';
import { DEMO_URLS } from '@/services/demo/demo-servers';
import { createDemoClient } from '@/test/support/daemon-clients';
import { waitUntil } from '@/test/support/wait-until';
import { nextFires, readCron } from '@/utils/cron';

const production = createDemoClient(DEMO_URLS.production);
const analytics = createDemoClient(DEMO_URLS.analytics);
const homeLab = createDemoClient(DEMO_URLS.homeLab);

let now;

beforeEach(() => {
  now = Date.parse('2027-01-07T19:42:12Z');
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  resetDemoFleet();
});
afterEach(() => jest.restoreAllMocks());

async function fetchJob(client, name) {
  return (await fetchJobs(client)).find((job) => job.name === name);
}

async function fetchAbnormalStatuses(client) {
  const jobs = (await fetchJobs(client)).filter((job) => !['idle', 'running'].includes(job.status));
  return Object.fromEntries(jobs.map((job) => [job.name, job.status]));
}

async function fetchLatestRuns(client, workflowName) {
  const summaries = await fetchWorkflowRuns(client, workflowName, 2);
  return Promise.all(summaries.map((summary) => fetchWorkflowRun(client, summary)));
}

describe.each([
  '2027-01-01T00:00:00Z',
  '2027-01-10T02:03:01Z',
  '2027-03-28T01:30:00Z',
  '2027-07-14T13:59:59.950Z',
  '2027-10-31T01:15:02Z',
])('opened at %s', (openedAt) => {
  beforeEach(() => (now = Date.parse(openedAt)));

  test('only the scripted jobs are in trouble', async () => {
    expect(await fetchAbnormalStatuses(production)).toEqual({
      'send-invoices': 'failed',
      'charge-subscriptions': 'failed',
      'reconcile-payments': 'failed',
      'expire-sessions': 'late',
      'send-newsletter': 'paused',
      'export-legacy-orders': 'disabled',
    });
    expect(await fetchAbnormalStatuses(analytics)).toEqual({ 'sync-warehouse': 'stale' });
    expect(await fetchAbnormalStatuses(homeLab)).toEqual({});
  });

  test('a job and a workflow task are running', async () => {
    const tasks = (await fetchLatestRuns(analytics, 'ingest-events')).flatMap((run) => run.tasks);

    expect((await fetchJobs(production)).map((job) => job.status)).toContain('running');
    expect(tasks).toContainEqual(expect.objectContaining({ key: 'ingest#0', state: 'running' }));
  });

  test('a job fails within 40 seconds and recovers within two minutes', async () => {
    await fetchJobs(production);

    now += 40_000;
    expect((await fetchJob(production, 'deliver-webhooks')).status).toBe('failed');
    now += 80_000;
    expect((await fetchJob(production, 'deliver-webhooks')).lastRun.state).toBe('succeeded');
  });

  test('a gate waits', async () => {
    const [{ summary }] = await fetchLatestRuns(production, 'release');

    expect(summary.pendingGates).toMatchObject([{ taskKey: 'approve-production' }]);
  });

  test('the latest finished run of a workflow has failed', async () => {
    const runs = await fetchWorkflowRuns(analytics, 'nightly-etl');

    expect(runs.find((run) => run.state !== 'running').state).toBe('failed');
  });

  test('a healthy job has one run for each fire of its schedule', async () => {
    const jobs = (await fetchJobs(homeLab)).filter((job) => job.cron !== '@reboot');
    for (const job of jobs) {
      const starts = (await fetchRuns(homeLab, job.name)).map((run) => run.startedAt);
      const result = readCron(job.cron);
      const after = new Date(starts[0] - 1000);
      const fires = nextFires(result.ok && result.schedule, job.timezone, after, starts.length);

      expect(starts.map((start) => start - (start % 1000))).toEqual(fires.map(Number));
    }
  });
});

test('a daily job has a month of history', async () => {
  const [oldestRun] = await fetchRunLedger(production, 'backup-database');

  expect(now - oldestRun.startedAt).toBeGreaterThan(30 * DAY_MS);
});

test('past runs do not change as the clock moves', async () => {
  const earlierRuns = await fetchRuns(analytics, 'fetch-exchange-rates');

  now += 7 * HOUR_MS;

  expect(await fetchRunLedger(analytics, 'fetch-exchange-rates')).toEqual(
    expect.arrayContaining(earlierRuns),
  );
});

test('the job list keeps its ETag until more than the countdown changes', async () => {
  const jobs = await fetchJobs(homeLab);

  now += 5000;
  expect(await fetchJobs(homeLab)).toBe(jobs);
  now += 15 * MINUTE_MS;
  expect(await fetchJobs(homeLab)).not.toBe(jobs);
});

test('the cluster is seen from its leader', async () => {
  const cluster = await fetchCluster(production);

  expect(cluster).toMatchObject({ leaderName: cluster.selfName, isPartialView: false });
  expect(cluster.nodes.map((node) => node.state)).toEqual(['online', 'online', 'online']);
});

test('a log socket delivers each line once, as the clock reaches it', async () => {
  const { currentRun } = await fetchJob(production, 'process-uploads');
  const messages = [];
  const onClose = jest.fn();
  const onMessage = (text) => messages.push(JSON.parse(text));
  await production.openSocket(currentRun.logSocketPath, { onOpen() {}, onMessage, onClose });
  await waitUntil(() => messages.length > 0);

  now += 5 * MINUTE_MS;
  await waitUntil(() => onClose.mock.calls.length > 0);

  const indexes = messages.flatMap((message) => message.lines ?? []).map((line) => line.index);
  expect(messages.map((message) => message.type)).toEqual(['lines', 'lines', 'end']);
  expect(indexes).toEqual([...indexes.keys()]);
  expect(onClose).toHaveBeenCalledWith(null);
});

test('writes are refused', async () => {
  expect(await fetchAccess(production)).toMatchObject({ canControl: false, canApprove: false });
  await expect(production.sendJson('POST', '/jobs/purge-cdn/start')).rejects.toMatchObject({
    problem: { kind: 'scope_missing' },
  });
});

test('a recovery is previewed, but not started', async () => {
  const runs = await fetchWorkflowRuns(analytics, 'nightly-etl');
  const failedRun = runs.find((run) => run.state === 'failed');

  const plan = await fetchRecoveryPlan(analytics, failedRun);

  expect(plan.rerunTaskKeys).toEqual(['load', 'transform']);
  await expect(sendRecovery(analytics, failedRun, plan)).rejects.toMatchObject({
    problem: { kind: 'scope_missing' },
  });
});
