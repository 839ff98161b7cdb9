import { sum, zipWith } from 'es-toolkit';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';

import type { CronSchedule } from '../cron';
import { iterateActiveSegments, type ScheduleGroup } from './prediction';
import type { FireSegment } from '../cron/segments';
import { countTimesBefore, getTimeOfDay } from '../cron/times-of-day';

const BIN_SIZES_MS = [HOUR_MS, 15 * MINUTE_MS];

/** A segment's non-empty bins, numbered from the bin of its midnight, and their fire counts. */
interface Histogram {
  bins: number[];
  counts: number[];
}

/** `phaseMs` is how far into its bin midnight falls. The cost is per bin, not per fire. */
function buildHistogram(
  schedule: CronSchedule,
  segment: FireSegment,
  phaseMs: number,
  binMs: number,
): Histogram {
  const histogram: Histogram = { bins: [], counts: [] };
  let index = segment.startIndex;
  while (index < segment.endIndex) {
    const bin = Math.floor((phaseMs + getTimeOfDay(schedule, index)) / binMs);
    const binEndIndex = countTimesBefore(schedule, (bin + 1) * binMs - phaseMs);
    histogram.bins.push(bin);
    histogram.counts.push(Math.min(segment.endIndex, binEndIndex) - index);
    index = binEndIndex;
  }
  return histogram;
}

function addHistogram(
  totals: number[],
  { bins, counts }: Histogram,
  firstBin: number,
  weight: number,
): void {
  for (let index = 0; index < bins.length; index++) {
    const bin = firstBin + (bins[index] ?? 0);
    totals[bin] = (totals[bin] ?? 0) + (counts[index] ?? 0) * weight;
  }
}

function countFiresPerBin(
  groups: ScheduleGroup[],
  start: number,
  end: number,
  binMs: number,
): number[] {
  const totals = Array<number>((end - start) / binMs).fill(0);
  // A schedule has the same histogram on most days and in most zones.
  const histogramsBySchedule = new Map<CronSchedule, Map<string, Histogram>>();

  for (const { prediction, jobs } of groups) {
    const { schedule } = prediction;
    const histograms = histogramsBySchedule.get(schedule) ?? new Map<string, Histogram>();
    histogramsBySchedule.set(schedule, histograms);
    for (const segment of iterateActiveSegments(prediction, start - 1, end - 1)) {
      const firstBin = Math.floor((segment.midnight - start) / binMs);
      const phaseMs = segment.midnight - start - firstBin * binMs;
      const key = `${phaseMs} ${segment.startIndex} ${segment.endIndex}`;
      const histogram = histograms.get(key) ?? buildHistogram(schedule, segment, phaseMs, binMs);
      histograms.set(key, histogram);
      addHistogram(totals, histogram, firstBin, jobs.length);
    }
  }
  return totals;
}

/** Counts the groups' fires between each two consecutive `boundaries`, which are whole minutes. */
export function countFires(groups: ScheduleGroup[], boundaries: number[]): number[] {
  const start = Math.min(...boundaries);
  const fitsBoundaries = (sizeMs: number) =>
    boundaries.every((time) => (time - start) % sizeMs === 0);
  const binMs = BIN_SIZES_MS.find(fitsBoundaries) ?? MINUTE_MS;
  const totals = countFiresPerBin(groups, start, Math.max(...boundaries), binMs);
  const bins = boundaries.map((time) => (time - start) / binMs);
  return bins.slice(1).map((endBin, index) => sum(totals.slice(bins[index], endBin)));
}

/** Counts the fires that pauses skip, for the same intervals as `countFires`. */
export function countPausedFires(groups: ScheduleGroup[], boundaries: number[]): number[] {
  const pausedGroups = groups.filter(({ prediction }) => prediction.activeFrom > 0);
  const resumedGroups = pausedGroups.map(({ prediction, jobs }) => ({
    prediction: { ...prediction, activeFrom: 0 },
    jobs,
  }));
  return zipWith(
    countFires(resumedGroups, boundaries),
    countFires(pausedGroups, boundaries),
    (allCount, activeCount) => allCount - activeCount,
  );
}
