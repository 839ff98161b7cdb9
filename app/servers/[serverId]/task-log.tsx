import { useLocalSearchParams } from 'expo-router';

import { ServerGuard } from '@/components/server/server-guard';
import { TaskLogScreen } from '@/components/workflows/task-log-screen';
import { decodeNameParam } from '@/utils/routes';

export default function TaskLogRoute() {
  const params = useLocalSearchParams<{ workflow?: string; run?: string; task?: string }>();
  const reference = {
    workflowName: decodeNameParam(params.workflow),
    runKey: decodeNameParam(params.run),
    taskKey: decodeNameParam(params.task),
  };
  return (
    <ServerGuard>{(server) => <TaskLogScreen server={server} reference={reference} />}</ServerGuard>
  );
}
