import { range } from 'es-toolkit';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { dragChart, getChart, getPlotPosition, getReading } from '@/test/support/charts';
import { expect, test } from '@/test/support/fake-daemon-test';
import { getRunRows, openJob } from '@/test/support/job-navigation';
import { getButton, getVisibleText } from '@/test/support/navigation';
import { pairServer } from '@/test/support/pairing';

/** The daemon's clock starts here, so that no test crosses midnight. */
const NOON = Date.parse('2027-01-20T12:00:00Z');

test.use({
  daemon: async ({ startDaemon }, provide) =>
    provide(
      await startDaemon({
        clockOffsetMs: NOON - Date.now(),
        jobs: [{ name: 'report', isMonitored: true }],
      }),
    ),
});

function addRuns(daemon, daysAgo, durationsInSeconds, options = {}) {
  durationsInSeconds.forEach((seconds, index) => {
    const startedAt = NOON - daysAgo * DAY_MS - 6 * HOUR_MS + index * 5 * MINUTE_MS;
    daemon.addPastRun('report', { startedAt, durationMs: seconds * SECOND_MS, ...options });
  });
}

function createSamples(cpuPercents) {
  return cpuPercents.map((cpuPercent, index) => ({
    cpuPercent,
    memoryBytes: (index + 1) * 2 ** 20,
  }));
}

async function openReport(page, daemon) {
  await pairServer(page, daemon);
  await openJob(page, 'report');
}

async function moveFinger(page, start, deltaX, deltaY) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (const step of range(1, 11)) {
    const point = { x: start.x + (deltaX * step) / 10, y: start.y + (deltaY * step) / 10 };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
}

test('charts: dragging a trend reads each day, and a day without runs is a gap', async ({
  page,
  daemon,
}) => {
  addRuns(daemon, 6, [8]);
  addRuns(daemon, 3, [10, 20, 45]);
  addRuns(daemon, 2, [12], { exitCode: 1 });
  await openReport(page, daemon);
  const durationChart = getChart(page, 'Duration');
  const successChart = getChart(page, 'Success rate');

  await dragChart(durationChart, 3 / 6);
  await expect(getReading(durationChart)).toHaveText('20 sSun 17 Jan · worst 45 s');
  await dragChart(successChart, 4 / 6);
  await expect(getReading(successChart)).toHaveText('0%Mon 18 Jan · 0 of 1 run succeeded');
  await dragChart(successChart, 1 / 6);
  await expect(getReading(successChart)).toHaveText('No dataFri 15 Jan');
  await dragChart(successChart, 0);
  await expect(getReading(successChart)).toContainText('part of the day');
  await page.mouse.up();
  await expect(getReading(successChart)).toHaveText('80%4 of 5 runs succeeded');
  await expect(successChart.getByTestId('chart-marker')).toHaveCount(3);
});

test('charts: 7 and 30 days change the charts and the server’s totals', async ({
  page,
  daemon,
}) => {
  addRuns(daemon, 20, [10, 10], { exitCode: 1 });
  // More runs than the run list holds, so the failures come from the ledger.
  addRuns(daemon, 1, range(58).fill(10));
  await openReport(page, daemon);
  const reading = getReading(getChart(page, 'Success rate'));
  await expect(reading).toHaveText('100%58 of 58 runs succeeded');
  await expect(page.getByTestId('daemon-totals')).toContainText('7 daysSuccesses58Failures0');

  await page.getByRole('tab', { name: '30 days' }).click();

  await expect(reading).toHaveText('96.7%58 of 60 runs succeeded');
  await expect(page.getByTestId('daemon-totals')).toContainText('30 daysSuccesses58Failures2');
  await expect(getChart(page, 'Success rate').getByRole('img')).toHaveAccessibleName(
    /Lowest 0% on Thursday 31 December\. No data for 28 days\./,
  );
});

test('charts: days stay on the phone after the server has dropped their runs', async ({
  page,
  daemon,
}) => {
  addRuns(daemon, 2, [10, 10, 10]);
  await openReport(page, daemon);
  const reading = getReading(getChart(page, 'Success rate'));
  await expect(reading).toContainText('3 of 3 runs');

  daemon.addJob({ name: 'report' });
  daemon.failRun('report');
  await expect(reading).toContainText('3 of 4 runs');
  await page.reload();

  await expect(reading).toHaveText('75%3 of 4 runs succeeded');
});

test('charts: a run much slower than usual is pointed out and opens', async ({ page, daemon }) => {
  addRuns(daemon, 1, [10, 11, 95, 9, 10]);
  await openReport(page, daemon);

  await getButton(
    page,
    /One run was much slower than usual.*took 1 min 35 s\. It usually takes 10 s/,
  ).click();

  await expect(page).toHaveURL(/\/run\?/);
});

