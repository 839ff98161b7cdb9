import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/theme';

/** The window width that two texts need side by side, at a font scale of 1. */
const MIN_ROW_WIDTH = 290;

/** True if text is so large for the window that a row's parts must go one below the other. */
export function useIsLayoutStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_ROW_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
}
