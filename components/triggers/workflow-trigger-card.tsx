import { manualStartsStore } from '@/store/manual-starts-store';
import type { Server } from '@/types/server';
import { explainWorkflowRun, type WorkflowRunOrigin } from '@/utils/triggers/workflow-trigger';

import { TriggerCard } from './trigger-card';

export function WorkflowTriggerCard({ server, ...origin }: WorkflowRunOrigin & { server: Server }) {
  const manualStarts = manualStartsStore.useValue(server.id);
  return <TriggerCard trigger={explainWorkflowRun(origin, manualStarts)} />;
}
