import { SwitchRow } from '@/components/ui/switch-row';
import { updateServerPaging, useServerPaging } from '@/store/paging-settings-store';
import type { Server } from '@/types/server';
import { isLanOnly, isSilenceAlertOn } from '@/utils/paging/outage';

import { MuteRow } from './mute-row';
import { QuietHoursRow } from './quiet-hours-row';

export function ServerAlertRows({ server }: { server: Server }) {
  const paging = useServerPaging(server.id);
  const scope = { serverId: server.id, jobName: null };
  const lanNote = isLanOnly(server) ? ' Leaving its local network counts too.' : '';
  return (
    <>
      <SwitchRow
        icon="pulse-outline"
        title="Alert when silent"
        subtitle={`After 5 minutes without an answer.${lanNote}`}
        isOn={isSilenceAlertOn(server, paging)}
        onChange={(isOn) => updateServerPaging(server.id, { isSilenceAlertOn: isOn })}
      />
      <QuietHoursRow scope={scope} />
      <MuteRow scope={scope} />
    </>
  );
}
