import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from '@/test/support/browser-test';
import { dragChart, getChart, getNodeCard, getReading } from '@/test/support/charts';
import { requestDaemon } from '@/test/support/daemon-request';
import { openJob } from '@/test/support/job-navigation';
import { getVisibleText, openServer } from '@/test/support/navigation';
import { pairServer } from '@/test/support/pairing';
import { startRealDaemon } from '@/test/support/real-daemon';
import { waitUntil } from '@/test/support/wait-until';
import { formatBytes } from '@/utils/format';

async function pairRealDaemon(page, addCleanup) {
  const daemon = await startRealDaemon({ configName: 'resources' });
  addCleanup(daemon.close);
  await pairServer(page, daemon);
  return daemon;
}

test('charts: a monitored job shows the daemon’s samples, live and after the run', async ({
  page,
  addCleanup,
}) => {
  const daemon = await pairRealDaemon(page, addCleanup);
  const fetchResources = () => requestDaemon(daemon, 'GET', '/jobs/reindex/resources');
  const finishRun = () => writeFile(path.join(daemon.directory, 'finished'), '');
  const memoryChart = getChart(page, 'Memory');
  await openJob(page, 'reindex');

  await requestDaemon(daemon, 'POST', '/jobs/reindex/start');
  await expect(getReading(memoryChart)).toContainText('Now · peak');
  await expect(page.getByTestId('run-progress')).toContainText('so far');
  await waitUntil(async () => (await fetchResources()).live[0].series.length >= 4);
  await finishRun();

  await expect(getReading(memoryChart)).toContainText('Peak · average');
  const [seconds, , memoryBytes] = (await fetchResources()).runs[0].resources.series.at(-1);
  const expectedTime = new Date(Math.round(seconds * 1000)).toISOString().slice(11, 19);
  await expect(page.getByTestId('daemon-totals')).toContainText('Successes1Failures0');
  await expect(getReading(getChart(page, 'Success rate'))).toHaveText('100%1 of 1 run succeeded');
  await dragChart(memoryChart, 1);
  await expect(getReading(memoryChart)).toHaveText(formatBytes(memoryBytes) + expectedTime);
});

test('charts: an unmonitored job says how to turn monitoring on', async ({ page, addCleanup }) => {
  await pairRealDaemon(page, addCleanup);

  await openJob(page, 'rotate-logs');

  await expect(getVisibleText(page, 'monitorResources: true')).toBeVisible();
});

test('nodes: a single daemon is one node with a load history', async ({ page, addCleanup }) => {
  const daemon = await pairRealDaemon(page, addCleanup);
  const { node_name: nodeName } = await requestDaemon(daemon, 'GET', '/node');

  await openServer(page, { segment: 'Nodes' });
  await expect(getNodeCard(page, nodeName)).toContainText(/Online.*CPU\d+%.*Memory\d+%.*2 jobs/);
  await getNodeCard(page, nodeName).click();

  await expect(getReading(getChart(page, 'Memory'))).toContainText('Now · peak');
});
