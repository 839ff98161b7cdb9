import { maxBy } from 'es-toolkit';

import { SECOND_MS } from '@/constants/time';
import type { Job } from '@/types/job';
import type { Run } from '@/types/run';
import type { LaunchRecords, ManualStart, Trigger, TriggerKind } from '@/types/trigger';

import { describeExpression } from '../cron/describe';
import { formatDuration, formatExactTime } from '../format';
import { isSameRun } from '../runs/run-identity';
import { isFailedState } from '../runs/run-state';
import { START_GRACE_MS } from '../sla/deadlines';

const REPORTED_KINDS: readonly TriggerKind[] = ['schedule', 'manual', 'retry', 'dependency', 'api'];
/** The daemon's clock is known from a `Date` header in whole seconds. */
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;
/** The longest time from a request or a launch record to the start of its process. */
const MAX_LAUNCH_DELAY_MS = 15 * SECOND_MS;
/** An unloaded daemon starts a scheduled run within this time. */
const PROMPT_START_LAG_MS = SECOND_MS / 2;
/** A start this soon after a fire needs no other evidence. */
const USUAL_START_LAG_MS = 5 * SECOND_MS;

export const PHONE_SOURCE = 'Started from this phone.';

export interface TriggerEvidence {
  job: Job;
  run: Run;
  /** The job's listed runs, oldest first. Null if they are not loaded. So is `records`. */
  runs: readonly Run[] | null;
  records: LaunchRecords | null;
  manualStarts: readonly ManualStart[];
  /** Returns the latest fire at or before `time`: null for none, undefined if it is unknown. */
  findFire: (time: number) => number | null | undefined;
}

interface StartEvidence extends TriggerEvidence {
  startedAt: number;
  /** The start times of the job's other runs. */
  otherStarts: number[];
  /** The latest run that ended before this one started. */
  previousRun: Run | undefined;
}

/** A skipped or interrupted run has no start. Its end time stands at the instant it was due. */
export function getRunStart(run: Run): number | null {
  return run.startedAt ?? run.endedAt;
}

function createInference(kind: TriggerKind, source: string): Trigger {
  return { kind, isReported: false, source };
}

/** One cause starts one run, so it explains only the first start after it. */
function isFirstStartAfter(
  causeTime: number,
  evidence: StartEvidence,
  maxDelayMs: number,
): boolean {
  const { startedAt, otherStarts } = evidence;
  if (startedAt < causeTime || startedAt > causeTime + maxDelayMs) return false;
  return !otherStarts.some((start) => start >= causeTime && start < startedAt);
}

function isStartedByPhone(evidence: StartEvidence): boolean {
  const { job, run, manualStarts, startedAt, otherStarts, findFire } = evidence;
  if (run.peerName !== null || run.state === 'skipped') return false;

  const unclaimedStarts = new Set([startedAt, ...otherStarts].sort((a, b) => a - b));
  const getCappedLag = (start: number) =>
    Math.min(PROMPT_START_LAG_MS, start - (findFire(start) ?? 0));
  for (const { requestedAt, ...target } of manualStarts) {
    if (!('jobName' in target) || target.jobName !== job.name) continue;
    const starts = [...unclaimedStarts].filter(
      (start) =>
        start >= requestedAt - CLOCK_TOLERANCE_MS && start <= requestedAt + MAX_LAUNCH_DELAY_MS,
    );
    // Each request claims the earliest start that the schedule does not explain.
    unclaimedStarts.delete(maxBy(starts, getCappedLag) ?? NaN);
  }
  return !unclaimedStarts.has(startedAt);
}

function inferFromRecords(evidence: StartEvidence): Trigger | null {
  const { records, startedAt, findFire } = evidence;
  const isLaunchedAt = (time: number) => isFirstStartAfter(time, evidence, MAX_LAUNCH_DELAY_MS);

  const retry = records?.retries.find(({ launchedAt }) => isLaunchedAt(launchedAt));
  if (retry) {
    return createInference(
      'retry',
      `The scheduler launched retry ${retry.attempt} after a failure.`,
    );
  }
  if (records?.startupTimes.some(isLaunchedAt)) {
    return createInference('startup', 'The scheduler started up, and this job runs at @reboot.');
  }
  const isOnSchedule = startedAt - (findFire(startedAt) ?? 0) < PROMPT_START_LAG_MS;
  const isCatchingUp = records?.catchUps.some(({ openedAt, closedAt }) =>
    closedAt === null ? isLaunchedAt(openedAt) : startedAt >= openedAt && startedAt <= closedAt,
  );
  return isCatchingUp && !isOnSchedule
    ? createInference('catch_up', 'The scheduler was making up for times that it had missed.')
    : null;
}

