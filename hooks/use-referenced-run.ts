import { useState } from 'react';

import { fetchRuns } from '@/services/daemon/runs';
import { getAlerts } from '@/store/alerts-store';
import { getCluster } from '@/store/clusters-store';
import { getJobs } from '@/store/jobs-store';
import { findRunLog, getKeptLogs } from '@/store/kept-logs-store';
import type { Run } from '@/types/run';
import type { Server } from '@/types/server';
import { listPeerRuns } from '@/utils/jobs/run-history';
import { isSameRun, type RunReference } from '@/utils/runs/run-identity';

import { useDaemonQuery } from './use-daemon-query';

function findStoredRun(serverId: string, jobName: string, reference: RunReference): Run | null {
  const candidates = [
    getJobs(serverId).get(jobName)?.lastRun ?? null,
    ...listPeerRuns(getCluster(serverId), jobName),
    ...getAlerts(serverId).flatMap((alert) =>
      alert.type === 'run_failed' && alert.jobName === jobName ? alert.run : [],
    ),
    findRunLog(getKeptLogs(serverId), jobName, reference)?.run ?? null,
  ];
  return candidates.find((run) => isSameRun(run, reference)) ?? null;
}

/** Resolves a route's run from the daemon's history, or from what the phone has stored. */
export function useReferencedRun(server: Server, jobName: string, reference: RunReference) {
  const [run, setRun] = useState(() => findStoredRun(server.id, jobName, reference));
  const { data: listedRuns, isFetching } = useDaemonQuery(server, {
    key: ['runs', jobName],
    fetchData: (client) => fetchRuns(client, jobName),
    refetchIntervalMs: false,
  });

  // The result is held in state, so that it stays after newer runs push it out of the history.
  const listedRun = listedRuns?.find((candidate) => isSameRun(candidate, reference));
  if (listedRun && listedRun !== run) setRun(listedRun);
  return { run, isLoading: isFetching };
}
