import { sortBy } from 'es-toolkit';

import type { TaskDefinition, TaskState, WorkflowTask } from '@/types/workflow';

import { sortByDependencies } from './task-order';
import { isTaskFailed } from './task-state';

/** A mapped task takes the first of these states that one of its instances has. */
const GROUP_STATE_PRIORITY: TaskState[] = [
  'failed',
  'timed_out',
  'interrupted',
  'unknown',
  'waiting_approval',
  'retrying',
  'running',
  'queued',
  'pending',
  'blocked',
  'succeeded',
  'skipped',
];

const MAX_INSTANCES_EXPANDED_BY_DEFAULT = 5;

/** One task of the workflow in one run. */
export interface TaskGroup {
  definition: TaskDefinition;
  task: WorkflowTask;
  /** The instances of a mapped task, by map index. */
  instances: WorkflowTask[];
  /** Never `expanded`. */
  state: TaskState;
}

export interface TaskListRow {
  group: TaskGroup;
  /** Null for the group's own row. */
  instance: WorkflowTask | null;
  isExpanded: boolean;
}

/** For a task that the configuration no longer has. */
export function createFallbackDefinition(task: WorkflowTask): TaskDefinition {
  const isGate = task.verdict !== null || task.state === 'waiting_approval';
  return { id: task.id, kind: isGate ? 'gate' : 'unknown', dependencyIds: [], maxAttempts: 1 };
}

function createGroup(definition: TaskDefinition, task: WorkflowTask, instances: WorkflowTask[]) {
  const states = new Set(instances.map((instance) => instance.state));
  // A task mapped over an empty list has succeeded.
  const groupState = GROUP_STATE_PRIORITY.find((state) => states.has(state)) ?? 'succeeded';
  return {
    definition,
    task,
    instances: sortBy(instances, ['mapIndex']),
    state: task.state === 'expanded' ? groupState : task.state,
  };
}

/** Returns a run's tasks in dependency order. Tasks without a definition follow, by start time. */
export function groupTasks(
  definitions: readonly TaskDefinition[],
  tasks: readonly WorkflowTask[],
): TaskGroup[] {
  const instancesById = new Map(tasks.map((task) => [task.key, [] as WorkflowTask[]]));
  const topLevelTasks = new Map<string, WorkflowTask>();
  for (const task of tasks) {
    const instances = task.key === task.id ? undefined : instancesById.get(task.id);
    if (instances) instances.push(task);
    else topLevelTasks.set(task.key, task);
  }

  const definedIds = new Set(definitions.map(({ id }) => id));
  const undefinedTasks = [...topLevelTasks.values()].filter(({ key }) => !definedIds.has(key));
  const orderedDefinitions = [
    ...sortByDependencies(definitions),
    ...sortBy(undefinedTasks, [(task) => task.startedAt ?? Infinity]).map((task) =>
      createFallbackDefinition({ ...task, id: task.key }),
    ),
  ];
  return orderedDefinitions.flatMap((definition) => {
    const task = topLevelTasks.get(definition.id);
    return task ? createGroup(definition, task, instancesById.get(task.key) ?? []) : [];
  });
}

/** True if the task has instances to list or a log to open. A gate runs no command. */
export function isSelectable({ definition, instances }: TaskGroup, task: WorkflowTask): boolean {
  if (task.state === 'expanded') return instances.length > 0;
  return definition.kind !== 'gate' && task.startedAt !== null;
}

/** `expansionById` holds the groups that the user expanded or collapsed. Failures never collapse. */
export function createTaskListRows(
  groups: readonly TaskGroup[],
  expansionById: ReadonlyMap<string, boolean>,
): TaskListRow[] {
  return groups.flatMap((group) => {
    const isSmall = group.instances.length <= MAX_INSTANCES_EXPANDED_BY_DEFAULT;
    const isExpanded = expansionById.get(group.definition.id) ?? isSmall;
    const instances = group.instances.filter(({ state }) => isExpanded || isTaskFailed(state));
    return [null, ...instances].map((instance) => ({ group, instance, isExpanded }));
  });
}
