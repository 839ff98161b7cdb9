import { useLocalSearchParams } from 'expo-router';

import { ServerGuard } from '@/components/server/server-guard';
import { WorkflowRunScreen } from '@/components/workflows/workflow-run-screen';
import { decodeNameParam } from '@/utils/routes';

export default function WorkflowRunRoute() {
  const { workflow, run } = useLocalSearchParams<{ workflow?: string; run?: string }>();
  const reference = { workflowName: decodeNameParam(workflow), runKey: decodeNameParam(run) };
  return (
    <ServerGuard>
      {(server) => (
        <WorkflowRunScreen key={`${workflow}/${run}`} server={server} reference={reference} />
      )}
    </ServerGuard>
  );
}
