import { minBy, range, sumBy, zipWith } from 'es-toolkit';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';

import { countFires, countPausedFires } from './fire-counts';
import type { ScheduledHeatmap } from './heatmap';
import {
  getCellRange,
  getCellWeekday,
  HOURS_PER_DAY,
  HOURS_PER_WEEK,
  orderByCell,
} from './week-grid';

/** Returns the candidate with the lowest count and, among those, the least load around it. */
function findQuietestIndex(cyclicCounts: number[], candidates: number[]): number {
  const { length } = cyclicCounts;
  const getCount = (index: number) => cyclicCounts[(index + length) % length] ?? 0;
  const lowestCount = Math.min(...candidates.map(getCount));
  const distances = range(1, length / 2);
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

function addCounts(first: number[], second: number[]): number[] {
  return zipWith(first, second, (a, b) => a + b);
}

/**
 * Suggests the emptiest minute of the emptiest hour, with a weekly expression for it. Paused jobs
 * count, because a pause ends.
 */
export function findQuietestSlot({ grid, groups, counts: activeCounts }: ScheduledHeatmap) {
  const counts = addCounts(
    activeCounts,
    orderByCell(grid, countPausedFires(groups, grid.boundaries)),
  );
  // An hour that DST shortens or lengthens says nothing about a usual week.
  const wholeHourCells = range(HOURS_PER_WEEK).filter((candidate) => {
    const { start, end } = getCellRange(grid, candidate);
    return end - start === HOUR_MS;
  });
  const cell = findQuietestIndex(counts, wholeHourCells);
  const { start, end } = getCellRange(grid, cell);
  const minutes = range(start, end + 1, MINUTE_MS);
  const minuteCounts = addCounts(countFires(groups, minutes), countPausedFires(groups, minutes));
  const minute = findQuietestIndex(minuteCounts, range(60));
  return {
    cell,
    minute,
    expression: `${minute} ${cell % HOURS_PER_DAY} * * ${getCellWeekday(cell)}`,
  };
}
