import { ServerGuard } from '@/components/server/server-guard';
import { WorkflowPicker } from '@/components/workflows/workflow-picker';

export default function StartWorkflowRoute() {
  return <ServerGuard>{(server) => <WorkflowPicker server={server} />}</ServerGuard>;
}
