import { SECOND_MS } from '@/constants/time';

/** One second after the first failure, doubled after each further one, up to `maxDelayMs`. */
export function getBackoffDelayMs(failureCount: number, maxDelayMs: number): number {
  return Math.min(SECOND_MS * 2 ** (failureCount - 1), maxDelayMs);
}
