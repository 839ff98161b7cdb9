import { sortBy } from 'es-toolkit';

import type { WorkflowOverview, WorkflowSnapshot } from '@/types/workflow';

import { findCurrentFailure } from './runs';

export function isSnapshotIncomplete({ workflow, runs, hasUnreadRuns }: WorkflowSnapshot): boolean {
  return workflow.isUnreadable || hasUnreadRuns || runs.some((run) => run.state === 'unknown');
}

/** The result does not depend on the order of `snapshots`. */
export function createWorkflowOverview(snapshots: Iterable<WorkflowSnapshot>): WorkflowOverview {
  const sortedSnapshots = sortBy([...snapshots], [({ workflow }) => workflow.name]);
  const gates = sortedSnapshots.flatMap(({ runs }) => runs.flatMap((run) => run.pendingGates));
  return {
    qualifiedTaskNames: sortedSnapshots.flatMap(({ workflow }) =>
      workflow.tasks.map((task) => `${workflow.name}.${task.id}`),
    ),
    failedWorkflowNames: sortedSnapshots
      .filter(({ runs }) => findCurrentFailure(runs))
      .map(({ workflow }) => workflow.name),
    pendingGates: sortBy(gates, ['waitingSince']),
    isIncomplete: sortedSnapshots.some(isSnapshotIncomplete),
  };
}
