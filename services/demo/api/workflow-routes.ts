import { countBy, omit } from 'es-toolkit';

import { createSseReply } from './log-stream';
import { requireWorkflow, requireWorkflowRun } from './lookup';
import { type DaemonRequest, defineGetRoute, readLimit, type Reply } from './router';
import { createEtagHeader } from './wire';
import { serializeWorkflow, serializeWorkflowRun, WORKFLOW_RUN_LIMIT } from './workflow-wire';
import { createHexId } from '../model/noise';
import { getTaskState, hasArchivedLog, resolveTasks } from '../model/workflow';

const MAX_RUN_PAGE_SIZE = 500;

function getWorkflows({ daemon, now }: DaemonRequest): Reply {
  const body = [...daemon.workflows.values()].map((workflow) => serializeWorkflow(workflow, now));
  return { body, headers: createEtagHeader(body) };
}

function getRuns(request: DaemonRequest, name: string): Reply {
  const { daemon, now } = request;
  const workflow = requireWorkflow(daemon, name);
  const runs = [...workflow.listRuns(now)]
    .reverse()
    .slice(0, readLimit(request, WORKFLOW_RUN_LIMIT, MAX_RUN_PAGE_SIZE))
    .map((run) => serializeWorkflowRun(workflow, run, daemon.nodeName, now))
    .map((run) => ({
      ...omit(run, ['dag', 'tasks', 'mapped']),
      taskStates: countBy(Object.values(run.tasks), (task) => task.state),
    }));
  return { body: { dag: name, name, runs } };
}

function getRun({ daemon, now }: DaemonRequest, name: string, runKey: string): Reply {
  const workflow = requireWorkflow(daemon, name);
  const run = requireWorkflowRun(workflow, runKey, now);
  const wireRun = serializeWorkflowRun(workflow, run, daemon.nodeName, now);
  return { body: { ...wireRun, configurationRevision: createHexId(name) } };
}

/** As in stock cronstable, this route serves only a running task. */
function getTaskLog(request: DaemonRequest, name: string, runKey: string, taskKey: string): Reply {
  const workflow = requireWorkflow(request.daemon, name);
  const run = requireWorkflowRun(workflow, runKey, request.now);
  const findTask = () => resolveTasks(workflow, run).find(({ key }) => key === taskKey);
  const task = findTask();
  if (!task || getTaskState(task, request.now) !== 'running') {
    return createSseReply(request, undefined);
  }

  const scriptedLog = task.definition.createLog?.(task) ?? [];
  return createSseReply(request, {
    get endedAt() {
      return (findTask() ?? task).finishedAt;
    },
    getLog: () => run.overrides[taskKey]?.log ?? scriptedLog,
  });
}

function getArchivedTaskLog(
  request: DaemonRequest,
  name: string,
  runKey: string,
  taskKey: string,
): Reply {
  const workflow = requireWorkflow(request.daemon, name);
  const run = requireWorkflowRun(workflow, runKey, request.now);
  const task = resolveTasks(workflow, run).find(({ key }) => key === taskKey);
  if (!task || !hasArchivedLog(task, request.now)) return createSseReply(request, undefined);

  const log = task.definition.createLog?.(task) ?? [];
  return createSseReply(request, { endedAt: task.finishedAt, getLog: () => log });
}

export const WORKFLOW_ROUTES = [
  defineGetRoute('/dags', getWorkflows),
  defineGetRoute('/dags/:name/runs', getRuns),
  defineGetRoute('/dags/:name/runs/:runKey', getRun),
  defineGetRoute('/dags/:name/runs/:runKey/tasks/:taskKey/logs', getTaskLog),
  defineGetRoute('/dags/:name/runs/:runKey/tasks/:taskKey/archived-log', getArchivedTaskLog),
];
