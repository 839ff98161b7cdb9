import { clamp } from 'es-toolkit';
import { View } from 'react-native';

import { COLORS, type ColorToken } from '@/constants/theme';

/** Hidden from screen readers: the adjacent text carries the value. */
export function MeterBar({ fraction, color }: { fraction: number; color: ColorToken }) {
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-line">
      <View
        className="h-full rounded-full"
        style={{ width: `${100 * clamp(fraction, 0, 1)}%`, backgroundColor: COLORS[color] }}
      />
    </View>
  );
}
