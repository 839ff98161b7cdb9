import { useLocalSearchParams } from 'expo-router';

import {
  PhoneQuietHoursScreen,
  ScopeQuietHoursScreen,
} from '@/components/mute/quiet-hours-screens';
import { ServerGuard } from '@/components/server/server-guard';
import { decodeNameParam } from '@/utils/routes';

export default function QuietHoursRoute() {
  const { serverId, job } = useLocalSearchParams<{ serverId?: string; job?: string }>();
  if (serverId === undefined) return <PhoneQuietHoursScreen />;

  const jobName = job === undefined ? null : decodeNameParam(job);
  return (
    <ServerGuard>
      {(server) => <ScopeQuietHoursScreen server={server} jobName={jobName} />}
    </ServerGuard>
  );
}
