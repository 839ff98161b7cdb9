import { HttpError } from './router';
import type { DaemonModel } from '../model/daemon';
import type { JobModel, RunRecord } from '../model/job';
import { hashText } from '../model/noise';
import type { WorkflowModel, WorkflowRunRecord } from '../model/workflow';

export const RUN_LEDGER_LIMIT = 500;

export function requireJob<Job>(daemon: { jobs: ReadonlyMap<string, Job> }, name: string): Job {
  const job = daemon.jobs.get(name);
  if (!job) throw new HttpError(404, `job '${name}' not found`);
  return job;
}

export function requireWorkflow<Workflow>(
  daemon: { workflows: ReadonlyMap<string, Workflow> },
  name: string,
): Workflow {
  const workflow = daemon.workflows.get(name);
  if (!workflow) throw new HttpError(404, `dag '${name}' not found`);
  return workflow;
}

export function requireWorkflowRun(
  workflow: WorkflowModel,
  runKey: string,
  now: number,
): WorkflowRunRecord {
  const run = workflow.listRuns(now).find((candidate) => candidate.runKey === runKey);
  if (!run) throw new HttpError(404, `dag '${workflow.name}' has no run '${runKey}'`);
  return run;
}

function getRunIdPrefix(job: JobModel): string {
  return `${hashText(job.name).toString(36)}-`;
}

export function getRunId(job: JobModel, run: RunRecord): string {
  return getRunIdPrefix(job) + Math.floor(run.startedAt).toString(36);
}

export function requireRun(daemon: DaemonModel, runId: string, now: number): RunRecord {
  const job = [...daemon.jobs.values()].find((item) => runId.startsWith(getRunIdPrefix(item)));
  const run = job
    ?.listRuns(now, RUN_LEDGER_LIMIT)
    .findLast((item) => getRunId(job, item) === runId);
  if (!run || !(job?.hasExtras ?? daemon.hasExtras)) throw new HttpError(404, '404: Not Found');
  return run;
}
