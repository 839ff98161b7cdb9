import { fetchLoadHistory, fetchResourceHistory } from '@/services/daemon/resources';
import { fetchDaemonTotals } from '@/services/daemon/trends';
import { createRecordedClient, listRecordings, readRecording } from '@/test/support/recordings';

it.each(listRecordings(/\/trends$/))('reads the totals of %s', async (recordingName) => {
  const { name, source, windows } = readRecording(recordingName).response.body;

  const totals = await fetchDaemonTotals(createRecordedClient(recordingName), name);

  expect(totals).toMatchObject({
    isDurable: source === 'durable',
    windows: {
      7: { failedCount: windows['7d'].failure, successRate: windows['7d'].success_rate },
      30: { succeededCount: windows['30d'].success },
    },
  });
});

it.each([
  ['resources-finished', true, [20, 20]],
  ['resources-live', true, [8]],
  ['resources-unmonitored', false, []],
])('reads the samples of %s', async (recordingName, isMonitored, expectedSampleCounts) => {
  const { name } = readRecording(recordingName).response.body;

  const history = await fetchResourceHistory(createRecordedClient(recordingName), name, 2);

  expect(history.isMonitored).toBe(isMonitored);
  expect(history.runs.map((run) => run.samples.length)).toEqual(expectedSampleCounts);
});

it('drops a malformed sample and a run without resources', async () => {
  const recording = readRecording('resources-finished');
  const [firstRun, secondRun] = recording.response.body.runs;
  firstRun.resources.series = [[1799350921.05, 13.79, 15945728], [1e300, 1, 1], 'text'];
  secondRun.resources = null;

  const { runs } = await fetchResourceHistory(createRecordedClient(recording), 'reindex', 2);

  expect(runs).toMatchObject([
    { samples: [{ at: 1799350921050, cpuPercent: 13.79, memoryBytes: 15945728 }] },
  ]);
});

it('reads the samples of a job that no path can name from the ledger', async () => {
  const recording = readRecording('state-records-runs-curly-name');
  recording.response.body.records = readRecording('resources-finished').response.body.runs;

  const { runs } = await fetchResourceHistory(createRecordedClient(recording), '{job}', 2);

  expect(runs.map((run) => run.peakMemoryBytes)).toEqual([53768192, 53792768]);
});

it('requests no totals for a job that no path can name', async () => {
  expect(await fetchDaemonTotals(createRecordedClient(), '..')).toBeNull();
});

it('reads a node’s load history', async () => {
  const { intervalMs, samples } = await fetchLoadHistory(createRecordedClient('node-history'));

  expect([intervalMs, samples.length]).toEqual([5000, 61]);
  expect(samples[0]).toEqual({ at: 1799350708310, cpuPercent: 71.3, memoryPercent: 2.3 });
});
