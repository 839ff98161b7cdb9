import { isAddressableName } from '@/services/daemon/paths';
import { getConnectionProblem } from '@/services/transport/request-error';
import type { ConnectionProblem } from '@/types/connection';
import type { Job } from '@/types/job';
import { describeProblem } from '@/utils/diagnosis';

/** After these, the daemon may or may not have received the request. */
const AMBIGUOUS_PROBLEM_KINDS: ConnectionProblem['kind'][] = [
  'timeout',
  'connection_lost',
  'invalid_response',
];
const GATEWAY_ERROR_STATUSES = [502, 504];

/** Returns why the job's name rules out every action, or null. */
export function getNameDenial(job: Pick<Job, 'name'>): string | null {
  if (isAddressableName(job.name)) return null;
  return `The scheduler cannot be asked about a job named “${job.name}”. Rename it on the server, without braces and not as “.” or “..”.`;
}

export function describeJobProblem(problem: ConnectionProblem): string {
  if (problem.kind === 'http_error' && problem.status === 404) {
    return 'This job is no longer on the server.';
  }
  if (problem.kind === 'http_error' && problem.detail) return `The server said: ${problem.detail}`;
  return describeProblem(problem).title;
}

/** Describes the failure of a request that changes a job. */
export function describeActionError(error: unknown): string {
  const problem = getConnectionProblem(error);
  const isAmbiguous =
    problem.kind === 'http_error'
      ? GATEWAY_ERROR_STATUSES.includes(problem.status)
      : AMBIGUOUS_PROBLEM_KINDS.includes(problem.kind);
  return isAmbiguous
    ? 'The server did not confirm that. Check the job before you try again.'
    : describeJobProblem(problem);
}
