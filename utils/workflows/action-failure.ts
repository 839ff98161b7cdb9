import { upperFirst } from 'es-toolkit';

import type { ConnectionProblem } from '@/types/connection';

import { describeProblem } from '../diagnosis';

const LOST_REPLY_KINDS: ConnectionProblem['kind'][] = [
  'timeout',
  'connection_lost',
  'invalid_response',
  'not_a_daemon',
  'response_too_large',
];

/** True if the daemon may have executed a request that failed with `problem`. */
export function mayHaveBeenExecuted(problem: ConnectionProblem): boolean {
  if (problem.kind === 'http_error') return problem.status >= 500;
  return LOST_REPLY_KINDS.includes(problem.kind);
}

/** Returns one sentence on why an action failed. `scope` is the token scope that it needs. */
export function describeActionFailure(problem: ConnectionProblem, scope: string): string {
  if (problem.kind === 'scope_missing') return `This access token lacks the “${scope}” scope.`;
  if (problem.kind === 'http_error' && problem.detail) return `${upperFirst(problem.detail)}.`;
  return `${describeProblem(problem).title}.`;
}
