import { View } from 'react-native';

import { COLORS, type ColorToken } from '@/constants/theme';

interface PointMarkerProps {
  x: number;
  y: number;
  size: number;
  color: ColorToken;
  isHollow?: boolean;
}

export function PointMarker({ x, y, size, color, isHollow }: PointMarkerProps) {
  return (
    <View
      testID="chart-marker"
      className="absolute z-10 rounded-full border-[1.5px]"
      style={{
        left: x - size / 2,
        top: y - size / 2,
        width: size,
        height: size,
        borderColor: COLORS[color],
        backgroundColor: isHollow ? COLORS.card : COLORS[color],
      }}
    />
  );
}
