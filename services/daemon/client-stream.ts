import { RequestError } from '@/services/transport/request-error';
import { IDLE_TIMEOUT_MS, readJsonResponse } from '@/services/transport/request-json';
import type { Transport, TransportTarget } from '@/services/transport/transport';

import type { DaemonClient } from './client';
import { MAX_ERROR_BODY_LENGTH } from './client-identity';
import { classifyUnusableResponse, hasContentType, isSuccessStatus } from './client-responses';

type StreamOptions = Parameters<DaemonClient['streamText']>[1];

/** Only the wait for the headers has a timeout. The caller detects a stalled stream. */
export async function streamResponseText(
  transport: Transport,
  target: TransportTarget,
  { signal, onOpen, onText }: StreamOptions,
): Promise<void> {
  if (signal.aborted) return;
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const openTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);

  try {
    const response = await transport.sendRequest({
      ...target,
      // A proxy that compresses a stream also buffers it.
      headers: { ...target.headers, accept: 'text/event-stream', 'accept-encoding': 'identity' },
      method: 'GET',
      signal: controller.signal,
    });
    if (!isSuccessStatus(response.status) || hasContentType(response.headers, 'html')) {
      const errorResponse = await readJsonResponse(response, MAX_ERROR_BODY_LENGTH);
      throw new RequestError(classifyUnusableResponse(errorResponse));
    }
    clearTimeout(openTimer);
    onOpen?.();
    await response.readBody(onText);
  } catch (error) {
    if (signal.aborted) return;
    throw controller.signal.aborted ? new RequestError({ kind: 'timeout' }) : error;
  } finally {
    clearTimeout(openTimer);
    signal.removeEventListener('abort', abortRequest);
    abortRequest();
  }
}
