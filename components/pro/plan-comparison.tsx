import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import { useEntitlementStore } from '@/store/entitlement-store';

const PLANS = [
  {
    name: 'Base',
    isPro: false,
    features: ['1 saved server', '500 push alerts a month', 'Every monitoring feature'],
  },
  {
    name: 'Pro',
    isPro: true,
    features: [
      'Unlimited saved servers',
      'Unlimited push alerts on up to 5 devices',
      'Every monitoring feature',
    ],
  },
];

export function PlanComparison() {
  const hasPro = useEntitlementStore((state) => state.pro);
  return (
    <View className="gap-3">
      {PLANS.map(({ name, isPro, features }) => (
        <Card key={name} className={`gap-3 border ${isPro ? 'border-accent' : 'border-card'}`}>
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text role="heading" variant="title">
              {name}
            </Text>
            {isPro === hasPro && <StatusBadge label="Your plan" icon="person" tone="info" />}
          </View>
          {features.map((feature) => (
            <View key={feature} className="flex-row gap-2">
              <Icon name="checkmark" color={isPro ? 'link' : 'muted'} />
              <Text className="flex-1">{feature}</Text>
            </View>
          ))}
        </Card>
      ))}
    </View>
  );
}
