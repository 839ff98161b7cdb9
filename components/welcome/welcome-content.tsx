import { router } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';
import { enterDemo } from '@/sync/demo';

const HIGHLIGHTS = [
  { icon: 'pulse', title: 'See what broke', subtitle: 'Live job status, history and logs' },
  { icon: 'flash', title: 'Act in seconds', subtitle: 'Run again, pause or approve a gate' },
  { icon: 'lock-closed', title: 'Keep it private', subtitle: 'Encrypted alerts and no account' },
] as const;

export function WelcomeContent() {
  const insets = useSafeAreaInsets();
  return (
    <View className="w-full max-w-lg flex-1 self-center" style={{ paddingBottom: insets.bottom }}>
      <ScrollBody>
        <View className="grow items-center justify-center gap-2 pt-4">
          <BrandMark size={104} />
          <Text role="heading" variant="display">
            Nightjar
          </Text>
          <Text color="muted" className="text-center">
            On call for your cronstable scheduler
          </Text>
        </View>
        <RowGroup>
          {HIGHLIGHTS.map((highlight) => (
            <ListRow key={highlight.title} iconColor="link" {...highlight} />
          ))}
        </RowGroup>
        <View className="gap-3">
          <Button label="Pair a server" icon="qr-code" onPress={() => router.push('/pair/scan')} />
          <Button label="Explore demo" variant="secondary" onPress={() => void enterDemo()} />
        </View>
      </ScrollBody>
    </View>
  );
}
