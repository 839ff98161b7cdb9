import type { ManualStart, ManualStartTarget } from '@/types/trigger';

import { createServerRecordStore } from './persistence/create-server-store';

const MAX_MANUAL_STARTS = 200;

/** Runs that this phone started, oldest first. The daemon does not record who started a run. */
export const manualStartsStore = createServerRecordStore<ManualStart[]>('manual-starts', []);

/** Call it once a start is accepted. `daemonTime` is when the request was sent. */
export function recordManualStart(
  serverId: string,
  target: ManualStartTarget,
  daemonTime: number,
): void {
  const starts = [...manualStartsStore.getValue(serverId), { ...target, requestedAt: daemonTime }];
  manualStartsStore.setValue(serverId, starts.slice(-MAX_MANUAL_STARTS));
}
