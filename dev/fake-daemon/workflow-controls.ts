import { requireWorkflow, requireWorkflowRun } from '@/services/demo/api/lookup';
import {
  getRunState,
  getTaskState,
  isAwaitingApproval,
  resolveTasks,
  type WorkflowDefinition,
} from '@/services/demo/model/workflow';
import type { GateReference } from '@/types/workflow';

import { createLogLines } from './runs';
import type { FakeState, FakeWorkflow, LineInput } from './state';
import {
  beginWorkflowRun,
  type Decision,
  overrideTask,
  recordDecision,
  requireTask,
} from './workflow-runs';

export function createWorkflowControls(state: FakeState) {
  function listTasks(name: string, runKey: string) {
    const workflow = requireWorkflow(state, name);
    return resolveTasks(workflow, requireWorkflowRun(workflow, runKey, state.getTime()));
  }

  /** Returns the run key. The run proceeds until a gate or a task with a duration holds it. */
  function triggerWorkflow(name: string): string {
    return beginWorkflowRun(state, requireWorkflow(state, name)).runKey;
  }

  return {
    triggerWorkflow,

    addWorkflow(definition: WorkflowDefinition): FakeWorkflow {
      const workflow: FakeWorkflow = { ...definition, runs: [], listRuns: () => workflow.runs };
      state.workflows.set(workflow.name, workflow);
      return workflow;
    },

    /** Triggers a run and returns its first waiting gate. */
    openGate(workflowName = 'deploy'): GateReference {
      const runKey = triggerWorkflow(workflowName);
      const now = state.getTime();
      const gate = listTasks(workflowName, runKey).find((task) => isAwaitingApproval(task, now));
      if (!gate) throw new Error(`A new run of workflowName=${workflowName} has no waiting gate`);
      return { workflowName, runKey, taskKey: gate.key };
    },

    /** Decides a gate as another client would. */
    decideGate(gate: GateReference, decision: Decision, by = 'dashboard'): void {
      recordDecision(state, gate, decision, by);
    },

    getGateState(gate: GateReference) {
      const { task } = requireTask(state, gate);
      const taskState = getTaskState(task, state.getTime());
      if (taskState === 'running') return 'pending';
      return task.approval?.decision ?? (taskState === 'failed' ? 'expired' : 'not_reached');
    },

    getWorkflowRunState: (name: string, runKey: string) =>
      getRunState(listTasks(name, runKey), state.getTime()),

    appendTaskLog(reference: GateReference, lines: LineInput[]): void {
      const { log = [] } = requireTask(state, reference).task;
      overrideTask(state, reference, { log: [...log, ...createLogLines(lines, state.getTime())] });
    },

    finishTask(reference: GateReference, exitCode = 0): void {
      overrideTask(state, reference, { finishedAt: state.advanceTime(), exitCode });
    },
  };
}
