import { clamp, range } from 'es-toolkit';
import { useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import { formatCell, HOURS_PER_DAY } from '@/utils/schedule/week-grid';

const DAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const ROW_HEIGHT = 18;
const CELL_GAP = 2;
const HOURS_PER_LABEL = 3;
const MIN_OPACITY = 0.16;
/** The highest opacity at which the white count keeps a contrast of 4.5. */
const MAX_OPACITIES = { accent: 1, danger: 0.68 };

interface HeatmapGridProps {
  counts: readonly number[];
  color: keyof typeof MAX_OPACITIES;
  selectedCell: number | null;
  onSelect: (cell: number) => void;
}

function formatCellCount(count: number): string {
  if (count < 10_000) return String(count);
  return count < 1e6 ? `${Math.floor(count / 1000)}k` : `${Math.floor(count / 1e6)}M`;
}

/** Cells are smaller than a fingertip, so the grid is one control, and its sheet steps between cells. */
export function HeatmapGrid({ counts, color, selectedCell, onSelect }: HeatmapGridProps) {
  const [width, setWidth] = useState(0);
  const touchedCellRef = useRef(NaN);
  const columnWidth = width / DAY_LABELS.length;
  const maxCount = Math.max(...counts);
  const minCount = Math.min(...counts);
  const busiestCell = counts.indexOf(maxCount);

  function getOpacity(count: number): number {
    const share = Math.sqrt((count - minCount) / (maxCount - minCount || 1));
    return MIN_OPACITY + share * (MAX_OPACITIES[color] - MIN_OPACITY);
  }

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
            {width > 0 && (
              <Svg width={width} height={HOURS_PER_DAY * ROW_HEIGHT}>
                {counts.map((count, cell) => {
                  const x = Math.floor(cell / HOURS_PER_DAY) * columnWidth;
                  const y = (cell % HOURS_PER_DAY) * ROW_HEIGHT;
                  return (
                    <G key={cell}>
                      <Rect
                        x={x + CELL_GAP / 2}
                        y={y + CELL_GAP / 2}
                        width={columnWidth - CELL_GAP}
                        height={ROW_HEIGHT - CELL_GAP}
                        rx={3}
                        fill={count > 0 ? COLORS[color] : COLORS.screen}
                        fillOpacity={count > 0 ? getOpacity(count) : 1}
                        stroke={cell === selectedCell ? COLORS.foreground : 'none'}
                      />
                      {count > 0 && (
                        <SvgText
                          x={x + columnWidth / 2}
                          y={y + ROW_HEIGHT * 0.7}
                          fill={COLORS.foreground}
                          fontFamily="PlusJakartaSans_400Regular"
                          fontSize={10}
                          textAnchor="middle"
                        >
                          {formatCellCount(count)}
                        </SvgText>
                      )}
                    </G>
                  );
                })}
              </Svg>
            )}
          </View>
        </Pressable>
      </View>
    </View>
  );
}
