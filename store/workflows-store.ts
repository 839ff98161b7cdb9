import { isEqual } from 'es-toolkit';

import type { WorkflowSnapshot } from '@/types/workflow';
import { createWorkflowOverview } from '@/utils/workflows/overview';

import { createServerCollectionStore } from './persistence/create-server-collection-store';
import { getWorkflowOverview, setWorkflowOverview } from './workflow-overviews-store';

/** Snapshots by workflow name. A snapshot keeps its object identity until its data changes. */
export const {
  useValue: useWorkflowSnapshots,
  useItem: useWorkflowSnapshot,
  getValue: getWorkflowSnapshots,
  putItems: putWorkflowSnapshots,
  deleteItems: deleteWorkflowSnapshots,
} = createServerCollectionStore<WorkflowSnapshot>('workflows');

/** Derives the overview from the snapshots, and writes it only if it changed. */
export function refreshWorkflowOverview(serverId: string): void {
  const overview = createWorkflowOverview(getWorkflowSnapshots(serverId).values());
  if (!isEqual(overview, getWorkflowOverview(serverId))) setWorkflowOverview(serverId, overview);
}
