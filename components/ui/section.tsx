import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface SectionProps {
  title: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps) {
  return (
    <View className="gap-2">
      <Text role="heading" variant="detailStrong" color="muted">
        {title}
      </Text>
      {children}
      {footer !== undefined && (
        <Text variant="footnote" color="muted">
          {footer}
        </Text>
      )}
    </View>
  );
}
