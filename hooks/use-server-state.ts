import { useCluster } from '@/store/clusters-store';
import { useConnection } from '@/store/connections-store';
import { useJobs } from '@/store/jobs-store';
import { useWorkflowOverview } from '@/store/workflow-overviews-store';
import type { Health } from '@/types/connection';
import type { Server } from '@/types/server';
import { countJobs, getHealth, type ServerState } from '@/utils/health';

import { useClockValue } from './use-now';

export function useServerState(server: Server): ServerState & { health: Health } {
  const jobs = useJobs(server.id);
  const state = {
    pollSeconds: server.pollSeconds,
    connection: useConnection(server.id),
    jobCounts: countJobs(jobs),
    cluster: useCluster(server.id),
    workflows: useWorkflowOverview(server.id),
  };
  return { ...state, health: useClockValue((now) => getHealth(state, now)) };
}
