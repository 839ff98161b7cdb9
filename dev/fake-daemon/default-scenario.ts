import { listPastFires } from '@/services/demo/model/fires';
import type { WorkflowDefinition } from '@/services/demo/model/workflow';
import { range } from 'es-toolkit';

import type { createJobControls, JobInput } from './job-controls';

const PAST_RUN_COUNT = 3;
const START_LAG_MS = 4;

const DEFAULT_JOBS: JobInput[] = [
  { name: 'backup-db', command: 'pg_dump --format=custom --file=/backups/shop.dump shop' },
  { name: 'send-invoices', command: 'python -m billing send-invoices' },
  { name: 'reindex', command: 'search-admin reindex --all', isMonitored: true },
];

const DEFAULT_SAMPLES = range(1, 11).map((step) => ({
  cpuPercent: step * 5,
  memoryBytes: step * 10 * 2 ** 20,
}));

export const DEFAULT_WORKFLOW: WorkflowDefinition = {
  name: 'deploy',
  tasks: [
    { id: 'build' },
    { id: 'release-gate', type: 'approval', dependsOn: ['build'] },
    { id: 'publish', dependsOn: ['release-gate'] },
  ],
};

/** Adds healthy jobs whose history agrees with their schedule. */
export function addDefaultJobs(controls: ReturnType<typeof createJobControls>, now: number): void {
  for (const job of DEFAULT_JOBS.map(controls.addJob)) {
    listPastFires(job, now, PAST_RUN_COUNT).forEach((fire, index) => {
      controls.addPastRun(job.name, {
        startedAt: fire + START_LAG_MS,
        durationMs: 10_000 + index * 250,
        lines: [`${job.name}: starting`, `${job.name}: done`],
        samples: job.isMonitored ? DEFAULT_SAMPLES : [],
      });
    });
  }
}
