import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { compact, maxBy, minBy, range, sumBy } from 'es-toolkit';

import type { Chart, ChartPoint } from '@/types/chart';
import type { DayTotals, TrendDayCount } from '@/types/trend';

import { formatPercent } from '../charts/units';
import { formatCount, formatDuration } from '../format';
import { findDay, getDayStart } from './daily-totals';
import { getMedianDuration } from './duration-histogram';

const TYPICAL_LINE = { label: 'Typical', color: 'link' } as const;
const WORST_LINE = { label: 'Worst', color: 'warning' } as const;

type RunCounts = Pick<DayTotals, 'succeededCount' | 'failedCount'>;

/** One calendar day of the period. It has no totals if no run is known. */
interface PeriodDay {
  startAt: number;
  isToday: boolean;
  totals: DayTotals | undefined;
}

function listTotals(period: PeriodDay[]): DayTotals[] {
  return period.flatMap(({ totals }) => totals ?? []);
}

function getSuccessPercent({ succeededCount, failedCount }: RunCounts): number {
  return (100 * succeededCount) / (succeededCount + failedCount);
}

function describeCounts({ succeededCount, failedCount }: RunCounts): string {
  const runCountText = formatCount(succeededCount + failedCount, 'run');
  return `${succeededCount.toLocaleString('en-US')} of ${runCountText} succeeded`;
}

function formatSpokenDay({ startAt }: DayTotals): string {
  return format(startAt, 'EEEE d MMMM');
}

function describeCoverage(points: ChartPoint[]): string[] {
  const gapCount = points.filter(({ values }) => values[0] === null).length;
  const partialCount = points.filter(({ isPartial }) => isPartial).length;
  return compact([
    gapCount > 0 && `No data for ${formatCount(gapCount, 'day')}.`,
    partialCount > 0 && `${formatCount(partialCount, 'day')} seen only in part.`,
  ]);
}

function buildPoints(
  period: PeriodDay[],
  readTotals: (totals: DayTotals) => Pick<ChartPoint, 'values' | 'note'>,
): ChartPoint[] {
  return period.map(({ startAt, isToday, totals }) => {
    if (!totals) return { at: startAt, values: [null] };
    const { values, note } = readTotals(totals);
    const isPartial = !totals.isComplete;
    const partialNote = isToday ? 'so far' : 'part of the day';
    return {
      at: startAt,
      values,
      isPartial,
      note: compact([note, isPartial && partialNote]).join(' · '),
    };
  });
}

function buildDurationChart(period: PeriodDay[]): Chart | null {
  const days = listTotals(period);
  const typicalMs = getMedianDuration(days.flatMap((day) => day.durations));
  const worstDay = maxBy(days, (day) => day.worstMs ?? 0);
  if (typicalMs === null || !worstDay) return null;

  // With one run a day, the two lines coincide.
  const hasDistinctWorstLine = days.some((day) => day.durations.length > 1);
  const worstText = formatDuration(worstDay.worstMs ?? 0);
  const points = buildPoints(period, ({ durations, worstMs }) => ({
    values: [getMedianDuration(durations), worstMs],
    note: worstMs === null ? undefined : `worst ${formatDuration(worstMs)}`,
  }));
  return {
    title: 'Duration',
    unit: 'duration',
    resolution: 'day',
    lines: hasDistinctWorstLine ? [TYPICAL_LINE, WORST_LINE] : [TYPICAL_LINE],
    points,
    figure: formatDuration(typicalMs),
    caption: `Typical · worst ${worstText}`,
    summary: [
      `Duration over ${period.length} days.`,
      `Typically ${formatDuration(typicalMs)}, at worst ${worstText} on ${formatSpokenDay(worstDay)}.`,
      ...describeCoverage(points),
    ].join(' '),
  };
}

function buildSuccessChart(period: PeriodDay[]): Chart | null {
  const days = listTotals(period);
  const worstDay = minBy(days, getSuccessPercent);
  if (!worstDay) return null;

  const counts = {
    succeededCount: sumBy(days, (day) => day.succeededCount),
    failedCount: sumBy(days, (day) => day.failedCount),
  };
  const figure = formatPercent(getSuccessPercent(counts));
  const worstText = formatPercent(getSuccessPercent(worstDay));
  const points = buildPoints(period, (totals) => ({
    values: [getSuccessPercent(totals)],
    note: describeCounts(totals),
  }));
  return {
    title: 'Success rate',
    unit: 'percent',
    axisMaximum: 100,
    resolution: 'day',
    lines: [{ label: 'Success rate', color: counts.failedCount === 0 ? 'success' : 'info' }],
    points,
    figure,
    caption: describeCounts(counts),
    summary: compact([
      `Success rate over ${period.length} days. ${figure}: ${describeCounts(counts)}.`,
      counts.failedCount > 0 && `Lowest ${worstText} on ${formatSpokenDay(worstDay)}.`,
      ...describeCoverage(points),
    ]).join(' '),
  };
}

/** Returns the charts of the `dayCount` days that end today, or none if those days have no runs. */
export function buildTrendCharts(days: DayTotals[], dayCount: TrendDayCount, now: number): Chart[] {
  const period = range(1 - dayCount, 1).map((dayOffset) => {
    const startAt = getDayStart(addDays(now, dayOffset).getTime());
    return { startAt, isToday: dayOffset === 0, totals: findDay(days, startAt) };
  });
  return compact([buildDurationChart(period), buildSuccessChart(period)]);
}
