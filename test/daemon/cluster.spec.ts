import { expect, test } from '@/test/support/browser-test';
import { getChart, getClusterSummary, getNodeCard } from '@/test/support/charts';
import { requestDaemon } from '@/test/support/daemon-request';
import { getAlertRows } from '@/test/support/inbox';
import { getJobRow, openJob } from '@/test/support/job-navigation';
import {
  getButton,
  getServerCard,
  getVisibleText,
  openServer,
  openTab,
} from '@/test/support/navigation';
import {
  getNotificationTitles,
  getSoundCount,
  waitForNotification,
} from '@/test/support/notification-tray';
import { pairServer } from '@/test/support/pairing';
import { startRealCluster } from '@/test/support/real-cluster';
import { pairSecondServer } from '@/test/support/second-server';

function pollAllServers(page) {
  return page.evaluate(() => globalThis.nightjar.backgroundTask.runHandler());
}

test('nodes: paired with a follower, a failure on the leader gives one alert that names it', async ({
  page,
  addCleanup,
}) => {
  const [leader, follower] = await startRealCluster(addCleanup);
  await pairServer(page, follower);

  await requestDaemon(leader, 'POST', '/jobs/send-invoices/start');

  await expect(getServerCard(page)).toContainText(/Degraded.*1 failed.*Failing on node-a/);
  await waitForNotification(page, 'send-invoices failed');
  await pollAllServers(page);
  await openTab(page, 'Alerts');
  await expect(getAlertRows(page)).toHaveText([/send-invoices failed.*node-a/]);
  expect(await getSoundCount(page)).toBe(1);
  await openServer(page);
  await expect(getJobRow(page, 'send-invoices')).toContainText(/Failed.*on node-a/);
  await getJobRow(page, 'send-invoices').click();
  await expect(getVisibleText(page, 'The log is on node-a')).toBeVisible();
});

test('nodes: an action on a follower names the owner and asks first', async ({
  page,
  addCleanup,
}) => {
  const [, follower] = await startRealCluster(addCleanup);
  const fetchRunCount = async () =>
    (await requestDaemon(follower, 'GET', '/jobs/send-invoices/runs')).runs.length;
  await pairServer(page, follower);
  await openJob(page, 'send-invoices');

  await getButton(page, 'Run now').click();

  await expect(getVisibleText(page, 'node-a owns this job')).toBeVisible();
  expect(await fetchRunCount()).toBe(0);
  await getButton(page, 'Run on node-b').click();
  await expect.poll(fetchRunCount).toBe(1);
});

test('nodes: two saved nodes of one cluster give one alert and one group of nodes', async ({
  page,
  addCleanup,
}) => {
  const [leader, follower] = await startRealCluster(addCleanup);
  await pairServer(page, follower, { name: 'Standby' });
  await pairSecondServer(page, leader, 'Primary');

  await requestDaemon(leader, 'POST', '/jobs/send-invoices/start');

  await expect(getServerCard(page, 'Standby').last()).toContainText('1 failed');
  await pollAllServers(page);
  await expect(getServerCard(page, 'Primary').last()).toContainText('1 failed');
  await openTab(page, 'Alerts');
  await expect(getAlertRows(page)).toHaveCount(1);
  expect(await getNotificationTitles(page)).toEqual([
    expect.stringContaining('send-invoices failed'),
  ]);
  expect(
    await page.evaluate(() => globalThis.nightjar.widgets.getSnapshot().spokenSummary),
  ).toContain('1 failed');
  await openServer(page, { serverName: 'Standby', segment: 'Nodes' });
  await expect(getVisibleText(page, 'Standby, Primary · Cluster')).toBeVisible();
  await getNodeCard(page, 'node-a').click();
  await expect(getChart(page, 'CPU')).toBeVisible();
});

test('nodes: stopping a node, then losing the quorum, shows on Nodes and on Fleet', async ({
  page,
  addCleanup,
}) => {
  const [leader, follower, otherFollower] = await startRealCluster(addCleanup);
  await pairServer(page, follower);
  await expect(getServerCard(page)).toContainText('OK');
  await openServer(page, { segment: 'Nodes' });
  await expect(getNodeCard(page, 'node-a')).toContainText(/Leader.*Online.*CPU\d+%.*2 jobs/);

  await otherFollower.stop();
  await expect(getNodeCard(page, 'node-c')).toContainText(/Lost.*Out of date/);
  await expect(getClusterSummary(page)).toContainText('2 of 3 nodes in contact');
  await openTab(page, 'Fleet');
  await expect(getServerCard(page)).toContainText(/Degraded.*1 node lost/);

  await leader.stop();
  await expect(getServerCard(page)).toContainText(/Down.*No quorum/);
  await openServer(page, { segment: 'Nodes' });
  await expect(getClusterSummary(page)).toContainText(/No quorum.*no leader/);
});
