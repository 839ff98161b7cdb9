import { isAddressableName } from '@/services/daemon/paths';
import { getConnectionProblem } from '@/services/transport/request-error';
import type { ConnectionProblem } from '@/types/connection';
import type { Job } from '@/types/job';
import { isUnsentFailure } from '@/utils/connection-problem';
import { describeProblem } from '@/utils/diagnosis';
import { needsRepairing } from '@/utils/health';

export const UNCONFIRMED_MESSAGE =
  'The server did not confirm that. Check the job before you try again.';

/** Returns why the job's name rules out every request for it, or null. */
export function getNameDenial(job: Pick<Job, 'name'>): string | null {
  if (isAddressableName(job.name)) return null;
  return `The scheduler takes no requests for a job named “${job.name}”. Rename it on the server: without braces, and not “.” or “..”.`;
}

export function describeJobProblem(problem: ConnectionProblem): string {
  if (problem.kind === 'http_error' && problem.status === 404) {
    return 'The server no longer has it.';
  }
  if (problem.kind === 'http_error' && problem.detail) return `The server said: ${problem.detail}`;
  return `${describeProblem(problem).title}.`;
}

/** Describes the failure of a request that changes a job, which may still have taken effect. */
export function describeActionError(error: unknown): string {
  const problem = getConnectionProblem(error);
  const wasRefused =
    needsRepairing(problem) || (problem.kind === 'http_error' && problem.detail !== null);
  return wasRefused || isUnsentFailure(problem) ? describeJobProblem(problem) : UNCONFIRMED_MESSAGE;
}
