import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { compact } from 'es-toolkit';

import type { Job } from '@/types/job';
import type { Run } from '@/types/run';

import { describeSlaBreach } from '../alerts/events';
import { formatDuration, formatRelativeTime } from '../format';
import { describeRunOutcome } from '../runs/run-outcome';
import { isFailedState } from '../runs/run-state';
import { getPrediction, listActiveFires } from '../schedule/prediction';

/** For example `21:05` today, and `Sat 9 Jan, 21:05` on another day. */
export function formatShortTime(timestamp: number, now: number): string {
  return format(timestamp, isSameDay(timestamp, now) ? 'HH:mm' : 'EEE d MMM, HH:mm');
}

export function describePause(until: number | null, now: number): string {
  return until === null ? 'Paused' : `Paused until ${formatShortTime(until, now)}`;
}

export function describeOutcomeWithNode(run: Run): string {
  const outcome = describeRunOutcome(run);
  return run.peerName === null ? outcome : `${outcome} on ${run.peerName}`;
}

/** For example `Exit code 0 · Took 2.5 s`. A timeout has no exit code of its own. */
export function describeRunResult(run: Run): string {
  const { state, exitCode, durationMs } = run;
  const isCodeExplained =
    state === 'timed_out' || describeRunOutcome(run).includes(`code ${exitCode}`);
  return compact([
    exitCode !== null && !isCodeExplained && `Exit code ${exitCode}`,
    durationMs !== null && `Took ${formatDuration(durationMs)}`,
  ]).join(' · ');
}

function describeRunning(isCached: boolean): string {
  return isCached ? 'Running at the last update' : 'Running now';
}

/** Returns the fact that matters more than the outcome of `run`, if there is one. */
function describeCondition(job: Job, run: Run | null, isCached: boolean): string | null {
  if (job.status === 'failed')
    return isFailedState(run?.state) ? null : 'Its last completed run failed';
  const breach = job.slaBreaches.find(({ check }) => check === job.status);
  if (breach) return describeSlaBreach(breach);
  if (job.status === 'unknown') {
    return job.ownerPeerName
      ? `Its state on ${job.ownerPeerName} cannot be read`
      : 'Its state cannot be read';
  }
  return job.isRunning ? describeRunning(isCached) : null;
}

/** `run` is the failure behind a failed status, or the job's last run. */
export function describeJobHeadline(job: Job, run: Run | null, isCached = false): string {
  return (
    describeCondition(job, run, isCached) ?? (run ? describeOutcomeWithNode(run) : 'No runs yet')
  );
}

/** The headline, with the last run's time if the headline is about that run. */
export function describeJobState(job: Job, now: number, isCached = false): string {
  const { lastRun } = job;
  const endedAt = describeCondition(job, lastRun, isCached) === null && lastRun?.endedAt;
  return compact([
    describeJobHeadline(job, lastRun, isCached),
    endedAt && formatRelativeTime(endedAt, now),
  ]).join(' · ');
}

function describeDueTime(label: string, timestamp: number, now: number): string {
  const relativeTime = formatRelativeTime(timestamp, now);
  return relativeTime.startsWith('in ')
    ? `${label} ${relativeTime}`
    : `${label} due ${relativeTime}`;
}

/** The daemon reports no next run while a job is running. */
function predictNextRun(job: Job, now: number): number | null {
  const prediction = job.isRunning ? getPrediction(job) : null;
  return prediction && (listActiveFires(prediction, { after: now, limit: 1 })[0] ?? null);
}

export function describeNextRun(job: Job, now: number): string {
  if (!job.isEnabled) return 'Not scheduled';
  if (job.pause) return describePause(job.pause.until, now);
  if (job.retry?.nextAt) return describeDueTime('Retry', job.retry.nextAt, now);

  const nextRunAt = job.nextRunAt ?? predictNextRun(job, now);
  if (nextRunAt === null) return job.isRunning ? 'Next run not known yet' : 'No next run';
  const nextRun = describeDueTime('Next run', nextRunAt, now);
  return job.ownerPeerName === null ? nextRun : `${nextRun} on ${job.ownerPeerName}`;
}

/** The next run and the last duration. */
export function describeJobTiming(job: Job, now: number, isCached = false): string {
  const durationMs =
    job.lastRun?.durationMs ??
    job.recentRuns.findLast((run) => run.durationMs !== null)?.durationMs;
  const isRunningAgain = job.isRunning && job.status !== 'running' && job.status !== 'long';
  const nextRun = isRunningAgain ? describeRunning(isCached) : describeNextRun(job, now);
  return typeof durationMs === 'number'
    ? `${nextRun} · Last took ${formatDuration(durationMs)}`
    : nextRun;
}
