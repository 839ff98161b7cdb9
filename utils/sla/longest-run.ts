import type { Job } from '@/types/job';
import type { RunState } from '@/types/run';

/** Returns the longest recent duration, among the runs in `state` if it is given, or 0 for none. */
export function getLongestRunMs({ lastRun, recentRuns }: Job, state?: RunState): number {
  const runs = lastRun ? [...recentRuns, lastRun] : recentRuns;
  const matchingRuns = runs.filter((run) => run.state === (state ?? run.state));
  return Math.max(0, ...matchingRuns.map((run) => run.durationMs ?? 0));
}
