import { format } from 'date-fns/format';
import { maxBy, meanBy } from 'es-toolkit';

import type { ColorToken } from '@/constants/theme';
import type { Chart } from '@/types/chart';
import type { LoadHistory, RunResources } from '@/types/resources';

import { insertGaps, downsamplePoints } from './points';
import { formatChartValue } from './units';

/** A step of more than this many sampling intervals means that the daemon was not sampling. */
const GAP_INTERVAL_COUNT = 3;

interface Sample {
  at: number;
  value: number;
}

interface SampleChartOptions extends Pick<Chart, 'title' | 'unit' | 'axisMaximum'> {
  color: ColorToken;
  /** Makes the latest sample the large figure, in place of the peak. */
  isLive: boolean;
  maxStepMs?: number;
}

function formatTime(sample: Sample): string {
  return format(sample.at, 'HH:mm:ss');
}

function buildSampleChart(samples: Sample[], options: SampleChartOptions): Chart | null {
  const { title, unit, axisMaximum, color, isLive, maxStepMs = Infinity } = options;
  const [first] = samples;
  const latest = samples.at(-1);
  const peak = maxBy(samples, (sample) => sample.value);
  if (!first || !latest || !peak) return null;

  const latestText = formatChartValue(latest.value, unit);
  const peakText = formatChartValue(peak.value, unit);
  const averageText = formatChartValue(
    meanBy(samples, (sample) => sample.value),
    unit,
  );
  const points = samples.map(({ at, value }) => ({ at, values: [value] }));
  return {
    title,
    unit,
    axisMaximum,
    resolution: 'second',
    lines: [{ label: title, color }],
    points: downsamplePoints(insertGaps(points, maxStepMs)),
    figure: isLive ? latestText : peakText,
    caption: isLive ? `Now · peak ${peakText}` : `Peak · average ${averageText}`,
    summary:
      `${title} from ${formatTime(first)} to ${formatTime(latest)}. ` +
      `Peak ${peakText} at ${formatTime(peak)}, average ${averageText}, last ${latestText}.`,
  };
}

/** Returns the CPU and memory charts of a run, or none if it has no samples. */
export function buildRunCharts({ samples }: RunResources, isLive: boolean): Chart[] {
  return [
    buildSampleChart(
      samples.map(({ at, cpuPercent }) => ({ at, value: cpuPercent })),
      { title: 'CPU', unit: 'percent', color: 'info', isLive },
    ),
    buildSampleChart(
      samples.map(({ at, memoryBytes }) => ({ at, value: memoryBytes })),
      { title: 'Memory', unit: 'bytes', color: 'link', isLive },
    ),
  ].filter((chart) => chart !== null);
}

/** Returns the CPU and memory charts of a node, or none if it has no samples. */
export function buildLoadCharts({ samples, intervalMs }: LoadHistory, isLive: boolean): Chart[] {
  const maxStepMs = GAP_INTERVAL_COUNT * (intervalMs ?? Infinity);
  const options = { unit: 'percent', axisMaximum: 100, isLive, maxStepMs } as const;
  return [
    buildSampleChart(
      samples.map(({ at, cpuPercent }) => ({ at, value: cpuPercent })),
      { ...options, title: 'CPU', color: 'info' },
    ),
    buildSampleChart(
      samples.map(({ at, memoryPercent }) => ({ at, value: memoryPercent })),
      { ...options, title: 'Memory', color: 'link' },
    ),
  ].filter((chart) => chart !== null);
}
