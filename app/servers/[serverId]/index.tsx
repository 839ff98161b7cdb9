import { useLocalSearchParams } from 'expo-router';

import { ServerGuard } from '@/components/server/server-guard';
import { ServerOverview } from '@/components/server/server-overview';
import { SERVER_SEGMENTS } from '@/utils/routes';

export default function ServerRoute() {
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment = SERVER_SEGMENTS.find((value) => value === params.segment) ?? 'jobs';
  return (
    <ServerGuard>{(server) => <ServerOverview server={server} segment={segment} />}</ServerGuard>
  );
}
