import type { ClusterModel, PeerModel } from '@/services/demo/model/daemon';
import type { RunRecord } from '@/services/demo/model/job';

import { createRun, setRunResult } from './runs';
import type { FakePeer, FakeState, RunResult } from './state';

interface ClusterInput extends Partial<Omit<ClusterModel, 'peers'>> {
  peerNames: string[];
}

function createPeer(name: string): FakePeer {
  const lastRuns = new Map<string, RunRecord>();
  return {
    name,
    state: 'online',
    lastRuns,
    listRuns: (job) => [lastRuns.get(job.name) ?? []].flat(),
  };
}

export function createClusterControls(state: FakeState) {
  function requirePeer(name: string): FakePeer {
    const peer = state.cluster?.peers.find((candidate) => candidate.name === name);
    if (!peer) throw new Error(`The cluster has no peer with name=${name}`);
    return peer;
  }

  return {
    /** Joins the daemon to online peers. It leads them unless `leaderName` names one. */
    setCluster({ peerNames, ...settings }: ClusterInput): void {
      state.cluster = {
        leaderName: state.nodeName,
        hasFleet: true,
        isTruncated: false,
        conflictNames: [],
        ...settings,
        peers: peerNames.map(createPeer),
      };
    },

    /** The cluster has a quorum while most of its nodes are online. */
    setPeerState(name: string, peerState: PeerModel['state']): void {
      Object.assign(requirePeer(name), { state: peerState, lostAt: state.getTime() });
    },

    /** Records a run that has just finished on a peer. Only `/fleet` shows it. */
    addPeerRun(peerName: string, jobName: string, result: RunResult = {}): RunRecord {
      const run = createRun(state.advanceTime(), {});
      setRunResult(run, state.advanceTime(), result);
      requirePeer(peerName).lastRuns.set(jobName, run);
      return run;
    },
  };
}
