import { clamp } from 'es-toolkit';

import { MAX_POLL_SECONDS, MIN_POLL_SECONDS } from '@/constants/limits';

import { getBackoffDelayMs } from '../async/backoff';

const MIN_BACKOFF_CEILING_MS = 30_000;

export function clampPollSeconds(seconds: number): number {
  return clamp(Math.round(seconds), MIN_POLL_SECONDS, MAX_POLL_SECONDS);
}

/** The backoff starts below the interval, so that an outage is confirmed within seconds. */
export function getPollDelayMs(pollSeconds: number, failureCount: number): number {
  const intervalMs = clampPollSeconds(pollSeconds) * 1000;
  if (failureCount === 0) return intervalMs;
  return getBackoffDelayMs(failureCount, Math.max(intervalMs, MIN_BACKOFF_CEILING_MS));
}
