import type { ConnectionProblem } from '@/types/connection';

export class RequestError extends Error {
  readonly problem: ConnectionProblem;

  constructor(problem: ConnectionProblem) {
    super(`Request failed: problem.kind=${problem.kind}`);
    this.name = 'RequestError';
    this.problem = problem;
  }
}

/** Any other error, such as a schema mismatch, means that the response was unusable. */
export function getConnectionProblem(error: unknown): ConnectionProblem {
  return error instanceof RequestError ? error.problem : { kind: 'invalid_response' };
}

export function hasHttpStatus(error: unknown, status: number): boolean {
  const problem = getConnectionProblem(error);
  return problem.kind === 'http_error' && problem.status === status;
}
