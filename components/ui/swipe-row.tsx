import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { StatusTone } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TINT_CLASSES } from './tone-classes';

interface SwipeRowProps {
  /** A shortcut only. Screen readers skip it, so the action must also exist elsewhere. */
  action: { label: string; icon: IconName; tone: StatusTone; onPress: () => void };
  children: ReactNode;
}

export function SwipeRow({ action, children }: SwipeRowProps) {
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden>
          <Pressable
            tabIndex={-1}
            onPress={() => {
              swipeable.close();
              action.onPress();
            }}
            className={`min-w-20 grow items-center justify-center gap-1 px-3 active:opacity-70 ${TINT_CLASSES[action.tone]}`}
          >
            <Icon name={action.icon} color={action.tone} />
            <Text variant="footnoteStrong" color={action.tone}>
              {action.label}
            </Text>
          </Pressable>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
