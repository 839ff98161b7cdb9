import { isAddressableName } from '@/services/daemon/paths';
import { getConnectionProblem } from '@/services/transport/request-error';
import type { Job } from '@/types/job';
import { describeActionFailure, mayHaveBeenExecuted } from '@/utils/actions/action-failure';

export const UNCONFIRMED_MESSAGE =
  'The server did not confirm that. Check the job before you try again.';

/** Returns why the job's name rules out every request for it, or null. */
export function getNameDenial(job: Pick<Job, 'name'>): string | null {
  if (isAddressableName(job.name)) return null;
  return `The scheduler takes no requests for a job named “${job.name}”. Rename it on the server: without braces, and not “.” or “..”.`;
}

/** Describes the failure of a request that changes a job, which may still have taken effect. */
export function describeActionError(error: unknown): string {
  const problem = getConnectionProblem(error);
  return mayHaveBeenExecuted(problem)
    ? UNCONFIRMED_MESSAGE
    : describeActionFailure(problem, 'control');
}
