import { attempt } from 'es-toolkit';

import { SECOND_MS } from '@/constants/time';

import { RequestError } from './request-error';
import type { Transport, TransportRequest, TransportResponse } from './transport';

/** The longest wait for the response headers, or for the next chunk of the body. */
export const IDLE_TIMEOUT_MS = 10 * SECOND_MS;
const TOTAL_TIMEOUT_MS = 60 * SECOND_MS;
/** In UTF-16 code units after decompression. 5,000 jobs with full history need about a quarter. */
const MAX_BODY_LENGTH = 32 * 1024 * 1024;

export interface JsonRequest {
  url: string;
  method: TransportRequest['method'];
  headers?: Record<string, string>;
  body?: object;
  pinnedFingerprint?: string | null;
  idleTimeoutMs?: number;
  maxBodyLength?: number;
}

export interface JsonResponse {
  status: number;
  headers: Record<string, string>;
  /** Phone time at which the headers arrived. */
  receivedAt: number;
  text: string;
  /** Undefined if `text` is not JSON. */
  body: unknown;
}

export async function readJsonResponse(
  { status, headers, readBody }: TransportResponse,
  maxBodyLength: number,
  onProgress?: () => void,
): Promise<JsonResponse> {
  const receivedAt = Date.now();
  if (Number(headers['content-length']) > maxBodyLength) {
    throw new RequestError({ kind: 'response_too_large' });
  }
  const chunks: string[] = [];
  let bodyLength = 0;
  await readBody((chunk) => {
    bodyLength += chunk.length;
    if (bodyLength > maxBodyLength) throw new RequestError({ kind: 'response_too_large' });
    chunks.push(chunk);
    onProgress?.();
  });
  const text = chunks.join('');
  const [parseError, body] = attempt((): unknown => (text === '' ? undefined : JSON.parse(text)));
  return { status, headers, receivedAt, text, body: parseError ? undefined : body };
}

/** Sends one request with limits on time and size. It resolves for every HTTP status. */
export async function requestJson(
  transport: Transport,
  request: JsonRequest,
): Promise<JsonResponse> {
  const { body, idleTimeoutMs = IDLE_TIMEOUT_MS, maxBodyLength = MAX_BODY_LENGTH } = request;
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const totalTimer = setTimeout(abortRequest, TOTAL_TIMEOUT_MS);
  let idleTimer = setTimeout(abortRequest, idleTimeoutMs);

  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortRequest, idleTimeoutMs);
  }

  try {
    const response = await transport.sendRequest({
      url: request.url,
      method: request.method,
      headers: { ...(body && { 'content-type': 'application/json' }), ...request.headers },
      body: body && JSON.stringify(body),
      pinnedFingerprint: request.pinnedFingerprint ?? null,
      signal: controller.signal,
    });
    restartIdleTimer();
    return await readJsonResponse(response, maxBodyLength, restartIdleTimer);
  } catch (error) {
    throw controller.signal.aborted ? new RequestError({ kind: 'timeout' }) : error;
  } finally {
    clearTimeout(idleTimer);
    clearTimeout(totalTimer);
    abortRequest();
  }
}
