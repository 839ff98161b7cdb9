import { chunk, maxBy, minBy } from 'es-toolkit';

import type { ChartPoint } from '@/types/chart';

/** About one point for each 2 pt of a phone's plot, so that a finger can select any of them. */
export const MAX_POINT_COUNT = 120;

export interface LinePoint {
  at: number;
  value: number;
  isPartial: boolean;
}

function getFirstValue(point: ChartPoint): number {
  return point.values[0] ?? 0;
}

/** Thins a one-line chart. It keeps both ends, the gaps, and each bucket's lowest and highest point. */
export function downsamplePoints(points: ChartPoint[]): ChartPoint[] {
  if (points.length <= MAX_POINT_COUNT) return points;
  const bucketCount = MAX_POINT_COUNT / 2 - 1;
  const keptPoints = new Set([points[0], points.at(-1)]);
  for (const bucket of chunk(points, Math.ceil(points.length / bucketCount))) {
    const measuredPoints = bucket.filter((point) => point.values[0] !== null);
    keptPoints.add(minBy(measuredPoints, getFirstValue));
    keptPoints.add(maxBy(measuredPoints, getFirstValue));
    keptPoints.add(bucket.find((point) => point.values[0] === null));
  }
  return points.filter((point) => keptPoints.has(point));
}

/** Adds a gap between consecutive points that are more than `maxStepMs` apart. */
export function insertGaps(points: ChartPoint[], maxStepMs: number): ChartPoint[] {
  return points.flatMap((point, index) => {
    const previousAt = points[index - 1]?.at ?? point.at;
    if (point.at - previousAt <= maxStepMs) return [point];
    return [{ at: (previousAt + point.at) / 2, values: point.values.map(() => null) }, point];
  });
}

/** Splits one line at its gaps. */
export function splitLine(points: ChartPoint[], lineIndex: number): LinePoint[][] {
  const segments: LinePoint[][] = [[]];
  for (const { at, values, isPartial = false } of points) {
    const value = values[lineIndex] ?? null;
    if (value === null) segments.push([]);
    else segments.at(-1)?.push({ at, value, isPartial });
  }
  return segments.filter((segment) => segment.length > 0);
}

/** The position of `at` between the first point (0) and the last (1). A single point is centered. */
export function getTimeFraction(points: ChartPoint[], at: number): number {
  const firstAt = points[0]?.at ?? at;
  const spanMs = (points.at(-1)?.at ?? at) - firstAt;
  return spanMs === 0 ? 0.5 : (at - firstAt) / spanMs;
}

export function findNearestPoint(points: ChartPoint[], fraction: number): ChartPoint | undefined {
  return minBy(points, (point) => Math.abs(getTimeFraction(points, point.at) - fraction));
}
