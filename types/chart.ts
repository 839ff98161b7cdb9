import type { ColorToken } from '@/constants/theme';

export type ChartUnit = 'percent' | 'bytes' | 'duration';

export interface ChartPoint {
  at: number;
  /** One value for each of the chart's lines. Null is a gap in that line. */
  values: (number | null)[];
  /** True if the values cover only a part of the point's period. */
  isPartial?: boolean;
  /** Shown after the time while the point is selected. */
  note?: string;
}

export interface Chart {
  title: string;
  unit: ChartUnit;
  /** Fixes the top of the value axis, which otherwise fits the data. */
  axisMaximum?: number;
  resolution: 'day' | 'second';
  /** The first line supplies the large figure while a point is selected. */
  lines: { label: string; color: ColorToken }[];
  /** Oldest first. */
  points: ChartPoint[];
  /** The large figure and its caption while no point is selected. */
  figure: string;
  caption: string;
  /** What a screen reader says in place of the plot. */
  summary: string;
}
