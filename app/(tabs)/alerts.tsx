import { AlertInbox } from '@/components/alerts/alert-inbox';
import { IconOnlyButton } from '@/components/ui/icon-only-button';
import { Screen } from '@/components/ui/screen';
import { getAllAlerts, useUnreadAlertCount } from '@/store/alerts-store';
import { markAlertsRead } from '@/sync/notifications/incident-actions';

export default function AlertsRoute() {
  const unreadCount = useUnreadAlertCount();
  return (
    <Screen
      title="Alerts"
      actions={
        <IconOnlyButton
          icon="checkmark-done"
          label="Mark all as read"
          isDisabled={unreadCount === 0}
          onPress={() => markAlertsRead(getAllAlerts())}
        />
      }
    >
      <AlertInbox />
    </Screen>
  );
}
