import { countBy, pick, sortBy } from 'es-toolkit';

import { getProcessId } from './job-wire';
import { formatExitReason } from './run-wire';
import { convertToSeconds, formatTimestamp } from './wire';
import { createHexId } from '../model/noise';
import {
  getRunState,
  getTaskState,
  isAwaitingApproval,
  resolveTasks,
  type TaskInstance,
  type WorkflowModel,
  type WorkflowRunRecord,
} from '../model/workflow';

export const WORKFLOW_RUN_LIMIT = 50;

function getUpdatedAt(run: WorkflowRunRecord, tasks: TaskInstance[], now: number): number {
  const times = tasks.flatMap((task) => [task.startedAt, task.finishedAt]);
  return convertToSeconds(Math.max(run.createdAt, ...times.filter((time) => time <= now)));
}

function serializeGate(task: TaskInstance, now: number) {
  const { prompt, timeoutMs } = task.definition;
  const isDecided = task.approval && task.finishedAt <= now;
  return {
    approval: isDecided ? { ...task.approval, at: convertToSeconds(task.finishedAt) } : null,
    awaitingApproval: isAwaitingApproval(task, now) || undefined,
    prompt,
    expiresAt: timeoutMs && convertToSeconds(task.startedAt + timeoutMs),
  };
}

function serializeTask(task: TaskInstance, run: WorkflowRunRecord, host: string, now: number) {
  const { definition, mapIndex } = task;
  const state = getTaskState(task, now);
  const isGate = definition.type === 'approval';
  const hasStarted = state !== 'pending' && state !== 'upstream_failed';
  const hasProcess = hasStarted && !isGate;
  const isExecuting = hasProcess && state === 'running';
  const hasFailed = hasProcess && state === 'failed';
  return {
    id: definition.id,
    state: state as string,
    // The daemon counts failed attempts.
    attempt: hasFailed ? (definition.retries ?? 0) + 1 : 0,
    exitCode: hasProcess && !isExecuting ? task.exitCode : null,
    failReason: hasFailed ? formatExitReason(task.exitCode) : null,
    startedAt: hasStarted ? convertToSeconds(task.startedAt) : null,
    finishedAt: task.finishedAt <= now ? convertToSeconds(task.finishedAt) : null,
    updatedAt: getUpdatedAt(run, [task], now),
    host: hasProcess ? host : null,
    pid: isExecuting ? getProcessId(task) : null,
    proc: isExecuting ? createHexId(host).slice(0, 12) : null,
    resources: null,
    nextRetryAt: null,
    mapIndex,
    mapItem: mapIndex === null ? undefined : definition.mapItems?.[mapIndex],
    reusedFrom: task.reusedFrom,
    ...(isGate && hasStarted && serializeGate(task, now)),
  };
}

/** A mapped task is a parent entry, joined by its instances once it has expanded. */
function serializeTasks(tasks: TaskInstance[], run: WorkflowRunRecord, host: string, now: number) {
  const entries: Record<string, ReturnType<typeof serializeTask> & { mapped?: true }> = {};
  const mapped: Record<string, { expandedAt: number; items: string[] }> = {};
  for (const task of sortBy(tasks, ['key'])) {
    const { id, mapItems } = task.definition;
    const entry = serializeTask(task, run, host, now);
    if (mapItems && task.mapIndex === 0) {
      const parent = { ...task, mapIndex: null, startedAt: Infinity, finishedAt: Infinity };
      const state = entry.startedAt === null ? entry.state : 'expanded';
      entries[id] = { ...serializeTask(parent, run, host, now), mapped: true, state };
      if (entry.startedAt !== null) mapped[id] = { expandedAt: entry.startedAt, items: mapItems };
    }
    if (!mapItems || entry.startedAt !== null) entries[task.key] = entry;
  }
  return { tasks: entries, mapped };
}

function serializeRunHeader(run: WorkflowRunRecord, tasks: TaskInstance[], now: number) {
  return {
    runKey: run.runKey,
    runId: run.runId,
    state: getRunState(tasks, now),
    kind: run.kind,
    logicalDate: run.kind === 'scheduled' ? formatTimestamp(run.createdAt) : null,
    createdAt: convertToSeconds(run.createdAt),
    updatedAt: getUpdatedAt(run, tasks, now),
  };
}

export function serializeWorkflowRun(
  workflow: WorkflowModel,
  run: WorkflowRunRecord,
  host: string,
  now: number,
) {
  const tasks = resolveTasks(workflow, run);
  return {
    dag: workflow.name,
    recovery: run.sourceRunKey && { sourceRunKey: run.sourceRunKey },
    ...serializeRunHeader(run, tasks, now),
    ...serializeTasks(tasks, run, host, now),
  };
}

function serializeRunTotals(workflow: WorkflowModel, now: number) {
  const runs = workflow.listRuns(now);
  const latestRun = runs.at(-1);
  if (!latestRun) return undefined;
  const header = serializeRunHeader(latestRun, resolveTasks(workflow, latestRun), now);
  return {
    latestRun: pick(header, ['runKey', 'state', 'kind', 'createdAt', 'updatedAt']),
    runCounts: countBy(runs, (run) => getRunState(resolveTasks(workflow, run), now)),
    totalRuns: runs.length,
  };
}

export function serializeWorkflow(workflow: WorkflowModel, now: number) {
  return {
    name: workflow.name,
    enabled: true,
    scheduled: workflow.cron !== undefined,
    schedule: workflow.cron,
    retainRuns: WORKFLOW_RUN_LIMIT,
    tasks: workflow.tasks.map((task) => ({
      id: task.id,
      type: task.type ?? 'task',
      dependsOn: task.dependsOn ?? [],
      triggerRule: 'all_success',
      retries: task.retries ?? 0,
      mapped: task.mapItems !== undefined,
    })),
    ...serializeRunTotals(workflow, now),
  };
}
