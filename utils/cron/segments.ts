import QuickLRU from 'quick-lru';

import { DAY_MS } from '@/constants/time';

import { countTimesBefore, countValuesBelow, getTimeOfDay } from './times-of-day';
import type { CronSchedule } from './types';
import { getZoneOffset, listZoneTransitions } from './zone-offsets';

/** Consecutive fires of one local day that share a UTC offset. It is never empty. */
export interface FireSegment {
  /** The instant of local midnight under the segment's offset. */
  midnight: number;
  /** The half-open index range of the schedule's times of day. */
  startIndex: number;
  endIndex: number;
}

/** The times of day in `[start, end)` resolve with `offset`. All are milliseconds. */
interface DayPart {
  offset: number;
  start: number;
  end: number;
}

const dayPartsByZone = new QuickLRU<string, QuickLRU<number, DayPart[]>>({ maxSize: 64 });

/** Yields the wall-time midnight of each matching day in `[from, until]`. */
function* iterateMatchingDays(
  schedule: CronSchedule,
  from: number,
  until: number,
): Generator<number> {
  const firstYear = new Date(from).getUTCFullYear();
  if (Number.isNaN(firstYear)) return;
  for (const year of schedule.years.slice(countValuesBelow(schedule.years, firstYear))) {
    for (const month of schedule.months) {
      const monthStart = Date.UTC(year, month - 1);
      const monthLength = (Date.UTC(year, month) - monthStart) / DAY_MS;
      const firstWeekday = new Date(monthStart).getUTCDay();
      const firstIndex = Math.max(0, Math.ceil((from - monthStart) / DAY_MS));
      for (let index = firstIndex; index < monthLength; index++) {
        const dayStart = monthStart + index * DAY_MS;
        if (dayStart > until) return;
        const day = { dayOfMonth: index + 1, weekday: (firstWeekday + index) % 7, monthLength };
        if (schedule.matchesDayOfMonth(day) && schedule.matchesDayOfWeek(day)) yield dayStart;
      }
    }
  }
}

/**
 * Splits a local day where its offset changes. Skipped and repeated wall times keep the earlier
 * offset, so the former fire shifted by the jump, and the latter on their first pass only.
 */
function splitDay(zone: string, dayStart: number): DayPart[] {
  const [transition] = listZoneTransitions(zone, dayStart - DAY_MS, dayStart + 2 * DAY_MS);
  if (!transition) return [{ offset: getZoneOffset(zone, dayStart), start: 0, end: DAY_MS }];
  const { time, offsetBefore, offsetAfter } = transition;
  const boundary = time + Math.max(offsetBefore, offsetAfter) - dayStart;
  return [
    { offset: offsetBefore, start: 0, end: boundary },
    { offset: offsetAfter, start: boundary, end: DAY_MS },
  ];
}

/** Yields the fires in `(after, until]` in order. Requires `isZoneSupported(zone)`. */
export function* iterateSegments(
  schedule: CronSchedule,
  zone: string,
  after: number,
  until: number,
): Generator<FireSegment> {
  const partsByDay = dayPartsByZone.get(zone) ?? new QuickLRU({ maxSize: 64 });
  dayPartsByZone.set(zone, partsByDay);
  let previousFire = Math.floor(after);

  for (const dayStart of iterateMatchingDays(schedule, after - 2 * DAY_MS, until + DAY_MS)) {
    let parts = partsByDay.get(dayStart / DAY_MS);
    if (!parts) {
      parts = splitDay(zone, dayStart);
      partsByDay.set(dayStart / DAY_MS, parts);
    }
    for (const { offset, start, end } of parts) {
      const midnight = dayStart - offset;
      // This bound also drops the wall times that a shifted fire has overtaken.
      const startIndex = countTimesBefore(schedule, Math.max(start, previousFire + 1 - midnight));
      const partEndIndex = countTimesBefore(schedule, end);
      if (startIndex >= partEndIndex) continue;
      previousFire = midnight + getTimeOfDay(schedule, partEndIndex - 1);
      const endIndex = countTimesBefore(schedule, Math.min(end, Math.floor(until) + 1 - midnight));
      if (startIndex < endIndex) yield { midnight, startIndex, endIndex };
    }
  }
}
