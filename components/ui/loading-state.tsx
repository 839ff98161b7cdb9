import { ActivityIndicator, View } from 'react-native';

import { COLORS } from '@/constants/theme';

import { Text } from './text';

export function LoadingState({ label }: { label: string }) {
  return (
    <View className="grow items-center justify-center gap-3 py-8">
      <ActivityIndicator aria-hidden color={COLORS.link} />
      <Text aria-live="polite" color="muted">
        {label}
      </Text>
    </View>
  );
}
