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
export function TaskFacts({ serverId, task, definition }: TaskFactsProps) {
  const facts = useClockValue((now) => describeTaskFacts(task, definition, now), serverId);
  if (facts === '') return null;
  return (
    <Text variant="footnote" color="muted">
      {facts}
    </Text>
  );
}
