import { iterateActiveSegments, type Prediction, type ScheduleGroup } from './prediction';
import { countTimesBefore, getTimeOfDay } from '../cron/times-of-day';

/** Adds `weight` for each fire to the count of its interval. The cost is per interval, not per fire. */
function addFires(counts: number[], boundaries: number[], prediction: Prediction, weight: number) {
  const { schedule } = prediction;
  const after = (boundaries[0] ?? 0) - 1;
  const until = (boundaries[counts.length] ?? 0) - 1;
  let interval = 0;
  for (const { midnight, startIndex, endIndex } of iterateActiveSegments(
    prediction,
    after,
    until,
  )) {
    for (let index = startIndex; index < endIndex;) {
      const fire = midnight + getTimeOfDay(schedule, index);
      while ((boundaries[interval + 1] ?? Infinity) <= fire) interval++;
      const intervalEnd = boundaries[interval + 1] ?? 0;
      const nextIndex = Math.min(endIndex, countTimesBefore(schedule, intervalEnd - midnight));
      counts[interval] = (counts[interval] ?? 0) + (nextIndex - index) * weight;
      index = nextIndex;
    }
  }
}

/** Counts the groups' fires between each two consecutive `boundaries`. */
export function countFires(groups: ScheduleGroup[], boundaries: number[]): number[] {
  const counts = boundaries.slice(1).fill(0);
  for (const { prediction, jobs } of groups) addFires(counts, boundaries, prediction, jobs.length);
  return counts;
}

/** Returns the fires that pauses skip, for the same intervals as `countFires`. */
export function countPausedFires(groups: ScheduleGroup[], boundaries: number[]): number[] {
  const counts = boundaries.slice(1).fill(0);
  for (const { prediction, jobs } of groups) {
    if (prediction.activeFrom === 0) continue;
    addFires(counts, boundaries, { ...prediction, activeFrom: 0 }, jobs.length);
    addFires(counts, boundaries, prediction, -jobs.length);
  }
  return counts;
}
