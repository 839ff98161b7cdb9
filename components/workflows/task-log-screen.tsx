import { View } from 'react-native';

import { ConnectionBanner } from '@/components/connection/connection-banner';
import { TaskLogViewer } from '@/components/logs/task-log-viewer';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { navigateBack, Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useWorkflowRun } from '@/hooks/use-workflow-run';
import type { Server } from '@/types/server';
import type { GateReference, Workflow, WorkflowTask } from '@/types/workflow';
import { getWorkflowRunRoute } from '@/utils/routes';
import { createFallbackDefinition } from '@/utils/workflows/task-groups';
import { describeTaskOutcome } from '@/utils/workflows/task-outcome';

import { TaskTiming } from './task-timing';
import { WORKFLOW_STATE_APPEARANCES } from './workflow-appearances';

interface TaskSummaryProps {
  serverId: string;
  task: WorkflowTask;
  workflow: Workflow | undefined;
}

function TaskSummary({ serverId, task, workflow }: TaskSummaryProps) {
  const definition =
    workflow?.tasks.find(({ id }) => id === task.id) ?? createFallbackDefinition(task);
  const appearance = WORKFLOW_STATE_APPEARANCES[task.state];
  const outcome = describeTaskOutcome(task, definition);

  return (
    <View testID="task-summary" className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-2">
        <StatusBadge {...appearance} />
        <TaskTiming serverId={serverId} task={task} definition={definition} />
      </View>
      {outcome !== appearance.label && (
        <Text numberOfLines={3} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {outcome}
        </Text>
      )}
      {task.mapItem !== null && (
        <Text
          selectable
          variant="code"
          color="muted"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {task.mapItem}
        </Text>
      )}
    </View>
  );
}

export function TaskLogScreen({ server, reference }: { server: Server; reference: GateReference }) {
  const { workflowName, runKey, taskKey } = reference;
  const { query, workflow } = useWorkflowRun(server, reference);
  const run = query.data;
  const task = run?.tasks.find(({ key }) => key === taskKey);
  const runRoute = getWorkflowRunRoute(server.id, workflowName, runKey);

  return (
    <Screen
      title={taskKey}
      subtitle={`${workflowName} · ${task?.nodeName ?? server.name}`}
      parentRoute={runRoute}
    >
      {run && task ? (
        <>
          <View className="gap-3 px-4 pb-3">
            <ConnectionBanner isCompact server={server} />
            <TaskSummary serverId={server.id} task={task} workflow={workflow} />
          </View>
          <TaskLogViewer
            server={server}
            task={reference}
            runId={run.runId}
            isRunning={task.state === 'running' || task.state === 'retrying'}
            hasFailed={task.failure !== null}
            hasArchivedLog={server.isDemo && task.endedAt !== null}
          />
        </>
      ) : (
        <ScrollBody>
          <ConnectionBanner server={server} />
          <QueryContent query={query} subject="the task">
            {() => (
              <EmptyState
                icon="archive-outline"
                title="The server no longer has this task"
                action={{ label: 'Back to the run', onPress: () => navigateBack(runRoute) }}
              />
            )}
          </QueryContent>
        </ScrollBody>
      )}
    </Screen>
  );
}
