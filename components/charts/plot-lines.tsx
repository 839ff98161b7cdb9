import { memo } from 'react';
import { type DataSet, LineChart } from 'react-native-gifted-charts';

import { COLORS, type ColorToken } from '@/constants/theme';
import type { Chart } from '@/types/chart';
import { type LinePoint, splitLine } from '@/utils/charts/points';

import { AXIS_HEIGHT, getPlotX, getPlotY, PLOT_INSET } from './plot-geometry';
import { PointMarker } from './point-marker';

/** gifted-charts draws its lines this far above its own axis. */
const LIBRARY_LINE_OFFSET = 1;

interface PlotLinesProps {
  chart: Chart;
  axisMaximum: number;
  width: number;
}

interface Segment {
  color: ColorToken;
  points: (LinePoint & { x: number })[];
}

/** The first line is last in the result, so that it is drawn on top. */
function listSegments({ chart, width }: PlotLinesProps): Segment[] {
  return chart.lines
    .flatMap(({ color }, lineIndex) =>
      splitLine(chart.points, lineIndex).map((segment) => ({
        color,
        points: segment.map((point) => ({ ...point, x: getPlotX(chart.points, point.at, width) })),
      })),
    )
    .reverse();
}

/** The library places a point by its distance from the previous one, so an undrawn point leads. */
function createDataSet({ color, points }: Segment): DataSet {
  const data = [{ x: 0, value: 0 }, ...points].map(({ x, value }, index) => ({
    value,
    spacing: (points[index]?.x ?? x + PLOT_INSET) - x,
    labelComponent: () => null,
  }));
  return { color: COLORS[color], data, startIndex: 1 };
}

/** Each stretch between gaps is its own data set, because the library fills in missing values. */
export const PlotLines = memo(function PlotLines(props: PlotLinesProps) {
  const { chart, axisMaximum, width } = props;
  const segments = listSegments(props);
  const dataSets = segments.filter(({ points }) => points.length > 1).map(createDataSet);
  const markedSegments = segments.filter(
    ({ points }) => chart.resolution === 'day' || points.length === 1,
  );

  return (
    <>
      {dataSets.length > 0 && (
        <LineChart
          dataSet={dataSets}
          // The library recomputes its paths when `data` changes, but not when `dataSet` does.
          data={dataSets[0]?.data}
          width={width}
          height={AXIS_HEIGHT}
          maxValue={axisMaximum}
          initialSpacing={0}
          endSpacing={0}
          thickness={1.6}
          yAxisExtraHeight={PLOT_INSET + LIBRARY_LINE_OFFSET}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          // The library runs its entrance timers even when the chart is not animated.
          animationDuration={0}
          hideAxesAndRules
          hideDataPoints
          disableScroll
        />
      )}
      {markedSegments.flatMap(({ color, points }) =>
        points.map(({ at, x, value, isPartial }) => (
          <PointMarker
            key={`${color}/${at}`}
            x={x}
            y={getPlotY(value, axisMaximum)}
            size={isPartial ? 7 : 5}
            color={color}
            isHollow={isPartial}
          />
        )),
      )}
    </>
  );
});
