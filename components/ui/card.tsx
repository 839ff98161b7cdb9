import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function Card({ children, onPress, accessibilityLabel, className = '', testID }: CardProps) {
  const cardClass = `rounded-xl bg-card p-4 ${className}`;
  if (!onPress) {
    return (
      <View testID={testID} className={cardClass}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      testID={testID}
      onPress={onPress}
      className={`${cardClass} active:opacity-70`}
    >
      {children}
    </Pressable>
  );
}
