import { clamp } from 'es-toolkit';
import { z } from 'zod';

import type { JobActivity } from '@/types/schedule';
import { isFailedState } from '@/utils/runs/run-state';

import type { DaemonClient } from './client';
import { mapRunState, RUN_LIST_LIMIT } from './runs';
import { orNull, timestampSchema } from './wire';

/** Keeps the response near 5 MB. */
const MAX_TOTAL_RUNS = 50_000;

const runSchema = z.object({
  outcome: z.string(),
  started_at: orNull(timestampSchema),
  finished_at: orNull(timestampSchema),
});
const responseSchema = z.object({ jobs: z.record(z.string(), z.array(orNull(runSchema))) });

function mapRun(run: z.infer<typeof runSchema> | null): JobActivity['runs'] {
  const time = run?.started_at ?? run?.finished_at ?? null;
  if (!run || time === null || run.outcome === 'skipped') return [];
  return [{ time: Math.floor(time), isFailure: isFailedState(mapRunState(run.outcome, null)) }];
}

/** Returns the latest runs of every job: 50 each, or fewer if `jobCount` is over 1,000. */
export function fetchActivity(client: DaemonClient, jobCount: number): Promise<JobActivity[]> {
  const limit = clamp(Math.floor(MAX_TOTAL_RUNS / jobCount), 1, RUN_LIST_LIMIT);
  return client.getJson(`/activity?limit=${limit}`, (body) =>
    Object.entries(responseSchema.parse(body).jobs).map(([jobName, runs]) => ({
      jobName,
      runs: runs.flatMap(mapRun),
      isTruncated: runs.length >= limit,
    })),
  );
}
