import { once } from 'es-toolkit';

import { DAY_MS, SECOND_MS } from '@/constants/time';

import { simulateLog, simulateSamples } from './run-output';
import { type FailureScript, isInRange, type JobScript } from './scripts';
import { findNextFire, listPastFires } from '../model/fires';
import type { JobModel, RunRecord } from '../model/job';
import { getNoise, hashText } from '../model/noise';

const DEFAULT_DURATION_SPREAD = 0.15;
const SLOWDOWN_FACTOR = 3.4;
const START_LAG_MS = 6;
const STABLE_PERIOD_MS = 2 * DAY_MS;
const UPTIME_MS = 12 * DAY_MS;
const HUNG_RUN: FailureScript = { exitCode: 0, lines: [], durationShare: 0.6 };

function createSeed(script: JobScript, time: number): number {
  return hashText(script.name) ^ Math.floor(time / SECOND_MS);
}

export function createSkippedRun(time: number): RunRecord {
  return {
    startedAt: time,
    endedAt: time,
    outcome: 'skipped',
    exitCode: 0,
    trigger: 'schedule',
    getLog: () => [],
    getSamples: () => [],
  };
}

/** The log and the samples are computed when they are read. */
export function simulateRun(
  script: JobScript,
  origin: number,
  startedAt: number,
  failure = isInRange(script.outage, startedAt - origin) ? script.outage?.failure : undefined,
): RunRecord {
  const seed = createSeed(script, startedAt);
  const deviation =
    (script.durationSpread ?? DEFAULT_DURATION_SPREAD) * (2 * getNoise(seed, 0) - 1);
  const slowdown = isInRange(script.slowdown, startedAt - origin) ? SLOWDOWN_FACTOR : 1;
  const durationShare = (1 + deviation) * (failure?.durationShare ?? slowdown);
  const span = { seed, startedAt, durationMs: script.durationSeconds * SECOND_MS * durationShare };
  return {
    startedAt,
    endedAt: startedAt + span.durationMs,
    outcome: failure ? 'failure' : 'success',
    exitCode: failure?.exitCode ?? 0,
    trigger: 'schedule',
    getLog: once(() => simulateLog(script.log, span, failure)),
    getSamples: () => simulateSamples(script, span),
  };
}

function simulateFire(script: JobScript, origin: number, fire: number): RunRecord[] {
  const { flakiness, stall } = script;
  const startedAt = fire + START_LAG_MS;
  if (isInRange(script.pause, fire - origin)) return [createSkippedRun(startedAt)];
  if (stall?.isHung && findNextFire(script, fire) > origin + stall.from) {
    return [{ ...simulateRun(script, origin, startedAt, HUNG_RUN), endedAt: Infinity }];
  }

  const canFail = flakiness?.retryDelayMs !== undefined || fire < origin - STABLE_PERIOD_MS;
  if (!flakiness || !canFail || getNoise(createSeed(script, fire), -1) >= flakiness.rate) {
    return [simulateRun(script, origin, startedAt)];
  }
  const failedRun = simulateRun(script, origin, startedAt, flakiness.failure);
  if (flakiness.retryDelayMs === undefined) return [failedRun];

  const retryAt = failedRun.endedAt + flakiness.retryDelayMs;
  return [
    { ...failedRun, retryAt },
    { ...simulateRun(script, origin, retryAt), trigger: 'retry', triggerDetail: 'Attempt 1 of 3' },
  ];
}

/** Simulates only as many fires as are requested, and keeps them until the next fire. */
function createRunLister(script: JobScript, origin: number): JobModel['listRuns'] {
  if (script.cron === '@reboot') {
    return () => [{ ...simulateRun(script, origin, origin - UPTIME_MS), trigger: 'reboot' }];
  }
  let cache = { from: 0, to: 0, fireCount: 0, runs: [] as RunRecord[] };

  return (now, limit) => {
    const until = Math.min(now, origin + (script.stall?.from ?? Infinity));
    // The newest fire's run may be yet to start.
    const fireCount = limit + 1;
    if (until < cache.from || until >= cache.to || fireCount > cache.fireCount) {
      const fires = listPastFires(script, until, fireCount);
      const runs = fires.flatMap((fire) => simulateFire(script, origin, fire));
      cache = { from: until, to: findNextFire(script, until), fireCount, runs };
    }
    return cache.runs.filter((run) => run.startedAt <= now).slice(-limit);
  };
}

export function simulateJob(script: JobScript, origin: number): JobModel {
  const { pause, breach } = script;
  return {
    ...script,
    isMonitored: script.resources !== undefined,
    pause: pause
      ? { since: origin + pause.from, until: origin + pause.to, note: pause.note, by: 'dashboard' }
      : null,
    breach: breach ? { check: breach.check, since: origin + breach.from } : null,
    listRuns: createRunLister(script, origin),
  };
}
