import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import type { JobPaging, Suppression, QuietHours } from '@/types/paging';

import { skipQuietHours } from './quiet-hours';

/** The `mutedUntil` of a mute without an end. JSON cannot store Infinity. */
export const INDEFINITE_MUTE = Number.MAX_SAFE_INTEGER;

/** Gates and critical jobs use it, so they break through. */
export const NO_SUPPRESSION: Suppression = { mutedUntil: null, quietHours: null };

/** The longer mute applies, and the most specific quiet hours. */
export function combineSuppressions(
  phoneQuietHours: QuietHours,
  server: Suppression | undefined,
  job: JobPaging | undefined,
): Suppression {
  if (job?.isCritical) return NO_SUPPRESSION;
  return {
    mutedUntil: Math.max(server?.mutedUntil ?? 0, job?.mutedUntil ?? 0),
    quietHours: job?.quietHours ?? server?.quietHours ?? phoneQuietHours,
  };
}

export function isMuted({ mutedUntil }: Suppression, now: number): boolean {
  return mutedUntil !== null && mutedUntil > now;
}

/** The first time from `time` on at which a page is allowed, or Infinity. */
export function getReleaseTime({ mutedUntil, quietHours }: Suppression, time: number): number {
  if (mutedUntil === INDEFINITE_MUTE) return Infinity;
  return skipQuietHours(quietHours, Math.max(time, mutedUntil ?? 0));
}

/** For example `until 07:00` or `until Sat 9 Jan, 07:00`. */
export function formatUntil(endsAt: number, now: number): string {
  if (endsAt >= INDEFINITE_MUTE) return 'until you turn it off';
  return `until ${format(endsAt, isSameDay(endsAt, now) ? 'HH:mm' : 'EEE d MMM, HH:mm')}`;
}

/** For example `Muted until 07:00`. Null if there is no mute now. */
export function describeMute(suppression: Suppression, now: number): string | null {
  return isMuted(suppression, now)
    ? `Muted ${formatUntil(suppression.mutedUntil ?? now, now)}`
    : null;
}

/** For example `Quiet until 07:00`. Null outside quiet hours. */
export function describeQuietPeriod({ quietHours }: Suppression, now: number): string | null {
  const quietUntil = skipQuietHours(quietHours, now);
  return quietUntil > now ? `Quiet ${formatUntil(quietUntil, now)}` : null;
}
