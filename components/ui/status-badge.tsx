import { View } from 'react-native';

import type { StatusTone } from '@/constants/theme';

import { getDisplayTone, useIsDataCached } from './cached-data';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TINT_CLASSES } from './tone-classes';

export interface StatusAppearance {
  label: string;
  /** Replaces `label` for cached data, if `label` claims that something is happening now. */
  cachedLabel?: string;
  icon: IconName;
  tone: StatusTone;
}

export function StatusBadge({ label, cachedLabel = label, icon, ...appearance }: StatusAppearance) {
  const isCached = useIsDataCached();
  const tone = getDisplayTone(appearance.tone, isCached);
  return (
    <View className={`flex-row items-center gap-1 rounded-md px-2 py-1 ${TINT_CLASSES[tone]}`}>
      <Icon name={icon} size={14} color={tone} />
      <Text variant="footnoteStrong" color={tone}>
        {isCached ? cachedLabel : label}
      </Text>
    </View>
  );
}
