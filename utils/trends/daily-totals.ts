import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { groupBy, partition, sortBy } from 'es-toolkit';

import { DAY_MS } from '@/constants/time';
import type { RunSummary } from '@/types/run';
import type { DayTotals, FinishedRun, JobTotals, RunBatch, TimeRange } from '@/types/trend';

import { addDuration } from './duration-histogram';
import { createSingleRunBatch } from './run-batches';
import { isFailedState } from '../runs/run-state';

export const TOTALS_RETENTION_MS = 31 * DAY_MS;
export const MAX_RANGE_COUNT = 32;

export const EMPTY_TOTALS: JobTotals = { days: [], countedRanges: [], closedUntil: 0 };

export function getDayStart(timestamp: number): number {
  return startOfDay(timestamp).getTime();
}

/** Matches the nearest midnight, so that a day recorded in another time zone is still found. */
export function findDay(days: DayTotals[], startAt: number): DayTotals | undefined {
  return days.find((day) => Math.round((day.startAt - startAt) / DAY_MS) === 0);
}

export function isRangeCounted(countedRanges: TimeRange[], [from, to]: TimeRange): boolean {
  return countedRanges.some(([countedFrom, countedTo]) => countedFrom <= from && to <= countedTo);
}

function addRange(ranges: TimeRange[], [from, to]: TimeRange): TimeRange[] {
  const [overlapping, disjoint] = partition(ranges, ([start, end]) => start <= to && from <= end);
  const bounds = [from, to, ...overlapping.flat()];
  const mergedRange: TimeRange = [Math.min(...bounds), Math.max(...bounds)];
  return sortBy([...disjoint, mergedRange], [([start]) => start]);
}

function createDay(startAt: number): DayTotals {
  return {
    startAt,
    succeededCount: 0,
    failedCount: 0,
    durations: [],
    worstMs: null,
    isComplete: false,
  };
}

function addRun(day: DayTotals, { state, durationMs }: RunSummary): DayTotals {
  const countKey = state === 'succeeded' ? 'succeededCount' : 'failedCount';
  const countedDay = { ...day, [countKey]: day[countKey] + 1 };
  if (durationMs === null) return countedDay;
  return {
    ...countedDay,
    durations: addDuration(day.durations, durationMs),
    worstMs: Math.max(day.worstMs ?? 0, durationMs),
  };
}

function isLargerDay(candidate: DayTotals, day: DayTotals): boolean {
  const addedCounts = [
    candidate.succeededCount - day.succeededCount,
    candidate.failedCount - day.failedCount,
  ];
  const hasSameWorstRun = (candidate.worstMs ?? 0) >= (day.worstMs ?? 0);
  return hasSameWorstRun && Math.min(...addedCounts) >= 0 && Math.max(...addedCounts) > 0;
}

/** After a change of time zone, a recount could include runs that a neighboring day has counted. */
function canRecountDays({ days }: JobTotals): boolean {
  return days.every(({ startAt }) => getDayStart(startAt) === startAt);
}

function addRunsToDays(totals: JobTotals, runs: FinishedRun[]): DayTotals[] {
  const isNewRun = ({ endedAt }: FinishedRun) =>
    endedAt > totals.closedUntil && !isRangeCounted(totals.countedRanges, [endedAt, endedAt]);
  const canRecount = canRecountDays(totals);
  const days = new Map(totals.days.map((day) => [day.startAt, day]));

  for (const [key, dayRuns] of Object.entries(groupBy(runs, (run) => getDayStart(run.endedAt)))) {
    const storedDay = findDay(totals.days, Number(key)) ?? createDay(Number(key));
    const extendedDay = dayRuns.filter(isNewRun).reduce(addRun, storedDay);
    // The daemon can record a run late, inside a counted range. Only a recount finds it.
    const recountedDay = dayRuns.reduce(addRun, {
      ...createDay(storedDay.startAt),
      isComplete: storedDay.isComplete,
    });
    const day = canRecount && isLargerDay(recountedDay, extendedDay) ? recountedDay : extendedDay;
    if (day.succeededCount + day.failedCount > 0) days.set(day.startAt, day);
  }
  return sortBy([...days.values()], ['startAt']);
}

function markCompleteDay(day: DayTotals, countedRanges: TimeRange[]): DayTotals {
  if (day.isComplete) return day;
  const dayRange: TimeRange = [day.startAt, addDays(day.startAt, 1).getTime()];
  return isRangeCounted(countedRanges, dayRange) ? { ...day, isComplete: true } : day;
}

/**
 * Counts the runs of `batch` that are not counted yet. Batches may repeat, overlap and arrive in
 * any order: no run is counted twice, and no day loses a run.
 */
export function mergeBatch(totals: JobTotals, batch: RunBatch): JobTotals {
  const [from, to] = batch.range;
  const hasOverlap = totals.countedRanges.some(([start, end]) => start <= to && from < end);
  if (batch.untimedRuns.length > 0 && (hasOverlap || from < totals.closedUntil)) {
    // It is unknown which of the untimed runs are counted, so all of them are left out.
    return batch.runs.map(createSingleRunBatch).reduce(mergeBatch, totals);
  }

  const runs = [...batch.runs, ...batch.untimedRuns.map((run) => ({ ...run, endedAt: to }))].filter(
    ({ state }) => state === 'succeeded' || isFailedState(state),
  );
  const openRange: TimeRange = [
    Math.max(from, totals.closedUntil),
    Math.max(to, totals.closedUntil),
  ];
  const ranges = addRange(totals.countedRanges, openRange);
  // A day before `closedUntil` can be completed only by a recount from this batch.
  const provenRanges = canRecountDays(totals) ? [...ranges, batch.range] : ranges;
  const discardedRange = ranges.at(-MAX_RANGE_COUNT - 1);
  return {
    days: addRunsToDays(totals, runs).map((day) => markCompleteDay(day, provenRanges)),
    countedRanges: ranges.slice(-MAX_RANGE_COUNT),
    closedUntil: discardedRange?.[1] ?? totals.closedUntil,
  };
}

export function removeExpiredDays(totals: JobTotals, now: number): JobTotals {
  return { ...totals, days: totals.days.filter((day) => now - day.startAt <= TOTALS_RETENTION_MS) };
}
