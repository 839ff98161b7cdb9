import { View } from 'react-native';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <View className="mb-3 rounded-full border border-line p-3">
        <View className="h-16 w-16 items-center justify-center rounded-full bg-accent/20">
          <Icon name={icon} size={30} color="link" />
        </View>
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" className="max-w-sm text-center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-3" {...action} />}
    </View>
  );
}
