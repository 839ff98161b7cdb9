import { View } from 'react-native';

import type { StatusTone } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TINT_CLASSES } from './tone-classes';

export interface StatusAppearance {
  label: string;
  icon: IconName;
  tone: StatusTone;
}

export function StatusBadge({ label, icon, tone }: StatusAppearance) {
  return (
    <View className={`flex-row items-center gap-1 rounded-md px-2 py-1 ${TINT_CLASSES[tone]}`}>
      <Icon name={icon} size={14} color={tone} />
      <Text variant="footnoteStrong" color={tone}>
        {label}
      </Text>
    </View>
  );
}
