import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StatusTone } from '@/constants/theme';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TINT_CLASSES } from './tone-classes';

const TONE_ICONS: Record<StatusTone, IconName> = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  warning: 'warning',
  info: 'information-circle',
  muted: 'information-circle',
};

interface BannerProps {
  tone: StatusTone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Banner({ tone, title, message, icon, action, children }: BannerProps) {
  return (
    <View className={`flex-row gap-3 rounded-xl p-3 ${TINT_CLASSES[tone]}`}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
      <View className="flex-1 gap-1">
        <Text aria-live="polite" variant="bodyStrong">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="detail" color="muted">
            {message}
          </Text>
        )}
        {children}
        {action && <Button variant="secondary" className="mt-1 self-start" {...action} />}
      </View>
    </View>
  );
}
