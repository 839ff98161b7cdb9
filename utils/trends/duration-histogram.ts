import { minBy, round, sortBy, sumBy, zip } from 'es-toolkit';

import type { DurationBin } from '@/types/trend';

export const MAX_BIN_COUNT = 8;

/** Adds one run. Above the limit, the two bins that differ least become one. */
export function addDuration(bins: DurationBin[], durationMs: number): DurationBin[] {
  const newBin: DurationBin = [round(durationMs, 1), 1];
  const sortedBins = [...bins, newBin].sort(([first], [second]) => first - second);
  if (sortedBins.length <= MAX_BIN_COUNT) return sortedBins;

  // The weight keeps a crowded bin narrow, which keeps the median accurate.
  const closestPair = minBy(
    zip(sortedBins.slice(0, -1), sortedBins.slice(1)),
    ([[shortMs, shortCount], [longMs, longCount]]) =>
      Math.log((longMs + 1) / (shortMs + 1)) * Math.min(shortCount, longCount),
  );
  if (!closestPair) return sortedBins;

  const runCount = sumBy(closestPair, ([, count]) => count);
  const meanMs = sumBy(closestPair, ([binMs, count]) => binMs * count) / runCount;
  sortedBins.splice(sortedBins.indexOf(closestPair[0]), 2, [round(meanMs, 1), runCount]);
  return sortedBins;
}

/** Exact for up to `MAX_BIN_COUNT` runs a histogram. `bins` may join several histograms. */
export function getMedianDuration(bins: DurationBin[]): number | null {
  const sortedBins = sortBy(bins, [([durationMs]) => durationMs]);
  const halfCount = sumBy(bins, ([, runCount]) => runCount) / 2;
  let cumulativeCount = 0;
  for (const [index, [durationMs, runCount]] of sortedBins.entries()) {
    cumulativeCount += runCount;
    if (cumulativeCount > halfCount) return durationMs;
    const nextBin = sortedBins[index + 1];
    if (cumulativeCount === halfCount && nextBin) return (durationMs + nextBin[0]) / 2;
  }
  return null;
}
