import { uniq } from 'es-toolkit';

import type { Job } from '@/types/job';

import { formatCount } from './format';
import { countLostNodes, hasClusterConflict, isPartialView, type ServerState } from './health';
import { describeProblem } from './network/diagnosis';

function listPeersWithFailures(jobs: ReadonlyMap<string, Job>): string[] {
  const failedJobs = [...jobs.values()].filter((job) => job.status === 'failed');
  return uniq(failedJobs.flatMap((job) => job.lastRun?.peerName ?? []));
}

export function describePartialView({ cluster, jobCounts, workflows }: ServerState): string {
  if (cluster?.isPartialView) return 'This node cannot see every run in its cluster.';
  if (jobCounts.unknown > 0) return `${formatCount(jobCounts.unknown, 'job')} could not be read.`;
  if (workflows.isIncomplete) return 'Some workflows could not be read.';
  return 'The state of a node could not be read.';
}

/** The causes of a server's health that its job counts do not show, worst first. */
export function listHealthNotes(state: ServerState, jobs: ReadonlyMap<string, Job>): string[] {
  const { connection, cluster, workflows } = state;
  const notes = connection.problem ? [describeProblem(connection.problem).title] : [];
  if (connection.lastSeenAt === null) return notes;

  const lostNodeCount = countLostNodes(cluster);
  const peerNames = cluster?.isClustered ? listPeersWithFailures(jobs) : [];
  const failedWorkflowCount = workflows.failedWorkflowNames.length;
  const gateCount = workflows.pendingGates.length;

  if (cluster?.hasQuorum === false) notes.push('No quorum: too few nodes are in contact');
  if (lostNodeCount > 0) notes.push(`${formatCount(lostNodeCount, 'node')} lost`);
  if (hasClusterConflict(cluster)) notes.push('Nodes disagree on their configuration');
  if (peerNames.length > 0) notes.push(`Failing on ${peerNames.join(', ')}`);
  if (failedWorkflowCount > 0) notes.push(`${formatCount(failedWorkflowCount, 'workflow')} failed`);
  if (gateCount > 0) notes.push(`${formatCount(gateCount, 'gate')} waiting for approval`);
  if (isPartialView(state)) notes.push(`Partial view. ${describePartialView(state)}`);
  return notes;
}
