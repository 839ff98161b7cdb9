import type { DaemonClient } from '@/services/daemon/client';
import { fetchRunLedger, RUN_LIST_LIMIT } from '@/services/daemon/runs';
import { getConnection, getDaemonTime } from '@/store/connections-store';
import { getJobTotals, saveRunBatches } from '@/store/daily-totals-store';
import type { Run } from '@/types/run';
import { isRangeCounted, TOTALS_RETENTION_MS } from '@/utils/trends/daily-totals';
import { createListBatch } from '@/utils/trends/run-batches';

/** `runs` are the job's latest runs at the phone time `fetchedAt`. */
export function recordRunList(
  serverId: string,
  jobName: string,
  runs: Run[],
  fetchedAt: number,
): void {
  const batch = createListBatch(runs, fetchedAt + getConnection(serverId).clockOffsetMs);
  if (batch) saveRunBatches(serverId, new Map([[jobName, [batch]]]), 'screen');
}

/**
 * Records the longer run ledger if days before `listedRuns` are missing from the totals.
 * Resolves to the number of runs that it read.
 */
export async function recordRunLedger(
  client: DaemonClient,
  serverId: string,
  jobName: string,
  listedRuns: Run[],
): Promise<number> {
  const retainedSince = getDaemonTime(serverId) - TOTALS_RETENTION_MS;
  const listedSince = listedRuns[0]?.endedAt ?? 0;
  if (listedRuns.length < RUN_LIST_LIMIT || listedSince <= retainedSince) return 0;
  const { countedRanges } = getJobTotals(serverId, jobName);
  if (isRangeCounted(countedRanges, [retainedSince, listedSince])) return 0;

  const requestedAt = Date.now();
  const runs = await fetchRunLedger(client, jobName);
  recordRunList(serverId, jobName, runs, requestedAt);
  return runs.length;
}
