import { readdirSync, readFileSync } from 'node:fs';

import type { DaemonClient } from '@/services/daemon/client';
import { RequestError } from '@/services/transport/request-error';

const RECORDINGS_DIRECTORY = 'test/fixtures/recordings';

/** The approximate daemon time of the recordings. */
export const RECORDED_AT = Date.parse('2027-01-07T19:40:00Z');

export function readRecording(name: string) {
  return JSON.parse(readFileSync(`${RECORDINGS_DIRECTORY}/${name}.json`, 'utf8'));
}

export function readRecordedStream(name: string) {
  return readFileSync(`${RECORDINGS_DIRECTORY}/${name}.sse`, 'utf8');
}

/** Lists the recordings with status 200 whose request path, without its query, matches. */
export function listRecordings(pathPattern: RegExp) {
  return readdirSync(RECORDINGS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => fileName.replace(/\.json$/, ''))
    .filter((name) => {
      const { request, response } = readRecording(name);
      return response.status === 200 && pathPattern.test(request.path.split('?')[0]);
    });
}

/** A client that answers each request with the exchange for its path. Accepts names or exchanges. */
export function createRecordedClient(...recordings): DaemonClient {
  const exchanges = recordings.map((item) =>
    typeof item === 'string' ? readRecording(item) : item,
  );
  const normalizePath = (path) => decodeURIComponent(path.split('?')[0]);

  function getBody(path: string) {
    const exchange = exchanges.find(
      ({ request }) => normalizePath(request.path) === normalizePath(path),
    );
    const { status, body } = exchange?.response ?? { status: 404 };
    if (status >= 300)
      throw new RequestError({ kind: 'http_error', status, detail: body?.error ?? null });
    return body;
  }

  const getJson = async (path, parseBody) => parseBody(getBody(path), RECORDED_AT);
  const rejectStream = () => Promise.reject(new Error('createRecordedClient serves no streams'));
  return {
    getJson,
    getCachedJson: getJson,
    sendJson: async (_method, path) => getBody(path),
    streamText: rejectStream,
    openSocket: rejectStream,
    getClockOffsetMs: () => 0,
  };
}
