import { useLocalSearchParams } from 'expo-router';

import { CronSandbox } from '@/components/sandbox/cron-sandbox';
import { Screen } from '@/components/ui/screen';
import { getPhoneZone } from '@/utils/cron/wall-time';
import { isZoneSupported } from '@/utils/cron/zone-offsets';
import { decodeNameParam } from '@/utils/routes';

export default function SandboxRoute() {
  const params = useLocalSearchParams<{ expression?: string; zone?: string; jobName?: string }>();
  const zone = decodeNameParam(params.zone);
  return (
    <Screen title="Cron sandbox" parentRoute="/">
      <CronSandbox
        initialInput={{
          expression: decodeNameParam(params.expression),
          zone: zone !== '' && isZoneSupported(zone) ? zone : getPhoneZone(),
          jobName: decodeNameParam(params.jobName),
        }}
      />
    </Screen>
  );
}
