import { useIsDataCached } from '@/components/ui/cached-data';
import { Text } from '@/components/ui/text';
import { useClockValue } from '@/hooks/use-now';
import type { TaskDefinition, WorkflowTask } from '@/types/workflow';
import { describeTaskFacts } from '@/utils/workflows/task-outcome';

interface TaskFactsProps {
  serverId: string;
  task: WorkflowTask;
  definition: TaskDefinition;
}

/** A task's duration and attempts, updated while it runs. */
export function TaskTiming({ serverId, task, definition }: TaskFactsProps) {
  const isCached = useIsDataCached();
  const text = useClockValue((now) => describeTaskFacts(task, definition, now), serverId);
  // A cached task may have ended, so its elapsed time must not keep counting.
  if (text === '' || (isCached && task.endedAt === null)) return null;
  return (
    <Text variant="footnote" color="muted">
      {text}
    </Text>
  );
}
