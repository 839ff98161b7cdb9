import { useLayoutEffect } from 'react';

import { fetchDaemonTotals } from '@/services/daemon/trends';
import { useJobTotals } from '@/store/daily-totals-store';
import { recordRunLedger, recordRunList } from '@/sync/trends/record-run-list';
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';

import { useDaemonQuery } from './use-daemon-query';
import { useJobRuns } from './use-job-runs';

/** Adds all the history that the daemon serves to the job's daily totals, and returns them. */
export function useJobTrends(server: Server, job: Job) {
  const runsQuery = useJobRuns(server, job);
  const { data: runs, dataUpdatedAt } = runsQuery;

  // A layout effect, so that the empty state is not painted between the runs and their totals.
  useLayoutEffect(() => {
    if (runs) recordRunList(server.id, job.name, runs, dataUpdatedAt);
  }, [server.id, job.name, runs, dataUpdatedAt]);

  useDaemonQuery(server, {
    key: ['ledger-totals', job.name],
    fetchData: (client) => recordRunLedger(client, server.id, job.name, runs ?? []),
    refetchIntervalMs: false,
    isPersisted: false,
    isEnabled: runsQuery.isFetchedAfterMount && runs !== undefined,
  });
  const daemonTotalsQuery = useDaemonQuery(server, {
    key: ['daemon-totals', job.name],
    fetchData: (client) => fetchDaemonTotals(client, job.name),
    revision: job.lastRun?.endedAt,
    refetchIntervalMs: false,
  });

  return { days: useJobTotals(server.id, job.name).days, runsQuery, daemonTotalsQuery };
}
