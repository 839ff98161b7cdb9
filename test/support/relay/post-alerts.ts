import { randomBytes } from 'node:crypto';

export const createHexId = () => randomBytes(16).toString('hex');

/** An envelope from a job of its own, with a unique ciphertext. */
export function buildEnvelope(handle: string, overrides = {}) {
  return {
    v: 1,
    device: handle,
    ciphertext: randomBytes(60).toString('base64'),
    collapseId: createHexId(),
    flapId: createHexId(),
    priority: 'time-sensitive',
    event: false,
    ...overrides,
  };
}

export async function requestJson(url: string, method = 'GET', body?: unknown, headers = {}) {
  const response = await fetch(url, {
    method,
    headers: { ...(body !== undefined && { 'content-type': 'application/json' }), ...headers },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
}

export async function postAlert(relay: { alertsUrl: string }, handle: string, overrides = {}) {
  const envelope = buildEnvelope(handle, overrides);
  const response = await requestJson(relay.alertsUrl, 'POST', envelope);
  return { ...response, ciphertext: envelope.ciphertext };
}

/** Calls `runTask` `count` times, at most `concurrency` at once, and returns results by index. */
export async function runTasks<Result>(
  count: number,
  concurrency: number,
  runTask: (index: number) => Promise<Result>,
) {
  const results: Result[] = [];
  let nextIndex = 0;
  async function runWorker() {
    while (nextIndex < count) {
      const index = nextIndex++;
      results[index] = await runTask(index);
    }
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker));
  return results;
}

/** Posts `count` alerts one after another. */
export function postAlerts(relay, handle: string, count: number, overrides = {}) {
  return runTasks(count, 1, () => postAlert(relay, handle, overrides));
}

export function listCiphertexts(items: { ciphertext?: string }[]) {
  return items.map(({ ciphertext }) => ciphertext);
}
