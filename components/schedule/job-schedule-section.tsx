// TODO(schedule): implement.
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';

export function JobScheduleSection(_props: { server: Server; job: Job }) {
  return null;
}
