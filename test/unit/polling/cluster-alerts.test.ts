import { HOUR_MS } from '@/constants/time';
import { startFakeDaemon } from '@/dev/fake-daemon';
import { nodeTransport } from '@/dev/node-transport';
import { getAllAlerts } from '@/store/alerts-store';
import { updateJobPaging, updateServerPaging } from '@/store/paging-settings-store';
import { getClusterServerIds } from '@/store/server-state';
import { deleteServer } from '@/sync/pairing/edit-server';
import { addPolledServer } from '@/test/support/polled-server';
import { createTestServices } from '@/test/support/test-services';
import { INDEFINITE_MUTE } from '@/utils/paging/suppression';

const JOB = 'backup';
const NODE_NAMES = ['node-a', 'node-b', 'node-c'];
let services;
let daemons;

/** The leader is `node-c`, which is never saved. */
async function addNode(nodeName: string, clusterPolicy: string, clusterSettings = {}) {
  const jobs = [{ name: JOB, clusterPolicy }];
  const daemon = await startFakeDaemon({ hasExtras: false, nodeName, jobs });
  daemons.push(daemon);
  const peerNames = NODE_NAMES.filter((name) => name !== nodeName);
  daemon.setCluster({ peerNames, leaderName: 'node-c', ...clusterSettings });
  const node = await addPolledServer(services, daemon);
  await node.pollDaemon();
  return { ...node, daemon };
}

beforeEach(async () => {
  daemons = [];
  services = await createTestServices({ transport: nodeTransport });
});

afterEach(() => Promise.all(daemons.map((daemon) => daemon.close())));

describe.each(['Leader', 'EveryNode'])("a peer's failure of a %s job", (clusterPolicy) => {
  let node;

  beforeEach(async () => {
    node = await addNode('node-a', clusterPolicy);
    node.daemon.addPastRun(JOB, { startedAt: Date.now() - HOUR_MS });
    node.daemon.addPeerRun('node-c', JOB, { exitCode: 1 });
    await node.pollDaemon();
  });

  test('is not ended by a skipped run', async () => {
    node.daemon.addPeerRun('node-c', JOB, { outcome: 'skipped' });

    await node.pollDaemon();

    expect(node.getJobStatus(JOB)).toBe('failed');
    expect(node.listAlerts()).toMatchObject([{ resolvedAt: null }]);
  });

  test('is ended by a success after a skipped run', async () => {
    node.daemon.addPeerRun('node-c', JOB, { outcome: 'skipped' });
    await node.pollDaemon();

    node.daemon.addPeerRun('node-c', JOB);
    await node.pollDaemon();

    expect(node.getJobStatus(JOB)).toBe('idle');
  });

  test('does not silence later incidents once the peer is lost', async () => {
    node.daemon.setPeerState('node-c', 'lost');
    node.daemon.finishRun(JOB);
    await node.pollDaemon();

    node.daemon.failRun(JOB);
    await node.pollDaemon();

    expect(services.notifications.getSoundCount()).toBe(2);
  });
});

describe('two saved nodes', () => {
  let first;
  let second;

  async function addNodes(clusterPolicy = 'Leader', clusterSettings = {}) {
    first = await addNode('node-a', clusterPolicy, clusterSettings);
    second = await addNode('node-b', clusterPolicy, clusterSettings);
    expect(getClusterServerIds(first.server.id)).toHaveLength(2);
  }

  async function pollNodes() {
    await first.pollDaemon();
    await second.pollDaemon();
  }

  async function reportLeaderFailure() {
    const run = first.daemon.addPeerRun('node-c', JOB, { exitCode: 1 });
    Object.assign(second.daemon.addPeerRun('node-c', JOB), run);
    await pollNodes();
  }

  function setPeerStates({ daemon }, state: string) {
    for (const peer of daemon.state.cluster.peers) daemon.setPeerState(peer.name, state);
  }

  test("muting the node that sees the leader's failure first does not silence it", async () => {
    await addNodes();
    updateServerPaging(first.server.id, { mutedUntil: INDEFINITE_MUTE });

    await reportLeaderFailure();

    expect(services.notifications.getSoundCount()).toBe(1);
  });

  test('muting a node silences its own failure when the other node sees it first', async () => {
    await addNodes('EveryNode');
    updateServerPaging(second.server.id, { mutedUntil: INDEFINITE_MUTE });

    first.daemon.addPeerRun('node-b', JOB, { exitCode: 1 });
    await first.pollDaemon();

    expect(services.notifications.getSoundCount()).toBe(0);
  });

  test('a job that is muted on one node is muted on both', async () => {
    await addNodes();
    updateJobPaging(second.server.id, JOB, { mutedUntil: INDEFINITE_MUTE });

    await reportLeaderFailure();

    expect(services.notifications.getSoundCount()).toBe(0);
  });

  test('a job that is critical on one node is critical on both', async () => {
    await addNodes();
    updateJobPaging(first.server.id, JOB, { mutedUntil: INDEFINITE_MUTE });
    updateJobPaging(second.server.id, JOB, { isCritical: true });

    await reportLeaderFailure();

    expect(services.notifications.getSoundCount()).toBe(1);
  });

  test('a repeat that the other node sees first joins the incident', async () => {
    await addNodes();
    await reportLeaderFailure();

    second.daemon.setClockOffset(1000);
    second.daemon.failRun(JOB);
    await second.pollDaemon();

    expect(services.notifications.getShown()).toMatchObject([
      { body: 'Exited with code 1 on node-b · 2 times' },
    ]);
    expect(first.listAlerts()[1].run.peerName).toBe('node-b');
  });

  test('deleting the node that raised an alert keeps it, without a second sound', async () => {
    await addNodes();
    await reportLeaderFailure();

    await deleteServer(services, first.server);
    await second.pollDaemon();

    expect(second.listAlerts()).toMatchObject([{ resolvedAt: null }]);
    expect(services.notifications.getShown()).toMatchObject([{ title: 'backup failed' }]);
    expect(services.notifications.getSoundCount()).toBe(1);
  });

  test("an unreachable node's quorum alert does not hide the next loss", async () => {
    await addNodes();
    setPeerStates(first, 'lost');
    await first.pollDaemon();
    await first.daemon.stop();
    for (let pollCount = 0; pollCount < 3; pollCount++) await pollNodes();

    second.daemon.setClockOffset(HOUR_MS);
    setPeerStates(second, 'lost');
    await second.pollDaemon();

    expect(services.notifications.getSoundCount()).toBe(2);
  });

  test('a breach on both nodes stays open until both recover', async () => {
    await addNodes('EveryNode');
    for (const daemon of daemons) daemon.setBreach(JOB, 'stale');
    await pollNodes();

    first.daemon.setBreach(JOB, null);
    await first.pollDaemon();

    expect(getAllAlerts()).toMatchObject([{ resolvedAt: null }]);
  });

  test("without /fleet, one node's success does not end the other's failure", async () => {
    await addNodes('EveryNode', { hasFleet: false });
    first.daemon.failRun(JOB);
    await first.pollDaemon();

    second.daemon.setClockOffset(1000);
    second.daemon.finishRun(JOB);
    await second.pollDaemon();

    expect(getAllAlerts()).toMatchObject([{ resolvedAt: null }]);
  });
});
