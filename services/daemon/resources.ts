import { compact, sortBy } from 'es-toolkit';
import { z } from 'zod';

import { SECOND_MS } from '@/constants/time';
import type { LoadHistory, ResourceHistory, RunResources } from '@/types/resources';

import type { DaemonClient } from './client';
import { buildPath, isAddressableName } from './paths';
import { mapDuration } from './runs';
import { fetchStateRecords } from './state-records';
import { orNull, timestampSchema } from './wire';

/** The latest time that a Date can hold. */
const MAX_EPOCH_SECONDS = 8.64e12;

/** `[epoch seconds, CPU, memory]` triples. A malformed one is dropped. */
const seriesSchema = z
  .array(
    orNull(
      z.tuple(
        [z.number().min(0).max(MAX_EPOCH_SECONDS), z.number().min(0), z.number().min(0)],
        z.unknown(),
      ),
    ),
  )
  .transform((points) => sortBy(compact(points), [([seconds]) => seconds]));

const samplesSchema = seriesSchema
  .transform((points) =>
    points.map(([seconds, cpuPercent, memoryBytes]) => ({
      at: Math.round(seconds * SECOND_MS),
      cpuPercent,
      memoryBytes,
    })),
  )
  .catch([]);

const liveRunSchema = z
  .object({
    started_at: orNull(timestampSchema),
    current: orNull(z.object({ cpu_seconds: z.number() })),
    series: samplesSchema,
  })
  .transform((run): RunResources => ({
    startedAt: run.started_at,
    endedAt: null,
    cpuTimeMs: mapDuration(run.current?.cpu_seconds ?? null),
    peakMemoryBytes: null,
    samples: run.series,
  }));

const finishedRunSchema = z
  .object({
    started_at: orNull(timestampSchema),
    finished_at: timestampSchema,
    resources: z.object({
      cpu_total_seconds: orNull(z.number()),
      max_rss_bytes: orNull(z.number()),
      series: samplesSchema,
    }),
  })
  .transform(({ resources, ...run }): RunResources => ({
    startedAt: run.started_at,
    endedAt: run.finished_at,
    cpuTimeMs: mapDuration(resources.cpu_total_seconds),
    peakMemoryBytes: resources.max_rss_bytes,
    samples: resources.series,
  }));

const resourcesSchema = z.object({
  monitored: z.boolean(),
  live: z.array(orNull(liveRunSchema)),
  runs: z.array(orNull(finishedRunSchema)),
});

const loadHistorySchema = z.object({
  enabled: z.boolean(),
  interval: orNull(z.number().positive()),
  points: seriesSchema,
});

/** Reads the run ledger, which reaches further back than `fetchResourceHistory`. Oldest first. */
export async function fetchLedgerResources(
  client: DaemonClient,
  jobName: string,
  runLimit: number,
): Promise<RunResources[]> {
  const runs = await fetchStateRecords(client, `runs/${jobName}`, runLimit, finishedRunSchema);
  return sortBy(runs, ['endedAt']);
}

/** Returns the running instances and up to `runLimit` finished runs. */
export async function fetchResourceHistory(
  client: DaemonClient,
  jobName: string,
  runLimit: number,
): Promise<ResourceHistory> {
  if (!isAddressableName(jobName)) {
    const runs = await fetchLedgerResources(client, jobName, runLimit);
    return { isMonitored: runs.length > 0, runs };
  }
  return client.getJson(`${buildPath('jobs', jobName, 'resources')}?limit=${runLimit}`, (body) => {
    const { monitored, live, runs } = resourcesSchema.parse(body);
    return {
      isMonitored: monitored,
      runs: [...sortBy(compact(runs), ['endedAt']), ...compact(live)],
    };
  });
}

/** The paired node's own load. A node does not serve the history of its peers. */
export function fetchLoadHistory(client: DaemonClient): Promise<LoadHistory> {
  return client.getJson('/node/history', (body) => {
    const { enabled, interval, points } = loadHistorySchema.parse(body);
    return {
      isEnabled: enabled,
      intervalMs: mapDuration(interval),
      samples: points.map(([seconds, cpuPercent, memoryPercent]) => ({
        at: Math.round(seconds * SECOND_MS),
        cpuPercent,
        memoryPercent,
      })),
    };
  });
}
