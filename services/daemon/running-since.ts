import { z } from 'zod';

import type { DaemonClient } from './client';
import { buildPath, isAddressableName } from './paths';
import { fetchStateRecords } from './state-records';
import { orNull, timestampSchema } from './wire';

const inflightRecordSchema = z.object({ kind: z.string(), startedAt: orNull(timestampSchema) });
const liveRunsSchema = z.object({
  live: z.array(z.object({ started_at: orNull(timestampSchema) })),
});

/** Returns a running job's start time. It is null without a state store or resource monitoring. */
export async function fetchRunningSince(
  client: DaemonClient,
  jobName: string,
): Promise<number | null> {
  const [record] = await fetchStateRecords(client, `inflight/${jobName}`, 1, inflightRecordSchema);
  if (record?.kind === 'open') return record.startedAt;
  if (!isAddressableName(jobName)) return null;

  return client.getJson(
    `${buildPath('jobs', jobName, 'resources')}?runs=0`,
    (body) => liveRunsSchema.parse(body).live[0]?.started_at ?? null,
  );
}
