import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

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

function countValuesBelow(sortedValues: readonly number[], limit: number): number {
  let count = 0;
  while ((sortedValues[count] ?? Infinity) < limit) count++;
  return count;
}

/** Counts the times of day before `timeOfDayMs`, which may lie outside the day. */
export function countTimesBefore(schedule: CronSchedule, timeOfDayMs: number): number {
  const { hours, minutes, seconds } = schedule;
  const hour = Math.floor(timeOfDayMs / HOUR_MS);
  const hourCount = countValuesBelow(hours, hour);
  if (hours[hourCount] !== hour) return hourCount * minutes.length * seconds.length;

  const minute = Math.floor((timeOfDayMs % HOUR_MS) / MINUTE_MS);
  const minuteCount = countValuesBelow(minutes, minute);
  const wholeMinuteTimeCount = (hourCount * minutes.length + minuteCount) * seconds.length;
  if (minutes[minuteCount] !== minute) return wholeMinuteTimeCount;

  return wholeMinuteTimeCount + countValuesBelow(seconds, (timeOfDayMs % MINUTE_MS) / SECOND_MS);
}
