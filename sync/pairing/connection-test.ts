import type { AppServices } from '@/services/app-services';
import { fetchAccess } from '@/services/daemon/access';
import type { DaemonClient } from '@/services/daemon/client';
import { createDaemonClient } from '@/services/daemon/client-factory';
import type { DaemonEndpoint } from '@/services/daemon/client-identity';
import { getConnectionProblem, RequestError } from '@/services/transport/request-error';

import { PairingError } from './pairing-error';

/** A single-use client for an address that is not saved yet. */
export function createTrialClient(
  services: AppServices,
  endpoint: DaemonEndpoint,
  token: string,
): DaemonClient {
  return createDaemonClient({
    transport: services.transport,
    loadEndpoints: async () => [endpoint, null],
    loadToken: async () => token,
    getNetworkEpoch: () => 0,
    isNetworkConnected: () => services.network.isConnected(),
  });
}

/** Rejects unless the daemon at `endpoint` accepts `token`. */
export async function testToken(
  services: AppServices,
  endpoint: DaemonEndpoint,
  token: string,
): Promise<void> {
  if (token !== '' && 'authorization' in endpoint.headers) {
    throw new PairingError('authorization_conflict');
  }
  try {
    await fetchAccess(createTrialClient(services, endpoint, token));
  } catch (error) {
    const problem = getConnectionProblem(error);
    if (problem.kind !== 'token_rejected') throw new RequestError(problem);
    throw new PairingError(token === '' ? 'token_missing' : 'token_wrong');
  }
}
