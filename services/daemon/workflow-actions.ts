import { z } from 'zod';

import type {
  GateDecision,
  GateReference,
  ParameterValue,
  RecoveryPlan,
  WorkflowRunReference,
} from '@/types/workflow';

import type { DaemonClient } from './client';
import { buildPath } from './paths';
import { buildRunPath } from './workflow-wire';

/** A stock daemon reads `decision` and `by`, and ignores the other fields. */
export interface SignedDecision {
  decision: GateDecision;
  by: string;
  gateId: string;
  nonce: string;
  deviceId: string;
  signature: string;
}

const decisionReplySchema = z.object({ ok: z.literal(true), state: z.string() });
const startedRunSchema = z.object({ runKey: z.string() });

const recoveryPlanSchema = z
  .object({
    planToken: z.string(),
    tasks: z.array(z.string()),
    preserved: z.array(z.string()),
    configurationChanged: z.boolean(),
  })
  .transform((plan): RecoveryPlan => ({
    planToken: plan.planToken,
    rerunTaskKeys: plan.tasks,
    reusedTaskKeys: plan.preserved,
    hasConfigurationChanged: plan.configurationChanged,
  }));

/** `hasGateFailed` is false after a rejection if the gate is configured to be skipped instead. */
export async function sendGateDecision(
  client: DaemonClient,
  gate: GateReference,
  signedDecision: SignedDecision,
): Promise<{ hasGateFailed: boolean }> {
  const path = buildRunPath(gate, 'tasks', gate.taskKey, 'decision');
  const { state } = decisionReplySchema.parse(await client.sendJson('POST', path, signedDecision));
  return { hasGateFailed: state === 'failed' };
}

/** Resolves to the new run's key. Non-empty `params` need a token with the `params` scope. */
export async function sendWorkflowTrigger(
  client: DaemonClient,
  workflowName: string,
  params: Record<string, ParameterValue>,
): Promise<string> {
  const body = Object.keys(params).length > 0 ? { params } : undefined;
  const reply = await client.sendJson('POST', buildPath('dags', workflowName, 'trigger'), body);
  return startedRunSchema.parse(reply).runKey;
}

/** Previews a recovery. It changes nothing on the daemon. */
export async function fetchRecoveryPlan(
  client: DaemonClient,
  run: WorkflowRunReference,
): Promise<RecoveryPlan> {
  const body = { mode: 'failed', dryRun: true };
  return recoveryPlanSchema.parse(
    await client.sendJson('POST', buildRunPath(run, 'recover'), body),
  );
}

/** Resolves to the recovery run's key. The same plan always gives the same run. */
export async function sendRecovery(
  client: DaemonClient,
  run: WorkflowRunReference,
  plan: RecoveryPlan,
): Promise<string> {
  const reply = await client.sendJson('POST', buildRunPath(run, 'recover'), {
    mode: 'failed',
    dryRun: false,
    planToken: plan.planToken,
    allowConfigChange: plan.hasConfigurationChanged,
  });
  return startedRunSchema.parse(reply).runKey;
}
