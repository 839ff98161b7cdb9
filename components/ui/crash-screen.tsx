import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';

import { EmptyState } from './empty-state';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <View className="flex-1 bg-screen">
      <EmptyState
        icon="bug-outline"
        title="This screen stopped working"
        message="Your servers and alerts are still saved."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </View>
  );
}
