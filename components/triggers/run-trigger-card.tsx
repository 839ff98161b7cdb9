// TODO(schedule): implement.
import type { Job } from '@/types/job';
import type { Run } from '@/types/run';
import type { Server } from '@/types/server';

export function RunTriggerCard(_props: { server: Server; job: Job; run: Run }) {
  return null;
}
