import { type Href, router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { useQuietHours } from '@/hooks/use-quiet-hours';
import { useJobPaging } from '@/store/paging-settings-store';
import type { PagingScope } from '@/types/paging';
import { describeQuietHours } from '@/utils/paging/quiet-hours';
import { encodeNameParam } from '@/utils/routes';

function getQuietHoursRoute({ serverId, jobName }: PagingScope): Href {
  const jobQuery = jobName === null ? '' : `&job=${encodeNameParam(jobName)}`;
  return `/settings/quiet-hours?serverId=${serverId}${jobQuery}`;
}

export function QuietHoursRow({ scope }: { scope: PagingScope }) {
  const { isCritical } = useJobPaging(scope);
  const { ownHours, parent } = useQuietHours(scope);
  const status = ownHours
    ? describeQuietHours(ownHours)
    : `${parent.label}: ${describeQuietHours(parent.quietHours)}`;
  return (
    <ListRow
      icon="moon-outline"
      title="Quiet hours"
      subtitle={isCritical ? 'A critical job breaks through' : status}
      isDisabled={isCritical}
      onPress={() => router.push(getQuietHoursRoute(scope))}
    />
  );
}
