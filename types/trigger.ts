export type ManualStartTarget = { jobName: string } | { workflowName: string; runKey: string };

export type ManualStart = ManualStartTarget & {
  /** Epoch milliseconds on the daemon's clock. */
  requestedAt: number;
};

/** `manual_or_api`: the stock daemon leaves the same evidence for both. */
export type TriggerKind =
  | 'schedule'
  | 'manual'
  | 'manual_or_api'
  | 'api'
  | 'retry'
  | 'dependency'
  | 'catch_up'
  | 'startup'
  | 'backfill'
  | 'recovery'
  | 'unknown';

export interface Trigger {
  kind: TriggerKind;
  /** True if the daemon named the trigger, and false if it was inferred. */
  isReported: boolean;
  /** The source or the evidence, in the user's words. */
  source: string;
}

/** The daemon's durable records of a job's launches. Times are epoch milliseconds. */
export interface LaunchRecords {
  retries: { launchedAt: number; attempt: number }[];
  /** `retries` is complete from this time on. Null if the daemon has no state store. */
  retriesKnownSince: number | null;
  /** `closedAt` is null while the catch-up is in progress. */
  catchUps: { openedAt: number; closedAt: number | null }[];
  startupTimes: number[];
}

/** How a job's schedule relates to one instant. Times are epoch milliseconds. */
export interface ScheduleMatch {
  time: number;
  /** The latest fire at or before `time`. */
  previousFire: number | null;
  /** The first fire after `time`. */
  nextFire: number | null;
  /** The values of `time` that the schedule excludes, such as `Saturday` or `minute 5`. */
  excludedValues: string[];
}
