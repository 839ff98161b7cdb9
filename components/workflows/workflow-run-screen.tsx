import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { ListActivity } from '@/components/ui/list-activity';
import { LIST_PROPS } from '@/components/ui/list-props';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useWorkflowRun } from '@/hooks/use-workflow-run';
import type { Server } from '@/types/server';
import type { WorkflowRunReference, WorkflowTask } from '@/types/workflow';
import { getServerRoute } from '@/utils/routes';
import { getTaskLogRoute } from '@/utils/workflows/routes';
import { describeRunKind } from '@/utils/workflows/run-list';
import { createTaskListRows, groupTasks } from '@/utils/workflows/task-groups';

import { RunDetails } from './run-details';
import { RunHeader } from './run-header';
import { TaskGraph } from './task-graph';
import { TaskRow } from './task-row';

const TASK_VIEWS = [
  { value: 'list', label: 'Tasks' },
  { value: 'graph', label: 'Graph' },
] as const;

interface WorkflowRunScreenProps {
  server: Server;
  reference: WorkflowRunReference;
}

export function WorkflowRunScreen({ server, reference }: WorkflowRunScreenProps) {
  const { query, summary, workflow } = useWorkflowRun(server, reference);
  const [taskView, setTaskView] = useState<'list' | 'graph'>('list');
  const [expansionById, setExpansionById] = useState<ReadonlyMap<string, boolean>>(new Map());
  const run = query.data;
  const groups = groupTasks(workflow?.tasks ?? [], run?.tasks ?? []);

  function selectTask(task: WorkflowTask, shouldExpand: boolean): void {
    if (task.state !== 'expanded') {
      router.push(getTaskLogRoute(server.id, { ...reference, taskKey: task.key }));
      return;
    }
    setExpansionById(new Map(expansionById).set(task.key, shouldExpand));
    setTaskView('list');
  }

  return (
    <Screen
      title={reference.workflowName}
      subtitle={summary ? `${describeRunKind(summary)} · ${server.name}` : server.name}
      parentRoute={getServerRoute(server.id, 'workflows')}
    >
      <ListActivity>
        <FlashList
          {...LIST_PROPS}
          data={taskView === 'list' ? createTaskListRows(groups, expansionById) : []}
          keyExtractor={({ group, instance }) => (instance ?? group.task).key}
          renderItem={({ item }) => (
            <TaskRow
              serverId={server.id}
              row={item}
              onPress={() => selectTask(item.instance ?? item.group.task, !item.isExpanded)}
            />
          )}
          refreshControl={<PullToRefresh onRefresh={() => query.refetch()} />}
          ListHeaderComponent={
            <View className="gap-3 pb-3 pt-1">
              <RunHeader server={server} summary={summary} run={run} groups={groups} />
              <QueryContent query={query} subject="the tasks">
                {() =>
                  run && (
                    <SegmentedControl
                      label="Task view"
                      options={TASK_VIEWS}
                      value={taskView}
                      onChange={setTaskView}
                    />
                  )
                }
              </QueryContent>
              {run && taskView === 'graph' && (
                <TaskGraph groups={groups} onSelect={({ task }) => selectTask(task, true)} />
              )}
            </View>
          }
          ListFooterComponent={
            <View className="gap-4 pt-2">
              {run && <RunDetails server={server} run={run} workflow={workflow} />}
            </View>
          }
        />
      </ListActivity>
    </Screen>
  );
}
