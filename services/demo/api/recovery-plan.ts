import { partition, pick } from 'es-toolkit';

import { requireWorkflow, requireWorkflowRun } from './lookup';
import { HttpError, type Route } from './router';
import { createHexId } from '../model/noise';
import {
  getRunState,
  resolveTasks,
  type WorkflowDefinition,
  type WorkflowRunRecord,
} from '../model/workflow';

/** Returns the plan in its wire form, and the task overrides of the run that it would start. */
export function planRecovery(workflow: WorkflowDefinition, source: WorkflowRunRecord, now: number) {
  const tasks = resolveTasks(workflow, source);
  if (getRunState(tasks, now) !== 'failed') throw new HttpError(409, 'the run has not failed');

  const [reusedTasks, repeatedTasks] = partition(tasks, (task) => task.finalState === 'success');
  const overrides = Object.fromEntries([
    ...repeatedTasks.map((task) => [task.key, { exitCode: 0 }]),
    ...reusedTasks.map((task) => [
      task.key,
      { ...pick(task, ['startedAt', 'finishedAt', 'approval']), reusedFrom: source.runKey },
    ]),
  ]);
  const plan = {
    sourceRunKey: source.runKey,
    sourceRunId: source.runId,
    mode: 'failed',
    requestedTasks: [],
    tasks: repeatedTasks.map((task) => task.key).sort(),
    preserved: reusedTasks.map((task) => task.key).sort(),
    resetMappings: [],
    artifacts: [],
    configurationRevision: createHexId(workflow.name),
    sourceConfigurationRevision: createHexId(workflow.name),
    configurationChanged: false,
    planToken: createHexId(source.runId),
  };
  return { plan, overrides };
}

export const RECOVERY_PREVIEW_ROUTE: Route = {
  method: 'POST',
  pattern: '/dags/:name/runs/:runKey/recover',
  handle({ daemon, now }, name, runKey) {
    const workflow = requireWorkflow(daemon, name);
    const { plan } = planRecovery(workflow, requireWorkflowRun(workflow, runKey, now), now);
    return { body: { ...plan, dryRun: true } };
  },
};
