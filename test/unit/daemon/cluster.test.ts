import { fetchCluster } from '@/services/daemon/cluster';
import { fetchJobs } from '@/services/daemon/jobs';
import { isSameCluster } from '@/utils/cluster/membership';
import { mergeClusterJobs } from '@/utils/cluster/merge-jobs';
import { getJobStatus } from '@/utils/job-status';

import { buildCluster, buildJob, buildNode, buildRun } from '../../support/builders';
import { createRecordedClient } from '../../support/recordings';

function readCluster(name) {
  return fetchCluster(createRecordedClient(`cluster-${name}`, `fleet-${name}`, 'node'));
}

function getNodeStates(cluster) {
  return cluster.nodes.map((node) => node.state);
}

test('a standalone daemon is one online node', async () => {
  const cluster = await readCluster('disabled');

  expect(cluster).toMatchObject({ isClustered: false, isPartialView: false, selfName: 'node-a' });
  expect(getNodeStates(cluster)).toEqual(['online']);
});

test.each([
  ['healthy-follower', ['online', 'online', 'online']],
  ['healthy-leader', ['online', 'online', 'online']],
  ['one-node-down', ['online', 'lost', 'online']],
  ['quorum-lost', ['online', 'lost', 'lost']],
  ['peers-never-seen', ['online', 'never_seen', 'never_seen']],
])('the nodes of %s are %j', async (name, expected) => {
  expect(getNodeStates(await readCluster(name))).toEqual(expected);
});

test('a cluster without /fleet is a partial view', async () => {
  const client = createRecordedClient('cluster-healthy-follower', 'fleet-disabled');

  expect(await fetchCluster(client)).toMatchObject({ isPartialView: true, nodes: { length: 3 } });
});

test('a follower shows the failure of its leader', async () => {
  const ownJobs = await fetchJobs(createRecordedClient('jobs-cluster-follower'));

  const jobs = mergeClusterJobs(ownJobs, await readCluster('healthy-follower'));

  const job = jobs.find(({ name }) => name === 'leader-fails');
  expect(getJobStatus(job)).toBe('failed');
  expect(job).toMatchObject({ ownerPeerName: 'node-a', lastRun: { peerName: 'node-a' } });
});

test('a job whose owner is invisible has the status unknown', () => {
  const [job] = mergeClusterJobs([buildJob({ runsOnEveryNode: false })], buildCluster());

  expect(getJobStatus(job)).toBe('unknown');
});

test.each([
  [true, 'failed'],
  [false, 'idle'],
])('with runsOnEveryNode=%s, a newer success elsewhere gives %s', (runsOnEveryNode, expected) => {
  const peerRun = buildRun({ state: 'failed', startedAt: 1000, peerName: 'node-a' });
  const peer = buildNode('node-a', {
    jobs: [{ name: 'backup', isRunning: false, lastRun: peerRun }],
  });
  const ownJob = buildJob({ runsOnEveryNode, lastRun: buildRun({ startedAt: 5000 }) });

  const [job] = mergeClusterJobs([ownJob], buildCluster({ nodes: [peer] }));

  expect(getJobStatus(job)).toBe(expected);
});

test('a leader and its follower are one cluster', async () => {
  expect(
    isSameCluster(await readCluster('healthy-leader'), await readCluster('healthy-follower')),
  ).toBe(true);
});

test('clusters with the same node names at other addresses are separate', async () => {
  expect(isSameCluster(await readCluster('healthy-leader'), buildCluster())).toBe(false);
});
