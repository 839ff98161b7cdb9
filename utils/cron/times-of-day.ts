import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import type { CronSchedule } from './types';

// A schedule has up to 86,400 times of day. These functions index that sorted list arithmetically,
// without building it.

/** Returns the schedule's time of day at `index`, in milliseconds since midnight. */
export function getTimeOfDay({ hours, minutes, seconds }: CronSchedule, index: number): number {
  const minuteIndex = Math.floor(index / seconds.length);
  const hour = hours[Math.floor(minuteIndex / minutes.length)] ?? NaN;
  const minute = minutes[minuteIndex % minutes.length] ?? NaN;
  const second = seconds[index % seconds.length] ?? NaN;
  return hour * HOUR_MS + minute * MINUTE_MS + second * SECOND_MS;
}

export function countValuesBelow(sortedValues: readonly number[], limit: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sortedValues[middle] ?? limit) < limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Counts the times of day before `timeOfDayMs`, which may lie outside the day. */
export function countTimesBefore(schedule: CronSchedule, timeOfDayMs: number): number {
  const { hours, minutes, seconds } = schedule;
  if (timeOfDayMs <= 0) return 0;
  if (timeOfDayMs >= DAY_MS) return hours.length * minutes.length * seconds.length;

  const hour = Math.floor(timeOfDayMs / HOUR_MS);
  const hourCount = countValuesBelow(hours, hour);
  if (hours[hourCount] !== hour) return hourCount * minutes.length * seconds.length;

  const minute = Math.floor(timeOfDayMs / MINUTE_MS) - hour * 60;
  const minuteCount = countValuesBelow(minutes, minute);
  const wholeMinuteTimeCount = (hourCount * minutes.length + minuteCount) * seconds.length;
  if (minutes[minuteCount] !== minute) return wholeMinuteTimeCount;

  const second = timeOfDayMs / SECOND_MS - (hour * 60 + minute) * 60;
  return wholeMinuteTimeCount + countValuesBelow(seconds, second);
}
