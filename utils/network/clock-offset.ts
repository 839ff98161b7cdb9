import { clamp } from 'es-toolkit';

import { SECOND_MS } from '@/constants/time';

/**
 * A `Date` header is truncated to seconds and was written between `sentAt` and `receivedAt`, so it
 * only bounds the offset. Moving `offsetMs` no further than those bounds keeps it from jittering.
 */
export function refineClockOffset(
  offsetMs: number,
  dateHeader: string | undefined,
  sentAt: number,
  receivedAt: number,
): number {
  const serverTime = Date.parse(dateHeader ?? '');
  if (Number.isNaN(serverTime)) return offsetMs;
  return clamp(offsetMs, serverTime - receivedAt, serverTime + SECOND_MS - sentAt);
}
