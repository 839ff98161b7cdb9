import { z } from 'zod';

import type { DaemonTotals, WindowTotals } from '@/types/trend';

import type { DaemonClient } from './client';
import { buildPath, isAddressableName } from './paths';
import { mapDuration } from './runs';
import { orNull } from './wire';

const windowSchema = z
  .object({
    success: z.number(),
    failure: z.number(),
    unknown: z.number().catch(0),
    cancelled: z.number().catch(0),
    success_rate: orNull(z.number()),
    avg_duration: orNull(z.number()),
    max_duration: orNull(z.number()),
  })
  .transform((stats): WindowTotals => ({
    succeededCount: stats.success,
    failedCount: stats.failure,
    interruptedCount: stats.unknown,
    cancelledCount: stats.cancelled,
    successRate: stats.success_rate,
    averageMs: mapDuration(stats.avg_duration),
    worstMs: mapDuration(stats.max_duration),
  }));

const trendsSchema = z.object({
  source: z.string(),
  windows: z.object({ '7d': windowSchema, '30d': windowSchema }),
});

/** Returns null for a job whose name cannot be part of a path. */
export async function fetchDaemonTotals(
  client: DaemonClient,
  jobName: string,
): Promise<DaemonTotals | null> {
  if (!isAddressableName(jobName)) return null;
  return client.getJson(buildPath('jobs', jobName, 'trends'), (body) => {
    const { source, windows } = trendsSchema.parse(body);
    return { isDurable: source === 'durable', windows: { 7: windows['7d'], 30: windows['30d'] } };
  });
}
