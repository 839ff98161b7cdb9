import { fetchLaunchRecords } from '@/services/daemon/launch-records';
import { fetchRuns, runSchema } from '@/services/daemon/runs';
import { buildJob, buildRun } from '@/test/support/builders';
import { parseSchedule } from '@/test/support/cron';
import { createRecordedClient, readRecording } from '@/test/support/recordings';
import { findPreviousFire } from '@/utils/cron/fires';
import { explainJobRun } from '@/utils/triggers/job-trigger';
import { explainWorkflowRun } from '@/utils/triggers/workflow-trigger';

const FIRE = Date.parse('2027-01-08T03:00:00Z');
const NO_RECORDS = { retries: [], retriesKnownSince: 0, catchUps: [], startupTimes: [] };

function buildRunAfter(seconds, overrides = {}) {
  return buildRun({ startedAt: FIRE + seconds * 1000, durationMs: 10, ...overrides });
}

function explainRuns(
  runs,
  { cron = '0 3 * * *', ...overrides }: Record<string, unknown> & { cron?: string } = {},
) {
  const findFire = (time) => findPreviousFire(parseSchedule(cron), 'UTC', time);
  const evidence = {
    job: buildJob({ cron }),
    runs,
    records: NO_RECORDS,
    manualStarts: [],
    findFire,
  };
  return runs.map((run) => explainJobRun({ ...evidence, run, ...overrides }));
}

function listKinds(runs, overrides = {}) {
  return explainRuns(runs, overrides).map((trigger) => trigger.kind);
}

/** Serves one recorded stream, and 404 for the others. */
function fetchRecordedLaunches(recordingName) {
  const { stream } = readRecording(recordingName).response.body;
  const getJson = (path, parseBody) => {
    const recordings = path.includes(encodeURIComponent(stream)) ? [recordingName] : [];
    return createRecordedClient(...recordings).getJson<never>(path, parseBody);
  };
  return fetchLaunchRecords({ ...createRecordedClient(), getJson }, stream.split('/')[1]);
}

describe('on recorded data', () => {
  test('retries follow a failed @reboot run', async () => {
    const runs = await fetchRuns(createRecordedClient('runs-retry-exhausted'), 'retry-exhausted');
    const records = await fetchRecordedLaunches('state-records-retries');

    expect(listKinds(runs, { records, cron: '@reboot' })).toEqual(['startup', 'retry', 'retry']);
  });

  test('catch-up runs follow scheduled ones', async () => {
    const runs = await fetchRuns(createRecordedClient('runs-catch-up'), 'catch-up');
    const records = await fetchRecordedLaunches('state-records-catchup');

    expect(listKinds(runs, { records, cron: '*/10 * * * * * *' })).toEqual([
      ...Array(3).fill('schedule'),
      ...Array(3).fill('catch_up'),
    ]);
  });

  test('an @reboot run follows the start-up', async () => {
    const run = runSchema.parse(readRecording('job-on-boot').response.body.last_run);
    const records = await fetchRecordedLaunches('state-records-reboot');

    expect(listKinds([buildRun(), run], { records, cron: '@reboot' })[1]).toBe('startup');
  });
});

test('a reported trigger is shown with its source', () => {
  const run = buildRunAfter(0, {
    reportedTrigger: { kind: 'dependency', detail: 'After extract' },
  });

  expect(explainRuns([run])).toEqual([
    { kind: 'dependency', isReported: true, source: 'After extract' },
  ]);
});

test('an unrecognized reported trigger keeps its name', () => {
  const run = buildRunAfter(0, { reportedTrigger: { kind: 'webhook', detail: '' } });

  expect(explainRuns([run])).toMatchObject([
    { kind: 'unknown', source: 'The server calls it “webhook”.' },
  ]);
});

test('a start just after a fire is inferred as scheduled', () => {
  expect(explainRuns([buildRunAfter(1.2)])).toMatchObject([
    { kind: 'schedule', isReported: false },
  ]);
});

test('a fire explains only its first start', () => {
  expect(listKinds([buildRunAfter(0.01), buildRunAfter(3)])).toEqual(['schedule', 'manual_or_api']);
});

test('a start from this phone is told from the scheduled runs around it', () => {
  const runs = [buildRunAfter(0.01), buildRunAfter(1.1), buildRunAfter(2.01)];
  const manualStarts = [{ jobName: 'backup', requestedAt: FIRE + 600 }];

  expect(listKinds(runs, { cron: '*/2 * * * * * *', manualStarts })).toEqual([
    'schedule',
    'manual',
    'schedule',
  ]);
});

test('two quick starts from this phone explain two runs', () => {
  const manualStarts = [500, 501].map((seconds) => ({
    jobName: 'backup',
    requestedAt: FIRE + seconds * 1000,
  }));

  expect(listKinds([buildRunAfter(500.1), buildRunAfter(501.1)], { manualStarts })).toEqual([
    'manual',
    'manual',
  ]);
});

test('another job’s manual start explains nothing', () => {
  const manualStarts = [{ jobName: 'other', requestedAt: FIRE + 500_000 }];

  expect(listKinds([buildRunAfter(500)], { manualStarts })).toEqual(['manual_or_api']);
});

test.each([
  ['without a state store', { records: { ...NO_RECORDS, retriesKnownSince: null } }],
  [
    'after its retry records were pruned',
    { records: { ...NO_RECORDS, retriesKnownSince: FIRE + 1e7 } },
  ],
  ['while offline', { records: null }],
])('a start after a failure is unknown %s', (_, overrides) => {
  expect(listKinds([buildRunAfter(0, { state: 'failed' }), buildRunAfter(8)], overrides)[1]).toBe(
    'unknown',
  );
});

test('a running job without a start time is unknown', () => {
  expect(
    listKinds([{ ...buildRun({ state: 'running' }), startedAt: null, endedAt: null }]),
  ).toEqual(['unknown']);
});

describe('a workflow run', () => {
  const origin = { workflowName: 'deploy', runKey: 'manual-1', kind: 'manual', cron: null };

  test.each([
    ['scheduled', 'schedule'],
    ['manual', 'manual_or_api'],
    ['catchup', 'catch_up'],
    ['backfill', 'backfill'],
    ['recovery', 'recovery'],
    ['webhook', 'unknown'],
  ])('of kind %s is reported as %s', (kind, expectedKind) => {
    expect(explainWorkflowRun({ ...origin, kind }, [])).toMatchObject({
      kind: expectedKind,
      isReported: true,
    });
  });

  test('names this phone as its source', () => {
    expect(explainWorkflowRun(origin, [{ ...origin, requestedAt: FIRE }]).source).toBe(
      'Started from this phone.',
    );
  });
});
