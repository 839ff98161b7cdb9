import { clamp, round } from 'es-toolkit';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { ChartUnit } from '@/types/chart';

import { formatBytes, formatDuration } from '../format';

interface AxisUnit {
  suffix: string;
  size: number;
}

/** Smallest first. */
const AXIS_UNITS: Record<ChartUnit, [AxisUnit, ...AxisUnit[]]> = {
  percent: [{ suffix: '%', size: 1 }],
  bytes: [
    { suffix: ' KiB', size: 2 ** 10 },
    { suffix: ' MiB', size: 2 ** 20 },
    { suffix: ' GiB', size: 2 ** 30 },
  ],
  duration: [
    { suffix: ' ms', size: 1 },
    { suffix: ' s', size: SECOND_MS },
    { suffix: ' min', size: MINUTE_MS },
    { suffix: ' h', size: HOUR_MS },
  ],
};

const AXIS_FACTORS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];

export interface ValueAxis {
  maximum: number;
  /** Evenly spaced, from the top of the axis down to zero. */
  labels: string[];
}

/** Never rounds to 0% or 100%, so that one failure in many runs stays visible. */
export function formatPercent(percent: number): string {
  const isFraction = percent > 0 && percent < 100;
  return `${isFraction ? clamp(round(percent, 1), 0.1, 99.9) : Math.round(percent)}%`;
}

export function formatChartValue(value: number, unit: ChartUnit): string {
  return { percent: formatPercent, bytes: formatBytes, duration: formatDuration }[unit](value);
}

/** Returns an axis from zero to a round number of at least `largestValue`. */
export function createValueAxis(largestValue: number, unit: ChartUnit): ValueAxis {
  const units = AXIS_UNITS[unit];
  const { suffix, size } =
    units.findLast((candidate) => candidate.size <= largestValue) ?? units[0];
  const scaledValue = Math.max(largestValue / size, 1);
  const magnitude = 10 ** Math.floor(Math.log10(scaledValue));
  const factor = AXIS_FACTORS.find((candidate) => candidate * magnitude >= scaledValue) ?? 10;
  const top = factor * magnitude;
  return {
    maximum: top * size,
    labels: [top, top / 2, 0].map((value) => `${round(value, 1)}${suffix}`),
  };
}
