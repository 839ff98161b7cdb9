import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconOnlyButton } from './icon-only-button';
import { Text } from './text';

interface StepperProps {
  /** Completes "Previous …" and "Next …". */
  unit: string;
  value: string;
  /** Rendered before `value`. */
  badge?: ReactNode;
  hasPrevious?: boolean;
  hasNext?: boolean;
  testID?: string;
  onStep: (direction: -1 | 1) => void;
}

export function Stepper({
  unit,
  value,
  badge,
  hasPrevious = true,
  hasNext = true,
  testID,
  onStep,
}: StepperProps) {
  return (
    <View
      testID={testID}
      className="max-w-full grow flex-row items-center justify-between rounded-lg border border-control bg-card"
    >
      <IconOnlyButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View className="shrink flex-row flex-wrap items-center justify-center gap-x-2 py-1">
        {badge}
        <Text aria-live="polite" variant="bodyStrong" className="text-center">
          {value}
        </Text>
      </View>
      <IconOnlyButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
