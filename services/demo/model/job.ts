import type { SlaCheck } from '@/types/job';

import type { LogSource } from './log';

export type RunOutcome = 'success' | 'failure' | 'cancelled' | 'skipped' | 'unknown';

type RunTrigger = 'schedule' | 'manual' | 'retry' | 'dependency' | 'api' | 'catchup' | 'reboot';

export interface ResourceSample {
  at: number;
  cpuPercent: number;
  memoryBytes: number;
}

export interface RunRecord extends LogSource {
  startedAt: number;
  endedAt: number;
  /** Applies from `endedAt`, like `exitCode` and `failReason`. */
  outcome: RunOutcome;
  exitCode: number;
  failReason?: string;
  trigger: RunTrigger;
  triggerDetail?: string;
  /** When the daemon retries this failed run. */
  retryAt?: number;
  getSamples(): ResourceSample[];
}

export interface JobDefinition {
  name: string;
  command: string;
  cron: string;
  /** Defaults to UTC. Null is the host's unreported local zone. */
  timezone?: string | null;
  tags?: string[];
  isEnabled?: boolean;
  isMonitored?: boolean;
  capturesStdout?: boolean;
  /** Overrides `DaemonModel.hasExtras`. */
  hasExtras?: boolean;
  clusterPolicy?: 'Leader' | 'EveryNode';
  scheduleFindings?: { code: string; level: string; message: string }[];
  /** In seconds. */
  slaThresholds?: Partial<Record<SlaCheck, number>>;
}

export interface Pause {
  since: number;
  until: number;
  note: string;
  by: string;
}

export interface JobModel extends JobDefinition {
  pause: Pause | null;
  breach: { check: SlaCheck; since: number } | null;
  /** Returns the latest `limit` runs that started by `now`, oldest first. */
  listRuns(now: number, limit: number): RunRecord[];
}

const MAX_CONCURRENT_RUNS = 4;

export function listFinishedRuns(job: JobModel, now: number, limit: number): RunRecord[] {
  const runs = job.listRuns(now, limit + MAX_CONCURRENT_RUNS).filter((run) => run.endedAt <= now);
  return runs.slice(Math.max(0, runs.length - limit));
}

export function listActiveRuns(job: JobModel, now: number): RunRecord[] {
  return job.listRuns(now, MAX_CONCURRENT_RUNS).filter((run) => run.endedAt > now);
}

export function getActivePause({ pause }: Pick<JobModel, 'pause'>, now: number): Pause | null {
  return pause && pause.since <= now && now < pause.until ? pause : null;
}

/** Skipped runs, and runs that a crash cut off, have no recorded start, duration or exit code. */
export function hasRecordedStart(run: RunRecord): boolean {
  return run.outcome !== 'skipped' && run.outcome !== 'unknown';
}
