import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Chart, ChartPoint } from '@/types/chart';
import { findNearestPoint } from '@/utils/charts/points';
import type { ValueAxis } from '@/utils/charts/units';

import { getFractionAtX, getPlotX, getPlotY, PLOT_HEIGHT, PLOT_INSET } from './plot-geometry';
import { PlotLines } from './plot-lines';
import { PointMarker } from './point-marker';

/** The first axis on which a touch moves this far decides between reading and scrolling. */
const DRAG_THRESHOLD = 6;

interface ChartPlotProps {
  chart: Chart;
  axis: ValueAxis;
  selectedPoint: ChartPoint | undefined;
  onSelect: (point: ChartPoint | undefined) => void;
}

interface PlotCursorProps extends Pick<ChartPlotProps, 'chart' | 'axis'> {
  point: ChartPoint;
  width: number;
}

function PlotCursor({ chart, axis, point, width }: PlotCursorProps) {
  const x = getPlotX(chart.points, point.at, width);
  return (
    <>
      <View className="absolute inset-y-0 w-px bg-muted" style={{ left: x - 0.5 }} />
      {chart.lines.map(({ label, color }, lineIndex) => {
        const value = point.values[lineIndex] ?? null;
        if (value === null) return null;
        const y = getPlotY(value, axis.maximum);
        return (
          <PointMarker key={label} x={x} y={y} size={11} color={color} isHollow={point.isPartial} />
        );
      })}
    </>
  );
}

/** A horizontal drag selects points until the finger lifts. A tap toggles one point. */
export function ChartPlot({ chart, axis, selectedPoint, onSelect }: ChartPlotProps) {
  const [width, setWidth] = useState(0);
  const findPointAtX = (x: number) => findNearestPoint(chart.points, getFractionAtX(x, width));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(({ x }) => onSelect(findPointAtX(x)))
    .onUpdate(({ x }) => onSelect(findPointAtX(x)))
    .onEnd(() => onSelect(undefined));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => {
      const point = findPointAtX(x);
      onSelect(point === selectedPoint ? undefined : point);
    });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={chart.summary}
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ height: PLOT_HEIGHT }}
      >
        <View
          className="absolute inset-0 justify-between"
          style={{ paddingVertical: PLOT_INSET - 0.5 }}
        >
          {axis.labels.map((label) => (
            <View key={label} className="h-px bg-line" />
          ))}
        </View>
        <View
          aria-hidden
          className="absolute inset-0 overflow-hidden"
          style={{ pointerEvents: 'none' }}
        >
          {width > 0 && <PlotLines chart={chart} axisMaximum={axis.maximum} width={width} />}
          {selectedPoint && (
            <PlotCursor chart={chart} axis={axis} point={selectedPoint} width={width} />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}
