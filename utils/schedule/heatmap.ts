import { orderBy, range, sumBy } from 'es-toolkit';

import { HOUR_MS } from '@/constants/time';
import type { Job } from '@/types/job';
import type { JobActivity } from '@/types/schedule';

import { countFires } from './fire-counts';
import { groupBySchedule, type ScheduleGroup } from './prediction';
import {
  createWeekGrid,
  getCellRange,
  getHourIndex,
  HOURS_PER_WEEK,
  orderByCell,
  type WeekGrid,
} from './week-grid';

interface CellJob {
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
        const count = (countFires([group], [start, end])[0] ?? 0) / group.jobs.length;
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
