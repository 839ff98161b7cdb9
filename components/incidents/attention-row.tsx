import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { type IconAppearance, IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';

interface AttentionRowProps {
  appearance: IconAppearance;
  title: string;
  /** The lines under the title. */
  children: ReactNode;
  onPress: () => void;
  /** A control beside the row. */
  trailing?: ReactNode;
}

export function AttentionRow({
  appearance,
  title,
  children,
  onPress,
  trailing,
}: AttentionRowProps) {
  return (
    <View className="flex-row items-center border-t border-line bg-card">
      <Pressable
        role="button"
        testID="attention-row"
        onPress={() => onPress()}
        className={`min-h-14 flex-1 flex-row items-center gap-3 py-2.5 pl-3 active:opacity-70 ${trailing ? '' : 'pr-3'}`}
      >
        <IconTile {...appearance} />
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong" numberOfLines={3}>
            {title}
          </Text>
          {children}
        </View>
      </Pressable>
      {trailing}
    </View>
  );
}
