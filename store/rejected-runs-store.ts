import { DAY_MS } from '@/constants/time';
import type { WorkflowRunReference } from '@/types/workflow';

import { createServerRecordStore } from './persistence/create-server-store';

const RETENTION_MS = 30 * DAY_MS;

interface RejectedRun extends WorkflowRunReference {
  /** Epoch milliseconds on the phone's clock. */
  rejectedAt: number;
}

const store = createServerRecordStore<RejectedRun[]>('rejected-runs', []);

/** Workflow runs that must fail because this phone rejected one of their gates. */
export const getRejectedRuns = store.getValue;

export function addRejectedRun(serverId: string, run: WorkflowRunReference): void {
  const { workflowName, runKey } = run;
  const now = Date.now();
  const retainedRuns = getRejectedRuns(serverId).filter(
    ({ rejectedAt }) => now - rejectedAt < RETENTION_MS,
  );
  store.setValue(serverId, [...retainedRuns, { workflowName, runKey, rejectedAt: now }]);
}
