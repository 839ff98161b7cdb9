import { clamp, range } from 'es-toolkit';
import { useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatCell, HOURS_PER_DAY } from '@/utils/schedule/week-grid';

import { HeatmapCells, type HeatmapCellsProps, ROW_HEIGHT } from './heatmap-cells';

const DAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const HOURS_PER_LABEL = 3;

interface HeatmapGridProps extends Omit<HeatmapCellsProps, 'width'> {
  onSelect: (cell: number) => void;
}

/** Cells are smaller than a fingertip, so the grid is one control, and its sheet steps between cells. */
export function HeatmapGrid({ onSelect, ...cellProps }: HeatmapGridProps) {
  const { counts } = cellProps;
  const [width, setWidth] = useState(0);
  const touchedCellRef = useRef(NaN);
  const columnWidth = width / DAY_LABELS.length;
  const maxCount = Math.max(...counts);
  const busiestCell = counts.indexOf(maxCount);

  function recordTouchedCell({ nativeEvent }: GestureResponderEvent): void {
    const day = clamp(Math.floor(nativeEvent.locationX / columnWidth), 0, DAY_LABELS.length - 1);
    const hour = clamp(Math.floor(nativeEvent.locationY / ROW_HEIGHT), 0, HOURS_PER_DAY - 1);
    touchedCellRef.current = day * HOURS_PER_DAY + hour;
  }

  /** A screen reader activates the grid without a touch position. */
  function selectTouchedCell(): void {
    onSelect(Number.isNaN(touchedCellRef.current) ? busiestCell : touchedCellRef.current);
    touchedCellRef.current = NaN;
  }

  return (
    <View className="gap-1">
      <View aria-hidden className="flex-row pl-6">
        {DAY_LABELS.map((label) => (
          <Text
            key={label}
            variant="footnote"
            color="muted"
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center"
          >
            {label}
          </Text>
        ))}
      </View>
      <View className="flex-row">
        <View aria-hidden className="w-6">
          {range(0, HOURS_PER_DAY, HOURS_PER_LABEL).map((hour) => (
            <Text
              key={hour}
              variant="footnote"
              color="muted"
              maxFontSizeMultiplier={1.2}
              className="flex-1"
            >
              {String(hour).padStart(2, '0')}
            </Text>
          ))}
        </View>
        <Pressable
          role="button"
          aria-label={`Heatmap by hour and weekday${maxCount > 0 ? `, highest on ${formatCell(busiestCell)}` : ''}`}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          onPressIn={recordTouchedCell}
          onPress={selectTouchedCell}
          className="flex-1 active:opacity-80"
          style={{ height: HOURS_PER_DAY * ROW_HEIGHT }}
        >
          <View aria-hidden className="pointer-events-none">
            {width > 0 && <HeatmapCells {...cellProps} width={width} />}
          </View>
        </Pressable>
      </View>
    </View>
  );
}
