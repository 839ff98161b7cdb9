import { View } from 'react-native';

import { IconOnlyButton } from '@/components/ui/icon-only-button';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCopyText } from '@/hooks/use-copy-text';

export function JobCommand({ command }: { command: string }) {
  const copyText = useCopyText('Command copied');
  return (
    <Section title="Command">
      <View className="flex-row items-start rounded-xl bg-card p-1 pl-4">
        <Text selectable variant="code" className="flex-1 py-[13px]">
          {command.trim()}
        </Text>
        <IconOnlyButton
          icon="copy-outline"
          label="Copy command"
          onPress={() => copyText(command)}
        />
      </View>
    </Section>
  );
}
