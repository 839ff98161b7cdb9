import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { MeterBar } from '@/components/ui/meter-bar';
import { useAlertQuota } from '@/hooks/use-push-state';
import { isQuotaExhausted } from '@/protocol/device-api';
import { formatQuotaReset } from '@/utils/push/quota';

const ROW_PROPS = {
  testID: 'alert-usage',
  icon: 'speedometer-outline',
  title: 'Used this month',
} as const;

export function AlertUsageRow() {
  const quota = useAlertQuota();
  if (!quota) return <ListRow {...ROW_PROPS} value="None" />;

  const count = quota.count.toLocaleString('en-US');
  if (quota.limit === null) return <ListRow {...ROW_PROPS} subtitle="No limit" value={count} />;

  return (
    <>
      <ListRow
        {...ROW_PROPS}
        subtitle={`Resets on ${formatQuotaReset(quota)}`}
        value={`${count} of ${quota.limit.toLocaleString('en-US')}`}
      />
      <View className="mb-3 ml-12 mr-4">
        <MeterBar
          fraction={quota.count / quota.limit}
          color={isQuotaExhausted(quota) ? 'danger' : 'link'}
        />
      </View>
    </>
  );
}
