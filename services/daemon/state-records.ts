import { z } from 'zod';

import { getConnectionProblem, hasHttpStatus } from '@/services/transport/request-error';

import type { DaemonClient } from './client';

const responseSchema = z.object({ records: z.array(z.unknown()) });

/**
 * Returns the records of `stream` that match `recordSchema`, newest first. The result is empty
 * if the daemon has no state store or does not let this token read it.
 */
export async function fetchStateRecords<Schema extends z.ZodType>(
  client: DaemonClient,
  stream: string,
  limit: number,
  recordSchema: Schema,
): Promise<z.output<Schema>[]> {
  const path = `/state/records?stream=${encodeURIComponent(stream)}&limit=${limit}`;
  try {
    const { records } = await client.getJson(path, (body) => responseSchema.parse(body));
    return records
      .map((record) => recordSchema.safeParse(record))
      .flatMap((result) => (result.success ? [result.data] : []));
  } catch (error) {
    if (hasHttpStatus(error, 404) || getConnectionProblem(error).kind === 'scope_missing')
      return [];
    throw error;
  }
}
