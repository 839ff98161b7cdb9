import type { Job } from '@/types/job';

/** The daemon reports a workflow task as a job named `workflow.task` with this schedule. */
const TASK_SCHEDULE = '@reboot';

interface KnownNames {
  jobs: ReadonlyMap<string, Job>;
  qualifiedTaskNames: readonly string[];
}

/**
 * Tells whether a pushed run belongs to a job or to a workflow task. `unknown` means that only a
 * newer poll can tell. `schedule` is null if the daemon trimmed it to fit the alert.
 */
export function identifyRunSource(
  { name, schedule }: { name: string; schedule: string | null },
  { jobs, qualifiedTaskNames }: KnownNames,
): 'job' | 'task' | 'unknown' {
  if (!name.includes('.') || (schedule ?? TASK_SCHEDULE) !== TASK_SCHEDULE) return 'job';

  const job = jobs.get(name);
  if (job && (schedule === null || job.cron === TASK_SCHEDULE)) return 'job';
  return qualifiedTaskNames.includes(name) ? 'task' : 'unknown';
}
