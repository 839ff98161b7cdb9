// TODO(insights): implement.
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';

export function JobTrends(_props: { server: Server; job: Job }) {
  return null;
}
