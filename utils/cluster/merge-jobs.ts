import { maxBy } from 'es-toolkit';

import type { Cluster, ClusterNode, NodeJob } from '@/types/cluster';
import type { Job } from '@/types/job';
import type { Run } from '@/types/run';

import { getLatestVerdict } from '../job-status';
import { getPeers } from './membership';
import { hasVerdict, isFailedState } from '../runs/run-state';

interface PeerJob extends NodeJob {
  peer: ClusterNode;
}

function findNewestRun(runs: Run[]): Run | undefined {
  return maxBy(runs, (run) => run.endedAt ?? 0);
}

/** A lost peer reports no further run, so a later success on the paired node replaces its last. */
function isSuperseded({ peer, lastRun }: PeerJob, job: Job): boolean {
  if (peer.state !== 'lost' || getLatestVerdict(job) !== 'succeeded') return false;
  return (job.lastRun?.endedAt ?? 0) > (lastRun?.endedAt ?? 0);
}

/** A job that runs on every node is failed while it fails on any. Otherwise the newest run counts. */
function selectLastRun(job: Job, peerJobs: PeerJob[]): Run | null {
  const peerRuns = peerJobs
    .filter((peerJob) => !isSuperseded(peerJob, job))
    .flatMap(({ lastRun }) => lastRun ?? []);
  const runs = job.lastRun ? [job.lastRun, ...peerRuns] : peerRuns;
  if (!job.runsOnEveryNode) return findNewestRun(runs) ?? null;

  const unsuccessfulRuns = runs.filter((run) => hasVerdict(run) && run.state !== 'succeeded');
  const failedRuns = unsuccessfulRuns.filter((run) => isFailedState(run.state));
  return findNewestRun(failedRuns) ?? findNewestRun(unsuccessfulRuns) ?? job.lastRun;
}

function mergeJob(job: Job, cluster: Cluster, peerJobs: PeerJob[]): Job {
  const ownerName = job.runsOnEveryNode ? null : (job.ownerPeerName ?? cluster.leaderName);
  const ownerPeerName = ownerName === cluster.selfName ? null : ownerName;
  const isOwnerInvisible =
    ownerPeerName !== null && !peerJobs.some(({ peer }) => peer.name === ownerPeerName);
  const isRunningOnPeer = peerJobs.some(
    ({ peer, isRunning }) => isRunning && peer.state !== 'lost',
  );

  return {
    ...job,
    ownerPeerName,
    lastRun: selectLastRun(job, peerJobs),
    isRunning: job.isRunning || isRunningOnPeer,
    isUnreadable: job.isUnreadable || isOwnerInvisible,
  };
}

/** Adds the peers' runs to the paired node's job list, which shows only its own. */
export function mergeClusterJobs(jobs: Job[], cluster: Cluster | null): Job[] {
  if (!cluster?.isClustered) return jobs;

  const peerJobsByName = new Map<string, PeerJob[]>(jobs.map((job) => [job.name, []]));
  for (const peer of getPeers(cluster)) {
    for (const nodeJob of peer.jobs ?? []) {
      peerJobsByName.get(nodeJob.name)?.push({ ...nodeJob, peer });
    }
  }
  return jobs.map((job) => mergeJob(job, cluster, peerJobsByName.get(job.name) ?? []));
}
