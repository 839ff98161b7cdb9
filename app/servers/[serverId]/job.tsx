import { useLocalSearchParams } from 'expo-router';

import { JobDetail } from '@/components/job-detail/job-detail';
import { ServerGuard } from '@/components/server/server-guard';
import { decodeNameParam } from '@/utils/routes';

export default function JobRoute() {
  const jobName = decodeNameParam(useLocalSearchParams<{ job?: string }>().job);
  return (
    <ServerGuard>
      {(server) => <JobDetail key={`${server.id}/${jobName}`} server={server} jobName={jobName} />}
    </ServerGuard>
  );
}
