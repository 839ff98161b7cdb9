import Constants from 'expo-constants';
import { View } from 'react-native';

import { BrandMark } from '@/components/ui/brand-mark';
import { Text } from '@/components/ui/text';

export function AboutSection() {
  return (
    <View className="items-center gap-1 pt-4">
      <BrandMark size={36} />
      <Text variant="detailStrong">{`Nightjar ${Constants.expoConfig?.version ?? ''}`}</Text>
      <Text variant="footnote" color="muted" className="text-center">
        No account, no analytics, no ads. Nightjar talks only to your servers and your relay.
      </Text>
    </View>
  );
}
