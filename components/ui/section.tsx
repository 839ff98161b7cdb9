import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export function SectionHeading({ title, className }: { title: string; className?: string }) {
  return (
    <Text role="heading" variant="detailStrong" color="muted" className={className}>
      {title}
    </Text>
  );
}

interface SectionProps {
  title: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps) {
  return (
    <View className="gap-2">
      <SectionHeading title={title} />
      {children}
      {footer !== undefined && (
        <Text variant="footnote" color="muted">
          {footer}
        </Text>
      )}
    </View>
  );
}
