import { sum, sumBy } from 'es-toolkit';
import { z } from 'zod';

import type {
  TaskDefinition,
  Workflow,
  WorkflowParameter,
  WorkflowRunSummary,
} from '@/types/workflow';

import type { DaemonClient } from './client';
import { buildPath } from './paths';
import { orNull } from './wire';
import {
  epochSecondsSchema,
  FINISHED_WIRE_TASK_STATES,
  mapWorkflowRunState,
  parameterValueSchema,
} from './workflow-wire';

export const DEFAULT_WORKFLOW_RUN_LIMIT = 50;
export const MAX_WORKFLOW_RUN_LIMIT = 500;

/** A workflow and the totals of its runs. */
export interface WorkflowListing {
  workflow: Workflow;
  /** Changes when any run starts or ends, and when the latest run changes at all. */
  revision: string;
  runCount: number;
  unfinishedRunCount: number;
  /** True if a run other than the latest is unfinished. `revision` does not track its gates. */
  hasOlderUnfinishedRuns: boolean;
}

const TASK_KINDS = new Map<string, TaskDefinition['kind']>([
  ['task', 'command'],
  ['sensor', 'sensor'],
  ['approval', 'gate'],
]);

const taskDefinitionSchema = z
  .object({
    id: z.string(),
    type: z.string(),
    dependsOn: z.array(z.string()),
    retries: z.number().catch(0),
  })
  .transform((task): TaskDefinition => ({
    id: task.id,
    kind: TASK_KINDS.get(task.type) ?? 'unknown',
    dependencyIds: task.dependsOn,
    maxAttempts: task.retries + 1,
  }));

const parameterSchema = z
  .object({
    name: z.string(),
    type: z.enum(['string', 'integer', 'number', 'boolean']).catch('string'),
    description: orNull(z.string()),
    default: orNull(parameterValueSchema),
    allowed: orNull(z.array(parameterValueSchema)),
    minimum: orNull(z.number()),
    maximum: orNull(z.number()),
    maxLength: orNull(z.number()),
    pattern: orNull(z.string()),
  })
  .transform(({ default: defaultValue, allowed, ...parameter }): WorkflowParameter => ({
    ...parameter,
    defaultValue,
    allowedValues: allowed,
  }));

const workflowSchema = z.object({
  name: z.string(),
  enabled: z.boolean().catch(true),
  schedule: orNull(z.string()),
  tasks: z.array(taskDefinitionSchema),
  params: orNull(z.array(parameterSchema)),
  latestRun: z.object({ runKey: z.string(), state: z.string(), updatedAt: z.number() }).nullish(),
  runCounts: z.record(z.string(), z.number()).nullish(),
});

const nameSchema = z.object({ name: z.string() });

function mapListing(wireWorkflow: z.infer<typeof workflowSchema>): WorkflowListing {
  const { name, enabled, schedule, tasks, params, latestRun } = wireWorkflow;
  const runCounts = wireWorkflow.runCounts ?? {};
  const runCount = sum(Object.values(runCounts));
  const unfinishedRunCount = runCount - (runCounts.success ?? 0) - (runCounts.failed ?? 0);
  return {
    workflow: {
      name,
      isEnabled: enabled,
      cron: schedule,
      tasks,
      parameters: params ?? [],
      isUnreadable: false,
    },
    revision: JSON.stringify([latestRun, runCounts]),
    runCount,
    unfinishedRunCount,
    hasOlderUnfinishedRuns: unfinishedRunCount > (latestRun?.state === 'running' ? 1 : 0),
  };
}

function parseListing(record: unknown, index: number): WorkflowListing {
  const result = workflowSchema.safeParse(record);
  if (result.success) return mapListing(result.data);

  const name = nameSchema.safeParse(record).data?.name ?? `Unreadable workflow ${index + 1}`;
  const listing = mapListing(workflowSchema.parse({ name, tasks: [] }));
  return { ...listing, workflow: { ...listing.workflow, isUnreadable: true } };
}

const listingsSchema = z.array(z.unknown()).transform((records) => records.map(parseListing));

/** A daemon without workflows or a state store lists none. */
export function fetchWorkflows(client: DaemonClient): Promise<WorkflowListing[]> {
  return client.getCachedJson('/dags', (body) => listingsSchema.parse(body));
}

const runSummarySchema = z.object({
  runKey: z.string(),
  state: z.string().catch(''),
  kind: z.string().catch(''),
  createdAt: epochSecondsSchema,
  updatedAt: epochSecondsSchema,
  taskStates: z.record(z.string(), z.number()).catch({}),
});

const runListSchema = z.object({ runs: z.array(orNull(runSummarySchema)) });

function mapRunSummary(
  workflowName: string,
  { taskStates, ...run }: z.infer<typeof runSummarySchema>,
): WorkflowRunSummary {
  return {
    workflowName,
    runKey: run.runKey,
    state: mapWorkflowRunState(run.state),
    kind: run.kind,
    startedAt: run.createdAt,
    updatedAt: run.updatedAt,
    taskCount: sum(Object.values(taskStates)) - (taskStates.expanded ?? 0),
    finishedTaskCount: sumBy(FINISHED_WIRE_TASK_STATES, (state) => taskStates[state] ?? 0),
    pendingGates: [],
  };
}

/**
 * Returns the latest runs, newest first, with null for each malformed one. The list does not show
 * gates, so a run that awaits approval reads as `running`.
 */
export async function fetchWorkflowRuns(
  client: DaemonClient,
  workflowName: string,
  limit = DEFAULT_WORKFLOW_RUN_LIMIT,
): Promise<(WorkflowRunSummary | null)[]> {
  const path = `${buildPath('dags', workflowName, 'runs')}?limit=${limit}`;
  const { runs } = await client.getJson(path, (body) => runListSchema.parse(body));
  return runs.map((run) => run && mapRunSummary(workflowName, run));
}
