import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface EmptyChartCardProps {
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyChartCard({ title, message, children }: EmptyChartCardProps) {
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <View className="h-10 w-10 items-center justify-center rounded-full bg-accent/20">
          <Icon name="analytics-outline" color="link" />
        </View>
        <View className="flex-1">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail" color="muted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
