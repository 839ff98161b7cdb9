import { attemptAsync } from 'es-toolkit';

import type { AppServices } from '@/services/app-services';
import type { DaemonClient } from '@/services/daemon/client';
import { isAddressableName } from '@/services/daemon/paths';
import { sendGateDecision, type SignedDecision } from '@/services/daemon/workflow-actions';
import { fetchWorkflowRun } from '@/services/daemon/workflow-run';
import { getConnectionProblem, hasHttpStatus } from '@/services/transport/request-error';
import { getDaemonTime } from '@/store/connections-store';
import { flushRecords } from '@/store/persistence/records';
import { addRejectedRun } from '@/store/rejected-runs-store';
import { getServer } from '@/store/servers-store';
import type { ConnectionProblem } from '@/types/connection';
import type { GateDecision, GateReference, WorkflowTask } from '@/types/workflow';
import { describeActionFailure, mayHaveBeenExecuted } from '@/utils/actions/action-failure';
import {
  createAlreadyDecidedResult,
  createDoneResult,
  createNotSentResult,
  createUnconfirmedResult,
  type DecisionResult,
  describeClosedGate,
} from '@/utils/workflows/decision-result';
import { getGateId } from '@/utils/workflows/gates';
import { isTaskFailed, isTaskFinished } from '@/utils/workflows/task-state';

import { closeGate } from './close-gate';
import { trackRejection } from './own-rejections';
import { signDecision } from './sign-decision';
import { getActionDenial } from '../action-permission';
import { getDaemonClient } from '../daemon-clients';
import { ensureStoresLoaded } from '../store-loading';

const VERDICT_STATES = { approve: 'approved', reject: 'rejected' } as const;

interface DecisionRequest {
  serverId: string;
  client: DaemonClient;
  gate: GateReference;
  body: SignedDecision;
}

const decisionsInFlight = new Map<string, Promise<DecisionResult>>();

/** Resolves to null if the daemon no longer has the gate, and to undefined if the request fails. */
async function fetchGateTask(request: DecisionRequest): Promise<WorkflowTask | null | undefined> {
  const [error, run] = await attemptAsync(() => fetchWorkflowRun(request.client, request.gate));
  return error ? undefined : (run?.tasks.find(({ key }) => key === request.gate.taskKey) ?? null);
}

function recordOwnDecision(request: DecisionRequest, hasGateFailed: boolean): DecisionResult {
  const { serverId, gate, body } = request;
  if (hasGateFailed) addRejectedRun(serverId, gate);
  closeGate(serverId, gate);
  return createDoneResult(gate, body.decision);
}

function recordEarlierDecision(
  request: DecisionRequest,
  task: WorkflowTask | null,
): DecisionResult {
  closeGate(request.serverId, request.gate);
  return createAlreadyDecidedResult(describeClosedGate(task, getDaemonTime(request.serverId)));
}

/** A 409 carries no state, and also means an unknown run. */
async function explainConflict(request: DecisionRequest): Promise<DecisionResult> {
  const task = await fetchGateTask(request);
  if (task === undefined) {
    return createAlreadyDecidedResult(
      'The gate no longer waits. Open the run to see the decision.',
    );
  }
  if (task === null || isTaskFinished(task.state)) return recordEarlierDecision(request, task);
  return createNotSentResult('The server did not accept the decision. The gate is undecided.');
}

async function explainLostReply(
  request: DecisionRequest,
  problem: ConnectionProblem,
): Promise<DecisionResult> {
  const { decision, by } = request.body;
  const task = await fetchGateTask(request);
  if (task && isTaskFinished(task.state)) {
    const isOwn = task.verdict?.decidedBy === by && task.verdict.state === VERDICT_STATES[decision];
    return isOwn
      ? recordOwnDecision(request, isTaskFailed(task.state))
      : recordEarlierDecision(request, task);
  }
  // After a timeout or a 5xx status, the daemon's write can still complete.
  return task && problem.kind === 'connection_lost'
    ? createNotSentResult('The connection dropped, and the gate still waits.')
    : createUnconfirmedResult();
}

async function sendDecision(request: DecisionRequest): Promise<DecisionResult> {
  const { client, gate, body } = request;
  const [error, reply] = await attemptAsync(() => sendGateDecision(client, gate, body));
  if (reply) return recordOwnDecision(request, reply.hasGateFailed);
  if (hasHttpStatus(error, 409)) return explainConflict(request);

  const problem = getConnectionProblem(error);
  if (mayHaveBeenExecuted(problem)) return explainLostReply(request, problem);
  return createNotSentResult(describeActionFailure(problem, 'approve'));
}

async function signAndSendDecision(
  services: AppServices,
  serverId: string,
  gate: GateReference,
  decision: GateDecision,
): Promise<DecisionResult> {
  const lockedResult = createNotSentResult('Unlock the phone and open Nightjar, then try again.');
  if (!(await ensureStoresLoaded(services))) return lockedResult;
  const server = getServer(serverId);
  if (!server) return createNotSentResult('This server is no longer paired.');
  const denial = getActionDenial(server, 'approve');
  if (denial) return createNotSentResult(denial);
  if (![gate.workflowName, gate.runKey, gate.taskKey].every(isAddressableName)) {
    return createNotSentResult('The server takes no requests for a gate with this name.');
  }

  const [, body] = await attemptAsync(() => signDecision(services, gate, decision));
  if (!body) return lockedResult;
  const request = { serverId, client: getDaemonClient(services, server), gate, body };
  const result = await (decision === 'reject'
    ? trackRejection(serverId, gate, () => sendDecision(request))
    : sendDecision(request));
  await flushRecords();
  return result;
}

/**
 * Sends a signed decision at most once: it is never retried or queued. It needs no React, and does
 * not reject. Identical concurrent calls share one request, since one tap can reach two handlers.
 */
export function decideGate(
  services: AppServices,
  serverId: string,
  gate: GateReference,
  decision: GateDecision,
): Promise<DecisionResult> {
  const key = `${serverId}/${getGateId(gate)}/${decision}`;
  const result =
    decisionsInFlight.get(key) ??
    signAndSendDecision(services, serverId, gate, decision).finally(() =>
      decisionsInFlight.delete(key),
    );
  decisionsInFlight.set(key, result);
  return result;
}
