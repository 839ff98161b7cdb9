import type { GateDecision, GateReference, WorkflowTask } from '@/types/workflow';

import { formatRelativeTime } from '../format';
import { describeVerdict } from './gates';

/** `title` and `message` are safe for a notification. */
export interface DecisionResult {
  outcome: 'done' | 'already_decided' | 'not_sent' | 'unconfirmed';
  title: string;
  message: string;
}

export function createDoneResult(gate: GateReference, decision: GateDecision): DecisionResult {
  const { workflowName, taskKey } = gate;
  return decision === 'approve'
    ? { outcome: 'done', title: 'Approved', message: `${workflowName} has passed ${taskKey}.` }
    : { outcome: 'done', title: 'Rejected', message: `${workflowName} did not pass ${taskKey}.` };
}

export function createAlreadyDecidedResult(message: string): DecisionResult {
  return { outcome: 'already_decided', title: 'Already decided', message };
}

export function createNotSentResult(message: string): DecisionResult {
  return { outcome: 'not_sent', title: 'Not sent', message };
}

export function createUnconfirmedResult(): DecisionResult {
  return {
    outcome: 'unconfirmed',
    title: 'Not confirmed',
    message: 'Your decision may or may not have reached the server. Check the run.',
  };
}

/** `task` is null if the daemon no longer has the gate. `now` is on the daemon's clock. */
export function describeClosedGate(task: WorkflowTask | null, now: number): string {
  if (task === null) return 'The server no longer has this gate.';
  if (task.verdict === null) return 'The run went on without a decision on this gate.';
  const { decidedAt } = task.verdict;
  const time = decidedAt === null ? '' : ` ${formatRelativeTime(decidedAt, now)}`;
  return `${describeVerdict(task.verdict)}${time}.`;
}
