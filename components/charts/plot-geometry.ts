import type { ChartPoint } from '@/types/chart';
import { getTimeFraction } from '@/utils/charts/points';

/** The distance from zero to the top of the value axis. */
export const AXIS_HEIGHT = 96;

/** The margin around the lines, which keeps a marker on an edge from being clipped. */
export const PLOT_INSET = 8;

export const PLOT_HEIGHT = AXIS_HEIGHT + 2 * PLOT_INSET;

export function getPlotX(points: ChartPoint[], at: number, plotWidth: number): number {
  return PLOT_INSET + getTimeFraction(points, at) * (plotWidth - 2 * PLOT_INSET);
}

export function getPlotY(value: number, axisMaximum: number): number {
  return PLOT_INSET + AXIS_HEIGHT * (1 - value / axisMaximum);
}

/** The inverse of `getPlotX`, as a fraction of the time axis. */
export function getFractionAtX(x: number, plotWidth: number): number {
  return (x - PLOT_INSET) / (plotWidth - 2 * PLOT_INSET);
}
