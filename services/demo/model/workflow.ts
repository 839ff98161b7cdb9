import type { LogLine } from './log';

export interface TaskDefinition {
  id: string;
  type?: 'task' | 'approval' | 'sensor';
  dependsOn?: string[];
  retries?: number;
  /** Expands the task into one instance per item. */
  mapItems?: string[];
  /** Defaults to 0. An approval lasts until its decision or `timeoutMs`. */
  durationMs?: number;
  exitCode?: number;
  prompt?: string;
  timeoutMs?: number;
  createLog?(task: TaskInstance): LogLine[];
}

export interface WorkflowDefinition {
  name: string;
  cron?: string;
  /** In dependency order. */
  tasks: TaskDefinition[];
}

/** How one run's task departs from its definition. */
export interface TaskOverride {
  startedAt?: number;
  finishedAt?: number;
  durationMs?: number;
  exitCode?: number;
  approval?: { decision: 'approved' | 'rejected'; by: string };
  /** The run whose result a recovery run reuses. */
  reusedFrom?: string;
  log?: LogLine[];
}

export interface WorkflowRunRecord {
  runKey: string;
  runId: string;
  kind: 'scheduled' | 'manual' | 'recovery';
  createdAt: number;
  /** The failed run that a recovery run continues. */
  sourceRunKey?: string;
  /** By task key. */
  overrides: Record<string, TaskOverride>;
}

export interface WorkflowModel extends WorkflowDefinition {
  /** Returns the retained runs created by `now`, oldest first. */
  listRuns(now: number): WorkflowRunRecord[];
}

/** A task's whole timeline. A time is Infinity while it depends on an undecided event. */
export interface TaskInstance extends TaskOverride {
  key: string;
  definition: TaskDefinition;
  mapIndex: number | null;
  startedAt: number;
  finishedAt: number;
  exitCode: number;
  finalState: 'success' | 'failed' | 'upstream_failed';
}

function resolveInstance(
  definition: TaskDefinition,
  mapIndex: number | null,
  run: WorkflowRunRecord,
  dependencies: TaskInstance[],
): TaskInstance {
  const key = mapIndex === null ? definition.id : `${definition.id}#${mapIndex}`;
  const override = run.overrides[key] ?? {};
  const startedAt =
    override.startedAt ?? Math.max(run.createdAt, ...dependencies.map((task) => task.finishedAt));
  const exitCode = override.exitCode ?? definition.exitCode ?? 0;
  const instance = { ...override, key, definition, mapIndex, startedAt, exitCode };
  if (dependencies.some((task) => task.finalState !== 'success')) {
    return { ...instance, finishedAt: startedAt, finalState: 'upstream_failed' };
  }

  const isGate = definition.type === 'approval';
  const defaultMs = isGate ? (definition.timeoutMs ?? Infinity) : (definition.durationMs ?? 0);
  const isSuccess = isGate ? override.approval?.decision === 'approved' : exitCode === 0;
  return {
    ...instance,
    finishedAt: override.finishedAt ?? startedAt + (override.durationMs ?? defaultMs),
    finalState: isSuccess ? 'success' : 'failed',
  };
}

export function resolveTasks(workflow: WorkflowDefinition, run: WorkflowRunRecord): TaskInstance[] {
  const tasks: TaskInstance[] = [];
  for (const definition of workflow.tasks) {
    const dependencies = tasks.filter((task) => definition.dependsOn?.includes(task.definition.id));
    for (const mapIndex of definition.mapItems?.keys() ?? [null]) {
      tasks.push(resolveInstance(definition, mapIndex, run, dependencies));
    }
  }
  return tasks;
}

export function getTaskState(task: TaskInstance, now: number) {
  if (task.finishedAt <= now) return task.finalState;
  return task.startedAt <= now ? 'running' : 'pending';
}

/** Only a scripted log outlives its task. */
export function hasArchivedLog(task: TaskInstance, now: number): boolean {
  const hasRun = task.finishedAt <= now && task.finalState !== 'upstream_failed';
  return hasRun && task.definition.createLog !== undefined;
}

export function isAwaitingApproval(task: TaskInstance, now: number): boolean {
  return task.definition.type === 'approval' && getTaskState(task, now) === 'running';
}

export function getRunState(tasks: TaskInstance[], now: number) {
  if (tasks.some((task) => task.finishedAt > now)) return 'running';
  return tasks.every((task) => task.finalState === 'success') ? 'success' : 'failed';
}
