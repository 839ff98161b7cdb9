import {
  dragChart,
  getChart,
  getClusterSummary,
  getNodeCard,
  getReading,
} from '@/test/support/charts';
import { expect, test } from '@/test/support/fake-daemon-test';
import { getVisibleText, openServer } from '@/test/support/navigation';
import { pairServer } from '@/test/support/pairing';
import { pairSecondServer } from '@/test/support/second-server';

const CLUSTER = { peerNames: ['node-b', 'node-c'], leaderName: 'node-b' };

async function openNodes(page, daemon) {
  await pairServer(page, daemon);
  await openServer(page, { segment: 'Nodes' });
}

function setLoadHistory(daemon, history) {
  daemon.overrideReply('GET', '/node/history', { body: { interval: 5, ...history } });
}

test('nodes: a single daemon is one node whose load follows the server', async ({
  page,
  daemon,
}) => {
  await openNodes(page, daemon);
  await expect(page.getByTestId('node-card')).toHaveText([/node-a.*Online.*3 jobsHeartbeat/]);

  daemon.overrideReply('GET', '/node', {
    body: { node_name: 'node-a', resources: { cpu_percent: 97, mem_percent: 12 } },
  });

  await expect(getNodeCard(page, 'node-a')).toContainText('CPU97%Memory12%');
});

test('nodes: a lost node is stale, and a node that never answered says so', async ({
  page,
  daemon,
}) => {
  daemon.setCluster(CLUSTER);
  await openNodes(page, daemon);
  await expect(getClusterSummary(page)).toContainText(
    'Quorum held3 of 3 nodes in contact · 2 needed · led by node-b',
  );

  daemon.setPeerState('node-b', 'lost');
  daemon.setPeerState('node-c', 'never_seen');

  await expect(page.getByTestId('node-card')).toHaveText([
    /node-b.*Lost.*Out of date/,
    /Never seen/,
    /node-a.*Online/,
  ]);
  await expect(getClusterSummary(page)).toContainText('No quorum');
});

test('nodes: a conflict is explained', async ({ page, daemon }) => {
  daemon.setCluster({ ...CLUSTER, conflictNames: ['node-c'] });

  await openNodes(page, daemon);

  await expect(getClusterSummary(page)).toContainText('Two nodes use the same name.');
});

test('nodes: no node looks online while the server is out of contact', async ({ page, daemon }) => {
  daemon.setCluster(CLUSTER);
  await openNodes(page, daemon);

  await daemon.stop();

  await expect(page.getByTestId('node-card')).toHaveText(Array(3).fill(/No contact.*Out of date/));
  await expect(getClusterSummary(page)).toContainText('Quorum unknown');
});

test('nodes: a peer opens its own jobs, worst first', async ({ page, daemon }) => {
  daemon.setCluster(CLUSTER);
  daemon.addPeerRun('node-b', 'send-invoices', { exitCode: 3 });
  await openNodes(page, daemon);
  await expect(getNodeCard(page, 'node-c')).not.toContainText('failed');

  await getNodeCard(page, 'node-b').click();

  await expect(getNodeCard(page, 'node-b')).toContainText('3 jobs · 1 failed');
  await expect(getVisibleText(page, 'The history is on node-b')).toBeVisible();
  await page.getByTestId('node-job-row').first().click();
  await expect(page.getByTestId('job-status')).toContainText('on node-b');
});

test('nodes: a peer whose jobs are not reported is a partial view', async ({ page, daemon }) => {
  daemon.setCluster({ ...CLUSTER, hasFleet: false });
  await openNodes(page, daemon);
  await expect(getClusterSummary(page)).toContainText('partial view');

  await getNodeCard(page, 'node-b').click();

  await expect(
    getVisibleText(page, 'This server does not know the jobs of that node'),
  ).toBeVisible();
});

test('nodes: dragging the load history reads a sample, and downtime is a gap', async ({
  page,
  daemon,
}) => {
  const noon = Date.parse('2027-01-20T12:00:00Z') / 1000;
  const points = [0, 5, 95, 100].map((offset) => [noon + offset, offset / 2, 30]);
  setLoadHistory(daemon, { enabled: true, points });
  await openNodes(page, daemon);
  await getNodeCard(page, 'node-a').click();
  const chart = getChart(page, 'CPU');

  await dragChart(chart, 0.95);
  await expect(getReading(chart)).toHaveText('47.5%12:01:35');
  await dragChart(chart, 0.5);
  await expect(getReading(chart)).toContainText('No data');
});

test('nodes: a node without a load history says how to turn it on', async ({ page, daemon }) => {
  setLoadHistory(daemon, { enabled: false, points: [] });
  await openNodes(page, daemon);

  await getNodeCard(page, 'node-a').click();

  await expect(getVisibleText(page, 'nodeHistory: true')).toBeVisible();
});

test('nodes: the nodes of every saved server are grouped by cluster', async ({
  page,
  daemon,
  startDaemon,
}) => {
  daemon.setCluster(CLUSTER);
  await pairServer(page, daemon);
  await pairSecondServer(page, await startDaemon({ nodeName: 'nas' }), 'Home lab');

  await openServer(page, { serverName: 'Home lab', segment: 'Nodes' });

  await expect(page.getByRole('heading', { name: ' · ' })).toHaveText([
    'Home lab · Single node',
    'Production · Cluster',
  ]);
  await expect(page.getByTestId('node-card')).toHaveText([/^nas/, /^node-a/, /^node-b/, /^node-c/]);
});
