import { median } from 'es-toolkit';

import { SECOND_MS } from '@/constants/time';
import type { RunSummary } from '@/types/run';

const MIN_RUN_COUNT = 3;
const SLOW_FACTOR = 2;
const SLOW_DEVIATION_COUNT = 6;
const MIN_SLOW_EXCESS_MS = 5 * SECOND_MS;

export interface UsualDuration {
  medianMs: number;
  /** A run that takes longer than this is much slower than usual. */
  slowThresholdMs: number;
}

/** Uses only successes, because a failure can end early. Null if there are too few of them. */
export function getUsualDuration(runs: RunSummary[]): UsualDuration | null {
  const durations = runs.flatMap((run) =>
    run.state === 'succeeded' ? (run.durationMs ?? []) : [],
  );
  if (durations.length < MIN_RUN_COUNT) return null;

  const medianMs = median(durations);
  const deviationMs = median(durations.map((durationMs) => Math.abs(durationMs - medianMs)));
  const slowThresholdMs = Math.max(
    SLOW_FACTOR * medianMs,
    medianMs + SLOW_DEVIATION_COUNT * deviationMs,
    medianMs + MIN_SLOW_EXCESS_MS,
  );
  return { medianMs, slowThresholdMs };
}
