import { isEqual, orderBy } from 'es-toolkit';

import type { JobTotals, RunBatch } from '@/types/trend';
import {
  EMPTY_TOTALS,
  getDayStart,
  mergeBatch,
  removeExpiredDays,
} from '@/utils/trends/daily-totals';

import { getDaemonTime } from './connections-store';
import { createServerCollectionStore } from './persistence/create-server-collection-store';

/** For each server. The jobs that the user opened most recently take precedence. */
export const MAX_RECORDED_JOB_COUNT = 200;

interface TotalsRecord {
  totals: JobTotals;
  /** The start of the day on which the user last opened the job, or 0. */
  viewedAt: number;
}

const EMPTY_RECORD: TotalsRecord = { totals: EMPTY_TOTALS, viewedAt: 0 };

const store = createServerCollectionStore<TotalsRecord>('daily-totals');

export function getRecordedJobNames(serverId: string): string[] {
  return [...store.getValue(serverId).keys()];
}

export function getJobTotals(serverId: string, jobName: string): JobTotals {
  return store.getValue(serverId).get(jobName)?.totals ?? EMPTY_TOTALS;
}

export function useJobTotals(serverId: string, jobName: string): JobTotals {
  return store.useItem(serverId, jobName)?.totals ?? EMPTY_TOTALS;
}

/** Merges batches into their jobs' totals, and applies the retention and the job limit. */
export function saveRunBatches(
  serverId: string,
  batchesByJobName: ReadonlyMap<string, RunBatch[]>,
  source: 'poll' | 'screen',
): void {
  const now = getDaemonTime(serverId);
  const records = store.getValue(serverId);

  function updateRecord(jobName: string): [string, TotalsRecord] {
    const record = records.get(jobName) ?? EMPTY_RECORD;
    const batches = batchesByJobName.get(jobName) ?? [];
    const updatedRecord = {
      totals: removeExpiredDays(batches.reduce(mergeBatch, record.totals), now),
      viewedAt: source === 'screen' && batches.length > 0 ? getDayStart(now) : record.viewedAt,
    };
    return [jobName, isEqual(updatedRecord, record) ? record : updatedRecord];
  }

  const entries = [...new Set([...batchesByJobName.keys(), ...records.keys()])]
    .map(updateRecord)
    .filter(([, { totals }]) => totals.days.length > 0);
  const rankedEntries = orderBy(entries, [([, record]) => record.viewedAt], ['desc']);
  store.setValue(serverId, new Map(rankedEntries.slice(0, MAX_RECORDED_JOB_COUNT)));
}
