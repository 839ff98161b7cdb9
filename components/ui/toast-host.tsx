import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clearToast, useToastMessageStore } from '@/store/toast-store';

import { Icon } from './icon';
import { Text } from './text';

const TAB_BAR_CLEARANCE = 80;

const TONE_STYLES = {
  success: { icon: 'checkmark-circle', haptic: NotificationFeedbackType.Success, durationMs: 3000 },
  info: { icon: 'information-circle', haptic: NotificationFeedbackType.Warning, durationMs: 6000 },
  danger: { icon: 'alert-circle', haptic: NotificationFeedbackType.Error, durationMs: 8000 },
} as const;

export function ToastHost() {
  const message = useToastMessageStore((state) => state.message);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!message) return;
    const { haptic, durationMs } = TONE_STYLES[message.tone];
    void notificationAsync(haptic);
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(clearToast, durationMs);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <View
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{ bottom: insets.bottom + TAB_BAR_CLEARANCE }}
    >
      <Animated.View entering={FadeIn.duration(150)} style={{ maxWidth: '100%' }}>
        <View
          role="status"
          className="max-w-lg flex-row items-center gap-2 rounded-xl border border-control bg-bar px-4 py-3"
        >
          <Icon name={TONE_STYLES[message.tone].icon} color={message.tone} />
          <Text variant="bodyStrong" className="shrink">
            {message.text}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
