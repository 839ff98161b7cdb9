import type { SlaCheck } from '@/types/job';

import type { JobDefinition } from '../model/job';
import type { TaskDefinition, TaskOverride } from '../model/workflow';

/** Offsets in scripts are milliseconds from the origin, the time at which the simulation opened. */
export interface OffsetRange {
  from: number;
  /** Exclusive. The range is open-ended without it. */
  to?: number;
  /** Repeats the range at this interval after `from`. */
  repeatMs?: number;
}

export interface LogScript {
  intro: string[];
  /** `progress` is in (0, 1] and `noise` in [0, 1). */
  formatStep(step: { number: number; progress: number; noise: number }): string;
  /** Written to stderr now and then. */
  warning?: string;
  outro: string[];
}

export interface FailureScript {
  exitCode: number;
  /** Replaces the log's outro, on stderr. */
  lines: string[];
  /** The run's duration as a share of the usual one. */
  durationShare: number;
}

export interface JobScript extends JobDefinition {
  durationSeconds: number;
  /** The largest deviation from `durationSeconds`, as a share of it. */
  durationSpread?: number;
  log: LogScript;
  /** Typical use. It makes the job monitored. */
  resources?: { cpuPercent: number; memoryMiB: number };
  /** Every run that starts in the range fails. */
  outage?: OffsetRange & { failure: FailureScript };
  /** A share of the runs fails. Without a retry, none fails after two days before the origin. */
  flakiness?: { rate: number; failure: FailureScript; retryDelayMs?: number };
  slowdown?: OffsetRange;
  pause?: Required<Pick<OffsetRange, 'from' | 'to'>> & { note: string };
  /** No run starts after this offset. With `isHung`, the last one never ends. */
  stall?: { from: number; isHung?: boolean };
  breach?: { from: number; check: SlaCheck };
}

export interface TaskScript extends TaskDefinition {
  log?: LogScript;
  /** The task fails in runs created in the range. */
  outage?: OffsetRange & { failure: FailureScript };
}

export interface WorkflowScript {
  name: string;
  cron?: string;
  tasks: TaskScript[];
  /** For a workflow without a schedule, oldest first. */
  manualRuns?: { offset: number; overrides: Record<string, TaskOverride> }[];
}

export interface DaemonScript {
  nodeName: string;
  /** Followers of this node. */
  peerNames: string[];
  hasExtras: boolean;
  jobs: JobScript[];
  workflows: WorkflowScript[];
}

export function isInRange(range: OffsetRange | undefined, offset: number): boolean {
  if (!range || offset < range.from) return false;
  const { from, to = Infinity, repeatMs = Infinity } = range;
  return (offset - from) % repeatMs < to - from;
}
