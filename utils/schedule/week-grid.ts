import { range } from 'es-toolkit';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';

import { WEEKDAY_NAMES } from '../cron/describe-days';
import { formatWallClock, toInstant, toWallTime } from '../cron/wall-time';

export const HOURS_PER_DAY = 24;
export const HOURS_PER_WEEK = 7 * HOURS_PER_DAY;

/** The Unix epoch was on a Thursday. */
const EPOCH_CELL = 3 * HOURS_PER_DAY;

/** 168 consecutive clock hours of one zone. A cell is an hour of the week, from Monday 00:00. */
export interface WeekGrid {
  /** The instant at which each hour starts, and then the end of the last one. */
  boundaries: number[];
  /** The wall time of the first hour. */
  wallStart: number;
}

/** The week starts (`next`) or ends (`past`) with the current hour. */
export function createWeekGrid(zone: string, now: number, direction: 'next' | 'past'): WeekGrid {
  const currentHour = Math.floor(toWallTime(now, zone) / HOUR_MS);
  const wallStart =
    (direction === 'next' ? currentHour : currentHour + 1 - HOURS_PER_WEEK) * HOUR_MS;
  const instants = range(HOURS_PER_WEEK + 1).map((index) =>
    toInstant(wallStart + index * HOUR_MS, zone),
  );
  // An hour that DST skips resolves to a later instant, and must end up empty.
  const boundaries = instants.map((instant, index) =>
    Math.min(instant, instants[index + 1] ?? instant),
  );
  return { boundaries, wallStart };
}

export function wrapCell(cell: number): number {
  return ((cell % HOURS_PER_WEEK) + HOURS_PER_WEEK) % HOURS_PER_WEEK;
}

/** Returns the cell's position among the grid's hours. */
export function getHourIndex({ wallStart }: WeekGrid, cell: number): number {
  return wrapCell(cell - EPOCH_CELL - wallStart / HOUR_MS);
}

export function orderByCell(grid: WeekGrid, hourCounts: number[]): number[] {
  return range(HOURS_PER_WEEK).map((cell) => hourCounts[getHourIndex(grid, cell)] ?? 0);
}

export function getCellRange(grid: WeekGrid, cell: number) {
  const index = getHourIndex(grid, cell);
  const [start = 0, end = 0] = grid.boundaries.slice(index, index + 2);
  return { start, end, wallStart: grid.wallStart + index * HOUR_MS };
}

/** 0 is Sunday. */
export function getCellWeekday(cell: number): number {
  return (Math.floor(cell / HOURS_PER_DAY) + 1) % 7;
}

/** For example `Monday 09:00`. */
export function formatCell(cell: number, minute = 0): string {
  return `${WEEKDAY_NAMES[getCellWeekday(cell)]} ${formatWallClock(cell * HOUR_MS + minute * MINUTE_MS)}`;
}
