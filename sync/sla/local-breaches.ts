// TODO(schedule): implement.
import type { PollContext } from '@/sync/polling/poll-context';
import type { Job } from '@/types/job';

export async function addLocalBreaches(_context: PollContext, jobs: Job[]): Promise<Job[]> {
  return jobs;
}
