import { setStringAsync } from 'expo-clipboard';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { postToast } from '@/store/toast-store';

async function copyConfig(text: string): Promise<void> {
  await setStringAsync(text);
  postToast('Config copied');
}

/** YAML depends on its indentation, so long lines scroll and never wrap. */
export function ConfigSnippet({ text }: { text: string }) {
  const copy = useAsyncAction(copyConfig);
  return (
    <View className="rounded-lg bg-bar">
      <ScrollView horizontal tabIndex={0} indicatorStyle="white" contentContainerClassName="p-3">
        <Text selectable variant="code">
          {text}
        </Text>
      </ScrollView>
      <View className="absolute right-0 top-0">
        <IconButton icon="copy-outline" label="Copy config" onPress={() => copy.run(text)} />
      </View>
    </View>
  );
}
