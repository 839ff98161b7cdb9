import { SLA_CHECKS_BY_WIRE_NAME } from '@/services/daemon/jobs';

import { getDurationSeconds, serializeRun, serializeRunExtras } from './run-wire';
import { convertToSeconds, formatTimestamp } from './wire';
import type { DaemonModel } from '../model/daemon';
import { findNextFire } from '../model/fires';
import {
  getActivePause,
  type JobModel,
  listActiveRuns,
  listFinishedRuns,
  type Pause,
  type RunRecord,
} from '../model/job';

const INLINE_HISTORY_LENGTH = 20;

/** Like the daemon, this gives no countdown for a running job. */
export function getSecondsUntilFire(job: JobModel, isRunning: boolean, now: number): number | null {
  if (isRunning || job.isEnabled === false) return null;
  const fire = findNextFire(job, now);
  return fire === Infinity ? null : convertToSeconds(fire - now);
}

export function serializePause({ since, until, note, by }: Pause) {
  return { since: formatTimestamp(since), until: formatTimestamp(until), note, by, channel: 'api' };
}

function serializeSla({ slaThresholds, breach }: JobModel) {
  if (!slaThresholds) return undefined;
  const checks = [...SLA_CHECKS_BY_WIRE_NAME];
  const breaches = checks.flatMap(([wireName, check]) => {
    if (breach?.check !== check) return [];
    const thresholdSeconds = slaThresholds[check] ?? 0;
    return {
      check: wireName,
      since: formatTimestamp(breach.since),
      observed_seconds: thresholdSeconds + 1,
      threshold_seconds: thresholdSeconds,
    };
  });
  return {
    thresholds: Object.fromEntries(
      checks.map(([wireName, check]) => [`${wireName}Seconds`, slaThresholds[check]]),
    ),
    state: breach ? 'late' : 'ok',
    breaches,
  };
}

function serializeRetry(lastRun: RunRecord | undefined, now: number) {
  if (!lastRun?.retryAt || lastRun.retryAt <= now) return undefined;
  return {
    attempt: 1,
    maxAttempts: 3,
    nextRetryAt: formatTimestamp(lastRun.retryAt),
    delaySeconds: convertToSeconds(lastRun.retryAt - lastRun.endedAt),
  };
}

export function serializeJob(daemon: DaemonModel, job: JobModel, now: number) {
  const history = listFinishedRuns(job, now, INLINE_HISTORY_LENGTH);
  const lastRun = history.at(-1);
  const activeRuns = listActiveRuns(job, now);
  const currentRun = activeRuns.at(-1);
  const extras = currentRun && serializeRunExtras(daemon, job, currentRun);
  const pause = getActivePause(job, now);
  return {
    name: job.name,
    enabled: job.isEnabled ?? true,
    schedule: job.cron,
    command: job.command,
    captureStdout: job.capturesStdout ?? true,
    captureStderr: true,
    utc: job.timezone !== null,
    timezone: job.timezone === undefined ? 'UTC' : job.timezone,
    running: activeRuns.length > 0,
    pids: activeRuns.map(getProcessId),
    scheduled_in: getSecondsUntilFire(job, activeRuns.length > 0, now),
    never_fires: job.cron !== '@reboot' && findNextFire(job, now) === Infinity,
    schedule_findings: job.scheduleFindings ?? [],
    last_run: lastRun ? serializeRun(daemon, job, lastRun) : null,
    history: history.map((run) => ({ outcome: run.outcome, duration: getDurationSeconds(run) })),
    paused: pause && serializePause(pause),
    sla: serializeSla(job),
    retry: serializeRetry(lastRun, now),
    clusterPolicy: daemon.cluster ? (job.clusterPolicy ?? 'Leader') : undefined,
    tags: job.tags,
    current_run: extras && { started_at: formatTimestamp(currentRun.startedAt), ...extras },
  };
}

export function getProcessId({ startedAt }: { startedAt: number }): number {
  return 2000 + (Math.floor(startedAt) % 29_989);
}
