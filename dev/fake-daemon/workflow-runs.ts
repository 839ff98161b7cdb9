import { randomBytes } from 'node:crypto';

import { HttpError } from '@/services/demo/api/router';
import {
  isAwaitingApproval,
  resolveTasks,
  type TaskOverride,
  type WorkflowRunRecord,
} from '@/services/demo/model/workflow';
import type { GateReference } from '@/types/workflow';

import type { FakeState, FakeWorkflow } from './state';

export type Decision = 'approve' | 'reject';

export function beginWorkflowRun(
  state: FakeState,
  workflow: FakeWorkflow,
  fields: Partial<WorkflowRunRecord> = {},
): WorkflowRunRecord {
  const run: WorkflowRunRecord = {
    runKey: `manual-${randomBytes(6).toString('hex')}`,
    runId: randomBytes(16).toString('hex'),
    kind: 'manual',
    createdAt: state.advanceTime(),
    overrides: {},
    ...fields,
  };
  workflow.runs.push(run);
  state.events.watchWorkflowRun(workflow, run);
  state.events.emitDueEvents();
  return run;
}

/** The daemon answers a decision with 409 for every kind of unknown target. */
export function requireTask(state: FakeState, { workflowName, runKey, taskKey }: GateReference) {
  const workflow = state.workflows.get(workflowName);
  if (!workflow) throw new HttpError(409, 'no such dag');
  const run = workflow.runs.find((candidate) => candidate.runKey === runKey);
  if (!run) throw new HttpError(409, 'no such run');
  const task = resolveTasks(workflow, run).find(({ key }) => key === taskKey);
  if (!task) throw new HttpError(409, 'no such task');
  return { run, task };
}

export function overrideTask(state: FakeState, reference: GateReference, changes: TaskOverride) {
  const { run, task } = requireTask(state, reference);
  run.overrides[task.key] = { ...run.overrides[task.key], ...changes };
  state.events.emitDueEvents();
}

export function recordDecision(
  state: FakeState,
  gate: GateReference,
  decision: Decision,
  by: string,
): void {
  if (!isAwaitingApproval(requireTask(state, gate).task, state.getTime())) {
    throw new HttpError(409, 'task is not awaiting approval');
  }
  overrideTask(state, gate, {
    finishedAt: state.advanceTime(),
    approval: { decision: decision === 'approve' ? 'approved' : 'rejected', by },
  });
}
