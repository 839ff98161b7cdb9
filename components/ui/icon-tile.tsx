import { View } from 'react-native';

import { Icon } from './icon';
import type { StatusAppearance } from './status-badge';
import { TINT_CLASSES } from './tone-classes';

export type IconAppearance = Pick<StatusAppearance, 'icon' | 'tone'>;

export function IconTile({ icon, tone }: IconAppearance) {
  return (
    <View className={`h-9 w-9 items-center justify-center rounded-lg ${TINT_CLASSES[tone]}`}>
      <Icon name={icon} size={18} color={tone} />
    </View>
  );
}
