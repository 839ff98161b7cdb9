import { z } from 'zod';

import { RequestError } from '@/services/transport/request-error';
import type { JsonResponse } from '@/services/transport/request-json';
import type { ConnectionProblem } from '@/types/connection';

const MAX_DETAIL_LENGTH = 300;
const AUTHENTICATION_STATUSES = [401, 403, 407, 511];
const LOGIN_PAGE_PATTERN = /password|\b(log|sign)[ -]?(in|on)\b/i;
/** 1.2.45 says "scope" and 1.2.72 says "permission". The daemon sends 403 for other causes too. */
const MISSING_SCOPE_PATTERN = /scope|permission/i;

const errorBodySchema = z.object({ error: z.string() });

export function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

export function hasContentType(headers: Record<string, string>, subtype: string): boolean {
  return headers['content-type']?.toLowerCase().includes(subtype) ?? false;
}

export function getErrorDetail({ body }: JsonResponse): string | null {
  return errorBodySchema.safeParse(body).data?.error.slice(0, MAX_DETAIL_LENGTH) ?? null;
}

function classifyDaemonError(status: number, detail: string): ConnectionProblem {
  if (status === 401) return { kind: 'token_rejected' };
  if (status === 403 && MISSING_SCOPE_PATTERN.test(detail)) return { kind: 'scope_missing' };
  return { kind: 'http_error', status, detail };
}

/** The daemon sends every error as JSON and never redirects, so anything else is another server. */
export function classifyUnusableResponse(response: JsonResponse): ConnectionProblem {
  const { status, headers, text } = response;
  if (isSuccessStatus(status)) {
    if (hasContentType(headers, 'json')) return { kind: 'invalid_response' };
    return { kind: LOGIN_PAGE_PATTERN.test(text) ? 'proxy_login' : 'not_a_daemon' };
  }
  const detail = getErrorDetail(response);
  if (detail !== null) return classifyDaemonError(status, detail);
  if (status < 400 || AUTHENTICATION_STATUSES.includes(status)) return { kind: 'proxy_login' };
  return status === 404 ? { kind: 'not_a_daemon' } : { kind: 'http_error', status, detail };
}

/** Returns the JSON body of a 2xx response. Throws `RequestError` for any other response. */
export function getSuccessBody(response: JsonResponse): unknown {
  if (response.status === 204) return null;
  if (isSuccessStatus(response.status) && response.body !== undefined) return response.body;
  throw new RequestError(classifyUnusableResponse(response));
}
