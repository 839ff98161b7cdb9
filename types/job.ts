import type { Run, RunSummary } from './run';

export type JobStatus =
  'failed' | 'stale' | 'late' | 'long' | 'unknown' | 'running' | 'paused' | 'idle' | 'disabled';

export type SlaCheck = 'late' | 'stale' | 'long';

export interface SlaBreach {
  check: SlaCheck;
  since: number;
  thresholdSeconds: number | null;
  detectedBy: 'daemon' | 'phone';
}

/** Timestamps are epoch milliseconds on the daemon's clock. */
export interface Job {
  /** Unique within a server. */
  name: string;
  command: string;
  /** The schedule as configured. */
  cron: string;
  /** The schedule with `H` resolved. Use this one for prediction. */
  resolvedCron: string;
  /** IANA zone, or null if the job uses the host's unreported local zone. */
  timezone: string | null;
  scheduleFindings: { level: string; message: string }[];
  /** Tags reported by the daemon. The user's tags are stored separately. */
  tags: string[];
  status: JobStatus;
  isEnabled: boolean;
  /** True if the job is running on the paired node or on a cluster peer. */
  isRunning: boolean;
  /** The running instance, if the daemon reports it in the job list. */
  currentRun: Run | null;
  /** True if the record was malformed or had an unrecognized state, or if runs are unread. */
  isUnreadable: boolean;
  /**
   * True if no success has followed a failure that the daemon no longer shows: a restart lost it,
   * or a skipped run replaced it on a peer.
   */
  hasHiddenFailure?: boolean;
  capturesStdout: boolean;
  capturesStderr: boolean;
  /** False if only the leader, or the job's owner, runs it. */
  runsOnEveryNode: boolean;
  /** The cluster peer that runs this job, or null if the paired node does. */
  ownerPeerName: string | null;
  nextRunAt: number | null;
  /** The latest finished or skipped run. */
  lastRun: Run | null;
  /** Up to 20 runs, oldest first. */
  recentRuns: RunSummary[];
  pause: { since: number | null; until: number | null; note: string } | null;
  retry: { attempt: number; maxAttempts: number | null; nextAt: number | null } | null;
  /** Thresholds configured on the daemon, in seconds. */
  slaThresholds: Partial<Record<SlaCheck, number>>;
  slaBreaches: SlaBreach[];
}
