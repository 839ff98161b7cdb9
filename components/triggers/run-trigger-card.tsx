import { useRunTrigger } from '@/hooks/use-run-trigger';
import type { Job } from '@/types/job';
import type { Run } from '@/types/run';
import type { Server } from '@/types/server';

import { TriggerCard } from './trigger-card';

export function RunTriggerCard({ server, job, run }: { server: Server; job: Job; run: Run }) {
  return <TriggerCard trigger={useRunTrigger(server, job, run)} />;
}
