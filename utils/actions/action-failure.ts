import { upperFirst } from 'es-toolkit';

import type { ConnectionProblem } from '@/types/connection';

import { isUnsentFailure } from '../network/connection-problem';
import { describeProblem } from '../network/diagnosis';

const REFUSAL_KINDS: ConnectionProblem['kind'][] = [
  'token_rejected',
  'scope_missing',
  'proxy_login',
];

/** True if the daemon may have executed a request that failed with `problem`. */
export function mayHaveBeenExecuted(problem: ConnectionProblem): boolean {
  if (problem.kind === 'http_error') return problem.status >= 500;
  return !isUnsentFailure(problem) && !REFUSAL_KINDS.includes(problem.kind);
}

/** Returns one sentence on why a request failed. `scope` is the token scope that it needs. */
export function describeActionFailure(problem: ConnectionProblem, scope: string): string {
  if (problem.kind === 'scope_missing') return `This access token lacks the “${scope}” scope.`;
  if (problem.kind === 'http_error' && problem.status === 404) {
    return 'The server no longer has it.';
  }
  if (problem.kind === 'http_error' && problem.detail) return `${upperFirst(problem.detail)}.`;
  return `${describeProblem(problem).title}.`;
}
