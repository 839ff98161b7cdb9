import { View } from 'react-native';

import { BrandMark } from '@/components/ui/brand-mark';
import { Text } from '@/components/ui/text';

export function ProHeader() {
  return (
    <View className="items-center gap-1 pb-1">
      <BrandMark size={64} />
      <Text role="heading" variant="title" className="text-center">
        On call for the whole fleet
      </Text>
      <Text color="muted" className="text-center">
        Pro lifts the limits on servers and push alerts.
      </Text>
    </View>
  );
}
