import { useLocalSearchParams } from 'expo-router';

import { RunScreen } from '@/components/logs/run-screen';
import { ServerGuard } from '@/components/server/server-guard';
import { decodeNameParam } from '@/utils/routes';
import { parseRunReference, type RunRouteParams } from '@/utils/runs/run-route';

export default function RunRoute() {
  const params = useLocalSearchParams<RunRouteParams>();
  const jobName = decodeNameParam(params.job);
  const reference = parseRunReference(params);
  return (
    <ServerGuard>
      {(server) => (
        <RunScreen
          key={JSON.stringify([server.id, jobName, reference])}
          server={server}
          jobName={jobName}
          reference={reference}
        />
      )}
    </ServerGuard>
  );
}
