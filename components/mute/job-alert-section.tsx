import { RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { updateJobPaging, useJobPaging } from '@/store/paging-settings-store';
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';

import { MuteRow } from './mute-row';
import { QuietHoursRow } from './quiet-hours-row';

export function JobAlertSection({ server, job }: { server: Server; job: Job }) {
  const scope = { serverId: server.id, jobName: job.name };
  const { isCritical } = useJobPaging(scope);
  return (
    <Section title="Notifications">
      <RowGroup>
        <SwitchRow
          icon="flash-outline"
          title="Critical job"
          subtitle="Breaks through quiet hours and mutes."
          isOn={isCritical}
          onChange={(isOn) =>
            updateJobPaging(server.id, job.name, { isCritical: isOn, mutedUntil: null })
          }
        />
        <QuietHoursRow scope={scope} />
        <MuteRow scope={scope} />
      </RowGroup>
    </Section>
  );
}
