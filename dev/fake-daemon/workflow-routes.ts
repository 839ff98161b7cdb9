import { requireWorkflow, requireWorkflowRun } from '@/services/demo/api/lookup';
import { planRecovery } from '@/services/demo/api/recovery-plan';
import { HttpError, type Reply } from '@/services/demo/api/router';
import { z } from 'zod';

import { verifyDecision } from './decision-signature';
import type { FakeRequest, FakeRoute } from './state';
import { beginWorkflowRun, recordDecision } from './workflow-runs';

const decisionSchema = z.object({
  decision: z.enum(['approve', 'reject']),
  by: z.string().optional(),
});

const recoverySchema = z.object({
  mode: z.literal('failed').optional(),
  dryRun: z.boolean().default(true),
  planToken: z.string().optional(),
});

function triggerWorkflow({ daemon }: FakeRequest, name: string): Reply {
  const { runKey } = beginWorkflowRun(daemon, requireWorkflow(daemon, name));
  return { body: { dag: name, name, runKey } };
}

function decideGate(request: FakeRequest, workflowName: string, runKey: string, taskKey: string) {
  const gate = { workflowName, runKey, taskKey };
  const { decision, by = request.credential.label } = decisionSchema.parse(request.body);
  verifyDecision(request, gate, decision);
  recordDecision(request.daemon, gate, decision, by);
  return { body: { ok: true, state: decision === 'approve' ? 'success' : 'failed' } };
}

/** The tasks that a recovery repeats succeed. Confirming a plan twice creates one run. */
function recoverRun({ daemon, now, body }: FakeRequest, name: string, sourceKey: string): Reply {
  const { dryRun, planToken } = recoverySchema.parse(body);
  const workflow = requireWorkflow(daemon, name);
  const source = requireWorkflowRun(workflow, sourceKey, now);
  const { plan, overrides } = planRecovery(workflow, source, now);
  if (dryRun) return { body: { ...plan, dryRun } };
  if (planToken !== plan.planToken) throw new HttpError(409, 'the recovery preview is stale');

  const runKey = `recovery-${planToken}`;
  const isNew = !workflow.runs.some((run) => run.runKey === runKey);
  const fields = { runKey, kind: 'recovery', sourceRunKey: sourceKey, overrides } as const;
  if (isNew) beginWorkflowRun(daemon, workflow, fields);
  return { body: { ...plan, dryRun, runKey, created: isNew } };
}

const RUN_PATTERN = '/dags/:name/runs/:runKey';
const TASK_PATTERN = `${RUN_PATTERN}/tasks/:taskKey`;

export const WORKFLOW_WRITE_ROUTES: FakeRoute[] = [
  { method: 'POST', pattern: '/dags/:name/trigger', scope: 'control', handle: triggerWorkflow },
  { method: 'POST', pattern: `${RUN_PATTERN}/recover`, scope: 'control', handle: recoverRun },
  { method: 'POST', pattern: `${TASK_PATTERN}/decision`, scope: 'approve', handle: decideGate },
];
