import { isEqual } from 'es-toolkit';

import type { JobPaging, Suppression, PagingScope, ServerPaging } from '@/types/paging';
import { DEFAULT_QUIET_HOURS } from '@/utils/paging/quiet-hours';
import { NO_SUPPRESSION } from '@/utils/paging/suppression';

import { createRecordStore } from './persistence/create-record-store';
import { createServerCollectionStore } from './persistence/create-server-collection-store';
import { createServerRecordStore } from './persistence/create-server-store';

const DEFAULT_JOB_PAGING: JobPaging = { ...NO_SUPPRESSION, isCritical: false };

export const usePhonePagingStore = createRecordStore('phone-paging', {
  quietHours: DEFAULT_QUIET_HOURS,
  requiresUnlockToApprove: false,
});

const serverStore = createServerRecordStore<ServerPaging>('server-paging', {
  ...NO_SUPPRESSION,
  isSilenceAlertOn: null,
});

/** Settings by job name. A job with the default settings has no entry. */
const jobStore = createServerCollectionStore<JobPaging>('job-paging');

export const {
  useStore: useServerPagingStore,
  useValue: useServerPaging,
  getValue: getServerPaging,
} = serverStore;

export const useJobPagingStore = jobStore.useStore;

export function getJobPaging(serverId: string, jobName: string): JobPaging {
  return jobStore.getValue(serverId).get(jobName) ?? DEFAULT_JOB_PAGING;
}

/** The default settings if `jobName` is null. */
export function useJobPaging({ serverId, jobName }: PagingScope): JobPaging {
  const paging = useJobPagingStore((jobs) =>
    jobName === null ? undefined : jobs[serverId]?.get(jobName),
  );
  return paging ?? DEFAULT_JOB_PAGING;
}

export function updateServerPaging(serverId: string, changes: Partial<ServerPaging>): void {
  serverStore.setValue(serverId, { ...getServerPaging(serverId), ...changes });
}

export function updateJobPaging(
  serverId: string,
  jobName: string,
  changes: Partial<JobPaging>,
): void {
  const paging = { ...getJobPaging(serverId, jobName), ...changes };
  if (isEqual(paging, DEFAULT_JOB_PAGING)) jobStore.deleteItems(serverId, [jobName]);
  else jobStore.putItems(serverId, [[jobName, paging]]);
}

export function updateSuppression(scope: PagingScope, changes: Partial<Suppression>): void {
  if (scope.jobName === null) updateServerPaging(scope.serverId, changes);
  else updateJobPaging(scope.serverId, scope.jobName, changes);
}
