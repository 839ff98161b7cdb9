import { fetchRuns } from '@/services/daemon/runs';
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';

import { useDaemonQuery } from './use-daemon-query';

/** The job's latest runs on the paired node, oldest first. */
export function useJobRuns(server: Server, job: Job) {
  return useDaemonQuery(server, {
    key: ['runs', job.name],
    fetchData: (client) => fetchRuns(client, job.name),
    revision: job.lastRun?.endedAt,
    refetchIntervalMs: false,
  });
}
