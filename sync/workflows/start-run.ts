import { attemptAsync } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import type { DaemonClient } from '@/services/daemon/client';
import { isAddressableName } from '@/services/daemon/paths';
import { sendRecovery, sendWorkflowTrigger } from '@/services/daemon/workflow-actions';
import { getConnectionProblem } from '@/services/transport/request-error';
import { getDaemonTime } from '@/store/connections-store';
import { recordManualStart } from '@/store/manual-starts-store';
import type { Server } from '@/types/server';
import type { ParameterValue, RecoveryPlan, WorkflowRun } from '@/types/workflow';
import { describeActionFailure, mayHaveBeenExecuted } from '@/utils/actions/action-failure';

import { getActionDenial } from '../action-permission';
import { getDaemonClient } from '../daemon-clients';

export type StartRunResult =
  | { outcome: 'started'; runKey: string }
  | { outcome: 'not_started' | 'unconfirmed'; message: string };

interface StartRequest {
  workflowName: string;
  parameterValues: Record<string, ParameterValue>;
  /** Resolves to the new run's key. */
  sendRequest: (client: DaemonClient) => Promise<string>;
}

async function startRun(
  services: AppServices,
  server: Server,
  { workflowName, parameterValues, sendRequest }: StartRequest,
): Promise<StartRunResult> {
  const denial = isAddressableName(workflowName)
    ? getActionDenial(server, 'control')
    : 'The server takes no requests for a workflow with this name.';
  if (denial) return { outcome: 'not_started', message: denial };

  const requestedAt = getDaemonTime(server.id);
  const [error, runKey] = await attemptAsync(() => sendRequest(getDaemonClient(services, server)));
  if (runKey !== null) {
    recordManualStart(server.id, { workflowName, runKey }, requestedAt);
    return { outcome: 'started', runKey };
  }

  const problem = getConnectionProblem(error);
  if (mayHaveBeenExecuted(problem)) {
    const message = 'The run may have started. Check the list of runs before you try again.';
    return { outcome: 'unconfirmed', message };
  }
  const scope = Object.keys(parameterValues).length > 0 ? 'params' : 'control';
  return { outcome: 'not_started', message: describeActionFailure(problem, scope) };
}

/** Sends one request and does not reject. A parameter that is left out takes its default. */
export function triggerWorkflow(
  services: AppServices,
  server: Server,
  workflowName: string,
  parameterValues: Record<string, ParameterValue>,
): Promise<StartRunResult> {
  return startRun(services, server, {
    workflowName,
    parameterValues,
    sendRequest: (client) => sendWorkflowTrigger(client, workflowName, parameterValues),
  });
}

/** Executes a previewed recovery. Sends one request and does not reject. */
export function recoverRun(
  services: AppServices,
  server: Server,
  { summary, parameterValues }: WorkflowRun,
  plan: RecoveryPlan,
): Promise<StartRunResult> {
  return startRun(services, server, {
    workflowName: summary.workflowName,
    parameterValues,
    sendRequest: (client) => sendRecovery(client, summary, plan),
  });
}
