import { windowed } from 'es-toolkit';

import type { Job } from '@/types/job';
import type { RunState } from '@/types/run';

import { getLatestVerdict } from '../job-status';
import { hasVerdict, isFailedState } from '../runs/run-state';

const INLINE_HISTORY_LENGTH = 20;
const TAIL_LENGTH = 3;

/** How far a job's run history has been scanned for failures. */
export interface RunCursor {
  /** Runs that ended at or before this time predate the pairing and raise no alert. */
  baselineAt: number;
  lastEndedAt: number | null;
  /** Inline history has no IDs or times, so the last few durations mark the position in it. */
  tailDurations: (number | null)[];
  /** The latest state other than cancelled or skipped. */
  verdict: RunState | undefined;
}

export function getTailDurations(job: Job): (number | null)[] {
  return job.recentRuns.slice(-TAIL_LENGTH).map((run) => run.durationMs);
}

function matchesTail(durations: (number | null)[], { tailDurations }: RunCursor): boolean {
  return (
    durations.length === tailDurations.length &&
    durations.every((duration, index) => duration === tailDurations[index])
  );
}

export function hasNewRuns(job: Job, cursor: RunCursor): boolean {
  const hasSameLastRun = (job.lastRun?.endedAt ?? null) === cursor.lastEndedAt;
  return !hasSameLastRun || !matchesTail(getTailDurations(job), cursor);
}

/** Returns the index after the cursor's position in `job.recentRuns`, or null if it is not there. */
function findFirstNewRunIndex(job: Job, cursor: RunCursor): number | null {
  const { tailDurations } = cursor;
  if (tailDurations.every((duration) => duration === null)) return null;
  const durations = job.recentRuns.map((run) => run.durationMs);
  const tailIndex = windowed(durations, tailDurations.length).findIndex((window) =>
    matchesTail(window, cursor),
  );
  return tailIndex === -1 ? null : tailIndex + tailDurations.length;
}

/** False only if the job list proves that no run failed after `cursor`. */
function mayHaveNewFailures(job: Job, cursor: RunCursor): boolean {
  if (isFailedState(job.lastRun?.state)) return true;
  const firstNewIndex = findFirstNewRunIndex(job, cursor);
  if (firstNewIndex === null && job.recentRuns.length >= INLINE_HISTORY_LENGTH) return true;
  return job.recentRuns.slice(firstNewIndex ?? 0).some((run) => isFailedState(run.state));
}

export function needsRunList(job: Job, cursor: RunCursor): boolean {
  if (hasNewRuns(job, cursor)) return mayHaveNewFailures(job, cursor);
  // A first scan needs the list only to find a failure behind skipped or cancelled runs.
  return job.lastRun !== null && !hasVerdict(job.lastRun) && getLatestVerdict(job) !== 'succeeded';
}

/** At pairing, a job starts from its latest run. A job added later starts from the pairing. */
export function createInitialCursor(job: Job, firstPollAt: number | null): RunCursor {
  if (firstPollAt !== null) {
    return { baselineAt: firstPollAt, lastEndedAt: null, tailDurations: [], verdict: undefined };
  }
  const lastEndedAt = job.lastRun?.endedAt ?? null;
  const tailDurations = getTailDurations(job);
  return { baselineAt: lastEndedAt ?? 0, lastEndedAt, tailDurations, verdict: undefined };
}
