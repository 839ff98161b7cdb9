import Svg, { Path } from 'react-native-svg';

import { BRAND_MARK_PATHS } from '@/constants/brand-mark';
import { COLORS } from '@/constants/theme';

export function BrandMark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={BRAND_MARK_PATHS.moon} fill={COLORS.accent} />
      <Path d={BRAND_MARK_PATHS.bird} fill={COLORS.foreground} />
    </Svg>
  );
}
