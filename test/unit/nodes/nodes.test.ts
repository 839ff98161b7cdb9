import { fetchCluster } from '@/services/daemon/cluster';
import { buildCluster, buildJob, buildNode, buildRun } from '@/test/support/builders';
import { createRecordedClient } from '@/test/support/recordings';
import { describeNodeJobs, listNodeJobs } from '@/utils/nodes/node-jobs';
import { getNodeKey } from '@/utils/nodes/node-route';
import { describeMembership } from '@/utils/nodes/node-state';

function fetchRecordedCluster(scenario) {
  return fetchCluster(createRecordedClient(`cluster-${scenario}`, `fleet-${scenario}`));
}

it.each([
  ['healthy-follower', /^3 of 3 nodes in contact · 2 needed · led by node-a$/],
  ['one-node-down', /^2 of 3 nodes in contact · 2 needed · led by /],
  ['quorum-lost', /^1 of 3 nodes in contact · 2 needed · no leader/],
  ['peers-never-seen', /^1 of 3 nodes in contact .* partial view$/],
])('describes the membership of the recorded cluster %s', async (scenario, expectedText) => {
  expect(describeMembership(await fetchRecordedCluster(scenario), true)).toMatch(expectedText);
});

it('does not report a missing leader for a cluster that spreads its jobs', () => {
  expect(describeMembership(buildCluster({ leaderName: null }), true)).toContain(
    'no single leader',
  );
});

it('gives distinct keys to peers without a name', async () => {
  const { nodes } = await fetchRecordedCluster('peers-never-seen');

  expect(new Set(nodes.map(getNodeKey)).size).toBe(3);
});

it.each([
  ['succeeded', 'idle'],
  ['skipped', 'failed'],
  ['timed_out', 'failed'],
])('gives a failed job whose last run on the node is %s the status %s', (state, expectedStatus) => {
  const node = buildNode('node-a', {
    jobs: [{ name: 'backup', isRunning: false, lastRun: buildRun({ state }) }],
  });

  const [entry] = listNodeJobs(node, new Map([['backup', buildJob({ status: 'failed' })]]));

  expect(entry.status).toBe(expectedStatus);
});

it('does not present a truncated job list as complete', () => {
  const node = buildNode('node-a', { isJobListTruncated: true });

  expect(describeNodeJobs(node, Array(512).fill(buildJob()))).toBe('More than 512 jobs');
});
