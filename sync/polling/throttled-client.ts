import { limitAsync } from 'es-toolkit';

import type { BodyParser, DaemonClient } from '@/services/daemon/client';
import { getConnectionProblem, RequestError } from '@/services/transport/request-error';

const MAX_CONCURRENT_REQUESTS = 4;

/**
 * Limits the concurrency of `getJson` for one poll. After a timeout, the queued requests fail at
 * once, so a hung state store delays the poll by one timeout and not by one for each workflow.
 */
export function createThrottledClient(client: DaemonClient): DaemonClient {
  let hasTimedOut = false;

  async function getJson<Value>(path: string, parseBody: BodyParser<Value>): Promise<Value> {
    if (hasTimedOut) throw new RequestError({ kind: 'timeout' });
    try {
      return await client.getJson(path, parseBody);
    } catch (error) {
      hasTimedOut ||= getConnectionProblem(error).kind === 'timeout';
      throw error;
    }
  }

  return { ...client, getJson: limitAsync(getJson, MAX_CONCURRENT_REQUESTS) };
}
