import type { WorkflowOverview } from '@/types/workflow';

import { createServerRecordStore } from './persistence/create-server-store';

export const {
  useStore: useWorkflowOverviewsStore,
  useValue: useWorkflowOverview,
  getValue: getWorkflowOverview,
  setValue: setWorkflowOverview,
} = createServerRecordStore<WorkflowOverview>('workflow-overview', {
  qualifiedTaskNames: [],
  failedWorkflowNames: [],
  pendingGates: [],
  isIncomplete: false,
});

export function markOverviewIncomplete(serverId: string): void {
  const overview = getWorkflowOverview(serverId);
  if (!overview.isIncomplete) setWorkflowOverview(serverId, { ...overview, isIncomplete: true });
}
