import { minBy, orderBy, range, sumBy } from 'es-toolkit';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { Job } from '@/types/job';
import type { JobActivity } from '@/types/schedule';

import {
  groupBySchedule,
  iterateActiveSegments,
  type Prediction,
  type ScheduleGroup,
} from './prediction';
import {
  createWeekGrid,
  getCellRange,
  getCellWeekday,
  getHourIndex,
  HOURS_PER_DAY,
  HOURS_PER_WEEK,
  type WeekGrid,
} from './week-grid';
import { countTimesBefore, getTimeOfDay } from '../cron/times-of-day';

export interface CellJob {
  jobName: string;
  count: number;
}

export interface Heatmap {
  grid: WeekGrid;
  /** By cell. */
  counts: number[];
  /** Returns the cell's jobs, most frequent first. */
  listCellJobs(cell: number): CellJob[];
}

export interface ScheduledHeatmap extends Heatmap {
  groups: ScheduleGroup[];
  unpredictableJobs: Job[];
}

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
  return counts;
}

function countFires(groups: ScheduleGroup[], boundaries: number[]): number[] {
  const counts = boundaries.slice(1).fill(0);
  for (const { prediction, jobs } of groups) addFires(counts, boundaries, prediction, jobs.length);
  return counts;
}

function orderByCell(grid: WeekGrid, hourCounts: number[]): number[] {
  return range(HOURS_PER_WEEK).map((cell) => hourCounts[getHourIndex(grid, cell)] ?? 0);
}

function sortCellJobs(cellJobs: CellJob[]): CellJob[] {
  const activeJobs = cellJobs.filter(({ count }) => count > 0);
  return orderBy(activeJobs, ['count', 'jobName'], ['desc', 'asc']);
}

/** Counts the fires of the coming week, by hour of the week in `zone`. */
export function buildScheduledHeatmap(
  jobs: Iterable<Job>,
  zone: string,
  now: number,
): ScheduledHeatmap {
  const grid = createWeekGrid(zone, now, 'next');
  const { groups, unpredictableJobs } = groupBySchedule(jobs);

  function listCellJobs(cell: number): CellJob[] {
    const { start, end } = getCellRange(grid, cell);
    return sortCellJobs(
      groups.flatMap((group) => {
        const [count = 0] = addFires([0], [start, end], group.prediction, 1);
        return group.jobs.map((job) => ({ jobName: job.name, count }));
      }),
    );
  }

  const counts = orderByCell(grid, countFires(groups, grid.boundaries));
  return { grid, counts, listCellJobs, groups, unpredictableJobs };
}

/** Counts the runs, or only the failures, of the past week. */
export function buildActivityHeatmap(
  activity: readonly JobActivity[],
  { zone, now, isFailuresOnly }: { zone: string; now: number; isFailuresOnly: boolean },
): Heatmap {
  const grid = createWeekGrid(zone, now, 'past');
  const { boundaries } = grid;
  const jobCountsByHour = range(HOURS_PER_WEEK).map(() => new Map<string, number>());

  for (const { jobName, runs } of activity) {
    for (const { time, isFailure } of runs) {
      if (isFailuresOnly && !isFailure) continue;
      // DST moves a boundary by at most two hours, so the search starts just before the estimate.
      let index = Math.max(-1, Math.floor((time - (boundaries[0] ?? 0)) / HOUR_MS) - 2);
      while ((boundaries[index + 1] ?? Infinity) <= time) index++;
      const jobCounts = jobCountsByHour[index];
      jobCounts?.set(jobName, (jobCounts.get(jobName) ?? 0) + 1);
    }
  }

  function listCellJobs(cell: number): CellJob[] {
    const jobCounts = jobCountsByHour[getHourIndex(grid, cell)] ?? [];
    return sortCellJobs([...jobCounts].map(([jobName, count]) => ({ jobName, count })));
  }

  const hourCounts = jobCountsByHour.map((jobCounts) =>
    sumBy([...jobCounts], ([, count]) => count),
  );
  return { grid, counts: orderByCell(grid, hourCounts), listCellJobs };
}

/** Returns the candidate with the lowest count and, among those, the least load around it. */
function findQuietestIndex(cyclicCounts: number[], candidates: number[]): number {
  const { length } = cyclicCounts;
  const getCount = (index: number) => cyclicCounts[(index + length) % length] ?? 0;
  const lowestCount = Math.min(...candidates.map(getCount));
  const distances = range(1, HOURS_PER_DAY);
  const getNearbyLoad = (index: number) =>
    sumBy(
      distances,
      (distance) => (getCount(index - distance) + getCount(index + distance)) / distance ** 2,
    );
  return (
    minBy(
      candidates.filter((index) => getCount(index) === lowestCount),
      getNearbyLoad,
    ) ?? 0
  );
}

/** Suggests the emptiest minute of the emptiest hour, with a weekly expression for it. */
export function findQuietestSlot({ grid, counts, groups }: ScheduledHeatmap) {
  // An hour that DST shortens or lengthens says nothing about a usual week.
  const wholeHourCells = range(HOURS_PER_WEEK).filter((candidate) => {
    const { start, end } = getCellRange(grid, candidate);
    return end - start === HOUR_MS;
  });
  const cell = findQuietestIndex(counts, wholeHourCells);
  const { start, end } = getCellRange(grid, cell);
  const minute = findQuietestIndex(countFires(groups, range(start, end + 1, MINUTE_MS)), range(60));
  return {
    cell,
    minute,
    expression: `${minute} ${cell % HOURS_PER_DAY} * * ${getCellWeekday(cell)}`,
  };
}
