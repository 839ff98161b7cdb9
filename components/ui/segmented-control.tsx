import { selectionAsync } from 'expo-haptics';
import { Pressable, View } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/constants/theme';

import { Text } from './text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row flex-wrap rounded-lg border border-line"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              void selectionAsync();
              onChange(option.value);
            }}
            className="min-h-11 min-w-11 grow p-1 active:opacity-70"
          >
            <View
              // Android loses the radius of a flattened view when it gains a background.
              collapsable={false}
              className={`grow items-center justify-center rounded-md px-1 ${isSelected ? 'bg-foreground' : 'bg-transparent'}`}
            >
              <Text
                variant="bodyStrong"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                color={isSelected ? 'card' : 'muted'}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
