import { DAY_MS } from '@/constants/time';

import { iterateSegments } from './segments';
import { getTimeOfDay } from './times-of-day';
import type { CronSchedule } from './types';
import { isZoneSupported } from './zone-offsets';

/** The last window covers 29 February, which can be eight years apart. */
const LOOKBACK_WINDOW_DAYS = [1, 8, 63, 367, 8 * 366];

/** Returns up to `limit` fires in `(after, until]`. Requires `isZoneSupported(zone)`. */
export function listFireTimes(
  schedule: CronSchedule,
  zone: string,
  { after, until = Infinity, limit }: { after: number; until?: number; limit: number },
): number[] {
  const times: number[] = [];
  for (const { midnight, startIndex, endIndex } of iterateSegments(schedule, zone, after, until)) {
    for (let index = startIndex; index < endIndex && times.length < limit; index++) {
      times.push(midnight + getTimeOfDay(schedule, index));
    }
    if (times.length >= limit) break;
  }
  return times;
}

/**
 * Returns up to `count` fires strictly after `after`. The result is empty for a zone that the
 * platform refuses: `isZoneSupported` tells that case from a schedule that never fires.
 */
export function nextFires(
  schedule: CronSchedule,
  zone: string,
  after: Date,
  count: number,
): Date[] {
  if (!isZoneSupported(zone)) return [];
  const times = listFireTimes(schedule, zone, { after: after.getTime(), limit: count });
  return times.map((time) => new Date(time));
}

/** Returns the latest fire at or before `time`. Requires `isZoneSupported(zone)`. */
export function findPreviousFire(
  schedule: CronSchedule,
  zone: string,
  time: number,
): number | null {
  for (const dayCount of LOOKBACK_WINDOW_DAYS) {
    const segment = [...iterateSegments(schedule, zone, time - dayCount * DAY_MS, time)].pop();
    if (segment) return segment.midnight + getTimeOfDay(schedule, segment.endIndex - 1);
  }
  return null;
}
