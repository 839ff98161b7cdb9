import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TINT_CLASSES } from '@/components/ui/tone-classes';
import type { CheckStatus } from '@/utils/readiness/check';

import { CHECK_APPEARANCES, VERDICTS } from './check-appearances';

export function VerdictCard({ status }: { status: CheckStatus }) {
  const { tone } = CHECK_APPEARANCES[status];
  const { title, message } = VERDICTS[status];
  return (
    <Card className="flex-row items-center gap-4">
      <View className={`h-14 w-14 items-center justify-center rounded-full ${TINT_CLASSES[tone]}`}>
        <Icon
          name={status === 'failed' ? 'notifications-off' : 'notifications'}
          size={28}
          color={tone}
        />
      </View>
      <View className="flex-1 gap-0.5">
        <Text role="heading" aria-live="polite" variant="heading">
          {title}
        </Text>
        <Text variant="detail" color="muted">
          {message}
        </Text>
      </View>
    </Card>
  );
}
