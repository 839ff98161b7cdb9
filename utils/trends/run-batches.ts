import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { range } from 'es-toolkit';

import { MINUTE_MS } from '@/constants/time';
import type { Job } from '@/types/job';
import type { Run, RunSummary } from '@/types/run';
import type { FinishedRun, RunBatch } from '@/types/trend';

import { hasVerdict } from '../runs/run-state';

/** Covers the duration of a request and the error in the estimate of the daemon's clock. */
const CLOCK_MARGIN_MS = MINUTE_MS;

/** One equal duration can be a coincidence. */
const MIN_OVERLAP_LENGTH = 2;

function getFinishedRun(run: Run | null): FinishedRun | null {
  if (run === null || run.endedAt === null) return null;
  return { state: run.state, durationMs: run.durationMs, endedAt: run.endedAt };
}

export function createSingleRunBatch(run: FinishedRun): RunBatch {
  return { range: [run.endedAt, run.endedAt], runs: [run], untimedRuns: [] };
}

/**
 * `listedRuns` are a job's latest runs at the daemon time `fetchedAt`. The range starts at the
 * oldest one even if the list is short, because a restart or pruning may have removed older runs.
 */
export function createListBatch(listedRuns: Run[], fetchedAt: number): RunBatch | null {
  const runs = listedRuns.flatMap((run) => getFinishedRun(run) ?? []);
  if (runs.length === 0) return null;
  const endTimes = runs.map((run) => run.endedAt);
  const lastMidnight = startOfDay(fetchedAt - CLOCK_MARGIN_MS).getTime();
  return {
    range: [Math.min(...endTimes), Math.max(...endTimes, lastMidnight)],
    runs,
    untimedRuns: [],
  };
}

/** Inline history has no times, so two copies are aligned by duration. Null if that is ambiguous. */
function findAddedRuns(previousRuns: RunSummary[], runs: RunSummary[]): RunSummary[] | null {
  const minLength = Math.max(1, Math.min(MIN_OVERLAP_LENGTH, previousRuns.length));
  const maxLength = Math.min(previousRuns.length, runs.length - 1);
  const overlapLengths = range(minLength, maxLength + 1).filter((length) =>
    previousRuns.slice(-length).every((run, index) => run.durationMs === runs[index]?.durationMs),
  );
  return overlapLengths.length === 1 ? runs.slice(overlapLengths[0]) : null;
}

/** Returns the runs between the two polls' last runs, or null if the job list does not prove them. */
function findRunsBetween(previousJob: Job, job: Job): RunSummary[] | null {
  const endsWithLastRun = ({ lastRun, recentRuns }: Job) =>
    lastRun?.peerName === null && lastRun.durationMs === recentRuns.at(-1)?.durationMs;
  if (!endsWithLastRun(previousJob) || !endsWithLastRun(job)) return null;
  return findAddedRuns(previousJob.recentRuns, job.recentRuns)?.slice(0, -1) ?? null;
}

/** Returns what two consecutive polls show of a job's runs, or null if they show nothing new. */
export function createPollBatch(previousJob: Job, job: Job): RunBatch | null {
  const previousRun = getFinishedRun(previousJob.lastRun);
  const lastRun = getFinishedRun(job.lastRun);
  if (lastRun === null || lastRun.endedAt === previousRun?.endedAt) return null;

  const untimedRuns = findRunsBetween(previousJob, job);
  if (previousRun && untimedRuns && previousRun.endedAt < lastRun.endedAt) {
    const hasKnownDays =
      untimedRuns.length === 0 || isSameDay(previousRun.endedAt, lastRun.endedAt);
    if (hasKnownDays) {
      return {
        range: [previousRun.endedAt, lastRun.endedAt],
        runs: [previousRun, lastRun],
        untimedRuns,
      };
    }
  }
  return hasVerdict(lastRun) ? createSingleRunBatch(lastRun) : null;
}

/** Joins a poll's batch to the one that it continues, so that both cost one merge. */
export function appendPollBatch(batches: RunBatch[], batch: RunBatch): RunBatch[] {
  const lastBatch = batches.at(-1);
  if (lastBatch?.range[1] !== batch.range[0]) return [...batches, batch];
  if (lastBatch.untimedRuns.length + batch.untimedRuns.length > 0) return [...batches, batch];

  // The first run of `batch` is the last run of `lastBatch`.
  const runs = [...lastBatch.runs, ...batch.runs.slice(1)];
  return [
    ...batches.slice(0, -1),
    { range: [lastBatch.range[0], batch.range[1]], runs, untimedRuns: [] },
  ];
}
