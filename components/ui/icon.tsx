import Ionicons from '@expo/vector-icons/Ionicons';

import { COLORS, type ColorToken } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Hidden from screen readers: the adjacent text or the parent's label carries the meaning. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={COLORS[color]} />;
}
