import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { compact } from 'es-toolkit';

import type { Job } from '@/types/job';
import type { Run } from '@/types/run';

import { describeSlaBreach } from '../alerts/events';
import { formatDuration, formatRelativeTime } from '../format';
import { describeRunOutcome } from '../run-outcome';
import { isFailedState } from '../run-state';

/** For example `21:05` today, and `Sat 9 Jan, 21:05` on another day. */
export function formatDeadline(timestamp: number, now: number): string {
  return format(timestamp, isSameDay(timestamp, now) ? 'HH:mm' : 'EEE d MMM, HH:mm');
}

export function describePause(until: number | null, now: number): string {
  return until === null ? 'Paused' : `Paused until ${formatDeadline(until, now)}`;
}

export function describeOutcomeWithNode(run: Run): string {
  const outcome = describeRunOutcome(run);
  return run.peerName === null ? outcome : `${outcome} on ${run.peerName}`;
}

/** For example `Exit code 1 · took 2.5 s`. */
export function describeRunResult({ exitCode, durationMs }: Run): string {
  return compact([
    exitCode !== null && `Exit code ${exitCode}`,
    durationMs !== null && `took ${formatDuration(durationMs)}`,
  ]).join(' · ');
}

function describeLastRun(run: Run, now: number): string {
  const endTime = run.endedAt !== null && formatRelativeTime(run.endedAt, now);
  return compact([describeOutcomeWithNode(run), endTime]).join(' · ');
}

/** The most important fact about the job's current state. */
export function describeJobState(job: Job, now: number): string {
  const { lastRun } = job;
  if (job.status === 'failed') {
    const isLatest = lastRun !== null && isFailedState(lastRun.state);
    return isLatest ? describeLastRun(lastRun, now) : 'Its last completed run failed';
  }
  const breach = job.slaBreaches.find(({ check }) => check === job.status);
  if (breach) return describeSlaBreach(breach);
  if (job.status === 'unknown') {
    return job.ownerPeerName
      ? `Its state on ${job.ownerPeerName} cannot be read`
      : 'Its state could not be read';
  }
  if (job.isRunning) return 'Running now';
  return lastRun ? describeLastRun(lastRun, now) : 'No runs yet';
}

function describeDueTime(label: string, timestamp: number, now: number): string {
  const relativeTime = formatRelativeTime(timestamp, now);
  return relativeTime.startsWith('in ') ? `${label} ${relativeTime}` : `${label} due ${relativeTime}`;
}

export function describeNextRun(job: Job, now: number): string {
  if (!job.isEnabled) return 'Not scheduled';
  if (job.pause) return describePause(job.pause.until, now);
  if (job.retry?.nextAt) return describeDueTime('Retry', job.retry.nextAt, now);
  return job.nextRunAt === null ? 'No next run' : describeDueTime('Next run', job.nextRunAt, now);
}

/** The next run and the last duration. */
export function describeJobTiming(job: Job, now: number): string {
  const durationMs =
    job.lastRun?.durationMs ?? job.recentRuns.findLast((run) => run.durationMs !== null)?.durationMs;
  const nextRun = describeNextRun(job, now);
  return typeof durationMs === 'number' ? `${nextRun} · took ${formatDuration(durationMs)}` : nextRun;
}
