import { z } from 'zod';

import type { Run } from '@/types/run';

import type { DaemonClient } from './client';
import { buildPath } from './paths';
import { fetchRuns, RUN_LIST_LIMIT, runSchema } from './runs';
import { orNull } from './wire';

/** An ended instance leaves the running list shortly before its run is recorded. */
export const RUN_RECORDING_DELAY_MS = 500;

/** What one job is doing on the paired node. */
export interface JobActivity {
  /** One opaque ID for each running instance, oldest first. */
  instanceIds: string[];
  currentRun: Run | null;
  lastRun: Run | null;
}

const activitySchema = z.object({
  running: z.boolean(),
  pids: z.array(z.number()).catch([]),
  current_run: orNull(runSchema),
  last_run: runSchema.nullable(),
});

/** Runs have no ID. Without a process ID, an instance is known by its start or its predecessor. */
function getInstanceIds(job: z.infer<typeof activitySchema>): string[] {
  if (!job.running) return [];
  if (job.pids.length > 0) return job.pids.map((pid) => `pid:${pid}`);
  return [`time:${job.current_run?.startedAt ?? job.last_run?.endedAt ?? 0}`];
}

export function fetchJobActivity(client: DaemonClient, jobName: string): Promise<JobActivity> {
  return client.getJson(buildPath('jobs', jobName), (body) => {
    const job = activitySchema.parse(body);
    return {
      instanceIds: getInstanceIds(job),
      currentRun: job.current_run && { ...job.current_run, state: 'running' },
      lastRun: job.last_run,
    };
  });
}

/** Returns the runs that ended between two snapshots, or null if the run list no longer has all. */
export async function fetchRunsEndedBetween(
  client: DaemonClient,
  jobName: string,
  earlier: JobActivity,
  later: JobActivity,
): Promise<Run[] | null> {
  const runs = await fetchRuns(client, jobName);
  const newRuns = runs.filter((run) => (run.endedAt ?? 0) > (earlier.lastRun?.endedAt ?? 0));
  if (newRuns.length >= RUN_LIST_LIMIT) return null;
  // An instance that is running in `later` can end before the run list is read.
  const latestEnd = later.instanceIds.length > 0 ? (later.lastRun?.endedAt ?? 0) : Infinity;
  return newRuns.filter((run) => run.state !== 'skipped' && (run.endedAt ?? 0) <= latestEnd);
}
