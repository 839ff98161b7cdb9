import { useJobPaging, usePhonePagingStore, useServerPaging } from '@/store/paging-settings-store';
import type { PagingScope, QuietHours } from '@/types/paging';

/** The quiet hours that a server or job has when it has none of its own. */
export interface ParentQuietHours {
  label: string;
  quietHours: QuietHours;
}

export function useQuietHours(scope: PagingScope): {
  ownHours: QuietHours | null;
  parent: ParentQuietHours;
} {
  const phoneHours = usePhonePagingStore((state) => state.quietHours);
  const serverHours = useServerPaging(scope.serverId).quietHours;
  const jobHours = useJobPaging(scope).quietHours;
  if (scope.jobName === null) {
    return {
      ownHours: serverHours,
      parent: { label: 'Same as this phone', quietHours: phoneHours },
    };
  }
  const quietHours = serverHours ?? phoneHours;
  return { ownHours: jobHours, parent: { label: 'Same as its server', quietHours } };
}
