import { z } from 'zod';

import { hasHttpStatus } from '@/services/transport/request-error';
import type {
  GateVerdict,
  TaskFailure,
  TaskState,
  WorkflowRun,
  WorkflowRunReference,
  WorkflowRunSummary,
  WorkflowTask,
} from '@/types/workflow';

import type { DaemonClient } from './client';
import { mapRunState } from './runs';
import { orNull } from './wire';
import {
  buildRunPath,
  epochSecondsSchema,
  FINISHED_WIRE_TASK_STATES,
  mapWorkflowRunState,
  parameterValueSchema,
} from './workflow-wire';

const MAX_MAP_ITEM_LENGTH = 200;

const TASK_STATES = new Map<string, TaskState>([
  ['pending', 'pending'],
  ['running', 'running'],
  ['up_for_retry', 'retrying'],
  ['success', 'succeeded'],
  ['upstream_failed', 'blocked'],
  ['skipped', 'skipped'],
  ['expanded', 'expanded'],
]);

const taskSchema = z.object({
  id: orNull(z.string()),
  state: z.string().catch(''),
  attempt: z.number().catch(0),
  pokeCount: z.number().catch(0),
  startedAt: orNull(epochSecondsSchema),
  finishedAt: orNull(epochSecondsSchema),
  nextRetryAt: orNull(epochSecondsSchema),
  nextPokeAt: orNull(epochSecondsSchema),
  exitCode: orNull(z.number()),
  failReason: orNull(z.string()),
  skipReason: orNull(z.object({ detail: z.string() })),
  host: orNull(z.string()),
  queued: orNull(z.object({})),
  mapIndex: orNull(z.number()),
  mapItem: z.unknown().optional(),
  reusedFrom: orNull(z.string()),
  awaitingApproval: orNull(z.boolean()),
  approval: orNull(
    z.object({
      decision: z.enum(['approved', 'rejected', 'expired']),
      by: orNull(z.string()),
      at: orNull(epochSecondsSchema),
    }),
  ),
  prompt: orNull(z.string()),
  expiresAt: orNull(epochSecondsSchema),
});

const runSchema = z.object({
  runId: orNull(z.string()),
  state: z.string().catch(''),
  kind: z.string().catch(''),
  createdAt: epochSecondsSchema,
  updatedAt: epochSecondsSchema,
  tasks: z.record(z.string(), taskSchema.catch(taskSchema.parse({}))),
  params: orNull(z.record(z.string(), parameterValueSchema)),
  configurationRevision: orNull(z.string()),
  recovery: orNull(z.object({ sourceRunKey: z.string() })),
});

type WireTask = z.infer<typeof taskSchema>;
type WireRun = z.infer<typeof runSchema>;

function mapFailure({ state, exitCode, failReason }: WireTask): TaskFailure | null {
  if (state !== 'failed' && state !== 'up_for_retry') return null;
  if (failReason === 'reconciled-crash') return 'interrupted';
  const hasTimedOut =
    failReason === 'sensor timed out' || mapRunState('failure', exitCode) === 'timed_out';
  return hasTimedOut ? 'timed_out' : 'failed';
}

function mapTaskState(task: WireTask): TaskState {
  if (task.state === 'running' && task.awaitingApproval) return 'waiting_approval';
  if (task.state === 'pending' && task.queued) return 'queued';
  return TASK_STATES.get(task.state) ?? mapFailure(task) ?? 'unknown';
}

function mapVerdict({ approval, startedAt, finishedAt, expiresAt }: WireTask): GateVerdict | null {
  if (approval) return { state: approval.decision, decidedBy: approval.by, decidedAt: approval.at };
  const hasExpired =
    startedAt !== null && finishedAt !== null && expiresAt !== null && finishedAt >= expiresAt;
  return hasExpired ? { state: 'expired', decidedBy: null, decidedAt: expiresAt } : null;
}

/** `task.attempt` counts failed attempts only. */
function countAttempts(task: WireTask): number {
  const isLastAttemptCounted = !['running', 'success', 'skipped'].includes(task.state);
  return isLastAttemptCounted || task.startedAt === null ? task.attempt : task.attempt + 1;
}

function formatMapItem(item: unknown): string {
  const text = typeof item === 'string' ? item : JSON.stringify(item ?? null);
  return text.slice(0, MAX_MAP_ITEM_LENGTH);
}

function mapTask(key: string, task: WireTask): WorkflowTask {
  return {
    key,
    id: task.id ?? key.replace(/#\d+$/, ''),
    state: mapTaskState(task),
    startedAt: task.startedAt,
    endedAt: task.finishedAt,
    attemptCount: countAttempts(task),
    pokeCount: task.pokeCount,
    nextAttemptAt: task.state === 'up_for_retry' ? task.nextRetryAt : task.nextPokeAt,
    failure: mapFailure(task),
    exitCode: task.exitCode,
    reason: task.skipReason?.detail ?? task.failReason,
    nodeName: task.host,
    mapIndex: task.mapIndex,
    mapItem: task.mapIndex === null ? null : formatMapItem(task.mapItem),
    isReused: task.reusedFrom !== null,
    verdict: mapVerdict(task),
  };
}

function mapSummary(reference: WorkflowRunReference, run: WireRun): WorkflowRunSummary {
  const { workflowName, runKey } = reference;
  const taskStates = Object.values(run.tasks).map((task) => task.state);
  const pendingGates = Object.entries(run.tasks)
    .filter(([, task]) => mapTaskState(task) === 'waiting_approval')
    .map(([taskKey, { startedAt, prompt, expiresAt }]) => ({
      workflowName,
      runKey,
      taskKey,
      waitingSince: startedAt ?? run.updatedAt,
      prompt,
      expiresAt,
    }));
  const state = mapWorkflowRunState(run.state);
  return {
    workflowName,
    runKey,
    state: state === 'running' && pendingGates.length > 0 ? 'waiting_approval' : state,
    kind: run.kind,
    startedAt: run.createdAt,
    updatedAt: run.updatedAt,
    taskCount: taskStates.filter((taskState) => taskState !== 'expanded').length,
    finishedTaskCount: taskStates.filter((taskState) =>
      FINISHED_WIRE_TASK_STATES.includes(taskState),
    ).length,
    pendingGates,
  };
}

function mapRun(reference: WorkflowRunReference, run: WireRun): WorkflowRun {
  return {
    summary: mapSummary(reference, run),
    runId: run.runId,
    tasks: Object.entries(run.tasks).map(([key, task]) => mapTask(key, task)),
    parameterValues: run.params ?? {},
    // Only releases that have the recover endpoint record a configuration revision.
    isRecoverable: run.state === 'failed' && run.configurationRevision !== null,
    sourceRunKey: run.recovery?.sourceRunKey ?? null,
  };
}

/** Resolves to null if the daemon does not have the run. */
export async function fetchWorkflowRun(
  client: DaemonClient,
  reference: WorkflowRunReference,
): Promise<WorkflowRun | null> {
  try {
    const run = await client.getJson(buildRunPath(reference), (body) => runSchema.parse(body));
    return mapRun(reference, run);
  } catch (error) {
    if (hasHttpStatus(error, 404)) return null;
    throw error;
  }
}
