import { format } from 'date-fns/format';
import { compact, minBy, uniq } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';

import { useIsDataCached } from '@/components/ui/cached-data';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { COLORS, type ColorToken } from '@/constants/theme';
import type { Chart, ChartPoint } from '@/types/chart';
import { createValueAxis, formatChartValue } from '@/utils/charts/units';

import { ChartPlot } from './chart-plot';
import { PLOT_HEIGHT } from './plot-geometry';

const TIME_FORMATS = { day: 'EEE d MMM', second: 'HH:mm:ss' };

function describePoint(chart: Chart, point: ChartPoint): Pick<Chart, 'figure' | 'caption'> {
  const value = point.values[0] ?? null;
  return {
    figure: value === null ? 'No data' : formatChartValue(value, chart.unit),
    caption: compact([format(point.at, TIME_FORMATS[chart.resolution]), point.note]).join(' · '),
  };
}

/** Cached data loses its live colors. A `warning` line marks a problem, and keeps its color. */
function muteLines(chart: Chart): Chart {
  const lines = chart.lines.map((line) =>
    line.color === 'warning' ? line : { ...line, color: 'muted' as const },
  );
  return { ...chart, lines };
}

function ColorDot({ color }: { color: ColorToken }) {
  return <View className="h-2 w-2 rounded-full" style={{ backgroundColor: COLORS[color] }} />;
}

function AxisLabel({ children }: { children: string }) {
  return (
    <Text variant="footnote" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
      {children}
    </Text>
  );
}

function ChartHeader({ title, lines }: Pick<Chart, 'title' | 'lines'>) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <View className="grow flex-row items-center gap-1.5">
        {lines[0] && <ColorDot color={lines[0].color} />}
        <Text variant="label">{title}</Text>
      </View>
      {lines.length > 1 &&
        lines.map(({ label, color }) => (
          <View key={label} aria-hidden className="flex-row items-center gap-1">
            <ColorDot color={color} />
            <AxisLabel>{label}</AxisLabel>
          </View>
        ))}
    </View>
  );
}

/** The figure is above the plot, where the finger that selects a point does not cover it. */
export function ChartCard({ chart: liveChart }: { chart: Chart }) {
  const chart = useIsDataCached() ? muteLines(liveChart) : liveChart;
  const { points } = chart;
  const [selectedAt, setSelectedAt] = useState<number>();
  // New samples change which points the thinning keeps, so the selection is a time.
  const selectedPoint =
    selectedAt === undefined ? undefined : minBy(points, ({ at }) => Math.abs(at - selectedAt));
  const { figure, caption } = selectedPoint ? describePoint(chart, selectedPoint) : chart;
  const values = compact(points.flatMap((point) => point.values));
  const axis = createValueAxis(Math.max(chart.axisMaximum ?? 0, ...values), chart.unit);
  const edgePoints = uniq(compact([points[0], points.at(-1)]));

  return (
    <Card testID="chart-card" className="gap-2">
      <ChartHeader title={chart.title} lines={chart.lines} />
      <View testID="chart-reading">
        <Text variant="display">{figure}</Text>
        {/* A day's note can take two lines, and the plot must not move under the finger. */}
        <Text
          variant="footnote"
          color="muted"
          className={chart.resolution === 'day' ? 'min-h-9' : ''}
        >
          {caption}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <View aria-hidden className="items-end justify-between" style={{ height: PLOT_HEIGHT }}>
          {axis.labels.map((label) => (
            <AxisLabel key={label}>{label}</AxisLabel>
          ))}
        </View>
        <View className="flex-1">
          <ChartPlot
            chart={chart}
            axis={axis}
            selectedPoint={selectedPoint}
            onSelect={(point) => setSelectedAt(point?.at)}
          />
          <View
            aria-hidden
            className={`flex-row ${edgePoints.length > 1 ? 'justify-between' : 'justify-center'}`}
          >
            {edgePoints.map(({ at }, index) => (
              <AxisLabel key={index}>{format(at, TIME_FORMATS[chart.resolution])}</AxisLabel>
            ))}
          </View>
        </View>
      </View>
    </Card>
  );
}
