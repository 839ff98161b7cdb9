import { clamp } from 'es-toolkit';

import { MAX_POLL_SECONDS, MIN_POLL_SECONDS } from '@/constants/limits';

const INITIAL_BACKOFF_MS = 1000;
const MIN_BACKOFF_CEILING_MS = 30_000;

export function clampPollSeconds(seconds: number): number {
  return clamp(Math.round(seconds), MIN_POLL_SECONDS, MAX_POLL_SECONDS);
}

/** The backoff starts below the interval, so that an outage is confirmed within seconds. */
export function getPollDelayMs(pollSeconds: number, failureCount: number): number {
  const intervalMs = clampPollSeconds(pollSeconds) * 1000;
  if (failureCount === 0) return intervalMs;
  const ceilingMs = Math.max(intervalMs, MIN_BACKOFF_CEILING_MS);
  return Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), ceilingMs);
}
