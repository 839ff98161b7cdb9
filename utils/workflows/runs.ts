import { maxBy, minBy } from 'es-toolkit';

import type { WorkflowRunSummary } from '@/types/workflow';

type RunInterval = Pick<WorkflowRunSummary, 'startedAt' | 'updatedAt'>;

export function isRunFinished({ state }: WorkflowRunSummary): boolean {
  return state === 'succeeded' || state === 'failed';
}

/** Runs can overlap, so a success counts only if it both started and ended after `failedRun` did. */
export function findLaterSuccess(
  runs: readonly WorkflowRunSummary[],
  failedRun: RunInterval,
): WorkflowRunSummary | undefined {
  const laterSuccesses = runs.filter(
    ({ state, startedAt, updatedAt }) =>
      state === 'succeeded' && startedAt > failedRun.startedAt && updatedAt > failedRun.updatedAt,
  );
  return minBy(laterSuccesses, (run) => run.updatedAt);
}

/** Returns the last failure without a later success. `runs` must be ordered newest first. */
export function findCurrentFailure(
  runs: readonly WorkflowRunSummary[],
): WorkflowRunSummary | undefined {
  const openFailures: WorkflowRunSummary[] = [];
  let lastSuccessAt = -Infinity;
  for (const run of runs) {
    if (run.state === 'succeeded') lastSuccessAt = Math.max(lastSuccessAt, run.updatedAt);
    if (run.state === 'failed' && run.updatedAt >= lastSuccessAt) openFailures.push(run);
  }
  return maxBy(openFailures, (run) => run.updatedAt);
}