test('charts: a running job shows its elapsed time against its usual duration', async ({
  page,
  daemon,
}) => {
  addRuns(daemon, 1, [60, 61, 59]);
  daemon.startRun('report', { startedAt: NOON - 2 * HOUR_MS });

  await openReport(page, daemon);

  await expect(page.getByTestId('run-progress')).toHaveText(
    /^2 h.* so farUsually 1 minMuch slower than usual$/,
  );
});

test('charts: a running job’s samples arrive live, until the server is out of contact', async ({
  page,
  daemon,
}) => {
  daemon.startRun('report', { startedAt: NOON - MINUTE_MS });
  daemon.addSamples('report', createSamples([10, 80]));
  await openReport(page, daemon);
  const reading = getReading(getChart(page, 'CPU'));
  await expect(reading).toHaveText('80%Now · peak 80%');

  daemon.addSamples('report', createSamples([35]));
  await expect(reading).toHaveText('35%Now · peak 80%');

  await daemon.stop();
  await expect(reading).toContainText('80%Peak');
  await expect(page.getByTestId('run-picker')).not.toContainText('Live');
});

test('charts: dragging a thinned run finds its one-sample peak', async ({ page, daemon }) => {
  const samples = createSamples(range(1001).map((index) => (index === 603 ? 250 : 5)));
  const run = daemon.addPastRun('report', { startedAt: NOON - HOUR_MS, samples });
  const expectedTime = new Date(run.getSamples()[603].at).toISOString().slice(11, 19);
  await openReport(page, daemon);
  await page.getByTestId('daemon-totals').waitFor();
  const chart = getChart(page, 'CPU');

  await dragChart(chart, 0.603);

  await expect(getReading(chart)).toHaveText(`250%${expectedTime}`);
  await expect(chart).toContainText('300%150%0%');
});

test('charts: an earlier run has its charts on Job Detail and on its own screen', async ({
  page,
  daemon,
}) => {
  daemon.addPastRun('report', {
    startedAt: NOON - 2 * HOUR_MS,
    samples: createSamples([5, 42, 7]),
  });
  daemon.addPastRun('report', { startedAt: NOON - HOUR_MS, samples: createSamples([5, 90]) });
  await openReport(page, daemon);
  await expect(getReading(getChart(page, 'CPU'))).toContainText('90%Peak');

  await getButton(page, 'Previous run').click();
  await expect(getReading(getChart(page, 'CPU'))).toContainText('42%Peak');

  await getRunRows(page).last().click();
  await page.getByRole('tab', { name: 'Details' }).click();
  await expect(getReading(getChart(page, 'Memory'))).toHaveText('3 MiBPeak · average 2 MiB');
});

test('charts: a horizontal touch reads the chart', async ({ page, daemon }) => {
  addRuns(daemon, 1, [10]);
  await openReport(page, daemon);
  const chart = getChart(page, 'Duration');

  await moveFinger(page, await getPlotPosition(chart, 0.3), -80, 4);

  await expect(getReading(chart)).toHaveText('No dataThu 14 Jan');
});

test('charts: a vertical touch on a chart scrolls the page', async ({ page, daemon }) => {
  addRuns(daemon, 1, [10]);
  await openReport(page, daemon);
  const chart = getChart(page, 'Duration');
  const start = await getPlotPosition(chart, 0.3);
  const { y: initialY } = await chart.boundingBox();

  await moveFinger(page, start, 10, 150);

  await expect.poll(async () => (await chart.boundingBox()).y).toBeGreaterThan(initialY + 50);
  await expect(getReading(chart)).toHaveText('10 sTypical · worst 10 s');
});

test('charts: a job that never ran has empty states', async ({ page, daemon }) => {
  await openReport(page, daemon);

  await expect(getVisibleText(page, 'No runs seen in the last 7 days')).toBeVisible();
  await expect(getVisibleText(page, 'No samples yet')).toBeVisible();
  await expect(page.getByTestId('chart-card')).toHaveCount(0);
});

test('charts: an unmonitored job says how to turn monitoring on, after a failed request is retried', async ({
  page,
  daemon,
}) => {
  daemon.updateJob('report', { isMonitored: false });
  daemon.setFault(503, /resources/);
  await openReport(page, daemon);
  await expect(getVisibleText(page, 'Could not load CPU and memory')).toBeVisible();

  daemon.setFault(null);
  await getButton(page, 'Try again').click();

  await expect(getVisibleText(page, 'monitorResources: true')).toBeVisible();
});
