import type { RunSummary } from './run';

export type TrendDayCount = 7 | 30;

/** Both bounds are inclusive. */
export type TimeRange = [from: number, to: number];

export type DurationBin = [durationMs: number, runCount: number];

export interface DayTotals {
  /** Midnight in the phone's time zone. */
  startAt: number;
  succeededCount: number;
  failedCount: number;
  /** A bounded histogram, shortest first. */
  durations: DurationBin[];
  worstMs: number | null;
  /** True if the job's history was seen from the start of the day to its end. */
  isComplete: boolean;
}

export interface JobTotals {
  days: DayTotals[];
  /** Every run that ended within one of these is counted. They are disjoint and oldest first. */
  countedRanges: TimeRange[];
  /** The ranges up to this time were discarded, so an earlier run may already be counted. */
  closedUntil: number;
}

export interface FinishedRun extends RunSummary {
  endedAt: number;
}

/** All runs of one job that ended within `range`. */
export interface RunBatch {
  range: TimeRange;
  runs: FinishedRun[];
  /** Runs without an end time. `range` must then lie within one day. */
  untimedRuns: RunSummary[];
}

/** The daemon's own totals for a time window. */
export interface WindowTotals {
  succeededCount: number;
  failedCount: number;
  interruptedCount: number;
  cancelledCount: number;
  /** From 0 to 1. The daemon leaves interrupted runs out of it. */
  successRate: number | null;
  averageMs: number | null;
  worstMs: number | null;
}

export interface DaemonTotals {
  /** False if the totals cover only the runs in the daemon's memory. */
  isDurable: boolean;
  windows: Record<TrendDayCount, WindowTotals>;
}
