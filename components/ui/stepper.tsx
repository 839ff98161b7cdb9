import { View } from 'react-native';

import { IconOnlyButton } from './icon-only-button';
import { Text } from './text';

interface StepperProps {
  /** Completes "Previous …" and "Next …". */
  unit: string;
  value: string;
  onStep: (direction: -1 | 1) => void;
}

export function Stepper({ unit, value, onStep }: StepperProps) {
  return (
    <View className="max-w-full grow flex-row items-center justify-between rounded-lg border border-control bg-card">
      <IconOnlyButton icon="chevron-back" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      <Text aria-live="polite" variant="bodyStrong" className="shrink text-center">
        {value}
      </Text>
      <IconOnlyButton icon="chevron-forward" label={`Next ${unit}`} onPress={() => onStep(1)} />
    </View>
  );
}
