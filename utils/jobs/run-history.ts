import { orderBy } from 'es-toolkit';

import type { Cluster, ClusterNode, NodeJob } from '@/types/cluster';
import type { Job } from '@/types/job';
import type { Run } from '@/types/run';

import { getPeers } from '../cluster/membership';
import { isSameRun } from '../runs/run-identity';

function findNodeJob(node: ClusterNode, jobName: string): NodeJob | undefined {
  return node.jobs?.find(({ name }) => name === jobName);
}

/** Each peer reports only its last run of a job. */
export function listPeerRuns(cluster: Cluster | null, jobName: string): Run[] {
  return cluster
    ? getPeers(cluster).flatMap((peer) => findNodeJob(peer, jobName)?.lastRun ?? [])
    : [];
}

/** Returns the peer that is running the job, or null if the paired node or no node is. */
export function findRunningPeerName(cluster: Cluster | null, jobName: string): string | null {
  const runningNodes = (cluster?.nodes ?? []).filter(
    (node) => node.state !== 'lost' && findNodeJob(node, jobName)?.isRunning,
  );
  return runningNodes.some((node) => node.isSelf) ? null : (runningNodes[0]?.name ?? null);
}

/** Joins the paired node's runs with the peers' last runs, newest first. */
export function buildRunHistory(job: Job, ownRuns: Run[], cluster: Cluster | null): Run[] {
  const peerRuns = listPeerRuns(cluster, job.name);
  const { lastRun } = job;
  const isLastRunMissing =
    lastRun && ![...ownRuns, ...peerRuns].some((run) => isSameRun(run, lastRun));
  // Nodes that share a state store list each other's runs as their own.
  const otherRuns = (isLastRunMissing ? [...ownRuns, lastRun] : ownRuns).filter(
    (run) => !peerRuns.some((peerRun) => peerRun.endedAt === run.endedAt),
  );
  return orderBy([...peerRuns, ...otherRuns], [(run) => run.endedAt ?? 0], ['desc']);
}
