/** `interrupted`: the daemon crashed during the run. `unknown`: an unrecognized outcome. */
export type RunState =
  | 'queued'
  | 'running'
  | 'succeeded'
  | 'failed'
  | 'timed_out'
  | 'interrupted'
  | 'cancelled'
  | 'skipped'
  | 'unknown';

export interface RunSummary {
  state: RunState;
  /** Fractional, at the precision that the daemon reports. */
  durationMs: number | null;
}

/** Timestamps are epoch milliseconds on the daemon's clock. */
export interface Run extends RunSummary {
  /** Null for skipped and interrupted runs. */
  startedAt: number | null;
  endedAt: number | null;
  exitCode: number | null;
  /** The daemon's raw failure or skip reason. Display it through `describeRunOutcome`. */
  reason: string | null;
  /** The cluster peer that executed the run, or null for the paired node. */
  peerName: string | null;
  /** The trigger, if the daemon reports one. */
  reportedTrigger: { kind: string; detail: string } | null;
  /** Path of the run's log WebSocket, if the daemon reports one. */
  logSocketPath: string | null;
}
