import { MINUTE_MS } from '@/constants/time';
import type { Job } from '@/types/job';
import type { Run } from '@/types/run';
import type { ScheduleMatch } from '@/types/trigger';

import { getRunStart } from './job-trigger';
import { joinWords } from '../cron/describe-days';
import { findPreviousFire, listFireTimes } from '../cron/fires';
import { formatWallDate, getCivilDate, toInstant } from '../cron/wall-time';
import { describeRunOutcome } from '../runs/run-outcome';
import { isFailedState } from '../runs/run-state';
import type { Prediction } from '../schedule/prediction';
import { START_GRACE_MS } from '../sla/deadlines';

export interface MissedRunEvidence {
  job: Job;
  /** For the start of the minute in question. */
  match: ScheduleMatch;
  /** The listed runs and the running one, oldest first. Null if they are not loaded. */
  runs: readonly Run[] | null;
  now: number;
  /** The time of the latest successful poll. */
  observedAt: number;
}

export interface MissedRunAnswer {
  tone: 'success' | 'info' | 'warning';
  title: string;
  message: string;
  /** The run that the answer refers to. */
  run?: Run;
}

export function matchSchedule({ schedule, zone }: Prediction, wallTime: number): ScheduleMatch {
  const time = toInstant(wallTime, zone);
  const date = new Date(wallTime);
  const day = getCivilDate(wallTime);
  const excludedValues = [
    !schedule.minutes.includes(date.getUTCMinutes()) && `minute ${date.getUTCMinutes()}`,
    !schedule.hours.includes(date.getUTCHours()) && `hour ${date.getUTCHours()}`,
    !schedule.matchesDayOfMonth(day) && `day ${day.dayOfMonth}`,
    !schedule.months.includes(date.getUTCMonth() + 1) && formatWallDate(wallTime, 'MMMM'),
    !schedule.matchesDayOfWeek(day) && formatWallDate(wallTime, 'EEEE'),
    !schedule.years.includes(date.getUTCFullYear()) && String(date.getUTCFullYear()),
  ];
  return {
    time,
    previousFire: findPreviousFire(schedule, zone, time),
    nextFire: listFireTimes(schedule, zone, { after: time, limit: 1 })[0] ?? null,
    excludedValues: excludedValues.filter((value) => value !== false),
  };
}

/** Returns the nearest fires outside the minute that starts at `time`. */
export function findAdjacentFires({ schedule, zone }: Prediction, time: number) {
  return {
    before: findPreviousFire(schedule, zone, time - 1),
    after: listFireTimes(schedule, zone, { after: time + MINUTE_MS - 1, limit: 1 })[0] ?? null,
  };
}

function createAnswer(tone: MissedRunAnswer['tone'], title: string, message: string, run?: Run) {
  return { tone, title, message, run };
}

function findRunBetween(runs: readonly Run[] | null, start: number, end: number): Run | undefined {
  return runs?.find((run) => (getRunStart(run) ?? 0) >= start && (getRunStart(run) ?? 0) < end);
}

function explainUpcomingFire(job: Job, fire: number): MissedRunAnswer {
  if (job.pause && (job.pause.until ?? Infinity) > fire) {
    return createAnswer(
      'warning',
      'It will be skipped',
      'It is scheduled then, but the job is paused.',
    );
  }
  return createAnswer(
    'info',
    'It is not overdue',
    'It is scheduled then, and still has time to start.',
  );
}

function explainMissedFire(evidence: MissedRunEvidence, fire: number): MissedRunAnswer {
  const { job, runs, observedAt } = evidence;
  if (job.ownerPeerName !== null) {
    const message = `It was scheduled then. ${job.ownerPeerName} runs this job and holds its history.`;
    return createAnswer('info', 'Another node runs it', message);
  }
  if (!runs || observedAt < fire + START_GRACE_MS) {
    return createAnswer(
      'info',
      'It was scheduled then',
      'The server’s runs from that time are not loaded yet.',
    );
  }
  const earlierRuns = runs.filter((run) => (getRunStart(run) ?? Infinity) < fire);
  const busyRun = earlierRuns.findLast((run) => (run.endedAt ?? Infinity) > fire);
  if (busyRun) {
    const message = 'The scheduler skips a time if the job may not overlap itself.';
    return createAnswer('warning', 'An earlier run was still going', message, busyRun);
  }
  const hasUndatedRun = runs.some((run) => getRunStart(run) === null);
  if (hasUndatedRun && fire > (job.lastRun?.endedAt ?? 0)) {
    const message = 'The server does not say when the current run began. It may cover that time.';
    return createAnswer('info', 'It is running now', message);
  }
  const previousRun = earlierRuns.at(-1);
  if (!previousRun) {
    const message = 'It was scheduled then, but the server lists no run that old.';
    return createAnswer('info', 'The history does not reach back', message);
  }
  const causes = isFailedState(previousRun.state)
    ? 'The scheduler may have been down, or the job may be set to wait after a failure.'
    : 'The scheduler may have been down, or the job’s settings were different then.';
  return createAnswer('warning', 'It was due, but nothing started', causes);
}

/** Explains what happened to the job in the minute that starts at `match.time`. */
export function explainMissedRun(evidence: MissedRunEvidence): MissedRunAnswer {
  const { job, match, runs, now } = evidence;
  const { time, previousFire, nextFire, excludedValues } = match;
  const fire = [previousFire, nextFire].find((candidate) => {
    return candidate !== null && candidate >= time && candidate < time + MINUTE_MS;
  });

  const run = findRunBetween(runs, time, (fire ?? time) + START_GRACE_MS);
  if (run?.state === 'skipped') {
    const message = run.reason === 'paused' ? 'The job was paused then.' : describeRunOutcome(run);
    return createAnswer('warning', 'It was skipped', message);
  }
  if (run) {
    const tone = isFailedState(run.state) ? 'warning' : 'success';
    return createAnswer(tone, 'It did run', describeRunOutcome(run), run);
  }
  if (!fire) {
    const message =
      excludedValues.length > 0
        ? `The schedule leaves out ${joinWords(excludedValues)}.`
        : 'The clocks changed that day, and this time was dropped.';
    return createAnswer('info', 'It is not scheduled then', message);
  }
  if (!job.isEnabled && fire > (job.lastRun?.endedAt ?? 0)) {
    return createAnswer(
      'warning',
      'The job is disabled',
      'The server’s configuration turns it off.',
    );
  }
  return fire + START_GRACE_MS > now
    ? explainUpcomingFire(job, fire)
    : explainMissedFire(evidence, fire);
}
