import { attemptAsync, withTimeout } from 'es-toolkit';

import { getConnectionProblem } from '@/services/transport/request-error';
import type { Transport } from '@/services/transport/transport';
import type { ConnectionProblem } from '@/types/connection';
import { isAddressFailure, isCertificateProblem } from '@/utils/network/connection-problem';

import { type DaemonEndpoint, verifyDaemonIdentity } from './client-identity';

/** How long the first address may stay silent before the second is probed too. */
const FALLBACK_DELAY_MS = 1000;

export interface RouterOptions {
  transport: Transport;
  /** Resolves to the first address, and the second if there is one. */
  loadEndpoints(): Promise<[DaemonEndpoint, DaemonEndpoint | null]>;
  /** Returns a number that changes whenever the phone may be on another network. */
  getNetworkEpoch(): number;
}

interface Route {
  endpoint: DaemonEndpoint;
  hasAlternative: boolean;
}

/** Probes both endpoints without the token, and returns the first that answers as a daemon. */
async function raceEndpoints(
  transport: Transport,
  primary: DaemonEndpoint,
  secondary: DaemonEndpoint,
): Promise<DaemonEndpoint> {
  const probeEndpoint = (endpoint: DaemonEndpoint) =>
    verifyDaemonIdentity(transport, endpoint).then(() => endpoint);

  const primaryProbe = probeEndpoint(primary);
  const [, earlyResult] = await attemptAsync(() =>
    withTimeout(() => primaryProbe, FALLBACK_DELAY_MS),
  );
  if (earlyResult) return earlyResult;

  return Promise.any([primaryProbe, probeEndpoint(secondary)]).catch(
    ({ errors }: AggregateError) => {
      throw errors.find((error) => isCertificateProblem(getConnectionProblem(error))) ?? errors[0];
    },
  );
}

/**
 * Chooses the address for each request. A choice lasts until that address fails or the network
 * epoch changes. On another network a plain-HTTP LAN address is an unrelated host, so it is never
 * a failover target. Any plain-HTTP address is used only after an identity check.
 */
export function createRouter({ transport, loadEndpoints, getNetworkEpoch }: RouterOptions) {
  let selection: { epoch: number; route: Promise<Route> } | null = null;
  let failoverEpoch: number | null = null;

  async function createSingleRoute(endpoint: DaemonEndpoint): Promise<Route> {
    if (endpoint.transport !== 'https') await verifyDaemonIdentity(transport, endpoint);
    return { endpoint, hasAlternative: false };
  }

  async function selectRoute(epoch: number): Promise<Route> {
    const [primary, secondary] = await loadEndpoints();
    if (secondary === null || secondary.transport === 'lan') return createSingleRoute(primary);
    if (primary.transport === 'lan' && failoverEpoch === epoch) return createSingleRoute(secondary);
    const endpoint = await raceEndpoints(transport, primary, secondary);
    if (endpoint === secondary) failoverEpoch = epoch;
    return { endpoint, hasAlternative: true };
  }

  /** Concurrent requests share one selection. `discardRoute` makes the next request select again. */
  async function getRoute(): Promise<Route & { discardRoute(): void }> {
    const epoch = getNetworkEpoch();
    if (selection?.epoch !== epoch) selection = { epoch, route: selectRoute(epoch) };
    const ownSelection = selection;

    function discardRoute(): void {
      if (selection === ownSelection) selection = null;
    }

    try {
      const route = await ownSelection.route;
      return getNetworkEpoch() === epoch ? { ...route, discardRoute } : await getRoute();
    } catch (error) {
      discardRoute();
      throw error;
    }
  }

  /** Runs `sendRequest`, and once more on the other address if `canRepeat` accepts the failure. */
  async function routeRequest<Result>(
    sendRequest: (endpoint: DaemonEndpoint) => Promise<Result>,
    canRepeat: (problem: ConnectionProblem) => boolean,
  ): Promise<Result> {
    const route = await getRoute();
    try {
      return await sendRequest(route.endpoint);
    } catch (error) {
      const problem = getConnectionProblem(error);
      if (!isAddressFailure(problem)) throw error;
      route.discardRoute();
      if (!route.hasAlternative || !canRepeat(problem)) throw error;
      const { endpoint } = await getRoute();
      if (endpoint.baseUrl === route.endpoint.baseUrl) throw error;
      return sendRequest(endpoint);
    }
  }

  return { getRoute, routeRequest };
}