function inferFromSchedule(evidence: StartEvidence): Trigger | null {
  const { run, startedAt, previousRun, findFire } = evidence;
  const fire = findFire(startedAt) ?? null;
  if (fire === null || !isFirstStartAfter(fire, evidence, START_GRACE_MS)) return null;

  const due = `It was due on ${formatExactTime(fire)}`;
  if (run.state === 'skipped') return createInference('schedule', `${due}, but was skipped.`);
  const source = `${due}, and started ${formatDuration(startedAt - fire)} later.`;
  const wasIdleAtFire = (previousRun?.endedAt ?? Infinity) < fire;
  return startedAt - fire <= USUAL_START_LAG_MS || wasIdleAtFire
    ? createInference('schedule', source)
    : createInference('unknown', `${source} That may be a slow start or a start by hand.`);
}

function inferByElimination(evidence: StartEvidence): Trigger {
  const { job, run, runs, records, startedAt, previousRun, findFire } = evidence;
  if (run.peerName !== null) {
    return createInference('unknown', `It ran on ${run.peerName}, which holds its records.`);
  }
  if (!runs || !records || findFire(startedAt) === undefined) {
    return createInference(
      'unknown',
      'The server’s records are needed to tell, and are not loaded.',
    );
  }
  if (job.cron === '@reboot' && !previousRun) {
    return createInference('startup', 'This is the first run of a job that runs at @reboot.');
  }
  if (isFailedState(previousRun?.state) && (records.retriesKnownSince ?? Infinity) > startedAt) {
    return (job.retry?.attempt ?? 0) > 1 && run.endedAt === job.lastRun?.endedAt
      ? createInference('retry', 'It followed a failure, and the scheduler is still retrying.')
      : createInference(
          'unknown',
          'It started off schedule after a failure. The server has no record that tells a retry from a start by hand.',
        );
  }
  return createInference(
    'manual_or_api',
    'It started off the current schedule, not as a retry, and not from this phone.',
  );
}

function collectStartEvidence(evidence: TriggerEvidence): StartEvidence | null {
  const { run, runs } = evidence;
  const startedAt = getRunStart(run);
  if (startedAt === null) return null;
  const otherRuns = (runs ?? []).filter(
    (other) => other.peerName === run.peerName && !isSameRun(other, run),
  );
  return {
    ...evidence,
    startedAt,
    otherStarts: otherRuns.flatMap((other) => getRunStart(other) ?? []),
    previousRun: otherRuns.findLast((other) => (other.endedAt ?? Infinity) <= startedAt),
  };
}

function describeReportedSource(job: Job, detail: string): string {
  if (detail === '' || detail !== job.cron) return detail;
  return `${describeExpression(job.resolvedCron)} (${job.timezone ?? 'server time'})`;
}

/** Returns the reported trigger, or else the one that the evidence supports. */
export function explainJobRun(evidence: TriggerEvidence): Trigger {
  const start = collectStartEvidence(evidence);
  const isFromPhone = start !== null && isStartedByPhone(start);
  const { reportedTrigger } = evidence.run;

  if (reportedTrigger) {
    const kind = REPORTED_KINDS.find((known) => known === reportedTrigger.kind) ?? 'unknown';
    const lines = [
      kind === 'unknown' && `The server calls it “${reportedTrigger.kind}”.`,
      isFromPhone && (kind === 'manual' || kind === 'api') && PHONE_SOURCE,
      describeReportedSource(evidence.job, reportedTrigger.detail),
    ];
    const source = lines.filter(Boolean).join('\n') || 'The server names no source.';
    return { kind, isReported: true, source };
  }
  if (!start) return createInference('unknown', 'The server gives this run’s start once it ends.');
  if (isFromPhone) return createInference('manual', PHONE_SOURCE);
  return inferFromRecords(start) ?? inferFromSchedule(start) ?? inferByElimination(start);
}
