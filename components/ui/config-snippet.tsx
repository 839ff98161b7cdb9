import { ScrollView, View } from 'react-native';

import { useCopyText } from '@/hooks/use-copy-text';

import { IconOnlyButton } from './icon-only-button';
import { Text } from './text';

/** YAML depends on its indentation, so long lines scroll and never wrap. */
export function ConfigSnippet({ text }: { text: string }) {
  const copyText = useCopyText('Config copied');
  return (
    <View className="rounded-lg bg-bar">
      <ScrollView
        horizontal
        tabIndex={0}
        indicatorStyle="white"
        contentContainerClassName="p-3 pr-12"
      >
        <Text selectable variant="code">
          {text}
        </Text>
      </ScrollView>
      <View className="absolute right-0 top-0 rounded-lg bg-bar">
        <IconOnlyButton icon="copy-outline" label="Copy config" onPress={() => copyText(text)} />
      </View>
    </View>
  );
}
