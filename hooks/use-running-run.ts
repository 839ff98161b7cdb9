import { fetchRunningSince } from '@/services/daemon/running-since';
import type { Job } from '@/types/job';
import type { Run } from '@/types/run';
import type { Server } from '@/types/server';

import { useDaemonQuery } from './use-daemon-query';

/** The job's running instance. Its `startedAt` is null while the start time is unknown. */
export function useRunningRun(server: Server, job: Job): Run | null {
  const { data: startedAt = null } = useDaemonQuery(server, {
    key: ['running-since', job.name, job.lastRun?.endedAt ?? null],
    fetchData: (client) => fetchRunningSince(client, job.name),
    isEnabled: job.isRunning && job.currentRun === null,
    isPersisted: false,
  });
  if (!job.isRunning) return null;

  return (
    job.currentRun ?? {
      state: 'running',
      startedAt,
      endedAt: null,
      durationMs: null,
      exitCode: null,
      reason: null,
      peerName: job.ownerPeerName,
      reportedTrigger: null,
      logSocketPath: null,
    }
  );
}
