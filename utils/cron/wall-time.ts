import { format } from 'date-fns/format';

import { DAY_MS, MINUTE_MS } from '@/constants/time';

import type { CivilDate } from './types';
import { getZoneOffset, isZoneSupported, listZoneTransitions } from './zone-offsets';

// A wall time is a zone's clock reading, encoded as the epoch milliseconds of that reading in UTC.

export function getPhoneZone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isZoneSupported(timeZone) ? timeZone : 'UTC';
}

export function toWallTime(time: number, zone: string): number {
  return time + getZoneOffset(zone, time);
}

/** Like the daemon, shifts a skipped wall time by the jump and takes a repeated one's first pass. */
export function toInstant(wallTime: number, zone: string): number {
  const [transition] = listZoneTransitions(zone, wallTime - DAY_MS, wallTime + DAY_MS);
  if (!transition) return wallTime - getZoneOffset(zone, wallTime);
  const { time, offsetBefore, offsetAfter } = transition;
  const isBeforeChange = wallTime < time + Math.max(offsetBefore, offsetAfter);
  return wallTime - (isBeforeChange ? offsetBefore : offsetAfter);
}

export function getCivilDate(wallTime: number): CivilDate {
  const date = new Date(wallTime);
  const lastDay = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0));
  return {
    dayOfMonth: date.getUTCDate(),
    weekday: date.getUTCDay(),
    monthLength: lastDay.getUTCDate(),
  };
}

/** `pattern` is a date-fns pattern without a time of day. */
export function formatWallDate(wallTime: number, pattern = 'EEE d MMM yyyy'): string {
  const date = new Date(wallTime);
  return format(
    new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12),
    pattern,
  );
}

/** For example `09:30`, or `09:30:15` if the seconds are not zero. */
export function formatWallClock(wallTime: number): string {
  return new Date(wallTime).toISOString().slice(11, wallTime % MINUTE_MS === 0 ? 16 : 19);
}

/** For example `Fri 8 Jan 2027, 09:30`. */
export function formatZonedTime(time: number, zone: string): string {
  const wallTime = toWallTime(time, zone);
  return `${formatWallDate(wallTime)}, ${formatWallClock(wallTime)}`;
}
