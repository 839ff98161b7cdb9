import { Pressable, View } from 'react-native';

import { Text } from './text';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that performs an action. */
  isSelected?: boolean;
}

export function FilterChip({ label, onPress, isSelected }: FilterChipProps) {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-full justify-center active:opacity-70"
    >
      <View
        className={`items-center rounded-lg border px-3 py-2 ${isSelected ? 'border-foreground bg-foreground' : 'border-control bg-transparent'}`}
      >
        <Text variant="detailStrong" color={isSelected ? 'card' : 'foreground'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
