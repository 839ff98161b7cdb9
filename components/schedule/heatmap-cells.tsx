import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import { HOURS_PER_DAY } from '@/utils/schedule/week-grid';

export const ROW_HEIGHT = 18;
const CELL_GAP = 2;
const MIN_OPACITY = 0.28;
/** The highest opacity at which the white count keeps a contrast of 4.5. */
const MAX_OPACITIES = { accent: 1, danger: 0.68 };

export interface HeatmapCellsProps {
  counts: readonly number[];
  color: keyof typeof MAX_OPACITIES;
  selectedCell: number | null;
  width: number;
}

function formatCellCount(count: number): string {
  if (count < 10_000) return String(count);
  return count < 1e6 ? `${Math.floor(count / 1000)}k` : `${Math.floor(count / 1e6)}M`;
}

export function HeatmapCells({ counts, color, selectedCell, width }: HeatmapCellsProps) {
  const columnWidth = width / (counts.length / HOURS_PER_DAY);
  // The scale starts at the lowest count, so a job that runs all day does not flatten it.
  const minCount = Math.min(...counts);
  const countRange = Math.max(...counts) - minCount || 1;
  const getOpacity = (count: number) =>
    MIN_OPACITY + ((count - minCount) / countRange) * (MAX_OPACITIES[color] - MIN_OPACITY);

  return (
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
  );
}
