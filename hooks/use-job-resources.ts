import { SECOND_MS } from '@/constants/time';
import { fetchLedgerResources, fetchResourceHistory } from '@/services/daemon/resources';
import { RUN_LIST_LIMIT } from '@/services/daemon/runs';
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';
import { findRunResources, type RunTimes } from '@/utils/runs/resource-runs';

import { useDaemonQuery } from './use-daemon-query';

const LIVE_INTERVAL_MS = 2 * SECOND_MS;
const LEDGER_RUN_LIMIT = 500;

/** The job's running instances and its last finished run. */
export function useLatestResources(server: Server, job: Job) {
  return useDaemonQuery(server, {
    key: ['latest-resources', job.name],
    fetchData: (client) => fetchResourceHistory(client, job.name, 1),
    revision: `${job.lastRun?.endedAt}:${job.isRunning}`,
    refetchIntervalMs: job.isRunning ? LIVE_INTERVAL_MS : false,
    isPersisted: !job.isRunning,
  });
}

/** The finished runs among which `run` must be, if the daemon still has its samples. */
export function useRecordedResources(server: Server, job: Job, run: RunTimes) {
  const recentQuery = useDaemonQuery(server, {
    key: ['recent-resources', job.name],
    fetchData: async (client) =>
      (await fetchResourceHistory(client, job.name, RUN_LIST_LIMIT)).runs,
    revision: job.lastRun?.endedAt,
    refetchIntervalMs: false,
    isPersisted: false,
  });
  const recentRuns = recentQuery.data;
  const isOlderThanList = (run.endedAt ?? 0) < (recentRuns?.[0]?.endedAt ?? Infinity);
  const needsLedger =
    recentRuns !== undefined && isOlderThanList && !findRunResources(recentRuns, run);
  const ledgerQuery = useDaemonQuery(server, {
    key: ['ledger-resources', job.name],
    fetchData: (client) => fetchLedgerResources(client, job.name, LEDGER_RUN_LIMIT),
    refetchIntervalMs: false,
    isPersisted: false,
    isEnabled: needsLedger,
  });
  return needsLedger ? ledgerQuery : recentQuery;
}
