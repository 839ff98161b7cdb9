import { z } from 'zod';

import { RequestError } from '@/services/transport/request-error';
import { type JsonResponse, requestJson } from '@/services/transport/request-json';
import type { Transport } from '@/services/transport/transport';
import type { ConnectionProblem } from '@/types/connection';
import type { ServerAddress } from '@/types/server';

import { classifyUnusableResponse, getErrorDetail } from './client-responses';

export const MAX_ERROR_BODY_LENGTH = 1024 * 1024;
const DAEMON_UNAUTHORIZED_DETAIL = '401: Unauthorized';

/** A server address with its extra headers read from the secure store. */
export interface DaemonEndpoint extends Omit<ServerAddress, 'headersRef'> {
  headers: Record<string, string>;
}

const identitySchema = z.object({ authenticated: z.boolean(), scopes: z.array(z.string()) });

function isDaemonResponse(response: JsonResponse): boolean {
  if (response.status === 200) return identitySchema.safeParse(response.body).success;
  if (response.status !== 401) return false;
  // Release 1.2.45 names no realm.
  const hasDaemonRealm = response.headers['www-authenticate']?.includes('realm="cronstable"');
  return hasDaemonRealm || getErrorDetail(response) === DAEMON_UNAUTHORIZED_DETAIL;
}

function classifyForeignResponse(response: JsonResponse): ConnectionProblem {
  const problem = classifyUnusableResponse(response);
  const isTemporary = response.status >= 500 || response.status === 429;
  return problem.kind === 'proxy_login' || isTemporary ? problem : { kind: 'not_a_daemon' };
}

/** Sends a request without the token, and rejects unless the response is a daemon's. */
export async function verifyDaemonIdentity(
  transport: Transport,
  endpoint: DaemonEndpoint,
): Promise<void> {
  const response = await requestJson(transport, {
    method: 'GET',
    url: `${endpoint.baseUrl}/whoami`,
    headers: endpoint.headers,
    pinnedFingerprint: endpoint.certFingerprint,
    maxBodyLength: MAX_ERROR_BODY_LENGTH,
  });
  if (!isDaemonResponse(response)) throw new RequestError(classifyForeignResponse(response));
}
