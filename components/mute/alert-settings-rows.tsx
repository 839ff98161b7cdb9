import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { usePhonePagingStore } from '@/store/paging-settings-store';
import { describeQuietHours } from '@/utils/paging/quiet-hours';

function setUnlockRequirement(requiresUnlockToApprove: boolean): void {
  usePhonePagingStore.setState({ requiresUnlockToApprove });
}

export function AlertSettingsRows() {
  const { quietHours, requiresUnlockToApprove } = usePhonePagingStore();
  return (
    <>
      <ListRow
        icon="moon-outline"
        title="Quiet hours"
        subtitle={describeQuietHours(quietHours)}
        onPress={() => router.push('/settings/quiet-hours')}
      />
      <SwitchRow
        icon="lock-closed-outline"
        title="Unlock to approve"
        subtitle="Ask for unlock before Approve on a notification. Reject always asks."
        isOn={requiresUnlockToApprove}
        onChange={setUnlockRequirement}
      />
    </>
  );
}
