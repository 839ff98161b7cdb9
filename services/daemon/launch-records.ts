import { z } from 'zod';

import type { LaunchRecords } from '@/types/trigger';

import type { DaemonClient } from './client';
import { fetchStateRecords } from './state-records';
import { orNull, timestampSchema } from './wire';

const RECORD_LIMIT = 200;

const recordSchema = z.object({
  at: timestampSchema,
  kind: orNull(z.string()),
  reason: orNull(z.string()),
  attempt: z.number().catch(1),
});

type StateRecord = z.infer<typeof recordSchema>;

/** `records` are newest first. */
function mapCatchUps(records: StateRecord[]): LaunchRecords['catchUps'] {
  return records
    .filter((record) => record.kind === 'open')
    .map(({ at: openedAt }) => ({
      openedAt,
      closedAt: records.findLast(({ kind, at }) => kind === 'close' && at >= openedAt)?.at ?? null,
    }));
}

export async function fetchLaunchRecords(
  client: DaemonClient,
  jobName: string,
): Promise<LaunchRecords> {
  const fetchStream = (prefix: string) =>
    fetchStateRecords(client, `${prefix}/${jobName}`, RECORD_LIMIT, recordSchema);
  const [retryRecords, catchUpRecords, startupRecords, ledgerRecords] = await Promise.all([
    fetchStream('retries'),
    fetchStream('catchup'),
    fetchStream('reboot'),
    // An empty retry stream rules out a retry only if the daemon has a state store.
    fetchStateRecords(client, `runs/${jobName}`, 1, z.unknown()),
  ]);

  return {
    retries: retryRecords
      .filter((record) => record.reason === 'launched')
      .map(({ at, attempt }) => ({ launchedAt: at, attempt })),
    retriesKnownSince: retryRecords.at(-1)?.at ?? (ledgerRecords.length > 0 ? 0 : null),
    catchUps: mapCatchUps(catchUpRecords),
    startupTimes: startupRecords.map((record) => record.at),
  };
}
