import { Screen } from '@/components/ui/screen';
import { useQuietHours } from '@/hooks/use-quiet-hours';
import { updateSuppression, usePhonePagingStore } from '@/store/paging-settings-store';
import type { QuietHours } from '@/types/paging';
import type { Server } from '@/types/server';
import { getJobRoute, getServerSettingsRoute } from '@/utils/routes';

import { QuietHoursForm } from './quiet-hours-form';

function savePhoneHours(quietHours: QuietHours | null): void {
  if (quietHours) usePhonePagingStore.setState({ quietHours });
}

export function PhoneQuietHoursScreen() {
  const quietHours = usePhonePagingStore((state) => state.quietHours);
  return (
    <Screen
      title="Quiet hours"
      subtitle="A server or a job can have its own"
      parentRoute="/settings"
    >
      <QuietHoursForm ownHours={quietHours} parent={null} onSave={savePhoneHours} />
    </Screen>
  );
}

export function ScopeQuietHoursScreen({
  server,
  jobName,
}: {
  server: Server;
  jobName: string | null;
}) {
  const scope = { serverId: server.id, jobName };
  const { ownHours, parent } = useQuietHours(scope);
  return (
    <Screen
      title="Quiet hours"
      subtitle={jobName === null ? server.name : `${jobName} on ${server.name}`}
      parentRoute={
        jobName === null ? getServerSettingsRoute(server.id) : getJobRoute(server.id, jobName)
      }
    >
      <QuietHoursForm
        ownHours={ownHours}
        parent={parent}
        onSave={(quietHours) => updateSuppression(scope, { quietHours })}
      />
    </Screen>
  );
}
